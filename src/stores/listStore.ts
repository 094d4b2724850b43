import { create } from 'zustand';
import { inListOrder, nextSortIndex, recoveredLists } from '@/domain/lists';
import type { Wishlist } from '@/domain/types';
import type { ListForm } from '@/schemas/forms';
import { StorageRefusal } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import { tables } from '@/services/storage/tables';
import { transact } from './loadStore';
import { allWishes } from './wishStore';

export const useListStore = create<{ lists: readonly Wishlist[] }>(() => ({ lists: [] }));

export function allLists(): readonly Wishlist[] {
  return useListStore.getState().lists;
}

export function findList(id: string | null | undefined): Wishlist | undefined {
  return allLists().find((list) => list.id === id);
}

export function requireList(id: string): Wishlist {
  const list = findList(id);
  if (!list) throw new StorageRefusal('That list no longer exists. Choose another.');
  return list;
}

export async function readLists(): Promise<void> {
  useListStore.setState({ lists: inListOrder(await tables.lists.read()) });
}

/** Gives a list to every wish whose own could not be read. */
export function recoverLists(): void {
  const recovered = recoveredLists(allLists(), allWishes());
  if (recovered.length > 0) useListStore.setState({ lists: [...allLists(), ...recovered] });
}

async function writeList(list: Wishlist): Promise<Wishlist> {
  await tables.lists.write([list]);
  const others = allLists().filter(({ id }) => id !== list.id);
  useListStore.setState({ lists: inListOrder([...others, list]) });
  return list;
}

export function createList(form: ListForm): Promise<Wishlist> {
  return transact(() => {
    const now = new Date().toISOString();
    const sortIndex = nextSortIndex(allLists());
    return writeList({
      id: newId(),
      ...form,
      budget: null,
      createdAt: now,
      updatedAt: now,
      sortIndex,
    });
  });
}

export function editList(id: string, form: ListForm): Promise<Wishlist> {
  return transact(() =>
    writeList({ ...requireList(id), ...form, updatedAt: new Date().toISOString() })
  );
}

/** For use inside `transact`, once the list holds no wishes. */
export async function removeList(id: string): Promise<void> {
  await tables.lists.write([], [id]);
  useListStore.setState({ lists: allLists().filter((list) => list.id !== id) });
}
