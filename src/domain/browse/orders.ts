import type { Order, Sort } from '../types';

interface SortWords {
  name: string;
  forward: string;
  reversed: string;
}

export const SORT_WORDS: Record<Sort, SortWords> = {
  score: {
    name: 'Active',
    forward: 'Highest wish score first',
    reversed: 'Lowest wish score first',
  },
  newest: { name: 'Newest', forward: 'Most recently added first', reversed: 'Oldest first' },
  price: { name: 'Price', forward: 'Lowest price first', reversed: 'Highest price first' },
  decisionDate: { name: 'Decision date', forward: 'Soonest first', reversed: 'Latest first' },
  name: { name: 'Name', forward: 'A to Z', reversed: 'Z to A' },
};

export function describeOrder({ sort, reversed }: Order): string {
  return SORT_WORDS[sort][reversed ? 'reversed' : 'forward'];
}

export function nameOrder({ sort, reversed }: Order): string {
  return sort === 'newest' && reversed ? 'Oldest' : SORT_WORDS[sort].name;
}
