import { z } from 'zod';
import type { PurchaseFacts } from '@/domain/purchase';
import type { Day, Money } from '@/domain/types';
import { amountFault, amountOf, daySchema } from './forms';

const amountIn = (currency: string, locale: string) =>
  z
    .string()
    .superRefine((typed, context) => {
      const message = amountFault(typed, currency, locale);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .transform((typed) => amountOf(typed, locale));

/** An empty amount is no budget. */
export function budgetFormSchema(
  locale: string
): z.ZodType<{ budget: Money | null }, { amount: string; currency: string }> {
  return z
    .object({ amount: z.string(), currency: z.string() })
    .superRefine(({ amount, currency }, context) => {
      const message = amountFault(amount, currency, locale, 'budget');
      if (message) context.addIssue({ code: 'custom', message, path: ['amount'] });
    })
    .transform(({ amount: typed, currency }) => {
      const amount = amountOf(typed, locale);
      return { budget: amount === null ? null : { amount, currency } };
    });
}

export function purchaseFormSchema(
  locale: string,
  currency: string,
  latest: Day
): z.ZodType<PurchaseFacts, { amount: string; day: string }> {
  return z.object({
    amount: amountIn(currency, locale),
    day: daySchema.pipe(
      z
        .string('Enter the day you bought it')
        .refine((day) => day <= latest, "That day hasn't come yet")
    ),
  });
}

export function comfortFormSchema(
  locale: string,
  currency: string
): z.ZodType<{ amount: number | null }, { amount: string }> {
  return z.object({ amount: amountIn(currency, locale) });
}
