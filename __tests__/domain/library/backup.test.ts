import fc from 'fast-check';
import { isBackupDue, planRestore } from '@/domain/library/backup';
import { sampleList, sampleWish } from '../../../scripts/samples/records';

const at = (day: string): string => `${day}T12:00:00.000Z`;

describe('the suggestion to back up', () => {
  const NOW = new Date(at('2027-03-01'));
  const changed = (count: number, day: string) =>
    Array.from({ length: count }, (_, number) => sampleWish(number, { updatedAt: at(day) }));

  test.each([
    ['9 wishes and no backup', 9, null, null, false],
    ['10 wishes and no backup', 10, null, null, true],
    ['a backup 29 days ago', 10, '2027-01-31', null, false],
    ['a backup 30 days ago', 10, '2027-01-30', null, true],
    ['a dismissal 29 days ago', 10, null, '2027-01-31', false],
    ['a dismissal 30 days ago', 10, null, '2027-01-30', true],
  ])('%s', (_name, count, backup, dismissal, due) => {
    const settings = {
      lastBackupAt: backup && at(backup),
      backupDismissedAt: dismissal && at(dismissal),
    };
    expect(isBackupDue(changed(count, '2027-02-20'), settings, NOW)).toBe(due);
  });

  test('wishes that the last backup holds do not count', () => {
    const wishes = [...changed(50, '2026-01-01'), ...changed(9, '2027-02-20')];
    const settings = { lastBackupAt: at('2026-06-01'), backupDismissedAt: null };
    expect(isBackupDue(wishes, settings, NOW)).toBe(false);
  });
});

describe('a restore', () => {
  const wish = (number: number, name: string, day: string) =>
    sampleWish(number, { name, updatedAt: at(day) });
  const history = (number: number, price: number) => ({
    id: sampleWish(number).id,
    points: [{ day: '2027-01-01', price, currency: 'EUR' }],
  });
  const wishes = [0, 1, 2, 3].map((number) => wish(number, 'here', '2027-02-01'));
  const device = {
    lists: [sampleList(0, { updatedAt: at('2027-02-01') })],
    wishes,
    wishById: new Map(wishes.map((one) => [one.id, one])),
    histories: new Map([history(0, 5), history(1, 5)].map((one) => [one.id, one])),
  };
  const backup = {
    lists: [sampleList(0), sampleList(1)],
    wishes: [
      wish(0, 'earlier', '2027-01-01'),
      wish(1, 'later', '2027-03-01'),
      wish(2, 'tie', '2027-02-01'),
      { ...wish(4, 'new', '2027-01-01'), pendingImageUrl: 'https://shop.test/a.jpg' },
    ],
    prices: [0, 1, 2, 4, 9].map((number) => history(number, 7)),
  };
  const plan = planRestore(device, backup, true);

  test('takes only what the device lacks, unless told to replace', () => {
    const adding = planRestore(device, backup, false);
    expect(adding).toEqual({
      putLists: [sampleList(1)],
      putWishes: [wish(4, 'new', '2027-01-01')],
      putHistories: [history(4, 7)],
      removeHistories: [],
    });
  });

  test('replaces only with what is later, and removes no wish or list', () => {
    expect(plan.putLists).toEqual([sampleList(1)]);
    expect(plan.putWishes.map(({ name }) => name)).toEqual(['new', 'later']);
    expect(plan).not.toHaveProperty('removeWishes');
    expect(plan).not.toHaveProperty('removeLists');
  });

  test('takes a price history with its wish, and no other', () => {
    expect(plan.putHistories).toEqual([history(1, 7), history(4, 7)]);
    expect(planRestore(device, { ...backup, prices: [] }, true).removeHistories).toEqual([
      sampleWish(1).id,
    ]);
  });

  test('brings in no picture to fetch', () => {
    expect(plan.putWishes.map((one) => one.pendingImageUrl)).toEqual([null, null]);
  });

  test('takes one record for an id that the backup has twice', () => {
    const twice = [wish(7, 'b', '2027-01-02'), wish(7, 'a', '2027-01-01')];
    expect(planRestore(device, { ...backup, wishes: twice }, false).putWishes).toEqual([twice[0]]);
  });
});

describe('a restored list whose name another list has', () => {
  function restored(own, saved, replace = false) {
    const device = { lists: own, wishes: [], wishById: new Map(), histories: new Map() };
    const { putLists } = planRestore(device, { lists: saved, wishes: [], prices: [] }, replace);
    return [...new Map([...own, ...putLists].map((list) => [list.id, list])).values()];
  }
  const named = (first: number, names: string[]) =>
    names.map((name, number) => sampleList(first + number, { name }));
  const names = (lists) => lists.map(({ name }) => name);

  test.each([
    [['desk'], ['Desk', 'Shed'], ['Desk (restored)', 'Shed']],
    [['Desk', 'Desk (restored)'], ['Desk'], ['Desk (restored 2)']],
    [['Desk'], ['Desk', 'Desk (restored)'], ['Desk (restored 2)', 'Desk (restored)']],
    [['x'.repeat(60)], ['x'.repeat(60)], [`${'x'.repeat(49)} (restored)`]],
    [[], ['Desk', 'Desk'], ['Desk', 'Desk']],
  ])('beside %j, %j come back as %j', (own, saved, expected) => {
    expect(names(restored(named(0, own), named(10, saved)))).toEqual([...own, ...expected]);
  });

  test('can be told apart, and restoring twice equals restoring once', () => {
    const lists = fc
      .tuple(
        fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 4 }),
        fc.shuffledSubarray(['Desk', 'Shed', 'Desk (restored)', 'Desk (restored 2)']),
        fc.array(fc.constantFrom('2027-01-01', '2027-02-01'), { minLength: 4 })
      )
      .map(([ids, chosen, days]) =>
        chosen.map((name, index) => sampleList(ids[index], { name, updatedAt: at(days[index]) }))
      );
    fc.assert(
      fc.property(lists, lists, fc.boolean(), (own, saved, replace) => {
        const once = restored(own, saved, replace);
        expect(new Set(names(once)).size).toBe(once.length);
        expect(restored(once, saved, replace)).toEqual(once);
      }),
      { seed: 31, numRuns: 500 }
    );
  });
});
