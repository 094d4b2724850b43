// What the user can do to a draft. Each function takes the draft's view and returns the next draft.
import { isSameLink } from '../links/links';
import { matchPage } from '../page/matchPage';
import { listsOption, VARIANT_FIELDS, type VariantField } from '../page/variants';
import type { Day, FetchedMetadata, PagePrice } from '../types';
import { addChanges } from './formAmounts';
import { isWebsitePicture, withoutFailedDownload } from './draftPicture';
import {
  fieldsWhere,
  isBlank,
  NO_CHOICES,
  PAGE_TEXT_FIELDS,
  type Draft,
  type PageChoices,
  type PageField,
  type WishForm,
} from './drafts';
import { currentOffer, type DraftView } from './draftView';
import { matchDraft, offeredText } from './pageFields';
import { heldChoice, OTHER_FIELD } from './variantOptions';

/** Adds the page's values that must stay as they are when the user sets these fields. */
function withCompanions(view: DraftView, fields: Partial<WishForm>): Partial<WishForm> {
  const { fromPage } = view;
  const all = { ...fields };
  if ('price' in fields && fromPage.currency) all.currency ??= fromPage.currency;
  // This currency corrects none of the page's, and must not bring a saved price back.
  if ('currency' in fields && fromPage.price === '' && !fromPage.currency) all.price ??= '';
  for (const field of VARIANT_FIELDS) {
    const held = OTHER_FIELD[field] in fields && field in fromPage && heldChoice(view)[field];
    if (held) all[field] ??= held;
  }
  return all;
}

/** The user sets these fields, which are theirs from then on. */
export function withFields(view: DraftView, typed: Partial<WishForm>): Draft {
  const { draft, saved, form: shown, fromPage, locale } = view;
  const fields = withCompanions(view, typed);
  const choices = {
    ...draft.choices,
    replaced: draft.choices.replaced.filter((field) => !(field in fields)),
    options: VARIANT_FIELDS.filter(
      (field) => !(field in typed) && (field in fields || draft.choices.options.includes(field))
    ),
  };
  // A currency picked beside the page's price corrects that of every variant.
  if (fields.currency && 'price' in fromPage && !('price' in fields)) {
    choices.currency = fields.currency;
    delete fields.currency;
  }

  // The page would fill an emptied field again at once, and a tap would replace a typed price.
  const own = { ...draft.changes, ...fields };
  const pinned = PAGE_TEXT_FIELDS.filter(
    (field) => draft.page && (field === 'price' ? field in own : own[field] === '')
  );
  const { changes, givenIn } = addChanges(draft, fields, { saved, shown, pinned }, locale);
  const sharedName = isSameLink(fields.url ?? shown.url, shown.url) ? draft.sharedName : null;
  return { ...draft, changes, givenIn, choices, sharedName };
}

function withoutChanges(draft: Draft, fields: readonly PageField[]): Draft {
  const stays = (_value: unknown, field: string): boolean => !fields.includes(field as PageField);
  const options = draft.choices.options.filter((field) => !fields.includes(field));
  return {
    ...draft,
    changes: fieldsWhere(draft.changes, stays),
    givenIn: fieldsWhere(draft.givenIn, stays),
    choices: { ...draft.choices, options },
    picture: fields.includes('picture') ? null : draft.picture,
  };
}

function withChoices(draft: Draft, choices: Partial<PageChoices>): Draft {
  return { ...draft, choices: { ...draft.choices, ...choices } };
}

/** Hands these fields to the page, whatever was typed or saved in them. */
export function withReplaced(draft: Draft, fields: readonly PageField[]): Draft {
  const replaced = [...new Set([...draft.choices.replaced, ...fields])];
  return withChoices(withoutChanges(draft, fields), { replaced });
}

/** The user picks one of the page's prices, in the currency that it is offered in. */
export function withPagePrice({ draft, form }: DraftView, price: PagePrice): Draft {
  const currency = price.currency === null ? form.currency : null;
  return withReplaced(withChoices(draft, { price, currency }), ['price']);
}

/** A picture from the website gives way to a choice that has a picture of its own. */
function pictureFollows(before: DraftView, chosen: Draft, field: VariantField): boolean {
  const { picture, draft, match, saved } = before;
  const url = matchDraft(chosen, saved)?.offer.variantImageUrl;
  if (!url || !(picture.fromWebsite || isWebsitePicture(picture))) return false;
  return field === 'color' || url !== (draft.picture?.url ?? match?.offer.imageUrl);
}

/** The user taps a size or a colour. Price, stock and picture follow, unless they are the user's. */
export function withOption(view: DraftView, field: VariantField, value: string): Draft {
  const draft: Draft = { ...withFields(view, { [field]: value }), stock: 'page' };
  const followers: PageField[] = [];
  if (isBlank(draft.changes.price)) followers.push('price');
  if (pictureFollows(view, draft, field)) followers.push('picture');
  const options = [...draft.choices.options, field];
  return withReplaced(withChoices(draft, { options }), followers);
}

/** Whether a page that was just read from the form's link shows this wish's product. */
export function showsThisProduct(view: DraftView, details: FetchedMetadata): boolean {
  const { draft, wish, saved, form } = view;
  const savedPageName = wish && isSameLink(saved.url, form.url) ? wish.pageName : null;
  const pageName = currentOffer(view)?.name ?? savedPageName;
  // A name that another link's page gave says nothing about this one.
  const name = draft.changes.name ?? saved.name;
  return matchPage({ ...form, name, pageName, price: null }, details, 'details').sameProduct;
}

/** A tapped size or colour stays only if the next page lists it too, and the price then follows. */
function withListedOptions({ draft, form }: DraftView, details: FetchedMetadata): Draft {
  const { options, replaced } = draft.choices;
  const unlisted = options.filter((field) => !listsOption(details, field, form[field]));
  const rest = withoutChanges(draft, unlisted);
  const listed = rest.choices.options;
  const followers = replaced.filter((field) => field === 'price' && listed.length > 0);
  return withChoices(rest, { ...NO_CHOICES, options: listed, replaced: followers });
}

/** What the user decided about one page does not hold for another link or product. */
function withoutPageChoices(view: DraftView, details: FetchedMetadata): Draft {
  const { picture } = view.draft;
  const fresh: Draft = { ...withListedOptions(view, details), stock: 'page' };
  if (picture?.imagePath === null && details.imageUrl !== null)
    return withReplaced(fresh, ['picture']);
  const isOwn = picture?.imagePath !== undefined && !picture.fromWebsite;
  return { ...fresh, picture: isOwn ? { imagePath: picture.imagePath } : null };
}

/** The page of the form's link has been read. It takes the place of any earlier one. */
export function withPage(view: DraftView, details: FetchedMetadata, readOn: Day): Draft {
  const isOtherPage = view.draft.page && !(view.hasPageLink && showsThisProduct(view, details));
  const before = isOtherPage ? withoutPageChoices(view, details) : view.draft;
  const draft: Draft = {
    ...withoutFailedDownload(before),
    source: 'link',
    page: { link: view.form.url, readOn, details },
  };
  const offer = matchDraft(draft, view.saved)?.offer;
  if (!offer) return draft;

  // A load also fills the fields that the user has emptied.
  const offered = offeredText(draft, offer, view);
  const emptied = PAGE_TEXT_FIELDS.filter(
    (field) => field in draft.changes && isBlank(draft.changes[field]) && offered[field] !== null
  );
  return withReplaced(offer.soldOut === null ? draft : { ...draft, stock: 'page' }, emptied);
}
