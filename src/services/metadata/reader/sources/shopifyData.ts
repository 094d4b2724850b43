// Finds the page's own product among the many that a Shopify storefront writes as JSON.
import type { Steps } from '@/domain/utils/steps';
import { toArray, textAt, toTexts, valuesAt } from '../page/json';
import { jsonInAttribute, MAX_JSON_LENGTH, parseLoosely, type Json } from '../page/looseJson';
import { getPath, type Page } from '../page/page';
import { findOffsets } from '../page/search';

/** The theme's copy of the product. Only it has stock, pictures and the options' labels. */
export interface ThemeProduct {
  variants: Json[];
  labels: string[];
}

const ANALYTICS = 'var meta = {"product":';
const MAX_MENTIONS = 60;
const MAX_TRIES = 3;
const LOOK_BACK = 400;
const QUOTE = '(?:"|&quot;)';
const PRODUCT_UP_TO_HANDLE = new RegExp(
  `\\{\\s*${QUOTE}id${QUOTE}: ?\\d+,\\s*${QUOTE}title${QUOTE}:[^{}]*$`
);
const LIST_UP_TO_FIRST_ID = new RegExp(`\\[\\s*\\{\\s*${QUOTE}?id${QUOTE}?: ?${QUOTE}?$`);

function* parseAt(html: string, start: number): Steps<Json> {
  const isInAttribute = /^[[{\s]*&quot;/.test(html.slice(start, start + LOOK_BACK));
  const text = isInAttribute
    ? jsonInAttribute(html, start)
    : html.slice(start, start + MAX_JSON_LENGTH);
  return (yield* parseLoosely(text, 1))[0];
}

/** Where the JSON values start that hold `needle` right after the text that `opening` matches. */
function* findStarts(html: string, needle: string, opening: RegExp): Steps<number[]> {
  const starts = [];
  for (const at of findOffsets(html, needle, MAX_MENTIONS)) {
    const match = opening.exec(html.slice(Math.max(0, at - LOOK_BACK), at));
    if (match) starts.push(at - match[0].length);
    yield;
  }
  return starts;
}

/** The product that a storefront hands to its analytics. It is always the page's own. */
export function* findAnalyticsProduct({ html }: Page): Steps<Json> {
  const start = html.indexOf(ANALYTICS);
  return start < 0 ? undefined : yield* parseAt(html, start + ANALYTICS.length);
}

/** Found by the handle in the page's address, or else by the id of its first variant. */
export function* findThemeProduct({ html, url }: Page, analytics: Json): Steps<ThemeProduct> {
  const handle = /\/products\/([^/]+)$/.exec(getPath(url))?.[1] ?? '';
  const needles = handle
    ? [`handle":"${handle}"`, `handle": "${handle}"`, `handle&quot;:&quot;${handle}&`]
    : [];
  const starts = [];
  for (const needle of needles)
    starts.push(...(yield* findStarts(html, needle, PRODUCT_UP_TO_HANDLE)));
  for (const start of starts.slice(0, MAX_TRIES)) {
    const product = yield* parseAt(html, start);
    const variants = valuesAt(product, 'variants');
    if (textAt(product, 'handle') === handle && textAt(variants[0], 'option1')) {
      return { variants, labels: toTexts(valuesAt(product, 'options'), ['name']) };
    }
  }

  const firstId = textAt(valuesAt(analytics, 'variants')[0], 'id');
  const start = (yield* findStarts(html, firstId, LIST_UP_TO_FIRST_ID)).find((at) =>
    /^[^}]*(?:option1|available)\b/.test(html.slice(at, at + 2 * LOOK_BACK))
  );
  return { variants: start === undefined ? [] : toArray(yield* parseAt(html, start)), labels: [] };
}
