// A stored change to the library, and how to undo it.
import { leavesWishWithoutList, type Batch, type FullBatch, type Library } from './batch';
import type { Instant, Wish } from '../types';

export interface Change {
  /** What was stored. */
  batch: FullBatch;
  /** What would put the records back as they were. */
  reverse: FullBatch;
}

function reverse<Item extends { id: string }>(
  put: readonly Item[],
  remove: readonly string[],
  find: (id: string) => Item | undefined
): [put: Item[], remove: string[]] {
  const putBack = remove.flatMap((id) => find(id) ?? []);
  const added: string[] = [];
  for (const { id } of put) {
    const before = find(id);
    if (before) putBack.push(before);
    else added.push(id);
  }
  return [putBack, added];
}

/** The opposite of a batch. `library` is the state before the batch was stored. */
export function reverseBatch(batch: FullBatch, { lists, wishById, histories }: Library): FullBatch {
  const [putLists, removeLists] = reverse(batch.putLists, batch.removeLists, (id) =>
    lists.find((list) => list.id === id)
  );
  const [putWishes, removeWishes] = reverse(batch.putWishes, batch.removeWishes, (id) =>
    wishById.get(id)
  );
  const [putHistories, removeHistories] = reverse(batch.putHistories, batch.removeHistories, (id) =>
    histories.get(id)
  );
  return { putLists, removeLists, putWishes, removeWishes, putHistories, removeHistories };
}

type Kind = 'lists' | 'wishes' | 'histories';

/** Keeps only the records of the batch that pass the test. */
export function filterBatch(
  batch: FullBatch,
  holds: (kind: Kind, id: string) => boolean
): FullBatch {
  return {
    putLists: batch.putLists.filter(({ id }) => holds('lists', id)),
    removeLists: batch.removeLists.filter((id) => holds('lists', id)),
    putWishes: batch.putWishes.filter(({ id }) => holds('wishes', id)),
    removeWishes: batch.removeWishes.filter((id) => holds('wishes', id)),
    putHistories: batch.putHistories.filter(({ id }) => holds('histories', id)),
    removeHistories: batch.removeHistories.filter((id) => holds('histories', id)),
  };
}

/** The fields that a picture download sets when it ends. */
function pictureFields(wish: Wish): Partial<Wish> {
  const { imagePath, imageFromWebsite, pendingImageUrl, pendingImageTries } = wish;
  return { imagePath, imageFromWebsite, pendingImageUrl, pendingImageTries };
}

/** A picture download may have finished since, which does not count as the user's change. */
function isUnchangedSince(left: Wish, now: Wish | undefined): boolean {
  if (now === left) return true;
  if (!now || left.pendingImageUrl === null) return false;
  const expected = { ...left, ...pictureFields(now), updatedAt: now.updatedAt };
  const fields = Object.keys(expected) as (keyof Wish)[];
  return fields.every((field) => JSON.stringify(expected[field]) === JSON.stringify(now[field]));
}

/** Whether no record of the change has been changed again, so that it can still be undone. */
export function isStillCurrent({ batch, reverse }: Change, library: Library): boolean {
  return (
    batch.putWishes.every((wish) => isUnchangedSince(wish, library.wishById.get(wish.id))) &&
    batch.putLists.every((list) => library.lists.includes(list)) &&
    batch.putHistories.every(({ id, points }) => library.histories.get(id)?.points === points) &&
    !leavesWishWithoutList(reverse, library)
  );
}

/**
 * The batch that undoes a change. Undoing an edit is itself an edit, or a backup made in between
 * would count as the later version. Undoing a move, which left `updatedAt` alone, leaves it too.
 */
export function buildUndoBatch({ reverse }: Change, library: Library, now: Instant): Batch {
  return {
    ...reverse,
    putLists: reverse.putLists.map((list) => {
      const current = library.lists.find(({ id }) => id === list.id) ?? list;
      return current.sortIndex === list.sortIndex ? { ...list, updatedAt: now } : list;
    }),
    putWishes: reverse.putWishes.map((wish) => {
      const current = library.wishById.get(wish.id) ?? wish;
      const updatedAt = current.orderKey === wish.orderKey ? now : current.updatedAt;
      // A picture that has been downloaded since has deleted the one that it replaced.
      const replaced = wish.imagePath !== null && current.imagePath !== wish.imagePath;
      const keepsPicture = replaced || wish.pendingImageUrl !== null;
      return { ...wish, ...(keepsPicture && pictureFields(current)), updatedAt };
    }),
  };
}

/** The part of a change that a failed Undo did not reach. That Undo may have rewritten any history. */
export function notYetUndone({ batch, reverse }: Change, library: Library): Change {
  const back = batch.putWishes.filter(
    (wish) => !isUnchangedSince(wish, library.wishById.get(wish.id))
  );
  const ids = new Set(back.map(({ id }) => id));
  const rest = (whole: FullBatch): FullBatch => filterBatch(whole, (_kind, id) => !ids.has(id));
  const left = rest(batch);
  const putHistories = left.putHistories.flatMap(({ id }) => library.histories.get(id) ?? []);
  return { batch: { ...left, putHistories }, reverse: rest(reverse) };
}
