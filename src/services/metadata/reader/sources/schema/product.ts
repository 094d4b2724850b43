import type { Findings, Quote } from '../../findings';
import type { Steps } from '../../pace';
import { textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { absolute, tagOf, type Page } from '../../page/page';
import { choicesIn, choicesMet } from '../../values/variant';
import { keyOf, plainText, shareIn } from '../../values/words';
import { graphOf, type Graph } from './graph';
import { offerOf, type Offer } from './offers';

const MOST_OFFERS = 500;
const RESEMBLES = 0.5;
const SAME = 0.9;

const pathOf = (url: string): string =>
  (url.split(/[?#]/)[0] ?? '').replace(/^[^/]*\/\/[^/]*|\/$/g, '');

function isAtPage(page: Page, product: Json): boolean {
  const path = pathOf(absolute(textAt(product, 'url').slice(0, 500) || '/', page.base) ?? '');
  return path !== '' && path === pathOf(page.url);
}

/** The page's own product first, then its other descriptions, as themes and widgets each add one. */
function* ownProducts(page: Page, graph: Graph, name: string, strict: boolean): Steps<Json[]> {
  const titles = `${name} ${plainText(tagOf(page, 'og:title'))} ${page.title}`.trim();
  const ranked = [];
  for (const product of graph.products) {
    const stated = plainText(textAt(product, 'name'));
    const likeness =
      (stated ? shareIn(stated, titles) : RESEMBLES) + Number(isAtPage(page, product));
    const sells = valuesAt(product, 'offers', 'hasvariant').length > 0;
    const worth = likeness + 0.2 * Number(sells) + 0.1 * shareIn(titles, stated);
    ranked.push({ product, key: keyOf(stated), likeness, worth });
    yield;
  }
  const [best] = ranked.sort((a, b) => b.worth - a.worth);
  if (!best) return [];
  const crowded = new Set(ranked.map(({ key }) => key)).size > 2;
  if ((strict || crowded) && titles !== '' && best.likeness < RESEMBLES) return [];
  return ranked
    .filter(({ key, likeness }) => key === best.key || likeness >= SAME || (key === '' && !crowded))
    .map(({ product }) => product);
}

interface RankedOffer extends Offer {
  variant: Json;
  /** The place of its product among the page's own. */
  order: number;
  /** How many of the link's choices it answers to. */
  met: number;
}

/** Each node that may state a price for the product, with the variant and the offer that hold it. */
function* priceHolders(product: Json, { resolve }: Graph): Generator<[Json, Json, Json]> {
  for (const variant of [product, ...valuesAt(product, 'hasvariant').map(resolve)]) {
    for (const offer of valuesAt(variant, 'offers', 'offer').slice(0, MOST_OFFERS).map(resolve)) {
      for (const node of [offer, ...valuesAt(offer, 'offers').map(resolve)])
        yield [node, offer, variant];
    }
    yield [variant, variant, variant];
  }
}

/** The offers, best first: the link's variant, then the first product's, then new goods in stock. */
function* offersOf(page: Page, products: Json[], graph: Graph): Steps<RankedOffer[]> {
  const choices = choicesIn(page);
  const offers: RankedOffer[] = [];
  let left = MOST_OFFERS;
  for (const [order, product] of products.entries()) {
    for (const [node, outer, variant] of priceHolders(product, graph)) {
      if (left-- <= 0) break;
      const offer = offerOf(node, [outer, variant]);
      if (offer)
        offers.push({ ...offer, variant, order, met: choicesMet(choices, offer.links, offer.ids) });
      yield;
    }
  }
  return offers.sort((a, b) => b.met - a.met || a.order - b.order || a.drawbacks - b.drawbacks);
}

/**
 * Reads schema.org data, from JSON-LD or from markup. When `strict`, even a page's only product
 * must resemble its title.
 */
export function* readSchema(
  page: Page,
  roots: Json[],
  name: string,
  strict: boolean
): Steps<Findings> {
  const graph = yield* graphOf(roots);
  const products = yield* ownProducts(page, graph, name, strict);
  const offers = yield* offersOf(page, products, graph);
  const leastMet = offers.at(-1)?.met ?? 0;
  const prices = offers.map(({ quote, met }): Quote => ({ ...quote, linked: met > leastMet }));

  const nodes = [...products.slice(0, 8), offers[0]?.variant];
  const texts = (key: string, inner: string[]): string[] =>
    nodes.flatMap((node) =>
      textsAt({ all: valuesAt(node, key).slice(0, 8).map(graph.resolve) }, ['all'], inner)
    );
  return {
    names: texts('name', ['@value']),
    images: texts('image', ['contenturl', 'url', 'image', 'src']),
    brands: [...texts('brand', ['name', '@value']), ...texts('manufacturer', ['name'])],
    prices,
  };
}
