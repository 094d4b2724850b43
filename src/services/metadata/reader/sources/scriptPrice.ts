import { pageSource } from '../findings';
import { isProductType } from '../page/page';
import { findOffsets } from '../page/search';
import { jsonLd } from './jsonLd';

const MAX_MENTIONS = 400;
const KEY_START = /(?:["'\s{,]|&quot;)(?:(?:product|current|final|sales?|selling)_?)?p$/i;
const ADVERT_KEY = 'ecomm_totalvalue';
// Only an amount with its cents, since a whole number may count them.
const VALUE =
  /^(?:\\?["']|&quot;)?\s?[:=]\s?(?:\\?["']|&quot;)?([$€£]?\d{1,7}(\.\d\d?)?)(?![\d.,]\d|\d)/;

/** The price that a product page's scripts give without the product's name, if they give only one. */
export const scriptPrice = pageSource('price in a script', function* (page) {
  if (!isProductType(page) && !(yield* jsonLd.read(page, '')).names?.length) return {};
  const { html } = page;
  const ends = [
    ...findOffsets(html, 'rice', MAX_MENTIONS)
      .filter((at) => KEY_START.test(html.slice(Math.max(0, at - 16), at)))
      .map((at) => at + 'rice'.length),
    ...findOffsets(html, ADVERT_KEY, MAX_MENTIONS).map((at) => at + ADVERT_KEY.length),
  ];
  yield;
  const stated = ends
    .map((end) => VALUE.exec(html.slice(end, end + 40)))
    .flatMap((match) => (match?.[1] && /[1-9]/.test(match[1]) ? [match] : []));
  const values = new Set(stated.map(([, amount = '']) => Number(amount.replace(/^\D/, ''))));
  const amount = stated.find(([, , cents]) => cents)?.[1];
  return { prices: amount && values.size === 1 ? [{ amount }] : [] };
});
