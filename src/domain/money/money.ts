import { hasMinorUnits } from './currencies';
import { memoize } from '../utils/memoize';

export function toCents(amount: number): number {
  return Math.round(amount * 100);
}

const formats = memoize((locale: string) => ({
  whole: new Intl.NumberFormat(locale, { maximumFractionDigits: 0 }),
  exact: new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
}));

/** "1,299.00", for where the currency's code stands close by. */
export function formatAmount(amount: number, currency: string, locale: string): string {
  const { whole, exact } = formats(locale);
  return (Number.isInteger(amount) && !hasMinorUnits(currency) ? whole : exact).format(amount);
}

/** "1,299.00 EUR", "8,400 JPY". */
export function formatMoney(amount: number, currency: string, locale: string): string {
  return `${formatAmount(amount, currency, locale)} ${currency}`;
}

/** Leaves out ".00", as in "1,200" and "18.75". For budgets, where room is short. */
export function formatBriefly(amount: number, locale: string): string {
  const { whole, exact } = formats(locale);
  return (Number.isInteger(amount) ? whole : exact).format(amount);
}

/** How the locale writes 1,234.5. Its grouping may be a space or an apostrophe. */
export const numberSeparators = memoize((locale: string): { group: string; decimal: string } => {
  const marks =
    formats(locale)
      .exact.format(1234567.5)
      .match(/\P{Nd}/gu) ?? [];
  return { group: marks.length > 1 ? (marks[0] ?? '') : '', decimal: marks.pop() ?? '.' };
});

/** An amount for a text field. It has no grouping, so that it reads back the same in any locale. */
export function amountAsText(amount: number | null, locale: string): string {
  if (amount === null) return '';
  if (Number.isInteger(amount)) return String(amount);
  return amount.toFixed(2).replace('.', numberSeparators(locale).decimal === ',' ? ',' : '.');
}

/** How far a price is from another amount: its comfort, or what it was before. */
export interface Gap {
  side: 'under' | 'at' | 'over';
  amount: number;
  /** As a percentage of the other amount. Null when that is 0. */
  percent: number | null;
}

export function gapBetween(price: number, other: number): Gap {
  const over = toCents(price) - toCents(other);
  const percent = Math.round((100 * Math.abs(over)) / toCents(other));
  // A price above 0 must not be rounded to "100% under".
  const most = over < 0 && price > 0 ? 99 : Infinity;
  return {
    side: over === 0 ? 'at' : over > 0 ? 'over' : 'under',
    amount: Math.abs(over) / 100,
    percent: other === 0 ? null : Math.min(percent, most),
  };
}

/** "10.00 EUR (17%)". */
export function formatGap(gap: Gap, currency: string, locale: string): string {
  const percent = gap.percent === 0 ? '<1' : gap.percent?.toLocaleString(locale);
  const share = percent === undefined ? '' : ` (${percent}%)`;
  return `${formatMoney(gap.amount, currency, locale)}${share}`;
}

/** "10.00 EUR (17%) under comfort". */
export function describeGap(gap: Gap, currency: string, locale: string): string {
  if (gap.side === 'at') return 'Right at comfort';
  return `${formatGap(gap, currency, locale)} ${gap.side} comfort`;
}
