import { pageSource } from '../findings';
import type { Steps } from '@/domain/utils/steps';
import { attribute, contains, firstAttribute, getText } from '../page/elements';
import type { Json } from '../page/looseJson';
import type { Element } from '../page/outline';
import type { Page } from '../page/page';
import { readSchema } from './schema/product';
import { findAmountsInElement, amountText } from './visible/amounts';
import { isFormerPrice } from './visible/priceWords';

type Item = Record<string, Json[]>;

/** How much of the costly work is still allowed on this page. */
interface Budget {
  pricesShown: number;
  texts: number;
}

const MAX_ANNOTATIONS = 2000;
const MAX_PRICES_SHOWN = 80;
const MAX_TEXTS = 200;
const MAX_TERM_LENGTH = 100;
const OPEN_GRAPH = /^(?:og|product|twitter|fb):/;
const LINKS = /^(?:image|url|contenturl|availability|itemcondition)$/;
const TEXTS =
  /^(?:name|brand|manufacturer|author|byartist|isbn|sku|pricecurrency|currency|pricetype|color|size|material|pattern|variesby|category|value)$/;
const PRICES = /^(?:low|high)?price$/;

/** "http://schema.org/Product" and "schema:Product" are both "product". */
const toSchemaTerm = (written: string): string => written.replace(/^.*[/:#]/, '').toLowerCase();

function getValue(page: Page, element: Element, property: string, budget: Budget): string {
  if (LINKS.test(property)) {
    return firstAttribute(page, element, ['content', 'href', 'data-src', 'src', 'resource']);
  }
  const content = attribute(page, element, 'content');
  if (TEXTS.test(property)) return content || (budget.texts-- > 0 ? getText(page, element) : '');
  if (!PRICES.test(property) || isFormerPrice(page, element)) return '';
  if (content || budget.pricesShown-- <= 0) return content ?? '';
  const current = findAmountsInElement(page, element).find(
    ({ holder }) => !isFormerPrice(page, holder)
  );
  return current ? amountText(current) : '';
}

function createItem(type: string): Item {
  return Object.assign(Object.create(null), { '@type': [type] });
}

function readProperties(page: Page, element: Element, type: string): string[] {
  const written = firstAttribute(page, element, ['itemprop', 'property']).slice(0, MAX_TERM_LENGTH);
  if (OPEN_GRAPH.test(written)) return [];
  if (written === '') return type.endsWith('offer') ? ['offers'] : [];
  return [...new Set(written.split(' ', 3).map(toSchemaTerm))];
}

/** The page's items in the shape of JSON-LD. Properties outside any item go to `stray`. */
function* readItems(page: Page, stray: Item): Steps<Item[]> {
  const roots: Item[] = [];
  const scopes: { element: Element; item: Item }[] = [];
  const budget = { pricesShown: MAX_PRICES_SHOWN, texts: MAX_TEXTS };
  for (const element of page.annotated.slice(0, MAX_ANNOTATIONS)) {
    while (!contains(scopes.at(-1)?.element ?? element, element)) scopes.pop();
    const holder = scopes.at(-1)?.item ?? stray;
    const type = toSchemaTerm(
      firstAttribute(page, element, ['itemtype', 'typeof']).slice(0, MAX_TERM_LENGTH).trim()
    );
    const properties = readProperties(page, element, type);
    const item = type ? createItem(type) : null;
    for (const property of properties) {
      const value = item ?? getValue(page, element, property, budget);
      if (value) (holder[property] ??= []).push(value);
    }
    if (item) {
      if (properties.length === 0 || holder === stray || type === 'breadcrumblist')
        roots.push(item);
      if (properties.includes('brand')) item['@value'] = [getValue(page, element, 'brand', budget)];
      scopes.push({ element, item });
    }
    yield;
  }
  return roots;
}

/** Microdata and RDFa, which mark the same schema.org terms with different attributes. */
export const microdata = pageSource('microdata', function* (page) {
  const stray = createItem('product');
  const findings = yield* readSchema(page, yield* readItems(page, stray), 'markup');
  // Some themes mark a price or a brand without a product around it. A single one is the page's
  // own.
  const loose = yield* readSchema(page, [{ ...stray, name: [] }], 'markup');
  const strayPrices = (stray.offers?.length ?? 0) + (stray.price?.length ?? 0);
  return {
    ...findings,
    prices: findings.prices?.length || strayPrices !== 1 ? findings.prices : loose.prices,
    brands: findings.brands?.length || stray.brand?.length !== 1 ? findings.brands : loose.brands,
  };
});
