import fc from 'fast-check';
import { wishToForm } from '@/domain/draft/drafts';
import { wishesToStore } from '@/domain/import/batch';
import { LIST_LIMITS, decodeTextFile } from '@/domain/import/intake';
import { ImportError } from '@/domain/import/types';
import { runSteps } from '@/domain/utils/steps';
import { wishFormSchema } from '@/schemas/forms';
import { wishRecord } from '@/schemas/records';
import { read } from './read';

test('UTF-8 is read with or without its mark', () => {
  for (const text of ['Théière', '\ufeffThéière'])
    expect(decodeTextFile(Buffer.from(text))).toBe('Théière');
});

test.each<[string, Uint8Array, string]>([
  ['windows-1252', Buffer.from('Théière,4', 'latin1'), 'workbook itself'],
  ['UTF-16', Buffer.from('\ufeffLamp,4', 'utf16le'), 'CSV UTF-8'],
  ['UTF-16 with no mark', Buffer.from('Lamp,4', 'utf16le'), 'CSV UTF-8'],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), "isn't an .xlsx"],
  ['JSON', Buffer.from('[\n {"name": "Lamp"}]'), "isn't an .xlsx"],
])('%s is refused with advice', (_, bytes, advice) => {
  expect(() => decodeTextFile(bytes)).toThrow(advice);
});

test.each([
  ['10 MB', 'x'.repeat(LIST_LIMITS.bytes + 1)],
  ['20,000 wishes', `Item,Price\n${'Lamp,4\n'.repeat(LIST_LIMITS.wishes + 1)}`],
  ['100 columns', `Item,Price\nLamp,4${','.repeat(99)}https://a.test/l`],
  ['100,000 characters', '"a,'.repeat(3_300_000)],
  ['10 MB', `${'[a][k]\n'.repeat(28_000)}[k]: https://a.test/${'x'.repeat(8000)}`],
])('a list past the limit of %s is refused by its name', (limit, text) => {
  expect(() => read(text, 'a.csv')).toThrow(limit);
});

test('the most wishes fit under a title', () => {
  const rows = Array.from({ length: LIST_LIMITS.wishes }, (_, at) => `Lamp ${at},4`);
  const text = `Gifts\n\nItem,Price\n${rows.join('\n')}`;
  expect(read(text).wishes).toHaveLength(LIST_LIMITS.wishes);
});

test('a list with no rows is refused', () => {
  for (const text of ['', ' \n', 'Item,Price'])
    expect(() => read(text, 'a.csv')).toThrow('No wishes');
});

test('any text gives a refusal, or wishes that the editor and the store accept', () => {
  const piece = fc.constantFrom(
    ...[
      '\n',
      '\n',
      '\n- ',
      '\n  - ',
      '\n# ',
      ',',
      ',',
      ';',
      '\t',
      '|',
      '"',
      ' ',
      '**',
      '~~',
      '[',
      '](',
      ')',
      ':',
    ],
    ...[
      'Name,Price,Link,Added,Budget,Size,Qty,Paid\n',
      '|---|---|',
      'Price',
      'Lamp',
      '\u202e',
      '\u0301'.repeat(40),
      'long '.repeat(500),
    ],
    ...[
      '1',
      '1.299',
      '18,75',
      '$',
      '€',
      'k',
      '31/02/2026',
      '2026-02-30T12:00:00.000Z',
      'https://a.test/p',
      '%E0%A4',
      'www.',
    ]
  );
  const form = wishFormSchema('en-US');
  const context = {
    now: '2027-01-06T12:00:00.000Z',
    currency: 'EUR',
    idForKey: (key: string) => key.replace(/\W/g, '-'),
    listIdFor: () => 'list',
  };
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 40, size: 'max' }),
      fc.constantFrom('', 'a.csv'),
      (pieces, fileName) => {
        let wishes;
        try {
          wishes = read(pieces.join(''), fileName).rows;
        } catch (error) {
          return expect(error).toBeInstanceOf(ImportError);
        }
        for (const wish of runSteps(wishesToStore(wishes, context))) {
          expect(wishRecord.parse(wish)).toEqual(wish);
          expect(wish).toMatchObject(form.parse(wishToForm(wish, 'en-US')));
        }
      }
    ),
    { seed: 14, numRuns: 600 }
  );
});
