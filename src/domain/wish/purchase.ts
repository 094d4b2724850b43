import { dayToDate } from '../dates/dates';
import type { Day, Money, Wish } from '../types';
import type { WishChanges } from './wishes';

/** None, for either, is "not given". */
export interface PurchaseFacts {
  paid: Money | null;
  day: Day | null;
}

/** A day left as it was keeps its time. */
export function correctedPurchase(wish: Wish, { paid, day }: PurchaseFacts): WishChanges {
  if (day === wish.purchasedOn) return { paid };
  return { paid, purchasedOn: day, purchasedAt: day && dayToDate(day).toISOString() };
}
