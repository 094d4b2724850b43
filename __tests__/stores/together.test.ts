// Where one feature meets another.
import { LIMITS } from '@/domain/limits';
import { checkPage } from '@/domain/prices/priceCheck';
import { findAlternatives } from '@/domain/planning/alternatives';
import type { Wish } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
import {
  expectExactImages,
  restart,
  start,
  startWith,
  subjectOf,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { DESK, manyWishes, TRIPS } from './library';

withHeldClock();

const eur = (amount: number) => ({ amount, currency: 'EUR' });
const BOUGHT = {
  status: 'purchased',
  purchasedAt: '2026-12-05T10:00:00.000Z',
  paid: eur(35),
} as const;
const { id } = sampleWish(0);

let app: App;
async function startOn(fields: Partial<Wish>, ...others: Wish[]): Promise<void> {
  const wish = sampleWish(0, { price: 300, url: 'https://pine.test/lamp', ...fields });
  app = await startWith({ lists: [DESK, TRIPS], wishes: [wish, ...others] });
  // Pictures then wait, and are not requested.
  device.offline = true;
}

const actions = () => ({
  ...require('@/stores/actions/planActions'),
  ...require('@/stores/actions/priceActions'),
});
const message = () => app.useMessageStore.getState().message;
const press = (label: string) =>
  message()!
    .actions.find((action) => action.label === label)!
    .onPress();

test.each(['a tap', 'the editor'])(
  'a total above the largest amount, bought by %s, is not given and can be edited',
  async (way) => {
    await startOn({ price: LIMITS.price, quantity: LIMITS.quantity });
    if (way === 'a tap') await app.changeWish(id, { status: 'purchased' });
    await app.type(id, { status: 'purchased', notes: 'All of them' });

    expect(await app.save(id)).toMatchObject({ notes: 'All of them', paid: null });
  }
);

test.each([
  [null, false, true, null],
  ['2027-02-01', true, false, '2027-03-01'],
  [null, false, null, '2027-03-01'],
])(
  'sold out on %s, a draft that saw stock %s and a later check that saw %s give %s',
  async (soldOutOn, loaded, checked, expected) => {
    await startOn({ soldOutOn });
    await app.type(id, { notes: 'Soon' });
    app.applyDetails(id, { ...NO_DETAILS, inStock: loaded });
    app = await restart(app);
    const details = { ...NO_DETAILS, inStock: checked };
    await actions().recordChecks([checkPage(app.findWish(id), details)]);

    expect((await app.save(id)).soldOutOn).toBe(expected);
  }
);

test('a price in another currency is not taken over a comfort that was set since the check', async () => {
  await startOn({});
  const wish = app.findWish(id);
  await app.changeWish(id, { priceComfort: 250 });
  await actions().takePrices([{ wish, price: { amount: 45_000, currency: 'JPY' }, comfort: null }]);

  expect(app.findWish(id)).toMatchObject({ price: 300, priceComfort: 250 });
});

test("the amounts in an earlier release's draft keep their currency through a check", async () => {
  await startOn({});
  const changes = { price: '280', status: 'purchased', amountPaid: '270' };
  const flags = { isNew: false, imageFromWebsite: false, awaitingPhoto: false };
  const updatedAt = '2027-01-05T12:00:00.000Z';
  const draft = { id, source: 'manual', changes, loaded: {}, pagePrices: [], updatedAt, ...flags };
  device.storage.set('wishlist:drafts', `${JSON.stringify(draft)}\n`);
  app = await start();
  await app.changeWish(id, { price: 45_000, currency: 'JPY' });
  app = await restart(app);

  expect(app.getFormFields(id)).toMatchObject({ price: '280 EUR', paidCurrency: 'EUR' });
});

describe('Save in the editor', () => {
  test('that buys an alternative offers to pause the others', async () => {
    const alternative = sampleWish(1, { alternativeGroup: 'lamps' });
    await startOn({ alternativeGroup: 'lamps' }, alternative);
    await app.type(id, { status: 'purchased' });
    await app.save(id);
    await press('Pause the other one');

    expect(app.findWish(alternative.id)?.status).toBe('paused');
  });

  test.each([
    ['before', false, 'old.webp'],
    ['after', true, 'arrived'],
  ])('that is undone %s its new picture arrives leaves a picture', async (_when, arrived, left) => {
    await startOn({ ...BOUGHT, imagePath: 'old.webp' });
    await app.type(id, { status: 'wanted' });
    app.takeWebsitePicture(id, 'https://pine.test/new.jpg');
    await app.save(id);
    if (arrived) {
      device.putImage('new.webp', { width: 800, height: 600, subject: 'arrived' });
      await app.changeWish(id, { imagePath: 'new.webp', pendingImageUrl: null });
    }
    await press('Undo');

    expect(app.findWish(id)).toMatchObject({ ...BOUGHT, pendingImageUrl: null });
    expect(subjectOf(app.findWish(id)?.imagePath)).toBe(left);
    expectExactImages(app);
  });
});

describe('on a disk that fills', () => {
  const wishes = manyWishes(6, 6).map((wish) => ({ ...wish, ...BOUGHT, price: 100 }));
  const ids = wishes.map((wish) => wish.id);
  const describeChange = { describe: () => 'Changed' };

  test.each([1, 3, 7, 9, 12])('at write %d, an Undo is offered again for the rest', async (at) => {
    app = await startWith({ lists: [DESK], wishes });
    await app.offerUndo(app.changeWishes(ids, { status: 'wanted', price: 90 }), describeChange);
    device.fillDiskAtWrite(at);
    await press('Undo');
    expect(message()).toMatchObject({ text: expect.stringContaining('try again'), stays: true });

    device.freeDisk();
    await press('Undo');
    app = await restart(app);
    for (const one of ids) {
      expect(app.findWish(one)).toMatchObject({ ...BOUGHT, price: 100 });
      expect(app.pointsOf(one).map(({ price }) => price)).toEqual([100]);
    }
  });

  test('alternatives that are moved in two tries stay alternatives', async () => {
    const alternatives = manyWishes(3, 3).map((wish) => ({ ...wish, alternativeGroup: 'sofas' }));
    app = await startWith({ lists: [DESK, TRIPS], wishes: alternatives });
    const job = {};
    device.fillDiskAtWrite(3);
    expect(await app.moveToList(alternatives, TRIPS.id, job)).toBe(false);
    device.freeDisk();
    await app.moveToList(alternatives, TRIPS.id, job);

    expect(findAlternatives(app.allWishes()[0], app.allWishes())).toHaveLength(2);
  });

  test('the message of a part that was stored says which payments went with it', async () => {
    app = await startWith({ lists: [DESK], wishes });
    device.fillDiskAtWrite(3);
    const changing = actions().changeStatuses(wishes, 'wanted');
    require('@/stores/screen/purchaseQuestionStore').answerPurchaseQuestion(true);
    await changing;

    expect(message()?.text).toMatch(
      /^2 of 6 changed\..*again\. What you paid for 2 wishes is removed\.$/
    );
  });
});
