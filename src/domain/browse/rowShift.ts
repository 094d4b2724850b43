import { cellTop, indexesBetween, scrollOffsetFor, type Grid } from './grid';
import { isSection, type ViewRow } from './sections';

interface LaidOutRows {
  rows: readonly ViewRow[];
  grid: Grid;
}

/** An edited wish is a new object, so it is not found: it may have been sorted far away. */
function findUnchanged(rows: readonly ViewRow[], row: ViewRow, formerIndex: number): number {
  if (!isSection(row)) return rows.indexOf(row);
  return rows[formerIndex]?.id === row.id ? formerIndex : rows.findIndex(({ id }) => id === row.id);
}

/** The new index of the first row from `from` on that did not change, or -1. */
function findNextUnchanged(before: LaidOutRows, after: LaidOutRows, from: number): number {
  const identify = (row: ViewRow): ViewRow | string => (isSection(row) ? row.id : row);
  const kept = new Set(after.rows.map(identify));
  const next = before.rows.slice(from).find((row) => kept.has(identify(row)));
  return next ? findUnchanged(after.rows, next, from) : -1;
}

/**
 * How far a change to the wishes has moved the rows that were on screen, from index `first` down.
 * The first row that did not change itself decides. If they all changed, the view stays where it is,
 * unless the rows that followed them have moved up past it.
 */
export function measureRowShift(
  before: LaidOutRows,
  after: LaidOutRows,
  first: number,
  viewport: number
): number {
  const top = cellTop(before.grid, first);
  for (const index of indexesBetween(before.grid, top, top + viewport)) {
    const now = findUnchanged(after.rows, before.rows[index] as ViewRow, index);
    if (now >= 0) return cellTop(after.grid, now) - cellTop(before.grid, index);
  }
  const next = findNextUnchanged(before, after, first);
  return next < 0
    ? 0
    : Math.min(scrollOffsetFor(after.grid, next) - scrollOffsetFor(before.grid, first), 0);
}
