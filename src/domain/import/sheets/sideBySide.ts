// People keep two or more lists next to each other on one sheet, under one row of headings.
import type { ListRow } from '../types';
import { matchHeading } from '../values/headings';
import { filledCells } from './rows';

/** The columns at which the tables begin. */
function findStarts(headings: string[]): number[] {
  const fields = headings.map((heading) => matchHeading(heading)?.field);
  const isTable = (start: number, end?: number): boolean => {
    const own = fields.slice(start, end).filter((_, at) => headings[start + at]);
    // "Shop, Price" beside "Item, Price" is a second offer, and no second list.
    return own.includes('price') && (own.includes('name') || own.slice(0, 2).includes(undefined));
  };
  const first = headings.find(Boolean);
  // Tables side by side call their prices the same. "Price" and "Total" belong to one table.
  const prices = headings.filter((_, at) => fields[at] === 'price');
  if (new Set(prices).size === prices.length) return [];
  const whereRepeated = headings.flatMap((heading, at) => (heading === first ? at : []));
  const afterGaps = headings.flatMap((heading, at) => (heading && !headings[at - 1] ? at : []));
  const fits = (starts: number[]): boolean =>
    starts.length > 1 && starts.every((start, at) => isTable(start, starts[at + 1]));
  return [whereRepeated, afterGaps].find(fits) ?? [];
}

/** A grid for each of the tables that stand side by side. Empty if the header has only one. */
export function splitSideBySide(grid: ListRow[], header: ListRow): ListRow[][] {
  const starts = findStarts(header.cells.map((cell) => cell.trim()));
  const above = grid[grid.indexOf(header) - 1];
  const hasTitles = starts.every((start) => above?.cells[start]?.trim());
  return starts.map((start, at) => {
    const headings = header.cells.slice(start, starts[at + 1]).map((cell) => cell.trim());
    const hasNameHeading = headings.some((heading) => matchHeading(heading)?.field === 'name');
    const title = hasTitles ? above?.cells[start]?.trim() : undefined;
    const section =
      title ??
      (hasNameHeading ? undefined : headings.find((heading) => heading && !matchHeading(heading)));
    const sections = section ? [section] : undefined;
    return grid
      .map((row) => ({ ...row, sections, cells: row.cells.slice(at && start, starts[at + 1]) }))
      .filter((row) => filledCells(row).length > 0);
  });
}
