import { nextSortIndex } from '@/domain/library/lists';
import { memoizeWeakly } from '@/domain/utils/memoize';
import { alternativeGroups } from '@/domain/planning/alternatives';
import { inSentence } from '@/domain/text/text';
import type { Instant, Wish, Wishlist } from '@/domain/types';
import { changedWish } from '@/domain/wish/wishes';
import type { ListFields } from '@/schemas/planForms';
import { StorageError } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import type { Change } from '@/domain/library/changes';
import { changeLibrary } from '../library/changeLibrary';
import { moveNewDrafts } from '../edit';
import { findList } from '../library/libraryStore';
import { forgetView } from '../preferences/viewStore';
import { offerUndo } from './undo';

function requireList(id: string): Wishlist {
  const list = findList(id);
  if (!list) throw new StorageError('That list no longer exists.');
  return list;
}

type NewList = Omit<ListFields, 'budget'> & Partial<ListFields>;

/** A list to put in a batch. It comes after `lists`. */
export function newList(form: NewList, lists: readonly Wishlist[], now: Instant): Wishlist {
  const sortIndex = nextSortIndex(lists);
  return { id: newId(), budget: null, ...form, createdAt: now, updatedAt: now, sortIndex };
}

const listPutBy = ({ batch }: Change): Wishlist => batch.putLists[0] as Wishlist;

export function createList(form: NewList): Promise<Wishlist> {
  return changeLibrary(({ lists }, now) => ({ putLists: [newList(form, lists, now)] })).then(
    listPutBy
  );
}

export function editList(id: string, changes: Partial<ListFields>): Promise<Wishlist> {
  return changeLibrary((_library, updatedAt) => ({
    putLists: [{ ...requireList(id), ...changes, updatedAt }],
  })).then(listPutBy);
}

/** Lists that are not named keep their order, after those that are. A move is not an edit. */
export function reorderLists(ids: readonly string[]): Promise<Change> {
  return changeLibrary(({ lists }) => {
    const ordered = new Set([...ids.flatMap((id) => findList(id) ?? []), ...lists]);
    return {
      putLists: [...ordered].flatMap((list, sortIndex) =>
        list.sortIndex === sortIndex ? [] : { ...list, sortIndex }
      ),
    };
  });
}

/** The new groups that a job has made, so that a second try puts the rest in the same ones. */
const groupsMadeBy = memoizeWeakly<object, Map<string | null, string>>(() => new Map());

/** Alternatives that move together stay alternatives, in a group of their own. */
function movedTogether(
  wishes: readonly Wish[],
  wishlistId: string,
  now: Instant,
  job: object = {}
): Wish[] {
  const renamed = groupsMadeBy(job);
  alternativeGroups(wishes).forEach(({ length }, group) => {
    if (length < 2 || renamed.has(group)) return;
    const id = newId();
    renamed.set(group, id).set(id, id);
  });
  return wishes.map((wish) =>
    changedWish(
      wish,
      { wishlistId, alternativeGroup: renamed.get(wish.alternativeGroup) ?? null },
      now
    )
  );
}

/** With a message and Undo. Resolves to whether it was stored. */
export function moveToList(
  chosen: readonly Wish[],
  listId: string,
  job?: object
): Promise<boolean> {
  const changing = changeLibrary(({ wishById }, now) => {
    const current = chosen.flatMap(({ id }) => wishById.get(id) ?? []);
    const moving = current.filter(({ wishlistId }) => wishlistId !== listId);
    return { putWishes: movedTogether(moving, listId, now, job) };
  });
  const describe = (what: string): string =>
    `${what} moved to ${inSentence(findList(listId)?.name ?? '')}`;
  return offerUndo(changing, { describe, verb: 'moved' });
}

/** Moves the list's wishes, unsaved new ones too, to `moveTo`. With none it deletes them. */
export async function deleteList(id: string, moveTo: string | null): Promise<Change> {
  if (moveTo !== null) await moveNewDrafts(id, moveTo);
  const change = await changeLibrary(({ wishes }, now) => {
    const held = wishes.filter(({ wishlistId }) => wishlistId === id);
    const removeLists = [id];
    if (moveTo === null) return { removeLists, removeWishes: held.map((wish) => wish.id) };
    return { removeLists, putWishes: movedTogether(held, moveTo, now) };
  });
  // A sort and filters left behind by a failure here belong to no view, and do no harm.
  await forgetView(id).catch(() => undefined);
  return change;
}
