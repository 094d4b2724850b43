import { addDays, dayNumber, instantToDay } from '../dates/dates';
import { groupBy } from '../utils/groupBy';
import { isDue } from '../wish/status';
import type { Day, Status, Wish } from '../types';
import type { WishChanges } from '../wish/wishes';

/** The waits that a pause and a due wish offer, in days. */
export const WAIT_DAYS = [7, 30] as const;

/** A number is that many days' wait. `letGo` pauses the wish and clears its date. */
export type Answer = 'keep' | 'buy' | 'letGo' | (typeof WAIT_DAYS)[number];

/** After any answer, the wish is no longer due. */
export function changesForAnswer(answer: Answer, today: Day): WishChanges {
  if (answer === 'buy') return { status: 'purchased' };
  if (typeof answer === 'number') return { decisionDate: addDays(today, answer) };
  return { status: answer === 'keep' ? 'wanted' : 'paused', decisionDate: null };
}

/** None if nothing would change. A Paused wish that is due can be paused again, to drop its date. */
export function statusChanges(wish: Wish, status: Status, today: Day): WishChanges | null {
  return wish.status !== status || (status === 'paused' && isDue(wish, today)) ? { status } : null;
}

/** Earliest decision date first. Wishes of one date keep the order of `wishes`. */
export function dueWishes(wishes: readonly Wish[], today: Day): Wish[] {
  const byDay = groupBy(wishes, (wish) => (isDue(wish, today) ? wish.decisionDate : null));
  return ([] as Wish[]).concat(...[...byDay.keys()].sort().map((day) => byDay.get(day) ?? []));
}

/** The due wish after this one. After the last it starts again, to reach any that were skipped. */
export function nextDue(due: readonly Wish[], id: string): Wish | undefined {
  const next = due[(due.findIndex((wish) => wish.id === id) + 1) % due.length];
  return next?.id === id ? undefined : next;
}

const days = (count: number, locale: string): string =>
  `${count.toLocaleString(locale)} ${count === 1 ? 'day' : 'days'}`;

/** "You added it 31 days ago", or "You paused it 7 days ago". */
export function describeWait({ createdAt, pausedAt }: Wish, today: Day, locale: string): string {
  const waited = dayNumber(today) - dayNumber(instantToDay(pausedAt ?? createdAt));
  const when = waited > 0 ? `${days(waited, locale)} ago` : 'today';
  return `You ${pausedAt === null ? 'added' : 'paused'} it ${when}`;
}
