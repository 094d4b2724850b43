import type { Day } from '../types';

/**
 * A wish's `soldOutOn` once its page has been read. Undefined where the page says nothing of stock,
 * which leaves the wish as it is.
 */
export function soldOutSeen(inStock: boolean | null, today: Day): Day | null | undefined {
  if (inStock === null) return undefined;
  return inStock ? null : today;
}
