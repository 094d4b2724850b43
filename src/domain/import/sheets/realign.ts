// A typed row with a comma in its name or its price has more cells than its table has columns.
import { memoize } from '../../memoize';
import type { Field, Row } from '../types';
import { kindOf, type Kind } from '../values/cells';
import { meaningOf } from '../values/headings';
import { commonest, sampleOf } from './rows';

/** Kinds that tell where a cell belongs. A price may be written with or without its sign. */
type Anchor = 'link' | 'amount' | 'date' | 'mark' | 'text' | undefined;

const ANCHOR_OF_KIND: Record<Kind, Anchor> = {
  empty: undefined,
  link: 'link',
  picture: 'link',
  money: 'amount',
  number: 'amount',
  date: 'date',
  mark: 'mark',
  text: 'text',
};
const ANCHOR_OF_FIELD: Partial<Record<Field, Anchor>> = {
  url: 'link',
  price: 'amount',
  createdAt: 'date',
  name: 'text',
};
const SPLIT_AMOUNT =
  /^\D{0,5}\d{1,3}(?:(?:,\d{2,3})*,\d{3}(?:\.\d\d?)?|(?:\.?\d{3})*,\d\d)\D{0,5}$/;
const ONE_LINK = /^\s*http(?!.*,http)\S+[^\s,]$/;
const MOST_SURPLUS = 8;

/** "$1" and "299.00" are one amount, wherever they stand. */
function withSignedAmountJoined(cells: string[], delimiter: string): string[] {
  const pairAt = (at: number): string => `${cells[at]}${delimiter}${cells[at + 1]}`;
  const at = cells.findIndex(
    (_, each) => SPLIT_AMOUNT.test(pairAt(each)) && kindOf(pairAt(each)) === 'money'
  );
  return at < 0 ? cells : [...cells.slice(0, at), pairAt(at), ...cells.slice(at + 2)];
}

/** Returns a function that joins a wide row's cells where they then fit the columns best. */
export function realignerFor(
  headings: string[],
  rows: Row[],
  delimiter: string
): (cells: string[]) => string[] {
  const width = headings.length;
  const anchorOf = memoize(
    (cell: string | undefined): Anchor => ANCHOR_OF_KIND[kindOf(cell ?? '')]
  );
  const regular = sampleOf(rows.filter(({ cells }) => cells.length === width));
  const anchors = headings.map(
    (heading, at) =>
      ANCHOR_OF_FIELD[meaningOf(heading)?.field ?? 'extra'] ??
      commonest(regular.map(({ cells }) => anchorOf(cells[at])).filter(Boolean))
  );
  const fit = (cells: string[]): number =>
    anchors.filter((anchor, at) => anchor !== undefined && anchor === anchorOf(cells[at])).length;
  // "30,12" is one amount where most wide rows read so, and otherwise a price and a quantity.
  const wide = sampleOf(rows.filter(({ cells }) => cells.length > width));
  const oftenSplit = anchors.map((_, at) => {
    const split = wide.filter(({ cells }) =>
      SPLIT_AMOUNT.test(cells.slice(at, at + 2).join(delimiter))
    );
    return split.length > wide.length / 2;
  });

  /** What speaks for these parts being one cell, besides the fit. Null where they cannot be. */
  function leaning(parts: string[], at: number, allSpaced: boolean): number | null {
    const cell = parts.join(delimiter);
    if (anchors[at] === 'amount')
      return SPLIT_AMOUNT.test(cell) ? (oftenSplit[at] ? 0.5 : 0) : null;
    if (anchors[at] === 'link') return ONE_LINK.test(cell) ? 0 : null;
    if (parts.some((part) => part.trim() === '' || anchorOf(part) === 'link')) return null;
    // People put a space after a comma in a sentence, but seldom after one between cells.
    const readsAsOne = !allSpaced && parts.slice(1).every((part) => part.startsWith(' '));
    return (readsAsOne ? 0.5 : 0) + (/^ \p{Ll}/u.test(parts[1] ?? '') ? 0.1 : 0);
  }

  function joined(cells: string[]): string[] {
    if (cells.length <= width) return cells;
    const allSpaced = cells.slice(1).every((cell) => cell === '' || cell.startsWith(' '));
    let best = { cells, score: fit(cells) };
    for (let at = 0; at < width; at += 1) {
      for (let end = at + 2; end <= at + 1 + cells.length - width; end += 1) {
        const parts = cells.slice(at, end);
        const lean = leaning(parts, at, allSpaced);
        if (lean === null) continue;
        const candidate = [...cells.slice(0, at), parts.join(delimiter), ...cells.slice(end)];
        const score = fit(candidate) + lean;
        if (score > best.score) best = { cells: candidate, score };
      }
    }
    return best.cells === cells ? cells : joined(best.cells);
  }

  return (cells) =>
    cells.length > width && cells.length <= width + MOST_SURPLUS
      ? joined(withSignedAmountJoined(cells, delimiter))
      : cells;
}
