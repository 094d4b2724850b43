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

/** What the amount paid starts as. None above the largest amount, which no form or file takes. */
export function fullPrice(wish: Pick<Wish, 'price' | 'currency' | 'quantity'>): Money | null {
  const { price, currency, quantity } = wish;
  const total = wishCost({ price, currency, quantity, status: 'wanted', paid: null }, 'all');
  return total && total.amount <= LIMITS.price ? total : null;
}
