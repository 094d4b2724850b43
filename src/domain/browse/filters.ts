import { groupBy } from '../utils/groupBy';
import { memoizeWeakly } from '../utils/memoize';
import { droppedFrom } from '../prices/priceHistory';
import { spellingKey, valuesInUse } from '../wish/suggestions';
import { fold } from '../text/text';
import {
  SIGNALS,
  type Day,
  type Filters,
  type PriceHistory,
  type Signal,
  type Wish,
} from '../types';
import { indexWishes, type IndexedWish } from './keys';
import { readingOrderKey } from './readingOrder';
import { mostPressingSignal } from './signals';

export const NO_FILTERS: Filters = {
  categories: [],
  statuses: [],
  priorities: [],
  priceUpTo: null,
  signals: [],
};

export function countFilters(filters: Filters): number {
  const chosen: Filters[keyof Filters][] = Object.values(filters);
  return chosen.flatMap<unknown>((values) => values ?? []).length;
}

/** By wish id. */
export type Histories = ReadonlyMap<string, PriceHistory>;

export function hasDropped(wish: Wish, histories: Histories): boolean {
  return droppedFrom(wish, histories.get(wish.id)) !== null;
}

/** A wish must pass each kind of filter, by any of its choices. The statuses are left to the tab. */
export function passing(
  entries: readonly IndexedWish[],
  { priorities, categories, priceUpTo, signals }: Filters,
  today: Day,
  histories: Histories
): readonly IndexedWish[] {
  const keys = new Set<string | null>(categories);
  const tests: Record<
    Exclude<keyof Filters, 'statuses'>,
    false | ((entry: IndexedWish) => boolean)
  > = {
    priorities: priorities.length > 0 && (({ wish }) => priorities.includes(wish.priority)),
    categories: keys.size > 0 && (({ category }) => keys.has(category)),
    priceUpTo:
      priceUpTo !== null &&
      (({ cost }) => cost?.currency === priceUpTo.currency && cost.amount <= priceUpTo.amount),
    signals:
      signals.length > 0 &&
      (({ wish }) =>
        mostPressingSignal(wish, today, hasDropped(wish, histories), signals) !== null),
  };
  return Object.values(tests).reduce((left, test) => (test ? left.filter(test) : left), entries);
}

/** The currencies of the prices and the amounts paid, most used first. */
export const currenciesInUse = memoizeWeakly((wishes: readonly Wish[]): string[] => {
  const byCurrency = groupBy(indexWishes(wishes), ({ cost }) => cost?.currency ?? null);
  return [...byCurrency].sort((a, b) => b[1].length - a[1].length).map(([currency]) => currency);
});

/** The signals that at least one of the wishes has. */
export function signalsInUse(wishes: readonly Wish[], today: Day, histories: Histories): Signal[] {
  let unseen: readonly Signal[] = SIGNALS;
  for (let at = 0; at < wishes.length && unseen.length > 0;) {
    const wish = wishes[at] as Wish;
    const signal = mostPressingSignal(wish, today, hasDropped(wish, histories), unseen);
    // A wish can have several signals, so it is asked again until it has no new one.
    if (signal === null) at += 1;
    else unseen = unseen.filter((other) => other !== signal);
  }
  return SIGNALS.filter((signal) => !unseen.includes(signal));
}

export interface Category {
  key: string;
  name: string;
}

export interface CategoryOffer {
  /** In reading order. */
  offered: Category[];
  more: boolean;
}

/** The `chosen` categories, and the `most` most used of those that match what is typed. */
export function offerCategories(
  wishes: readonly Wish[],
  chosen: readonly string[],
  typed: string,
  most: number
): CategoryOffer {
  const inUse = valuesInUse(wishes, 'category');
  const query = fold(typed.trim());
  const matching = query === '' ? inUse : inUse.filter((name) => fold(name).includes(query));
  const kept = chosen.length > 0 ? inUse.filter((name) => chosen.includes(spellingKey(name))) : [];
  const offered = [...new Set([...kept, ...matching.slice(0, most)])]
    .map((name) => ({ key: spellingKey(name), name, order: readingOrderKey(name) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return { offered, more: matching.length > most };
}

/**
 * Removes the categories that none of a view's wishes has. An empty view loses all its filters,
 * since it shows no filter button. Returns the same object if nothing is removed.
 */
export function filtersInUse(filters: Filters, wishes: readonly Wish[]): Filters {
  if (wishes.length === 0 && countFilters(filters) > 0) return NO_FILTERS;
  const unused = new Set(filters.categories);
  for (let at = 0; at < wishes.length && unused.size > 0; at += 1) {
    const { category } = wishes[at] as Wish;
    if (category !== null) unused.delete(spellingKey(category));
  }
  if (unused.size === 0) return filters;
  return { ...filters, categories: filters.categories.filter((key) => !unused.has(key)) };
}
