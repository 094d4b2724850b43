// A typed row with a comma in its name or its price has more cells than its table has columns.
import { classifyCell } from '../values/cells';

const SPLIT_AMOUNT = /^\D{0,5}[\d.,]+,(?:\d{3}(?:\.\d\d?)?|\d\d)\D{0,5}$/;
const MOST_SURPLUS = 8;

/** In "Lampe, 18,75 €" a space follows each comma between cells, and none follows the price's own. */
export function joinSplitPrice(cells: string[]): string[] {
  if (cells[1]?.[0] !== ' ') return cells;
  const at = cells.findIndex((cell, index) => index > 0 && cell[0] !== ' ');
  const pair = `${cells[at - 1]},${cells[at]}`;
  return at > 0 && SPLIT_AMOUNT.test(pair)
    ? [...cells.slice(0, at - 1), pair, ...cells.slice(at + 1)]
    : cells;
}

/** Joins the cells that read as one, the surest pair first, until the row fits. */
export function realignCells(cells: string[], width: number, priceAt: number): string[] {
  if (cells.length <= width || cells.length > width + MOST_SURPLUS) return cells;
  const pairs = cells.slice(1).map((cell, at) => `${cells[at]},${cell}`);
  const isText = (at: number): boolean => classifyCell(cells[at] ?? '') === 'text';
  const at = [
    pairs.findIndex((pair) => SPLIT_AMOUNT.test(pair) && classifyCell(pair) === 'money'),
    // People put a space after a comma in a sentence, but seldom after one between cells.
    pairs.findIndex((_, at) => cells[at + 1]?.[0] === ' ' && isText(at) && isText(at + 1)),
    cells.at(-1) && SPLIT_AMOUNT.test(pairs[priceAt] ?? '') ? priceAt : -1,
  ].find((found) => found >= 0);
  if (at === undefined) return cells;
  return realignCells(
    [...cells.slice(0, at), pairs[at] ?? '', ...cells.slice(at + 2)],
    width,
    priceAt
  );
}
