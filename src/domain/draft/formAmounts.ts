// The amounts of a form. Each keeps the currency in which it was given. What follows from typed
// text is worked out for showing and is not stored, so half-typed text changes nothing for good.
import { amountAsText } from '../money/money';
import { readTypedAmount } from '../money/typedAmount';
import type { Money } from '../types';
import { fullPrice } from '../wish/cost';
import { readQuantity } from '../wish/quantity';
import {
  differences,
  fieldsWhere,
  PRICED_FIELDS,
  type Draft,
  type PricedField,
  type TextFieldName,
  type WishForm,
} from './drafts';

type FormChanges = Pick<Draft, 'changes' | 'givenIn'>;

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

/** Drops a typed sign that contradicts the currency that the user has just picked. */
export function withoutOtherSign(text: string, currency: string, locale: string): string {
  const typed = readTypedAmount(text, locale);
  const contradicts = typed.ok && amountIn(currency, text, locale) === null;
  return contradicts ? amountAsText(typed.amount, locale) : text;
}

function currenciesGiven(
  { changes, givenIn }: FormChanges,
  saved: WishForm
): Required<Draft['givenIn']> {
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

/** The saved form with the changes on top. */
export function mergeChanges(draft: FormChanges, saved: WishForm, locale: string): WishForm {
  const { changes } = draft;
  const form = { ...saved, ...changes };
  const chosen = form.currency;
  form.currency = currencyMeantBy(form.price, chosen, locale);

  // An amount given in another currency shows its own code, which the form then reports as an error.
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
  { changes }: FormChanges,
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

interface Forms {
  saved: WishForm;
  shown: WishForm;
  /** The fields that count as changed even where they equal the saved form. */
  pinned: readonly TextFieldName[];
}

/** The changes once these fields are set in the `shown` form. A currency is the price's too. */
export function addChanges(
  draft: FormChanges,
  fields: Partial<WishForm>,
  { saved, shown, pinned }: Forms,
  locale: string
): FormChanges {
  const payment = ownPayment(draft, fields, shown, locale);
  const form = { ...saved, ...draft.changes, ...fields, ...payment };
  if (fields.currency && !('price' in fields))
    form.price = withoutOtherSign(form.price, fields.currency, locale);

  const given = currenciesGiven(draft, saved);
  if ('price' in fields || 'currency' in fields) given.price = form.currency;
  if ('priceComfort' in fields) given.priceComfort = fields.currency ?? shown.currency;

  const changes = differences(form, saved);
  for (const field of pinned) changes[field] = form[field];
  for (const field of PRICED_FIELDS) {
    if (form[field] !== '' && given[field] !== saved.currency) changes[field] = form[field];
  }
  if (saved.status !== 'purchased' || 'amountPaid' in changes || 'paidCurrency' in changes)
    Object.assign(changes, payment);

  return { changes, givenIn: fieldsWhere(given, (code, field) => code !== '' && field in changes) };
}
