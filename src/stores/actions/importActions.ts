import { wishesToStore, type Placing } from '@/domain/import/batch';
import { changesFromPage } from '@/domain/import/loadedDetails';
import type { ReadWish } from '@/domain/import/types';
import { listNamed } from '@/domain/lists';
import { memoize } from '@/domain/memoize';
import type { Linked } from '@/domain/priceCheck';
import { valuesInUse } from '@/domain/suggestions';
import type { Wishlist } from '@/domain/types';
import { loadPages } from '@/services/pageQueue';
import { runInSlices } from '@/services/runInSlices';
import type { Change } from '@/domain/changes';
import { changeLibrary } from '../library/changeLibrary';
import { allLists, allWishes } from '../library/libraryStore';
import { newList } from './listActions';
import { changeWishes } from './wishActions';

/** A list of the user's, or the name for a new one. */
export type Target = Pick<Wishlist, 'name'> & { id?: string };

/** One batch, with the lists that it needs. Wishes that name no list go to the target. */
export async function importWishes(
  read: readonly ReadWish[],
  target: Target,
  placing: Pick<Placing, 'currency' | 'idOf'>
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
  const putWishes = await runInSlices(wishesToStore(read, { ...placing, now, listIdFor }));
  return changeLibrary(() => ({ putLists, putWishes }), { broughtIn: true });
}

/**
 * Stores each page's details as it arrives, so that a stop keeps what came before. Rejects, and
 * asks for no more pages, once something cannot be stored.
 */
export async function loadImportedDetails(
  wishes: readonly Linked[],
  stop: AbortController,
  onPage: (loaded: boolean) => void
): Promise<void> {
  const categories = valuesInUse(allWishes(), 'category');
  const saves: Promise<unknown>[] = [];
  await loadPages(wishes, stop.signal, ({ id, url }, { details }) => {
    onPage(details !== null);
    if (details === null) return;
    const save = changeWishes([id], (wish) =>
      wish.url === url ? changesFromPage(wish, details, categories) : null
    );
    save.catch(() => stop.abort());
    saves.push(save);
  });
  await Promise.all(saves);
}
