import { decodeHTML } from 'entities/decode';
import { hasMinorUnits } from '@/domain/money/currencies';
import { pageSource, type RawPrice } from '../findings';
import type { Steps } from '@/domain/utils/steps';
import { isScalar, textAt, textsAt, valuesAt } from '../page/json';
import {
  isObject,
  parseLoosely,
  unescapeString,
  type Json,
  type JsonObject,
} from '../page/looseJson';
import type { Page } from '../page/page';
import { findOffsets, longestUnescapedPart } from '../page/search';
import { resolveCurrency } from '../values/currency';
import { plainText, wordOverlap } from '../values/words';

const keys = (...lists: string[]): string[] => lists.join(' ').split(' ');

const NAME_KEYS = keys('name title productname itemname producttitle displayname contentname');
const BRAND_KEYS = keys(
  'brand brandname itembrand productbrand vendor manufacturer manufacturername'
);
const IMAGE_KEYS = keys('image imageurl featuredimage mainimage images');
const CURRENCY_KEYS = keys('currency currencycode currencyiso pricecurrency');
const PRICE_KEYS = keys(
  'saleprice finalprice currentprice sellingprice productsaleprice price productprice',
  'prices pricing priceinfo pricerange offers lowprice productunitprice'
);
const INNER_PRICE_KEYS = keys(
  'sale sales current final now',
  ...PRICE_KEYS,
  'minvariantprice minimumprice min gross centamount amount value'
);
const AMOUNT = /^\D{0,5}[0., ]{0,5}[1-9][\d., ]{0,20}\D{0,5}$/;

const NAME_KEY_BEFORE =
  /(?:name|title)(\\?["']|&quot;|&#34;)?\s*:\s*\[?(\\?["']|&quot;|&#34;)[^"<>]{0,160}$/i;
const MAX_MENTIONS = 60;
const MAX_OBJECTS = 5;
const LOOK_BACK = 4000;
const LOOK_AHEAD = 10_000;

/** How to find the name in a script, which may spell letters beyond ASCII as `\u` escapes. */
function toSearchStrings(name: string): string[] {
  const plain = longestUnescapedPart(name);
  const escaped = plain.replace(
    /[^ -~]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  return plain.length < 3 ? [] : [...new Set([plain, escaped])];
}

function openingBrace(html: string, at: number): number {
  const from = Math.max(0, at - LOOK_BACK);
  let depth = 0;
  for (const brace of [...html.slice(from, at).matchAll(/[{}]/g)].reverse()) {
    depth += brace[0] === '}' ? 1 : -1;
    if (depth < 0) return from + brace.index;
  }
  return -1;
}

/** The objects that carry the product's name, found by that name so that no whole store is parsed. */
function* findObjectsByName({ html }: Page, name: string): Steps<JsonObject[]> {
  const objects: JsonObject[] = [];
  let tries = 0;
  for (const at of toSearchStrings(name).flatMap((needle) =>
    findOffsets(html, needle, MAX_MENTIONS)
  )) {
    const quote = NAME_KEY_BEFORE.exec(html.slice(Math.max(0, at - 180), at))?.[2];
    const start = quote ? openingBrace(html, at) : -1;
    yield;
    if (!quote || start < 0) continue;
    const written = html.slice(start, at + LOOK_AHEAD);
    // Data may sit in an attribute, or in a string inside a script.
    const text =
      quote[0] === '&'
        ? decodeHTML(written)
        : quote[0] === '\\'
          ? unescapeString(written)
          : written;
    const [object] = yield* parseLoosely(text, 1);
    const found = plainText(textAt(object, ...NAME_KEYS));
    if (isObject(object) && wordOverlap(found, name) > 0.7) objects.push(object);
    if (++tries === MAX_OBJECTS) break;
  }
  return objects;
}

function isWritten(html: string, spellings: string[]): boolean {
  return spellings.some((number) =>
    findOffsets(html, number, MAX_MENTIONS).some(
      (at) => !/[\d.,]/.test(html.charAt(at - 1)) && !/\d/.test(html.charAt(at + number.length))
    )
  );
}

/**
 * A large whole number may be in cents. It is used only if the page also writes it with a
 * separator.
 */
function inUnits(page: Page, amount: string | number, currency: string): string | number | null {
  const digits = String(amount);
  if (!/^\d{3,}$/.test(digits) || !hasMinorUnits(resolveCurrency(page, currency) ?? ''))
    return amount;
  const split = (at: number, marks: string): string[] =>
    [...marks].map((mark) => digits.slice(0, -at) + mark + digits.slice(-at));
  if (isWritten(page.html, split(2, '.,'))) return Number(amount) / 100;
  return digits.length === 3 || isWritten(page.html, split(3, '., \u00a0')) ? amount : null;
}

function* findPrice(
  page: Page,
  node: Json,
  names: string[],
  outerCurrency = '',
  depth = 3
): Steps<RawPrice | undefined> {
  const currency = textAt(node, ...CURRENCY_KEYS) || outerCurrency;
  for (const key of names) {
    const [value] = valuesAt(node, key);
    if (isScalar(value) && AMOUNT.test(String(value))) {
      const amount = key === 'centamount' ? Number(value) / 100 : inUnits(page, value, currency);
      yield;
      return amount === null ? undefined : { amount, currency };
    }
    const inner =
      isObject(value) &&
      depth > 0 &&
      (yield* findPrice(page, value, INNER_PRICE_KEYS, currency, depth - 1));
    if (inner) return inner;
  }
  return undefined;
}

/** Analytics data layers, and the state that Next, Nuxt and their like hand to the browser. */
export const scriptData = pageSource('script data', function* (page, name) {
  const objects = yield* findObjectsByName(page, name);
  const prices = [];
  for (const object of objects) {
    const [variant] = valuesAt(object, 'variants');
    const price =
      (yield* findPrice(page, object, PRICE_KEYS)) ?? (yield* findPrice(page, variant, PRICE_KEYS));
    if (price) prices.push(price);
  }
  return {
    prices,
    // Analytics often shorten the brand to a code, such as "jj".
    brands: objects
      .flatMap((object) => textsAt(object, BRAND_KEYS, [...NAME_KEYS, 'label']))
      .filter((brand) => !/^[a-z]{1,3}$/.test(brand)),
    images: objects
      .flatMap((object) => textsAt(object, IMAGE_KEYS, ['url', 'src']))
      .filter((image) => /^(?:https?:)?\//.test(image)),
  };
});
