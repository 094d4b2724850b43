import { changesOnSave } from '@/domain/draftFields';
import type { Draft } from '@/domain/drafts';
import type { Wish } from '@/domain/types';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { findWish } from '../library/libraryStore';
import { dropDrafts } from './draftStorage';
import { fieldsOf } from './fields';

function changesNothing(draft: Draft, wish: Wish): boolean {
  const { data } = wishFormSchema(deviceLocale()).safeParse(fieldsOf(draft.id));
  if (draft.awaitingPhoto || data === undefined) return false;
  const saved = { ...wish, ...changesOnSave(draft, data, wish) };
  // The count of tries is no work of the user's.
  return (
    JSON.stringify({ ...saved, pendingImageTries: wish.pendingImageTries }) === JSON.stringify(wish)
  );
}

/** Its wish was saved or deleted. Judged by content, as the clock may have been set back. */
function isSpent(draft: Draft): boolean {
  const wish = findWish(draft.id);
  if (wish) return draft.isNew || changesNothing(draft, wish);
  return !draft.isNew && tables.wishes.unreadableCount === 0;
}

/** For the start: a stop may come between a wish's write and its draft's removal. */
export function dropSpentDrafts(): void {
  void dropDrafts(isSpent);
}

/** `before` is the wishes as they were before the change. */
export function dropDraftsOfDeleted(before: readonly Wish[]): void {
  void dropDrafts(({ id }) => !findWish(id) && before.some((wish) => wish.id === id));
}
