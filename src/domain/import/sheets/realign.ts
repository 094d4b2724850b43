// A typed row with a comma in its name or its price has more cells than its table has columns.
import { memoize } from '../../memoize';
import type { ColumnField, ListRow } from '../types';
import { cellKindOf, type CellKind } from '../values/cells';
import { meaningOf } from '../values/headings';
import { commonest, sampleOf } from './rows';

const KIND_OF_FIELD: Partial<Record<ColumnField, CellKind>> = {
  url: 'link',
  price: 'number',
  createdAt: 'date',
  name: 'text',
};
const ALIKE: Partial<Record<CellKind, CellKind>> = { picture: 'link', money: 'number' };
const SPLIT_AMOUNT =
  /^\D{0,5}\d{1,3}(?:(?:,\d{2,3})*,\d{3}(?:\.\d\d?)?|(?:\.?\d{3})*,\d\d)\D{0,5}$/;
const ONE_LINK = /^\s*http(?!.*,http)\S+[^\s,]$/;
const MOST_SURPLUS = 8;

const pairAt = (cells: string[], at: number): string => cells.slice(at, at + 2).join();

const joinedBetween = (cells: string[], at: number, end: number): string[] => [
  ...cells.slice(0, at),
  cells.slice(at, end).join(),
  ...cells.slice(end),
];

/** Returns a function that joins a wide row's cells where they then fit the columns best. */
export function realignerFor(headings: string[], rows: ListRow[]): (cells: string[]) => string[] {
  const width = headings.length;
  const kindOf = memoize((cell: string = '') => ALIKE[cellKindOf(cell)] ?? cellKindOf(cell));
  const regular = sampleOf(rows.filter(({ cells }) => cells.length === width));
  const kinds = headings.map(
    (heading, at) =>
      KIND_OF_FIELD[meaningOf(heading)?.field ?? 'extra'] ??
      commonest(regular.map(({ cells }) => kindOf(cells[at])).filter((kind) => kind !== 'empty'))
  );
  const fit = (cells: string[]): number =>
    kinds.filter((kind, at) => kind === kindOf(cells[at])).length;
  // "30,12" is one amount where most wide rows read so, and otherwise a price and a quantity.
  const wide = sampleOf(rows.filter(({ cells }) => cells.length > width));
  const oftenSplit = kinds.map(
    (_, at) =>
      2 * wide.filter(({ cells }) => SPLIT_AMOUNT.test(pairAt(cells, at))).length > wide.length
  );

  /** What speaks for these parts being one cell, besides the fit. */
  function bonusForJoining(parts: string[], at: number, allSpaced: boolean): number {
    const never = -Infinity;
    if (kinds[at] === 'number')
      return !SPLIT_AMOUNT.test(parts.join()) ? never : oftenSplit[at] ? 0.5 : 0;
    if (kinds[at] === 'link') return ONE_LINK.test(parts.join()) ? 0 : never;
    if (parts.some((part) => part.trim() === '' || kindOf(part) === 'link')) return never;
    // People put a space after a comma in a sentence, but seldom after one between cells.
    const readsAsOne = !allSpaced && parts.slice(1).every((part) => part.startsWith(' '));
    return (readsAsOne ? 0.5 : 0) + (/^ \p{Ll}/u.test(parts[1] ?? '') ? 0.1 : 0);
  }

  return function realign(cells: string[]): string[] {
    if (cells.length <= width || cells.length > width + MOST_SURPLUS) return cells;
    // "$1" and "299.00" are one amount, wherever they stand.
    const signed = cells.findIndex(
      (_, at) =>
        at + 1 < cells.length &&
        SPLIT_AMOUNT.test(pairAt(cells, at)) &&
        cellKindOf(pairAt(cells, at)) === 'money'
    );
    if (signed >= 0) return realign(joinedBetween(cells, signed, signed + 2));
    const allSpaced = cells.slice(1).every((cell) => cell === '' || cell.startsWith(' '));
    let best = { cells, score: fit(cells) };
    for (let at = 0; at < width; at += 1) {
      for (let end = at + 2; end <= at + 1 + cells.length - width; end += 1) {
        const joined = joinedBetween(cells, at, end);
        const score = fit(joined) + bonusForJoining(cells.slice(at, end), at, allSpaced);
        if (score > best.score) best = { cells: joined, score };
      }
    }
    return best.cells === cells ? cells : realign(best.cells);
  };
}
