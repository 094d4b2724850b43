import { formatGap, gapBetween, toCents } from './money';
import { amountPaidOf } from './status';
import type { FetchedMetadata, Money, PricePoint, Wish } from './types';
import type { WishChanges } from './wishes';

/** Why a page gave nothing. `skipped` was never asked for, as its shop had refused twice. */
export type PageFailure = 'offline' | 'refused' | 'failed' | 'empty' | 'skipped';

export const CHECK_FAILURES: Record<PageFailure, string> = {
  offline: "You're offline",
  refused: 'The shop refused to show the page',
  failed: "The page is gone, or didn't load",
  empty: 'The page shows no price',
  skipped: 'Not asked, as the shop had refused twice',
};

export type Linked = Wish & { url: string };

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

/** "70.00 EUR (16%) lower", for a price that fell or rose. */
export function describeMove(wish: Wish, found: Money, locale: string): string | null {
  if (wish.price === null || found.currency !== wish.currency) return null;
  const gap = gapBetween(found.amount, wish.price);
  if (gap.side === 'at') return null;
  return `${formatGap(gap, found.currency, locale)} ${gap.side === 'under' ? 'lower' : 'higher'}`;
}

/** What was paid is a fact in its own currency, so a purchase never takes a price in another. */
export function canTake(wish: Wish, found: Money): boolean {
  if (priceMove(wish, found) === 'stayed') return false;
  return found.currency === wish.currency || amountPaidOf(wish) === null;
}

/** The comfort that taking this price would leave behind in the old currency. */
export function strandedComfort({ priceComfort, currency }: Wish, found: Money): Money | null {
  return priceComfort === null || found.currency === currency
    ? null
    : { amount: priceComfort, currency };
}

export type Doubt = 'currency' | 'large' | 'stillShown';

/** Why the leading price may be a misreading or another product's, and so is not ticked unasked. */
export function doubtAbout(wish: Wish, prices: readonly [Money, ...Money[]]): Doubt | null {
  const [found] = prices;
  if (strandedComfort(wish, found) || priceMove(wish, found) === 'currency') return 'currency';
  if (wish.price === null) return null;
  const saved = toCents(wish.price);
  if (2 * Math.abs(toCents(found.amount) - saved) > saved) return 'large';
  return prices.some((money) => priceMove(wish, money) === 'stayed') ? 'stillShown' : null;
}

/** No amount is carried into another currency, and a purchase goes on costing what it did. */
export function takingPrice(wish: Wish, found: Money, newComfort: number | null): WishChanges {
  return {
    price: found.amount,
    currency: found.currency,
    priceComfort: found.currency === wish.currency ? wish.priceComfort : newComfort,
    amountPaid: amountPaidOf(wish),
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
