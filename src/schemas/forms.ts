import { z } from 'zod';
import { isCurrencyCode } from '@/domain/currencies';
import { isDay } from '@/domain/dates';
import type { WishForm } from '@/domain/drafts';
import { LIMITS } from '@/domain/limits';
import { readLink } from '@/domain/links';
import { fitsWithin, singleLine } from '@/domain/text';
import { readTypedAmount } from '@/domain/typedAmount';
import { PRIORITIES, STATUSES } from '@/domain/types';
import type { WishFields } from '@/domain/wishes';

const orNull = (text: string): string | null => text || null;

const tooLong = (limit: number): string => `Use at most ${limit.toLocaleString('en')} characters`;

const text = (limit: number, tidy: (text: string) => string) =>
  z
    .string()
    .transform(tidy)
    .refine((value) => fitsWithin(value, limit), tooLong(limit));

const name = (limit: number) =>
  text(limit, singleLine).refine((value) => /[^\s\p{Cf}]/u.test(value), 'Enter a name');

const detail = text(LIMITS.detail, singleLine).transform(orNull);

const note = text(LIMITS.note, (value) => value.trim()).transform(orNull);

const day = z
  .string()
  .refine((value) => value === '' || isDay(value), 'Enter a whole date, with a four-digit year')
  .transform(orNull);

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

const link = z.string().transform((value, context) => {
  if (value.trim() === '') return null;
  const reading = readLink(value);
  return reading.ok ? reading.url : refuse(context, reading.message);
});

export function wishFormSchema(locale: string): z.ZodType<WishFields, WishForm> {
  const amount = z.string().transform((value, context) => {
    const reading = readTypedAmount(value, locale);
    return reading.ok ? reading : refuse(context, reading.message);
  });
  return z
    .object({
      wishlistId: z.string(),
      name: name(LIMITS.name),
      url: link,
      price: amount,
      currency: z.string().refine(isCurrencyCode, 'Choose a currency'),
      brand: detail,
      size: detail,
      color: detail,
      category: detail,
      targetDate: day,
      decisionDate: day,
      priority: z.literal(PRIORITIES),
      priceComfort: amount,
      status: z.enum(STATUSES),
      whyIWantIt: note,
      notes: note,
    })
    .transform((form, context) => {
      for (const field of ['price', 'priceComfort'] as const) {
        const typed = form[field].currency;
        if (typed === null || typed === form.currency) continue;
        const message = `This is in ${typed}, but the wish is in ${form.currency}`;
        context.addIssue({ code: 'custom', message, path: [field] });
      }
      return { ...form, price: form.price.amount, priceComfort: form.priceComfort.amount };
    });
}

export const listFormSchema = z.object({ name: name(LIMITS.listName), tag: z.string().nullable() });

export type ListForm = z.infer<typeof listFormSchema>;
