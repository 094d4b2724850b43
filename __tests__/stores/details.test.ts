import type { FetchedMetadata } from '@/domain/types';
import { device } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
import { restart, startWith, withHeldClock, type App } from '../support/storedApp';
import { DESK, LAMP, NEW_ID } from './library';

const STOOL = {
  title: 'Stool',
  price: 50,
  currency: 'GBP',
  brand: 'Pine',
  color: 'Red',
  size: 'M',
};

withHeldClock();

let app: App;
beforeEach(async () => {
  const lamp = {
    ...LAMP,
    url: 'https://pine.test/lamp',
    category: 'Lighting',
    status: 'purchased',
    paid: { amount: 35, currency: 'EUR' },
  } as const;
  app = await startWith({ lists: [DESK], wishes: [lamp], settings: { defaultCurrency: 'EUR' } });
  // Pictures then wait, and are not requested.
  device.offline = true;
  await app.type(NEW_ID, {});
});

function load(found: Partial<FetchedMetadata>, page = 'stool', id = NEW_ID) {
  app.editFields(id, { url: `https://pine.test/${page}` });
  return app.applyDetails(id, { ...NO_DETAILS, ...found });
}
const marked = () => Object.keys(app.findDraft(NEW_ID)?.loaded ?? {}).sort();

test('what a page fills is marked until the user changes it', async () => {
  load(STOOL);
  await app.type(NEW_ID, { size: 'L' });

  expect(app.getFormFields(NEW_ID)).toMatchObject({ name: 'Stool', price: '50', color: 'Red' });
  expect(marked()).toEqual(['brand', 'color', 'currency', 'name', 'price']);
});

test("a second page replaces all of the first's, and nothing that was typed", async () => {
  load(STOOL);
  await app.type(NEW_ID, { name: 'For the hall' });

  load({ title: 'Bench', price: 80, brand: 'Oak' }, 'bench');

  expect(app.getFormFields(NEW_ID)).toMatchObject({
    name: 'For the hall',
    price: '80',
    currency: 'EUR',
    brand: 'Oak',
    color: '',
    size: '',
  });
  expect(marked()).toEqual(['brand', 'price']);
});

test('a typed price keeps the currency that it was typed in', async () => {
  load(STOOL);
  await app.type(NEW_ID, { price: '45' });

  load({ price: 80, currency: 'USD' }, 'bench');

  expect(app.getFormFields(NEW_ID)).toMatchObject({ price: '45', currency: 'GBP' });
});

test.each([
  ['LIGHTING', 'Lighting', null],
  ['Stools', '', 'Stools'],
])("the shop's category %s fills %j and suggests %j", (category, filled, suggested) => {
  load({ category });

  expect(app.getFormFields(NEW_ID).category).toBe(filled);
  expect(app.findDraft(NEW_ID)?.suggestedCategory).toBe(suggested);
});

test("a page's other prices outlast a restart, and one that is taken is from the website", async () => {
  const other = { price: 60, currency: 'EUR' };
  load({ ...STOOL, otherPrices: [other] });
  app = await restart(app);
  expect(app.findDraft(NEW_ID)?.pagePrices).toEqual([{ price: 50, currency: 'GBP' }, other]);

  app.takePagePrice(NEW_ID, other);

  expect(app.getFormFields(NEW_ID)).toMatchObject({ price: '60', currency: 'EUR' });
  expect(marked()).toEqual(expect.arrayContaining(['price', 'currency']));
});

test.each<[string, () => unknown]>([
  ['a page', () => load(STOOL)],
  ['the picker', () => app.type(NEW_ID, { currency: 'GBP' })],
])('a currency from %s does not re-label the comfort', async (_name, change) => {
  await app.type(NEW_ID, { name: 'Stool', priceComfort: '40' });

  await change();

  expect(app.getFormFields(NEW_ID)).toMatchObject({ currency: 'GBP', priceComfort: '40 EUR' });
  expect(() => app.save(NEW_ID)).toThrow('This is in EUR, but the wish is in GBP');
});

