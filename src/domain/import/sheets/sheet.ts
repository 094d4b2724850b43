// Cuts a grid of cells into tables, and marks the rows that seem to be no wishes.
import { EXPORT_COLUMNS, EXPORT_HEADINGS } from '../../export/columns';
import type { Steps } from '../../utils/steps';
import { fold } from '../../text/text';
import { checkLimit, LIST_LIMITS } from '../intake';
import { isSumLabel, isTitle } from '../text/wording';
import type { ColumnField, ListRow, ListTable } from '../types';
import { headingStrength, matchHeading, matchWholeHeading } from '../values/headings';
import { splitAtCuts, stripMarkup } from '../values/markup';
import { guessColumns } from './columns';
import { findHeader, countHeadings, isLaterHeader, isValue } from './header';
import { joinSplitPrice, realignCells } from './realign';
import { mostCommon, filledCells, hasLink, REASONS, sampleRows, rowText } from './rows';
import { splitSideBySide } from './sideBySide';

const COMMENT = /^(# |```)/;
const TOO_WIDE = 'It has more cells than its table has columns';
const LONGEST_HEADING = 200;
/** A header with more of the app's own headings than this is an export's. */
const HEADINGS_OF_AN_EXPORT = 12;
const EXPORTED = new Map<string, ColumnField>(
  EXPORT_COLUMNS.map((key) => [fold(EXPORT_HEADINGS[key]), key === 'updatedAt' ? 'skip' : key])
);

interface Part {
  header?: ListRow;
  body: ListRow[];
}

/** An unticked row, such as a title, whose text belongs to no column. */
function aside(row: ListRow, reason: string): ListRow {
  return { line: row.line, cells: [], written: rowText(row), reason };
}

const plainHeading = (cell: string): string =>
  /[*[<`]|^_/.test(cell) ? splitAtCuts(stripMarkup(cell).text).join(' ') : cell;

/** The name in a row such as "## Books", "BOOKS", "Books:" or "Room: Hall" that heads those below. */
function readSectionName(row: ListRow, priceAt: number, byCapitals: boolean): string | undefined {
  const words = row.cells[priceAt]?.trim() === '' && row.cells.find((cell) => /\p{L}/u.test(cell));
  const heading =
    words && words.length <= LONGEST_HEADING && !hasLink(row) ? plainHeading(words) : words;
  const [, label = '', named] = /^\s*(\p{L}+):\s(.+)/u.exec(heading || '') ?? [];
  if (named && matchWholeHeading(label)?.field === 'category') return named;
  if (row.cells[0] && row.cells[1]) return undefined;
  const [first = '', other] = filledCells(row);
  if (other || first.length > LONGEST_HEADING) return undefined;
  const isMarked =
    /^(#+ (?!.*:.)|[-=*]{2})|:$/.test(first) || (byCapitals && /^[\p{Lu} &]{4,}$/u.test(first));
  return isMarked ? first.replace(/^[-#=*\s]+|[-=*:\s]+$/g, '') : undefined;
}

function reasonIfSum(row: ListRow): string | undefined {
  if (hasLink(row)) return undefined;
  const label = row.cells.find((cell) => cell.trim() !== '' && !/^\W*\d/.test(cell)) ?? '';
  return isSumLabel(label) ? REASONS.sum : undefined;
}

/** With no header, an empty heading for each column. */
function readHeadings({ header, body }: Part): string[] {
  if (!header) {
    const widths = sampleRows(body).map(({ cells }) => cells.length);
    return Array<string>(mostCommon(widths.filter((width) => width > 1)) ?? 1).fill('');
  }
  return header.cells.map((cell) => cell.trim().slice(0, LONGEST_HEADING)).map(plainHeading);
}

function* buildTable(part: Part, mayBeRagged: boolean): Steps<ListTable> {
  const { header } = part;
  // With no header the rows give the width, so a split price must be joined before that is counted.
  const body =
    mayBeRagged && !header
      ? part.body.map((row) => ({ ...row, cells: joinSplitPrice(row.cells) }))
      : part.body;
  const headings = readHeadings({ header, body }).slice(0, LIST_LIMITS.columns);
  const exported = headings.map((heading) => EXPORTED.get(fold(heading)));
  const isExport = new Set(exported).size > HEADINGS_OF_AN_EXPORT;
  const exportedNameAt = exported.indexOf('name');

  // A header of unknown words may be the first wish.
  const inDoubt = header && (body.length === 0 || countHeadings(header) === 0);
  const rows: ListRow[] = inDoubt ? [{ ...header, reason: REASONS.header }] : [];
  const priceStrengths = headings.map((heading) =>
    matchHeading(heading)?.field === 'price' ? headingStrength(heading) : 0
  );
  const priceAt = priceStrengths.indexOf(Math.max(1, ...priceStrengths));
  let section: string | undefined;
  const width = headings.length;
  let widest = width;
  for (const row of body) {
    yield;
    const cells = mayBeRagged && !isExport ? realignCells(row.cells, width, priceAt) : row.cells;
    widest = Math.max(widest, Math.min(cells.length, LIST_LIMITS.columns));
    // Capitals mark sections only where the table opens with one.
    const heads = isExport
      ? undefined
      : readSectionName(row, priceAt, width > 2 && (row === body[0] || !!section));
    section = heads ?? section;
    if (row.reason || (isExport && cells[exportedNameAt])) rows.push(row);
    else if (heads !== undefined) rows.push(aside(row, REASONS.heading));
    else {
      const reason = COMMENT.test(cells[0] ?? '') ? REASONS.remark : reasonIfSum(row);
      const isTooWide = (header || mayBeRagged) && row.cells.length > width && row.cells.at(-1);
      const remark = isTooWide ? TOO_WIDE : undefined;
      const sections = section ? [...(row.sections ?? []), section] : row.sections;
      rows.push({ line: row.line, cells, sections, reason, remark });
    }
  }
  const all = Array.from({ length: widest }, (_, at) => headings[at] ?? '');
  const wishes = rows.filter(({ reason }) => !reason);
  const columns = isExport
    ? all.map((heading, at) => ({ heading, field: exported[at] ?? 'extra' }))
    : yield* guessColumns(all, wishes);
  return { kind: isExport ? 'export' : 'sheet', columns, rows };
}

function opensWithTitle([first, second]: ListRow[]): boolean {
  if (!first || filledCells(first)[1] || first.cells.some(isValue)) return false;
  return (second?.line ?? 0) > first.line + 1 || isTitle(rowText(first));
}

/** One table for each header from the one at index `at` down. */
function* stackedTables(grid: ListRow[], at: number, origin: string): Steps<ListTable[]> {
  const above = grid.slice(0, at >= 0 ? at : Number(opensWithTitle(grid))).map((row, index) => {
    const isAlone = index === 0 && !filledCells(row)[1] && !COMMENT.test(row.cells[0] ?? '');
    if (row.sections?.at(-1) === rowText(row)) return aside(row, REASONS.heading);
    return aside(row, isAlone ? REASONS.title : REASONS.remark);
  });

  let part: Part = { header: grid[at], body: [] };
  const parts = [part];
  for (const [index, row] of grid.entries()) {
    yield;
    if (
      row.cells.length > LIST_LIMITS.columns &&
      row.cells.slice(LIST_LIMITS.columns).join('').trim()
    )
      checkLimit('columns', row.cells.length);
    if (index <= at || index < above.length) continue;
    if (isLaterHeader(row)) {
      // A lone cell above a header is its table's title.
      const last = part.body.at(-1);
      const title = last && !filledCells(last)[1] && part.body.pop();
      const body = title ? [{ line: title.line, cells: [`${rowText(title)}:`] }] : [];
      parts.push((part = { header: row, body }));
    } else part.body.push(row);
  }
  const tables = [];
  for (const each of parts) tables.push(yield* buildTable(each, origin === ','));
  tables[0]?.rows.unshift(...above);
  return tables;
}

/** The tables of a grid. `origin` is its delimiter, or the kind of file. */
export function* gridToTables(grid: ListRow[], origin: string): Steps<ListTable[]> {
  const opensWithWish = /:\/\/|\p{Sc} ?\d|\d ?\p{Sc}/u.test(grid[0]?.cells.join() ?? '');
  const at = origin === 'markdown' && !opensWithWish ? 0 : findHeader(grid);
  const header = grid[at];
  const isNarrow = header && header.cells.length <= LIST_LIMITS.columns;
  const sides = isNarrow ? splitSideBySide(grid, header) : [];
  if (sides.length === 0) return yield* stackedTables(grid, at, origin);
  const tables: ListTable[] = [];
  for (const side of sides) {
    const headerAt = side.findIndex(({ line }) => line === header?.line);
    tables.push(...(yield* stackedTables(side, headerAt, origin)));
  }
  return tables;
}
