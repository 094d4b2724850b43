import { sampleId, sampleList, sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  expectEveryWishListed,
  expectExactImages,
  restart,
  start,
  startWith,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { CHAIR, DESK, LAMP, LIBRARY, manyWishes, PEN, TENT, TRIPS } from './library';

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

test('one batch adds, changes and removes lists and wishes, and shows them in one step', async () => {
  const gifts = sampleList(2);
  const mug = sampleWish(9, { wishlistId: gifts.id });
  const old = sampleWish(0);
  const lamp = { ...LAMP, imagePath: null };
  const shown = jest.fn();
  app.useLibraryStore.subscribe(shown);

  await app.changeLibrary(() => ({
    putLists: [gifts],
    removeLists: [TRIPS.id],
    putWishes: [old, lamp, mug],
    removeWishes: [TENT.id],
  }));

  expect(shown).toHaveBeenCalledTimes(1);
  expectExactImages(app);
  for (const one of [app, await restart(app)]) {
    expect(one.allLists()).toEqual([DESK, gifts]);
    expect(one.allWishes()).toEqual([mug, PEN, CHAIR, lamp, old]);
  }
});

test('a change asked for inside another waits its turn', async () => {
  let inner: Promise<unknown> | undefined;
  await app.changeLibrary(() => {
    inner = app.changeWish(LAMP.id, { size: 'L' });
    return { putWishes: [{ ...LAMP, color: 'Red' }] };
  });
  await inner;

  expect(app.findWish(LAMP.id)).toMatchObject({ size: 'L', color: 'Red' });
});

test.each([
  ['puts a wish in no list', { putWishes: [{ ...LAMP, wishlistId: sampleId(77) }] }],
  ['removes a list that holds a wish', { removeLists: [TRIPS.id] }],
])('a batch that %s is refused whole', async (_name, batch) => {
  await expect(app.changeLibrary(() => batch)).rejects.toThrow('list no longer exists');
  expect(device.writes).toEqual([]);
});

test('pausing a due wish drops its date', async () => {
  await app.changeWish(LAMP.id, { decisionDate: '2027-03-01' });
  await app.changeWish(LAMP.id, { status: 'paused' });

  expect(app.findWish(LAMP.id)).toMatchObject({ status: 'paused', decisionDate: null });
});

describe('what was paid', () => {
  const paid = () => app.findWish(LAMP.id)?.paid;

  test('starts as price times quantity, and no later price or currency moves it', async () => {
    await app.changeWish(LAMP.id, { price: 0.1, quantity: 3 });
    await app.changeWish(LAMP.id, { status: 'purchased' });
    await app.changeWish(LAMP.id, { price: 260, currency: 'USD', quantity: 1 });
    app = await restart(app);

    expect(paid()).toEqual({ amount: 0.3, currency: 'EUR' });
  });

  test('stays not given when the wish gets a price, after a restart too', async () => {
    await app.changeWish(LAMP.id, { status: 'purchased', price: null });
    await app.changeWish(LAMP.id, { price: 250 });
    app = await restart(app);

    expect(paid()).toBeNull();
  });

  test('goes when the wish leaves Purchased', async () => {
    await app.changeWish(LAMP.id, { status: 'purchased', paid: { amount: 35, currency: 'GBP' } });
    expect(paid()).toEqual({ amount: 35, currency: 'GBP' });

    await app.changeWish(LAMP.id, { status: 'wanted' });

    expect(app.findWish(LAMP.id)).toMatchObject({ paid: null, purchasedAt: null });
  });
});

test.each([{ createdAt: '2026-02-30T10:00:00.000Z' }, { price: NaN }, { quantity: 0 }])(
  'a wish with %j, which the next start would refuse, is not stored',
  async (fault) => {
    const putWishes = [PEN, { ...sampleWish(9), ...fault }];

    await expect(app.changeLibrary(() => ({ putWishes }))).rejects.toThrow('not one that the app');
    expect(device.writes).toEqual([]);
  }
);

test.each(['stopAtWrite', 'fillDiskAtWrite'] as const)(
  'a batch of 1,000 loses nothing to %s at any of its 36 writes',
  async (fault) => {
    const wishes = manyWishes(1000, 34);
    const gifts = sampleList(2);
    const move = () =>
      app.changeLibrary((library) => ({
        putLists: [gifts],
        putWishes: library.wishes.map((wish) => ({ ...wish, wishlistId: gifts.id })),
        removeLists: [DESK.id],
      }));
    const unlisted = (one: App) => JSON.stringify(one.allWishes(), ['id', 'name']);

    for (let at = 1; at <= 36; at += 1) {
      app = await startWith({ lists: [DESK], wishes });
      const expected = unlisted(app);
      device[fault](at);
      await expect(move()).rejects.toThrow();

      device.freeDisk();
      const shown = JSON.stringify(app.allWishes().map(({ wishlistId }) => wishlistId));
      app = await start();
      expect(unlisted(app)).toBe(expected);
      expect(JSON.stringify(app.allWishes().map(({ wishlistId }) => wishlistId))).toBe(shown);
      expectEveryWishListed(app);
    }
    app = await startWith({ lists: [DESK], wishes });
    await move();
    expect(device.writes).toHaveLength(36);
  }
);

test('a write that is resting finishes in the background, where no timer fires', async () => {
  const { setForeground } = require('@/services/scheduling/timeSlices');
  let clock = Date.now();
  const slow = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 20));
  const stopped = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0 as never);
  const moving = app.deleteList(DESK.id, TRIPS.id);
  await new Promise((resolve) => setImmediate(resolve));
  expect(app.findList(DESK.id)).toBeDefined();

  setForeground(false);
  await moving.finally(() => [stopped, slow].forEach((spy) => spy.mockRestore()));

  expect(app.allLists()).toEqual([TRIPS]);
});
