import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import type { Page } from '../page/page';
import { largeShops } from '../sources/largeShops';
import { scriptData } from '../sources/scriptData';
import {
  weighVisibleAmounts,
  areSideBySide,
  isInDoubt,
  isShownAnywhere,
  shownPrice,
  type WeighedAmount,
} from '../sources/visible/price';
import { hasMisplacedPoint, isPriceFragment } from '../values/price';
import { STRUCTURED_SOURCES } from './order';
import type { ChosenPrice } from './price';
import { includesPrice, isInRange, toPrices, readSourcePrice } from './sourcePrice';

const MAX_OTHER_PRICES = 3;
// No country's sales tax is above 27%.
const MAX_TAX_FACTOR = 1.28;

/** Whether two adjacent amounts are one price with and without tax. One of them must say so. */
function differsByTax(one: WeighedAmount, other: WeighedAmount): boolean {
  const [net, gross] = one.value < other.value ? [one, other] : [other, one];
  return (
    Number.isFinite(other.weight) &&
    areSideBySide(one, other) &&
    gross.value <= net.value * MAX_TAX_FACTOR &&
    net.withTax !== gross.withTax &&
    (gross.withTax === true || net.withTax === false)
  );
}

/** The amounts on show that contradict the chosen price, or give it with tax or in another currency. */
function* otherPricesOnShow(page: Page, name: string, chosen: ChosenPrice): Steps<PagePrice[]> {
  const { all, current, alternatives } = yield* weighVisibleAmounts(page, name);
  const { price, currency } = chosen.value;
  const own = all.find(({ value, weight }) => value === price && Number.isFinite(weight));
  const [best = own] = current;
  if (!best) return [];
  // If the chosen price is visible, an amount far from it belongs to something else.
  const isContradicted = own ? areSideBySide(own, best) : !isInDoubt(best);
  const shown = toPrices(page, isContradicted ? [best] : [], currency);
  const beside = alternatives.filter((other) => areSideBySide(other, best));
  return [
    ...shown.filter((other) => other.price === price || !isPriceFragment(other.price, price)),
    ...toPrices(
      page,
      all.filter((other) => differsByTax(own ?? best, other)),
      currency
    ),
    ...toPrices(page, beside, currency).filter((other) => other.currency !== currency),
    ...(chosen.source === shownPrice && !chosen.note ? toPrices(page, alternatives, currency) : []),
  ];
}

/** Other believable prices, where the page disagrees with itself. */
export function* findOtherPrices(
  page: Page,
  name: string,
  chosen: ChosenPrice | null
): Steps<PagePrice[]> {
  if (!chosen) return [];
  const { value, source, overruled } = chosen;
  if (source === largeShops) return overruled ? [{ ...overruled, superseded: true }] : [];
  const stating = source === shownPrice ? [...STRUCTURED_SOURCES, scriptData] : STRUCTURED_SOURCES;
  const amounts = yield* weighVisibleAmounts(page, name);
  // Other variants' prices and former prices are expected to differ, so they are not offered.
  const explained = toPrices(page, amounts.former, value.currency);
  const stated = [];
  for (const each of stating) {
    const sourcePrice = yield* readSourcePrice(page, name, each);
    if (!sourcePrice) continue;
    const all = [sourcePrice.value, ...sourcePrice.alternatives];
    if (includesPrice(all, value) || isInRange(sourcePrice, value))
      explained.push(...all, ...sourcePrice.former);
    else if (!hasMisplacedPoint(sourcePrice.value.price, value.price))
      stated.push(sourcePrice.value);
  }

  const others: PagePrice[] = [];
  const showsPrice = amounts.current.length > 0;
  const shown = yield* otherPricesOnShow(page, name, chosen);
  for (const other of [...shown, ...(overruled ? [overruled] : []), ...stated]) {
    const currency = other.currency ?? value.currency;
    const isKnown = [value, ...others].some(
      (each) => each.price === other.price && each.currency === currency
    );
    if (isKnown || (currency === value.currency && includesPrice(explained, other))) continue;
    const offered = { price: other.price, currency };
    const isHidden =
      showsPrice && !shown.includes(other) && !(yield* isShownAnywhere(page, offered));
    others.push(isHidden ? { ...offered, superseded: true } : offered);
  }
  for (const listed of chosen.listed?.slice(0, MAX_OTHER_PRICES) ?? []) {
    if (!includesPrice(others, listed)) others.push({ ...listed, superseded: true });
  }
  return others.slice(0, MAX_OTHER_PRICES);
}
