import { withFields } from '@/domain/draft/draftEdits';
import { changesOnSave } from '@/domain/draft/draftView';
import { PRICED_FIELDS, type Draft } from '@/domain/draft/drafts';
import type { Wish } from '@/domain/types';
import { wishFormSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { findWish } from '../library/libraryStore';
import { dropDrafts, setDrafts } from './draftStorage';
import { allDrafts } from '../library/draftStore';
import { toView } from './views';

function changesNothing(draft: Draft, wish: Wish): boolean {
  const view = toView(draft);
  const { data } = wishFormSchema(deviceLocale()).safeParse(view.form);
  if (draft.awaitingPhoto || data === undefined) return false;
  const saved = { ...wish, ...changesOnSave(view, data) };
  // The number of download tries is not a change that the user made.
  return (
    JSON.stringify({ ...saved, pendingImageTries: wish.pendingImageTries }) === JSON.stringify(wish)
  );
}

/** Its wish was saved or deleted. Judged by content, as the clock may have been set back. */
function isStale(draft: Draft): boolean {
  const wish = findWish(draft.id);
  if (wish) return draft.isNew || changesNothing(draft, wish);
  return !draft.isNew && tables.wishes.unreadableCount === 0;
}

/** Run at start-up, since the app may have stopped between saving a wish and removing its draft. */
export function dropStaleDrafts(): void {
  void dropDrafts(isStale);
}

function hasBareAmount({ id, changes, givenIn }: Draft): boolean {
  if (!findWish(id)) return false;
  if (changes.amountPaid && !changes.paidCurrency) return true;
  return PRICED_FIELDS.some((field) => changes[field] && !givenIn[field]);
}

/** Run at start-up. Before format 3, a draft's amounts were in whatever currency its wish had. */
export function pinDraftCurrencies(): void {
  if (!allDrafts().some(hasBareAmount)) return;
  // All are written anew, which keeps their order.
  void setDrafts(
    allDrafts().map((one) => (hasBareAmount(one) ? withFields(toView(one), {}) : { ...one }))
  );
}

/** `before` is the wishes as they were before the change. */
export function dropDraftsOfDeleted(before: readonly Wish[]): void {
  void dropDrafts(({ id }) => !findWish(id) && before.some((wish) => wish.id === id));
}
