import type { Steps } from '@/domain/steps';
import type { PagePrice } from '@/domain/types';
import type { Page } from '../page/page';
import { largeShops } from '../sources/largeShops';
import { scriptData } from '../sources/scriptData';
import { amountsOnShow, areSideBySide, shownPrice } from '../sources/visible/price';
import { hasMisplacedPoint, isPieceOf } from '../values/price';
import { STATING_SOURCES } from './order';
import type { ChosenPrice } from './price';
import { hasPrice, pricesOf, statementOf } from './statement';

const MOST_OTHER_PRICES = 3;

/** The amounts on show that contradict the chosen price, or give it with tax or in another currency. */
function* otherPricesOnShow(page: Page, name: string, chosen: ChosenPrice): Steps<PagePrice[]> {
  const { current, rivals } = yield* amountsOnShow(page, name);
  const [best] = current;
  if (!best) return [];
  const { price, currency } = chosen.value;
  const [shown] = pricesOf(page, [best], currency);
  const beside = current.filter((other) => areSideBySide(other, best));
  const withTax = beside.filter(({ isWithTax, value }) => isWithTax && value > price);
  const converted = pricesOf(
    page,
    rivals.filter((other) => beside.includes(other)),
    currency
  ).filter((other) => other.currency !== currency);
  return [
    ...(shown && (shown.price === price || !isPieceOf(shown.price, price)) ? [shown] : []),
    ...pricesOf(page, withTax, currency),
    ...converted,
    ...(chosen.source === shownPrice ? pricesOf(page, rivals, currency) : []),
  ];
}

/** Other believable prices, where the page disagrees with itself. */
export function* otherPricesOf(
  page: Page,
  name: string,
  chosen: ChosenPrice | null
): Steps<PagePrice[]> {
  if (!chosen || chosen.source === largeShops) return [];
  const { value, source, overruled } = chosen;
  const stating = source === shownPrice ? [...STATING_SOURCES, scriptData] : STATING_SOURCES;
  const amounts = yield* amountsOnShow(page, name);
  // The product's other variants and its former prices are no disagreement.
  const explained = pricesOf(page, amounts.former, value.currency);
  const stated = [];
  for (const each of stating) {
    const statement = yield* statementOf(page, name, each);
    if (!statement) continue;
    const all = [statement.value, ...statement.alternatives];
    if (hasPrice(all, value)) explained.push(...all, ...statement.former);
    else if (!hasMisplacedPoint(statement.value.price, value.price)) stated.push(statement.value);
  }

  const others: PagePrice[] = [];
  const shown = yield* otherPricesOnShow(page, name, chosen);
  for (const other of [...shown, ...(overruled ? [overruled] : []), ...stated]) {
    const currency = other.currency ?? value.currency;
    const isKnown = [value, ...others].some(
      (each) => each.price === other.price && each.currency === currency
    );
    if (!isKnown && !(currency === value.currency && hasPrice(explained, other))) {
      others.push({ price: other.price, currency });
    }
  }
  return others.slice(0, MOST_OTHER_PRICES);
}
