import { scoreOn } from '../score';
import type { Order, Sort, Wish } from '../types';
import { nameKey, type Keyed } from './keys';

type Key = number | string | null;

const KEY_OF: Record<Sort, (entry: Keyed, today: number) => Key> = {
  score: (entry, today) => (entry.wish.status === 'purchased' ? null : scoreOn(entry.basis, today)),
  newest: (entry) => entry.wish.createdAt,
  price: (entry) => entry.wish.price,
  decisionDate: (entry) => entry.decisionDay,
  name: nameKey,
};

const HIGHEST_FIRST: readonly Sort[] = ['score', 'newest'];

export interface Sorted {
  ranked: Wish[];
  /** Those with nothing to be sorted by, newest first. */
  unranked: Wish[];
}

/**
 * `entries` is newest first, and equals keep that order. Wishes are grouped by key and only the
 * keys are sorted, by the engine itself: without a JIT, a comparison function costs far more.
 */
export function sortEntries(entries: readonly Keyed[], order: Order, today: number): Sorted {
  const keyOf = KEY_OF[order.sort];
  const groups = new Map<Key, Wish[]>();
  for (const entry of entries) {
    const key = keyOf(entry, today);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [entry.wish]);
    else group.push(entry.wish);
  }
  const unranked = groups.get(null) ?? [];
  groups.delete(null);

  const found = [...groups.keys()];
  const keys = typeof found[0] === 'number' ? new Float64Array(found as number[]) : found;
  keys.sort();
  if (HIGHEST_FIRST.includes(order.sort) !== order.reversed) keys.reverse();

  const ranked: Wish[] = [];
  for (const key of keys) for (const wish of groups.get(key) as Wish[]) ranked.push(wish);
  return { ranked, unranked };
}
