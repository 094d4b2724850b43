import { memoize } from '../utils/memoize';

export const MS_PER_DAY = 86_400_000;
const MS_PER_MINUTE = 60_000;

type Offsets = (instant: number) => number;

const engineOffsets: Offsets = (instant) => -new Date(instant).getTimezoneOffset() * MS_PER_MINUTE;

function offsetsIn(timeZone: string): Offsets {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  const exact: Offsets = (instant) => {
    const shown = clock.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day, year = 0, hour = 0, minute] = shown;
    // Some engines write midnight as 24:00.
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall - Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
  };
  // Intl is slow on Hermes, so offsets are cached by day. Few days have a clock change.
  const offsetAtDayStart = memoize((day: number) => exact(day * MS_PER_DAY));
  return (instant) => {
    const day = Math.floor(instant / MS_PER_DAY);
    return offsetAtDayStart(day) === offsetAtDayStart(day + 1)
      ? offsetAtDayStart(day)
      : exact(instant);
  };
}

let offsetAt = engineOffsets;

/** Hermes keeps the time zone that it started in. This overrides it, and null ends the override. */
export function setTimeZone(timeZone: string | null): void {
  offsetAt = timeZone === null ? engineOffsets : offsetsIn(timeZone);
}

/**
 * Converts a timestamp to local time, expressed as a timestamp whose UTC fields are the local ones.
 */
export function wallTimeAt(instant: number): number {
  return instant + offsetAt(instant);
}

/**
 * The inverse of `wallTimeAt`. As with `Date`, a repeated local time gives its first occurrence,
 * and a skipped one moves forward.
 */
export function instantAt(wallTime: number): number {
  const [early = 0, late = 0] = [-MS_PER_DAY, MS_PER_DAY].map(
    (span) => wallTime - offsetAt(wallTime + span)
  );
  return wallTimeAt(early) !== wallTime && wallTimeAt(late) === wallTime ? late : early;
}
