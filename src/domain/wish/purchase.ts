import { dayToDate, formatDay } from '../dates/dates';
import { formatMoney } from '../money/money';
import { quoted } from '../text/text';
import type { Day, Money, Wish } from '../types';
import { fullPrice } from './cost';
import type { WishChanges } from './wishes';

/** Null means "not given". */
export interface PurchaseFacts {
  paid: Money | null;
  day: Day | null;
}

/** If the day is left as it was, the purchase keeps its time too. */
export function correctedPurchase(wish: Wish, { paid, day }: PurchaseFacts): WishChanges {
  if (day === wish.purchasedOn) return { paid };
  return { paid, purchasedOn: day, purchasedAt: day && dayToDate(day).toISOString() };
}

/**
 * Whether the app must ask before this wish leaves Purchased. It need not if marking the wish
 * purchased again today would give the same amount and day.
 */
export function wouldLosePurchase(wish: Wish, today: Day): boolean {
  if (wish.status !== 'purchased') return false;
  const { paid, purchasedOn } = wish;
  const again = fullPrice(wish);
  return (
    purchasedOn !== today || paid?.amount !== again?.amount || paid?.currency !== again?.currency
  );
}

export function describePurchaseLoss(purchases: readonly Wish[], locale: string): string {
  const [first, second] = purchases;
  if (!first || second) {
    return `You bought ${purchases.length.toLocaleString(locale)} of these wishes. Changing their status removes what you paid and when. The wishes themselves stay.`;
  }
  const { name, paid, purchasedOn } = first;
  const amount = paid ? ` for ${formatMoney(paid.amount, paid.currency, locale)}` : '';
  const day = purchasedOn ? formatDay(purchasedOn, locale) : 'an unknown day';
  return `You bought ${quoted(name)}${amount} on ${day}. Changing its status removes that record.`;
}
