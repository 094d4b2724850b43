import { checkVariant } from '@/domain/prices/priceCheck';
import { droppedFrom } from '@/domain/prices/priceHistory';
import { device } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
import { restart, start, startWith, withHeldClock, type App } from '../support/storedApp';
import { LAMP, LIBRARY, PEN } from './library';

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

const pricesOf = (id: string) => app.pointsOf(id).map(({ price }) => price);

async function typePrice(id: string, price: string): Promise<void> {
  await app.type(id, { price });
  await app.save(id);
}

test('it follows the price, and outlasts a restart', async () => {
  await app.changeWish(LAMP.id, { price: 35 });
  await app.changeWish(LAMP.id, { size: 'L' });
  app = await restart(app);

  expect(app.pointsOf(LAMP.id)).toEqual([
    { day: expect.stringMatching(/^202[56]/), price: 40, currency: 'EUR' },
    { day: '2027-03-01', price: 35, currency: 'EUR' },
  ]);
});

test('a slip that is corrected on the same day leaves no trace', async () => {
  await typePrice(LAMP.id, '4');
  expect(pricesOf(LAMP.id)).toEqual([40, 4]);

  await typePrice(LAMP.id, '40');

  expect(pricesOf(LAMP.id)).toEqual([40]);
});

test.each([
  ['cleared', () => typePrice(PEN.id, '')],
  ['corrected', () => typePrice(PEN.id, '12')],
])('a price that is %s on the same day is nowhere in storage', async (_name, change) => {
  await typePrice(PEN.id, '1234.56');
  await change();
  await app.settle();

  expect([...device.storage.values()].join()).not.toContain('1234.56');
});

test('a correction can be undone, and an undone price is nowhere in storage', async () => {
  await typePrice(LAMP.id, '35');
  const putWishes = [{ ...app.findWish(LAMP.id), price: 1234.56 }];
  await app.undo(await app.changeLibrary(() => ({ putWishes, pricesTyped: true })));

  expect(pricesOf(LAMP.id)).toEqual([40, 35]);
  expect([...device.storage.values()].join()).not.toContain('1234.56');
});

describe('a change of colour', () => {
  const priceBeforeDrop = () =>
    droppedFrom(app.findWish(LAMP.id), app.useLibraryStore.getState().histories.get(LAMP.id))
      ?.price;

  beforeEach(() => app.changeWish(LAMP.id, { size: null, color: 'Red' }));

  test('to a cheaper one is no drop, also after a restart, but its own next fall is', async () => {
    await app.changeWish(LAMP.id, { color: 'Black', price: 30 });
    app = await restart(app);

    expect(app.pointsOf(LAMP.id).map(({ variant }) => variant)).toEqual(['Red', undefined]);
    expect(priceBeforeDrop()).toBeUndefined();

    await app.changeWish(LAMP.id, { price: 25 });
    expect(priceBeforeDrop()).toBe(30);
  });

  test('that is picked in a check is no drop when its price is then taken', async () => {
    const { saveVariant, takePrices } = require('@/stores/actions/priceActions');
    const variant = (color, price) => ({
      size: null,
      color,
      price,
      currency: 'EUR',
      inStock: true,
      imageUrl: null,
    });
    const page = { ...NO_DETAILS, variants: [variant('Black', 30), variant('Blue', 50)] };
    await app.changeWish(LAMP.id, { url: 'https://pine.test/lamp' });
    const check = checkVariant(app.findWish(LAMP.id), page, page.variants[0]);
    await saveVariant(check, jest.fn());
    await takePrices([
      { wish: check.wish, price: check.newPrices[0], comfort: null, pageName: null },
    ]);

    expect(app.pointsOf(LAMP.id)).toMatchObject([{ price: 40, variant: 'Red' }, { price: 30 }]);
    expect(priceBeforeDrop()).toBeUndefined();
  });

  test('stays no drop when its price is corrected on the same day', async () => {
    await app.changeWish(LAMP.id, { color: 'Black', price: 30 });
    await typePrice(LAMP.id, '31');

    expect(pricesOf(LAMP.id)).toEqual([40, 31]);
    expect(priceBeforeDrop()).toBeUndefined();
  });

  test('is not made by another spelling, nor by one that was undone', async () => {
    await app.undo(await app.changeWish(LAMP.id, { color: 'Black', price: 30 }));
    await app.changeWish(LAMP.id, { color: 'red', price: 35 });

    expect(pricesOf(LAMP.id)).toEqual([40, 35]);
    expect(priceBeforeDrop()).toBe(40);
  });
});

test.each([Infinity, 2])('it goes with its wish (stop at write %d)', async (at) => {
  await app.changeWish(LAMP.id, { price: 35 });
  device.stopAtWrite(at);
  await app.deleteWishes([LAMP.id]);

  expect((await start()).useLibraryStore.getState().histories.size).toBe(0);
});

describe.each(['stopAtWrite', 'fillDiskAtWrite'] as const)('%s before the wish is', (fault) => {
  async function failing(change: () => Promise<unknown>): Promise<void> {
    device[fault](2);
    await expect(change()).rejects.toThrow();
    device.freeDisk();
    app = await start();
  }

  test('given its first price leaves no price that was never saved', async () => {
    await failing(() => app.changeWish(PEN.id, { price: 5 }));

    expect([app.findWish(PEN.id)?.price, pricesOf(PEN.id)]).toEqual([null, []]);
  });

  test('put back by Undo leaves its current price', async () => {
    await app.changeWish(LAMP.id, { price: 35 });
    const change = await app.changeWish(LAMP.id, { price: 30 });

    await failing(() => app.undo(change));

    expect([app.findWish(LAMP.id)?.price, pricesOf(LAMP.id)]).toEqual([30, [40, 35, 30]]);
  });
});
