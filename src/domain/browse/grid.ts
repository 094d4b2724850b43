/** The sizes of a layout. A list has one column. */
export interface GridShape {
  columns: number;
  cellHeight: number;
  /** Under each line of cells. */
  gap: number;
  headingHeight: number;
}

/** A run of cells, which starts a new line. Each but the first stands under a heading. */
interface Block {
  /** The index of its first cell. Its heading has the index before. */
  first: number;
  /** The top of its first line, and the bottom of its last. */
  top: number;
  bottom: number;
}

/** Cells of one height in columns, with headings across them. */
export interface Grid extends GridShape {
  /** Of cells and headings together. */
  count: number;
  height: number;
  blocks: Block[];
}

const linePitch = ({ cellHeight, gap }: GridShape): number => cellHeight + gap;

/** `headings` are their indexes, in rising order. */
export function layOut(shape: GridShape, count: number, headings: readonly number[]): Grid {
  const pitch = linePitch(shape);
  const blocks: Block[] = [];
  let [first, top, bottom] = [0, 0, 0];
  for (let at = 0; at <= headings.length; at += 1) {
    const end = headings[at] ?? count;
    bottom = top + Math.ceil((end - first) / shape.columns) * pitch;
    blocks.push({ first, top, bottom });
    first = end + 1;
    top = bottom + shape.headingHeight;
  }
  return { ...shape, count, height: bottom, blocks };
}

/** The last block whose `edge` is at most that value. */
function findBlock({ blocks }: Grid, edge: keyof Block, value: number): Block {
  let low = 0;
  for (let high = blocks.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if ((blocks[middle] as Block)[edge] <= value) low = middle;
    else high = middle - 1;
  }
  return blocks[low] as Block;
}

/** The block that a cell is in, or that a heading stands over. */
const blockAround = (grid: Grid, index: number): Block => findBlock(grid, 'first', index + 1);

export function cellColumn(grid: Grid, index: number): number {
  return (index - blockAround(grid, index).first) % grid.columns;
}

export function cellTop(grid: Grid, index: number): number {
  const { first, top } = blockAround(grid, index);
  if (index < first) return top - grid.headingHeight;
  return top + Math.floor((index - first) / grid.columns) * linePitch(grid);
}

/** The index of the heading over a cell, if it has one. A heading gives its own. */
export function headingIndex(grid: Grid, index: number): number | null {
  const { first } = blockAround(grid, index);
  return first === 0 ? null : first - 1;
}

/** Where the section of a cell or a heading ends. */
export function sectionBottom(grid: Grid, index: number): number {
  return blockAround(grid, index).bottom;
}

/** The first index on the line at that height: 0 above the grid, and `count` below it. */
export function indexAt(grid: Grid, y: number): number {
  if (y >= grid.height) return grid.count;
  if (y < 0) return 0;
  const { first, top } = findBlock(grid, 'top', y + grid.headingHeight);
  return y < top ? first - 1 : first + Math.floor((y - top) / linePitch(grid)) * grid.columns;
}

/** The indexes on every line that lies at least partly between two heights. */
export function indexesBetween(grid: Grid, top: number, bottom: number): number[] {
  const indexes = [];
  for (let at = indexAt(grid, top); at < grid.count && cellTop(grid, at) < bottom; at += 1) {
    indexes.push(at);
  }
  return indexes;
}

/** How far to scroll the grid so that an index is the first in view, below its sticky heading. */
export function scrollOffsetFor(grid: Grid, index: number): number {
  const heading = headingIndex(grid, index);
  const clearance = heading === null ? grid.gap / 2 : heading === index ? 0 : grid.headingHeight;
  return cellTop(grid, index) - clearance;
}

/** The first index in view when the grid is scrolled that far. A sticky heading hides some cells. */
export function firstVisibleIndex(grid: Grid, offset: number): number {
  const edge = offset + grid.gap + 1;
  const index = indexAt(grid, edge);
  const heading = headingIndex(grid, index);
  const isCovered = heading !== null && heading !== index;
  return Math.min(isCovered ? indexAt(grid, edge + grid.headingHeight) : index, grid.count - 1);
}
