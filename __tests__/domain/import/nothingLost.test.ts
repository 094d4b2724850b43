import fc from 'fast-check';
import Papa from 'papaparse';
import { parseText } from '@/domain/import/source';
import { runSteps } from '@/domain/utils/steps';
import { readListFile } from '@/services/lists/readListFile';
import { workbookOf } from '../../support/workbooks';
import { asReadable } from '../../support/zips';
import { readingOf } from './read';

// W becomes a word, N a number and L a link, each of which stands nowhere else in the input.
// K becomes a word that the importer knows as a heading, which a made-up word never is.
const KNOWN_WORDS =
  'Perfume Book Game Album Livre Movie Film Toy Plant Tool Song Spiel Series'.split(' ');
const NOTE_LINES =
  `W|W N|W W - N|- W W, N €|* [ ] W $N|  - W|  - N €|  - Size: W|  - W for N €|    - W W|  W W|1. [W](L) W
# W|## Notes|## Licence|**W**|W:|Price: N|Link: W|Shop: W|Name: W|Total N|Total: N €|L|W L L|W,L,N
This is W and W for W.|~~W~~ (W)|- W (colour: W, colour: W) N €|- Console: W|||---|W ..... N
- W was $N now $N|W ~~$N~~ $N|- W (W, N €) W|[ N ] W|- W (N x) N € each|Status: W|Priority: W|Qty: W
- [W](L "W")|- ![W](L.png) W|W L.jpg|[12/03/2026, 10:15] W: W|- W $N - $N|Bought: W
K: W|- K: W $N|  - K: W|**K:** [W](L)|K: L`.split(/[|\n]/);
const HIDDEN_LINES = ['<!-- W -->', '[W]: L', '![W](L.png)', '```W'];
const SHEET_LINES =
  `Item,Price,Link,Qty|W,N,L,N|W,W,W,W|W|,N|# W,N|W:|Total,N|W,N €,,,W|"W, W",N|`.split('|');

const HEADINGS =
  'Item|Price|Price|Total|Link|Qty|Status|Owned|Priority|Size|Notes|Due|Paid|Id|Currency|List|W|'.split(
    '|'
  );
const CELLS =
  'W|W|W W|N|N|$N|N € W|was $N now $N|L|L (W)|L L|[W](L)|W L.jpg|=HYPERLINK("L","W")|Total||'.split(
    '|'
  );

function createTokens() {
  const tokens: string[] = [];
  const fill = (pattern: string): string =>
    pattern.replace(/\b[WNLK]\b/g, (kind) => {
      const number = String(300 + tokens.length);
      const word = `Zq${[...number].map((digit) => 'bcdfghjklm'[+digit]).join('')}`;
      const known = KNOWN_WORDS.find((each) => !tokens.includes(each));
      tokens.push({ N: number, W: word, K: known, L: `https://a.test/${word}` }[kind]);
      return tokens.at(-1);
    });
  return { tokens, fill };
}

const asStored = ({ fields, list, reason, written }) => (reason ? written : [fields, list]);

/** Besides the rows, the Columns sheet shows each heading, what is left out, and what words mean. */
function expectAllShown(list, tokens: string[], answers = {}, shown = asStored): void {
  const { rows, columnValues } = readingOf(list, { answers });
  const inColumns = list.tables.map((table) =>
    table.columns.map(({ heading, field }, at) => [
      heading,
      field === 'skip' && table.rows.map(({ cells }) => cells[at]),
    ])
  );
  const understood = [...columnValues.values()].map((values) =>
    [...values.values()].map(({ text, meaning }) => meaning && text)
  );
  const preview = JSON.stringify([inColumns, understood, rows.map(shown)]);
  expect(tokens.filter((token) => !preview.includes(token))).toEqual([]);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
}

const RUNS = { seed: 22, numRuns: 500 };

function checkLines(lines: string[], fileName: string, shown?): void {
  const some = fc.array(fc.constantFrom(...lines), { minLength: 1, maxLength: 12 });
  const answer = fc.constantFrom(
    {},
    { indented: 'details' },
    { indented: 'wishes' },
    { numbers: 'prices' }
  );
  const readAs = fc.constantFrom(undefined, 'note', 'table');
  fc.assert(
    fc.property(some, answer, readAs, (chosen, answers, form) => {
      const { tokens, fill } = createTokens();
      const text = fill([...chosen, 'W,W,N'].join('\n'));
      expectAllShown(runSteps(parseText(text, fileName, form)), tokens, answers, shown);
    }),
    RUNS
  );
}

const grid = fc.integer({ min: 2, max: 6 }).chain((width) => {
  const row = (cells: string[]) =>
    fc.array(fc.constantFrom(...cells), { minLength: width, maxLength: width });
  return fc
    .tuple(row(HEADINGS), fc.array(row(CELLS), { maxLength: 5 }))
    .map(([header, body]) => [header, ...body, ['W', 'N']]);
});

function checkGrids(parse: (rows: string[][]) => unknown): Promise<void> {
  return fc.assert(
    fc.asyncProperty(grid, async (patterns) => {
      const { tokens, fill } = createTokens();
      expectAllShown(await parse(patterns.map((cells) => cells.map(fill))), tokens);
    }),
    RUNS
  );
}

describe('every word, number and link reaches a wish, an unticked row or Columns', () => {
  test('in a note', () => checkLines(NOTE_LINES, ''));

  test('in a typed table', () => checkLines(SHEET_LINES, 'a.csv'));

  test('in a CSV file', () =>
    checkGrids((rows) => runSteps(parseText(Papa.unparse(rows), 'a.csv'))));

  test('in a Markdown table', () =>
    checkGrids(([header, ...body]) => {
      const lines = [header, header.map(() => '---'), ...body].map(
        (cells) => `| ${cells.join(' | ')} |`
      );
      return runSteps(parseText(lines.join('\n'), 'a.md'));
    }));

  test('in a workbook', () =>
    checkGrids((rows) => {
      const toCell = (cell: string) => {
        const [, text, link] = /^\[(.*)\]\((.*)\)$/.exec(cell) ?? [];
        return link ? { text, link } : Number(cell) || cell || null;
      };
      const workbook = workbookOf({ Sheet: rows.map((cells) => cells.map(toCell)) });
      return readListFile(asReadable(workbook), 'a.xlsx');
    }));
});

test('markup, and any mix of forms, is in the preview as it was written', () =>
  checkLines(
    [...NOTE_LINES, ...HIDDEN_LINES, ...SHEET_LINES, '| W | N |', '|---|---|'],
    '',
    ({ written }) => written
  ));
