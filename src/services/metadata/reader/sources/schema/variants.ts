import type { Steps } from '@/domain/steps';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import type { Page } from '../../page/page';
import { choicesIn, choicesMatched } from '../../values/variant';
import type { Graph } from './graph';
import { offerOf, type Offer } from './offers';

export interface RankedOffer extends Offer {
  /** The nodes that describe what it sells, the most exact first. */
  subjects: Json[];
  /** The place of its product among the page's own. */
  order: number;
  /** How many of the link's choices it answers to. */
  matches: number;
  linked: boolean;
}

const MOST_OFFERS = 300;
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
  const matchesOfNode = new Map<Json, string[]>();
  function matchesOf(node: Json): string[] {
    const matches =
      matchesOfNode.get(node) ??
      choicesMatched(
        choices,
        textsAt(node, ['url', '@id']),
        ID_KEYS.map((key) => textAt(node, key))
      );
    matchesOfNode.set(node, matches);
    return matches;
  }

  const offers = [];
  let left = MOST_OFFERS;
  for (const [order, product] of products.entries()) {
    for (const [node, outer, variant] of priceHolders(product, graph)) {
      if (left-- <= 0) break;
      const offer = offerOf(node, [outer, variant]);
      const subjects = [...new Set([valuesAt(node, 'itemoffered')[0], node, outer, variant])];
      const matches = offer && choices.length > 0 ? new Set(subjects.flatMap(matchesOf)).size : 0;
      if (offer) offers.push({ ...offer, subjects, order, matches });
      yield;
    }
  }
  const fewestMatches = Math.min(...offers.map(({ matches }) => matches));
  return offers
    .map((offer) => ({ ...offer, linked: offer.matches > fewestMatches }))
    .sort((a, b) => b.matches - a.matches || a.order - b.order || a.drawbacks - b.drawbacks);
}
