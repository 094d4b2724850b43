import type { Steps } from '../../steps';
import { BULLET, TABLE_RULE } from '../text/outline';
import { headingsIn, isValue } from './header';
import { readRecords } from './records';
import { commonest } from './rows';

/** Among equals the first wins: a comma is the likeliest to be part of a name or a price. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 40;
const SAMPLE_CHARACTERS = 30_000;
/** As in "Lampe, 18,75 €": where one comma is part of a price, the line is a note's. */
const COMMA_IN_PRICE = /, [^\d,]{0,4}[\d.]+,\d{2,3}\b|\d,\d{2,3} ?\p{Sc}(?!\d)/u;

/** The one comma of "Lamp - $1,299" or of a link separates nothing. */
function holdsValue(cells: string[], delimiter: string): boolean {
  const isInside =
    delimiter === ',' && cells.length === 2 && /\d,\d{2,3}\b|^http\S*,\S/.test(cells.join());
  return !isInside && cells.some(isValue);
}

/** How well the sample falls into columns at this delimiter. Zero where it is no table. */
function* tableScore(sample: string, delimiter: string, namedTable: boolean): Steps<number> {
  const rows = yield* readRecords(sample, delimiter);
  const split = rows.filter(
    ({ cells }) => cells.length > 1 && (namedTable || cells.slice(0, -1).join('').trim() !== '')
  );
  if (split.length === 0) return 0;
  const width = commonest(split.map(({ cells }) => cells.length)) ?? 0;
  const even = split.filter(({ cells }) => cells.length === width).length / rows.length;
  const share = split.length / rows.length;
  const headings = Math.max(...split.slice(0, 10).map(headingsIn));
  yield;
  const valued = split.filter(({ cells }) => holdsValue(cells, delimiter)).length / rows.length;

  const isHeaded = headings >= 2 && share >= 0.4;
  const isNamed = namedTable && (share >= 0.5 || (headings > 0 && split[0] === rows[0]));
  // Prose has commas too, so those need a price or a link between them, or three even columns.
  const isRegular =
    delimiter !== ',' || valued >= 0.6 || (even === 1 && width > 2 && rows.length > 2);
  const withCents = split.filter(
    ({ cells }) => cells.length < 5 && COMMA_IN_PRICE.test(cells.join())
  );
  const isNote = delimiter === ',' && !sample.includes('"') && 2 * withCents.length > rows.length;
  const isTable =
    isHeaded || (!isNote && (isNamed || (rows.length > 1 && share >= 0.75 && isRegular)));
  return isTable
    ? Math.min(headings, 4) + even + share + valued / 2 + (delimiter === ',' ? 0 : 0.6)
    : 0;
}

/** The character between a table's cells, or none for running text and Markdown. */
export function* findDelimiter(text: string, namedTable: boolean): Steps<string | undefined> {
  const lines = text
    .slice(0, SAMPLE_CHARACTERS)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(0, SAMPLE_LINES)
    .map((line) => line.slice(0, SAMPLE_CHARACTERS / 10));
  if (lines.some((line) => TABLE_RULE.test(line))) return undefined;
  const marked = lines.filter((line) => BULLET.test(line.trim()) || /^#+ /.test(line)).length;
  const [first] = yield* readRecords(lines[0] ?? '', ',');
  if (!namedTable && marked > lines.length / 3 && !(first && headingsIn(first) >= 2))
    return undefined;

  let best = { delimiter: undefined as string | undefined, score: 0 };
  for (const delimiter of DELIMITERS) {
    const score = yield* tableScore(lines.join('\n'), delimiter, namedTable);
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}
