import { dayToDate, instantToDay } from '../dates/dates';
import type { Day, Money, Wish } from '../types';
import type { WishChanges } from './wishes';

export interface PurchaseFacts {
  /** None is "not given". */
  paid: Money | null;
  day: Day;
}

export function purchaseDayOf({ purchasedAt, updatedAt }: Wish): Day {
  return instantToDay(purchasedAt ?? updatedAt);
}

/** A day left as it was keeps its time. */
export function correctedPurchase(wish: Wish, { paid, day }: PurchaseFacts): WishChanges {
  return {
    paid,
    ...(day !== purchaseDayOf(wish) && { purchasedAt: dayToDate(day).toISOString() }),
  };
}
