import type { Change } from '@/domain/library/changes';
import { wishesToStore } from '@/domain/import/batch';
import type { ReadRow } from '@/domain/import/types';
import { findListByName } from '@/domain/library/lists';
import { memoize } from '@/domain/utils/memoize';
import type { Wishlist } from '@/domain/types';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { newId } from '@/services/storage/ids';
import { changeLibrary } from '../library/changeLibrary';
import { allLists } from '../library/libraryStore';
import { restoreImportedText } from '../screen/pastedListStore';
import { newList } from './listActions';

/** A list of the user's, or the name for a new one. */
export type ImportTarget = Pick<Wishlist, 'name'> & { id?: string };

/** What all the tries at one import have made. A second try replaces the wishes of the first. */
export interface ImportRun {
  idsByKey: Map<string, string>;
  listIds: Set<string>;
  /** By id, the names that were taken from links. */
  madeUpNames: Map<string, string>;
}

export function newImportRun(): ImportRun {
  return { idsByKey: new Map(), listIds: new Set(), madeUpNames: new Map() };
}

/** One batch, with the lists that it needs. Rows that name no list go to the target. */
export async function importWishes(
  rows: readonly ReadRow[],
  target: ImportTarget,
  currency: string,
  { idsByKey, listIds, madeUpNames }: ImportRun
): Promise<Change> {
  const now = new Date().toISOString();
  const putLists: Wishlist[] = [];
  const idOfListNamed = memoize((name: string): string => {
    const lists = [...allLists(), ...putLists];
    const list = findListByName(lists, name) ?? newList({ name, tag: null }, lists, now);
    if (!lists.includes(list)) putLists.push(list);
    return list.id;
  });
  const listIdFor = (name: string | null): string =>
    (name === null && target.id) || idOfListNamed(name ?? target.name);
  const idForKey = (key: string): string =>
    idsByKey.get(key) ?? (idsByKey.set(key, newId()).get(key) as string);

  const putWishes = await runInSlices(wishesToStore(rows, { now, currency, idForKey, listIdFor }));
  for (const { id } of putLists) listIds.add(id);
  madeUpNames.clear();
  for (const row of rows)
    if (row.namedFromLink) madeUpNames.set(idForKey(row.key), row.fields.name);
  return changeLibrary(() => ({ putLists, putWishes }), { imported: true });
}

/**
 * Removes the import's wishes, whatever their pages have added, and the lists made only for them.
 * Its text returns to the box.
 */
export async function takeImportBack({ idsByKey, listIds }: ImportRun): Promise<Change> {
  const change = await changeLibrary(({ lists, wishes, wishById }) => {
    const own = new Set(idsByKey.values());
    const inUse = new Set(wishes.map(({ id, wishlistId }) => !own.has(id) && wishlistId));
    return {
      removeWishes: [...own].filter((id) => wishById.has(id)),
      removeLists: lists.map(({ id }) => id).filter((id) => listIds.has(id) && !inUse.has(id)),
    };
  });
  restoreImportedText();
  return change;
}
