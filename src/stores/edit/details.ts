import { currentDay } from '@/domain/dates/dates';
import { amountIn, isLoadedFrom, shownFields } from '@/domain/draft/draftFields';
import {
  differences,
  fieldsWhere,
  fillFromWebsite,
  hasPicture,
  pictureAfter,
  priceFields,
  type Draft,
  type WishForm,
} from '@/domain/draft/drafts';
import { isSameLink } from '@/domain/links/links';
import { soldOutSeen } from '@/domain/page/stock';
import { valuesInUse } from '@/domain/wish/suggestions';
import type { FetchedMetadata, PagePrice } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { allWishes, findWish } from '../library/libraryStore';
import { useSettingsStore } from '../preferences/settingsStore';
import { putDraft } from './draftStorage';
import { findDraft, useDraftStore } from '../library/draftStore';
import { draftWith, getFormFields, getSavedFields } from './fields';

/** The draft without what an earlier link's page gave it, and the user has left as it was. */
function withoutOtherPage(draft: Draft): Draft {
  if (isLoadedFrom(draft, getFormFields(draft.id).url)) return draft;
  const { currency, ...others } = draft.loaded;
  const saved = getSavedFields(draft.id);
  const cleared: Partial<WishForm> = fieldsWhere(saved, (_value, field) => field in others);
  // A saved price comes back with its currency. One that the user typed was in the loaded one.
  if (cleared.price || (currency !== undefined && others.price !== undefined))
    cleared.currency = saved.currency || useSettingsStore.getState().defaultCurrency;
  return {
    ...draftWith(draft, cleared),
    ...(draft.imageFromWebsite && { imagePath: undefined, pendingImageUrl: null }),
    imageFromWebsite: false,
    pictureRemoved: false,
    loaded: {},
    loadedFrom: null,
    soldOutOn: undefined,
    pagePrices: [],
    suggestedCategory: null,
  };
}

/** For a link that has failed to load: an earlier link's details are not its own. */
export function dropOtherPage(id: string): void {
  const draft = findDraft(id);
  if (draft) void putDraft(withoutOtherPage(draft));
}

function wantsPicture(draft: Draft): boolean {
  const coming = useDraftStore.getState().photos[draft.id] !== undefined;
  return !coming && !draft.pictureRemoved && !hasPicture(pictureAfter(draft, findWish(draft.id)));
}

/** A saved wish that is given another link still has the picture of its old one. */
function hasFormerPicture(draft: Draft, link: string): boolean {
  const wish = findWish(draft.id);
  if (!wish?.url || isSameLink(wish.url, link)) return false;
  return hasPicture(wish) && draft.imagePath === undefined && draft.pendingImageUrl === null;
}

function soldOutAfter(draft: Draft, inStock: boolean | null): Draft['soldOutOn'] {
  const seen = soldOutSeen(inStock, currentDay());
  if (seen === undefined) return draft.soldOutOn;
  // "In stock" is something to save only for a wish that is marked sold out.
  return seen ?? (findWish(draft.id)?.soldOutOn ? null : undefined);
}

/** On the user's word, as a page may be misread or never say that a product is back. */
export function markInStock(id: string): void {
  const draft = findDraft(id);
  if (draft) void putDraft({ ...draft, soldOutOn: soldOutAfter(draft, true) });
}

/** For a link that has been read since: what a draft saw of its stock is out of date. */
export function forgetStockSeen(id: string, link: string): void {
  const draft = findDraft(id);
  if (draft?.soldOutOn !== undefined && isLoadedFrom(draft, link))
    void putDraft({ ...draft, soldOutOn: undefined });
}

type FieldName = keyof WishForm;

export interface Applied {
  filled: FieldName[];
  /** What holds something else than the page does. */
  kept: (FieldName | 'picture')[];
}

/**
 * Puts the details of the draft's link into the fields that are empty or still hold another link's.
 * With `replace`, which only the user asks for, they go over whatever stands there.
 */
export function applyDetails(id: string, details: FetchedMetadata, replace = false): Applied {
  const found = findDraft(id);
  if (!found) return { filled: [], kept: [] };
  const { price, currency, otherPrices, category, imageUrl } = details;
  const locale = deviceLocale();
  const draft = withoutOtherPage(found);
  const form = shownFields(draft, getSavedFields(id), locale);
  const categories = category === null ? [] : valuesInUse(allWishes(), 'category');
  const filled = fillFromWebsite(replace ? {} : form, details, locale, categories);
  const changed = draftWith(draft, filled);

  const words = fillFromWebsite({}, { ...details, price: null }, locale, categories);
  const kept = Object.keys(differences(words, { ...form, ...filled })) as Applied['kept'];
  const priceKept =
    price !== null &&
    filled.price === undefined &&
    ((currency ?? form.currency) !== form.currency ||
      amountIn(form.currency, form.price, locale) !== price);
  const disagrees = price !== null && (priceKept || otherPrices.length > 0);
  const formerPicture = imageUrl !== null && hasFormerPicture(draft, form.url);
  const takesPicture = imageUrl !== null && ((replace && formerPicture) || wantsPicture(draft));
  if (priceKept) kept.push('price');
  if (formerPicture) kept.push('picture');

  void putDraft({
    ...changed,
    ...(takesPicture && {
      pendingImageUrl: imageUrl,
      pendingImageTries: null,
      imageFromWebsite: true,
    }),
    source: 'link',
    loaded: { ...changed.loaded, ...filled },
    loadedFrom: form.url,
    soldOutOn: soldOutAfter(draft, details.inStock),
    websiteImageUrl: imageUrl,
    pagePrices: disagrees ? [{ price, currency }, ...otherPrices] : otherPrices,
    suggestedCategory: filled.category === undefined ? category : null,
  });
  return {
    filled: Object.keys(filled) as FieldName[],
    kept,
  };
}

/** Takes another of the page's prices, which is from the website as the first was. */
export function takePagePrice(id: string, price: PagePrice): void {
  const draft = findDraft(id);
  if (!draft) return;
  const fields = priceFields(price, deviceLocale());
  const changed = draftWith(draft, fields);
  void putDraft({ ...changed, loaded: { ...changed.loaded, ...fields } });
}
