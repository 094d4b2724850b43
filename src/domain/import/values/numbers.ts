// Counts and unrounded amounts, for the arithmetic that shows what a column holds.
import { numberFrom, splitAmount } from '../../money/writtenAmount';
import { toAsciiDigits } from '../../text/text';
import { priceInCell } from './writtenPrice';

/** What people write after a count. */
export const COUNT_UNITS = 'pcs?|pieces|units?|ea|stk|stück|stuks|szt|ks|uds?|pz|pçs|шт|個|个';

const COUNT = new RegExp(
  `^[x×]? ?(\\d{1,6}(?:[.,]\\d{1,3})?) ?(?:[x×]|st|${COUNT_UNITS})?\\.?$`,
  'i'
);

export function countInCell(cell?: string): number | undefined {
  if (!cell) return undefined;
  const digits = COUNT.exec(toAsciiDigits(cell.trim()))?.[1];
  return (digits && numberFrom(splitAmount(digits, (mark) => mark === ','))) || undefined;
}

/** The amount with all its decimals: a screw may cost 0.065. */
export function exactAmount(cell?: string): number | undefined {
  if (!cell) return undefined;
  const price = priceInCell(cell.replace(/\*\*/g, '').trim());
  if (!price) return undefined;
  return numberFrom(splitAmount(price.digits, () => true)) * price.times || undefined;
}

/** Whether `all` is `each` times `count`, allowing for a unit price that was rounded to a cent. */
export const isProduct = (each: number, count: number, all: number): boolean =>
  Math.abs(each * count - all) <= 0.005 * count + 0.006;

/** Whether `total` could be `amount` with a discount, or with tax and postage. */
export const isNear = (amount: number, total: number): boolean =>
  total >= 0.75 * amount && total < 1.5 * amount;
