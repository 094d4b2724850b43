// A typed row with a comma in its name or its price has more cells than its table has columns.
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
const MOST_SURPLUS = 8;

const anchorOf = (cell = ''): Anchor => ANCHOR_OF_KIND[kindOf(cell)];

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
  const regular = sampleOf(rows.filter(({ cells }) => cells.length === width));
  const anchors = headings.map(
    (heading, at) =>
      ANCHOR_OF_FIELD[meaningOf(heading)?.field ?? 'extra'] ??
      commonest(regular.map(({ cells }) => anchorOf(cells[at])).filter(Boolean))
  );
  const fit = (cells: string[]): number =>
    anchors.filter((anchor, at) => anchor !== undefined && anchor === anchorOf(cells[at])).length;

  function joined(cells: string[], surplus: number): string[] {
    let best = { cells, score: fit(cells) };
    for (let at = 0; at < width; at += 1) {
      for (let count = 1; count <= surplus; count += 1) {
        const parts = cells.slice(at, at + count + 1);
        const cell = parts.join(delimiter);
        const isAmount = anchors[at] === 'amount' && SPLIT_AMOUNT.test(cell);
        const isText =
          anchors[at] !== 'amount' &&
          anchors[at] !== 'link' &&
          parts.every((part) => part.trim() && anchorOf(part) !== 'link');
        const isLink =
          anchors[at] === 'link' && /^\s*http\S+[^\s,]$/.test(cell) && !cell.includes(',http');
        if (!isAmount && !isText && !isLink) continue;
        const candidate = [...cells.slice(0, at), cell, ...cells.slice(at + count + 1)];
        // People put a space after a comma in a sentence, but seldom after one between cells.
        const readsAsOne = isAmount || parts.slice(1).every((part) => part.startsWith(' '));
        const spacedAnyway = cells.slice(1).every((part) => part.startsWith(' ') || part === '');
        const likely = isAmount || (readsAsOne && !spacedAnyway);
        const goesOn = /^ \p{Ll}/u.test(parts[1] ?? '');
        const score = fit(candidate) + (likely ? 0.5 : 0) + (goesOn ? 0.1 : 0);
        if (score > best.score) best = { cells: candidate, score };
      }
    }
    return best.cells.length > width && best.cells !== cells
      ? joined(best.cells, best.cells.length - width)
      : best.cells;
  }

  return (written) => {
    if (written.length <= width || written.length > width + MOST_SURPLUS) return written;
    const cells = withSignedAmountJoined(written, delimiter);
    return cells.length > width ? joined(cells, cells.length - width) : cells;
  };
}
