import { nextSortIndex } from '@/domain/lists';
import type { Instant, Wishlist } from '@/domain/types';
import { changedWish } from '@/domain/wishes';
import type { ListForm } from '@/schemas/forms';
import { StorageRefusal } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import type { Change } from '@/domain/changes';
import { changeLibrary } from '../library/changeLibrary';
import { moveNewDrafts } from '../edit';
import { findList } from '../library/libraryStore';
import { forgetView } from '../preferences/viewStore';

function requireList(id: string): Wishlist {
  const list = findList(id);
  if (!list) throw new StorageRefusal('That list no longer exists.');
  return list;
}

/** A list to put in a batch. It comes after `lists`. */
export function newList(form: ListForm, lists: readonly Wishlist[], now: Instant): Wishlist {
  const sortIndex = nextSortIndex(lists);
  return { id: newId(), ...form, budget: null, createdAt: now, updatedAt: now, sortIndex };
}

const listPutBy = ({ batch }: Change): Wishlist => batch.putLists[0] as Wishlist;

export function createList(form: ListForm): Promise<Wishlist> {
  return changeLibrary(({ lists }, now) => ({ putLists: [newList(form, lists, now)] })).then(
    listPutBy
  );
}

export function editList(
  id: string,
  changes: Partial<Pick<Wishlist, 'name' | 'tag' | 'budget'>>
): Promise<Wishlist> {
  return changeLibrary((_library, updatedAt) => ({
    putLists: [{ ...requireList(id), ...changes, updatedAt }],
  })).then(listPutBy);
}

/** Lists that are not named keep their order, after those that are. */
export function reorderLists(ids: readonly string[]): Promise<Change> {
  return changeLibrary(({ lists }, updatedAt) => {
    const ordered = new Set([...ids.flatMap((id) => findList(id) ?? []), ...lists]);
    return {
      putLists: [...ordered].flatMap((list, sortIndex) =>
        list.sortIndex === sortIndex ? [] : { ...list, sortIndex, updatedAt }
      ),
    };
  });
}

/** Moves the list's wishes, unsaved new ones too, to `moveTo`. With none it deletes them. */
export async function deleteList(id: string, moveTo: string | null): Promise<Change> {
  if (moveTo !== null) await moveNewDrafts(id, moveTo);
  const change = await changeLibrary(({ wishes }, now) => {
    const held = wishes.filter(({ wishlistId }) => wishlistId === id);
    const removeLists = [id];
    if (moveTo === null) return { removeLists, removeWishes: held.map((wish) => wish.id) };
    const moved = { wishlistId: moveTo };
    return { removeLists, putWishes: held.map((wish) => changedWish(wish, moved, now)) };
  });
  // A sort and filters left behind by a failure here belong to no view, and do no harm.
  await forgetView(id).catch(() => undefined);
  return change;
}
