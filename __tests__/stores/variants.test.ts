import { hasUnsavedWork, pricesToOffer } from '@/domain/draft/draftView';
import { variantOptions } from '@/domain/draft/variantOptions';
import type { FetchedMetadata } from '@/domain/types';
import { device } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
import { restart, startWith, subjectOf, withHeldClock, type App } from '../support/storedApp';
import { DESK, LAMP, NEW_ID } from './library';

const LINK = 'https://pine.test/shoe';
const picture = (color: string) => `https://pine.test/${color}.jpg`;
const variant = (color: string, size: string, price: number, inStock = true) => ({
  ...{ color, size, price, inStock },
  currency: 'EUR',
  imageUrl: picture(color),
});
const SHOE: FetchedMetadata = {
  ...NO_DETAILS,
  title: 'Trail shoe',
  price: 120,
  currency: 'EUR',
  imageUrl: picture('Black'),
  variants: [
    variant('Black', '39', 120),
    variant('Black', '40', 125),
    variant('Red', '39', 140, false),
    variant('Red', '40', 140),
    variant('Blue', '42', 90),
  ],
};

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith({ lists: [DESK], wishes: [{ ...LAMP, url: LINK }] });
  device.offline = true;
});

async function load(id = NEW_ID, page: Partial<FetchedMetadata> = {}): Promise<void> {
  await app.type(id, { url: LINK });
  app.applyDetails(id, { ...SHOE, ...page });
}
const choose = (field: 'size' | 'color', value: string, id = NEW_ID) =>
  app.chooseOption(id, field, value);
const form = () => app.getFormFields(NEW_ID);

test('choosing is not required', async () => {
  await load();
  expect(await app.save(NEW_ID)).toMatchObject({ size: null, color: null, price: 120 });
});

test('a choice sets price, stock and picture together, and outlives a restart', async () => {
  await load();
  choose('color', 'Red');
  app = await restart(app);
  choose('size', '39');

  expect(await app.save(NEW_ID)).toMatchObject({
    ...{ url: LINK, color: 'Red', size: '39', price: 140, currency: 'EUR' },
    soldOutOn: '2027-03-01',
    pendingImageUrl: picture('Red'),
  });
});

test("a colour whose sizes differ in price has none yet, and keeps the shop's currency", async () => {
  await load();
  choose('color', 'Black');
  expect(form()).toMatchObject({ price: '', currency: 'EUR' });

  choose('size', '40');
  expect(form().price).toBe('125');
});

test("a choice leaves a typed price and the user's own photo", async () => {
  await load();
  await app.type(NEW_ID, { price: '120' });
  await app.choosePhoto(NEW_ID, 'own');
  choose('color', 'Red');

  expect(pricesToOffer(app.getDraftView(NEW_ID))).toEqual([{ price: 140, currency: 'EUR' }]);
  const wish = await app.save(NEW_ID);
  expect(wish).toMatchObject({ price: 120, currency: 'EUR', pendingImageUrl: null });
  expect(subjectOf(wish.imagePath)).toBe('own');
});

test('a typed size and colour name a variant too, and one that is not listed has no price', async () => {
  await load();
  await app.type(NEW_ID, { color: ' red', size: '40' });
  expect(form().price).toBe('140');

  await app.type(NEW_ID, { size: '47' });
  expect(await app.save(NEW_ID)).toMatchObject({ size: '47', price: null, soldOutOn: null });
});

test("the link's colour stays when another size is chosen", async () => {
  await load(NEW_ID, { linkedVariant: 2 });
  expect(form()).toMatchObject({ color: 'Red', size: '39' });

  choose('size', '40');
  expect(await app.save(NEW_ID)).toMatchObject({ color: 'Red', size: '40', soldOutOn: null });
});

test("a colour's only size comes and goes with it", async () => {
  await load();
  choose('color', 'Blue');
  expect(form()).toMatchObject({ size: '42', price: '90' });

  choose('color', 'Red');
  expect(form()).toMatchObject({ size: '', price: '140' });
});

test('a corrected currency holds for every variant', async () => {
  await load();
  await app.type(NEW_ID, { currency: 'CHF' });
  choose('color', 'Red');

  expect(form()).toMatchObject({ price: '140', currency: 'CHF' });
});

