import type { Steps } from '@/domain/utils/steps';
import type { VariantOption } from '../../findings';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import type { Page } from '../../page/page';
import { isColorOption, isOptionLabel } from '../../values/options';
import { splitVariantNames } from '../../values/variantNames';
import { toKey, plainText } from '../../values/words';
import { findLabelByValue } from '../optionControls';

/** The schema.org nodes that describe one variant. */
export interface VariantNodes {
  /** Those about this variant alone, the most exact first. */
  own: Json[];
  /** Those that it shares with others. The whole product is last. */
  parents: Json[];
  offers: Json[];
}

const PROPERTIES = ['color', 'size', 'material', 'pattern'];
const MAX_PROPERTIES = 12;
const COLOR_CODE = /^#?[a-f]{6}$|^[^\s\d_]*[\d_]\S*$/i;
const NOT_AN_OPTION = /sku|\bid\b|ean|gtin|upc|mpn|code|number|stock|availab|price|url|weight/i;

/** What the nodes state, by label: schema.org's own properties, then those that the shop named. */
function readProperties(nodes: Json[], keys: string[]): Map<string, string> {
  const properties = new Map<string, string>();
  function add(label: string, [value, another]: string[]): void {
    if (value && !another && !properties.has(label)) properties.set(label, value.slice(0, 200));
  }
  for (const node of nodes) {
    for (const key of keys) add(key, textsAt(node, [key], ['name', '@value']));
    for (const row of valuesAt(node, 'additionalproperty').slice(0, MAX_PROPERTIES)) {
      add(textAt(row, 'name', 'propertyid').slice(0, 40).toLowerCase(), textsAt(row, ['value']));
    }
  }
  return properties;
}

function* readStatedOptions(variants: VariantNodes[], variesBy: string[]): Steps<VariantOption[]> {
  const keys = [...new Set([...PROPERTIES, ...variesBy])];
  const rows: Map<string, string>[] = [];
  for (const { own, parents } of variants) {
    rows.push(readProperties([...own, ...parents.slice(0, -1)], keys));
    yield;
  }
  const options = [...new Set(rows.flatMap((row) => [...row.keys()]))]
    .slice(0, MAX_PROPERTIES)
    .map((label) => ({ label, values: rows.map((row) => row.get(label) ?? '') }))
    .filter(
      ({ label, values }) => label !== 'color' || !values.every((value) => COLOR_CODE.test(value))
    );
  // A shop may state one option twice, as `color` and as its own "Farbe".
  const columns = options.map(({ values }) => values.join());
  return options.filter((_, at) => columns.indexOf(columns[at] ?? '') === at);
}

const varies = ({ values }: VariantOption): boolean => values.some((value) => value !== values[0]);

/** How many variants these options can tell apart. */
function countDistinct(options: VariantOption[]): number {
  const rows = options[0]?.values.map((_, at) => options.map(({ values }) => values[at]).join('|'));
  return new Set(rows).size || 1;
}

function* readOptionsInNames(page: Page, variants: VariantNodes[]): Steps<VariantOption[]> {
  const names = [];
  for (const { own } of variants) {
    names.push(plainText(own.map((node) => textAt(node, 'name')).find(Boolean) ?? ''));
    yield;
  }
  const productName = plainText(textAt(variants[0]?.parents.at(-1), 'name'));
  return splitVariantNames(names, productName, (value) => findLabelByValue(page.html, value));
}

/** The stated options with what the names add, each once. */
function combineOptions(stated: VariantOption[], named: VariantOption[]): VariantOption[] {
  const holds = (outer: VariantOption, inner: VariantOption): boolean =>
    inner.values.every((value, at) =>
      outer.values[at]?.toLowerCase().includes(value.toLowerCase())
    );
  const added = named.filter((option) => !stated.some((other) => holds(other, option)));
  const isReplaced = (option: VariantOption): boolean =>
    added.some((other) => (isColorOption(other) ? isColorOption(option) : holds(other, option)));
  return [...stated.filter((option) => !isReplaced(option)), ...added];
}

/** What tells the variants apart: their stated options, then their names, then other properties. */
export function* readOptions(page: Page, variants: VariantNodes[]): Steps<VariantOption[]> {
  const variesBy = textsAt(variants[0]?.parents.at(-1), ['variesby']).map((term) =>
    toKey(term.slice(term.lastIndexOf('/') + 1).slice(0, 40))
  );
  const properties = yield* readStatedOptions(variants, variesBy);
  const stated = properties.filter(
    (option) =>
      ['color', 'size', ...variesBy].includes(toKey(option.label)) ||
      (isOptionLabel(option.label) &&
        varies(option) &&
        !properties.some(({ label }) => label === (isColorOption(option) ? 'color' : 'size')))
  );
  const count = countDistinct(stated);
  if (count === variants.length) return stated;

  yield;
  const named = yield* readOptionsInNames(page, variants);
  const [onlyLabel = '', otherLabel] = variesBy;
  // Where the group varies in one thing, the names spell it out: "Mars red" for a stated "Red".
  if (named.length === 1 && named[0] && !otherLabel) named[0].label ||= onlyLabel;
  yield;
  const withNames = combineOptions(stated, named);
  if (countDistinct(withNames) > count) return withNames;

  const others = properties.filter(
    (option) => !stated.includes(option) && varies(option) && !NOT_AN_OPTION.test(option.label)
  );
  const distinguishing = others.find(
    (option) => countDistinct([...stated, option]) === variants.length
  );
  return distinguishing ? [...stated, distinguishing] : stated;
}
