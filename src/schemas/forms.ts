import { z } from 'zod';
import { isCurrencyCode } from '@/domain/money/currencies';
import { isDay } from '@/domain/dates/dates';
import { PRICED_FIELDS, type WishForm } from '@/domain/draft/drafts';
import { LIMITS } from '@/domain/limits';
import { readLink } from '@/domain/links/links';
import { memoize } from '@/domain/utils/memoize';
import { readQuantity } from '@/domain/wish/quantity';
import { fitsWithin, maxCodeUnits, tidyName, capCombiningMarks } from '@/domain/text/text';
import { readTypedAmount } from '@/domain/money/typedAmount';
import { PRIORITIES, STATUSES } from '@/domain/types';
import type { WishFields } from '@/domain/wish/wishes';

const orNull = (text: string): string | null => text || null;

const tooLong = (limit: number): string => `Use at most ${limit.toLocaleString('en')} characters`;

const text = (limit: number, tidy: (text: string) => string) =>
  z
    .string()
    .max(maxCodeUnits(limit), tooLong(limit))
    .transform(tidy)
    .refine((value) => fitsWithin(value, limit), tooLong(limit))
    .refine((value) => capCombiningMarks(value) === value, 'One letter has too many accents');

const name = (limit: number) => text(limit, tidyName).refine(Boolean, 'Enter a name');

export const nameSchema = name(LIMITS.name);

/** Brand, size, colour and category. */
export const detailSchema = text(LIMITS.detail, tidyName).transform(orNull);

export const noteSchema = text(LIMITS.note, (value) => value.trim()).transform(orNull);

export const daySchema = z
  .string()
  .refine((value) => value === '' || isDay(value), 'Enter a whole date, with a four-digit year')
  .transform(orNull);

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const quantitySchema = z
  .string()
  .transform(
    (typed, context) =>
      readQuantity(typed) ?? refuse(context, `Enter a whole number from 1 to ${LIMITS.quantity}`)
  );

export const linkSchema = z.string().transform((value, context) => {
  if (value.trim() === '') return null;
  const reading = readLink(value);
  return reading.ok ? reading.url : refuse(context, reading.message);
});

/** "GBP", "JPY or CNY", "USD, CAD or the like". */
function nameCurrencies(codes: string[]): string {
  return codes.length > 2 ? `${codes.slice(0, 2).join(', ')} or the like` : codes.join(' or ');
}

export function parseAmountField(typed: string, locale: string): number | null {
  const reading = readTypedAmount(typed, locale);
  return reading.ok ? reading.amount : null;
}

/** Why a typed amount cannot stand in that currency, if it cannot. */
export function amountError(
  typed: string,
  currency: string,
  locale: string,
  holder = 'wish'
): string | null {
  const reading = readTypedAmount(typed, locale);
  if (!reading.ok) return reading.message;
  const { currencies } = reading;
  if (currencies.length === 0 || currencies.includes(currency)) return null;
  return `This is in ${nameCurrencies(currencies)}, but the ${holder} is in ${currency}`;
}

export const wishFormSchema = memoize((locale: string): z.ZodType<WishFields, WishForm> =>
  z
    .object({
      wishlistId: z.string(),
      name: nameSchema,
      url: linkSchema,
      price: z.string(),
      currency: z.string().refine(isCurrencyCode, 'Choose a currency'),
      quantity: quantitySchema,
      brand: detailSchema,
      size: detailSchema,
      color: detailSchema,
      category: detailSchema,
      targetDate: daySchema,
      decisionDate: daySchema,
      priority: z.literal(PRIORITIES),
      priceComfort: z.string(),
      amountPaid: z.string(),
      paidCurrency: z.string(),
      status: z.enum(STATUSES),
      whyIWantIt: noteSchema,
      notes: noteSchema,
    })
    .superRefine(
      (form, context) => {
        const check = (field: keyof WishForm, message: string | null): void => {
          if (message) context.addIssue({ code: 'custom', message, path: [field] });
        };
        for (const field of PRICED_FIELDS)
          check(field, amountError(form[field], form.currency, locale));
        if (form.status === 'purchased')
          check('amountPaid', amountError(form.amountPaid, form.paidCurrency, locale, 'purchase'));
      },
      // An amount's error must not wait until every other field is right.
      { when: () => true }
    )
    .transform(({ amountPaid, paidCurrency, ...form }) => {
      const amount = form.status === 'purchased' ? parseAmountField(amountPaid, locale) : null;
      return {
        ...form,
        price: parseAmountField(form.price, locale),
        priceComfort: parseAmountField(form.priceComfort, locale),
        paid: amount === null ? null : { amount, currency: paidCurrency },
      };
    })
);

export const listFormSchema = z.object({ name: name(LIMITS.listName), tag: z.string().nullable() });

export type ListForm = z.infer<typeof listFormSchema>;
