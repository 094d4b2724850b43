import type { Findings, Quote } from '../../findings';
import type { Steps } from '../../pace';
import { listOf, textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { absolute, tagOf, type Page } from '../../page/page';
import { choicesIn, choicesMet } from '../../values/variant';
import { keyOf, plainText, shareIn } from '../../values/words';
import { graphOf, type Graph } from './graph';
import { offerOf, type Offer } from './offers';

const MOST_OFFERS = 500;
const RESEMBLES = 0.5;

const pathOf = (url: string): string => url.replace(/^https?:\/\/[^/]*|\/?(?:[?#].*)?$/g, '');

/** How surely the product is the one that the page is about: from 0, and 1 more for its address. */
function likeness(page: Page, product: Json, titles: string): number {
  const name = plainText(textAt(product, 'name'));
  const url = absolute(textAt(product, 'url').slice(0, 500) || '/', page.base) ?? '';
  const isHere = pathOf(url) !== '' && pathOf(url) === pathOf(page.url.slice(0, 500));
  return (name ? shareIn(name, titles) : RESEMBLES) + Number(isHere);
}

/** The page's own product. Themes and review widgets often describe it several times over. */
function* ownProducts(page: Page, graph: Graph, name: string, strict: boolean): Steps<Json[]> {
  const titles = `${name} ${plainText(tagOf(page, 'og:title'))} ${page.title}`.trim();
  const ranked: { product: Json; key: string; sells: boolean; likeness: number }[] = [];
  for (const product of graph.products) {
    const key = keyOf(plainText(textAt(product, 'name')));
    const sells = valuesAt(product, 'offers', 'hasvariant').length > 0;
    ranked.push({ product, key, sells, likeness: likeness(page, product, titles) });
    yield;
  }
  const worth = (one: (typeof ranked)[number]): number =>
    one.likeness + 0.2 * Number(one.sells) + 0.1 * Number(one.key === keyOf(name));
  const [best] = ranked
    .map((one) => ({ ...one, worth: worth(one) }))
    .sort((a, b) => b.worth - a.worth);
  if (!best) return [];
  const crowded = new Set(ranked.map(({ key }) => key)).size > 2;
  if ((strict || crowded) && titles !== '' && best.likeness < RESEMBLES) return [];
  const same = ranked.filter(
    ({ key, likeness }) => key === best.key || (!crowded && likeness >= RESEMBLES)
  );
  return [...new Set([best.product, ...same.map(({ product }) => product)])];
}

function* offersOf(products: Json[], { resolve }: Graph): Steps<(Offer & { variant: Json })[]> {
  const offers = [];
  const variants = products.flatMap((product) => [product, ...valuesAt(product, 'hasvariant')]);
  let left = MOST_OFFERS;
  for (const variant of variants.slice(0, MOST_OFFERS).map(resolve)) {
    for (const outer of [
      ...valuesAt(variant, 'offers', 'offer').flatMap(listOf).map(resolve),
      variant,
    ]) {
      const inner = outer === variant ? [] : valuesAt(outer, 'offers').map(resolve);
      for (const node of [outer, ...inner]) {
        if (left-- <= 0) return offers;
        const offer = offerOf(node, [outer, variant]);
        if (offer) offers.push({ ...offer, variant });
        yield;
      }
    }
  }
  return offers;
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
  const choices = choicesIn(page);
  const offers = [];
  for (const offer of yield* offersOf(products, graph)) {
    offers.push({ ...offer, met: choicesMet(choices, offer.links, offer.ids) });
    yield;
  }
  offers.sort((a, b) => b.met - a.met || a.drawbacks - b.drawbacks);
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
