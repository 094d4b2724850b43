import { z } from 'zod';
import { currencyMeantBy } from '@/domain/draft/formAmounts';
import type { PurchaseFacts } from '@/domain/wish/purchase';
import type { Day, Money, Wishlist } from '@/domain/types';
import { amountError, parseAmountField, daySchema, listFormSchema, type ListForm } from './forms';

export interface MoneyFields {
  /** As typed. Empty is no amount. */
  amount: string;
  /** As chosen from the list. */
  currency: string;
}

export type ListFields = Pick<Wishlist, 'name' | 'tag' | 'budget'>;

export function parseMoneyFields(fields: MoneyFields, locale: string): Money | null {
  const amount = parseAmountField(fields.amount, locale);
  const currency = currencyMeantBy(fields.amount, fields.currency, locale);
  return amount === null ? null : { amount, currency };
}

export const MONEY_FIELDS = { amount: z.string(), currency: z.string() };

/** An amount's error must not wait until every other field is right. */
const AT_ONCE = { when: () => true };

export const checkingMoney =
  (locale: string, holder: string) =>
  (fields: MoneyFields, context: z.RefinementCtx): void => {
    const currency = currencyMeantBy(fields.amount, fields.currency, locale);
    const message = amountError(fields.amount, currency, locale, holder);
    if (message) context.addIssue({ code: 'custom', message, path: ['amount'] });
  };

export function listEditorSchema(locale: string): z.ZodType<ListFields, ListForm & MoneyFields> {
  return listFormSchema
    .extend(MONEY_FIELDS)
    .superRefine(checkingMoney(locale, 'budget'), AT_ONCE)
    .transform(({ name, tag, ...money }) => ({
      name,
      tag,
      budget: parseMoneyFields(money, locale),
    }));
}

export function purchaseFormSchema(
  locale: string,
  latest: Day
): z.ZodType<PurchaseFacts, MoneyFields & { day: string }> {
  const day = daySchema.refine((day) => day === null || day <= latest, "That day hasn't come yet");
  return z
    .object({ ...MONEY_FIELDS, day })
    .superRefine(checkingMoney(locale, 'payment'), AT_ONCE)
    .transform(({ day, ...money }) => ({ day, paid: parseMoneyFields(money, locale) }));
}

export function comfortFormSchema(
  locale: string,
  currency: string
): z.ZodType<{ amount: number | null }, { amount: string }> {
  const amount = z
    .string()
    .superRefine((typed, context) => {
      const message = amountError(typed, currency, locale);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .transform((typed) => parseAmountField(typed, locale));
  return z.object({ amount });
}