test("a link that fails takes the first page's details away, and nothing that was typed", async () => {
  load({ ...STOOL, imageUrl: 'https://pine.test/a.jpg', inStock: false });
  await app.type(NEW_ID, { name: 'For the hall', url: 'https://pine.test/gone' });

  app.dropOtherPage(NEW_ID);

  expect(marked()).toEqual([]);
  expect(await app.save(NEW_ID)).toMatchObject({
    name: 'For the hall',
    price: null,
    currency: 'EUR',
    brand: null,
    pendingImageUrl: null,
    soldOutOn: null,
  });
});

describe('loading the same page again', () => {
  const other = { price: 60, currency: 'GBP' };
  const page = { ...STOOL, imageUrl: 'https://pine.test/a.jpg', otherPrices: [other] };
  beforeEach(() => void load(page));

  test.each<[string, () => unknown, object]>([
    [
      'a picked currency',
      () => app.editFields(NEW_ID, { currency: 'SEK' }),
      { price: 50, currency: 'SEK' },
    ],
    ['an offered price', () => app.takePagePrice(NEW_ID, other), { price: 60 }],
    ['a removed picture', () => app.removePicture(NEW_ID), { pendingImageUrl: null }],
  ])('leaves %s as it is', async (_name, choose, expected) => {
    choose();
    load(page, 'stool/?utm_source=x');

    expect(await app.save(NEW_ID)).toMatchObject(expected);
  });

  test('and failing costs nothing', () => {
    app.dropOtherPage(NEW_ID);
    expect(app.getFormFields(NEW_ID)).toMatchObject({ name: 'Stool', price: '50' });
  });
});

test('a saved wish says which fields another page disagrees with, and takes them if asked', async () => {
  await app.type(LAMP.id, {});
  const imageUrl = 'https://pine.test/a.jpg';
  const details = {
    ...NO_DETAILS,
    title: 'Stool',
    price: 50,
    currency: 'EUR',
    size: 'M',
    imageUrl,
  };

  expect(load(details, 'stool', LAMP.id)).toEqual({
    filled: ['size'],
    kept: ['name', 'price', 'picture'],
  });
  app.applyDetails(LAMP.id, details, true);

  expect(await app.save(LAMP.id)).toMatchObject({
    name: 'Stool',
    price: 50,
    size: 'M',
    pendingImageUrl: imageUrl,
  });
});

test("a link that fails gives a saved wish back what another page's details had replaced", async () => {
  await app.type(LAMP.id, { url: 'https://pine.test/stool' });
  app.applyDetails(LAMP.id, { ...NO_DETAILS, ...STOOL }, true);
  await app.type(LAMP.id, { currency: 'SEK', url: 'https://pine.test/gone' });
  app.dropOtherPage(LAMP.id);

  expect(app.getFormFields(LAMP.id)).toMatchObject({
    name: 'Lamp',
    price: '40',
    currency: 'EUR',
    brand: '',
  });
});

describe('sold out', () => {
  test('keeps its day through a restart and a page that does not say, until one is in stock', async () => {
    load({ ...STOOL, inStock: false });
    app = await restart(app);
    expect((await app.save(NEW_ID)).soldOutOn).toBe('2027-03-01');

    for (const [inStock, soldOutOn] of [
      [null, '2027-03-01'],
      [true, null],
    ] as const) {
      await app.type(NEW_ID, {});
      load({ ...STOOL, inStock });
      expect((await app.save(NEW_ID)).soldOutOn).toBe(soldOutOn);
    }
  });

  test('is not said of another link', async () => {
    load({ ...STOOL, inStock: false });
    await app.type(NEW_ID, { url: 'https://pine.test/bench' });

    expect((await app.save(NEW_ID)).soldOutOn).toBeNull();
  });
});
