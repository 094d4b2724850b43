import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import type { Quote, PageSource } from '../findings';
import type { Page } from '../page/page';
import { quoteOf, type WeighedAmount } from '../sources/visible/price';
import { priceOf } from '../values/price';
import { MOST_TRIES } from './firstValid';

const MOST_VARIANTS = 40;

/** A source's first valid price. */
export interface Statement {
  source: PageSource;
  quote: Quote;
  value: PagePrice;
  /** Its prices for other variants, or outside a sale. */
  alternatives: PagePrice[];
  former: PagePrice[];
  /** The top of its range, where `value` is only the lowest of several prices. */
  highest: PagePrice | null;
}

export const includesPrice = (prices: PagePrice[], { price }: PagePrice): boolean =>
  prices.some((each) => each.price === price);

export function isInRange({ value, highest }: Statement, { price, currency }: PagePrice): boolean {
  const isSameCurrency = currency === (value.currency ?? currency);
  return highest !== null && isSameCurrency && value.price <= price && price <= highest.price;
}

export function* statementOf(
  page: Page,
  name: string,
  source: PageSource
): Steps<Statement | null> {
  const { prices = [], formerPrices = [] } = yield* source.read(page, name);
  const distinct = prices.filter(
    ({ amount }, index) => prices.findIndex((each) => each.amount === amount) === index
  );
  const valid = [];
  for (const quote of distinct.slice(0, MOST_VARIANTS)) {
    const value = priceOf(page, quote);
    if (value) valid.push({ quote, value });
    yield;
  }
  const [first, ...rest] = valid;
  if (!first) return null;
  const { upTo } = first.quote;
  return {
    ...first,
    source,
    alternatives: rest.map(({ value }) => value),
    highest: upTo === undefined ? null : priceOf(page, { ...first.quote, amount: upTo }),
    former: formerPrices.slice(0, MOST_TRIES).flatMap((quote) => priceOf(page, quote) ?? []),
  };
}

/** Prices on show, where a shared sign such as "$" takes the currency that is already `known`. */
export function pricesOf(page: Page, amounts: WeighedAmount[], known: string | null): PagePrice[] {
  return amounts.flatMap((amount) => priceOf(page, quoteOf(amount), known) ?? []);
}
