import { hasMinorUnits } from '../../../../domain/currencies';
import { LIMITS } from '../../../../domain/limits';
import type { Quote } from '../findings';
import type { Page } from '../page/page';
import { certainCurrency, currencyOf } from './currency';
import { figuresIn, valueOf, type Figure } from './money';
import { groupsWithDot } from './region';
import { plainText } from './words';

export interface Price {
  amount: number;
  currency: string | null;
}

const LONGEST_QUOTE = 80;
const THREE_DECIMALS = ['BHD', 'JOD', 'KWD', 'OMR', 'TND', 'LYD'];
const CENTS_UNUSED = ['IDR', 'COP', 'HUF', 'ARS'];
const DOT_IS_DECIMAL = ['USD', 'GBP', 'CAD', 'AUD', 'NZD', 'INR'];

function groups(page: Page, mark: string, figure: Figure, currency: string): boolean {
  if (THREE_DECIMALS.includes(currency)) return false;
  if (mark === ',' || !hasMinorUnits(currency) || CENTS_UNUSED.includes(currency)) return true;
  // A bare number is written for machines, and by the standards its dot is a decimal point.
  return groupsWithDot(page) || (figure.sign !== '' && !DOT_IS_DECIMAL.includes(currency));
}

/** Rounds in decimal, where 1.005 × 100 would fall short of 100.5. */
function rounded(value: number): number {
  return Math.round(Number(`${value}e2`)) / 100;
}

function figureOf(written: string): Figure | undefined {
  const text = plainText(written).slice(0, LONGEST_QUOTE);
  if (/^-|\de[+-]?\d/i.test(text)) return undefined;
  const figures = figuresIn(text);
  return figures.find(({ sign }) => sign !== '') ?? figures[0];
}

/** The quote as a price that the editor accepts, or null. A price of 0 stands for "not known". */
export function priceOf(page: Page, quote: Quote): Price | null {
  const figure = typeof quote.amount === 'string' ? figureOf(quote.amount) : undefined;
  if (figure ? !/[1-9]/.test(figure.digits) : !(Number(quote.amount) > 0)) return null;
  const stated = plainText(quote.currency ?? '');
  const currency = certainCurrency(stated) ?? currencyOf(page, figure?.sign || stated);
  const amount = rounded(
    figure
      ? valueOf(figure.digits, (mark) => groups(page, mark, figure, currency ?? ''))
      : Number(typeof quote.amount === 'number' && quote.amount)
  );
  return amount > 0 && amount <= LIMITS.price ? { amount, currency } : null;
}