test(`"It's in stock" is not said of the next choice`, async () => {
  await load(NEW_ID, { variants: SHOE.variants.map((one) => ({ ...one, inStock: false })) });
  choose('color', 'Red');
  app.markInStock(NEW_ID);
  choose('color', 'Blue');

  expect((await app.save(NEW_ID)).soldOutOn).toBe('2027-03-01');
});

test('a saved wish keeps its price until a tap, and its own photo after it', async () => {
  await load(LAMP.id);
  await app.type(LAMP.id, { color: 'Blue' });
  expect(app.getFormFields(LAMP.id).price).toBe('40');
  choose('color', 'Red', LAMP.id);

  expect(await app.save(LAMP.id)).toMatchObject({
    price: 140,
    imagePath: LAMP.imagePath,
    pendingImageUrl: null,
  });
});

test("a saved picture from the website follows a choice, until the user's photo replaces it", async () => {
  await app.changeWish(LAMP.id, { imageFromWebsite: true });
  await load(LAMP.id);
  choose('color', 'Red', LAMP.id);
  expect(app.draftPicture(LAMP.id).pendingImageUrl).toBe(picture('Red'));

  await app.choosePhoto(LAMP.id, 'own');
  await app.save(LAMP.id);
  await load(LAMP.id);
  choose('color', 'Blue', LAMP.id);
  expect(app.draftPicture(LAMP.id).pendingImageUrl).toBeNull();
});

test("a colour's picture stays beside a size that it does not come in", async () => {
  await load();
  choose('color', 'Red');
  choose('size', '42');

  expect((await app.save(NEW_ID)).pendingImageUrl).toBe(picture('Red'));
});

describe('a saved Red 39 with a picture from the website', () => {
  const { id } = LAMP;
  const awaited = () => app.draftPicture(id).pendingImageUrl;
  beforeEach(() => app.changeWish(id, { color: 'Red', size: '39', imageFromWebsite: true }));

  test("takes a typed colour's picture, and keeps that when a size is tapped", async () => {
    await load(id);
    await app.type(id, { color: 'blue' });
    expect(awaited()).toBe(picture('Blue'));

    choose('size', '42', id);
    expect(await app.save(id)).toMatchObject({ price: 90, pendingImageUrl: picture('Blue') });
  });

  test('takes the picture of a colour that was typed before the load', async () => {
    await app.type(id, { color: 'black' });
    await load(id);
    expect(awaited()).toBe(picture('Black'));
  });

  test('gives up "Use website image" for the next choice', async () => {
    await load(id);
    app.takeWebsitePicture(id, picture('Red'));
    await app.type(id, { color: 'blue' });
    choose('size', '42', id);
    expect(awaited()).toBe(picture('Blue'));
  });

  test('keeps its picture through a half-typed colour and any size', async () => {
    await load(id);
    for (const typed of [{ color: 'Re' }, { color: 'red' }, { size: '47' }]) {
      await app.type(id, typed);
      expect(awaited()).toBeNull();
    }
    choose('size', '42', id);
    expect(awaited()).toBeNull();
  });
});

describe('a saved Black 39 at 120', () => {
  const { id } = LAMP;
  beforeEach(async () => {
    await app.changeWish(id, { color: 'Black', size: '39', price: 120 });
    await load(id);
  });

  test('has no price for a choice that is not listed, and keeps its history', async () => {
    choose('color', 'Red', id);
    choose('size', '42', id);

    expect(await app.save(id)).toMatchObject({ color: 'Red', size: '42', price: null });
    expect(app.pointsOf(id).map(({ price }) => price)).toEqual([40, 120]);
  });

  test("gets no price back from a picked currency, which does not re-label the page's", async () => {
    choose('size', '42', id);
    await app.type(id, { currency: 'GBP' });
    expect(app.getFormFields(id)).toMatchObject({ price: '', currency: 'GBP' });

    choose('size', '40', id);
    expect(app.getFormFields(id)).toMatchObject({ price: '125', currency: 'EUR' });
  });

  test('keeps a typed 120 through other typing, a restart and a tap', async () => {
    choose('color', 'Red', id);
    await app.type(id, { price: '120' });
    await app.type(id, { notes: 'With the voucher' });
    app = await restart(app);
    choose('size', '40', id);

    expect(await app.save(id)).toMatchObject({ color: 'Red', size: '40', price: 120 });
  });

  test('has nothing to lose when only its price is typed again', async () => {
    await app.type(id, { price: '120' });
    expect(hasUnsavedWork(app.getDraftView(id))).toBe(false);
  });

  test('keeps its price beside a page that has none', async () => {
    const variants = SHOE.variants.map((one) => ({ ...one, price: null }));
    await load(id, { price: null, variants });
    choose('color', 'Red', id);

    expect((await app.save(id)).price).toBe(120);
  });
});

