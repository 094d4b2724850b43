import type { Steps } from '../../utils/steps';
import { BULLET, TABLE_RULE } from '../text/outline';
import { countHeadings } from './header';
import { readRecords } from './records';

/** Among equals the first wins: a comma is the likeliest to be part of a name or a price. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTERS = 16_000;
const SAMPLE_ROWS = 40;
const FIRST_ROWS = 10;
/** Only a CSV has such lines. People put a space after the comma. */
const QUOTED_CELLS = /^".*",".*$/gm;

export interface Delimiter {
  character: string;
  /** Whether the text is read as a table until the user says otherwise. */
  isTable: boolean;
}

interface Candidate extends Delimiter {
  score: number;
  hasMarkdownTable: boolean;
}

function* tryDelimiter(sample: string, character: string, isCsvFile: boolean): Steps<Candidate> {
  // Records are judged, not lines, because a quoted cell may hold bullets or a Markdown table.
  const rows = (yield* readRecords(sample, character)).slice(0, SAMPLE_ROWS);
  const lines = rows.map(({ cells }) => cells.join(character).trim().slice(0, 1000));
  // A tab that only indents a line does not split it.
  const split = rows.filter(
    ({ cells }) => cells.length > 1 && (isCsvFile || cells.slice(0, -1).join('').trim() !== '')
  );
  const share = split.length / (rows.length || 1);
  const headings = Math.max(0, ...split.slice(0, FIRST_ROWS).map(countHeadings));
  const hasHeader = headings >= 2 && share >= 0.4;
  const isComma = character === ',';
  const mayBeProse = isComma && (sample.match(QUOTED_CELLS)?.length ?? 0) <= rows.length / 2;

  const hasMarkdownTable =
    lines.some((line) => TABLE_RULE.test(line)) && (character === '|' || !hasHeader);
  const isOutline =
    lines.filter((line) => BULLET.test(line) || /^#+ /.test(line)).length > lines.length / 3 &&
    !(hasHeader && split[0] === rows[0]);
  const isTable = isCsvFile
    ? hasHeader || share >= 0.5 || (headings > 0 && split[0] === rows[0])
    : !isOutline && (hasHeader || (!mayBeProse && rows.length > 1 && share > 0.5));
  const score = share && Math.min(headings, 4) + 2 * share + (isComma ? 0 : 0.6);
  return { character, isTable: isTable && !hasMarkdownTable, score, hasMarkdownTable };
}

/** The character between the text's cells. None if no line splits, or its tables are Markdown. */
export function* findDelimiter(text: string, isCsvFile: boolean): Steps<Delimiter | undefined> {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const candidates: Candidate[] = [];
  for (const character of DELIMITERS) {
    candidates.push(yield* tryDelimiter(sample, character, isCsvFile));
  }
  const [best] = candidates.sort((a, b) => +b.isTable - +a.isTable || b.score - a.score);
  return best && best.score > 0 && !best.hasMarkdownTable ? best : undefined;
}
