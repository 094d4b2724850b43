import { instantToDay } from '@/domain/dates/dates';
import type { Instant, Wish } from '@/domain/types';
import { changedWish, copyWish, type WishChanges } from '@/domain/wish/wishes';
import { imageFiles } from '@/services/images/files';
import { StorageError } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import type { Change } from '@/domain/library/changes';
import { changeLibrary } from '../library/changeLibrary';
import { findWish } from '../library/libraryStore';
import { waitUntilOpen } from '../library/loadStore';

export const toIds = (wishes: readonly Wish[]): string[] => wishes.map(({ id }) => id);

function requireWish(id: string): Wish {
  const wish = findWish(id);
  if (!wish) throw new StorageError('That wish no longer exists.');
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
export async function duplicateWish(originalId: string): Promise<Wish> {
  await waitUntilOpen();
  const wish = requireWish(originalId);
  const imagePath = wish.imagePath && (await imageFiles.copy(wish.imagePath));
  const id = newId();
  const copy = (now: Instant): Wish => ({
    ...copyWish(wish, id, now, instantToDay(now)),
    imagePath,
  });
  await changeLibrary((_library, now) => ({ putWishes: [copy(now)] }), {
    newPictures: [imagePath],
  });
  return requireWish(id);
}
