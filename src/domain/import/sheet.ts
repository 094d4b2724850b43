// Finds the header and the wishes' rows in a grid of cells.
import { EXPORT_COLUMNS, EXPORT_HEADINGS } from '../export/columns';
import type { Steps } from '../steps';
import { fold } from '../text';
import { isBlank, kindOf } from './cells';
import { guessColumns } from './columns';
import { meaningOf, wholeMeaningOf } from './headings';
import { piecesOf, plainOf } from './markup';
import { commonest, realignerFor } from './realign';
import { isTitle } from './roles';
import type { Row, Skipped, Table } from './types';

const ROWS_ABOVE_HEADER = 15;
const ROWS_TO_COMPARE = 20;
const MOST_COLUMNS = 100;
const SUM =
  /^\W*(?:(?:grand|sub|running|estimated) ?-?)?(?:totals?|totale|totaal|totalt|sum|summe|summa|suma|somme|gesamt(?:summe|preis)?|razem|итого|всего|合計|合计|总计)(?: (?:cost|price|amount|value|items|spent|general))?\W*(?:\(.*\))?$/;
const LONGEST_SUM = 30;
const VALUES = ['link', 'picture', 'money', 'number', 'date'];

const filledCells = ({ cells }: Row): string[] => cells.map((cell) => cell.trim()).filter(Boolean);
const isValue = (cell = ''): boolean => VALUES.includes(kindOf(cell));

export function skippedRow(row: Row, reason: string): Skipped {
  return { line: row.line, text: filledCells(row).join(', '), reason };
}

/** How many of a row's cells are known headings. None, if it holds what only a wish's row does. */
export function headingsIn(row: Row): number {
  const cells = filledCells(row).slice(0, MOST_COLUMNS);
  const whole = cells.filter(wholeMeaningOf).length;
  const values = cells.filter(isValue).length;
  if (values > 0 && whole < 3 * values) return 0;
  return whole + (cells.filter(meaningOf).length - whole) / 2;
}

/** Words above columns of links or numbers are a header in any language. */
function standsOut(row: Row, below: Row[]): boolean {
  if (below.length === 0 || row.cells.some(isValue)) return false;
  return row.cells.some((cell, at) => {
    const column = below
      .map(({ cells }) => cells[at]?.trim() ?? '')
      .filter((each) => !isBlank(each));
    return (
      kindOf(cell) === 'text' &&
      !/^tb[acd]$|^free$/i.test(cell.trim()) &&
      column.length > 0 &&
      column.filter(isValue).length >= 0.8 * column.length
    );
  });
}

/** The index of the header, or -1. */
function findHeader(rows: Row[]): number {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const known = top.map(headingsIn);
  const usual =
    commonest(rows.slice(0, 2 * ROWS_TO_COMPARE).map((row) => filledCells(row).length)) ?? 1;
  const wide = top.findIndex(
    (row) => filledCells(row).length >= Math.min(2, usual) && 2 * filledCells(row).length >= usual
  );
  const most = Math.max(...known);
  const best = known.findIndex((count) => count >= 2 && count >= most / 2);
  // A row of known words far down a list is a wish, unless what stands above it is only a preamble.
  const valuesAbove = top
    .slice(0, Math.max(best, 0))
    .filter((row) => filledCells(row).length > 2 && row.cells.some(isValue));
  if (best >= 0 && (valuesAbove.length < 2 || most >= 3)) return best;
  const row = top[wide];
  if (!row) return -1;
  const below = rows.slice(wide + 1, wide + 1 + ROWS_TO_COMPARE);
  const repeats = row.cells.some(
    (cell, at) => wholeMeaningOf(cell) && below.some(({ cells }) => cells[at] === cell)
  );
  const isKnown = (known[wide] ?? 0) >= Math.max(1, filledCells(row).length / 3) && !repeats;
  return isKnown || standsOut(row, below) ? wide : -1;
}

function isSum({ cells }: Row): boolean {
  const label = cells.find((cell) => cell.trim() !== '' && !/^\W*\d/.test(cell)) ?? '';
  return (
    label.length <= LONGEST_SUM &&
    SUM.test(fold(label)) &&
    !cells.some((cell) => cell.includes('://'))
  );
}

