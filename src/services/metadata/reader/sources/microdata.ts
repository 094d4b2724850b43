import type { Source } from '../findings';
import type { Steps } from '../pace';
import { attribute, contains, firstAttribute, textOf } from '../page/elements';
import type { Json } from '../page/looseJson';
import type { Element } from '../page/outline';
import type { Page } from '../page/page';
import { readSchema } from './schema/product';
import { figuresWithin, spelled } from './visible/figures';
import { isFormerPrice } from './visible/priceClues';

type Item = Record<string, Json[]>;

const MOST_ANNOTATIONS = 3000;
const LONGEST_TERM = 100;
const OPEN_GRAPH = /^(?:og|product|twitter|fb):/;
const LINKS = /^(?:image|url|contenturl|availability|itemcondition)$/;
const TEXTS = /^(?:name|brand|manufacturer|sku|pricecurrency|currency|pricetype)$/;
const PRICES = /^(?:price|lowprice)$/;

/** "http://schema.org/Product" and "schema:Product" are both "product". */
const termOf = (written: string): string => written.replace(/^.*[/:#]/, '').toLowerCase();

function valueOf(page: Page, element: Element, property: string): string {
  if (LINKS.test(property)) {
    return firstAttribute(page, element, ['content', 'href', 'data-src', 'src', 'resource']);
  }
  if (TEXTS.test(property)) return attribute(page, element, 'content') || textOf(page, element);
  if (!PRICES.test(property) || isFormerPrice(page, element)) return '';
  const content = attribute(page, element, 'content');
  if (content) return content;
  const current = figuresWithin(page, element).find(({ holder }) => !isFormerPrice(page, holder));
  return current ? spelled(current) : '';
}

function itemOf(type: string): Item {
  return Object.assign(Object.create(null), { '@type': [type] });
}

function propertiesOf(page: Page, element: Element, type: string): string[] {
  const written = firstAttribute(page, element, ['itemprop', 'property']).slice(0, LONGEST_TERM);
  if (OPEN_GRAPH.test(written)) return [];
  if (written === '') return type.endsWith('offer') ? ['offers'] : [];
  return written.split(' ').map(termOf);
}

/** The page's items in the shape of JSON-LD. Properties outside any item go to `stray`. */
function* itemsOf(page: Page, stray: Item): Steps<Item[]> {
  const roots: Item[] = [];
  let scopes: { element: Element; item: Item }[] = [];
  for (const element of page.annotated.slice(0, MOST_ANNOTATIONS)) {
    scopes = scopes.filter((scope) => contains(scope.element, element));
    const holder = scopes.at(-1)?.item ?? stray;
    const type = termOf(
      firstAttribute(page, element, ['itemtype', 'typeof']).slice(0, LONGEST_TERM).trim()
    );
    const properties = propertiesOf(page, element, type);
    const item = type ? itemOf(type) : null;
    for (const property of properties) {
      const value = item ?? valueOf(page, element, property);
      if (value) (holder[property] ??= []).push(value);
    }
    if (item) {
      if (properties.length === 0 || holder === stray) roots.push(item);
      if (properties.includes('brand')) item['@value'] = [textOf(page, element)];
      scopes.push({ element, item });
    }
    yield;
  }
  return roots;
}

/** Microdata and RDFa, which mark the same schema.org terms with different attributes. */
export const microdata: Source = {
  gives: ['name', 'image', 'price', 'brand'],
  *read(page, name) {
    const stray = itemOf('product');
    const findings = yield* readSchema(page, yield* itemsOf(page, stray), name, true);
    // Some themes mark the price but not the product. One such price can only be the page's own.
    const strayPrices = (stray.offers?.length ?? 0) + (stray.price?.length ?? 0);
    if (findings.prices?.length || strayPrices !== 1) return findings;
    const { prices } = yield* readSchema(page, [stray], name, false);
    return { ...findings, prices };
  },
};
