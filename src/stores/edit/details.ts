import { shallow } from 'zustand/shallow';
import { currentDay } from '@/domain/dates/dates';
import {
  showsThisProduct,
  withOption,
  withPage,
  withPagePrice,
  withReplaced,
} from '@/domain/draft/draftEdits';
import type { Draft, PageField } from '@/domain/draft/drafts';
import { matchChoice, ownChoice } from '@/domain/draft/pageFields';
import { isSameLink } from '@/domain/links/links';
import type { VariantField } from '@/domain/page/variants';
import type { Linked } from '@/domain/prices/priceCheck';
import type { FetchedMetadata, PagePrice } from '@/domain/types';
import { findDraft } from '../library/draftStore';
import { changeDraft, updateDraft } from './draftStorage';
import { getDraftView, toView } from './views';

/** Gives a draft the page that was read from its link, whatever product that shows. */
export function acceptPage(id: string, details: FetchedMetadata): void {
  void updateDraft(id, (view) => withPage(view, details, currentDay()));
}

/** Like `acceptPage`, but returns false and changes nothing for another product's page. */
export function applyDetails(id: string, details: FetchedMetadata): boolean {
  const isThisProduct = showsThisProduct(getDraftView(id), details);
  if (isThisProduct) acceptPage(id, details);
  return isThisProduct;
}

export function replaceFromPage(id: string, fields: readonly PageField[]): void {
  void updateDraft(id, ({ draft }) => withReplaced(draft, fields));
}

export function takePagePrice(id: string, price: PagePrice): void {
  void updateDraft(id, (view) => withPagePrice(view, price));
}

export function chooseOption(id: string, field: VariantField, value: string): void {
  void updateDraft(id, (view) => withOption(view, field, value));
}

/** A page may be misread, or never say that a product is back, so the user can end the mark. */
export function markInStock(id: string): void {
  void changeDraft(id, { stock: 'inStock' });
}

/** Whether the draft's page speaks of the same link and variants as a check of this wish. */
function isAboutSameStock(draft: Draft, checked: Linked): boolean {
  if (!draft.page) return true;
  const { link, details } = draft.page;
  const { candidates } = matchChoice(details, ownChoice(draft, toView(draft).saved));
  return (
    isSameLink(link ?? checked.url, checked.url) &&
    shallow(candidates, matchChoice(details, checked).candidates)
  );
}

/** Call when a wish has been checked, since what a draft saw of its stock is then out of date. */
export function forgetStockSeen(checked: Linked): void {
  const draft = findDraft(checked.id);
  if (draft && isAboutSameStock(draft, checked)) void changeDraft(draft.id, { stock: 'saved' });
}
