import { priceHistoryOf } from '@/domain/priceHistory';
import { idOf, sampleList, sampleWish } from '../../scripts/samples/records';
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
import { CHAIR, DESK, LAMP, LIBRARY, PEN, TENT, TRIPS } from './library';

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

const shownActions = () => app.useMessageStore.getState().message?.actions ?? [];
const pause = (id: string) =>
  app.offerUndo(app.changeWish(id, { status: 'paused' }), { text: 'Paused' });
const pricesOf = (id: string) =>
  priceHistoryOf(app.findWish(id)!, app.useLibraryStore.getState().histories.get(id)).map(
    ({ day, price }) => [day, price]
  );

/** As many wishes in Desk, under just so many keys. */
function manyWishes(count: number, keys: number) {
  return Array.from({ length: count }, (_, at) =>
    sampleWish(at, { id: (at % keys).toString(16).padStart(2, '0') + idOf(at).slice(2) })
  );
}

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
  ['puts a wish in no list', { putWishes: [{ ...LAMP, wishlistId: idOf(77) }] }],
  ['removes a list that holds a wish', { removeLists: [TRIPS.id] }],
])('a batch that %s is refused whole', async (_name, batch) => {
  await expect(app.changeLibrary(() => batch)).rejects.toThrow('list no longer exists');
  expect(device.writes).toEqual([]);
});

test('what was paid goes when a wish leaves Purchased', async () => {
  await app.changeWish(LAMP.id, { status: 'purchased', paid: { amount: 35, currency: 'EUR' } });
  await app.changeWish(LAMP.id, { size: 'L' });
  expect(app.findWish(LAMP.id)?.paid?.amount).toBe(35);

  await app.changeWish(LAMP.id, { status: 'wanted' });

  expect(app.findWish(LAMP.id)).toMatchObject({ paid: null, purchasedAt: null });
});

describe('price history', () => {
  beforeEach(() => app.changeWish(LAMP.id, { price: 35 }));

  test('follows the price, and outlasts a restart', async () => {
    await app.changeWish(LAMP.id, { size: 'L' });
    app = await restart(app);

    expect(pricesOf(LAMP.id)).toEqual([
      [expect.stringMatching(/^202[56]/), 40],
      ['2027-03-01', 35],
    ]);
  });

  test.each([Infinity, 2])('goes with its wish (stop at write %d)', async (at) => {
    device.stopAtWrite(at);
    await app.deleteWishes([LAMP.id]);

    expect((await start()).useLibraryStore.getState().histories.size).toBe(0);
  });
});

describe('Undo', () => {
  test('puts back every field, stamp and price history', async () => {
    await app.changeWish(LAMP.id, { status: 'purchased', paid: { amount: 30, currency: 'EUR' } });
    const before = app.allWishes().map((wish) => ({ ...wish, updatedAt: expect.any(String) }));
    const change = app.changeWishes([LAMP.id, PEN.id], { status: 'paused', price: 5 });
    await app.offerUndo(change, { text: 'Paused' });

    await shownActions()[0]?.onPress();
    app = await restart(app);

    expect(app.allWishes()).toEqual(before);
    expect(app.useLibraryStore.getState().histories.size).toBe(0);
  });

  test('is withdrawn when its wish changes again, and not when another does', async () => {
    await pause(LAMP.id);
    const [undo] = shownActions();
    await app.changeWish(TENT.id, { status: 'purchased' });
    expect(shownActions()).toEqual([undo]);

    await app.changeWish(LAMP.id, { status: 'purchased' });
    expect(shownActions()).toEqual([]);

    await undo?.onPress();
    expect(app.findWish(LAMP.id)?.status).toBe('purchased');
  });

  test('is not offered once a picture has been deleted', async () => {
    await app.offerUndo(app.deleteWishes([LAMP.id]), { text: 'Deleted' });

    expect(app.useMessageStore.getState().message).toEqual({ text: 'Deleted', actions: [] });
  });
});

test('a disk that fills midway says how many wishes were moved', async () => {
  app = await startWith({ lists: [DESK, TRIPS], wishes: manyWishes(40, 40) });
  const ids = app.allWishes().map(({ id }) => id);
  device.fillDiskAtWrite(11);

  await app.offerUndo(app.changeWishes(ids, { wishlistId: TRIPS.id }), { text: '', verb: 'moved' });

  expect(app.messages).toEqual([expect.stringMatching(/^10 of 40 moved\. .*out of space/)]);
  expect(app.allWishes().filter(({ wishlistId }) => wishlistId === TRIPS.id)).toHaveLength(10);
});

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
  const { noteOnScreen } = require('@/services/timeSlices');
  let clock = Date.now();
  const slow = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 20));
  const stopped = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0 as never);
  const moving = app.deleteList(DESK.id, TRIPS.id);
  await new Promise((resolve) => setImmediate(resolve));
  expect(app.findList(DESK.id)).toBeDefined();

  noteOnScreen(false);
  await moving.finally(() => [stopped, slow].forEach((spy) => spy.mockRestore()));

  expect(app.allLists()).toEqual([TRIPS]);
});
