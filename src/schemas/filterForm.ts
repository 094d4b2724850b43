import { z } from 'zod';
import type { Money } from '@/domain/types';
import { amountFault, amountOf } from './forms';

export interface PriceLimitForm {
  amount: string;
  currency: string;
}

/** An empty amount is no limit. */
export function priceLimitSchema(locale: string): z.ZodType<Money | null, PriceLimitForm> {
  return z
    .object({ amount: z.string(), currency: z.string() })
    .superRefine(({ amount, currency }, context) => {
      const message = amountFault(amount, currency, locale, 'filter');
      if (message) context.addIssue({ code: 'custom', message, path: ['amount'] });
    })
    .transform(({ amount: typed, currency }) => {
      const amount = amountOf(typed, locale);
      return amount === null ? null : { amount, currency };
    });
}
