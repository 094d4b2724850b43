import type { Wish } from '@/domain/types';
import { changedWish, newWish, type WishChanges } from '@/domain/wishes';
import { imageFiles } from '@/services/images/files';
import { StorageRefusal } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import { changeLibrary, type Change } from '../library/changeLibrary';
import { findWish } from '../library/libraryStore';
import { afterOpening } from '../library/loadStore';

function requireWish(id: string): Wish {
  const wish = findWish(id);
  if (!wish) throw new StorageRefusal('That wish no longer exists.');
  return wish;
}

export function changeWish(id: string, changes: WishChanges): Promise<Change> {
  return changeLibrary((_library, now) => ({
    putWishes: [changedWish(requireWish(id), changes, now)],
  }));
}

/** One batch. A wish that has gone meanwhile, or whose changes are null, is passed over. */
export function changeWishes(
  ids: readonly string[],
  changes: WishChanges | ((wish: Wish) => WishChanges | null)
): Promise<Change> {
  return changeLibrary(({ wishById }, now) => {
    const putWishes: Wish[] = [];
    for (const id of ids) {
      const wish = wishById.get(id);
      const own = wish && (typeof changes === 'function' ? changes(wish) : changes);
      if (own) putWishes.push(changedWish(wish, own, now));
    }
    return { putWishes };
  });
}

export function deleteWishes(ids: readonly string[]): Promise<Change> {
  return changeLibrary(({ wishById }) => ({ removeWishes: ids.filter((id) => wishById.has(id)) }));
}

/** A Wanted copy with a picture file of its own. */
export async function duplicateWish(id: string): Promise<Wish> {
  await afterOpening();
  const wish = requireWish(id);
  const imagePath = wish.imagePath && (await imageFiles.copy(wish.imagePath));
  const fields = { ...wish, id: newId(), status: 'wanted', imagePath } as const;
  await changeLibrary((_library, now) => ({ putWishes: [newWish(fields, now)] }), {
    newPictures: [imagePath],
  });
  return requireWish(fields.id);
}
