import { shopHost } from '../links/links';
import { formatAmount, formatGap, formatMoney, gapBetween } from '../money/money';
import type { Doubt } from '../page/matchPage';
import { nameVariant } from '../page/variants';
import type { PageFailure, PriceCheck, Verdict } from './priceCheck';
import { countWishes, fold, inSentence, quoted } from '../text/text';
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
  unchanged: 'Unchanged',
  failed: 'Failed',
};

export const STOCK_NAMES = {
  soldOut: 'Sold out',
  back: 'Back in stock',
};

/** The shop, with the page's name for the product where that is not the wish's name. */
export function describeSource({ wish, title }: PriceCheck): string {
  const shop = shopHost(wish.url);
  return title === null || fold(title) === fold(wish.name) ? shop : `${shop}: ${inSentence(title)}`;
}

export function describeDoubts({ wish, doubts, choices, unlisted }: PriceCheck): string[] {
  const sentences: Record<Doubt, string | null> = {
    otherProduct: 'The page has another name: is it the same product?',
    // A badge says it.
    soldOut: null,
    unlistedVariant: `The page does not list ${quoted(nameVariant(wish))}.`,
    supersededPrice: 'The page shows a new price, but its hidden data still has the saved one.',
    severalPrices:
      choices.length > 0
        ? 'The price depends on which one you want.'
        : 'The page shows several prices. Tick the one that applies to you.',
    otherCurrency: 'The price is in another currency, and nothing is converted.',
    largeChange: 'Changed by more than half: is it the same product?',
  };
  // An unlisted choice is said also where all variants share a price, which is then in no doubt.
  const said = new Set<Doubt>(unlisted ? ['unlistedVariant', ...doubts] : doubts);
  return [...said].flatMap((doubt) => sentences[doubt] ?? []);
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
export function describePriceChange(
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
