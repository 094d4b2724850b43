// How a draft's changes and its saved wish make one form. Each amount keeps the currency in which
// it was given. What follows from typed text is worked out for showing and is not stored, so text
// that is half typed changes nothing for good.
import { fullPrice } from '../wish/cost';
import {
  differences,
  fieldsWhere,
  pictureAfter,
  PRICED_FIELDS,
  type Draft,
  type PricedField,
  type WishForm,
} from './drafts';
import { isSameLink } from '../links/links';
import { amountAsText } from '../money/money';
import { readQuantity } from '../wish/quantity';
import { readTypedAmount } from '../money/typedAmount';
import type { Money, Wish } from '../types';
import type { WishChanges, WishFields } from '../wish/wishes';

/** The currency that the text's own sign names, or else the chosen one. */
export function currencyMeantBy(text: string, chosen: string, locale: string): string {
  const typed = readTypedAmount(text, locale);
  return (typed.ok && typed.currency) || chosen;
}

/** The text's amount, unless it has none or its sign cannot mean that currency. */
export function amountIn(currency: string, text: string, locale: string): number | null {
  const typed = readTypedAmount(text, locale);
  if (!typed.ok) return null;
  return typed.currencies.length === 0 || typed.currencies.includes(currency) ? typed.amount : null;
}

/** For a currency that the user has just picked beside the amount. */
export function withoutOtherSign(text: string, currency: string, locale: string): string {
  const typed = readTypedAmount(text, locale);
  const contradicts = typed.ok && amountIn(currency, text, locale) === null;
  return contradicts ? amountAsText(typed.amount, locale) : text;
}

function currenciesGiven({ changes, givenIn }: Draft, saved: WishForm): Required<Draft['givenIn']> {
  const given = (field: PricedField): string =>
    givenIn[field] ?? ((field in changes && changes.currency) || saved.currency);
  return { price: given('price'), priceComfort: given('priceComfort') };
}

/** Price times quantity, while both can be read. */
export function typedTotal(
  { price, currency, quantity }: Pick<WishForm, 'price' | 'currency' | 'quantity'>,
  locale: string
): Money | null {
  const count = readQuantity(quantity);
  if (count === null) return null;
  return fullPrice({ price: amountIn(currency, price, locale), currency, quantity: count });
}

/** What the editor shows. `saved` is the form of the draft's wish as it is now. */
export function shownFields(draft: Draft, saved: WishForm, locale: string): WishForm {
  const { changes } = draft;
  const form = { ...saved, ...changes };
  const chosen = form.currency;
  form.currency = currencyMeantBy(form.price, chosen, locale);

  // With its own code beside it, an amount is an error in any other currency until it is mended.
  const given = currenciesGiven(draft, saved);
  for (const field of PRICED_FIELDS) {
    const amount =
      given[field] === form.currency ? null : amountIn(given[field], form[field], locale);
    if (amount !== null) form[field] = `${amountAsText(amount, locale)} ${given[field]}`;
  }

  if ('amountPaid' in changes) {
    form.paidCurrency = currencyMeantBy(form.amountPaid, changes.paidCurrency ?? chosen, locale);
  } else if (form.status === 'purchased' && saved.status !== 'purchased') {
    form.amountPaid = amountAsText(typedTotal(form, locale)?.amount ?? null, locale);
    form.paidCurrency = form.currency;
  }
  return form;
}

/** Once the user has set either, the amount paid and its currency are both theirs. */
function ownPayment(
  { changes }: Draft,
  fields: Partial<WishForm>,
  shown: WishForm,
  locale: string
): Partial<WishForm> {
  if (!('amountPaid' in changes || 'amountPaid' in fields || 'paidCurrency' in fields)) return {};
  const paidCurrency = fields.paidCurrency ?? changes.paidCurrency ?? shown.paidCurrency;
  const standing = fields.paidCurrency
    ? withoutOtherSign(shown.amountPaid, paidCurrency, locale)
    : shown.amountPaid;
  return { amountPaid: fields.amountPaid ?? standing, paidCurrency };
}

/** The draft once these fields are set. A currency that is set is the price's too. */
export function withFields(
  draft: Draft,
  fields: Partial<WishForm>,
  saved: WishForm,
  locale: string
): Draft {
  const shown = shownFields(draft, saved, locale);
  const payment = ownPayment(draft, fields, shown, locale);
  const form = { ...saved, ...draft.changes, ...fields, ...payment };
  if (fields.currency && !('price' in fields))
    form.price = withoutOtherSign(form.price, fields.currency, locale);

  const given = currenciesGiven(draft, saved);
  if ('price' in fields || 'currency' in fields) given.price = form.currency;
  if ('priceComfort' in fields) given.priceComfort = fields.currency ?? shown.currency;

  const changes = differences(form, saved);
  for (const field of PRICED_FIELDS) {
    if (form[field] !== '' && given[field] !== saved.currency) changes[field] = form[field];
  }
  if (saved.status !== 'purchased' || 'amountPaid' in changes || 'paidCurrency' in changes)
    Object.assign(changes, payment);

  return {
    ...draft,
    changes,
    givenIn: fieldsWhere(given, (code, field) => code !== '' && field in changes),
    loaded: fieldsWhere(draft.loaded, (value, field) => value === form[field]),
    ...(!isSameLink(form.url, shown.url) && { websiteImageUrl: null, sharedName: null }),
  };
}

/** Whether what the draft has loaded is from the page that this link leads to. */
export function isLoadedFrom({ loadedFrom }: Draft, link: string): boolean {
  return loadedFrom === null || isSameLink(loadedFrom, link);
}

const WITH_CURRENCY: readonly string[] = [...PRICED_FIELDS, 'currency'];

/**
 * What Save sets, given the checked form. That is only what was touched, so a change made elsewhere
 * meanwhile stays. Amounts go with their currency.
 */
export function changesOnSave(
  draft: Draft,
  { paid, ...fields }: WishFields,
  wish: Wish | undefined
): WishChanges {
  const { changes, soldOutOn, pendingImageUrl, pendingImageTries } = draft;
  const priced = WITH_CURRENCY.some((field) => field in changes);
  const paysAnew = wish?.status !== 'purchased' || 'amountPaid' in changes;
  return {
    ...fieldsWhere(
      fields,
      (_value, field) => field in changes || (priced && WITH_CURRENCY.includes(field))
    ),
    ...(fields.status === 'purchased' && paysAnew && { paid }),
    ...(soldOutOn !== undefined && isLoadedFrom(draft, fields.url ?? '') && { soldOutOn }),
    ...pictureAfter(draft, wish),
    ...(pendingImageUrl !== null && { pendingImageTries }),
  };
}
