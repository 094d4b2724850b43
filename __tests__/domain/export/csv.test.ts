import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { CURRENCIES } from '@/domain/money/currencies';
import { addDays, dayToDate, instantToDay } from '@/domain/dates/dates';
import { writeCsv } from '@/domain/export/csv';
import { wishesToStore } from '@/domain/import/batch';
import { decodeTextFile } from '@/domain/import/intake';
import { PRIORITIES, STATUSES, type Wish, type Wishlist } from '@/domain/types';
import { runSteps } from '@/domain/utils/steps';
import { detailSchema, noteSchema } from '@/schemas/forms';
import { sampleList, sampleWish } from '../../../scripts/samples/records';
import { read } from '../import/read';

function toCsv(wishes: Wish[], lists: Wishlist[], locale: string): string {
  const parts: string[] = [];
  runSteps(writeCsv(wishes, lists, locale, (text) => parts.push(text)));
  return parts.join('');
}

test('a CSV is written as the locale’s spreadsheet reads it, and no cell is a formula', () => {
  const wishes = [sampleWish(1, { name: '=Knots', price: 1299.5, notes: '@home; "blue"' })];
  const lines = (locale: string) => toCsv(wishes, [sampleList(0)], locale).split('\r\n');
  expect(lines('en-US')[0]).toMatch(/^\ufeffName,Price,Currency,Link,List,/);
  expect(lines('en-US')[1]).toMatch(/^"'=Knots",1299\.50,EUR,,List 0,Wanted,Medium,/);
  expect(lines('de-DE')[1]).toMatch(/^"'=Knots";1299,50;EUR;.*;"'@home; ""blue""";/);
});

