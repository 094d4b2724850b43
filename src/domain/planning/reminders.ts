import { dayToDate, dateToDay } from '../dates/dates';
import { groupBy } from '../utils/groupBy';
import { inSentence } from '../text/text';
import type { ScheduledReminder, Settings, Wish } from '../types';

/** Android keeps 50 pending notifications and iOS 64. Later ones are scheduled as these pass. */
const MOST_PENDING = 50;

export interface PlannedReminder extends ScheduledReminder {
  title: string;
  body: string;
}

/** Its id changes with its time and its words, so an id on the device is never out of date. */
export function planReminder(wish: Wish, time: string): PlannedReminder | null {
  if (wish.decisionDate === null || wish.status === 'purchased') return null;
  const fireAt = dayToDate(wish.decisionDate, time).toISOString();
  return {
    wishId: wish.id,
    notificationId: `${wish.id}|${fireAt}|${wish.name}`,
    fireAt,
    title: 'Time to decide',
    body: `Do you still want ${inSentence(wish.name)}?`,
  };
}

/** The reminders that should be pending now, soonest first. */
export function planReminders(
  wishes: readonly Wish[],
  { remindersOn, reminderTime }: Pick<Settings, 'remindersOn' | 'reminderTime'>,
  now: Date,
  placesTaken = 0
): PlannedReminder[] {
  if (!remindersOn) return [];
  const today = dateToDay(now);
  const stillToday = dayToDate(today, reminderTime) > now;
  const byDay = groupBy(wishes, ({ decisionDate: day }) =>
    day !== null && (day > today || (day === today && stillToday)) ? day : null
  );
  const planned: PlannedReminder[] = [];
  for (const day of [...byDay.keys()].sort()) {
    for (const wish of byDay.get(day) ?? []) {
      const reminder = planReminder(wish, reminderTime);
      if (planned.length + placesTaken >= MOST_PENDING) return planned;
      if (reminder) planned.push(reminder);
    }
  }
  return planned;
}