/** The name in a row such as "## Books", "BOOKS" or "Books:" that heads the rows below it. */
function sectionIn(row: Row, rowsAreFull: boolean): string | undefined {
  const [only = '', other] = filledCells(row);
  if (other !== undefined) return undefined;
  const isMarked =
    /^(#+ |\/\/|[-=*]{2})|:$/.test(only) || (rowsAreFull && /^[\p{Lu} &]{4,}$/u.test(only));
  return isMarked ? only.replace(/^[#/\-=*\s]+|[-=*:\s]+$/g, '') : undefined;
}

const isExportHeader = ({ cells }: Row): boolean =>
  cells.join() === Object.values(EXPORT_HEADINGS).join();

function* tableOf(
  header: Row | undefined,
  body: Row[],
  delimiter: string,
  skipped: Skipped[]
): Steps<Table> {
  const width =
    header?.cells.length ??
    commonest(
      body
        .slice(0, 200)
        .map(({ cells }) => cells.length)
        .filter((count) => count > 1)
    ) ??
    1;
  let headings = Array.from({ length: width }, (_, at) => {
    const cell = header?.cells[at]?.trim().slice(0, 200) ?? '';
    return /[*[<`]|^_/.test(cell) ? piecesOf(plainOf(cell).text).join(' ') : cell;
  });
  // Data tools leave the column of row numbers out of the header.
  if (
    header &&
    body.length > 1 &&
    body.every(({ cells }) => cells.length === width + 1 && /^\d+$/.test(cells[0] ?? '')) &&
    meaningOf(headings[0] ?? '')?.field !== 'skip'
  ) {
    headings = ['', ...headings];
  }
  const isRagged = delimiter === ',' && body.some(({ cells }) => cells.length > headings.length);
  const realign = isRagged ? realignerFor(headings, body, delimiter) : undefined;
  const rowsAreFull =
    (commonest(body.slice(0, 200).map((row) => filledCells(row).length)) ?? 0) > 2;

  const rows: Row[] = [];
  let section: string | undefined;
  let widest = headings.length;
  for (const row of body) {
    yield;
    const heads =
      row.cells[0]?.trim() && row.cells[1]?.trim() ? undefined : sectionIn(row, rowsAreFull);
    const skip = (reason: string): number => skipped.push(skippedRow(row, reason));
    if (heads !== undefined) section = heads;
    else if (row.cells[0]?.startsWith('# ')) skip('A comment');
    else if (isSum(row)) skip('A sum');
    else {
      const cells = realign?.(row.cells) ?? row.cells;
      widest = Math.max(widest, cells.length);
      rows.push({ line: row.line, cells, section: section ?? row.section });
    }
  }
  const all = Array.from({ length: Math.min(widest, MOST_COLUMNS) }, (_, at) => headings[at] ?? '');
  return { kind: 'sheet', columns: yield* guessColumns(all, rows), rows };
}

/** One table for each header in the grid. With `headed`, the first row is known to be one. */
export function* tablesOfGrid(
  grid: Row[],
  delimiter: string,
  skipped: Skipped[],
  headed = false
): Steps<Table[]> {
  const [first] = grid;
  if (!first) return [];
  if (isExportHeader(first)) {
    const columns = EXPORT_COLUMNS.map((column) => ({
      heading: EXPORT_HEADINGS[column],
      field: column === 'updatedAt' ? ('skip' as const) : column,
    }));
    return [{ kind: 'export', columns, rows: grid.slice(1) }];
  }
  const at =
    headed && !first.cells.some((cell) => cell.includes('://') || kindOf(cell) === 'money')
      ? 0
      : findHeader(grid);
  const [title = '', more] = filledCells(first);
  const hasTitle =
    at < 0 &&
    more === undefined &&
    !isValue(title) &&
    (isTitle(title) || (grid[1]?.line ?? 0) > first.line + 1);
  for (const row of grid.slice(0, hasTitle ? 1 : Math.max(at, 0))) {
    skipped.push(skippedRow(row, 'Stands above the list'));
  }

  const parts = [{ header: grid[at], body: [] as Row[] }];
  for (let next = hasTitle ? 1 : at + 1; next < grid.length; next += 1) {
    const row = grid[next] as Row;
    const above = grid[next - 1];
    const part = parts[parts.length - 1] as (typeof parts)[number];
    if (row.cells[0] === part.header?.cells[0] && row.cells.join() === part.header?.cells.join()) {
      // The line above a repeated header is the next part's title.
      const last = part.body.at(-1);
      if (last && filledCells(last).length === 1 && row.cells.length > 1)
        last.cells = [`${filledCells(last)[0]}:`];
      continue;
    }
    const followsGap = above !== undefined && (row.line > above.line + 1 || !above.cells[1]);
    if (
      followsGap &&
      !/\d/.test(row.cells.join()) &&
      filledCells(row).filter(wholeMeaningOf).length >= Math.max(2, 0.6 * filledCells(row).length)
    )
      parts.push({ header: row, body: [] });
    else part.body.push(row);
    yield;
  }
  const tables = [];
  for (const { header, body } of parts)
    tables.push(yield* tableOf(header, body, delimiter, skipped));
  return tables;
}
