import fc from 'fast-check';
import { readWorkbook } from '@/domain/import/workbook/workbook';
import { runSteps } from '@/domain/utils/steps';
import { readListFile, unpackWorkbook } from '@/services/lists/readListFile';
import { stylesWithFormat, textCell, textRow, workbookFromXml } from '../../support/workbooks';
import { asReadable } from '../../support/zips';
import { readingOf } from './read';

async function readCells(...source: Parameters<typeof workbookFromXml>): Promise<string[][]> {
  const parts = await unpackWorkbook(asReadable(workbookFromXml(...source)));
  return [...runSteps(readWorkbook(parts)).values()].flat().map(({ cells }) => cells);
}

const withFormat = (format: string | number) => ({
  parts: { 'xl/styles.xml': stylesWithFormat(format) },
});

async function readPrice(format: string | number, value: number, choices = {}) {
  const rows = `${textRow('Name', 'Price')}<row>${textCell('Lamp')}<c><v>${value}</v></c></row>`;
  const file = asReadable(workbookFromXml(rows, withFormat(format)));
  const { wishes, questions } = readingOf(await readListFile(file, 'a.xlsx'), choices);
  return [wishes[0].fields.price, wishes[0].fields.currency, questions.length];
}

describe('number formats', () => {
  const CURRENCY_FORMATS: [string | number, string | null][] = [
    ['#,##0.00\\ [$kr.-406]', 'DKK'],
    ['[$$-C09]#,##0.00', 'AUD'],
    ['[$$-en-NZ]#,##0', 'NZD'],
    ['[$¥-804]#,##0.00', 'CNY'],
    ['[$€-C09]#,##0.00', 'EUR'],
    ['[$€-x-euro2]\\ #,##0.00', 'EUR'],
    ['[$CHF]\\ #,##0.\\-', 'CHF'],
    ['\\R\\$\\ #,##0.00', 'BRL'],
    ['#,##0.00\\ \\z\\ł', 'PLN'],
    ['#,##0",- Kč"', 'CZK'],
    ['_-"£"* #,##0.00_-;\\-"£"* #,##0.00_-;_-"£"* "-"??_-;_-@_-', 'GBP'],
    ['"$"0.00" CAD"', 'CAD'],
    ['General" €"', 'EUR'],
    ['#,##0.00\\ _R_S_D', null],
    ['_-* #,##0.00\\ _€_-;\\-* #,##0.00\\ _€_-;_-* "-"??\\ _€_-;_-@_-', null],
    ['[$-407]#,##0.00', null],
    ['[Red]0;[Blue]0', null],
    ['@', null],
    [';;;', null],
    ['0.00 "unclosed', null],
    [4, null],
    [44, null],
    [170, null],
  ];

  test.each(CURRENCY_FORMATS)('a price formatted as %s is in %s', async (format, currency) => {
    expect(await readPrice(format, 1299.5)).toEqual([1299.5, currency, 0]);
  });

  test('no format and no locale changes an amount', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...CURRENCY_FORMATS),
        fc.nat(999_999_999),
        fc.constantFrom('en-US', 'de-DE', 'fr-CH'),
        async ([format, currency], cents, locale) => {
          const amount = cents / 100;
          expect(await readPrice(format, amount, { locale })).toEqual([amount, currency, 0]);
        }
      ),
      { seed: 31, numRuns: 60 }
    ));

  test.each([
    [14, 46447, '2027-03-01'],
    [58, 46447, '2027-03-01'],
    ['DD.MM.YYYY\\ hh:mm', 46447.9, '2027-03-01'],
    ['[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy', 46447, '2027-03-01'],
    ['[$-411]ge.m.d', 46447, '2027-03-01'],
    [14, 1e9, '1000000000'],
    ['mmmm', 46447, 'March'],
    ['h:mm', 0.5, '12:00'],
    [9, 0.15, '15%'],
    ['00000', 731, '00731'],
    ['0.0" days"', 2.5, '2.5 days'],
    ['"No. "0', 5, 'No. 5'],
    ['"Yes";;"No"', 0, 'No'],
  ])('%s shows %s as %s', async (format, value, shown) => {
    const cells = await readCells(`<row><c><v>${value}</v></c></row>`, withFormat(format));
    expect(cells).toEqual([[shown]]);
  });

  test('a number is never lost to its format, however odd', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...'0#?.,;%/\\"_*@[]$-<=Eehmsdyb €') }),
        async (format) => {
          const cells = await readCells('<row><c><v>12.5</v></c></row>', withFormat(format));
          expect(cells).toEqual([[expect.stringMatching(/\S/)]]);
        }
      ),
      { seed: 31, numRuns: 300 }
    ));
});

