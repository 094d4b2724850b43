import type { Steps } from '@/domain/utils/steps';
import type { Findings } from '../../findings';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { rowsToFindings, type LabelledField } from '../../values/labels';
import type { Graph } from './graph';
import type { RankedOffer } from './rankOffers';

type OptionField = 'colors' | 'sizes';

const PROPERTY_BY_FIELD: Record<OptionField, string> = { colors: 'color', sizes: 'size' };
const MAX_VARIANTS = 300;
const MAX_PROPERTIES = 30;

/** Reads `additionalProperty` rows, such as `{ name: "Colour", value: "Red" }`. */
export function readProperties(node: Json): Pick<Findings, LabelledField> {
  return rowsToFindings(
    valuesAt(node, 'additionalproperty')
      .slice(0, MAX_PROPERTIES)
      .map((row) => [textAt(row, 'name'), textAt(row, 'value')])
  );
}

/** The variants that the link may mean, each as the nodes that describe it, the most exact first. */
function variantsMeant(products: Json[], offers: RankedOffer[], graph: Graph): Json[][] {
  const linked = offers.filter(({ linked, matches }) => linked && matches === offers[0]?.matches);
  if (linked.length > 0) return linked.map(({ subjects }) => subjects);
  const variants = products.flatMap((product) => valuesAt(product, 'hasvariant'));
  return variants.length > 0
    ? variants.slice(0, MAX_VARIANTS).map((variant) => [graph.resolve(variant)])
    : offers.map(({ subjects }) => subjects.filter((node) => !products.includes(node)));
}

/** The values that the variants have, until two differ. One that has none gives "". */
function* valuesAmong(variants: Json[][], field: OptionField): Steps<string[]> {
  const values = new Set<string>();
  // Many offers share one product node, so its result is cached.
  const known = new Map<Json, string[]>();
  function statedBy(node: Json): string[] {
    const texts = known.get(node) ?? [
      ...textsAt(node, [PROPERTY_BY_FIELD[field]], ['name', '@value']),
      ...(readProperties(node)[field] ?? []),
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
 * The colour and size of the linked variant, or those that all variants share. If the variants
 * differ in one, later sources are not asked for it.
 */
export function* readColorAndSize(
  products: Json[],
  offers: RankedOffer[],
  graph: Graph
): Steps<Findings> {
  const variants = variantsMeant(products, offers, graph);
  const findings: Findings = { exhausted: [] };
  for (const field of ['colors', 'sizes'] as const) {
    let values = yield* valuesAmong(variants, field);
    // Several offers are usually sizes, and the product's own size is then only the first one's.
    if (!values.some(Boolean) && (field === 'colors' || variants.length <= 1)) {
      const each = products.map((product) => [product]);
      values = (yield* valuesAmong(each, field)).filter(Boolean);
    }
    if (values.length > 1) findings.exhausted?.push(field);
    else findings[field] = values;
  }
  return findings;
}
