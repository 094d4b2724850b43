import type { Steps } from '@/domain/utils/steps';
import { pageSource } from '../findings';
import { textAt, textsAt, textsOf, valuesAt } from '../page/json';
import { parseLoosely, type Json } from '../page/looseJson';
import { oncePerPage } from '../page/page';
import { offsetsOf } from '../page/search';
import { fieldOfLabel, findingsOfRows } from '../values/labels';
import { choicesIn, choicesMatched, sharedBy } from '../values/variant';

const ANALYTICS = 'var meta = {"product":';
const LONGEST = 60_000;
const OPTIONS = '"options":';
const LONGEST_OPTIONS = 1500;
const MOST_MENTIONS = 120;
const MOST_VARIANTS = 100;
const LONGEST_VARIANT = 2000;
const AVAILABLE = /"available":(true|false)/;

/** A variant's title is its options' values, such as "Red / M". */
const optionsOf = (variant: Json): string[] => textAt(variant, 'publictitle').split(' / ');

/** The options' names. Only the theme's own copy of the product has them, after each variant's values. */
function* optionNames(html: string, count: number): Steps<string[]> {
  for (const at of offsetsOf(html, `${OPTIONS}[`, MOST_MENTIONS)) {
    const from = at + OPTIONS.length;
    const [options] = yield* parseLoosely(html.slice(from, from + LONGEST_OPTIONS), 1);
    const names = textsOf(Array.isArray(options) ? options : [], ['name']);
    if (names.length === count && names.some(fieldOfLabel)) return names;
    yield;
  }
  return [];
}

/** The product that every Shopify storefront hands to its analytics, and the variants that the link may mean. */
const analyticsOf = oncePerPage(function* (page) {
  const start = page.html.indexOf(ANALYTICS);
  const from = start + ANALYTICS.length;
  const [product] = start < 0 ? [] : yield* parseLoosely(page.html.slice(from, from + LONGEST), 1);
  const choices = choicesIn(page);
  const variants = valuesAt(product, 'variants');
  const named = variants.filter(
    (variant) => choicesMatched(choices, [], textsAt(variant, ['id'])).length > 0
  );
  return { product, meant: named.length > 0 ? named : variants, linked: named.length > 0 };
});

/** Whether each variant can be ordered, which only the theme's own copy of the product says. */
export const shopifyStock = pageSource('Shopify theme', function* (page) {
  const { meant, linked } = yield* analyticsOf(page);
  for (const variant of meant.slice(0, MOST_VARIANTS)) {
    const at = page.html.indexOf(`{"id":${textAt(variant, 'id')},"title":`);
    const available = at < 0 ? null : AVAILABLE.exec(page.html.slice(at, at + LONGEST_VARIANT));
    if (!available) return {};
    if (available[1] === 'true') return { stock: { inStock: true, linked } };
    yield;
  }
  return meant.length > 0 && meant.length <= MOST_VARIANTS
    ? { stock: { inStock: false, linked } }
    : {};
});

/** Its prices are in hundredths. */
export const shopify = pageSource('Shopify', function* (page) {
  const { product, meant, linked } = yield* analyticsOf(page);
  if (!product) return {};
  const values = optionsOf(meant[0]).map((_, index) =>
    sharedBy(meant, (variant) => optionsOf(variant)[index] ?? '')
  );
  const names = values.some(Boolean) ? yield* optionNames(page.html, values.length) : [];
  return {
    ...findingsOfRows(names.map((name, index) => [name, values[index] ?? ''])),
    prices: meant.map((variant) => ({
      amount: Number(textAt(variant, 'price')) / 100,
      linked,
    })),
    brands: textsAt(product, ['vendor']),
    categories: textsAt(product, ['type']),
  };
});
