import { sumCents, wishCost, type Costed } from '../wish/cost';
import { formatMoney } from '../money/money';
import { alternativeGroups, countedAlternatives, isCounted } from './alternatives';
import { isLetGo, STATUS_NAMES } from '../wish/status';
import type { Day, Money, Status, Wish } from '../types';

export const TOTAL_NAMES: Record<Status, string> = {
  ...STATUS_NAMES,
  purchased: 'Paid',
  paused: 'Not spent',
};

/**
 * Those of `shown` that count in a total, by status. Every purchase counts, and otherwise one of
 * each group of alternatives. A Paused wish counts as not spent only if it was let go, along with
 * all its alternatives in `all`: until then, that money may still be spent.
 */
export function countedByStatus(
  shown: readonly Wish[],
  all: readonly Wish[],
  today: Day
): Record<Status, Wish[]> {
  const wanted: Wish[] = [];
  const considering: Wish[] = [];
  const purchased: Wish[] = [];
  const paused: Wish[] = [];
  const alternatives: Wish[] = [];
  for (let at = 0; at < shown.length; at += 1) {
    const wish = shown[at] as Wish;
    const { status } = wish;
    if (status === 'purchased') purchased.push(wish);
    if (wish.alternativeGroup !== null) alternatives.push(wish);
    else if (status === 'wanted') wanted.push(wish);
    else if (status === 'considering') considering.push(wish);
    else if (isLetGo(wish)) paused.push(wish);
  }
  const withHidden = shown.length === all.length ? alternatives : all;
  countedAlternatives(alternatives, today).forEach((wish, group) => {
    if (wish.status === 'wanted') wanted.push(wish);
    else if (wish.status === 'considering') considering.push(wish);
    else if (isLetGo(wish) && alternativeGroups(withHidden).get(group)?.every(isLetGo))
      paused.push(wish);
  });
  return { wanted, considering, purchased, paused };
}

/** What all of these cost, with one sum for each currency. The largest comes first. */
export function sumCosts(wishes: readonly Costed[]): Money[] {
  return Object.entries(sumCents(wishes))
    .map(([currency, sum]) => ({ currency, amount: sum / 100 }))
    .sort((a, b) => b.amount - a.amount);
}

export function totalsByStatus(counted: Record<Status, readonly Wish[]>): Record<Status, Money[]> {
  return {
    wanted: sumCosts(counted.wanted),
    considering: sumCosts(counted.considering),
    purchased: sumCosts(counted.purchased),
    paused: sumCosts(counted.paused),
  };
}

/** What selected wishes cost, whatever their status, with each group of alternatives counted once. */
export function sumSelection(selected: readonly Wish[], today: Day): Money[] {
  const alternatives = countedAlternatives(selected, today);
  return sumCosts(selected.filter((wish) => isCounted(wish, alternatives)));
}

export function hasMixedCurrencies(wishes: readonly Wish[]): boolean {
  let first: string | undefined;
  return wishes.some((wish) => {
    const currency = wishCost(wish, 'one')?.currency;
    first ??= currency;
    return currency !== undefined && currency !== first;
  });
}

/** "30.00 EUR + 5.00 GBP". A line breaks only at the `gap` before a plus. */
export function formatTotal(total: readonly Money[], locale: string, gap = ' '): string {
  return total
    .map(({ amount, currency }) => formatMoney(amount, currency, locale).replace(/ /g, '\u00a0'))
    .join(`${gap}+\u00a0`);
}
