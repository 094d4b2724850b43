import { dateOf, dayOfInstant } from './dates';
import { amountPaidOf } from './status';
import type { Day, Wish } from './types';
import type { WishChanges } from './wishes';

export interface PurchaseFacts {
  /** None goes back to the price. */
  amount: number | null;
  day: Day;
}

export function purchaseDayOf({ purchasedAt, updatedAt }: Wish): Day {
  return dayOfInstant(purchasedAt ?? updatedAt);
}

/** Only what the user changed: an amount left as it was goes on following the price. */
export function correctedPurchase(wish: Wish, { amount, day }: PurchaseFacts): WishChanges {
  return {
    ...(amount !== amountPaidOf(wish) && { amountPaid: amount }),
    ...(day !== purchaseDayOf(wish) && { purchasedAt: dateOf(day).toISOString() }),
  };
}
