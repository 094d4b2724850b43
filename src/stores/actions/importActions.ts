import type { Change } from '@/domain/library/changes';
import { currentDay } from '@/domain/dates/dates';
import { wishesToStore } from '@/domain/import/batch';
import { changesFromPage } from '@/domain/import/loadedDetails';
import type { ReadRow } from '@/domain/import/types';
import { listNamed } from '@/domain/library/lists';
import { memoize } from '@/domain/utils/memoize';
import type { Linked, PageFailure } from '@/domain/prices/priceCheck';
import { valuesInUse } from '@/domain/wish/suggestions';
import type { Wishlist } from '@/domain/types';
import { loadPages } from '@/services/metadata/pageQueue';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { newId } from '@/services/storage/ids';
import { changeLibrary } from '../library/changeLibrary';
import { allLists, allWishes } from '../library/libraryStore';
import { newList } from './listActions';
import { changeWishes } from './wishActions';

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
    const list = listNamed(lists, name) ?? newList({ name, tag: null }, lists, now);
    if (!lists.includes(list)) putLists.push(list);
    return list.id;
  });
  const listIdFor = (name: string | null): string =>
    (name === null && target.id) || idOfListNamed(name ?? target.name);
  const idOf = (key: string): string =>
    idsByKey.get(key) ?? (idsByKey.set(key, newId()).get(key) as string);

  const putWishes = await runInSlices(wishesToStore(rows, { now, currency, idOf, listIdFor }));
  for (const { id } of putLists) listIds.add(id);
  madeUpNames.clear();
  for (const row of rows) if (row.namedFromLink) madeUpNames.set(idOf(row.key), row.fields.name);
  return changeLibrary(() => ({ putLists, putWishes }), { imported: true });
}

/** Removes the import's wishes, whatever their pages have added, and the lists made only for them. */
export function takeImportBack({ idsByKey, listIds }: ImportRun): Promise<Change> {
  return changeLibrary(({ lists, wishes, wishById }) => {
    const own = new Set(idsByKey.values());
    const inUse = new Set(wishes.map(({ id, wishlistId }) => !own.has(id) && wishlistId));
    return {
      removeWishes: [...own].filter((id) => wishById.has(id)),
      removeLists: lists.map(({ id }) => id).filter((id) => listIds.has(id) && !inUse.has(id)),
    };
  });
}

export interface LoadedDetails {
  loaded: number;
  failed: { wish: Linked; failure: PageFailure }[];
}

/**
 * Stores each page's details as it arrives, so that a stop keeps what came before. Rejects, and
 * asks for no more pages, once something cannot be stored.
 */
export async function loadImportedDetails(
  wishes: readonly Linked[],
  { madeUpNames }: ImportRun,
  signal: AbortSignal,
  onProgress: (asked: number) => void
): Promise<LoadedDetails> {
  const known = { categories: valuesInUse(allWishes(), 'category'), today: currentDay() };
  const stop = new AbortController();
  signal.addEventListener('abort', () => stop.abort());
  const saves: Promise<unknown>[] = [];
  const failed: LoadedDetails['failed'] = [];
  await loadPages(wishes, stop.signal, (wish, outcome) => {
    const { details } = outcome;
    if (details === null) failed.push({ wish, failure: outcome.failure });
    else {
      const own = { ...known, madeUpName: madeUpNames.get(wish.id) };
      const save = changeWishes([wish.id], (now) =>
        now.url === wish.url ? changesFromPage(now, details, own) : null
      );
      save.catch(() => stop.abort());
      saves.push(save);
    }
    onProgress(saves.length + failed.length);
  });
  await Promise.all(saves);
  return { loaded: saves.length, failed };
}
