import { emptyDraft, wishToForm, type Draft } from '@/domain/draft/drafts';
import { viewDraft, type DraftView } from '@/domain/draft/draftView';
import type { Wish } from '@/domain/types';
import { memoizeWeakly } from '@/domain/utils/memoize';
import { deviceLocale } from '@/services/device/locale';
import { findDraft } from '../library/draftStore';
import { allLists, allWishes, findList, findWish } from '../library/libraryStore';
import { useSettingsStore } from '../preferences/settingsStore';

const savedForm = memoizeWeakly((wish: Wish) => wishToForm(wish, deviceLocale()));
const BLANK_FORM = wishToForm(undefined, 'en');

/** The first of these lists that exists, else the last one used, else the first. Empty with none. */
export function presetListId(...listIds: (string | undefined)[]): string {
  const { lastListId } = useSettingsStore.getState();
  return [...listIds, lastListId].find((id) => findList(id)) ?? allLists()[0]?.id ?? '';
}

/** Reads a draft against the library as it is now. */
export function toView(draft: Draft): DraftView {
  const wish = findWish(draft.id);
  const saved = wish ? savedForm(wish) : BLANK_FORM;
  const view = viewDraft(draft, { wish, saved, wishes: allWishes(), locale: deviceLocale() });
  const { form } = view;
  form.wishlistId = presetListId(form.wishlistId, saved.wishlistId);
  form.currency ||= useSettingsStore.getState().defaultCurrency;
  form.paidCurrency ||= form.currency;
  return view;
}

/** What the editor shows for a wish, with or without a draft. */
export function getDraftView(id: string): DraftView {
  return toView(findDraft(id) ?? emptyDraft(id, !findWish(id), new Date().toISOString()));
}
