import { formatAmount, formatGap, formatMoney, gapBetween, toCents } from './money';
import type { FetchedMetadata, Money, PricePoint, Wish } from './types';
import type { WishChanges } from './wishes';

/** Why a page gave nothing. `skipped` was never asked for, as its shop had refused twice. */
export type PageFailure = 'offline' | 'refused' | 'timeout' | 'failed' | 'empty' | 'skipped';

export const CHECK_FAILURES: Record<PageFailure, string> = {
  offline: "You're offline",
  refused: 'The shop refused to show the page',
  timeout: 'The page took too long',
  failed: "The page is gone, or didn't load",
  empty: 'The page shows no price',
  skipped: 'Not asked, as the shop had refused twice',
};

export type Linked = Wish & { url: string };

/** A wish as it was when its page was loaded, and what came of that. */
export type PriceCheck = FoundPrices | { wish: Linked; prices?: undefined; failure: PageFailure };

export interface FoundPrices {
  wish: Linked;
  prices: [Money, ...Money[]];
  failure?: undefined;
}

export function hasLink(wish: Wish): wish is Linked {
  return wish.url !== null;
}

/** Those with a link. What has been bought is left out, unless there is nothing else. */
export function worthChecking(wishes: readonly Wish[]): Linked[] {
  const linked = wishes.filter(hasLink);
  const open = linked.filter(({ status }) => status !== 'purchased');
  return open.length > 0 ? open : linked;
}

/**
 * The page's price and its others, each once, led by the first in the wish's currency. A price
 * that names no currency is taken to be in that one.
 */
export function pricesFound(details: FetchedMetadata, { currency }: Wish): Money[] {
  if (details.price === null) return [];
  const distinct = new Map<string, Money>();
  for (const one of [{ ...details, price: details.price }, ...details.otherPrices]) {
    const money = { amount: one.price, currency: one.currency ?? currency };
    distinct.set(`${money.amount} ${money.currency}`, money);
  }
  const prices = [...distinct.values()];
  const lead = prices.find((money) => money.currency === currency);
  return lead ? [lead, ...prices.filter((money) => money !== lead)] : prices;
}

/** `first` has no saved price to stand against, and `currency` none that it can be compared with. */
export type PriceMove = 'fell' | 'rose' | 'stayed' | 'first' | 'currency';

export function priceMove({ price, currency }: Wish, found: Money): PriceMove {
  if (price === null) return 'first';
  if (found.currency !== currency) return 'currency';
  return found.amount === price ? 'stayed' : found.amount < price ? 'fell' : 'rose';
}

export function groupChecks(
  checks: readonly PriceCheck[]
): Record<PriceMove | 'failed', PriceCheck[]> {
  const groups: ReturnType<typeof groupChecks> = {
    fell: [],
    rose: [],
    stayed: [],
    first: [],
    currency: [],
    failed: [],
  };
  for (const check of checks) {
    groups[check.prices ? priceMove(check.wish, check.prices[0]) : 'failed'].push(check);
  }
  return groups;
}

/** "379.00 EUR, was 449.00 on 6 Jan". `since` is the day of the saved price, as it is written. */
export function describeFound(
  { price, currency }: Wish,
  found: Money,
  since: string | null,
  locale: string
): string {
  const now = formatMoney(found.amount, found.currency, locale);
  if (price === null) return now;
  const same = found.currency === currency;
  if (same && found.amount === price) return since ? `${now}, the same as on ${since}` : now;
  const was = (same ? formatAmount : formatMoney)(price, currency, locale);
  return `${now}, was ${was}${since ? ` on ${since}` : ''}`;
}

/** "70.00 EUR (16%) lower", for a price that fell or rose. */
export function describeMove(wish: Wish, found: Money, locale: string): string | null {
  if (wish.price === null || found.currency !== wish.currency) return null;
  const gap = gapBetween(found.amount, wish.price);
  if (gap.side === 'at') return null;
  return `${formatGap(gap, found.currency, locale)} ${gap.side === 'under' ? 'lower' : 'higher'}`;
}

export function canTake(wish: Wish, found: Money): boolean {
  return priceMove(wish, found) !== 'stayed';
}

/** The comfort that taking this price would leave behind in the old currency. */
export function strandedComfort({ priceComfort, currency }: Wish, found: Money): Money | null {
  return priceComfort === null || found.currency === currency
    ? null
    : { amount: priceComfort, currency };
}

/** What the user should know before taking the leading price. */
export function describeDoubt({ wish, prices }: FoundPrices, locale: string): string | null {
  const [found] = prices;
  const move = priceMove(wish, found);
  if (move === 'stayed') return null;
  const comfort = strandedComfort(wish, found);
  if (comfort)
    return `Clears your price comfort of ${formatMoney(comfort.amount, comfort.currency, locale)}`;
  if (move === 'currency') return 'Nothing is converted';
  if (wish.price === null) return null;
  const saved = toCents(wish.price);
  if (2 * Math.abs(toCents(found.amount) - saved) > saved)
    return 'Changed by more than half: is it the same product?';
  const stillShown = prices.some((other) => priceMove(wish, other) === 'stayed');
  return stillShown ? 'The page also still shows your saved price' : null;
}

/** A change that may be a misreading, or that costs the user something, waits for their own tick. */
export function startsTicked(check: PriceCheck): boolean {
  return (
    check.prices !== undefined &&
    canTake(check.wish, check.prices[0]) &&
    describeDoubt(check, 'en') === null
  );
}

/** No amount is carried into another currency. */
export function takingPrice(wish: Wish, found: Money, newComfort: number | null): WishChanges {
  return {
    price: found.amount,
    currency: found.currency,
    priceComfort: found.currency === wish.currency ? wish.priceComfort : newComfort,
  };
}

/** The lowest price in that currency, on the last day that it was seen. */
export function lowestSeen(points: readonly PricePoint[], currency: string): PricePoint | null {
  return points.reduce<PricePoint | null>(
    (lowest, point) =>
      point.currency === currency && point.price <= (lowest?.price ?? Infinity) ? point : lowest,
    null
  );
}
