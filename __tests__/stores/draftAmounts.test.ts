import fc from 'fast-check';
import type { Wish } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { restart, start, startWith, type App } from '../support/storedApp';
import { DESK, NEW_ID } from './library';

const BOUGHT = {
  status: 'purchased',
  purchasedAt: '2026-12-05T10:00:00.000Z',
  paid: { amount: 35, currency: 'EUR' },
} as const;
const { id } = sampleWish(0);

let app: App;
async function startOn(fields: Partial<Wish> = {}): Promise<void> {
  const wish = sampleWish(0, { price: 300, currency: 'EUR', ...fields });
  app = await startWith({ lists: [DESK], wishes: [wish] });
}

describe('when a check changes the currency under a draft', () => {
  beforeEach(() => startOn());
  async function resumeInYen(): Promise<void> {
    app = await restart(app);
    await app.changeWish(id, { price: 45_000, currency: 'JPY' });
    app = await restart(app);
  }

  test.each(['price', 'priceComfort'] as const)('its typed %s is asked about', async (field) => {
    await app.type(id, { [field]: '280' });
    await resumeInYen();

    expect(app.getFormFields(id)).toMatchObject({ [field]: '280 EUR', currency: 'JPY' });
    expect(() => app.save(id)).toThrow('This is in EUR, but the wish is in JPY');
  });

  test.each(['EUR', 'JPY'])('the answer %s is taken', async (currency) => {
    await app.type(id, { price: '280' });
    await resumeInYen();
    await app.type(id, { currency });

    expect(await app.save(id)).toMatchObject({ price: 280, currency });
  });

  test('its picked currency does not re-label the new price', async () => {
    await app.type(id, { currency: 'USD' });
    await resumeInYen();

    expect(await app.save(id)).toMatchObject({ price: 300, currency: 'USD' });
  });

  test('a draft with no amount takes the new price', async () => {
    await app.type(id, { name: 'Tall lamp' });
    await resumeInYen();

    expect(await app.save(id)).toMatchObject({ price: 45_000, currency: 'JPY' });
  });
});

test('"499 Rs" and three backspaces stay in rupees, and so does the comfort', async () => {
  await startOn({ currency: 'INR', priceComfort: 400 });
  for (const price of ['499 Rs', '499 R', '499 ', '499']) await app.type(id, { price });

  expect(await app.save(id)).toMatchObject({ price: 499, currency: 'INR', priceComfort: 400 });
});

test('whatever was half typed, a bare price ends in the currency that the wish had', async () => {
  await startOn({ priceComfort: 250, ...BOUGHT });
  await app.type(id, {});
  const sign = fc.constantFrom('', ' R', ' Rs', '£', ' CA$', ' yen', '$', ' k', ' kr', ' USD');
  const field = fc.constantFrom('price', 'amountPaid');
  fc.assert(
    fc.property(fc.array(fc.tuple(field, sign)), (steps) => {
      for (const [name, typed] of steps) app.editFields(id, { [name]: `40${typed}` });
      app.editFields(id, { price: '300', amountPaid: '35' });
      expect(app.findDraft(id)?.changes).toEqual({});
    }),
    { seed: 12, numRuns: 50 }
  );
});

test('a picked currency outranks the sign that was typed', async () => {
  await startOn();
  await app.type(id, { price: '£12' });
  await app.type(id, { currency: 'SEK' });

  expect(await app.save(id)).toMatchObject({ price: 12, currency: 'SEK' });
});

test('a comfort that is made the same number in another currency is taken', async () => {
  await startOn({ priceComfort: 50 });
  await app.type(id, { currency: 'USD' });
  await app.type(id, { priceComfort: '50' });
  app = await restart(app);

  expect(await app.save(id)).toMatchObject({ priceComfort: 50, currency: 'USD' });
});

describe('a purchase', () => {
  test.each([
    [BOUGHT.paid, { price: '260' }],
    [BOUGHT.paid, { currency: 'USD' }],
    [BOUGHT.paid, { quantity: '4' }],
    [null, { price: '260' }],
  ])('of %j is left alone by %j', async (paid, typed) => {
    await startOn({ ...BOUGHT, paid });
    await app.type(id, typed);

    expect((await app.save(id)).paid).toEqual(paid);
  });

  test.each([
    [{}, { amount: 7.5, currency: 'EUR' }],
    [{ amountPaid: '' }, null],
    [{ amountPaid: '6' }, { amount: 6, currency: 'EUR' }],
    [{ amountPaid: '900 yen' }, { amount: 900, currency: 'JPY' }],
    [{ paidCurrency: 'USD' }, { amount: 7.5, currency: 'USD' }],
  ])('starts as price times quantity, and %j makes it %j', async (typed, paid) => {
    await startOn();
    for (const one of [id, NEW_ID]) {
      await app.type(one, { name: 'Mug', price: '2.50', currency: 'EUR', quantity: '3' });
      await app.type(one, { status: 'purchased' });
      expect(app.getFormFields(one).amountPaid).toBe('7.50');
      await app.type(one, typed);
      app = await restart(app);

      expect((await app.save(one)).paid).toEqual(paid);
    }
  });

  test("keeps a typed amount's currency when the price gets another", async () => {
    await startOn();
    await app.type(id, { status: 'purchased' });
    await app.type(id, { amountPaid: '280' });
    await app.type(id, { currency: 'USD' });

    expect((await app.save(id)).paid).toEqual({ amount: 280, currency: 'EUR' });
  });

  test('keeps its amount and day through Wanted and back', async () => {
    await startOn(BOUGHT);
    await app.type(id, { status: 'wanted' });
    await app.type(id, { currency: 'GBP' });
    await app.type(id, { status: 'purchased' });

    expect(await app.save(id)).toMatchObject(BOUGHT);
    expect(app.messages).toEqual([]);
  });

  test('that a Save drops is named, and Undo brings it back', async () => {
    await startOn(BOUGHT);
    await app.type(id, { amountPaid: 'abc' });
    await app.type(id, { status: 'wanted' });

    expect((await app.save(id)).paid).toBeNull();
    expect(app.messages).toEqual([expect.stringContaining('35.00 EUR you paid')]);
    await app.useMessageStore.getState().message?.actions[0]?.onPress();
    expect(app.findWish(id)).toMatchObject(BOUGHT);
  });
});

test.each([
  [{ status: 'purchased', amountPaid: '45' }, { paid: { amount: 45, currency: 'EUR' } }],
  [{ status: 'purchased' }, { paid: { amount: 300, currency: 'EUR' } }],
  [{ currency: 'GBP' }, { price: 300, currency: 'GBP' }],
  [
    { status: 'purchased', currency: 'GBP', amountPaid: '35 EUR' },
    { currency: 'GBP', paid: { amount: 35, currency: 'EUR' } },
  ],
])('a draft of format 2 with %j opens whole', async (changes, expected) => {
  await startOn();
  const flags = { isNew: false, imageFromWebsite: false, awaitingPhoto: false };
  const updatedAt = '2027-01-05T12:00:00.000Z';
  const draft = { id, source: 'manual', changes, loaded: {}, pagePrices: [], updatedAt, ...flags };
  device.storage.set('wishlist:drafts', `${JSON.stringify(draft)}\n`);
  app = await start();

  expect(await app.save(id)).toMatchObject(expected);
});
