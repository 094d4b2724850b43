import type { Steps } from '@/domain/utils/steps';
import type { Findings } from '../../findings';
import { getText } from '../../page/elements';
import { textAt, textsAt, toTexts, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { toAbsoluteUrl, getPath, getMetaTag, type Page } from '../../page/page';
import { toKey, plainText, wordOverlap } from '../../values/words';
import { buildGraph, type Graph } from './graph';
import { readProperties, readColorAndSize } from './colorAndSize';
import { readVariantList } from './variantList';
import { rankOffers } from './rankOffers';

const MAX_DESCRIPTIONS = 8;
const MAX_VALUES = 10;
const MAX_CRUMBS = 12;
const MIN_SIMILARITY = 0.5;
const SAME = 0.9;

/**
 * Microdata is also found on related products' tiles, so it is checked more strictly than JSON-LD.
 */
type Syntax = 'script' | 'markup';

function isAtPage(page: Page, product: Json): boolean {
  const path = getPath(toAbsoluteUrl(textAt(product, 'url').slice(0, 500) || '/', page.base) ?? '');
  return path !== '' && path === getPath(page.url);
}

/**
 * The nodes that describe the page's own product, best first. A theme and a widget may each add
 * one.
 */
function* findOwnProducts(page: Page, graph: Graph, syntax: Syntax): Steps<Json[]> {
  if (graph.products.length === 0) return [];
  const heading = page.byTag.h1.length === 1 ? page.byTag.h1 : [];
  const titles = [
    getMetaTag(page, 'og:title'),
    page.title,
    ...heading.map((h1) => getText(page, h1)),
  ]
    .map((title) => plainText(title).slice(0, 200))
    .join(' ')
    .trim();
  const ranked = [];
  for (const product of graph.products) {
    const stated = plainText(textAt(product, 'name'));
    const likeness =
      (stated ? wordOverlap(stated, titles) : MIN_SIMILARITY) + Number(isAtPage(page, product));
    const sells = valuesAt(product, 'offers', 'hasvariant').length > 0;
    const worth = likeness + 0.2 * Number(sells) + 0.1 * wordOverlap(titles, stated);
    ranked.push({ product, key: toKey(stated), likeness, worth });
    yield;
  }
  const [best] = ranked.sort((a, b) => b.worth - a.worth);
  const crowded = new Set(ranked.map(({ key }) => key)).size > 2;
  if (
    !best ||
    ((syntax === 'markup' || crowded) && titles !== '' && best.likeness < MIN_SIMILARITY)
  ) {
    return [];
  }
  return ranked
    .filter(({ key, likeness }) => key === best.key || likeness >= SAME || (key === '' && !crowded))
    .map(({ product }) => product);
}

/** The names in the breadcrumb list, the last first. */
function readBreadcrumbs({ breadcrumbs: [trail] }: Graph): string[] {
  return valuesAt(trail, 'itemlistelement')
    .slice(0, MAX_CRUMBS)
    .map((step) => textAt(step, 'name') || textAt(valuesAt(step, 'item')[0], 'name'))
    .reverse();
}

/** On any other product, `author` is whoever wrote the page or a review. */
function isBook(product: Json): boolean {
  return (
    textsAt(product, ['@type']).some((type) => /book$/i.test(type)) ||
    textAt(product, 'isbn') !== ''
  );
}

/** Reads schema.org data, from JSON-LD or from markup. */
export function* readSchema(page: Page, roots: Json[], syntax: Syntax): Steps<Findings> {
  const graph = yield* buildGraph(roots);
  const products = yield* findOwnProducts(page, graph, syntax);
  const { offers, stock } = yield* rankOffers(page, products, graph);
  const described = products.slice(0, MAX_DESCRIPTIONS);
  const colorAndSize = yield* readColorAndSize(products, offers, graph);

  const nodes = [...described, offers[0]?.subjects.at(-1)];
  const texts = (key: string, inner: string[]): string[] =>
    nodes.flatMap((node) =>
      toTexts(valuesAt(node, key).slice(0, MAX_VALUES).map(graph.resolve), inner)
    );
  return {
    ...colorAndSize,
    names: texts('name', ['@value']),
    images: texts('image', ['contenturl', 'url', 'image', 'src']),
    prices: offers.map(({ rawPrice, linked }) => ({ ...rawPrice, linked })),
    stock,
    variants: yield* readVariantList(page, products, graph),
    formerPrices: offers[0]?.formerPrices,
    brands: [
      ...(described.some(isBook) ? texts('author', ['name', '@value']) : []),
      ...texts('byartist', ['name', '@value']),
      ...texts('brand', ['name', '@value']),
      ...texts('manufacturer', ['name']),
      ...(readProperties(described[0]).brands ?? []),
    ],
    categories: [...texts('category', ['name']), ...readBreadcrumbs(graph)],
  };
}
