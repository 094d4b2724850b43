import { fieldsThatDiffer, pricesToOffer, suggestedCategory } from '@/domain/draft/draftView';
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
  app.applyDetails(id, { ...NO_DETAILS, ...found });
}
const view = (id = NEW_ID) => app.getDraftView(id);
const marked = () => (view().hasPageLink ? Object.keys(view().fromPage).sort() : []);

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

test('a page fills only empty fields, and its currency comes only with its price', async () => {
  await app.type(NEW_ID, { name: 'Mine', price: '0' });
  load(STOOL);
  expect(view().fromPage).toEqual({ brand: 'Pine', color: 'Red', size: 'M' });
  expect(view().form).toMatchObject({ name: 'Mine', price: '0', currency: 'EUR' });
});

test("a page's price is shown with the device's decimal sign", async () => {
  device.locale = { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
  app = await restart(app);
  await app.type(NEW_ID, {});
  load({ price: 18.75, currency: 'SEK' });
  expect(view().fromPage).toEqual({ price: '18,75', currency: 'SEK' });
});

test('a field that the user empties stays empty, until the next load', async () => {
  load(STOOL);
  await app.type(NEW_ID, { brand: '' });
  await app.type(NEW_ID, { notes: 'Soon' });
  expect(view().form.brand).toBe('');

  load(STOOL);
  expect(view().form.brand).toBe('Pine');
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
  expect(suggestedCategory(view())).toBe(suggested);
});

test("a page's other prices outlast a restart, and one that is taken is from the website", async () => {
  const other = { price: 60, currency: 'EUR' };
  load({ ...STOOL, otherPrices: [other] });
  app = await restart(app);
  expect(pricesToOffer(view())).toEqual([other]);

  app.takePagePrice(NEW_ID, other);

  expect(app.getFormFields(NEW_ID)).toMatchObject({ price: '60', currency: 'EUR' });
  expect(marked()).toEqual(expect.arrayContaining(['price', 'currency']));
  expect(pricesToOffer(view())).toEqual([{ price: 50, currency: 'GBP' }]);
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

test('what a page gave stays beside another link, without its marks', async () => {
  load({ ...STOOL, imageUrl: 'https://pine.test/a.jpg', inStock: false });
  await app.type(NEW_ID, { name: 'For the hall', url: 'https://pine.test/gone' });

  expect(marked()).toEqual([]);
  expect(await app.save(NEW_ID)).toMatchObject({
    name: 'For the hall',
    price: 50,
    currency: 'GBP',
    brand: 'Pine',
    pendingImageUrl: 'https://pine.test/a.jpg',
    soldOutOn: null,
    pageName: null,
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

  load(details, 'stool', LAMP.id);
  expect(view(LAMP.id).fromPage).toEqual({ size: 'M' });
  expect(fieldsThatDiffer(view(LAMP.id))).toEqual(['name', 'price', 'picture']);
  app.replaceFromPage(LAMP.id, fieldsThatDiffer(view(LAMP.id)));

  expect(await app.save(LAMP.id)).toMatchObject({
    name: 'Stool',
    price: 50,
    size: 'M',
    pendingImageUrl: imageUrl,
  });
});

test('a second page gives a saved wish back what the first had replaced', async () => {
  await app.type(LAMP.id, {});
  load(STOOL, 'stool', LAMP.id);
  app.replaceFromPage(LAMP.id, ['name', 'price']);
  await app.type(LAMP.id, { currency: 'SEK' });
  load({ title: 'Bench' }, 'bench', LAMP.id);

  expect(app.getFormFields(LAMP.id)).toMatchObject({
    name: 'Lamp',
    price: '40',
    currency: 'EUR',
    brand: '',
  });
});

test.each<[string, () => unknown, number[]]>([
  ['taken from a page adds to', () => app.replaceFromPage(LAMP.id, ['price']), [40, 38, 35]],
  ['that is typed corrects', () => app.editFields(LAMP.id, { price: '35' }), [40, 35]],
])("a price %s the day's history", async (_name, change, prices) => {
  await app.changeWish(LAMP.id, { price: 38 });
  await app.type(LAMP.id, {});
  load({ price: 35, currency: 'EUR' }, 'lamp', LAMP.id);
  change();
  await app.save(LAMP.id);

  expect(app.pointsOf(LAMP.id).map(({ price }) => price)).toEqual(prices);
});

describe('a saved wish whose page had another name', () => {
  const KETTLE = {
    title: 'Kettle',
    brand: 'Ash',
    imageUrl: 'https://pine.test/k.jpg',
    inStock: false,
  };
  beforeEach(async () => {
    load({ title: 'Stool' });
    await app.type(NEW_ID, { name: 'Gift for Dad' });
    expect((await app.save(NEW_ID)).pageName).toBe('Stool');
    await app.type(NEW_ID, { notes: 'Soon' });
  });

  test("takes nothing from another product's page", async () => {
    load(KETTLE);
    app = await restart(app);

    expect(await app.save(NEW_ID)).toMatchObject({
      brand: null,
      pendingImageUrl: null,
      soldOutOn: null,
      pageName: 'Stool',
    });
  });

  test.each<[string, () => unknown]>([
    [
      'the user accepts it',
      () => [load(KETTLE), app.acceptPage(NEW_ID, { ...NO_DETAILS, ...KETTLE })],
    ],
    ['it is given another link', () => load(KETTLE, 'kettle')],
  ])('takes such a page once %s', async (_name, take) => {
    take();

    expect(await app.save(NEW_ID)).toMatchObject({
      name: 'Gift for Dad',
      brand: 'Ash',
      soldOutOn: '2027-03-01',
      pageName: 'Kettle',
    });
  });
});

test('renaming a wish does not make the page that it was redirected to another product', async () => {
  load({ ...STOOL, redirectedTo: 'https://pine.test/p/stool' });
  await app.type(NEW_ID, { name: 'Gift for Dad' });

  expect(view().form).toMatchObject({ price: '50', brand: 'Pine' });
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
      load({ ...STOOL, price: null, inStock });
      expect((await app.save(NEW_ID)).soldOutOn).toBe(soldOutOn);
    }
  });

  test('ends with a page that gives a price and no longer says so', async () => {
    await app.changeWish(LAMP.id, { soldOutOn: '2027-02-01' });
    await app.type(LAMP.id, {});
    load({ price: 40 }, 'lamp', LAMP.id);

    expect((await app.save(LAMP.id)).soldOutOn).toBeNull();
  });

  test('is not said of another link', async () => {
    load({ ...STOOL, inStock: false });
    await app.type(NEW_ID, { url: 'https://pine.test/bench' });

    expect((await app.save(NEW_ID)).soldOutOn).toBeNull();
  });
});
