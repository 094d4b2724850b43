import { decodeHTML } from 'entities/decode';
import type { Findings, Quote, Source } from '../findings';
import type { Steps } from '../pace';
import { isScalar, membersOf, textAt, textsAt, valuesAt } from '../page/json';
import { isObject, parseLoosely, unescaped, type Json, type JsonObject } from '../page/looseJson';
import type { Page } from '../page/page';
import { offsetsOf, plainestPart } from '../page/search';
import { keyOf, plainText, shareIn } from '../values/words';

const NAME_KEYS = [
  'name',
  'title',
  'productname',
  'product_name',
  'item_name',
  'producttitle',
  'displayname',
  'content_name',
];
const BRAND_KEYS = [
  'brand',
  'brandname',
  'brand_name',
  'item_brand',
  'productbrand',
  'product_brand',
  'vendor',
  'manufacturer',
  'manufacturer_name',
];
const IMAGE_KEYS = [
  'image',
  'imageurl',
  'image_url',
  'featured_image',
  'featuredimage',
  'mainimage',
  'images',
];
const PRICE_KEYS = [
  ...[
    'saleprice',
    'sale_price',
    'finalprice',
    'final_price',
    'currentprice',
    'current_price',
    'sellingprice',
    'product_sale_price',
  ],
  ...[
    'price',
    'productprice',
    'product_price',
    'prices',
    'pricing',
    'priceinfo',
    'pricerange',
    'price_range',
    'product_unit_price',
    'unitprice',
    'unit_price',
  ],
];
const INNER_PRICE_KEYS = [
  ...['sale', 'sales', 'current', 'final', 'now', ...PRICE_KEYS],
  ...['minvariantprice', 'minimum_price', 'min', 'gross', 'centamount', 'amount', 'value'],
];
const CURRENCY_KEYS = ['currency', 'currencycode', 'currency_code', 'currencyiso', 'pricecurrency'];

const NAME_KEY_BEFORE =
  /(?:name|title)(\\?["']|&quot;|&#34;)?\s*:\s*\[?(\\?["']|&quot;|&#34;)[^"<>]{0,160}$/i;
const MOST_MENTIONS = 60;
const MOST_OBJECTS = 5;
const REACH_BACK = 4000;
const REACH_ON = 10_000;

/** How to find the name in a script, which may spell letters beyond ASCII as `\u` escapes. */
function needlesFor(name: string): string[] {
  const plain = plainestPart(name);
  const escaped = plain.replace(
    /[^ -~]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  return plain.length < 3 ? [] : [...new Set([plain, escaped])];
}

function openingBrace(html: string, at: number): number {
  const from = Math.max(0, at - REACH_BACK);
  let depth = 0;
  for (const brace of [...html.slice(from, at).matchAll(/[{}]/g)].reverse()) {
    depth += brace[0] === '}' ? 1 : -1;
    if (depth < 0) return from + brace.index;
  }
  return -1;
}

/** The objects that carry the product's name, found by that name so that no whole store is parsed. */
function* objectsNamed({ html }: Page, name: string): Steps<JsonObject[]> {
  const objects: JsonObject[] = [];
  let tries = 0;
  for (const at of needlesFor(name).flatMap((needle) => offsetsOf(html, needle, MOST_MENTIONS))) {
    const quote = NAME_KEY_BEFORE.exec(html.slice(Math.max(0, at - 180), at))?.[2];
    const start = quote ? openingBrace(html, at) : -1;
    yield;
    if (!quote || start < 0) continue;
    const written = html.slice(start, at + REACH_ON);
    // Data may sit in an attribute, or in a string inside a script.
    const text =
      quote[0] === '&' ? decodeHTML(written) : quote[0] === '\\' ? unescaped(written) : written;
    const [object] = yield* parseLoosely(text, 1);
    const found = plainText(textAt(object, ...NAME_KEYS));
    if (isObject(object) && shareIn(found, name) > 0.7 && keyOf(found) !== '') objects.push(object);
    if (++tries === MOST_OBJECTS) break;
  }
  return objects;
}

/** A whole number may count cents. The page's own spelling of the price decides, where it has one. */
function inUnits({ html }: Page, amount: string | number): string | number | null {
  if (!/^\d{3,}$/.test(String(amount))) return amount;
  const [units, cents] = [String(amount).slice(0, -2), String(amount).slice(-2)];
  if (new RegExp(`[^\\d.,]${units}[.,]${cents}(?!\\d)`).test(html)) return Number(amount) / 100;
  return Number(amount) >= 1000 && /^(?:00|50|9\d)$/.test(cents) ? null : amount;
}

function quoteIn(page: Page, node: Json, keys: string[], depth: number): Quote | undefined {
  for (const key of keys) {
    const [value] = valuesAt(node, key);
    let quote: Quote | undefined;
    if (isScalar(value) && /^\D{0,5}[\d.,]*[1-9]/.test(String(value).slice(0, 40))) {
      const amount = key === 'centamount' ? Number(value) / 100 : inUnits(page, value);
      if (amount === null) return undefined;
      quote = { amount };
    } else if (isObject(value) && depth > 0) {
      quote = quoteIn(page, value, INNER_PRICE_KEYS, depth - 1);
    }
    if (quote) return { ...quote, currency: quote.currency || textAt(node, ...CURRENCY_KEYS) };
  }
  return undefined;
}

/** Analytics data layers, and the state that Next, Nuxt and their like hand to the browser. */
export const scriptData: Source = {
  gives: ['images', 'prices', 'brands'],
  *read(page, name) {
    const findings = { images: [], prices: [], brands: [] } as Required<
      Omit<Findings, 'names' | 'closes'>
    >;
    for (const object of yield* objectsNamed(page, name)) {
      const [variant] = membersOf(object).has('variants') ? valuesAt(object, 'variants') : [];
      const quote = quoteIn(page, object, PRICE_KEYS, 3) ?? quoteIn(page, variant, PRICE_KEYS, 3);
      if (quote) findings.prices.push(quote);
      findings.brands.push(
        ...textsAt(object, BRAND_KEYS, ['name', 'title', 'displayname', 'label'])
      );
      findings.images.push(
        ...textsAt(object, IMAGE_KEYS, ['url', 'src']).filter((image) =>
          /^(?:https?:)?\//.test(image)
        )
      );
      yield;
    }
    return findings;
  },
};
