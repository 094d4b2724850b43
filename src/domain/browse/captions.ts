import { addDays, dayOfInstant, formatShortDay } from '../dates';
import { isDue } from '../status';
import type { Day, Signal, Wish } from '../types';

export const SIGNAL_NAMES: Record<Signal, string> = {
  soldOut: 'Sold out',
  due: 'Due to decide',
  dropped: 'Price dropped',
  underComfort: 'Under comfort',
};

/** The one most pressing thing about a wish. Nothing presses once it is purchased. */
export function signalOf(wish: Wish, today: Day, priceDropped: boolean): Signal | null {
  const { status, price, priceComfort } = wish;
  if (status === 'purchased') return null;
  if (isDue(wish, today)) return 'due';
  if (priceDropped) return 'dropped';
  return price !== null && priceComfort !== null && price < priceComfort ? 'underComfort' : null;
}

function nearDay(day: Day, today: Day, locale: string): string {
  if (day === today) return 'today';
  return day === addDays(today, 1) ? 'tomorrow' : formatShortDay(day, today, locale);
}

/** The day that matters now, and what it is: "Bought 6 Feb", "Decide 13 Jan" or "By 1 Mar". */
export function describeDate(wish: Wish, today: Day, locale: string): string | null {
  const { status, purchasedAt, decisionDate, targetDate } = wish;
  if (status === 'purchased')
    return purchasedAt && `Bought ${nearDay(dayOfInstant(purchasedAt), today, locale)}`;
  if (decisionDate !== null) return `Decide ${nearDay(decisionDate, today, locale)}`;
  return targetDate && `By ${nearDay(targetDate, today, locale)}`;
}

export function describeAdded({ createdAt }: Wish, today: Day, locale: string): string {
  return `Added ${nearDay(dayOfInstant(createdAt), today, locale)}`;
}
