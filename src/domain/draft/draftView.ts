// Everything that the editor shows and that Save stores, derived from a draft and its saved wish.
import { isSameLink } from '../links/links';
import { optionKey } from '../page/variants';
import type { Day, PagePrice } from '../types';
import type { WishChanges, WishFields } from '../wish/wishes';
import { amountIn, mergeChanges } from './formAmounts';
import { draftPicture, hasPicture, type DraftPicture } from './draftPicture';
import {
  differences,
  fieldsWhere,
  PAGE_TEXT_FIELDS,
  PRICED_FIELDS,
  type Draft,
  type DraftContext,
  type PageField,
  type PageTextField,
  type WishForm,
} from './drafts';
import {
  fieldsFromPage,
  knownCategory,
  matchDraft,
  offeredPrices,
  offeredText,
  pictureFromPage,
  type DraftMatch,
} from './pageFields';

export interface DraftView extends DraftContext {
  draft: Draft;
  form: WishForm;
  /** The part of the form that the page gives. */
  fromPage: Partial<WishForm>;
  match: DraftMatch | null;
  /** The form still has the page's link. If not, what the page gave stays, but says nothing more. */
  hasPageLink: boolean;
  picture: DraftPicture;
  /** The day the page said "sold out", null to end the wish's mark, and undefined to leave it. */
  soldOutOn: Day | null | undefined;
}

function soldOutDay({ stock, page }: Draft, soldOut: boolean | null): DraftView['soldOutOn'] {
  if (stock === 'inStock') return null;
  if (stock === 'saved' || soldOut === null) return undefined;
  return soldOut ? page?.readOn : null;
}

export function viewDraft(draft: Draft, context: DraftContext): DraftView {
  const { wish, saved, wishes, locale } = context;
  const { page, changes, givenIn } = draft;
  const match = matchDraft(draft, saved);
  const fromPage = match ? fieldsFromPage(draft, match.offer, context) : {};
  const form = mergeChanges({ changes: { ...changes, ...fromPage }, givenIn }, saved, locale);
  const hasPageLink = page !== null && isSameLink(page.link ?? saved.url, form.url);
  const picture = draftPicture(draft, wish, match && pictureFromPage(draft, match.offer, context));
  const soldOutOn = soldOutDay(draft, hasPageLink && match ? match.offer.soldOut : null);
  return {
    wish,
    saved,
    wishes,
    locale,
    draft,
    form,
    fromPage,
    match,
    hasPageLink,
    picture,
    soldOutOn,
  };
}

/** What the page offers, while the form has its link. */
export function currentOffer({ hasPageLink, match }: DraftView): DraftMatch['offer'] | null {
  return hasPageLink && match ? match.offer : null;
}

export function isFromWebsite(view: DraftView, field: keyof WishForm): boolean {
  return view.hasPageLink && Boolean(view.fromPage[field]);
}

const MAX_OFFERED_PRICES = 3;

/** The page's prices other than the one in the form. */
export function pricesToOffer(view: DraftView): PagePrice[] {
  const offer = currentOffer(view);
  const prices = offer ? offeredPrices(offer) : [];
  return prices.filter((price) => !isInForm(price, view)).slice(0, MAX_OFFERED_PRICES);
}

function isInForm({ price, currency }: PagePrice, { form, locale }: DraftView): boolean {
  const sameCurrency = (currency ?? form.currency) === form.currency;
  return sameCurrency && amountIn(form.currency, form.price, locale) === price;
}

/** The shop's category, unless the user has such a category already. */
export function suggestedCategory(view: DraftView): string | null {
  const category = currentOffer(view)?.category ?? null;
  return knownCategory(category, view) === null ? category : null;
}

/** A saved wish that is given another link still has the picture of its old one. */
function hasOldLinksPicture({ wish, draft, form, picture }: DraftView): boolean {
  if (!wish?.url || isSameLink(wish.url, form.url)) return false;
  return hasPicture(wish) && draft.picture === null && !picture.fromWebsite;
}

/** The fields in which the page has something else than the form. */
export function fieldsThatDiffer(view: DraftView): PageField[] {
  const { draft, form, fromPage } = view;
  const offer = currentOffer(view);
  if (!offer) return [];
  const offered = offeredText(draft, offer, view);
  const differs = (field: PageTextField): boolean => {
    if (offered[field] === null || field in fromPage) return false;
    if (field === 'size' || field === 'color')
      return optionKey(offered[field]) !== optionKey(form[field]);
    if (field === 'price') return offer.price !== null && !isInForm(offer.price, view);
    return offered[field] !== form[field];
  };
  const fields = PAGE_TEXT_FIELDS.filter(differs);
  return offer.imageUrl !== null && hasOldLinksPicture(view) ? [...fields, 'picture'] : fields;
}

/** A new wish's list and currency are preset, so they alone are nothing to lose. */
const PRESET_FIELDS: readonly string[] = ['wishlistId', 'currency'];

export function hasUnsavedWork(view: DraftView): boolean {
  const { draft, wish, saved, form, fromPage, picture, soldOutOn } = view;
  if (picture.imagePath !== (wish?.imagePath ?? null)) return true;
  if (picture.pendingImageUrl !== (wish?.pendingImageUrl ?? null)) return true;
  if (soldOutOn !== undefined && soldOutOn !== (wish?.soldOutOn ?? null)) return true;
  const typed = fieldsWhere(
    draft.changes,
    (value, field) => value !== saved[field] || form[field] !== saved[field]
  );
  return Object.keys({ ...typed, ...differences(fromPage, saved) }).some(
    (field) => !draft.isNew || !PRESET_FIELDS.includes(field)
  );
}

const MONEY_FIELDS = [...PRICED_FIELDS, 'currency'] as const;

function touchedFields({ draft, fromPage }: DraftView): Set<string> {
  const touched = new Set(Object.keys({ ...draft.changes, ...fromPage }));
  if (MONEY_FIELDS.some((field) => touched.has(field)))
    MONEY_FIELDS.forEach((field) => touched.add(field));
  // Pausing a due wish drops its date unless one is given, and the editor saves what it shows.
  if (touched.has('status')) touched.add('decisionDate');
  return touched;
}

/**
 * What Save sets, given the checked form. That is only what was touched, so a change made elsewhere
 * meanwhile stays. Amounts go with their currency.
 */
export function changesOnSave(view: DraftView, { paid, ...fields }: WishFields): WishChanges {
  const { draft, wish, soldOutOn } = view;
  const { imagePath, imageFromWebsite, pendingImageUrl, pendingImageTries } = view.picture;
  const touched = touchedFields(view);
  const setsPayment = wish?.status !== 'purchased' || 'amountPaid' in draft.changes;
  const pageName = currentOffer(view)?.name;
  return {
    ...fieldsWhere(fields, (_value, field) => touched.has(field)),
    ...(fields.status === 'purchased' && setsPayment && { paid }),
    ...(soldOutOn !== undefined && { soldOutOn }),
    ...(pageName && { pageName }),
    imagePath,
    imageFromWebsite,
    pendingImageUrl,
    pendingImageTries,
  };
}
