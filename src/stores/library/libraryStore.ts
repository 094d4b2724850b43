import { create } from 'zustand';
import type { Library } from '@/domain/library/batch';
import { sortLists, createPlaceholderLists } from '@/domain/library/lists';
import type { PriceHistory, Wish, Wishlist } from '@/domain/types';
import { newestFirst, withWishes } from '@/domain/wish/wishes';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { tables } from '@/services/storage/tables';
import { yieldAfterLongWork } from '@/services/scheduling/timeSlices';

/** Mirrors storage: a record shows here only once it is stored. Change it with `changeLibrary`. */
export const useLibraryStore = create<Library>(() => ({
  lists: [],
  wishes: [],
  wishById: new Map(),
  histories: new Map(),
}));

export const allLists = (): readonly Wishlist[] => useLibraryStore.getState().lists;

export const allWishes = (): readonly Wish[] => useLibraryStore.getState().wishes;

export function findList(id: string | null | undefined): Wishlist | undefined {
  return allLists().find((list) => list.id === id);
}

export function findWish(id: string): Wish | undefined {
  return useLibraryStore.getState().wishById.get(id);
}

/** Keyed by id. Null means that the record was removed. */
export interface StoredChanges {
  lists: Map<string, Wishlist | null>;
  wishes: Map<string, Wish | null>;
  histories: Map<string, PriceHistory | null>;
}

function applyTo<Item>(
  records: Map<string, Item>,
  changes: Map<string, Item | null>
): Map<string, Item> {
  changes.forEach((record, id) => (record === null ? records.delete(id) : records.set(id, record)));
  return records;
}

/** Applies the stored changes to the in-memory library in one update. */
export async function applyStoredChanges({
  lists,
  wishes,
  histories,
}: StoredChanges): Promise<void> {
  const next = { ...useLibraryStore.getState() };
  if (lists.size > 0) {
    const byId = new Map(next.lists.map((list) => [list.id, list]));
    next.lists = sortLists([...applyTo(byId, lists).values()]);
  }
  if (wishes.size > 0) {
    next.wishes = await runInSlices(withWishes(next, wishes));
    // Changed in place, because a copy would cost more than the rest of a save. Subscribe to `wishes`.
    applyTo(next.wishById as Map<string, Wish>, wishes);
  }
  if (histories.size > 0) next.histories = applyTo(new Map(next.histories), histories);
  if (lists.size + wishes.size + histories.size > 0) useLibraryStore.setState(next);
}

export async function loadLists(): Promise<void> {
  const lists = await tables.lists.read();
  useLibraryStore.setState({ lists: sortLists([...lists.values()]) });
}

export async function loadWishes(): Promise<void> {
  const wishById = await tables.wishes.read();
  const { unreadableKeys, layout } = tables.wishes;
  if (unreadableKeys.size === layout.keys.length) throw new Error('No wishes can be read');
  const histories = await tables.prices.read(await tables.prices.keysInUse());
  const wishes = await yieldAfterLongWork(() => newestFirst([...wishById.values()]));
  useLibraryStore.setState({ wishes, wishById, histories });
}

/** Gives a list to every wish whose own could not be read. */
export function recoverLists(): void {
  const recovered = createPlaceholderLists(allLists(), allWishes());
  if (recovered.length > 0) useLibraryStore.setState({ lists: [...allLists(), ...recovered] });
}
