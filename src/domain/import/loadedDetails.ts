import type { PageOffer } from '../page/offer';
import type { Day, Wish } from '../types';
import { findSpelling } from '../wish/suggestions';
import type { WishChanges } from '../wish/wishes';

interface FillContext {
  /** The name that the import made from the wish's link, which counts as empty. */
  madeUpName?: string;
  /** The user's own. */
  categories: readonly string[];
  today: Day;
}

/** A price in another currency is left out where it would re-label the wish's comfort. */
function fillPrice(wish: Wish, { price }: PageOffer): WishChanges {
  if (price === null || wish.price !== null) return {};
  const currency = price.currency ?? wish.currency;
  const relabelsComfort = currency !== wish.currency && wish.priceComfort !== null;
  return relabelsComfort ? {} : { price: price.price, currency };
}

/** Fills an imported wish's empty fields from what `matchPage` offers. Null if nothing changes. */
export function fillFromOffer(
  wish: Wish,
  offer: PageOffer,
  { madeUpName, categories, today }: FillContext
): WishChanges | null {
  const filled: WishChanges = {
    name: (wish.name === madeUpName && offer.name) || wish.name,
    pageName: offer.name ?? wish.pageName,
    brand: wish.brand ?? offer.brand,
    size: wish.size ?? offer.size,
    color: wish.color ?? offer.color,
    category: wish.category ?? findSpelling(categories, offer.category),
    ...fillPrice(wish, offer),
  };
  if (offer.soldOut !== null) filled.soldOutOn = offer.soldOut ? today : null;
  if (wish.imagePath === null) filled.pendingImageUrl = wish.pendingImageUrl ?? offer.imageUrl;

  const changes = Object.entries(filled).filter(
    ([field, value]) => value !== wish[field as keyof Wish]
  );
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
