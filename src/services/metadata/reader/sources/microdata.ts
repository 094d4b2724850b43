import type { Source } from '../findings';
import { attribute, contains, firstAttribute, textOf } from '../page/elements';
import type { Json } from '../page/looseJson';
import type { Element } from '../page/outline';
import type { Page } from '../page/page';
import { readSchema } from './schema/product';
import { figuresOf } from './visible/figures';
import { isFormerPrice } from './visible/priceClues';

type Item = Record<string, Json[]>;

const MOST_ANNOTATIONS = 3000;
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
  const shown = figuresOf(page, element.firstRun, Math.min(element.endRun, element.firstRun + 12));
  const current = shown.find(({ holder }) => !isFormerPrice(page, holder));
  return current ? `${current.sign} ${current.digits}` : '';
}

/** Microdata and RDFa, which mark the same schema.org terms with different attributes. */
export const microdata: Source = {
  gives: ['names', 'images', 'prices', 'brands'],
  *read(page, name) {
    const roots: Item[] = [];
    // Properties outside any item, which sloppy themes leave for the page's own product.
    const loose: Item = Object.create(null);
    const scopes: { element: Element; item: Item }[] = [];
    for (const element of page.annotated.slice(0, MOST_ANNOTATIONS)) {
      while (scopes.length > 0 && !contains(scopes.at(-1)?.element ?? element, element))
        scopes.pop();
      const type = firstAttribute(page, element, ['itemtype', 'typeof']).slice(0, 100).trim();
      const written = firstAttribute(page, element, ['itemprop', 'property']).slice(0, 100);
      const properties = /^(?:og|product|twitter|fb):/.test(written)
        ? []
        : written.split(' ').filter(Boolean).map(termOf);
      const holder = scopes.at(-1)?.item ?? loose;
      const item: Item | null = type
        ? Object.assign(Object.create(null), { '@type': [termOf(type)] })
        : null;
      if (item && /^(?:aggregate)?offer$/.test(termOf(type)) && properties.length === 0)
        properties.push('offers');
      for (const property of properties) {
        const value = item ?? valueOf(page, element, property);
        if (value) (holder[property] ??= []).push(value);
      }
      if (item) {
        if (properties.length === 0 || holder === loose) roots.push(item);
        if (properties.includes('brand')) item['@value'] = [textOf(page, element)];
        scopes.push({ element, item });
      }
      yield;
    }
    const findings = yield* readSchema(page, roots, name, true);
    const prices = [...(loose.offers ?? []), ...(loose.price ?? [])];
    if (findings.prices?.length || prices.length !== 1) return findings;
    const stray = yield* readSchema(page, [{ ...loose, name, '@type': 'product' }], name, false);
    return { ...stray, ...findings, prices: stray.prices };
  },
};
