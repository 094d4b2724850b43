import { memoize } from './memoize';
import type { Day } from './types';

const MS_PER_DAY = 86_400_000;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function dayOf(date: Date): Day {
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export function timeOf(date: Date): string {
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** That day and time on the device's clock. Noon exists on every day, whatever the clocks do. */
export function dateOf(day: Day, time = '12:00'): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
}

/** Some date at that time. No clock changes in mid-January, so every time of day exists on it. */
export function dateAtTime(time: string): Date {
  return dateOf('2001-01-15', time);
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
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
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

export function formatTime(time: string, locale: string): string {
  return dateAtTime(time).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

const COUNTED_DAYS = 30;

export const OVERDUE = 'Overdue';

/** A day still to come: "Today", "In 3 days", "Overdue", or its date when it is far off. */
export function describeDue(day: Day, today: Day, locale: string): string {
  const days = dayNumber(day) - dayNumber(today);
  if (days < 0) return OVERDUE;
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  return days <= COUNTED_DAYS ? `In ${days} days` : formatDay(day, locale);
}

/** A day that has been: "Today", "3 days ago", or its date. */
export function describePast(day: Day, today: Day, locale: string): string {
  const days = dayNumber(today) - dayNumber(day);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  return days > 0 && days <= COUNTED_DAYS ? `${days} days ago` : formatDay(day, locale);
}
