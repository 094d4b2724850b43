import { sharedValue } from '@/domain/page/variants';
import type { PagePrice, Variant } from '@/domain/types';
import type { Steps } from '@/domain/utils/steps';
import type { Page } from '../page/page';
import { weighVisibleAmounts } from '../sources/visible/price';
import { hasMisplacedPoint } from '../values/price';
import type { ChosenPrice } from './price';
import { toPrices } from './sourcePrice';
import type { ChosenVariants } from './variants';

const costs = (variant: Variant, { price, currency }: PagePrice): boolean =>
  variant.price === price && (variant.currency ?? currency) === (currency ?? variant.currency);

/** Whether the variants' prices are the ones that a shopper pays, going by the page's own price. */
export function* areVariantPricesCurrent(
  page: Page,
  name: string,
  variants: Variant[],
  chosen: ChosenPrice
): Steps<boolean> {
  const { current } = yield* weighVisibleAmounts(page, name);
  const shown = toPrices(page, current.slice(0, 1), chosen.value.currency);
  return (
    variants.every(({ price }) => price === null) ||
    [chosen.value, ...shown].some((price) => variants.some((variant) => costs(variant, price)))
  );
}

/**
 * The variants of a page that shows another price than its data lists: after a sale, with tax or in
 * another currency. Those that the price on show stands for get it, and the others get none. Empty
 * if their prices differ and nothing tells which of them is on show.
 */
export function* replaceSupersededPrices(
  page: Page,
  name: string,
  { all, linked }: ChosenVariants,
  { value, overruled }: ChosenPrice
): Steps<Variant[]> {
  const amounts = yield* weighVisibleAmounts(page, name);
  const clues = [
    ...toPrices(page, amounts.former, value.currency),
    ...(overruled ? [overruled] : []),
  ];
  const listed = sharedValue(linked, 'price');
  const replaced =
    linked.find(({ price }) => price !== null && price === listed) ??
    clues.flatMap((clue) => linked.filter((variant) => costs(variant, clue)))[0] ??
    linked.find(({ price }) => hasMisplacedPoint(price ?? 0, value.price));
  if (!replaced?.price) return [];

  // A sale is often for one colour only, where tax and exchange rates apply to all.
  const isSale =
    replaced.currency === value.currency &&
    value.price < replaced.price &&
    !hasMisplacedPoint(replaced.price, value.price);
  const color = sharedValue(linked, 'color');
  return all.map((variant) =>
    variant.price === replaced.price && (!isSale || variant.color === color)
      ? { ...variant, ...value }
      : { ...variant, price: null, currency: null }
  );
}

/** The listed prices, if no variant could be given the one on show. Any of them may still hold. */
export function findUnsettledPrices(listed: Variant[], replaced: Variant[]): PagePrice[] {
  if (replaced.length === 0 || replaced.some(({ price }) => price !== null)) return [];
  const prices = listed.flatMap(({ price, currency }) =>
    price === null ? [] : { price, currency }
  );
  return [...new Map(prices.map((each) => [each.price, each])).values()];
}
