import type { Steps } from '@/domain/utils/steps';
import type { Findings } from '../../findings';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { findingsOfRows, type LabelledField } from '../../values/labels';
import type { Graph } from './graph';
import type { RankedOffer } from './variants';

type Trait = 'colors' | 'sizes';

const KEY_OF_TRAIT: Record<Trait, string> = { colors: 'color', sizes: 'size' };
const MOST_VARIANTS = 300;
const MOST_PROPERTIES = 30;

/** What a node says in rows of its own naming, such as `{ name: "Colour", value: "Red" }`. */
export function propertiesOf(node: Json): Pick<Findings, LabelledField> {
  return findingsOfRows(
    valuesAt(node, 'additionalproperty')
      .slice(0, MOST_PROPERTIES)
      .map((row) => [textAt(row, 'name'), textAt(row, 'value')])
  );
}

/** The variants that the link may mean, each as the nodes that describe it, the most exact first. */
function variantsMeant(products: Json[], offers: RankedOffer[], graph: Graph): Json[][] {
  const linked = offers.filter(({ linked, matches }) => linked && matches === offers[0]?.matches);
  if (linked.length > 0) return linked.map(({ subjects }) => subjects);
  const variants = products.flatMap((product) => valuesAt(product, 'hasvariant'));
  return variants.length > 0
    ? variants.slice(0, MOST_VARIANTS).map((variant) => [graph.resolve(variant)])
    : offers.map(({ subjects }) => subjects.filter((node) => !products.includes(node)));
}

/** The values that the variants have, until two differ. One that has none gives "". */
function* valuesAmong(variants: Json[][], trait: Trait): Steps<string[]> {
  const values = new Set<string>();
  // Many offers share one product, which is asked about once.
  const known = new Map<Json, string[]>();
  function statedBy(node: Json): string[] {
    const texts = known.get(node) ?? [
      ...textsAt(node, [KEY_OF_TRAIT[trait]], ['name', '@value']),
      ...(propertiesOf(node)[trait] ?? []),
    ];
    known.set(node, texts);
    return texts;
  }
  for (const nodes of variants) {
    const stated = nodes.map(statedBy).find((texts) => texts.length > 0) ?? [''];
    for (const value of stated) values.add(value);
    if (values.size > (values.has('') ? 2 : 1)) break;
    yield;
  }
  return [...values];
}

/**
 * The colour and the size that hold for the link's variant, or for every variant. One that differs
 * among them closes its field.
 */
export function* traitsOf(products: Json[], offers: RankedOffer[], graph: Graph): Steps<Findings> {
  const variants = variantsMeant(products, offers, graph);
  const findings: Findings = { closes: [] };
  for (const trait of ['colors', 'sizes'] as const) {
    let values = yield* valuesAmong(variants, trait);
    // A product's several offers are mostly its sizes, so its own size is then only the first's.
    if (!values.some(Boolean) && (trait === 'colors' || variants.length <= 1)) {
      const each = products.map((product) => [product]);
      values = (yield* valuesAmong(each, trait)).filter(Boolean);
    }
    if (values.length > 1) findings.closes?.push(trait);
    else findings[trait] = values;
  }
  return findings;
}
