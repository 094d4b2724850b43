/** Cells of one height in columns, with at most one divider across them. A list has one column. */
export interface Grid {
  /** Of cells and the divider together. */
  count: number;
  columns: number;
  cellHeight: number;
  /** Under each line of cells. */
  gap: number;
  /** -1 with no divider. */
  dividerAt: number;
  dividerHeight: number;
}

const pitchOf = ({ cellHeight, gap }: Grid): number => cellHeight + gap;

const isPastDivider = ({ dividerAt }: Grid, index: number): boolean =>
  dividerAt >= 0 && index > dividerAt;

const dividerTop = (grid: Grid): number => Math.ceil(grid.dividerAt / grid.columns) * pitchOf(grid);

/** Cells start a new line after the divider. */
const placeInRun = (grid: Grid, index: number): number =>
  isPastDivider(grid, index) ? index - grid.dividerAt - 1 : index;

export function columnOf(grid: Grid, index: number): number {
  return placeInRun(grid, index) % grid.columns;
}

export function topOf(grid: Grid, index: number): number {
  if (index === grid.dividerAt) return dividerTop(grid);
  const runTop = isPastDivider(grid, index) ? dividerTop(grid) + grid.dividerHeight : 0;
  return runTop + Math.floor(placeInRun(grid, index) / grid.columns) * pitchOf(grid);
}

export function heightOf(grid: Grid): number {
  const last = grid.count - 1;
  if (last < 0) return 0;
  return topOf(grid, last) + (last === grid.dividerAt ? grid.dividerHeight : pitchOf(grid));
}

/** The first index on the line at that height: 0 above the grid, and `count` below it. */
export function indexAt(grid: Grid, y: number): number {
  if (y >= heightOf(grid)) return grid.count;
  const firstAt = (depth: number): number => Math.floor(depth / pitchOf(grid)) * grid.columns;
  if (y < 0) return 0;
  if (grid.dividerAt < 0 || y < dividerTop(grid)) return firstAt(y);
  const below = y - dividerTop(grid) - grid.dividerHeight;
  return below < 0 ? grid.dividerAt : grid.dividerAt + 1 + firstAt(below);
}

/** The indexes on every line that lies at least partly between two heights. */
export function indexesBetween(grid: Grid, top: number, bottom: number): number[] {
  const indexes = [];
  for (let at = indexAt(grid, top); at < grid.count && topOf(grid, at) < bottom; at += 1) {
    indexes.push(at);
  }
  return indexes;
}
