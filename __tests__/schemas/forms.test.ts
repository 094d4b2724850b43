import { wishToForm } from '@/domain/draft/drafts';
import { listFormSchema, wishFormSchema } from '@/schemas/forms';
import { generateWishes } from '../../scripts/samples/generated';
import { sampleWish } from '../../scripts/samples/records';

const FAMILY = '👨‍👩‍👧‍👦';
const check = (fields) =>
  wishFormSchema('en-US').safeParse({ ...wishToForm(sampleWish(0), 'en-US'), ...fields });

test.each([
  ['name', ' \u200b ', 'Enter a name'],
  ['name', '\u0001\u007f', 'Enter a name'],
  ['name', '\u3164\u2800\uffa0\ufe0f', 'Enter a name'],
  ['name', `a${'\u0301'.repeat(80_000)}`, 'Use at most 120 characters'],
  ['name', `a${'\u0301'.repeat(500)}`, 'One letter has too many accents'],
  ['notes', `a${'\u0301'.repeat(20_000)}`, 'One letter has too many accents'],
  ['price', '$40', 'This is in USD, CAD or the like, but the wish is in EUR'],
  ['price', '¥8400', 'This is in JPY or CNY, but the wish is in EUR'],
  ['price', '8400 yen', 'This is in JPY, but the wish is in EUR'],
  ['name', 'a'.repeat(121), 'Use at most 120 characters'],
  ['notes', 'a'.repeat(2001), 'Use at most 2,000 characters'],
  ['whyIWantIt', 'a'.repeat(1e6), 'Use at most 2,000 characters'],
  ['url', 'ftp://x.test/item', 'Only web links are supported'],
  ['price', '1.299', 'Use at most 2 decimals'],
  ['priceComfort', '-1', "An amount can't be negative"],
  ['priceComfort', '£5', 'This is in GBP, but the wish is in EUR'],
  ['quantity', '0', 'Enter a whole number from 1 to 999'],
  ['quantity', '1000', 'Enter a whole number from 1 to 999'],
  ['quantity', '1.5', 'Enter a whole number from 1 to 999'],
  ['currency', 'EURO', 'Choose a currency'],
  ['decisionDate', '2027-02-30', 'Enter a whole date, with a four-digit year'],
])('a bad %s is refused (case %#)', (field, value, message) => {
  expect(check({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});

test("a sign that can mean the wish's currency is taken", () => {
  expect(check({ currency: 'CAD', price: '$40' }).data).toMatchObject({ price: 40 });
});

test('a wrong sign is named while other fields are wrong too', () => {
  const { issues } = check({ name: '', url: 'lamp', price: '$40' }).error;
  expect(issues.map(({ path }) => path[0])).toEqual(['name', 'url', 'price']);
});

test('a name is stored without what would turn the words after it', () => {
  expect(check({ name: '\u202eLamp\u0000', brand: '\u3164' }).data).toMatchObject({
    name: 'Lamp',
    brand: null,
  });
});

test('lengths count characters as people see them', () => {
  expect(check({ name: FAMILY.repeat(120) }).success).toBe(true);
  expect(listFormSchema.safeParse({ name: FAMILY.repeat(60), tag: null }).success).toBe(true);
  expect(listFormSchema.safeParse({ name: FAMILY.repeat(61), tag: null }).success).toBe(false);
});

test('text is tidied, and empty fields hold no value', () => {
  expect(
    check({ name: ' Oak\n chair ', brand: ' ', notes: ' a\nb ', price: '' }).data
  ).toMatchObject({
    name: 'Oak chair',
    brand: null,
    notes: 'a\nb',
    price: null,
  });
});

test.each(['en-US', 'de-DE', 'fr-FR', 'ja-JP'])(
  'opening and saving changes nothing in %s',
  (locale) => {
    const schema = wishFormSchema(locale);
    for (const wish of generateWishes(200, '2027-01-06')) {
      expect(wish).toMatchObject(schema.parse(wishToForm(wish, locale)));
    }
  }
);
