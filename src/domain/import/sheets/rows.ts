import type { Row, Skipped } from '../types';

const SAMPLE_ROWS = 60;

export const filledCells = ({ cells }: Row): string[] =>
  cells.map((cell) => cell.trim()).filter(Boolean);

export function skippedRow(row: Row, reason: string): Skipped {
  return { line: row.line, text: filledCells(row).join(', '), reason };
}

/** Rows from all over the table. */
export function sampleOf(rows: Row[]): Row[] {
  const gap = Math.ceil(rows.length / SAMPLE_ROWS);
  return rows.filter((_, at) => at % gap === 0);
}

export function commonest<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
