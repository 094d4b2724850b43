import {
  fillFromWebsite,
  hasPicture,
  pictureAfter,
  priceFields,
  type Draft,
  type WishForm,
} from '@/domain/drafts';
import { valuesInUse } from '@/domain/suggestions';
import type { FetchedMetadata, PagePrice } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { allWishes, findWish } from '../library/libraryStore';
import { useSettingsStore } from '../preferences/settingsStore';
import { putDraft } from './draftStorage';
import { findDraft } from './draftStore';
import { draftWith, fieldsOf, savedFieldsOf } from './fields';

/** What stood in the fields that are still marked "from website", before a page filled them. */
function beforeLoading({ id, loaded }: Draft): Partial<WishForm> {
  const { currency, ...others } = loaded;
  const emptied = Object.fromEntries(Object.keys(others).map((field) => [field, '']));
  // A price that the user has typed was typed in the loaded currency.
  if (currency === undefined || loaded.price === undefined) return emptied;
  const first = savedFieldsOf(id).currency || useSettingsStore.getState().defaultCurrency;
  return { ...emptied, currency: first };
}

function websitePicture(draft: Draft, imageUrl: string | null): Partial<Draft> {
  const own = draft.imageFromWebsite
    ? { imagePath: undefined, pendingImageUrl: null, imageFromWebsite: false }
    : {};
  const wish = findWish(draft.id);
  const taken = imageUrl !== null && !hasPicture(pictureAfter({ ...draft, ...own }, wish));
  return { ...own, ...(taken && { pendingImageUrl: imageUrl, imageFromWebsite: true }) };
}

/**
 * Puts a page's details into the fields that are empty or still hold an earlier page's, and never
 * over what the user has typed. Returns the fields that it filled.
 */
export function applyDetails(id: string, details: FetchedMetadata): (keyof WishForm)[] {
  const draft = findDraft(id);
  if (!draft) return [];
  const { price, currency, otherPrices, category, imageUrl } = details;
  const cleared = beforeLoading(draft);
  const categories = category === null ? [] : valuesInUse(allWishes(), 'category');
  const loaded = fillFromWebsite(
    { ...fieldsOf(id), ...cleared },
    details,
    deviceLocale(),
    categories
  );
  const disagrees = price !== null && otherPrices.length > 0;
  void putDraft({
    ...draftWith(draft, { ...cleared, ...loaded }),
    ...websitePicture(draft, imageUrl),
    source: 'link',
    loaded,
    websiteImageUrl: imageUrl,
    pagePrices: disagrees ? [{ price, currency }, ...otherPrices] : otherPrices,
    suggestedCategory: loaded.category === undefined ? category : null,
  });
  return Object.keys(loaded) as (keyof WishForm)[];
}

/** Takes another of the page's prices, which is from the website as the first was. */
export function takePagePrice(id: string, price: PagePrice): void {
  const draft = findDraft(id);
  if (!draft) return;
  const fields = priceFields(price, deviceLocale());
  const changed = draftWith(draft, fields);
  void putDraft({ ...changed, loaded: { ...changed.loaded, ...fields } });
}
