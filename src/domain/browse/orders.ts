import type { Grouping, Order, Sort, Status, ViewPrefs } from '../types';

export type Tab = 'all' | Status;

/** A sort, or `bought`: purchases have no score, so under Active their tab goes by their day. */
export type Ranking = Sort | 'bought';

export function getRanking(sort: Sort, tab: Tab): Ranking {
  return sort === 'score' && tab === 'purchased' ? 'bought' : sort;
}

type BothWays = [forward: string, reversed: string];

interface RankingWords {
  name: string;
  described: BothWays;
  /** Short enough for the sort button. Words are used because an arrow's meaning would differ by sort. */
  direction: BothWays;
}

export const SORT_WORDS: Record<Ranking, RankingWords> = {
  score: {
    name: 'Active',
    described: ['Highest wish score first', 'Lowest wish score first'],
    direction: ['top score first', 'low score first'],
  },
  bought: {
    name: 'By month',
    described: ['Latest purchase first', 'Earliest purchase first'],
    direction: ['latest first', 'earliest first'],
  },
  newest: {
    name: 'Newest',
    described: ['Most recently added first', 'Oldest first'],
    direction: ['new to old', 'old to new'],
  },
  price: {
    name: 'Price',
    described: ['Lowest price first', 'Highest price first'],
    direction: ['low to high', 'high to low'],
  },
  decisionDate: {
    name: 'Decision date',
    described: ['Soonest first', 'Latest first'],
    direction: ['soonest first', 'latest first'],
  },
  name: { name: 'Name', described: ['A to Z', 'Z to A'], direction: ['A to Z', 'Z to A'] },
  myOrder: {
    name: 'My order',
    described: ['Long-press a wish to move it', 'Your last choice first'],
    direction: ['as arranged', 'reversed'],
  },
};

export function describeOrder({ sort, reversed }: Order, tab: Tab): string {
  return SORT_WORDS[getRanking(sort, tab)].described[reversed ? 1 : 0];
}

export function nameDirection({ sort, reversed }: Order, tab: Tab): string {
  return SORT_WORDS[getRanking(sort, tab)].direction[reversed ? 1 : 0];
}

export function nameSort(sort: Sort, tab: Tab, grouping: Grouping): string {
  const ranking = getRanking(sort, tab);
  // A grouping takes the place of the months.
  return ranking === 'bought' && grouping !== 'none' ? 'Purchase date' : SORT_WORDS[ranking].name;
}

export function nameOrder({ sort, reversed }: Order, tab: Tab, grouping: Grouping): string {
  return sort === 'newest' && reversed ? 'Oldest' : nameSort(sort, tab, grouping);
}

type OrderPrefs = Partial<Pick<ViewPrefs, 'order' | 'monthsReversed'>>;

/** A tab's order. By month is the view's Active sort, but has a direction of its own. */
export function getTabOrder(prefs: OrderPrefs | undefined, defaultSort: Sort, tab: Tab): Order {
  const { sort = defaultSort, reversed = false } = prefs?.order ?? {};
  const byMonth = getRanking(sort, tab) === 'bought';
  return { sort, reversed: byMonth ? (prefs?.monthsReversed ?? false) : reversed };
}

/** What a view stores when an order is chosen in a tab. With none, it follows the default sort. */
export function orderChanges(chosen: Order | null, currentSort: Sort, tab: Tab): OrderPrefs {
  if (chosen === null) return { order: null, monthsReversed: false };
  const { sort, reversed } = chosen;
  if (getRanking(sort, tab) !== 'bought') return { order: chosen };
  return sort === currentSort
    ? { monthsReversed: reversed }
    : { monthsReversed: reversed, order: { sort, reversed: false } };
}
