import type { Steps } from '@/domain/utils/steps';
import type { Stock } from '../../findings';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { type Page } from '../../page/page';
import { stockAmong } from '../../values/stock';
import { getLinkParams, matchLinkParams, namesOtherVariant } from '../../values/linkParams';
import type { Graph } from './graph';
import { readAvailability, readOffer, type SchemaOffer } from './offers';

/** One offer with what is needed to rank it. A sold-out offer often has no price. */
interface Listing {
  node: Json;
  /** The nodes that describe what it sells, the most exact first. */
  subjects: Json[];
  /** The index of its product among the page's own. */
  order: number;
  /** How many of the link's parameters match it. */
  matches: number;
  inStock?: boolean;
  offer?: SchemaOffer;
}

export interface RankedOffer extends SchemaOffer, Pick<Listing, 'subjects' | 'order' | 'matches'> {
  linked: boolean;
}

const MAX_OFFERS = 300;
export const ID_KEYS = ['sku', 'productid', 'mpn', 'gtin', 'gtin13', 'gtin12', 'color', 'size'];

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

function* readListings(page: Page, products: Json[], graph: Graph): Steps<Listing[]> {
  const choices = getLinkParams(page);
  // Many offers share one product node, so its result is cached.
  const matchesByNode = new Map<Json, string[]>();
  function getMatches(node: Json): string[] {
    const matches =
      matchesByNode.get(node) ??
      matchLinkParams(
        choices,
        textsAt(node, ['url', '@id']),
        ID_KEYS.map((key) => textAt(node, key))
      );
    matchesByNode.set(node, matches);
    return matches;
  }

  const listings: Listing[] = [];
  let left = MAX_OFFERS;
  for (const [order, product] of products.entries()) {
    for (const [node, outer, variant] of priceHolders(product, graph)) {
      if (left-- <= 0) break;
      yield;
      const inStock = readAvailability(node);
      const offer = readOffer(node, [outer, variant], inStock);
      if (!offer && inStock === undefined) continue;
      const subjects = [...new Set([valuesAt(node, 'itemoffered')[0], node, outer, variant])];
      const matches = choices.length > 0 ? new Set(subjects.flatMap(getMatches)).size : 0;
      listings.push({ node, subjects, order, matches, inStock, offer });
    }
  }
  // Offers past the limit are unread, and may well be in stock.
  return left < 0 ? [...listings, { node: null, subjects: [], order: 0, matches: 0 }] : listings;
}

/** Whether the node only groups other offers, which have the stock. */
function isSummary({ node, inStock }: Listing): boolean {
  return inStock === undefined && valuesAt(node, 'offers', 'hasvariant').length > 0;
}

function readStock(page: Page, listings: Listing[]): Stock | undefined {
  const most = Math.max(...listings.map(({ matches }) => matches));
  const linked = listings.some(({ matches }) => matches < most);
  const meant = listings.filter((each) => each.matches === most && !isSummary(each));
  // A review widget often adds a second product node without stock, which is ignored.
  const productsWithStock = new Set(
    meant.filter((each) => each.inStock !== undefined).map((each) => each.order)
  );
  const withStock = meant.filter(({ order }) => productsWithStock.has(order));
  const isOfOtherVariant =
    withStock.length === 1 &&
    namesOtherVariant(getLinkParams(page), textAt(withStock[0]?.node, 'url'));
  return isOfOtherVariant
    ? undefined
    : stockAmong(
        withStock.map(({ inStock }) => inStock),
        linked
      );
}

/** The offers, best first: the link's variant, then the first product's, then new goods in stock. */
export function* rankOffers(
  page: Page,
  products: Json[],
  graph: Graph
): Steps<{ offers: RankedOffer[]; stock?: Stock }> {
  const listings = yield* readListings(page, products, graph);
  const priced = listings.flatMap(({ offer, ...listing }) =>
    offer ? { ...offer, ...listing } : []
  );
  const fewestMatches = Math.min(...priced.map(({ matches }) => matches));
  const offers = priced
    .map((offer) => ({ ...offer, linked: offer.matches > fewestMatches }))
    .sort((a, b) => b.matches - a.matches || a.order - b.order || a.drawbacks - b.drawbacks);
  return { offers, stock: readStock(page, listings) };
}