test.each([
  ['Blue', null],
  ['black', 40],
])('a saved %s at 40 costs %s in Black, whose sizes differ in price', async (color, price) => {
  await app.changeWish(LAMP.id, { color });
  await load(LAMP.id);
  choose('color', 'Black', LAMP.id);

  expect((await app.save(LAMP.id)).price).toBe(price);
});

test.each([
  ['saved', LAMP.id],
  ['new', NEW_ID],
])("a page with no price for a %s wish's size leaves its comfort's currency", async (_kind, id) => {
  await app.type(id, { price: '', currency: 'USD', priceComfort: '100', size: 'US 8' });
  if (id === LAMP.id) await app.save(id);
  await load(id);
  expect(app.getFormFields(id)).toMatchObject({ currency: 'USD', priceComfort: '100' });

  choose('color', 'Red', id);
  expect(await app.save(id)).toMatchObject({ price: null, currency: 'USD', priceComfort: 100 });
});

const GIFT_CARD = { ...NO_DETAILS, title: 'Gift card', price: 25, currency: 'GBP' };

test("another product's page at the same link takes nothing away, however often it loads", async () => {
  await load();
  choose('color', 'Red');
  choose('size', '40');
  await load(NEW_ID, GIFT_CARD);
  await load(NEW_ID, GIFT_CARD);

  expect(await app.save(NEW_ID)).toMatchObject({
    ...{ name: 'Trail shoe', color: 'Red', size: '40', price: 140, currency: 'EUR' },
    pageName: 'Trail shoe',
    pendingImageUrl: picture('Red'),
  });
});

describe('the next page', () => {
  const SHIRT = {
    ...{ ...SHOE, title: 'Shirt', price: 30 },
    variants: [variant('White', 'S', 30), variant('Blue', 'S', 35), variant('Blue', 'M', 35)],
  };
  async function loadNext(page: FetchedMetadata, id = NEW_ID): Promise<void> {
    app = await restart(app);
    await app.type(id, { url: 'https://pine.test/next' });
    app.applyDetails(id, page);
  }

  test.each([
    ['Red', { color: '', size: '', price: '30' }],
    ['Blue', { color: 'Blue', size: '', price: '35' }],
  ])('keeps of a tapped %s 40 only what it lists', async (color, expected) => {
    await load();
    choose('color', color);
    choose('size', '40');
    await loadNext(SHIRT);

    expect(form()).toMatchObject(expected);
  });

  test("keeps a typed size, but not the first link's colour", async () => {
    await load(NEW_ID, { linkedVariant: 2 });
    choose('size', '40');
    await app.type(NEW_ID, { size: '39' });
    await loadNext(SHIRT);

    expect(form()).toMatchObject({ color: '', size: '39' });
  });

  test('drops the choices when it is accepted at the same link', async () => {
    await load();
    choose('color', 'Red');
    app.acceptPage(NEW_ID, GIFT_CARD);

    expect(form()).toMatchObject({ name: 'Gift card', color: '', price: '25' });
  });

  test('does not give a choice that it lists the saved price back', async () => {
    await load(LAMP.id);
    choose('color', 'Red', LAMP.id);
    await loadNext(SHOE, LAMP.id);

    expect(await app.save(LAMP.id)).toMatchObject({ color: 'Red', price: 140 });
  });
});

test.each([
  ['size', null, '39 available, 40 available, 42 available'],
  ['size', 'RED', '39 soldOut, 40 available, 42 unlisted'],
  ['size', 'Green', '39 available, 40 available, 42 available'],
  ['color', '39', 'Black available, Red soldOut, Blue unlisted'],
] as const)('the options of %s beside %s are %s', (field, other, expected) => {
  const options = variantOptions(SHOE.variants, field, other);
  expect(options.map(({ value, availability }) => `${value} ${availability}`).join(', ')).toBe(
    expected
  );
});

test('a field in which the variants do not differ has no options', () => {
  expect(variantOptions(SHOE.variants.slice(0, 2), 'color', null)).toEqual([]);
});
