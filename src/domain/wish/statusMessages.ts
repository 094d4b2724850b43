import { countWishes, quoted } from '../text/text';
import type { Wish } from '../types';
import { STATUS_NAMES } from './status';

/** One wish's name in quotes, or "3 wishes". */
export function nameOrCount(wishes: readonly Wish[], locale: string): string {
  const [first, second] = wishes;
  return first && !second ? quoted(first.name) : countWishes(wishes.length, locale);
}

/** Says which wishes got a new status, the same for all, and which lost their decision date. */
export function describeStatusChange(
  before: readonly Wish[],
  after: readonly Wish[],
  locale: string
): string {
  const earlier = new Map(before.map((wish) => [wish.id, wish]));
  const marked = after.filter(({ id, status }) => earlier.get(id)?.status !== status);
  const undated = after.filter(
    ({ id, decisionDate }) => !decisionDate && earlier.get(id)?.decisionDate
  );
  const [first] = marked;
  const newStatus =
    first && `${nameOrCount(marked, locale)} marked as ${STATUS_NAMES[first.status]}`;
  const lostDate = `The decision date of ${nameOrCount(undated, locale)} is removed.`;
  if (!newStatus) return lostDate;
  if (undated.length === 0) return newStatus;
  return `${newStatus}. ${after.length === 1 ? 'Its decision date is removed.' : lostDate}`;
}
