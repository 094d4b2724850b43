import fc from 'fast-check';
import {
  addDays,
  dateAtTime,
  dayToDate,
  dayNumber,
  dateToDay,
  describeDue,
  formatShortDay,
  isDay,
  msUntilTomorrow,
  dateToTime,
} from '@/domain/dates/dates';
import { setTimeZone } from '@/domain/dates/timeZone';

afterEach(() => {
  setTimeZone(null);
  jest.useRealTimers();
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['0027-01-01', false],
  ['1/2/2027', false],
])('%s is a day: %s', (text, valid) => {
  expect(isDay(text)).toBe(valid);
});

test.each([
  [1, 'Tomorrow'],
  [3, 'In 3 days'],
  [31, 'Feb 6, 2027'],
])('a day due %d days on reads %s', (days, due) => {
  expect(describeDue(addDays('2027-01-06', days), '2027-01-06', 'en-US')).toBe(due);
});

test('a day survives the trip through a local date, and days count one by one', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 40_000 }), (days) => {
      const day = addDays('2027-01-06', days);
      expect(dateToDay(dayToDate(day))).toBe(day);
      expect(dayNumber(day) - dayNumber('2027-01-06')).toBe(days);
    }),
    { seed: 4 }
  );
});

test('a short day names its year only when it is another', () => {
  expect(formatShortDay('2027-03-09', '2027-01-06', 'en-GB')).toBe('9 Mar');
  expect(formatShortDay('2026-03-09', '2027-01-06', 'en-GB')).toBe('9 Mar 2026');
});

test.each([
  ['Asia/Kathmandu', '2027-01-06', '00:00', '2027-01-05T18:15'],
  ['Pacific/Kiritimati', '2027-01-06', '09:00', '2027-01-05T19:00'],
  ['America/New_York', '2027-03-14', '09:00', '2027-03-14T13:00'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30'],
])('in %s, %s at %s is %sZ', (zone, day, time, utc) => {
  setTimeZone(zone);
  const date = dayToDate(day, time);
  expect([date, dateToDay(date), dateToTime(date)]).toEqual([new Date(`${utc}Z`), day, time]);
});

test('a time that the clocks skip moves on, and that day is an hour shorter', () => {
  setTimeZone('America/New_York');
  expect(dateToTime(dayToDate('2027-03-14', '02:30'))).toBe('03:30');
  expect(msUntilTomorrow(dayToDate('2027-03-14', '00:00'))).toBe(23 * 3_600_000);
});

test.each([
  ['Europe/Istanbul', '2027-01-06', '09:00', '2027-01-06T06:00'],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-15T06:30'],
])("a picker in %s on %s is given %s at today's offset", (zone, today, time, utc) => {
  setTimeZone(zone);
  jest.useFakeTimers({ now: dayToDate(today) });
  expect(dateAtTime(time)).toEqual(new Date(`${utc}Z`));
});
