import { scoreOn } from '../wish/score';
import type { Wish } from '../types';
import { nameKey, cachedOrderKey, indexWish, type IndexedWish } from './keys';
import type { Ranking } from './orders';

type Key = number | string | null;

interface SortKey {
  getKey: (entry: IndexedWish, today: number) => Key;
  first: 'lowest' | 'highest';
}

const SORT_KEYS: Record<Ranking, SortKey> = {
  score: {
    getKey: (entry, today) =>
      entry.wish.status === 'purchased' ? null : scoreOn(entry.basis, today),
    first: 'highest',
  },
  bought: {
    getKey: ({ wish }) => wish.purchasedOn && wish.purchasedOn + (wish.purchasedAt ?? ''),
    first: 'highest',
  },
  newest: { getKey: (entry) => entry.wish.createdAt, first: 'highest' },
  price: { getKey: (entry) => entry.cost?.amount ?? null, first: 'lowest' },
  decisionDate: { getKey: (entry) => entry.decisionDay, first: 'lowest' },
  name: { getKey: nameKey, first: 'lowest' },
  myOrder: { getKey: cachedOrderKey, first: 'lowest' },
};

interface SortOrder {
  sort: Ranking;
  reversed: boolean;
}

export interface Sorted {
  ranked: Wish[];
  /** Those with nothing to be sorted by, newest first. */
  unranked: Wish[];
}

/**
 * `entries` is newest first, and equals keep that order. Wishes are grouped by key and only the
 * keys are sorted, by the engine itself: without a JIT, a comparison function costs far more.
 */
function sortByKey(entries: readonly IndexedWish[], order: SortOrder, today: number): Sorted {
  const { getKey, first } = SORT_KEYS[order.sort];
  // Each key leads to its first entry, and each entry to the next with that key.
  const firstWith = new Map<Key, number>();
  const nextWithKey = new Int32Array(entries.length);
  for (let at = entries.length - 1; at >= 0; at -= 1) {
    const key = getKey(entries[at] as IndexedWish, today);
    nextWithKey[at] = firstWith.get(key) ?? -1;
    firstWith.set(key, at);
  }
  const wishesWith = (keys: Iterable<Key>): Wish[] => {
    const wishes: Wish[] = [];
    for (const key of keys) {
      for (let at = firstWith.get(key) ?? -1; at >= 0; at = nextWithKey[at] as number) {
        wishes.push((entries[at] as IndexedWish).wish);
      }
    }
    return wishes;
  };
  const unranked = wishesWith([null]);
  firstWith.delete(null);

  const found = [...firstWith.keys()];
  const keys = typeof found[0] === 'number' ? new Float64Array(found as number[]) : found;
  keys.sort();
  if ((first === 'highest') !== order.reversed) keys.reverse();
  return { ranked: wishesWith(keys), unranked };
}

/** Wishes that were never moved are already in My order, so only the moved are sorted and merged in. */
function mergeMovedWishes(entries: readonly IndexedWish[]): Wish[] {
  const unmoved: IndexedWish[] = [];
  const moved: Wish[] = [];
  for (let at = 0; at < entries.length; at += 1) {
    const entry = entries[at] as IndexedWish;
    if (entry.wish.orderKey === null) unmoved.push(entry);
    else moved.push(entry.wish);
  }
  const merged: Wish[] = [];
  let at = 0;
  for (const wish of sortByMyOrder(moved)) {
    const key = cachedOrderKey(indexWish(wish));
    for (let next = unmoved[at]; next && cachedOrderKey(next) < key; next = unmoved[(at += 1)]) {
      merged.push(next.wish);
    }
    merged.push(wish);
  }
  return merged.concat(unmoved.slice(at).map(({ wish }) => wish));
}

/** `entries` must be newest first. */
export function sortEntries(
  entries: readonly IndexedWish[],
  order: SortOrder,
  today: number
): Sorted {
  if (order.sort !== 'myOrder') return sortByKey(entries, order, today);
  const ranked = mergeMovedWishes(entries);
  return { ranked: order.reversed ? ranked.reverse() : ranked, unranked: [] };
}

export function sortByMyOrder(wishes: readonly Wish[]): Wish[] {
  return sortByKey(wishes.map(indexWish), { sort: 'myOrder', reversed: false }, 0).ranked;
}
