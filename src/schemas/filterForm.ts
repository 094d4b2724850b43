import { z } from 'zod';
import { memoize } from '@/domain/utils/memoize';
import type { Money } from '@/domain/types';
import { checkingMoney, MONEY_FIELDS, parseMoneyFields, type MoneyFields } from './planForms';

/** An empty amount is no limit. */
export const priceLimitSchema = memoize((locale: string): z.ZodType<Money | null, MoneyFields> =>
  z
    .object(MONEY_FIELDS)
    .superRefine(checkingMoney(locale, 'filter'))
    .transform((fields) => parseMoneyFields(fields, locale))
);
