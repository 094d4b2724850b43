import type { WishForm } from '../draft/drafts';
import { LONGEST_LINE } from '../import/text/line';
import { readSingleLine } from '../import/text/singleLine';
import type { ImportChoices, ReadFields } from '../import/types';
import type { WrittenPrice } from '../import/values/writtenPrice';
import { LIMITS } from '../limits';
import { readLinks } from '../links/links';
import { toWishName } from '../links/nameFromLink';
import { amountAsText } from '../money/money';
import { readTypedAmount } from '../money/typedAmount';
import { fitsWithin, singleLine } from '../text/text';

type Context = Pick<ImportChoices, 'locale' | 'currency' | 'today'>;

const ADDRESS = /^(?:[a-z][a-z\d+.-]*:\/\/|www\.|[^\s/]+\.[a-z]{2,24}\/)\S*$/i;

/** Whether the text holds a web link, or is one address of any kind. "Dr.Martens boots" is not. */
export function isMeantAsLink(text: string): boolean {
  return /https?:\/\//i.test(text) || ADDRESS.test(text.trim());
}

/**
 * Where an import would ask what "1.299" or "$" means, the digits or the sign stay as they were
 * written. The editor's price field then asks.
 */
function priceFields(
  { price, currency }: ReadFields,
  written: WrittenPrice | undefined,
  { locale, currency: defaultCurrency }: Context
): Partial<WishForm> {
  if (price === null) return {};
  const { digits = '', sign = '', currencies = [] } = written ?? {};
  const amount = readTypedAmount(digits, locale).ok ? amountAsText(price, locale) : digits;
  const isSignUnclear = currencies.length > 1 && !currencies.includes(defaultCurrency);
  return isSignUnclear
    ? { price: `${amount} ${sign}` }
    : { price: amount, currency: currency ?? '' };
}

function readFields(line: string, context: Context): Partial<WishForm> {
  const choices = { ...context, keepExtras: true, answers: {} };
  const { fields, hasName, writtenPrice } = readSingleLine(line, choices);
  return {
    name: hasName ? fields.name : '',
    url: fields.url ?? '',
    ...priceFields(fields, writtenPrice, context),
    priceComfort: amountAsText(fields.priceComfort, context.locale),
    quantity: String(fields.quantity),
    brand: fields.brand ?? '',
    size: fields.size ?? '',
    color: fields.color ?? '',
    category: fields.category ?? '',
    priority: fields.priority,
    targetDate: fields.targetDate ?? '',
    decisionDate: fields.decisionDate ?? '',
    whyIWantIt: fields.whyIWantIt ?? '',
    // An import reads a tick or "(bought)" as a purchase. Here that would begin one out of sight.
    notes: fields.status === 'wanted' ? (fields.notes ?? '') : line,
  };
}

/**
 * The editor's fields for a typed or shared text such as "2x Mug 12€", which is read as one line of
 * an imported note. Words that are too many for a name are kept whole in the notes.
 */
export function parseTypedWish(typed: string, context: Context): Partial<WishForm> {
  const text = typed.trim();
  const [link] = readLinks(text);
  const url = link?.url ?? '';
  const words = singleLine(link ? `${text.slice(0, link.start)} ${text.slice(link.end)}` : text);
  const name = toWishName(words);
  if (name === null) return { url };
  if (text.length > LONGEST_LINE) return { url, name, notes: text };

  let fields = readFields(singleLine(text), context);
  // The importer passes over a link to a picture, which the user may still mean.
  if (link && !fields.url) fields = readFields(words, context);
  if (link) fields.url = url;
  if (!fields.url && ADDRESS.test(text)) return { notes: text };
  return fitsWithin(words, LIMITS.name) ? fields : { ...fields, notes: text };
}
