import { groupBy } from '../../utils/groupBy';
import type { ListRow } from '../types';

const SAMPLE_ROWS = 60;

/** Why a row starts unticked. */
export const REASONS = {
  title: 'The title',
  header: "The columns' headings",
  heading: 'A heading',
  remark: 'Reads as a remark',
  aside: 'In a section about the list',
  sum: 'A sum',
  nameless: 'No name or link',
  repeated: 'Earlier in this list',
  saved: 'Already saved',
  hidden: 'Markup, or hidden',
  long: 'Longer than 12,000 characters',
};

export const filledCells = ({ cells }: ListRow): string[] =>
  cells.map((cell) => cell.trim()).filter(Boolean);

export const hasLink = ({ cells }: ListRow): boolean => cells.some((cell) => cell.includes('://'));

export const rowText = (row: ListRow): string => row.written ?? filledCells(row).join(', ');

/** Rows from all over the table. */
export function sampleRows(rows: ListRow[]): ListRow[] {
  const gap = Math.ceil(rows.length / SAMPLE_ROWS);
  return rows.filter((_, at) => at % gap === 0);
}

export const mostCommon = <Value>(values: Value[]): Value | undefined =>
  [...groupBy(values, (value) => value)].sort((a, b) => b[1].length - a[1].length)[0]?.[0];
