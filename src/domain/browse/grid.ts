/** The sizes of a layout. A list has one column. */
export interface GridShape {
  columns: number;
  cellHeight: number;
  /** Under each line of cells. */
  gap: number;
  dividerHeight: number;
}

/** A run of cells, which starts a new line. Each but the first stands under a divider. */
interface Section {
  /** The index of its first cell. Its divider is the one before. */
  first: number;
  /** Of that cell. */
  top: number;
}

/** Cells of one height in columns, with dividers across them. */
export interface Grid extends GridShape {
  /** Of cells and dividers together. */
  count: number;
  height: number;
  sections: Section[];
}

const rowPitch = ({ cellHeight, gap }: GridShape): number => cellHeight + gap;

/** `dividers` are their indexes, rising. */
export function layOut(shape: GridShape, count: number, dividers: readonly number[]): Grid {
  const sectionBottom = ({ first, top }: Section, end: number): number =>
    top + Math.ceil((end - first) / shape.columns) * rowPitch(shape);
  let last: Section = { first: 0, top: 0 };
  const sections = [last];
  for (const divider of dividers) {
    last = { first: divider + 1, top: sectionBottom(last, divider) + shape.dividerHeight };
    sections.push(last);
  }
  return { ...shape, count, height: sectionBottom(last, count), sections };
}

/** The last section whose `edge` is at most that value. */
function sectionAt({ sections }: Grid, edge: keyof Section, value: number): Section {
  let low = 0;
  for (let high = sections.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if ((sections[middle] as Section)[edge] <= value) low = middle;
    else high = middle - 1;
  }
  return sections[low] as Section;
}

export function cellColumn(grid: Grid, index: number): number {
  return (index - sectionAt(grid, 'first', index).first) % grid.columns;
}

export function cellTop(grid: Grid, index: number): number {
  const { first, top } = sectionAt(grid, 'first', index + 1);
  if (index < first) return top - grid.dividerHeight;
  return top + Math.floor((index - first) / grid.columns) * rowPitch(grid);
}

/** The first index on the line at that height: 0 above the grid, and `count` below it. */
export function indexAt(grid: Grid, y: number): number {
  if (y >= grid.height) return grid.count;
  if (y < 0) return 0;
  const { first, top } = sectionAt(grid, 'top', y + grid.dividerHeight);
  return y < top ? first - 1 : first + Math.floor((y - top) / rowPitch(grid)) * grid.columns;
}

/** The indexes on every line that lies at least partly between two heights. */
export function indexesBetween(grid: Grid, top: number, bottom: number): number[] {
  const indexes = [];
  for (let at = indexAt(grid, top); at < grid.count && cellTop(grid, at) < bottom; at += 1) {
    indexes.push(at);
  }
  return indexes;
}
