import type { Steps } from '../../utils/steps';
import { BULLET, TABLE_RULE } from '../text/outline';
import { countHeadings, isValue } from './header';
import { readRecords } from './records';

/** Among equals the first wins: a comma is the likeliest to be part of a name or a price. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 40;
const SAMPLE_CHARACTERS = 30_000;
/** As in "Lampe, 18,75 €": where one comma is part of a price, the line is a note's. */
const COMMA_IN_PRICE = /, [^\d,]{0,4}[\d.]+,\d{2,3}\b|\d,\d{2,3} ?\p{Sc}(?!\d)/u;

/** The one comma of "Lamp - $1,299" or of a link separates nothing. */
const LONE_COMMA = /^[^,]*\d,\d{2,3}\b[^,]*$|^http[^,]*,[^\s,]+$/;

/** How well the sample falls into columns at this delimiter. Zero where it is no table. */
function* tableScore(sample: string, delimiter: string, namedTable: boolean): Steps<number> {
  const rows = yield* readRecords(sample, delimiter);
  const split = rows.filter(
    ({ cells }) => cells.length > 1 && (namedTable || cells.slice(0, -1).join('').trim() !== '')
  );
  const shareThat = (test: (line: string, cells: string[]) => boolean): number =>
    split.filter(({ cells }) => test(cells.join(delimiter), cells)).length / rows.length;
  const share = split.length / rows.length;
  const headings = Math.max(0, ...split.slice(0, 10).map(countHeadings));
  yield;
  const valued = shareThat((line, cells) => !LONE_COMMA.test(line) && cells.some(isValue));
  const isComma = delimiter === ',';
  const score = Math.min(headings, 4) + 2 * share + valued / 2 + (isComma ? 0 : 0.6);
  if (headings >= 2 && share >= 0.4) return score;

  const withCents = shareThat((line, cells) => cells.length < 5 && COMMA_IN_PRICE.test(line));
  if (isComma && withCents > 0.5 && !sample.includes('"')) return 0;
  const isNamed = namedTable && (share >= 0.5 || (headings > 0 && split[0] === rows[0]));
  // Prose has commas too, so those need a price or a link between them.
  return isNamed || (rows.length > 1 && share >= 0.75 && (!isComma || valued >= 0.6)) ? score : 0;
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
  if (!namedTable && marked > lines.length / 3) return undefined;

  let best = { delimiter: undefined as string | undefined, score: 0 };
  for (const delimiter of DELIMITERS) {
    const score = yield* tableScore(lines.join('\n'), delimiter, namedTable);
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}
