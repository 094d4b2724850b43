import { groupsInCurrency, parseAmount, roundToCents } from '@/domain/money/writtenAmount';
import { LIMITS } from '@/domain/limits';
import type { PagePrice } from '@/domain/types';
import type { RawPrice } from '../findings';
import type { Page } from '../page/page';
import { certainCurrency, resolveCurrency, isUnknownCode, taggedCurrency } from './currency';
import { findAmountsInLine, type TextAmount } from './amounts';
import { groupsWithDot } from './region';
import { plainText } from './words';

const MAX_PRICE_LENGTH = 80;
const PADDED_CENTS = /^\d{2,3}\.\d\d0$/;
const DOT_IS_DECIMAL = ['USD', 'GBP', 'CAD', 'AUD', 'NZD', 'INR'];

function separatesThousands(
  page: Page,
  mark: string,
  figure: TextAmount,
  currency: string
): boolean {
  const byCurrency = groupsInCurrency(currency);
  if (byCurrency !== undefined) return byCurrency;
  if (mark === ',') return true;
  if (figure.sign !== '') return groupsWithDot(page) || !DOT_IS_DECIMAL.includes(currency);
  // A bare number is written for machines, and by the standards its dot is a decimal point. Yet
  // shops also put "1.299" there as they show it.
  return groupsWithDot(page) && !(currency === 'EUR' && PADDED_CENTS.test(figure.digits));
}

function findMainAmount(written: string): TextAmount | undefined {
  const text = plainText(written).slice(0, MAX_PRICE_LENGTH);
  if (/^-|\de[+-]?\d/i.test(text)) return undefined;
  const figures = findAmountsInLine(text);
  return figures.find(({ sign }) => sign !== '') ?? figures[0];
}

/**
 * Converts a raw price to one that the editor accepts, or null. Shops write 0 for "not known". A
 * price in an unsupported currency is dropped, since it would be saved in the user's own.
 */
export function parsePrice(
  page: Page,
  rawPrice: RawPrice,
  known: string | null = null
): PagePrice | null {
  const figure = typeof rawPrice.amount === 'string' ? findMainAmount(rawPrice.amount) : undefined;
  if (figure ? !/[1-9]/.test(figure.digits) : !(Number(rawPrice.amount) > 0)) return null;
  const stated = plainText(rawPrice.currency ?? '');
  const code = stated || /^[A-Z]{3}$/.exec(figure?.after || figure?.before || '')?.[0];
  if (!figure?.sign && isUnknownCode(code ?? taggedCurrency(page))) return null;
  const currency = certainCurrency(stated) ?? resolveCurrency(page, figure?.sign || stated, known);
  const price = figure
    ? parseAmount(figure.digits, (mark) => separatesThousands(page, mark, figure, currency ?? ''))
    : roundToCents(typeof rawPrice.amount === 'number' ? rawPrice.amount : 0);
  return price > 0 && price <= LIMITS.price ? { price, currency } : null;
}

/** Whether a price written for machines is the one on show with its point in another place. */
export function hasMisplacedPoint(written: number, shown: number): boolean {
  return [100, 1000, 0.001].some((factor) => roundToCents(shown * factor) === written);
}

/**
 * Whether a visible amount is part of a stated price: its units, its cents, or both without the
 * point.
 */
export function isPriceFragment(shown: number, stated: number): boolean {
  const [units = '', cents = ''] = stated.toFixed(2).split('.');
  return [units, cents, units + cents, `${units.slice(-3)}.${cents}`].map(Number).includes(shown);
}

/** A stated price that names no currency is the same in any. */
export function isSamePrice(shown: PagePrice, stated: PagePrice): boolean {
  return shown.price === stated.price && shown.currency === (stated.currency ?? shown.currency);
}
