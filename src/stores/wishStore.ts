import { create } from 'zustand';
import type { Wish } from '@/domain/types';
import { newestFirst, withWish } from '@/domain/wishes';
import { tables } from '@/services/storage/tables';

/** Mirrors storage: a wish shows here only once it is stored. Newest first. */
export const useWishStore = create<{ wishes: readonly Wish[] }>(() => ({ wishes: [] }));

export function allWishes(): readonly Wish[] {
  return useWishStore.getState().wishes;
}

export function findWish(id: string): Wish | undefined {
  return allWishes().find((wish) => wish.id === id);
}

export async function readWishes(keys = tables.wishes.layout.keys): Promise<void> {
  const stored = await tables.wishes.read(keys);
  const reread = new Set(keys.filter((key) => !tables.wishes.unreadableKeys.has(key)));
  const others = allWishes().filter(({ id }) => !reread.has(tables.wishes.layout.keyOf(id)));
  useWishStore.setState({ wishes: newestFirst(others.concat(stored)) });
}

/** For use inside `transact`. */
export async function writeWish(wish: Wish): Promise<void> {
  await tables.wishes.write([wish]);
  useWishStore.setState({ wishes: withWish(allWishes(), wish) });
}

/** Replaces and removes wishes that exist. For use inside `transact`. */
export async function rewriteWishes(replace: Wish[], remove: string[]): Promise<void> {
  try {
    await tables.wishes.write(replace, remove);
  } catch (error) {
    // Some keys may have been written before the failure.
    const ids = [...remove, ...replace.map(({ id }) => id)];
    await readWishes([...new Set(ids.map(tables.wishes.layout.keyOf))]).catch(() => undefined);
    throw error;
  }
  const replaced = new Map(replace.map((wish) => [wish.id, wish]));
  const removed = new Set(remove);
  const kept = allWishes().filter(({ id }) => !removed.has(id));
  useWishStore.setState({ wishes: kept.map((wish) => replaced.get(wish.id) ?? wish) });
}
