import { z } from 'zod';
import { readTypedAmount } from '@/domain/money/typedAmount';
import type { Wish } from '@/domain/types';
import { amountError, parseAmountField, nameSchema, quantitySchema } from './forms';

/** The currency is given only where the typed price names another. */
export type Correction = Pick<Wish, 'name' | 'price' | 'quantity'> & { currency?: string };

/** `isFixed` is a currency that another amount of the row is in, which nothing may re-label. */
export function correctionSchema(
  locale: string,
  currency: string,
  isFixed: boolean
): z.ZodType<Correction, Record<'name' | 'price' | 'quantity', string>> {
  const currencyOf = (price: string): string => {
    const typed = readTypedAmount(price, locale);
    return (typed.ok && !isFixed && typed.currency) || currency;
  };
  const price = z.string().superRefine((typed, context) => {
    const message = amountError(typed, currencyOf(typed), locale);
    if (message) context.addIssue({ code: 'custom', message });
  });
  return z.object({ name: nameSchema, price, quantity: quantitySchema }).transform((form) => ({
    ...form,
    price: parseAmountField(form.price, locale),
    ...(currencyOf(form.price) !== currency && { currency: currencyOf(form.price) }),
  }));
}
