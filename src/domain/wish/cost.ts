import { LIMITS } from '../limits';
import { toCents } from '../money/money';
import type { Money, Wish } from '../types';

export type Costed = Pick<Wish, 'status' | 'paid' | 'price' | 'currency' | 'quantity'>;

/**
 * What a wish costs: for `one`, as cells, sorts and filters take it, or for `all` of its quantity,
 * as totals and budgets do. A purchase costs what was paid either way, and never its price.
 */
export function wishCost(wish: Costed, count: 'one' | 'all'): Money | null {
  if (wish.status === 'purchased') return wish.paid;
  const { price, currency, quantity } = wish;
  if (price === null) return null;
  const amount = count === 'one' || quantity === 1 ? price : (toCents(price) * quantity) / 100;
  return { amount, currency };
}

/**
 * Adds up `wishCost(wish, 'all')`, in cents by currency. It repeats that rule inline, because without
 * a JIT the calls for 10,000 wishes take longer than the sum itself.
 */
export function sumCents(wishes: readonly Costed[]): Record<string, number> {
  const cents: Record<string, number> = {};
  const { round } = Math;
  for (let at = 0; at < wishes.length; at += 1) {
    const { status, paid, price, currency, quantity } = wishes[at] as Costed;
    if (status === 'purchased') {
      if (paid !== null)
        cents[paid.currency] = (cents[paid.currency] ?? 0) + round(paid.amount * 100);
    } else if (price !== null)
      cents[currency] = (cents[currency] ?? 0) + round(price * 100) * quantity;
  }
  return cents;
}

/** What the amount paid starts as. None above the largest amount, which no form or file takes. */
export function fullPrice(wish: Pick<Wish, 'price' | 'currency' | 'quantity'>): Money | null {
  const { price, currency, quantity } = wish;
  const total = wishCost({ price, currency, quantity, status: 'wanted', paid: null }, 'all');
  return total && total.amount <= LIMITS.price ? total : null;
}
