import fc from 'fast-check';
import { parseText } from '@/domain/import/source';
import { finish, readingOf } from './read';

// W becomes a word and N a number that stand nowhere else in the text.
const NOTE_LINES =
  `W|W W - N|- W W, N €|* [ ] W $N|  - W|  - N €|  - Size: W|  - W for N €|    - W W|  W W|1. [W](https://a.test/W) W
# W|## Notes|## Licence|**W**|W:|Price: N|Link: W|Shop: W|Name: W|Total N|https://a.test/W|W https://a.test/W https://a.test/W
This is W and W for W.|~~W~~ (W)|- W (colour: W, colour: W) N €|- Console: W|||---`.split(/[|\n]/);
const HIDDEN_LINES = ['<!-- W -->', '[W]: https://a.test/W', '![W](https://a.test/W.png)', '```W'];
const SHEET_LINES =
  `Item,Price,Link,Qty|W,N,https://a.test/W,N|W,W,W,W|W|,N|# W,N|W:|Total,N|W,N €,,,W|"W, W",N|`.split(
    '|'
  );

function textOf(lines: string[]): { text: string; tokens: string[] } {
  const tokens: string[] = [];
  const text = lines.join('\n').replace(/\b[WN]\b/g, (kind) => {
    const number = String(300 + tokens.length);
    tokens.push(
      kind === 'N' ? number : `Zq${[...number].map((digit) => 'bcdfghjklm'[+digit]).join('')}`
    );
    return tokens.at(-1);
  });
  return { text, tokens };
}

function checkEvery(lines: string[], fileName: string, shown: (row) => unknown): void {
  const some = fc.array(fc.constantFrom(...lines), { minLength: 1, maxLength: 12 });
  const indented = fc.constantFrom({}, { indented: 'details' }, { indented: 'wishes' });
  fc.assert(
    fc.property(some, indented, (chosen, answers) => {
      const { text, tokens } = textOf([...chosen, 'W,W']);
      const list = finish(parseText(text, fileName));
      const { rows } = readingOf(list, { answers });
      const headings = list.tables.flatMap(({ columns }) => columns.map(({ heading }) => heading));
      // A column that is left out is named under Columns, and its cells are in the row as written.
      const leavesOut = list.tables.some(({ columns }) =>
        columns.some(({ field }) => field === 'skip')
      );
      const preview = JSON.stringify([
        headings,
        rows.map((row) => (leavesOut ? row.written : shown(row))),
      ]);
      expect(tokens.filter((token) => !preview.includes(token))).toEqual([]);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
    { seed: 22, numRuns: 500 }
  );
}

const asStored = ({ fields, reason, written }) => (reason ? written : fields);

test('every word and number of a note reaches a wish’s fields or an unticked row', () =>
  checkEvery(NOTE_LINES, '', asStored));

test('every word and number of a sheet reaches a wish’s fields or an unticked row', () =>
  checkEvery(SHEET_LINES, 'a.csv', asStored));

test('markup, and any mix of forms, is in the preview as it was written', () =>
  checkEvery(
    [...NOTE_LINES, ...HIDDEN_LINES, ...SHEET_LINES, '| W | N |', '|---|---|'],
    '',
    ({ written }) => written
  ));
