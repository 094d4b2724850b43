import { fillFromWebsite, formOf, hasPicture } from '../drafts';
import type { FetchedMetadata, Wish } from '../types';
import type { WishChanges } from '../wishes';
import { nameFromLink } from '../nameFromLink';

/** The form is only a go-between here, so any locale would do. */
const LOCALE = 'en-US';

/**
 * What its page adds to an imported wish: only what is empty, or was named from the link. A price
 * in another currency is left out where it would re-label a comfort.
 */
export function changesFromPage(
  wish: Wish,
  details: FetchedMetadata,
  categories: readonly string[]
): WishChanges | null {
  const form = formOf(wish, LOCALE);
  if (wish.url !== null && wish.name === nameFromLink(wish.url)) form.name = '';
  const {
    name,
    brand,
    size,
    color,
    category,
    price,
    currency = wish.currency,
  } = fillFromWebsite(form, details, LOCALE, categories);
  const relabels = currency !== wish.currency && wish.priceComfort !== null;
  const changes = Object.entries({
    name,
    brand,
    size,
    color,
    category,
    ...(price !== undefined && !relabels && { price: details.price, currency }),
    pendingImageUrl: hasPicture(wish) ? undefined : details.imageUrl,
  }).filter(([field, value]) => value !== undefined && value !== wish[field as keyof Wish]);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
