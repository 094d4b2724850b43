// Sorts what `matchPage` says of a wish into the result of a price check.
import { matchPage, type Doubt } from '../page/matchPage';
import { isOtherVariant, varyingFields, type VariantChoice } from '../page/variants';
import type { Day, FetchedMetadata, Money, Variant, Wish } from '../types';
import type { WishChanges } from '../wish/wishes';

/** Why a page gave nothing. `skipped` was never asked for, as its shop had refused twice. */
export type PageFailure = 'offline' | 'refused' | 'timeout' | 'failed' | 'empty' | 'skipped';

export type Linked = Wish & { url: string };

export type Verdict =
  'fell' | 'rose' | 'first' | 'backInStock' | 'soldOut' | 'inDoubt' | 'unchanged' | 'failed';

export interface PriceCheck {
  /** As it was when its page was loaded. */
  wish: Linked;
  page: FetchedMetadata | null;
  verdict: Verdict;
  /** The product's name, as read. */
  title: string | null;
  /** The size and colour that the result is for, where the page lists several. */
  variant: VariantChoice | null;
  /** The page lists sizes or colours, but not the wish's. */
  unlisted: boolean;
  /** The variants for the user to pick from, where the price depends on which is meant. */
  choices: readonly Variant[];
  /** The page's prices other than the saved one. None while a variant is still to be picked. */
  newPrices: Money[];
  holdsSaved: boolean;
  doubts: Doubt[];
  /** True marks the wish as sold out, false ends that mark, and null leaves it as it is. */
  soldOut: boolean | null;
  /** Why there is no price at all. */
  failure: PageFailure | null;
}

export function hasLink(wish: Wish): wish is Linked {
  return wish.url !== null;
}

/** Those with a link. What has been bought is left out, unless there is nothing else. */
export function wishesToCheck(wishes: readonly Wish[]): Linked[] {
  const linked = wishes.filter(hasLink);
  const open = linked.filter(({ status }) => status !== 'purchased');
  return open.length > 0 ? open : linked;
}

/** `back` is said only of a wish that was marked as sold out. */
export function stockNews({
  wish,
  soldOut,
}: Pick<PriceCheck, 'wish' | 'soldOut'>): 'soldOut' | 'back' | null {
  if (soldOut) return 'soldOut';
  return soldOut === false && wish.soldOutOn !== null ? 'back' : null;
}

function chooseVerdict(check: Omit<PriceCheck, 'verdict'>): Verdict {
  const { wish, newPrices, holdsSaved, doubts, soldOut } = check;
  const [found] = newPrices;
  if (soldOut) return 'soldOut';
  if (doubts.length > 0) return 'inDoubt';
  if (found && !holdsSaved) {
    if (wish.price === null) return 'first';
    return found.amount < wish.price ? 'fell' : 'rose';
  }
  if (stockNews(check) === 'back') return 'backInStock';
  return holdsSaved ? 'unchanged' : 'failed';
}

export function failedCheck(wish: Linked, failure: PageFailure): PriceCheck {
  return {
    wish,
    page: null,
    verdict: 'failed',
    title: null,
    variant: null,
    unlisted: false,
    choices: [],
    newPrices: [],
    holdsSaved: false,
    doubts: [],
    soldOut: null,
    failure,
  };
}

/** `variantPicked` says that the user has just picked one, and is not to be asked again. */
export function checkPage(wish: Linked, page: FetchedMetadata, variantPicked = false): PriceCheck {
  const match = matchPage(wish, page, 'priceCheck');
  const { sameProduct, offer, candidates, newPrices, holdsSavedPrice, doubts } = match;
  const asks = match.needsVariant && !variantPicked;
  const isNarrowed =
    sameProduct && candidates.length > 0 && candidates.length < page.variants.length;
  const variantsToPick = candidates.length > 0 ? candidates : page.variants;
  const check = {
    wish,
    page,
    title: offer.name,
    variant: isNarrowed ? { size: offer.size, color: offer.color } : null,
    unlisted: sameProduct && match.unlisted.length > 0,
    choices: asks ? variantsToPick : [],
    newPrices: asks ? [] : newPrices,
    holdsSaved: holdsSavedPrice,
    doubts,
    soldOut: sameProduct ? offer.soldOut : null,
    failure: asks || holdsSavedPrice || newPrices.length > 0 ? null : ('empty' as const),
  };
  return { ...check, verdict: chooseVerdict(check) };
}

/** The check once the wish is for this variant. Only the fields in which variants differ are set. */
export function checkVariant(wish: Linked, page: FetchedMetadata, variant: Variant): PriceCheck {
  const picked = { ...wish };
  for (const field of varyingFields(page.variants)) picked[field] = variant[field];
  if (isOtherVariant(wish, picked)) picked.soldOutOn = null;
  return checkPage(picked, page, true);
}

/** The check once the user has said that the page is the right one, whatever its name or address. */
export function checkAcceptedPage(wish: Linked, page: FetchedMetadata): PriceCheck {
  return checkPage({ ...wish, pageName: page.title }, { ...page, redirectedTo: undefined });
}

/** The price that starts ticked. Any other waits for the user's own tick. */
export function preselectedPrice({ newPrices, holdsSaved, doubts }: PriceCheck): Money | null {
  return holdsSaved || doubts.length > 0 ? null : (newPrices[0] ?? null);
}

/** What a check stores without asking: the sold-out mark and the page's name. `wish` is as it is now. */
export function changesFromCheck(check: PriceCheck, wish: Wish, today: Day): WishChanges | null {
  if (check.wish.url !== wish.url || check.doubts.includes('otherProduct')) return null;
  const changes: WishChanges = {};
  const soldOutOn = check.soldOut ? today : null;
  if (check.soldOut !== null && soldOutOn !== wish.soldOutOn) changes.soldOutOn = soldOutOn;
  if (check.title !== null && check.title !== wish.pageName) changes.pageName = check.title;
  return Object.keys(changes).length > 0 ? changes : null;
}

/** The price comfort that taking this price would clear, because its currency differs. */
export function comfortLostBy({ priceComfort, currency }: Wish, found: Money): Money | null {
  return priceComfort === null || found.currency === currency
    ? null
    : { amount: priceComfort, currency };
}

/** No amount is carried into another currency. */
export function changesForPrice(wish: Wish, found: Money, newComfort: number | null): WishChanges {
  return {
    price: found.amount,
    currency: found.currency,
    priceComfort: found.currency === wish.currency ? wish.priceComfort : newComfort,
  };
}