test.each(['en-US', 'de-DE'])('in %s no separator of any locale opens a formula', (locale) => {
  const names = ['Lamp;=1+1;', 'Lamp,=1+1,', '＝1+1', 'Lamp;"=1+1'];
  const wishes = names.map((name, at) => sampleWish(at, { name, notes: `${name}\n-2+3` }));
  const cells = toCsv(wishes, [sampleList(0)], locale).split(/[,;\t\n]/);
  expect(cells.filter((cell) => /^"*[=＝+@-]/.test(cell))).toEqual([]);
});

const STORE_CONTEXT = {
  now: '2027-01-06T12:00:00.000Z',
  currency: 'USD',
  idForKey: String,
  listIdFor: String,
};
const importCsv = (text: string) =>
  runSteps(wishesToStore(read(text, 'a.csv').wishes, STORE_CONTEXT));

test('an export of release 1.1 imports whole, and its purchase with no amount takes its price', () => {
  const purchasedAt = '2026-11-05T09:30:00.000Z';
  expect(
    importCsv(decodeTextFile(readFileSync('__tests__/fixtures/export-1.1.csv')))
  ).toMatchObject([
    {
      name: '+1 sword',
      wishlistId: 'Desk',
      price: 1299.5,
      currency: 'EUR',
      quantity: 1,
      url: 'https://a.test/p?x=1',
      priority: 3,
      brand: 'Pine',
      size: 'M',
      color: 'red',
      category: 'Toys',
      priceComfort: 1000,
      targetDate: '2027-03-01',
      decisionDate: '2027-02-01',
      whyIWantIt: 'It glows',
      notes: 'two\n- lines; "quoted"',
      source: 'link',
      createdAt: '2026-01-01T00:01:00.000Z',
    },
    { name: 'Théière', price: 8400, paid: { amount: 8000, currency: 'JPY' }, purchasedAt },
    { name: 'Total', status: 'purchased', paid: { amount: 35, currency: 'EUR' }, notes: null },
    { name: 'Books:', status: 'paused', pausedAt: purchasedAt },
  ]);
});

test('an export of release 1.2 imports whole, with the moment of each purchase', () => {
  const purchasedAt = '2026-11-05T09:30:00.000Z';
  const bought = { status: 'purchased', purchasedAt, purchasedOn: instantToDay(purchasedAt) };
  const wishes = importCsv(decodeTextFile(readFileSync('__tests__/fixtures/export-1.2.csv')));
  expect(wishes).toMatchObject([
    {
      name: '+1 sword',
      price: 1299.5,
      quantity: 3,
      soldOutOn: '2026-12-01',
      notes: '| Shop | Price |\n|---|---|\n| Pine | 12 |',
    },
    { name: 'Shield', status: 'considering', alternativeGroup: expect.stringContaining('Group 1') },
    {
      name: 'Théière',
      price: 8400,
      currency: 'JPY',
      paid: { amount: 50, currency: 'EUR' },
      ...bought,
    },
    { name: 'Total', price: 35, paid: null, ...bought },
    { name: 'Books:', status: 'paused', pausedAt: purchasedAt },
  ]);
  expect(wishes[0].alternativeGroup).toBe(wishes[1].alternativeGroup);
});

test('"Purchased on" is the calendar day, and empty where that is unknown', () => {
  const days = ['2026-11-05', null, '2027-01-07'];
  const wishes = days.map((purchasedOn, at) =>
    sampleWish(at, { status: 'purchased', purchasedOn, purchasedAt: null })
  );
  const csv = toCsv(wishes, [sampleList(0)], 'en-US');
  const [headings, ...rows] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  expect(rows.map((cells) => cells[headings.indexOf('Purchased on')] || null)).toEqual(days);
  expect(importCsv(csv).map(({ purchasedOn }) => purchasedOn)).toEqual(days);
});

test('an export is known with its columns moved and one added', () => {
  const wishes = ['+1 sword', 'Total', '# 1'].map((name, at) => sampleWish(at, { name }));
  const lines = toCsv(wishes, [sampleList(0)], 'en-US')
    .slice(1)
    .trim()
    .split('\r\n');
  const moved = lines.map((line, at) => [at ? 'Ann' : 'For', ...line.split(',').reverse()].join());
  expect(importCsv(moved.join('\n'))).toMatchObject(
    wishes.map(({ name, createdAt }) => ({ name, createdAt, notes: 'For: Ann' }))
  );
});

const piece = fc.oneof(
  fc.constantFrom(
    ...'"\',;|=+-@＝#* \n\t',
    'Total',
    'n/a',
    'Name',
    '**a**',
    '[a](https://a.test)',
    '&amp;',
    '\n| Name | Price |\n|---|---|\n| a | 1 |\n',
    '$5',
    '="1"',
    'https://b.test/c'
  ),
  fc.string({ unit: 'grapheme', maxLength: 4 })
);
const text = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(''));
const detail = text.map((value) => detailSchema.parse(value));
const note = text.map((value) => noteSchema.parse(value));
const name = detail.map((value) => value ?? 'Lamp');
const amount = fc.option(
  fc
    .oneof(
      fc.nat(500_000),
      fc.maxSafeNat().map((cents) => cents % 1e14)
    )
    .map((cents) => cents / 100)
);
const day = fc.option(fc.nat(40_000).map((days) => addDays('1990-01-01', days)));
const moment = fc.nat(1e12).map((ms) => new Date(ms).toISOString());

const wishFields = fc
  .record({
    name,
    url: fc.constantFrom(
      null,
      'https://a.test/p?size=27"&c=a,b;c',
      'http://bücher.test/Acme_Inc.',
      'https://a.test/a.png'
    ),
    price: amount,
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    brand: detail,
    size: detail,
    color: detail,
    category: detail,
    targetDate: day,
    decisionDate: day,
    priority: fc.constantFrom(...PRIORITIES),
    priceComfort: amount,
    status: fc.constantFrom(...STATUSES),
    pausedAt: moment,
    purchasedOn: fc.option(moment.map(instantToDay)),
    paid: fc.option(
      fc.record({
        amount: fc.nat(500_000).map((cents) => cents / 100),
        currency: fc.constantFrom('EUR', 'JPY', 'USD'),
      })
    ),
    quantity: fc.integer({ min: 1, max: 999 }),
    soldOutOn: day,
    alternativeGroup: fc.constantFrom(null, 'alternatives'),
    whyIWantIt: note,
    notes: note,
    source: fc.constantFrom('manual', 'link' as const),
    createdAt: moment,
  })
  .map((wish) => ({
    ...wish,
    purchasedAt: wish.purchasedOn && dayToDate(wish.purchasedOn).toISOString(),
    ...(wish.status !== 'paused' && { pausedAt: null }),
    ...(wish.status !== 'purchased' && { purchasedOn: null, purchasedAt: null, paid: null }),
  }));

test('an export imports back the same, in any locale', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG');
  const now = '2027-01-06T12:00:00.000Z';
  fc.assert(
    fc.property(
      fc.array(wishFields, { minLength: 1, maxLength: 4 }),
      name,
      locale,
      locale,
      (all, listName, written, reading) => {
        const list = sampleList(0, {
          name: listName.slice(0, 60).trim() === listName ? listName : 'Desk',
        });
        const wishes = all.map((fields, at) => sampleWish(at, { ...fields, updatedAt: now }));
        const file = decodeTextFile(Buffer.from(toCsv(wishes, [list], written)));
        const { wishes: back, skipped, questions } = read(file, 'Desk.csv', { locale: reading });
        const context = {
          now,
          currency: 'USD',
          idForKey: (key: string) =>
            wishes[back.findIndex((row) => row.key === key)]?.id ?? 'alternatives',
          listIdFor: (named: string | null) => (named === list.name ? list.id : 'another'),
        };
        const alone = wishes.filter(({ alternativeGroup }) => alternativeGroup).length === 1;
        expect(runSteps(wishesToStore(back, context))).toEqual(
          alone ? wishes.map((wish) => ({ ...wish, alternativeGroup: null })) : wishes
        );
        expect([...skipped, ...questions, ...back.flatMap(({ remarks }) => remarks)]).toEqual([]);
      }
    ),
    { seed: 14, numRuns: 300 }
  );
});
