import { fillFromWebsite, wishToForm, hasPicture } from '../draft/drafts';
import { soldOutSeen } from '../page/stock';
import type { Day, FetchedMetadata, Wish } from '../types';
import type { WishChanges } from '../wish/wishes';

/** The form is only a go-between here, so any locale would do. */
const LOCALE = 'en-US';

/**
 * What its page adds to an imported wish: only what is empty, and the name if it is `madeUpName`.
 * A price in another currency is left out where it would re-label a comfort.
 */
export function changesFromPage(
  wish: Wish,
  details: FetchedMetadata,
  known: { madeUpName?: string; categories: readonly string[]; today: Day }
): WishChanges | null {
  const form = wishToForm(wish, LOCALE);
  if (wish.name === known.madeUpName) form.name = '';
  const filled = fillFromWebsite(form, details, LOCALE, known.categories);
  const { name, brand, size, color, category, currency = wish.currency } = filled;
  const relabels = currency !== wish.currency && wish.priceComfort !== null;
  const changes = Object.entries({
    ...{ name, brand, size, color, category },
    ...(filled.price !== undefined && !relabels && { price: details.price, currency }),
    soldOutOn: soldOutSeen(details.inStock, known.today),
    pendingImageUrl: hasPicture(wish) ? undefined : details.imageUrl,
  }).filter(([field, value]) => value !== undefined && value !== wish[field as keyof Wish]);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
