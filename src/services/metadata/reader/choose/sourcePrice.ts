import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import type { RawPrice, PageSource } from '../findings';
import type { Page } from '../page/page';
import { toRawPrice, type WeighedAmount } from '../sources/visible/price';
import { parsePrice } from '../values/price';
import { MAX_TRIES } from './firstValid';

const MAX_VARIANTS = 40;

/** A source's first valid price. */
export interface SourcePrice {
  source: PageSource;
  rawPrice: RawPrice;
  value: PagePrice;
  /** Its prices for other variants, or outside a sale. */
  alternatives: PagePrice[];
  former: PagePrice[];
  /** The top of its range, where `value` is only the lowest of several prices. */
  highest: PagePrice | null;
}

export const includesPrice = (prices: PagePrice[], { price }: PagePrice): boolean =>
  prices.some((each) => each.price === price);

export function isInRange(
  { value, highest }: SourcePrice,
  { price, currency }: PagePrice
): boolean {
  const isSameCurrency = currency === (value.currency ?? currency);
  return highest !== null && isSameCurrency && value.price <= price && price <= highest.price;
}

export function* readSourcePrice(
  page: Page,
  name: string,
  source: PageSource
): Steps<SourcePrice | null> {
  const { prices = [], formerPrices = [] } = yield* source.read(page, name);
  const distinct = prices.filter(
    ({ amount }, index) => prices.findIndex((each) => each.amount === amount) === index
  );
  const valid = [];
  for (const rawPrice of distinct.slice(0, MAX_VARIANTS)) {
    const value = parsePrice(page, rawPrice);
    if (value) valid.push({ rawPrice, value });
    yield;
  }
  const [first, ...rest] = valid;
  if (!first) return null;
  const { upTo } = first.rawPrice;
  return {
    ...first,
    source,
    alternatives: rest.map(({ value }) => value),
    highest: upTo === undefined ? null : parsePrice(page, { ...first.rawPrice, amount: upTo }),
    former: formerPrices
      .slice(0, MAX_TRIES)
      .flatMap((rawPrice) => parsePrice(page, rawPrice) ?? []),
  };
}

/** Converts visible amounts to prices. An ambiguous sign such as "$" takes the `known` currency. */
export function toPrices(page: Page, amounts: WeighedAmount[], known: string | null): PagePrice[] {
  return amounts.flatMap((amount) => parsePrice(page, toRawPrice(amount), known) ?? []);
}
