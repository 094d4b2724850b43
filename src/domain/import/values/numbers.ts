// Counts and unrounded amounts, for the arithmetic that shows what a column holds.
import { numberFrom, splitAmount } from '../../money/writtenAmount';
import { toAsciiDigits } from '../../text/text';
import { priceInCell } from './writtenPrice';

/** What people write after a count. */
export const COUNT_UNITS = 'pcs?|pieces|units?|ea|stk|stück|stuks|szt|ks|uds?|pz|pçs|шт|個|个';

const NUMBER = '(\\d{1,6}(?:[.,]\\d{1,3})?)';
const COUNT = new RegExp(`^[x×]? ?${NUMBER} ?(?:[x×]|st|${COUNT_UNITS})?\\.?$`, 'i');
const MEASURE = new RegExp(`^${NUMBER} ?\\p{L}`, 'u');

function numberInCell(pattern: RegExp, cell?: string): number | undefined {
  if (!cell) return undefined;
  const digits = pattern.exec(toAsciiDigits(cell.trim()))?.[1];
  return (digits && numberFrom(splitAmount(digits, (mark) => mark === ','))) || undefined;
}

export const countInCell = (cell?: string): number | undefined => numberInCell(COUNT, cell);

/** Also a number with any unit. Only a total can show that "2 cans" multiplies and "500 g" does not. */
export const factorInCell = (cell?: string): number | undefined =>
  countInCell(cell) ?? numberInCell(MEASURE, cell);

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
