import { shownFields, withFields } from '@/domain/draft/draftFields';
import { wishToForm, type Draft, type WishForm } from '@/domain/draft/drafts';
import { LIMITS } from '@/domain/limits';
import { memoizeWeakly } from '@/domain/utils/memoize';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { allLists, findList, findWish } from '../library/libraryStore';
import { useSettingsStore } from '../preferences/settingsStore';
import { putDraft } from './draftStorage';
import { allDrafts, findDraft } from '../library/draftStore';

const formOfWish = memoizeWeakly((wish: Wish) => wishToForm(wish, deviceLocale()));
const BLANK_FORM = wishToForm(undefined, 'en');

export function getSavedFields(id: string): WishForm {
  const wish = findWish(id);
  return wish ? formOfWish(wish) : BLANK_FORM;
}

/** The first of these lists that exists, else the last one used, else the first. Empty with none. */
export function presetListId(...listIds: (string | undefined)[]): string {
  const { lastListId } = useSettingsStore.getState();
  return [...listIds, lastListId].find((id) => findList(id)) ?? allLists()[0]?.id ?? '';
}

/** What the editor shows: the wish as it is now, with the draft's changes on top. */
export function getFormFields(id: string): WishForm {
  const saved = getSavedFields(id);
  const draft = findDraft(id);
  const fields = draft ? shownFields(draft, saved, deviceLocale()) : { ...saved };
  fields.wishlistId = presetListId(fields.wishlistId, saved.wishlistId);
  fields.currency ||= useSettingsStore.getState().defaultCurrency;
  fields.paidCurrency ||= fields.currency;
  return fields;
}

export function draftWith(draft: Draft, fields: Partial<WishForm>): Draft {
  return withFields(draft, fields, getSavedFields(draft.id), deviceLocale());
}

/** Returns false, and changes nothing, for text too long to keep in a draft. */
export function editFields(id: string, fields: Partial<WishForm>): boolean {
  if (Object.values(fields).some((value) => String(value).length > LIMITS.typed)) return false;
  const draft = findDraft(id);
  if (draft) void putDraft(draftWith(draft, fields));
  return true;
}

export async function moveNewDrafts(fromListId: string, wishlistId: string): Promise<void> {
  const moving = allDrafts().filter((one) => one.isNew && one.changes.wishlistId === fromListId);
  await Promise.all(moving.map((draft) => putDraft(draftWith(draft, { wishlistId }))));
}
