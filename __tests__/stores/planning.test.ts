import { checkPage } from '@/domain/prices/priceCheck';
import { getPriceHistory } from '@/domain/prices/priceHistory';
import { findAlternatives } from '@/domain/planning/alternatives';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
import { restart, startWith, withHeldClock } from '../support/storedApp';
import { DESK, TRIPS } from './library';

withHeldClock();

const eur = (amount: number) => ({ amount, currency: 'EUR' });

/** Each wish is named by a letter, from A. */
async function open(fields, histories = []) {
  const wishes = fields.map((one, at) =>
    sampleWish(at, { name: 'ABCDEFGH'[at] ?? `${at}`, ...one })
  );
  const app = await startWith({ lists: [DESK, TRIPS], wishes, histories });
  const message = () => app.useMessageStore.getState().message;
  return {
    ...app,
    ...require('@/stores/actions/planActions'),
    ...require('@/stores/actions/priceActions'),
    ...require('@/stores/actions/alternativeActions'),
    app,
    wishes,
    message,
    now: (field) => wishes.map(({ id }) => app.findWish(id)?.[field]),
    async press(label) {
      await message()
        .actions.find((action) => action.label === label)
        .onPress();
    },
  };
}

/** "AB CD": who are alternatives. */
function groups({ allWishes }): string {
  const each = allWishes().map((wish) =>
    [wish, ...findAlternatives(wish, allWishes())]
      .map(({ name }) => name)
      .sort()
      .join('')
  );
  return [...new Set(each)]
    .filter(({ length }) => length > 1)
    .sort()
    .join(' ');
}

describe('alternatives', () => {
  const [one, two] = [{ alternativeGroup: 'one' }, { alternativeGroup: 'two' }];

  test('groups merge, outlast a restart, and part again with Undo', async () => {
    const desk = await open([one, one, two, two, {}, {}]);
    const [a, , c, , e] = desk.wishes;
    expect(await desk.makeAlternatives([a, c, e])).toBe(true);
    expect([groups(desk), desk.message().text]).toEqual([
      'ABCDE',
      '5 wishes are alternatives, and count as one',
    ]);
    await desk.press('Undo');
    expect(groups(desk)).toBe('AB CD');
    await desk.makeAlternatives([a, e]);
    expect(groups(await restart(desk.app))).toBe('ABE CD');
  });

  test('wishes of two lists, or of one group, are refused with the reason', async () => {
    const desk = await open([one, one, { wishlistId: TRIPS.id }]);
    expect(await desk.makeAlternatives(desk.wishes)).toBe(false);
    expect(await desk.makeAlternatives(desk.wishes.slice(0, 2))).toBe(false);
    expect(desk.messages).toEqual([
      'Alternatives must be in one list.',
      'These are alternatives already.',
    ]);
    expect(groups(desk)).toBe('AB');
  });

  test('a wish leaves by choice or deletion, the last is ordinary, and a copy is no alternative', async () => {
    const desk = await open([one, one, one]);
    const [a, b] = desk.wishes;
    await desk.duplicateWish(a.id);
    await desk.deleteWishes([a.id]);
    expect(groups(desk)).toBe('BC');
    await desk.leaveAlternatives(b);
    expect(groups(desk)).toBe('');
    await desk.press('Undo');
    expect(groups(desk)).toBe('BC');
  });

  test.each([
    ['is put in another list', (desk, id) => desk.type(id, { wishlistId: TRIPS.id })],
    ['outlives the other wish', (desk) => desk.deleteWishes([desk.wishes[0].id])],
  ])('a new alternative that %s is an ordinary wish', async (_name, meanwhile) => {
    const desk = await open([one, one]);
    const id = desk.beginWish({ listId: DESK.id, name: 'C' });
    await desk.changeDraft(id, { alternativeTo: desk.wishes[0].id });
    await meanwhile(desk, id);
    expect((await desk.save(id)).alternativeGroup).toBeNull();
  });

  test('those that move together stay alternatives of each other only', async () => {
    const desk = await open([one, one, one, one, two, two]);
    const [a, b, , , e] = desk.wishes;
    await desk.moveToList([a, b, e], TRIPS.id);
    expect(groups(desk)).toBe('AB CD');
    await desk.press('Undo');
    expect(groups(desk)).toBe('ABCD EF');
    await desk.deleteList(DESK.id, TRIPS.id);
    expect(groups(desk)).toBe('ABCD EF');
  });

  test('buying one offers to pause the others and clear their dates, with one Undo', async () => {
    const later = { ...one, decisionDate: '2027-04-01' };
    const desk = await open([
      one,
      later,
      { ...one, status: 'considering' },
      { ...later, status: 'paused' },
      two,
    ]);
    await desk.changeStatus(desk.wishes[0], 'purchased');
    await desk.press('Pause the other 3');
    expect(desk.now('status')).toEqual(['purchased', 'paused', 'paused', 'paused', 'wanted']);
    expect(desk.now('decisionDate')).toEqual([null, null, null, null, null]);
    expect(desk.message().text).toBe(
      '2 wishes marked as Paused. The decision date of 2 wishes is removed.'
    );
    await desk.press('Undo');
    expect(desk.now('status')).toEqual(['purchased', 'wanted', 'considering', 'paused', 'wanted']);
    expect(desk.now('decisionDate')[1]).toBe('2027-04-01');
  });
});

