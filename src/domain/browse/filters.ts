import { spellingKey, valuesInUse } from '../suggestions';
import { fold } from '../text';
import type { Filters, Wish } from '../types';
import { readingOrderKey } from './readingOrder';

export const NO_FILTERS: Filters = {
  categories: [],
  statuses: [],
  priorities: [],
  priceUpTo: null,
  signals: [],
};

export function countFilters({ categories, statuses, priorities }: Filters): number {
  return categories.length + statuses.length + priorities.length;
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
  const sought = fold(typed.trim());
  const matching = sought === '' ? inUse : inUse.filter((name) => fold(name).includes(sought));
  const kept = chosen.length > 0 ? inUse.filter((name) => chosen.includes(spellingKey(name))) : [];
  const offered = [...new Set([...kept, ...matching.slice(0, most)])]
    .map((name) => ({ key: spellingKey(name), name, order: readingOrderKey(name) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return { offered, more: matching.length > most };
}

/** The same object when every chosen category is still some wish's. */
export function withoutLostCategories(filters: Filters, wishes: readonly Wish[]): Filters {
  if (filters.categories.length === 0) return filters;
  const inUse = new Set(valuesInUse(wishes, 'category').map(spellingKey));
  const categories = filters.categories.filter((key) => inUse.has(key));
  return categories.length === filters.categories.length ? filters : { ...filters, categories };
}
