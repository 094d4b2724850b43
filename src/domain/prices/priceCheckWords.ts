import { formatAmount, formatGap, formatMoney, gapBetween } from '../money/money';
import type { Doubt, PageFailure, PriceCheck, Verdict } from './priceCheck';
import { countWishes, quoted } from '../text/text';
import type { Money, Wish } from '../types';

export const CHECK_FAILURES: Record<PageFailure, string> = {
  offline: "You're offline",
  refused: 'The shop refused to show the page',
  timeout: 'The page took too long',
  failed: "The page is gone, or didn't load",
  empty: 'The page shows no price',
  skipped: 'Not asked, as the shop had refused twice',
};

/** In the order shown. */
export const VERDICT_NAMES: Record<Verdict, string> = {
  fell: 'Fell',
  rose: 'Rose',
  first: 'Newly priced',
  backInStock: 'Back in stock',
  soldOut: 'Sold out',
  inDoubt: 'In doubt',
  stayed: 'Stayed',
  failed: 'Failed',
};

export const STOCK_NAMES: Record<NonNullable<PriceCheck['stock']>, string> = {
  soldOut: 'Sold out',
  back: 'Back in stock',
};

const DOUBTS: Record<Doubt, string | null> = {
  otherProduct: 'The link leads on to a page of another name: is it the same product?',
  // The stock's own badge says it.
  soldOut: null,
  severalPrices: 'The page shows several prices. Tick the one that applies to you.',
  otherCurrency: 'The price is in another currency, and nothing is converted.',
  largeChange: 'Changed by more than half: is it the same product?',
};

export function describeDoubts({ doubts }: PriceCheck): string[] {
  return doubts.flatMap((doubt) => DOUBTS[doubt] ?? []);
}

/** "449.00 EUR, the same as on 6 Jan". `since` is the day of the saved price, as it is written. */
export function describeSaved(check: PriceCheck, since: string | null, locale: string): string {
  const saved = formatMoney(check.wish.price ?? 0, check.wish.currency, locale);
  if (check.doubts.length > 0) return `The page shows ${saved}`;
  return since ? `${saved}, the same as on ${since}` : `${saved}, the same`;
}

/** "379.00 EUR, was 449.00 on 6 Jan". */
export function describeFound(
  { wish: { price, currency }, holdsSaved }: PriceCheck,
  found: Money,
  since: string | null,
  locale: string
): string {
  const now = formatMoney(found.amount, found.currency, locale);
  if (holdsSaved) return `${now}, also on the page`;
  if (price === null) return now;
  const was = (found.currency === currency ? formatAmount : formatMoney)(price, currency, locale);
  return `${now}, was ${was}${since ? ` on ${since}` : ''}`;
}

/** "70.00 EUR (16%) lower", only for a price that surely fell or rose. */
export function describeMove(
  { wish, verdict, newPrices }: PriceCheck,
  locale: string
): string | null {
  const [found] = newPrices;
  if (!found || wish.price === null || (verdict !== 'fell' && verdict !== 'rose')) return null;
  const gap = formatGap(gapBetween(found.amount, wish.price), found.currency, locale);
  return `${gap} ${verdict === 'fell' ? 'lower' : 'higher'}`;
}

export function describeNothingToCheck(wishes: readonly Wish[], locale: string): string {
  const [first, second] = wishes;
  if (!first)
    return 'No wish is shown, so there is nothing to check. Change the search, filters or tab.';
  const none = second
    ? `None of these ${countWishes(wishes.length, locale)} has a link`
    : `${quoted(first.name)} has no link`;
  return `${none}. Add the shop’s link to a wish to check its price.`;
}
