import { spellingKey, valuesInUse } from '../suggestions';
import type { Filters, Wish } from '../types';
import { readingOrderKey } from './keys';

export const NO_FILTERS: Filters = { categories: [], statuses: [], priorities: [] };

export function countFilters({ categories, statuses, priorities }: Filters): number {
  return categories.length + statuses.length + priorities.length;
}

export interface Category {
  key: string;
  name: string;
}

/** In reading order. */
export function categoriesInUse(wishes: readonly Wish[]): Category[] {
  return valuesInUse(wishes, 'category')
    .map((name) => ({ key: spellingKey(name), name, order: readingOrderKey(name) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

/** The same object when every chosen category is still some wish's. */
export function withoutLostCategories(filters: Filters, wishes: readonly Wish[]): Filters {
  if (filters.categories.length === 0) return filters;
  const inUse = new Set(valuesInUse(wishes, 'category').map(spellingKey));
  const categories = filters.categories.filter((key) => inUse.has(key));
  return categories.length === filters.categories.length ? filters : { ...filters, categories };
}
