import type { Steps } from '@/domain/utils/steps';
import { MAX_VARIANTS, pageSource, type VariantEntry } from '../findings';
import { firstAttribute } from '../page/elements';
import { booleanAt, toArray, textAt, textsAt, valuesAt } from '../page/json';
import {
  isObject,
  jsonInAttribute,
  parseJson,
  type Json,
  type JsonObject,
} from '../page/looseJson';
import type { Page } from '../page/page';
import { elementsMentioning, findOffsets } from '../page/search';
import { rowsToFindings } from '../values/labels';
import { stockAmong } from '../values/stock';
import { getLinkParams, commonValue } from '../values/linkParams';
import { readControlLabel, readMenu } from './optionControls';
import { findNameElements } from './visible/heading';
import { getBranch, isOutsideProduct } from './visible/surroundings';

/** One option of the form, such as `attribute_pa_color`. */
interface Attribute {
  key: string;
  label: string;
  /** The menu's texts by value, such as "Navy blue" for "navy-blue". */
  menu: Map<string, string>;
}

interface Combination extends VariantEntry {
  /** One for each attribute. */
  values: string[];
}

const VARIATIONS = 'data-product_variations="';
const KEY_PREFIX = /^attribute_(?:pa_)?/;
const MAX_ATTRIBUTES = 6;
const MAX_FORMS = 20;
const MAX_HEAD_ELEMENTS = 1000;
const TAG_REACH = 1000;

/** Where the product's own variations start. Related products and add-ons have such forms too. */
function* findOwnForm(page: Page, name: string): Steps<number | undefined> {
  const { html } = page;
  const forms = findOffsets(html, VARIATIONS, MAX_FORMS);
  if (forms.length === 0) return undefined;
  const body = page.elements.slice(0, MAX_HEAD_ELEMENTS).find(({ tag }) => tag === 'body');
  const pageId = body && /\bpostid-(\d+)/.exec(firstAttribute(page, body, ['class']))?.[1];
  const nameElements = yield* findNameElements(page, name);
  return forms.find((at) => {
    const before = html.slice(Math.max(0, at - TAG_REACH), at);
    const formId = /data-product_id="(\d+)"[^<>]*$/.exec(before)?.[1];
    if (pageId && formId) return pageId === formId;
    const [form] = elementsMentioning(page, VARIATIONS, at, at + VARIATIONS.length);
    const isParsed = form !== undefined && at - form.offset < TAG_REACH;
    return isParsed && !isOutsideProduct(page, getBranch(form, nameElements));
  });
}

function getAttributes(variation: Json): JsonObject {
  return valuesAt(variation, 'attributes').find(isObject) ?? {};
}

function decodeSlug(slug: string): string {
  try {
    return decodeURIComponent(slug);
  } catch {
    return slug;
  }
}

/** A value in the menu's words. Without a menu, a slug such as "navy-blue" becomes "Navy blue". */
function spellValue({ key, menu }: Attribute, value: string): string {
  const text = menu.get(value);
  if (text !== undefined || !key.startsWith('attribute_pa_')) return text ?? value;
  return decodeSlug(value)
    .replace(/-(?!\d)|(?<!\d)-/g, ' ')
    .replace(/^\d?x*[sl]$|^./, (start) => start.toUpperCase());
}

function* readAttributes(html: string, variation: Json, from: number): Steps<Attribute[]> {
  const attributes = [];
  for (const key of Object.keys(getAttributes(variation)).slice(0, MAX_ATTRIBUTES)) {
    const label = readControlLabel(html, key.replace('attribute_', ''), from).trim();
    const menu = readMenu(html, key, from);
    attributes.push({ key, label: label || decodeSlug(key.replace(KEY_PREFIX, '')), menu });
    yield;
  }
  return attributes;
}

/** A variation that leaves an attribute empty stands for every value of that menu. */
function expandValues(variation: Json, attributes: Attribute[]): string[][] {
  let rows: string[][] = [[]];
  for (const { key, menu } of attributes) {
    const own = String(getAttributes(variation)[key] ?? '').slice(0, 200);
    const values = own === '' && menu.size > 0 ? [...menu.keys()] : [own];
    rows = rows
      .slice(0, Math.ceil(MAX_VARIANTS / values.length))
      .flatMap((row) => values.map((value) => [...row, value]));
  }
  return rows;
}

function* readCombinations(
  variations: Json[],
  attributes: Attribute[],
  choices: string[]
): Steps<Combination[]> {
  const combinations: Combination[] = [];
  for (const variation of variations) {
    if (booleanAt(variation, 'variationisactive') === false) continue;
    for (const values of expandValues(variation, attributes)) {
      if (combinations.length === MAX_VARIANTS) return combinations;
      const pairs = attributes.map(({ key }, at) => decodeSlug(`${key}=${values[at]}`));
      combinations.push({
        values,
        ids: textsAt(variation, ['variationid', 'sku']),
        prices: [{ amount: Number(textAt(variation, 'displayprice')) }],
        inStock: booleanAt(variation, 'isinstock'),
        image: textsAt(variation, ['image'], ['url', 'fullsrc', 'src'])[0],
        linkMatches: pairs.filter((pair) => choices.includes(pair.toLowerCase())).length,
      });
      yield;
    }
  }
  return combinations;
}

/** The variations in a WooCommerce form, and the one that a link's `?attribute_pa_color=red` names. */
export const wooCommerce = pageSource('WooCommerce', function* (page, name) {
  const start = yield* findOwnForm(page, name);
  if (start === undefined) return {};
  const json = jsonInAttribute(page.html, start + VARIATIONS.length);
  yield;
  const variations = toArray(yield* parseJson(json));
  const attributes = yield* readAttributes(page.html, variations[0], start);
  const choices = getLinkParams(page)
    .filter((choice) => KEY_PREFIX.test(choice))
    .map((choice) => decodeSlug(choice).toLowerCase());
  const entries = yield* readCombinations(variations, attributes, choices);
  const options = attributes.map((attribute, at) => ({
    label: attribute.label,
    values: entries.map(({ values }) => spellValue(attribute, values[at] ?? '')),
  }));

  const variants = { options, entries };
  const linked = entries.filter(({ linkMatches }) => linkMatches === choices.length);
  if (choices.length === 0 || linked.length === 0) return { variants };
  const amount = Number(commonValue(linked, ({ prices }) => String(prices[0]?.amount)));
  return {
    ...rowsToFindings(
      options.map(({ label, values }) => [
        label,
        commonValue(linked, (entry) => values[entries.indexOf(entry)] ?? ''),
      ])
    ),
    variants,
    prices: [{ amount, linked: true }],
    stock: stockAmong(
      linked.map(({ inStock }) => inStock),
      true
    ),
  };
});
