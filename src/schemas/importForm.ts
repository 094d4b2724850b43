import { z } from 'zod';
import type { Correction } from '@/domain/import/corrections';
import { readTypedAmount } from '@/domain/money/typedAmount';
import { amountError, linkSchema, parseAmountField, nameSchema, quantitySchema } from './forms';

/**
 * Gives a currency only where the typed price names another. `isFixed` forbids that, because another
 * amount of the row is in the same currency.
 */
export function correctionSchema(
  locale: string,
  currency: string,
  isFixed: boolean
): z.ZodType<Correction, Record<'name' | 'url' | 'price' | 'quantity', string>> {
  const currencyForPrice = (price: string): string => {
    const typed = readTypedAmount(price, locale);
    return (typed.ok && !isFixed && typed.currency) || currency;
  };
  const price = z.string().superRefine((typed, context) => {
    const message = amountError(typed, currencyForPrice(typed), locale);
    if (message) context.addIssue({ code: 'custom', message });
  });
  return z
    .object({ name: nameSchema, url: linkSchema, price, quantity: quantitySchema })
    .transform((form) => ({
      ...form,
      price: parseAmountField(form.price, locale),
      ...(currencyForPrice(form.price) !== currency && { currency: currencyForPrice(form.price) }),
    }));
}
