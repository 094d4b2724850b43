import { instantToDay } from '../dates/dates';
import { nameVariant, optionKey } from '../page/variants';
import type { Day, PriceHistory, PricePoint, Wish } from '../types';

/** How many points are kept in addition to the first. */
const LATEST_KEPT = 100;

type Priced = Pick<Wish, 'price' | 'currency'>;

export function samePrice(a: Priced | undefined, b: Priced): boolean {
  return a?.price === b.price && (b.price === null || a.currency === b.currency);
}

/**
 * Each price that the wish has had, oldest first. Until its price first changes nothing is stored,
 * and its one price dates from the day it was added.
 */
export function getPriceHistory(
  wish: Wish,
  stored: PriceHistory | undefined
): readonly PricePoint[] {
  const { price, currency, createdAt } = wish;
  if (!stored) return price === null ? [] : [{ day: instantToDay(createdAt), price, currency }];
  const { points, former } = stored;
  if (former) return samePrice(former, wish) ? former.points : points;
  // Format 2 kept no former state, and a stop there left one point too many.
  const untaken =
    !samePrice(points[points.length - 1], wish) && samePrice(points[points.length - 2], wish);
  return untaken ? points.slice(0, -1) : points;
}

const isVariantOf = (wish: Wish, variant: string): boolean =>
  optionKey(variant) === optionKey(nameVariant(wish));

/** Whether the price was for a size or colour that the wish no longer has. */
export function isForOtherVariant({ variant }: PricePoint, wish: Wish): boolean {
  return variant !== undefined && !isVariantOf(wish, variant);
}

/** A price in another currency, or for another size or colour, is never compared with the wish's. */
export function isComparable(point: PricePoint, wish: Wish): boolean {
  return point.currency === wish.currency && !isForOtherVariant(point, wish);
}

/** If the wish's size or colour has changed, notes on its earlier prices which one they were for. */
export function withFormerVariant(
  points: readonly PricePoint[],
  before: Wish,
  after: Wish
): readonly PricePoint[] {
  if (before.size === after.size && before.color === after.color) return points;
  const variant = nameVariant(before);
  return isVariantOf(after, variant) ? points : points.map((point) => ({ variant, ...point }));
}

/** The price before the last change, if that change was a fall. */
export function droppedFrom(wish: Wish, stored: PriceHistory | undefined): PricePoint | null {
  if (!stored) return null;
  const [earlier, latest] = getPriceHistory(wish, stored).slice(-2);
  if (!earlier || !latest || !samePrice(latest, wish)) return null;
  return isComparable(earlier, wish) && earlier.price > latest.price ? earlier : null;
}

/** The points once the price is this one. A `typed` price corrects a point of the same day. */
export function withPrice(
  earlier: readonly PricePoint[],
  { price, currency }: Priced,
  day: Day,
  typed: boolean
): PricePoint[] {
  const corrects = typed && earlier[earlier.length - 1]?.day === day;
  const points = earlier.slice(0, corrects ? -1 : undefined);
  if (price === null || samePrice(points[points.length - 1], { price, currency })) return points;
  points.push({ day, price, currency });
  points.splice(1, points.length - 1 - LATEST_KEPT);
  return points;
}

/**
 * `former` is needed only until the wish is stored. Where it holds a point of today that was
 * corrected or undone, this is the history to store after that, so that it leaves no trace.
 */
export function withoutCorrectedPoint(
  { id, points, former }: PriceHistory,
  today: Day
): PriceHistory | null {
  const latest = former?.points[former.points.length - 1];
  return latest?.day === today && !points.includes(latest) ? { id, points } : null;
}
