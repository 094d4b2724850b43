import type { FetchedMetadata } from '@/domain/types';
import { NO_DETAILS } from '../support/localMetadataSource';
import { restart, startWith, type App } from '../support/storedApp';
import { DESK, LAMP, NEW_ID } from './library';

const STOOL = {
  title: 'Stool',
  price: 50,
  currency: 'GBP',
  brand: 'Pine',
  color: 'Red',
  size: 'M',
};

let app: App;
beforeEach(async () => {
  const lamp = {
    ...LAMP,
    category: 'Lighting',
    status: 'purchased',
    paid: { amount: 35, currency: 'EUR' },
  } as const;
  app = await startWith({ lists: [DESK], wishes: [lamp], settings: { defaultCurrency: 'EUR' } });
  await app.type(NEW_ID, {});
});

const load = (found: Partial<FetchedMetadata>) =>
  app.applyDetails(NEW_ID, { ...NO_DETAILS, ...found });
const marked = () => Object.keys(app.findDraft(NEW_ID)?.loaded ?? {}).sort();

test('what a page fills is marked until the user changes it', async () => {
  load(STOOL);
  await app.type(NEW_ID, { size: 'L' });

  expect(app.fieldsOf(NEW_ID)).toMatchObject({ name: 'Stool', price: '50', color: 'Red' });
  expect(marked()).toEqual(['brand', 'color', 'currency', 'name', 'price']);
});

test("a second page replaces all of the first's, and nothing that was typed", async () => {
  load(STOOL);
  await app.type(NEW_ID, { name: 'For the hall' });

  load({ title: 'Bench', price: 80, brand: 'Oak' });

  expect(app.fieldsOf(NEW_ID)).toMatchObject({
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

  load({ price: 80, currency: 'USD' });

  expect(app.fieldsOf(NEW_ID)).toMatchObject({ price: '45', currency: 'GBP' });
});

test.each([
  ['LIGHTING', 'Lighting', null],
  ['Stools', '', 'Stools'],
])("the shop's category %s fills %j and suggests %j", (category, filled, suggested) => {
  load({ category });

  expect(app.fieldsOf(NEW_ID).category).toBe(filled);
  expect(app.findDraft(NEW_ID)?.suggestedCategory).toBe(suggested);
});

test("a page's other prices outlast a restart, and one that is taken is from the website", async () => {
  const other = { price: 60, currency: 'EUR' };
  load({ ...STOOL, otherPrices: [other] });
  app = await restart(app);
  expect(app.findDraft(NEW_ID)?.pagePrices).toEqual([{ price: 50, currency: 'GBP' }, other]);

  app.takePagePrice(NEW_ID, other);

  expect(app.fieldsOf(NEW_ID)).toMatchObject({ price: '60', currency: 'EUR' });
  expect(marked()).toEqual(expect.arrayContaining(['price', 'currency']));
});

test.each<[string, () => unknown]>([
  ['a page', () => load(STOOL)],
  ['the picker', () => app.type(NEW_ID, { currency: 'GBP' })],
])('a currency from %s does not re-label the comfort', async (_name, change) => {
  await app.type(NEW_ID, { name: 'Stool', priceComfort: '40' });

  await change();

  expect(app.fieldsOf(NEW_ID)).toMatchObject({ currency: 'GBP', priceComfort: '40 EUR' });
  expect(() => app.save(NEW_ID)).toThrow('This is in EUR, but the wish is in GBP');
});

test('a new currency does not re-label what was paid, whatever the status was meanwhile', async () => {
  await app.type(LAMP.id, { currency: 'GBP' });
  expect(app.fieldsOf(LAMP.id).amountPaid).toBe('35 EUR');

  await app.type(LAMP.id, { status: 'wanted' });
  await app.type(LAMP.id, { status: 'purchased' });

  expect(await app.save(LAMP.id)).toMatchObject({ currency: 'GBP', amountPaid: null });
});
