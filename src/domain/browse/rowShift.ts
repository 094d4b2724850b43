import { cellTop, indexesBetween, type Grid } from './grid';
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

/**
 * How far a change to the wishes has moved the rows that were on screen, from index `first` down.
 * The first row that did not change itself decides.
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
  return 0;
}
