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
  myOrder: { name: 'My order', forward: 'As you ranked them', reversed: 'Last ranked first' },
};

export function describeOrder({ sort, reversed }: Order): string {
  return SORT_WORDS[sort][reversed ? 'reversed' : 'forward'];
}

const DIRECTIONS: Record<Sort, [forward: string, reversed: string]> = {
  score: ['top score first', 'low score first'],
  newest: ['new to old', 'old to new'],
  price: ['low to high', 'high to low'],
  decisionDate: ['soonest first', 'latest first'],
  name: ['A to Z', 'Z to A'],
  myOrder: ['top first', 'last first'],
};

/** Short enough for a button. An arrow would mean the highest score, but the lowest price. */
export function nameDirection({ sort, reversed }: Order): string {
  return DIRECTIONS[sort][reversed ? 1 : 0];
}

export function nameOrder({ sort, reversed }: Order): string {
  return sort === 'newest' && reversed ? 'Oldest' : SORT_WORDS[sort].name;
}
