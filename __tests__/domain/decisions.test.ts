import { describeLateness, describeWait, dueWishes, nextDue } from '@/domain/decisions';
import { newestFirst } from '@/domain/wishes';
import { sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-03-10';

const due = dueWishes(
  newestFirst([
    sampleWish(0, { name: 'Today', decisionDate: TODAY, status: 'considering' }),
    sampleWish(1, { name: 'Paused', decisionDate: '2027-03-01', status: 'paused' }),
    sampleWish(2, { name: 'Newer', decisionDate: '2027-03-01' }),
    sampleWish(3, { name: 'Bought', decisionDate: '2027-02-01', status: 'purchased' }),
    sampleWish(4, { name: 'Tomorrow', decisionDate: '2027-03-11' }),
    sampleWish(5, { name: 'Target only', targetDate: '2027-02-01' }),
  ]),
  TODAY
);

test('due wishes come longest overdue first, Paused ones included', () => {
  expect(due.map(({ name }) => name)).toEqual(['Newer', 'Paused', 'Today']);
});

test('each leads on to the next and the last to the first, but none to itself', () => {
  expect(due.map(({ id }) => nextDue(due, id)?.name)).toEqual(['Paused', 'Today', 'Newer']);
  expect(nextDue(due.slice(0, 1), due[0].id)).toBeUndefined();
  expect(nextDue([], due[0].id)).toBeUndefined();
});

test.each([
  [new Date(2027, 2, 10, 0, 5), 'You added it today'],
  [new Date(2027, 2, 9, 23, 55), 'You have waited 1 day'],
  [new Date(2027, 1, 7, 12), 'You have waited 31 days'],
])('added at %s: %s', (added, words) => {
  expect(describeWait(sampleWish(0, { createdAt: added.toISOString() }), TODAY, 'en')).toBe(words);
});

test('lateness is counted in days', () => {
  expect(
    [TODAY, '2027-03-09', '2027-02-28'].map((day) => describeLateness(day, TODAY, 'en'))
  ).toEqual(['Due today', '1 day overdue', '10 days overdue']);
});
