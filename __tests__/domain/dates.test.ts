import fc from 'fast-check';
import {
  addDays,
  dateOf,
  dayNumber,
  dayOf,
  describeDue,
  describePast,
  isDay,
} from '@/domain/dates';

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
  [-1, 'Overdue', 'Yesterday'],
  [0, 'Today', 'Today'],
  [1, 'Tomorrow', 'Jan 7, 2027'],
  [3, 'In 3 days', 'Jan 9, 2027'],
  [31, 'Feb 6, 2027', 'Feb 6, 2027'],
  [-5, 'Overdue', '5 days ago'],
])('%d days on reads %s when due and %s when past', (days, due, past) => {
  const day = addDays('2027-01-06', days);
  expect(describeDue(day, '2027-01-06', 'en-US')).toBe(due);
  expect(describePast(day, '2027-01-06', 'en-US')).toBe(past);
});

test('a day survives the trip through a local date, and days count one by one', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 40_000 }), (days) => {
      const day = addDays('2027-01-06', days);
      expect(dayOf(dateOf(day))).toBe(day);
      expect(dayNumber(day) - dayNumber('2027-01-06')).toBe(days);
    }),
    { seed: 4 }
  );
});
