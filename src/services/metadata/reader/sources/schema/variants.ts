import type { Steps } from '@/domain/steps';
import type { Findings } from '../../findings';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import type { Page } from '../../page/page';
import { findingsOfRows, type LabelledField } from '../../values/labels';
import { choicesIn, choicesMet } from '../../values/variant';
import type { Graph } from './graph';
import { offerOf, type Offer } from './offers';

export interface RankedOffer extends Offer {
  /** The nodes that describe what it sells, the most exact first. */
  subjects: Json[];
  /** The place of its product among the page's own. */
  order: number;
  /** How many of the link's choices it answers to. */
  met: number;
  linked: boolean;
}

const MOST_OFFERS = 300;
const MOST_PROPERTIES = 30;
const ID_KEYS = ['sku', 'productid', 'mpn', 'gtin', 'gtin13', 'gtin12', 'color', 'size'];

/** Each node that may state a price for the product, with the offer and the variant that hold it. */
function* priceHolders(product: Json, { resolve }: Graph): Generator<[Json, Json, Json]> {
  for (const variant of [product, ...valuesAt(product, 'hasvariant')]) {
    const resolved = resolve(variant);
    for (const offer of valuesAt(resolved, 'offers', 'offer', 'offerdetails')) {
      const outer = resolve(offer);
      yield [outer, outer, resolved];
      for (const node of valuesAt(outer, 'offers')) yield [resolve(node), outer, resolved];
    }
    yield [resolved, resolved, resolved];
  }
}

/** The offers, best first: the link's variant, then the first product's, then new goods in stock. */
export function* offersOf(page: Page, products: Json[], graph: Graph): Steps<RankedOffer[]> {
  const choices = choicesIn(page);
  // Many offers share one product, which is asked about once.
  const metBy = new Map<Json, string[]>();
  function metOf(node: Json): string[] {
    const met =
      metBy.get(node) ??
      choicesMet(
        choices,
        textsAt(node, ['url', '@id']),
        ID_KEYS.map((key) => textAt(node, key))
      );
    metBy.set(node, met);
    return met;
  }

  const offers = [];
  let left = MOST_OFFERS;
  for (const [order, product] of products.entries()) {
    for (const [node, outer, variant] of priceHolders(product, graph)) {
      if (left-- <= 0) break;
      const offer = offerOf(node, [outer, variant]);
      const subjects = [...new Set([valuesAt(node, 'itemoffered')[0], node, outer, variant])];
      const met = offer && choices.length > 0 ? new Set(subjects.flatMap(metOf)).size : 0;
      if (offer) offers.push({ ...offer, subjects, order, met });
      yield;
    }
  }
  const leastMet = Math.min(...offers.map(({ met }) => met));
  return offers
    .map((offer) => ({ ...offer, linked: offer.met > leastMet }))
    .sort((a, b) => b.met - a.met || a.order - b.order || a.drawbacks - b.drawbacks);
}

/** What a node says in rows of its own naming, such as `{ name: "Colour", value: "Red" }`. */
export function propertiesOf(node: Json): Pick<Findings, LabelledField> {
  return findingsOfRows(
    valuesAt(node, 'additionalproperty')
      .slice(0, MOST_PROPERTIES)
      .map((row) => [textAt(row, 'name'), textAt(row, 'value')])
  );
}

/**
 * The colour and the size that hold for the link's variant, or for every variant. One that differs
 * among them closes its field.
 */
export function* traitsOf(products: Json[], offers: RankedOffer[], graph: Graph): Steps<Findings> {
  const linked = offers.filter(({ linked, met }) => linked && met === offers[0]?.met);
  const variants = products.flatMap((product) => valuesAt(product, 'hasvariant'));
  const meant: Json[][] =
    linked.length > 0 || variants.length === 0
      ? (linked.length > 0 ? linked : offers).map(({ subjects }) =>
          subjects.filter((subject) => linked.length > 0 || !products.includes(subject))
        )
      : variants.slice(0, MOST_OFFERS).map((variant) => [graph.resolve(variant)]);

  const findings: Findings = { closes: [] };
  for (const [field, key] of [
    ['colors', 'color'],
    ['sizes', 'size'],
  ] as const) {
    const stated = new Map<Json, string[]>();
    function statedBy(node: Json): string[] {
      const texts = stated.get(node) ?? [
        ...textsAt(node, [key], ['name', '@value']),
        ...(propertiesOf(node)[field] ?? []),
      ];
      stated.set(node, texts);
      return texts;
    }
    let values = new Set<string | undefined>();
    for (const subjects of meant) {
      for (const value of subjects.map(statedBy).find(([first]) => first) ?? [undefined])
        values.add(value);
      if (values.size > 1) break;
      yield;
    }
    // A product's several offers are mostly its sizes, so its own size is then only the first's.
    const isLeftOpen = values.size === 0 || (values.size === 1 && values.has(undefined));
    if (isLeftOpen && (key === 'color' || meant.length <= 1)) {
      values = new Set(products.flatMap(statedBy));
    }
    const [only] = values;
    if (values.size > 1) findings.closes?.push(field);
    else if (only) findings[field] = [only];
  }
  return findings;
}
