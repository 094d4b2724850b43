// The page's layer of a draft's form: `matchPage`'s offer, put into the fields that are free for it.
import { amountAsText } from '../money/money';
import { matchPage, type PageMatch } from '../page/matchPage';
import type { PageOffer } from '../page/offer';
import { optionKey, VARIANT_FIELDS, type VariantChoice, type VariantField } from '../page/variants';
import type { FetchedMetadata, PagePrice, Variant } from '../types';
import { memoize, memoizeWeakly } from '../utils/memoize';
import { findSpelling, valuesInUse } from '../wish/suggestions';
import { hasPicture, isWebsitePicture } from './draftPicture';
import {
  PAGE_TEXT_FIELDS,
  type Draft,
  type DraftContext,
  type PageTextField,
  type WishForm,
} from './drafts';

export type DraftMatch = Pick<PageMatch, 'variant' | 'candidates' | 'unlisted' | 'offer'>;

/** Whether it is the same product is settled at the load, and the editor compares no prices. */
const ANY_WISH = { name: '', pageName: null, url: '', price: null, currency: '' };

// Kept by size and colour, so that a keystroke in another field does not go through the variants.
const cachedMatch = memoizeWeakly((details: FetchedMetadata) =>
  memoize((size: string | null) =>
    memoize((color: string | null) => matchPage({ ...ANY_WISH, size, color }, details, 'details'))
  )
);

export function matchChoice(details: FetchedMetadata, { size, color }: VariantChoice): DraftMatch {
  return cachedMatch(details)(size)(color);
}

/** The size and the colour that the user chose, typed or saved. */
export function ownChoice({ changes, choices }: Draft, saved: WishForm): VariantChoice {
  const own = (field: VariantField): string =>
    changes[field] ?? (choices.replaced.includes(field) ? '' : saved[field]);
  return { size: own('size'), color: own('color') };
}

export function matchDraft(draft: Draft, saved: WishForm): DraftMatch | null {
  return draft.page && matchChoice(draft.page.details, ownChoice(draft, saved));
}

export function offeredPrices({ price, otherPrices }: PageOffer): PagePrice[] {
  return price ? [price, ...otherPrices] : otherPrices;
}

/** A picked price holds only while the page offers it for the chosen variant. */
function chosenPrice({ choices: { price: picked } }: Draft, offer: PageOffer): PagePrice | null {
  const isPicked = ({ price, currency }: PagePrice): boolean =>
    price === picked?.price && currency === picked.currency;
  return offeredPrices(offer).find(isPicked) ?? offer.price;
}

/** The shop's category is filled only if the user has it already, and then in their spelling. */
export function knownCategory(category: string | null, { wishes }: DraftContext): string | null {
  return category && findSpelling(valuesInUse(wishes, 'category'), category);
}

/** What the page has for each text field, as the form would hold it. */
export function offeredText(
  draft: Draft,
  offer: PageOffer,
  context: DraftContext
): Record<PageTextField, string | null> {
  const { name, brand, color, size } = offer;
  const chosen = chosenPrice(draft, offer);
  const price = chosen && amountAsText(chosen.price, context.locale);
  return { name, brand, color, size, category: knownCategory(offer.category, context), price };
}

function firstPricedVariant({ page }: Draft): Variant | undefined {
  return page?.details.variants.find(({ price }) => price !== null);
}

/** The price goes by the variant, and this choice has none. A saved one is the saved choice's. */
function isPriceOpen(draft: Draft, offer: PageOffer, saved: WishForm): boolean {
  if ('price' in draft.changes || chosenPrice(draft, offer) || !firstPricedVariant(draft))
    return false;
  if (saved.price === '') return true;
  const choice = ownChoice(draft, saved);
  return (
    draft.choices.replaced.includes('price') &&
    VARIANT_FIELDS.some((field) => optionKey(choice[field]) !== optionKey(saved[field]))
  );
}

/** The currency comes with the price. */
function pageCurrency(draft: Draft, offer: PageOffer): string | null {
  const price = chosenPrice(draft, offer);
  const stated = (price ?? firstPricedVariant(draft))?.currency ?? draft.page?.details.currency;
  // A new wish has none of its own, and would jump to the default between two choices.
  const relabelsNothing = draft.isNew && (draft.givenIn.priceComfort ?? stated) === stated;
  return stated && (price || relabelsNothing) ? stated : null;
}

/** The page fills a field that the user has not set, if it is empty or they asked to replace it. */
export function fieldsFromPage(
  draft: Draft,
  offer: PageOffer,
  context: DraftContext
): Partial<WishForm> {
  const { changes, choices } = draft;
  const { saved } = context;
  const offered = offeredText(draft, offer, context);
  const fields: Partial<WishForm> = {};
  for (const field of PAGE_TEXT_FIELDS) {
    const isFree = !(field in changes) && (saved[field] === '' || choices.replaced.includes(field));
    if (isFree && offered[field] !== null) fields[field] = offered[field];
  }
  if (isPriceOpen(draft, offer, saved)) fields.price = '';
  if (fields.price === undefined) return fields;
  const currency = choices.currency ?? pageCurrency(draft, offer);
  return currency ? { ...fields, currency } : fields;
}

/** The page's picture, if the wish has room for it or has the website's one of another variant. */
export function pictureFromPage(
  { page, choices }: Draft,
  { imageUrl, variantImageUrl }: PageOffer,
  { wish, saved }: DraftContext
): string | null {
  if (!wish || !hasPicture(wish) || choices.replaced.includes('picture')) return imageUrl;
  if (!page || !isWebsitePicture(wish)) return null;
  return imageUrl === matchChoice(page.details, saved).offer.imageUrl ? null : variantImageUrl;
}
