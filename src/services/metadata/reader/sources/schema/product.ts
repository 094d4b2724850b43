import type { Steps } from '@/domain/utils/steps';
import type { Findings } from '../../findings';
import { textOf } from '../../page/elements';
import { textAt, textsAt, textsOf, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { absolute, pathOf, tagOf, type Page } from '../../page/page';
import { keyOf, plainText, shareIn } from '../../values/words';
import { graphOf, type Graph } from './graph';
import { propertiesOf, traitsOf } from './traits';
import { readVariantList } from './variantList';
import { offersOf } from './variants';

const MOST_DESCRIPTIONS = 8;
const MOST_VALUES = 10;
const MOST_CRUMBS = 12;
const RESEMBLES = 0.5;
const SAME = 0.9;

/** Markup is also put on the tiles of other products, and a script seldom is. */
type Syntax = 'script' | 'markup';

function isAtPage(page: Page, product: Json): boolean {
  const path = pathOf(absolute(textAt(product, 'url').slice(0, 500) || '/', page.base) ?? '');
  return path !== '' && path === pathOf(page.url);
}

/** The page's own product first, then its other descriptions, as themes and widgets each add one. */
function* ownProducts(page: Page, graph: Graph, syntax: Syntax): Steps<Json[]> {
  if (graph.products.length === 0) return [];
  const heading = page.byTag.h1.length === 1 ? page.byTag.h1 : [];
  const titles = [tagOf(page, 'og:title'), page.title, ...heading.map((h1) => textOf(page, h1))]
    .map((title) => plainText(title).slice(0, 200))
    .join(' ')
    .trim();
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
  const crowded = new Set(ranked.map(({ key }) => key)).size > 2;
  if (!best || ((syntax === 'markup' || crowded) && titles !== '' && best.likeness < RESEMBLES)) {
    return [];
  }
  return ranked
    .filter(({ key, likeness }) => key === best.key || likeness >= SAME || (key === '' && !crowded))
    .map(({ product }) => product);
}

/** The steps of the page's trail, the last first. The first step is the shop's home. */
function crumbsOf({ breadcrumbs: [trail] }: Graph): string[] {
  return valuesAt(trail, 'itemlistelement')
    .slice(0, MOST_CRUMBS)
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
  const graph = yield* graphOf(roots);
  const products = yield* ownProducts(page, graph, syntax);
  const { offers, stock } = yield* offersOf(page, products, graph);
  const described = products.slice(0, MOST_DESCRIPTIONS);
  const traits = yield* traitsOf(products, offers, graph);

  const nodes = [...described, offers[0]?.subjects.at(-1)];
  const texts = (key: string, inner: string[]): string[] =>
    nodes.flatMap((node) =>
      textsOf(valuesAt(node, key).slice(0, MOST_VALUES).map(graph.resolve), inner)
    );
  return {
    ...traits,
    names: texts('name', ['@value']),
    images: texts('image', ['contenturl', 'url', 'image', 'src']),
    prices: offers.map(({ quote, linked }) => ({ ...quote, linked })),
    stock,
    variants: yield* readVariantList(page, products, graph),
    formerPrices: offers[0]?.formerPrices,
    brands: [
      ...(described.some(isBook) ? texts('author', ['name', '@value']) : []),
      ...texts('byartist', ['name', '@value']),
      ...texts('brand', ['name', '@value']),
      ...texts('manufacturer', ['name']),
      ...(propertiesOf(described[0]).brands ?? []),
    ],
    categories: [...texts('category', ['name']), ...crumbsOf(graph)],
  };
}
