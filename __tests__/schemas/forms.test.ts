import { fillFromWebsite, formOf } from '@/domain/drafts';
import { listFormSchema, wishFormSchema } from '@/schemas/forms';
import { generateWishes } from '../../scripts/samples/generated';
import { sampleWish } from '../../scripts/samples/records';

const FAMILY = '👨‍👩‍👧‍👦';
const check = (fields) =>
  wishFormSchema('en-US').safeParse({ ...formOf(sampleWish(0), 'en-US'), ...fields });

test.each([
  ['name', ' \u200b ', 'Enter a name'],
  ['name', 'a'.repeat(121), 'Use at most 120 characters'],
  ['notes', 'a'.repeat(2001), 'Use at most 2,000 characters'],
  ['whyIWantIt', 'a'.repeat(1e6), 'Use at most 2,000 characters'],
  ['url', 'ftp://x.test/item', 'Only web links are supported'],
  ['price', '1.299', 'Use at most 2 decimals'],
  ['priceComfort', '-1', "An amount can't be negative"],
  ['priceComfort', '£5', 'This is in GBP, but the wish is in EUR'],
  ['currency', 'EURO', 'Choose a currency'],
  ['decisionDate', '2027-02-30', 'Enter a whole date, with a four-digit year'],
])('a bad %s is refused (case %#)', (field, value, message) => {
  expect(check({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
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
      expect(wish).toMatchObject(schema.parse(formOf(wish, locale)));
    }
  }
);

test('a link fills only empty fields, and its currency comes only with its price', () => {
  const details = {
    title: 'Stool',
    brand: 'Pine',
    price: 18.75,
    currency: 'SEK',
    imageUrl: null,
    siteName: null,
  };
  expect(fillFromWebsite({ name: 'Mine' }, details, 'de-DE')).toEqual({
    brand: 'Pine',
    price: '18,75',
    currency: 'SEK',
  });
  expect(fillFromWebsite({ price: '0' }, details, 'de-DE')).toEqual({
    name: 'Stool',
    brand: 'Pine',
  });
});
