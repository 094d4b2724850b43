import type { ListRow } from '../types';
import { isBlank, cellKindOf } from '../values/cells';
import { meaningOf, wholeMeaningOf } from '../values/headings';
import { commonest, filledCells } from './rows';

const ROWS_ABOVE_HEADER = 15;
const ROWS_TO_COMPARE = 20;
const MOST_CELLS = 100;
const VALUES = ['link', 'picture', 'money', 'number', 'date'];
const STANDS_FOR_PRICE = /^\s*(tb[acd]|free|unknown|varies)\s*$/i;

export const isValue = (cell = ''): boolean => VALUES.includes(cellKindOf(cell));

/** How many of a row's cells are known headings. None, if it holds what only a wish's row does. */
export function headingsIn(row: ListRow): number {
  const cells = filledCells(row).slice(0, MOST_CELLS);
  const whole = cells.filter(wholeMeaningOf).length;
  if (whole === 0 || whole < 3 * cells.filter(isValue).length) return 0;
  // One that only holds a known word, such as "Amazon link", counts half.
  return (whole + cells.filter(meaningOf).length) / 2;
}

/** Words above a column of links or numbers are a header in any language. */
function standsOut(row: ListRow, below: ListRow[]): boolean {
  if (row.cells.some(isValue)) return false;
  return row.cells.some((cell, at) => {
    if (cellKindOf(cell) !== 'text' || STANDS_FOR_PRICE.test(cell)) return false;
    const column = below
      .map(({ cells }) => cells[at]?.trim() ?? '')
      .filter((each) => !isBlank(each));
    return column.length > 0 && column.filter(isValue).length >= 0.8 * column.length;
  });
}

/** The first row of several known headings, unless wishes stand above it. */
function findKnownHeader(top: ListRow[]): number {
  const known = top.map(headingsIn);
  const most = Math.max(...known);
  const at = known.findIndex((count, row) => count >= Math.max(2, most / 2, known[row + 1] ?? 0));
  const wishesAbove = top
    .slice(0, Math.max(at, 0))
    .filter((row) => filledCells(row).length > 2 && row.cells.some(isValue));
  return wishesAbove.length < 2 || most >= 3 ? at : -1;
}

/** The index of the header, or -1. */
export function findHeader(rows: ListRow[]): number {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const known = findKnownHeader(top);
  if (known >= 0) return known;

  // Otherwise only the first row that is about as full as the rest can be one.
  const widths = rows.slice(0, 2 * ROWS_TO_COMPARE).map((row) => filledCells(row).length);
  const usual = commonest(widths) ?? 1;
  const at = widths.findIndex((width) => width >= Math.max(Math.min(2, usual), usual / 2));
  const row = top[at];
  if (!row) return -1;
  const below = rows.slice(at + 1, at + 1 + ROWS_TO_COMPARE);
  // "Book" is a category where the rows below have it too.
  const repeats = row.cells.some(
    (cell, column) => wholeMeaningOf(cell) && below.some(({ cells }) => cells[column] === cell)
  );
  const isKnown = !repeats && headingsIn(row) >= Math.max(1, filledCells(row).length / 3);
  return isKnown || standsOut(row, below) ? at : -1;
}

/** A further table's header: after a gap or a title, and mostly of known headings. */
export function isLaterHeader(row: ListRow, above: ListRow): boolean {
  const followsGap = row.line > above.line + 1 || !above.cells[1];
  if (!followsGap || /\d/.test(row.cells.join())) return false;
  const cells = filledCells(row);
  return cells.filter(wholeMeaningOf).length >= Math.max(2, 0.6 * cells.length);
}
