import { indexWishes } from '../browse/keys';
import { sortEntries } from '../browse/sort';
import { wishCost } from '../wish/cost';
import { dayNumber } from '../dates/dates';
import { memoizeWeakly } from '../utils/memoize';
import { formatBriefly, toCents } from '../money/money';
import type { Day, Money, Order, Wish } from '../types';

/** Wishes that a budget leaves out, by why. */
export interface Uncounted {
  noPrice: number;
  otherCurrency: number;
}

export interface Spending {
  budget: Money;
  spent: number;
  /** Below 0 once the budget is overspent. */
  left: number;
  /** Of the purchases. */
  uncounted: Uncounted;
}

export interface Fit {
  /** Highest score first, as are the others. */
  fitting: Wish[];
  /** Left out because an alternative is in budget, or was bought. */
  outranked: Wish[];
  beyond: Wish[];
  /** What the fitting wishes cost together. */
  total: number;
  /** The purchases and the Wanted wishes together. */
  uncounted: Uncounted;
}

const BY_SCORE: Order = { sort: 'score', reversed: false };

interface Counted {
  purchased: Wish[];
  wanted: Wish[];
}

/** The wishes that budgets count, by list. One pass over the library serves every list. */
const countedByList = memoizeWeakly((wishes: readonly Wish[]): Map<string, Counted> => {
  const byList = new Map<string, Counted>();
  for (let at = 0; at < wishes.length; at += 1) {
    const wish = wishes[at] as Wish;
    const { status } = wish;
    if (status !== 'wanted' && status !== 'purchased') continue;
    let counted = byList.get(wish.wishlistId);
    if (!counted) byList.set(wish.wishlistId, (counted = { purchased: [], wanted: [] }));
    (status === 'wanted' ? counted.wanted : counted.purchased).push(wish);
  }
  return byList;
});

const countedIn = (listId: string, wishes: readonly Wish[]): Counted =>
  countedByList(wishes).get(listId) ?? { purchased: [], wanted: [] };

/** `wishes` is the whole library, so no search or filter changes what is left. */
export function calculateSpending(
  listId: string,
  budget: Money,
  wishes: readonly Wish[]
): Spending {
  const uncounted = { noPrice: 0, otherCurrency: 0 };
  let cents = 0;
  for (const wish of countedIn(listId, wishes).purchased) {
    const paid = wishCost(wish, 'all');
    if (paid === null) uncounted.noPrice += 1;
    else if (paid.currency !== budget.currency) uncounted.otherCurrency += 1;
    else cents += toCents(paid.amount);
  }
  return { budget, spent: cents / 100, left: (toCents(budget.amount) - cents) / 100, uncounted };
}

/**
 * Going down by score, newest first among equals, takes each Wanted wish that still fits, unless a
 * alternative of it is taken or was bought.
 */
export function fitToBudget(
  listId: string,
  spending: Spending,
  wishes: readonly Wish[],
  today: Day
): Fit {
  const uncounted = { ...spending.uncounted };
  const { currency } = spending.budget;
  const priced: Wish[] = [];
  const { wanted } = countedIn(listId, wishes);
  for (let at = 0; at < wanted.length; at += 1) {
    const wish = wanted[at] as Wish;
    if (wish.price === null) uncounted.noPrice += 1;
    else if (wish.currency !== currency) uncounted.otherCurrency += 1;
    else priced.push(wish);
  }
  const { ranked } = sortEntries(indexWishes(priced), BY_SCORE, dayNumber(today));

  const settled = new Set<string | null>();
  for (const { alternativeGroup } of countedIn(listId, wishes).purchased) {
    if (alternativeGroup !== null) settled.add(alternativeGroup);
  }
  const fitting: Wish[] = [];
  const others: Wish[] = [];
  const room = toCents(spending.left);
  let cents = 0;
  let left = spending.left;
  for (let at = 0; at < ranked.length; at += 1) {
    const wish = ranked[at] as Wish;
    // Once little is left, the price of one rules out most wishes.
    const cost = (wish.price as number) > left ? Infinity : (wishCost(wish, 'all') as Money).amount;
    if (cost > left || settled.has(wish.alternativeGroup)) others.push(wish);
    else {
      fitting.push(wish);
      cents += toCents(cost);
      left = (room - cents) / 100;
      if (wish.alternativeGroup !== null) settled.add(wish.alternativeGroup);
    }
  }
  const outranked: Wish[] = [];
  const beyond: Wish[] = [];
  for (let at = 0; at < others.length; at += 1) {
    const wish = others[at] as Wish;
    (wish.alternativeGroup !== null && settled.has(wish.alternativeGroup)
      ? outranked
      : beyond
    ).push(wish);
  }
  return { fitting, outranked, beyond, total: cents / 100, uncounted };
}

/** "379 EUR spent" and "821 EUR left", or "40 EUR over". */
export function describeSpending(
  { budget, spent, left }: Spending,
  locale: string
): [spent: string, left: string] {
  const sum = (amount: number): string => `${formatBriefly(amount, locale)} ${budget.currency}`;
  return [`${sum(spent)} spent`, left < 0 ? `${sum(-left)} over` : `${sum(left)} left`];
}

/** "1 purchase not counted". What is left may then be less than the bar says. */
export function describeLeftOut({ uncounted }: Spending, locale: string): string | null {
  const count = uncounted.noPrice + uncounted.otherCurrency;
  if (count === 0) return null;
  return `${count.toLocaleString(locale)} ${count === 1 ? 'purchase' : 'purchases'} not counted`;
}

/** "These 5 fit, and take 1,140 of the 1,200 EUR". */
export function describeFit(fit: Fit, { budget, spent, left }: Spending, locale: string): string {
  const count = fit.fitting.length;
  if (count === 0 && fit.beyond.length === 0) return 'No Wanted wish to count yet';
  if (count === 0 && left <= 0) return 'Nothing is left to spend';
  const room = `${formatBriefly(left, locale)} ${budget.currency}${spent > 0 ? ' left' : ''}`;
  if (count === 0) return `No Wanted wish fits in ${room}`;
  const these =
    count === 1
      ? 'This one fits, and takes'
      : `These ${count.toLocaleString(locale)} fit, and take`;
  return `${these} ${formatBriefly(fit.total, locale)} of the ${room}`;
}

/** "Not counted: 2 with no price, 1 in another currency." */
export function describeUncounted(uncounted: Uncounted, locale: string): string | null {
  const kinds = [
    [uncounted.noPrice, 'with no price'],
    [uncounted.otherCurrency, 'in another currency'],
  ] as const;
  const some = kinds.flatMap(([count, why]) =>
    count > 0 ? `${count.toLocaleString(locale)} ${why}` : []
  );
  return some.length > 0 ? `Not counted: ${some.join(', ')}.` : null;
}
