import type { ListRow } from '../types';
import { classifyCell, isPlaceholder } from '../values/cells';
import { matchHeading, matchWholeHeading } from '../values/headings';
import { mostCommon, filledCells } from './rows';

const ROWS_ABOVE_HEADER = 15;
const ROWS_TO_COMPARE = 20;
const MOST_CELLS = 100;
const VALUES = ['link', 'picture', 'money', 'number', 'date'];

export const isValue = (cell = ''): boolean => VALUES.includes(classifyCell(cell));

/** How many of a row's cells are known headings. None, if it holds what only a wish's row does. */
export function countHeadings(row: ListRow): number {
  const cells = filledCells(row).slice(0, MOST_CELLS);
  const whole = cells.filter(matchWholeHeading).length;
  if (whole === 0 || whole < 3 * cells.filter(isValue).length) return 0;
  // One that only holds a known word, such as "Amazon link", counts half.
  return (whole + cells.filter(matchHeading).length) / 2;
}

/** Words above a column of links or numbers are a header in any language. */
function looksLikeHeader(row: ListRow, below: ListRow[]): boolean {
  if (row.cells.some((cell) => isValue(cell) || isPlaceholder(cell.trim()))) return false;
  return row.cells.some((cell, at) => {
    const column = below.map(({ cells }) => cells[at] ?? '');
    const filled = column.filter((each) => classifyCell(each) !== 'empty').length;
    return classifyCell(cell) === 'text' && column.filter(isValue).length > 0.75 * filled;
  });
}

/** The index of the header, or -1. */
export function findHeader(rows: ListRow[]): number {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const counts = top.map(countHeadings);
  const least = Math.max(2, Math.max(...counts) / 2);
  const widths = rows.slice(0, 2 * ROWS_TO_COMPARE).map((row) => filledCells(row).length);
  // Of two rows of headings, the one that names more columns is the header.
  const beatsNext = (at: number): boolean =>
    ((counts[at] ?? 0) - (counts[at + 1] ?? 0) || (widths[at] ?? 0) - (widths[at + 1] ?? 0)) >= 0;
  const known = counts.findIndex((count, at) => count >= least && beatsNext(at));
  if (known >= 0) return known;

  // Otherwise only the first row that is about as full as the rest can be one.
  const usual = mostCommon(widths) ?? 1;
  const at = widths.findIndex((width) => width >= Math.max(Math.min(2, usual), usual / 2));
  const row = top[at];
  if (!row) return -1;
  const below = rows.slice(at + 1, at + 1 + ROWS_TO_COMPARE);
  const isKnown = countHeadings(row) >= Math.max(1, filledCells(row).length / 2);
  return isKnown || looksLikeHeader(row, below) ? at : -1;
}

/** A further table's header, or the first one again. */
export function isLaterHeader(row: ListRow): boolean {
  if (/\d/.test(row.cells.join())) return false;
  const cells = filledCells(row).slice(0, MOST_CELLS);
  const fields = new Set(cells.flatMap((cell) => matchWholeHeading(cell)?.field ?? []));
  const least = fields.has('price') || fields.has('url') ? 2 : 3;
  return fields.size >= Math.max(least, cells.length / 2);
}
