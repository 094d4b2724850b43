import { formatBriefly, toCents } from '../money/money';
import type { Fit, Spending, Uncounted } from './budget';

export interface SpendingLabels {
  /** "379 EUR spent". */
  spent: string;
  /** "4,548 EUR wanted". */
  wanted: string | null;
  /** "821 EUR left", or "40 EUR over". */
  left: string;
  /** "Buying all would go 3,727 EUR over", if buying all that is wanted would pass the budget. */
  shortfall: string | null;
}

export function describeSpending(
  { budget, spent, left, wanted }: Spending,
  locale: string
): SpendingLabels {
  const sum = (amount: number): string => `${formatBriefly(amount, locale)} ${budget.currency}`;
  const shortfall = (toCents(wanted) - toCents(left)) / 100;
  return {
    spent: `${sum(spent)} spent`,
    wanted: wanted > 0 ? `${sum(wanted)} wanted` : null,
    left: left < 0 ? `${sum(-left)} over` : `${sum(left)} left`,
    shortfall: wanted > 0 && shortfall > 0 ? `Buying all would go ${sum(shortfall)} over` : null,
  };
}

/** "1 purchase not counted". What is left may then be less than the bar says. */
export function describeUncountedPurchases({ uncounted }: Spending, locale: string): string | null {
  const count = uncounted.noAmount + uncounted.otherCurrency;
  if (count === 0) return null;
  return `${count.toLocaleString(locale)} ${count === 1 ? 'purchase' : 'purchases'} not counted`;
}

/** "These 5 fit, and take 1,140 of the 1,200 EUR". */
export function describeFit(fit: Fit, { budget, spent, left }: Spending, locale: string): string {
  const count = fit.fitting.length;
  if (count === 0 && fit.beyond.length === 0) return 'No Wanted wish to count yet';
  if (count === 0 && left <= 0) return 'Nothing is left to spend';
  const room = `${formatBriefly(left, locale)} ${budget.currency}${spent > 0 ? ' left' : ''}`;
  if (count === 0) return `No Wanted wish fits in ${room}`;
  const these =
    count === 1
      ? 'This one fits, and takes'
      : `These ${count.toLocaleString(locale)} fit, and take`;
  return `${these} ${formatBriefly(fit.total, locale)} of the ${room}`;
}

/** "Not counted: 2 with no amount, 1 in another currency." */
export function describeUncounted(uncounted: Uncounted, locale: string): string | null {
  const kinds = [
    [uncounted.noAmount, 'with no amount'],
    [uncounted.otherCurrency, 'in another currency'],
  ] as const;
  const some = kinds.flatMap(([count, why]) =>
    count > 0 ? `${count.toLocaleString(locale)} ${why}` : []
  );
  return some.length > 0 ? `Not counted: ${some.join(', ')}.` : null;
}
