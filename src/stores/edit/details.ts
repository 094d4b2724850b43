import { currentDay } from '@/domain/dates/dates';
import { withOption, withPage, withPagePrice, withReplaced } from '@/domain/draft/draftEdits';
import type { PageField } from '@/domain/draft/drafts';
import { isSameLink } from '@/domain/links/links';
import type { VariantField } from '@/domain/page/variants';
import type { FetchedMetadata, PagePrice } from '@/domain/types';
import { findDraft } from '../library/draftStore';
import { changeDraft, updateDraft } from './draftStorage';

/** Gives a draft the page that was read from its link. */
export function applyDetails(id: string, details: FetchedMetadata): void {
  void updateDraft(id, (view) => withPage(view, details, currentDay()));
}

/** The user says that a page which looks like another product's is the right one. */
export function acceptPage(id: string): void {
  void updateDraft(id, ({ draft }) => ({
    ...draft,
    choices: { ...draft.choices, accepted: true },
  }));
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

/** Call when a link has been read again, since what a draft saw of its stock is then out of date. */
export function forgetStockSeen(id: string, link: string): void {
  const pageLink = findDraft(id)?.page?.link ?? link;
  if (isSameLink(pageLink, link)) void changeDraft(id, { stock: 'saved' });
}
