import { memoize } from '../utils/memoize';
import { instantAt, MS_PER_DAY, wallTimeAt } from './timeZone';
import type { Day, Instant } from '../types';

const wallClock = (date: Date): string => new Date(wallTimeAt(date.getTime())).toISOString();

export function dateToDay(date: Date): Day {
  return wallClock(date).slice(0, 10);
}

export const currentDay = (): Day => dateToDay(new Date());

export function instantToDay(instant: Instant): Day {
  return dateToDay(new Date(instant));
}

export function dateToTime(date: Date): string {
  return wallClock(date).slice(11, 16);
}

function msIntoDay(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return Date.UTC(1970, 0, 1, hours, minutes);
}

/** A local day and time as a `Date`. The default is noon, which no clock change skips. */
export function dayToDate(day: Day, time = '12:00'): Date {
  return new Date(instantAt(dayNumber(day) * MS_PER_DAY + msIntoDay(time)));
}

/**
 * A `Date` for a time picker: that time today, or tomorrow if the clocks change today. A fixed past
 * date would not do, because Hermes applies today's UTC offset to it and the picker does not.
 */
export function dateAtTime(time: string): Date {
  const today = currentDay();
  const tomorrow = addDays(today, 1);
  const steady = +dayToDate(tomorrow, '00:00') - +dayToDate(today, '00:00') === MS_PER_DAY;
  return dayToDate(steady ? today : tomorrow, time);
}

/** Days since 1970, so that a difference counts calendar days in any time zone. */
export function dayNumber(day: Day): number {
  return Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / MS_PER_DAY;
}

export function addDays(day: Day, days: number): Day {
  return new Date((dayNumber(day) + days) * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  return /^[1-9]\d{3}-(0[1-9]|1[0-2])-\d\d$/.test(text) && addDays(text, 0) === text;
}

export function msUntilTomorrow(now: Date): number {
  return dayToDate(addDays(dateToDay(now), 1), '00:00').getTime() - now.getTime();
}

const dayFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    })
);

export function formatDay(day: Day, locale: string): string {
  return dayFormat(locale).format(dayNumber(day) * MS_PER_DAY);
}

const shortDayFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric', timeZone: 'UTC' })
);

/** "Jan 6", with its year only where that is not this one. */
export function formatShortDay(day: Day, today: Day, locale: string): string {
  const format = day.slice(0, 4) === today.slice(0, 4) ? shortDayFormat : dayFormat;
  return format(locale).format(dayNumber(day) * MS_PER_DAY);
}

export function formatTime(time: string, locale: string): string {
  return new Date(msIntoDay(time)).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}

const COUNTED_DAYS = 30;

/** A day still to come: "Tomorrow", "In 3 days", or its date when it is far off. */
export function describeDue(day: Day, today: Day, locale: string): string {
  const days = dayNumber(day) - dayNumber(today);
  if (days === 1) return 'Tomorrow';
  return days <= COUNTED_DAYS ? `In ${days} days` : formatDay(day, locale);
}
