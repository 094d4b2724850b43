import { dayOfInstant } from './dates';
import type { Day, PriceHistory, PricePoint, Wish } from './types';

/** Kept beside the first. */
const LATEST_KEPT = 100;

type Priced = Pick<Wish, 'price' | 'currency'>;

function samePrice(a: Priced | undefined, b: Priced): boolean {
  return a?.price === b.price && (b.price === null || a.currency === b.currency);
}

/**
 * Each price that the wish has had, oldest first. Until its price first changes nothing is stored,
 * and its one price dates from the day it was added.
 */
export function priceHistoryOf(
  wish: Wish,
  stored: PriceHistory | undefined
): readonly PricePoint[] {
  const { price, currency, createdAt } = wish;
  if (!stored) return price === null ? [] : [{ day: dayOfInstant(createdAt), price, currency }];
  const { points } = stored;
  // A history is written before its wish, so a stop between the two leaves one point too many.
  const untaken =
    !samePrice(points[points.length - 1], wish) && samePrice(points[points.length - 2], wish);
  return untaken ? points.slice(0, -1) : points;
}

/** The price before the last change, if that change was a fall within one currency. */
export function droppedFrom(wish: Wish, stored: PriceHistory | undefined): PricePoint | null {
  if (!stored) return null;
  const [earlier, latest] = priceHistoryOf(wish, stored).slice(-2);
  if (!earlier || !latest || !samePrice(latest, wish)) return null;
  return earlier.currency === latest.currency && earlier.price > latest.price ? earlier : null;
}

/** The history to store when a wish changes, or null if its price stays. */
export function historyAfter(
  before: Wish,
  after: Wish,
  stored: PriceHistory | undefined,
  today: Day
): PriceHistory | null {
  if (samePrice(before, after)) return null;
  const { id, price, currency } = after;
  const earlier = priceHistoryOf(before, stored);
  if (price === null || samePrice(earlier[earlier.length - 1], after))
    return { id, points: earlier };
  const points = [...earlier, { day: today, price, currency }];
  points.splice(1, points.length - 1 - LATEST_KEPT);
  return { id, points };
}