describe('text', () => {
  test.each([
    [
      'CDATA',
      't="inlineStr"><is><t>Salt <![CDATA[&amp; <pepper>]]></t></is>',
      'Salt &amp; <pepper>',
    ],
    ['a string and a value', 't="inlineStr"><v>Lamp</v><is><t>Lamp</t></is>', 'Lamp'],
    ['a number and a string', '><v>12</v><is><t>12</t></is>', '12'],
    ['a string as its value', 't="inlineStr"><v>Lamp</v>', 'Lamp'],
    [
      'phonetic runs',
      't="inlineStr"><is><r><t>急</t></r><r><t>須</t></r><rPh><t>キュウ</t></rPh><rPh><r><t>ス</t></r></rPh></is>',
      '急須',
    ],
    ['escaped line breaks', 't="str"><v>Oak_x000D_\r\nstool_x000d_</v>', 'Oak\nstool'],
    ['an escaped escape', 't="str"><v>_x005F_x0041_</v>', '_x0041_'],
    ['a date in ISO form', 't="d"><v>2027-03-01T00:00:00Z</v>', '2027-03-01'],
    ['words for a number', '><v>ask</v>', 'ask'],
  ])('a cell with %s reads as a spreadsheet shows it', async (_, xml, shown) => {
    expect(await readCells(`<row><c ${xml}</c></row>`)).toEqual([[shown]]);
  });

  const SHARED_CELL = '<c t="s"><v>0</v></c>';
  const sharedStrings = (text: string) => `<sst><si><t>${text}</t></si></sst>`;

  test.each([
    ['in capitals', { 'xl/SharedStrings.xml': sharedStrings('Lamp') }],
    [
      'under another name',
      {
        'xl/words.xml': sharedStrings('<![CDATA[Lamp]]>'),
        'xl/_rels/workbook.xml.rels':
          '<R><Relationship Id="rId0" Target="/xl/Worksheets/A.xml"/><Relationship Id="s" Type="x/sharedStrings" Target="words.xml"/></R>',
      },
    ],
  ])('shared strings are found %s', async (_, parts) => {
    expect(await readCells(`<row>${SHARED_CELL}</row>`, { parts })).toEqual([['Lamp']]);
  });

  test.each([
    [100, '100,000 characters'],
    [3, '10 million characters'],
  ])('one long string in every cell of %s columns is refused', (columns, limit) => {
    const rows = `<row>${SHARED_CELL.repeat(columns)}</row>`.repeat(200);
    const parts = { 'xl/sharedStrings.xml': sharedStrings('word '.repeat(6480)) };
    return expect(readCells(rows, { parts })).rejects.toThrow(limit);
  });

  test.each([
    ['its sheet is missing', { 'xl/worksheets/a.xml': undefined }],
    ['its sheet is empty', { 'xl/worksheets/a.xml': '' }],
    ['its sheet is cut', { 'xl/worksheets/a.xml': `<worksheet><sheetData>${textRow('Lamp')}` }],
    ['nothing leads to its sheet', { 'xl/_rels/workbook.xml.rels': undefined }],
    ['its shared strings are missing', { 'xl/sharedStrings.xml': undefined }],
  ])('a workbook is refused as damaged if %s', (_, damage) => {
    const parts = { 'xl/sharedStrings.xml': sharedStrings('Lamp'), ...damage };
    return expect(readCells(`<row>${SHARED_CELL}</row>`, { parts })).rejects.toThrow('damaged');
  });
});

describe('links', () => {
  const LAMP = 'https://pine.test/p/lamp';

  test.each([
    ['Desk lamp', `[Desk lamp](${LAMP})`],
    [LAMP, LAMP],
    ['pine.test/p/lamp', LAMP],
    ['https://pine.test/p/la…', LAMP],
    [`${LAMP} (the blue one)`, `${LAMP} (the blue one)`],
    ['https://pine.test/p/la', `https://pine.test/p/la ${LAMP}`],
    ['https://birch.test/lamp', `https://birch.test/lamp ${LAMP}`],
    ['5', `5 ${LAMP}`],
    ['Lamp [blue', `Lamp [blue ${LAMP}`],
  ])('“%s” over a link becomes “%s”', async (text, cell) => {
    expect(await readCells(textRow(text), { links: [['A1', LAMP]] })).toEqual([[cell]]);
  });

  test('every word and link of a Link cell reaches its wish', async () => {
    const rows =
      textRow('Name', 'Link') +
      textRow('Lamp', `${LAMP} (the blue one)`) +
      textRow('Stool', 'https://birch.test/stool');
    const links = [
      ['B2', LAMP],
      ['B3', 'https://pine.test/old-stool'],
    ];
    const list = await readListFile(asReadable(workbookFromXml(rows, { links })), 'a.xlsx');
    expect(readingOf(list).wishes.map(({ fields }) => [fields.url, fields.notes])).toEqual([
      [LAMP, expect.stringContaining('the blue one')],
      ['https://birch.test/stool', expect.stringContaining('https://pine.test/old-stool')],
    ]);
  });

  test('a link over a range reaches each of its rows once', async () => {
    const rows = textRow('Lamp', '40') + textRow('', 'Shade') + textRow('Rug', '90');
    expect(await readCells(rows, { links: [['A1:B2', LAMP]] })).toEqual([
      [`[Lamp](${LAMP})`, '40'],
      ['', `[Shade](${LAMP})`],
      ['Rug', '90'],
    ]);
  });

  test('a cell keeps each of its links once', async () => {
    const links = [LAMP, LAMP, 'https://birch.test/l'].map((url) => ['A1', url]);
    expect(await readCells(textRow('Lamp'), { links })).toEqual([
      [`[Lamp](${LAMP}) https://birch.test/l`],
    ]);
  });

  test('a link that is also its cell’s formula is not doubled', async () => {
    const row = `<row><c t="str"><f>HYPERLINK("${LAMP}","Lamp")</f><v>Lamp</v></c></row>`;
    expect(await readCells(row, { links: [['A1', LAMP]] })).toEqual([[`[Lamp](${LAMP})`]]);
  });

  test.each([
    ['on one cell', 'A1', '100,000 characters'],
    ['over a whole sheet', 'A1:XFD1048576', '10 million characters'],
  ])('10,000 links %s are refused', (_, range, limit) => {
    const links = Array.from({ length: 10_000 }, (_, at) => [range, `${LAMP}${at}`]);
    const rows = `${textRow('Lamp')}<row r="900000">${textCell('Rug')}</row>`;
    return expect(readCells(rows, { links })).rejects.toThrow(limit);
  });
});
