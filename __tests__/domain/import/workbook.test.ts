import { readFileSync } from 'node:fs';
import { readListFile } from '@/services/lists/readListFile';
import { workbookOf } from '../../support/workbooks';
import { asReadable, zipUp } from '../../support/zips';
import { readingOf } from './read';

const open = (bytes: Uint8Array) => readListFile(asReadable(bytes), 'Our_flat.xlsx');
const wishesIn = async (bytes: Uint8Array) =>
  readingOf(await open(bytes)).wishes.map(({ fields, list }) => ({ ...fields, list }));

test('each sheet with rows is a list', async () => {
  expect(await wishesIn(readFileSync('__tests__/fixtures/workbook.xlsx'))).toMatchObject([
    { name: 'Kettle', price: 20, url: 'https://pine.test/k', list: 'Home' },
    { name: 'Trowel', price: 5, list: 'Garden' },
  ]);
});

// One workbook: rich text, formulas, links, merged cells, and an empty and a hidden sheet.
test.each([
  ['LibreOffice, with dates from 1904', 'libreoffice.xlsx'],
  ['ExcelJS as a stream, with strings in their cells', 'exceljs.xlsx'],
  ['ExcelJS, and given namespace prefixes', 'prefixed.xlsx'],
])('reads a workbook written by %s', async (_, name) => {
  const file = readFileSync(`__tests__/fixtures/workbooks/${name}`);
  expect(await wishesIn(file)).toMatchObject([
    {
      name: 'Steel kettle & lid',
      url: 'https://a.test/k?a=1&b=2#top',
      price: 25,
      currency: 'GBP',
      quantity: 2,
      targetDate: '2027-03-14',
      category: 'Kitchen',
    },
    {
      name: 'Whisk [large]',
      url: 'https://a.test/w_(1)',
      price: 1299.5,
      currency: 'EUR',
      status: 'purchased',
    },
    { name: 'Rug', url: 'https://a.test/r', price: 18.75, currency: 'USD' },
    { name: 'Oak bench', url: 'https://a.test/b', price: null },
  ]);
  const { skipped } = readingOf(await open(file));
  expect(skipped.map(({ text }) => text)).toEqual([
    'Our wish list',
    'Total, 1343.25',
    'Kitchen',
    'Hall',
  ]);
});

test('a lone sheet goes by the file’s name, and its cells are read as they show', async () => {
  const file = workbookOf({
    Empty: [[null]],
    Sheet1: [
      ['Item', 'Price', 'Due', 'Bought', 'Link'],
      [
        { text: 'Käse & Brot', link: 'https://a.test/k?a=1&b=2' },
        { value: 1299, style: 2 },
        { value: 46095, style: 1 },
        true,
      ],
      [
        'Rug',
        { value: 18.75, style: 3 },
        null,
        false,
        { text: 'Buy here', link: 'https://a.test/r' },
      ],
      [{ text: 'Lamp', link: 'https://a.test/l', byFormula: true }, 1.299],
    ],
  });
  expect((await open(file)).name).toBe('Our flat');
  expect(await wishesIn(file)).toMatchObject([
    {
      name: 'Käse & Brot',
      url: 'https://a.test/k?a=1&b=2',
      price: 1299,
      currency: 'GBP',
      targetDate: '2026-03-14',
      status: 'purchased',
      list: null,
    },
    {
      name: 'Rug',
      url: 'https://a.test/r',
      price: 18.75,
      currency: 'EUR',
      status: 'wanted',
      notes: null,
    },
    { name: 'Lamp', url: 'https://a.test/l', price: 1.3, currency: null },
  ]);
});

test('a character is whole wherever a step ends', async () => {
  const names = Array.from({ length: 900 }, (_, at) => `急須と茶碗 ${at}号`);
  const wishes = await wishesIn(workbookOf({ A: [['Name'], ...names.map((name) => [name])] }));
  expect(wishes.map(({ name }) => name)).toEqual(names);
});

const PART: [string, Uint8Array][] = [['xl/workbook.xml', Buffer.from('<workbook/>')]];

test.each<[string, Uint8Array, string]>([
  ['unpacks past the limit', zipUp(PART, { sizes: { 'xl/workbook.xml': 20_000_001 } }), '20 MB'],
  ['is larger than it says', zipUp(PART, { sizes: { 'xl/workbook.xml': 3 } }), "isn't an .xlsx"],
  ['is cut short', workbookOf({ A: [['Lamp']] }).subarray(0, 300), "isn't an .xlsx"],
  ['holds a document', zipUp([['word/document.xml', Buffer.from('<a/>')]]), "isn't an .xlsx"],
  ['is too wide', workbookOf({ A: [[...Array(100).fill(null), 'Lamp']] }), '100 columns'],
  [
    'has a tag with no end',
    zipUp([['xl/workbook.xml', Buffer.from(`<a ${'b'.repeat(200_000)}`)]]),
    '100,000 characters',
  ],
  ['is not XML', zipUp([['xl/workbook.xml', Buffer.from('<a></b>')]]), 'damaged'],
  ['is empty', workbookOf({ A: [] }), 'No wishes'],
])('a zip that %s is refused', (_, bytes, advice) => expect(open(bytes)).rejects.toThrow(advice));
