import { indexWish } from '../browse/keys';
import { sortEntries } from '../browse/sort';
import { sumCents, wishCost } from '../wish/cost';
import { dayNumber } from '../dates/dates';
import { memoizeWeakly } from '../utils/memoize';
import { toCents } from '../money/money';
import { countedAlternatives, isCounted } from './alternatives';
import type { Day, Money, Order, Wish } from '../types';

/** Wishes that a budget leaves out, by why. */
export interface Uncounted {
  /** A Wanted wish with no price, or a purchase with no amount paid. */
  noAmount: number;
  otherCurrency: number;
}

interface WantedWishes {
  /** Those that the budget counts, newest first. */
  counted: Wish[];
  /** Left out because one of their alternatives counts instead. */
  outranked: Wish[];
  uncounted: Uncounted;
}

export interface Spending {
  budget: Money;
  spent: number;
  /** Below 0 once the budget is overspent. */
  left: number;
  /** What the Wanted wishes that count would cost together. */
  wanted: number;
  wantedWishes: WantedWishes;
  /** Of the purchases. */
  uncounted: Uncounted;
}

export interface Fit {
  /** Highest score first, as are those beyond the budget. */
  fitting: Wish[];
  beyond: Wish[];
  outranked: Wish[];
  /** What the fitting wishes cost together. */
  total: number;
  /** Of the purchases and the Wanted wishes together. */
  uncounted: Uncounted;
}

const BY_SCORE: Order = { sort: 'score', reversed: false };

/** The wishes of one list that bear on its budget. */
interface BudgetWishes {
  purchased: Wish[];
  wanted: Wish[];
  /** Those of either kind that have alternatives. No other status can count before them. */
  alternatives: Wish[];
}

const noWishes = (): BudgetWishes => ({ purchased: [], wanted: [], alternatives: [] });

/** One pass over the library serves every list. */
const budgetWishesByList = memoizeWeakly((wishes: readonly Wish[]): Map<string, BudgetWishes> => {
  const byList = new Map<string, BudgetWishes>();
  for (let at = 0; at < wishes.length; at += 1) {
    const wish = wishes[at] as Wish;
    const { status } = wish;
    if (status !== 'wanted' && status !== 'purchased') continue;
    let list = byList.get(wish.wishlistId);
    if (!list) byList.set(wish.wishlistId, (list = noWishes()));
    (status === 'wanted' ? list.wanted : list.purchased).push(wish);
    if (wish.alternativeGroup !== null) list.alternatives.push(wish);
  }
  return byList;
});

function classifyWanted(list: BudgetWishes, currency: string, today: Day): WantedWishes {
  const alternatives = countedAlternatives(list.alternatives, today);
  const counted: Wish[] = [];
  const outranked: Wish[] = [];
  const uncounted = { noAmount: 0, otherCurrency: 0 };
  const { wanted } = list;
  for (let at = 0; at < wanted.length; at += 1) {
    const wish = wanted[at] as Wish;
    if (wish.alternativeGroup !== null && !isCounted(wish, alternatives)) outranked.push(wish);
    else if (wish.price === null) uncounted.noAmount += 1;
    else if (wish.currency !== currency) uncounted.otherCurrency += 1;
    else counted.push(wish);
  }
  return { counted, outranked, uncounted };
}

/** `wishes` is the whole library, newest first, so no search or filter changes what is left. */
export function calculateSpending(
  listId: string,
  budget: Money,
  wishes: readonly Wish[],
  today: Day
): Spending {
  const list = budgetWishesByList(wishes).get(listId) ?? noWishes();
  const uncounted = { noAmount: 0, otherCurrency: 0 };
  let cents = 0;
  for (const { paid } of list.purchased) {
    if (paid === null) uncounted.noAmount += 1;
    else if (paid.currency !== budget.currency) uncounted.otherCurrency += 1;
    else cents += toCents(paid.amount);
  }
  const wantedWishes = classifyWanted(list, budget.currency, today);
  return {
    budget,
    spent: cents / 100,
    left: (toCents(budget.amount) - cents) / 100,
    wanted: (sumCents(wantedWishes.counted)[budget.currency] ?? 0) / 100,
    wantedWishes,
    uncounted,
  };
}

/** Going down by score, newest first among equals, takes each Wanted wish that counts and still fits. */
export function fitToBudget(spending: Spending, today: Day): Fit {
  const { counted, outranked, uncounted: wanted } = spending.wantedWishes;
  const uncounted = {
    noAmount: spending.uncounted.noAmount + wanted.noAmount,
    otherCurrency: spending.uncounted.otherCurrency + wanted.otherCurrency,
  };
  const { ranked } = sortEntries(counted.map(indexWish), BY_SCORE, dayNumber(today));

  const fitting: Wish[] = [];
  const beyond: Wish[] = [];
  const available = toCents(spending.left);
  let cents = 0;
  let left = spending.left;
  for (let at = 0; at < ranked.length; at += 1) {
    const wish = ranked[at] as Wish;
    // Once little is left, the price of one item rules out most wishes, which saves a call for each.
    const cost = (wish.price as number) > left ? Infinity : (wishCost(wish, 'all') as Money).amount;
    if (cost > left) beyond.push(wish);
    else {
      fitting.push(wish);
      cents += toCents(cost);
      left = (available - cents) / 100;
    }
  }
  return { fitting, outranked, beyond, total: cents / 100, uncounted };
}
