import type { Wish } from '@/domain/types';
import { changedWish, newWish, type WishChanges } from '@/domain/wishes';
import { imageFiles } from '@/services/images/files';
import { StorageRefusal } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import { tables } from '@/services/storage/tables';
import { knownDrafts, retireDrafts } from './draftStore';
import { releaseImages } from './imageCleanup';
import { removeList, requireList } from './listStore';
import { transact } from './loadStore';
import { allWishes, findWish, rewriteWishes, writeWish } from './wishStore';

function requireWish(id: string): Wish {
  const wish = findWish(id);
  if (!wish) throw new StorageRefusal('That wish no longer exists.');
  return wish;
}

export function changeWish(id: string, changes: WishChanges): Promise<void> {
  return transact(async () => {
    if (changes.wishlistId !== undefined) requireList(changes.wishlistId);
    await writeWish(changedWish(requireWish(id), changes, new Date().toISOString()));
  });
}

export function duplicateWish(id: string): Promise<Wish> {
  return transact(async () => {
    const wish = requireWish(id);
    const imagePath = wish.imagePath === null ? null : await imageFiles.copy(wish.imagePath);
    const copy = newWish(
      { ...wish, id: newId(), status: 'wanted', imagePath },
      new Date().toISOString()
    );
    try {
      await writeWish(copy);
    } finally {
      await releaseImages([imagePath]);
    }
    return copy;
  });
}

async function removeWishes(wishes: readonly Wish[]): Promise<void> {
  const ids = wishes.map(({ id }) => id);
  try {
    await rewriteWishes([], ids);
  } finally {
    // A failure may come after some of the wishes have gone.
    const drafted = knownDrafts().map(({ id }) => id);
    const images = await retireDrafts(drafted.filter((id) => ids.includes(id) && !findWish(id)));
    await releaseImages([...images, ...wishes.map(({ imagePath }) => imagePath)]);
  }
}

export function deleteWish(id: string): Promise<void> {
  return transact(() => removeWishes([requireWish(id)]));
}

/** Moves the list's wishes to `moveTo`, or deletes them. The list goes last, once it is empty. */
export function deleteList(id: string, moveTo: string | null): Promise<void> {
  return transact(async () => {
    const held = allWishes().filter((wish) => wish.wishlistId === id);
    if (moveTo === null) await removeWishes(held);
    else {
      const moved = { wishlistId: requireList(moveTo).id, updatedAt: new Date().toISOString() };
      await rewriteWishes(
        held.map((wish) => ({ ...wish, ...moved })),
        []
      );
    }
    await removeList(id);
    // A sort and filters left behind by a failure here belong to no view, and do no harm.
    await tables.views.write([], [id]).catch(() => undefined);
  });
}