const DUE = { decisionDate: '2027-02-01' };
const PAUSED_AND_DUE = { ...DUE, status: 'paused' };

test.each([
  [[{}, {}, PAUSED_AND_DUE], '2 wishes marked as Paused. The decision date of “C” is removed.'],
  [[{ status: 'paused' }, PAUSED_AND_DUE], 'The decision date of “B” is removed.'],
  [[DUE], '“A” marked as Paused. Its decision date is removed.'],
  [[{ decisionDate: '2027-04-01' }], '“A” marked as Paused'],
])('pausing %j says: %s', async (fields, text) => {
  const desk = await open(fields);
  await desk.changeStatuses(desk.wishes, 'paused');
  expect(desk.message().text).toBe(text);
});

describe('checked prices', () => {
  const linked = { url: 'https://pine.test/a', price: 100 };
  const at90 = (wishes) => wishes.map((wish) => ({ wish, price: eur(90), comfort: null }));

  test('nothing is taken or noted for a wish that has changed since its check', async () => {
    const desk = await open([linked, linked, linked, linked]);
    const [a, b, c] = desk.wishes;
    await desk.changeWish(a.id, { url: 'https://pine.test/other' });
    await desk.changeWish(b.id, { currency: 'USD' });
    await desk.changeWish(c.id, { price: 70 });
    await desk.recordChecks(
      desk.wishes.map((wish) => checkPage(wish, { ...NO_DETAILS, inStock: false }))
    );
    await desk.takePrices(at90(desk.wishes));
    expect(desk.now('price')).toEqual([100, 100, 70, 90]);
    expect(desk.now('soldOutOn')).toEqual([null, '2027-03-01', '2027-03-01', '2027-03-01']);
  });

  test('an earlier price can be removed and brought back, but not the current one', async () => {
    const desk = await open([linked]);
    const [{ id }] = desk.wishes;
    await desk.takePrices(at90(desk.wishes));
    const points = (app) =>
      getPriceHistory(app.findWish(id), app.useLibraryStore.getState().histories.get(id));
    const [first, latest] = points(desk);
    await desk.removePricePoint(id, 1, latest);
    await desk.removePricePoint(id, 0, latest);
    expect(points(desk)).toEqual([first, latest]);
    await desk.removePricePoint(id, 0, first);
    await desk.press('Undo');
    expect(points(desk)).toEqual([first, latest]);
    await desk.removePricePoint(id, 0, first);
    expect(points(await restart(desk.app))).toEqual([latest]);
  });

  test('a retry after a full disk takes the rest, and its Undo takes that back', async () => {
    let partly = 0;
    for (let write = 1; write <= 16; write += 1) {
      const desk = await open(Array(6).fill(linked));
      device.fillDiskAtWrite(write);
      if (await desk.takePrices(at90(desk.wishes))) break;
      const afterFailure = desk.now('price');
      const rest = afterFailure.filter((price) => price === 100).length;
      if (rest < 6) partly += 1;
      device.freeDisk();
      await desk.takePrices(at90(desk.wishes));
      expect([desk.now('price'), desk.message().text]).toEqual([
        Array(6).fill(90),
        expect.stringContaining(rest > 1 ? `New prices for ${rest} wishes` : 'is now 90.00 EUR'),
      ]);
      await desk.press('Undo');
      expect(desk.now('price')).toEqual(afterFailure);
    }
    expect(partly).toBeGreaterThan(0);
  });
});
