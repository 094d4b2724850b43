import type { Steps } from '@/domain/steps';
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
}

export const hasPrice = (prices: PagePrice[], { price }: PagePrice): boolean =>
  prices.some((each) => each.price === price);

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
  return {
    ...first,
    source,
    alternatives: rest.map(({ value }) => value),
    former: formerPrices.slice(0, MOST_TRIES).flatMap((quote) => priceOf(page, quote) ?? []),
  };
}

/** Prices on show, where a shared sign such as "$" takes the currency that is already `known`. */
export function pricesOf(page: Page, amounts: WeighedAmount[], known: string | null): PagePrice[] {
  return amounts.flatMap((amount) => priceOf(page, quoteOf(amount), known) ?? []);
}
