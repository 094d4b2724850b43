import { isCurrencyCode } from '@/domain/money/currencies';
import { currenciesForSign } from '@/domain/money/currencySigns';
import { getMetaTag, valuePerPage, type Page } from '../page/page';
import { findOffsets } from '../page/search';
import { regionalCurrencies } from './region';

const CURRENCY_TAGS = [
  'product:price:currency',
  'og:price:currency',
  'product:sale_price:currency',
];
// Follows "currency" in `priceCurrency: 'EUR'`, `"currencyCode":"EUR"`, `currency = {"active":"EUR"}`
// and `itemprop="priceCurrency" content="EUR"`, also where the quotes are escaped.
const STATED =
  /^(?:_?(?:iso)?_?code|_?iso)?(?:\\*["']|&quot;)?\s*(?:[:=]|content=)\s*(?:\{\\*"(?:active|code|iso_code)\\*":)?(?:\\*["']|&quot;)([a-z]{3})(?:\\*["']|&quot;)/i;
const MAX_MENTIONS = 150;

/** The codes that the page's tags and scripts name as their currency, the most named first. */
const statedCurrencies = valuePerPage((page): string[] => {
  const counts = new Map<string, number>();
  for (const at of findOffsets(page.html, 'urrency', MAX_MENTIONS)) {
    const code = STATED.exec(page.html.slice(at + 7, at + 60))?.[1]?.toUpperCase();
    if (code) counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  const [first, second] = [...counts].sort((a, b) => b[1] - a[1]);
  // A currency picker names each of many codes equally often, and so tells nothing.
  const leading = first && (!second || first[1] > second[1]) ? first[0] : '';
  return [taggedCurrency(page), leading].flatMap((code) => certainCurrency(code) ?? []);
});

/** Whether this is written like a currency's code, but names none that the app has, as HRK does. */
export function isUnknownCode(written: string): boolean {
  return /^[a-z]{3}$/i.test(written) && !certainCurrency(written) && !currenciesForSign(written)[0];
}

/** The currency as the page's tags write it, for an amount that names none itself. */
export function taggedCurrency(page: Page): string {
  return getMetaTag(page, ...CURRENCY_TAGS);
}

/** The one currency that a code or a sign stands for wherever it is written, if any. */
export function certainCurrency(written: string): string | null {
  const code = written.trim().toUpperCase();
  if (isCurrencyCode(code)) return code;
  const [only, other] = currenciesForSign(code);
  return only && !other && isCurrencyCode(only) ? only : null;
}

/**
 * Resolves a code or a sign to an ISO code. Without either, it returns the page's stated currency.
 * `known` is the currency of another of the product's prices, and is the strongest clue.
 */
export function resolveCurrency(
  page: Page,
  written: string,
  known: string | null = null
): string | null {
  const certain = certainCurrency(written);
  if (certain) return certain;
  const possible = currenciesForSign(written);
  if (known && (possible.length === 0 || possible.includes(known))) return known;
  const stated = statedCurrencies(page);
  if (possible.length === 0) return stated[0] ?? null;
  const clues = [...stated, ...regionalCurrencies(page), ...possible];
  return clues.find((code) => possible.includes(code) && isCurrencyCode(code)) ?? null;
}
