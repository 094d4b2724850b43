// The words on a tile or a row.
import { wishCost } from '../wish/cost';
import { dayNumber, instantToDay, formatShortDay } from '../dates/dates';
import { memoize } from '../utils/memoize';
import { formatMoney } from '../money/money';
import type { Day, Sort, Wish } from '../types';

/** Many cells name the same few days, and Intl takes long over each. */
const shortDays = memoize((locale: string) =>
  memoize((today: Day) => memoize((day: Day) => formatShortDay(day, today, locale)))
);

function nearDay(day: Day, today: Day, locale: string): string {
  if (day === today) return 'today';
  return dayNumber(day) === dayNumber(today) + 1 ? 'tomorrow' : shortDays(locale)(today)(day);
}

type DateCaption = (wish: Wish, today: Day, locale: string) => string | null;

const describeAdded: DateCaption = ({ createdAt }, today, locale) =>
  `Added ${nearDay(instantToDay(createdAt), today, locale)}`;

const describeDecision: DateCaption = ({ status, decisionDate }, today, locale) => {
  if (decisionDate === null) return null;
  const isWaiting = status === 'paused' && decisionDate > today;
  const word = isWaiting ? 'Until' : status === 'purchased' ? 'Decision' : 'Decide';
  return `${word} ${nearDay(decisionDate, today, locale)}`;
};

/** The day that matters now: "Bought 6 Feb", "Decide 13 Jan", "Until 5 Feb" or "By 1 Mar". */
export const describeDate: DateCaption = (wish, today, locale) => {
  const { status, purchasedOn, targetDate } = wish;
  if (status === 'purchased') return purchasedOn && `Bought ${nearDay(purchasedOn, today, locale)}`;
  return (
    describeDecision(wish, today, locale) ??
    (targetDate && `By ${nearDay(targetDate, today, locale)}`)
  );
};

/** The date that a sort goes by, which its cells must show. */
export const SORTED_DATES: Record<Sort, DateCaption | null> = {
  score: null,
  newest: describeAdded,
  price: null,
  decisionDate: describeDecision,
  name: null,
  myOrder: null,
};

/** "6 × 59.00 EUR", or what was paid for all of a purchase. */
export function describeCost(wish: Wish, locale: string): string {
  const cost = wishCost(wish, 'one');
  const purchased = wish.status === 'purchased';
  if (cost === null && purchased) return 'Paid: not given';
  if (cost === null) return wish.quantity === 1 ? 'No price' : `${wish.quantity} × no price`;
  const money = formatMoney(cost.amount, cost.currency, locale);
  return purchased || wish.quantity === 1 ? money : `${wish.quantity} × ${money}`;
}

const monthFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long', timeZone: 'UTC' })
);

/** "March 2027", for "2027-03" or any day of it. */
export function describeMonth(day: Day, locale: string): string {
  return monthFormat(locale).format(Date.parse(day));
}
