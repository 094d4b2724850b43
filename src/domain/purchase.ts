import { dateOf, dayOfInstant } from './dates';
import type { Day, Wish } from './types';
import type { WishChanges } from './wishes';

export interface PurchaseFacts {
  /** None is "not given". */
  amount: number | null;
  day: Day;
}

export function purchaseDayOf({ purchasedAt, updatedAt }: Wish): Day {
  return dayOfInstant(purchasedAt ?? updatedAt);
}

/** A day left as it was keeps its time. */
export function correctedPurchase(wish: Wish, { amount, day }: PurchaseFacts): WishChanges {
  return {
    paid: amount === null ? null : { amount, currency: (wish.paid ?? wish).currency },
    ...(day !== purchaseDayOf(wish) && { purchasedAt: dateOf(day).toISOString() }),
  };
}
