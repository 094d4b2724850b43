import { costOf } from './cost';
import { formatMoney, toCents } from './money';
import type { Money, Wish } from './types';

/** By currency. The largest sum comes first. */
export function totalOf(wishes: readonly Wish[]): Money[] {
  const cents: Record<string, number> = {};
  for (let at = 0; at < wishes.length; at += 1) {
    const cost = costOf(wishes[at] as Wish, 'all');
    if (cost) cents[cost.currency] = (cents[cost.currency] ?? 0) + toCents(cost.amount);
  }
  return Object.entries(cents)
    .map(([currency, sum]) => ({ currency, amount: sum / 100 }))
    .sort((a, b) => b.amount - a.amount);
}

/** "30.00 EUR + 5.00 GBP". A line breaks only at the `gap` before a plus. */
export function formatTotal(total: readonly Money[], locale: string, gap = ' '): string {
  return total
    .map(({ amount, currency }) => formatMoney(amount, currency, locale).replace(/ /g, '\u00a0'))
    .join(`${gap}+\u00a0`);
}
