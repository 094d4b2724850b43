import { costOf } from '../cost';
import { scoreOn } from '../score';
import type { Order, Sort, Wish } from '../types';
import { nameKey, type Keyed } from './keys';

type Key = number | string | null;

const KEY_OF: Record<Sort, (entry: Keyed, today: number) => Key> = {
  score: (entry, today) => (entry.wish.status === 'purchased' ? null : scoreOn(entry.basis, today)),
  newest: (entry) => entry.wish.createdAt,
  price: (entry) => costOf(entry.wish, 'one')?.amount ?? null,
  decisionDate: (entry) => entry.decisionDay,
  name: nameKey,
  myOrder: ({ wish }) => wish.place ?? wish.createdAt,
};

const HIGHEST_FIRST: readonly Sort[] = ['score', 'newest', 'myOrder'];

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
  // Each key leads to its first entry, and each entry to the next with that key.
  const firstWith = new Map<Key, number>();
  const following = new Int32Array(entries.length);
  for (let at = entries.length - 1; at >= 0; at -= 1) {
    const key = keyOf(entries[at] as Keyed, today);
    following[at] = firstWith.get(key) ?? -1;
    firstWith.set(key, at);
  }
  const wishesWith = (keys: Iterable<Key>): Wish[] => {
    const wishes: Wish[] = [];
    for (const key of keys) {
      for (let at = firstWith.get(key) ?? -1; at >= 0; at = following[at] as number) {
        wishes.push((entries[at] as Keyed).wish);
      }
    }
    return wishes;
  };
  const unranked = wishesWith([null]);
  firstWith.delete(null);

  const found = [...firstWith.keys()];
  const keys = typeof found[0] === 'number' ? new Float64Array(found as number[]) : found;
  keys.sort();
  if (HIGHEST_FIRST.includes(order.sort) !== order.reversed) keys.reverse();
  return { ranked: wishesWith(keys), unranked };
}
