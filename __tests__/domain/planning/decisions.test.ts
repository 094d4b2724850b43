import { dayToDate } from '@/domain/dates/dates';
import { describeWait, dueWishes, nextDue, statusChanges } from '@/domain/planning/decisions';
import { changedWish, newestFirst } from '@/domain/wish/wishes';
import { sampleWish } from '../../../scripts/samples/records';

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
  [new Date(2027, 2, 9, 23, 55), 'You added it 1 day ago'],
  [new Date(2027, 1, 7, 12), 'You added it 31 days ago'],
])('added at %s: %s', (added, words) => {
  expect(describeWait(sampleWish(0, { createdAt: added.toISOString() }), TODAY, 'en')).toBe(words);
});

test('a wish that was paused long after it was added counts from the pause', () => {
  const pausedAt = new Date(2027, 1, 8, 12).toISOString();
  expect(describeWait(sampleWish(0, { status: 'paused', pausedAt }), TODAY, 'en')).toBe(
    'You paused it 30 days ago'
  );
});

test.each([
  [{ decisionDate: TODAY }, 'paused', { status: 'paused', decisionDate: null }],
  [{ decisionDate: TODAY, status: 'paused' }, 'paused', { status: 'paused', decisionDate: null }],
  [
    { decisionDate: TODAY, status: 'purchased' },
    'paused',
    { status: 'paused', decisionDate: null },
  ],
  [{ decisionDate: '2027-03-11' }, 'paused', { status: 'paused' }],
  [{ decisionDate: TODAY }, 'considering', { status: 'considering' }],
  [{ status: 'paused' }, 'paused', null],
])('%j moved to %s: %j', (fields, status, changes) => {
  const wish = sampleWish(0, fields);
  const asked = statusChanges(wish, status, TODAY);
  const now = dayToDate(TODAY).toISOString();
  const { decisionDate } = wish;
  expect(asked && changedWish(wish, asked, now)).toEqual(
    changes && expect.objectContaining({ decisionDate, ...changes })
  );
});
