import fc from 'fast-check';
import { CURRENCIES } from '@/domain/currencies';
import { addDays } from '@/domain/dates';
import { writeCsv } from '@/domain/export/csv';
import { wishesToStore } from '@/domain/import/batch';
import { textOfFile } from '@/domain/import/intake';
import { PRIORITIES, STATUSES, type Wish, type Wishlist } from '@/domain/types';
import { detailSchema, noteSchema } from '@/schemas/forms';
import { sampleList, sampleWish } from '../../../scripts/samples/records';
import { finish, read } from '../import/read';

function csvOf(wishes: Wish[], lists: Wishlist[], locale: string): string {
  const parts: string[] = [];
  finish(writeCsv(wishes, lists, locale, (text) => parts.push(text)));
  return parts.join('');
}

test('a CSV is written as the locale’s spreadsheet reads it, and no cell is a formula', () => {
  const wishes = [sampleWish(1, { name: '=Knots', price: 1299.5, notes: '@home; "blue"' })];
  const lines = (locale: string) => csvOf(wishes, [sampleList(0)], locale).split('\r\n');
  expect(lines('en-US')[0]).toMatch(/^\ufeffName,Price,Currency,Link,List,/);
  expect(lines('en-US')[1]).toMatch(/^"'=Knots",1299\.50,EUR,,List 0,Wanted,Medium,/);
  expect(lines('de-DE')[1]).toMatch(/^"'=Knots";1299,50;EUR;.*;"'@home; ""blue""";/);
});

const piece = fc.oneof(
  fc.constantFrom(
    ...'"\',;|=+-@#* \n\t',
    'Total',
    'n/a',
    'Name',
    '**a**',
    '[a](https://a.test)',
    '&amp;',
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
    purchasedAt: moment,
    amountPaid: amount,
    whyIWantIt: note,
    notes: note,
    source: fc.constantFrom('manual', 'link' as const),
    createdAt: moment,
  })
  .map((wish) => ({
    ...wish,
    ...(wish.status !== 'paused' && { pausedAt: null }),
    ...(wish.status !== 'purchased' && { purchasedAt: null, amountPaid: null }),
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
        const file = textOfFile(Buffer.from(csvOf(wishes, [list], written)));
        const { wishes: back, skipped, questions } = read(file, 'Desk.csv', { locale: reading });
        const placing = {
          now,
          currency: 'USD',
          idOf: (key: number) => wishes[key - 1].id,
          listIdFor: (named: string | null) => (named === list.name ? list.id : 'another'),
        };
        expect(finish(wishesToStore(back, placing))).toEqual(wishes);
        expect([...skipped, ...questions, ...back.flatMap(({ remarks }) => remarks)]).toEqual([]);
      }
    ),
    { seed: 14, numRuns: 300 }
  );
});
