import { dayNumber } from '../dates';
import { fold } from '../text';
import type { Day, Filters, Money, Order, Sort, Status, Wish } from '../types';
import { indexOf, matchesWord, type Keyed } from './keys';
import { sortEntries, type Sorted } from './sort';
import { totalOf } from '../totals';

export type Tab = 'all' | Status;

export interface Query {
  search: string;
  filters: Filters;
  tab: Tab;
  order: Order;
  /** Whether the user has unfolded the Paused and Purchased wishes under the Active sort. */
  unfolded: boolean;
  today: Day;
}

/** A line across the layout: a plain heading, or the row that folds resting wishes away. */
export interface Divider {
  id: string;
  divider: 'heading' | 'folded' | 'unfolded';
  text: string;
}

export type Row = Wish | Divider;

/** What the search and the filters leave, whatever the tab and the order. */
export interface Found {
  entries: readonly Keyed[];
  counts: Record<Tab, number>;
  totals: Record<Status, Money[]>;
}

export interface Arranged {
  rows: Row[];
  /** Where the divider stands among the rows, or -1. */
  dividerAt: number;
  /** The tab's wishes in order, with those that are folded away. */
  held: Wish[];
}

export type Browsed = Found & Arranged;

const UNRANKED_HEADINGS: Partial<Record<Sort, string>> = {
  price: 'No price',
  decisionDate: 'No decision date',
};

const searchWords = (search: string): string[] => [...new Set(fold(search).match(/\S+/g))];

export function find(wishes: readonly Wish[], search: string, filters: Filters): Found {
  const { priorities, statuses } = filters;
  const categories = new Set<string | null>(filters.categories);
  let entries = indexOf(wishes);
  if (priorities.length > 0)
    entries = entries.filter(({ wish }) => priorities.includes(wish.priority));
  if (categories.size > 0) entries = entries.filter(({ category }) => categories.has(category));
  for (const word of searchWords(search)) entries = entries.filter(matchesWord(word));

  const withStatus: Record<Status, Wish[]> = {
    wanted: [],
    considering: [],
    purchased: [],
    paused: [],
  };
  for (let at = 0; at < entries.length; at += 1) {
    const { wish } = entries[at] as Keyed;
    withStatus[wish.status].push(wish);
  }
  const byStatus = <Value>(read: (some: Wish[]) => Value): Record<Status, Value> =>
    Object.fromEntries(
      Object.entries(withStatus).map(([status, some]) => [status, read(some)])
    ) as Record<Status, Value>;

  const counts = byStatus(({ length }) => length);
  const all =
    statuses.length > 0 ? statuses.reduce((sum, one) => sum + counts[one], 0) : entries.length;
  return { entries, counts: { ...counts, all }, totals: byStatus(totalOf) };
}

export function rank({ entries }: Found, order: Order, today: Day): Sorted {
  return sortEntries(entries, order, dayNumber(today));
}

/** The statuses that the tab, or in All the status filter, narrows to. None means every status. */
export function statusesShown({ tab, filters }: Pick<Query, 'tab' | 'filters'>): Status[] {
  return tab === 'all' ? filters.statuses : [tab];
}

function divided(before: Wish[], divider: Divider | null, after: Wish[]): Arranged {
  const held = before.concat(after);
  if (divider === null || after.length === 0) return { rows: held, dividerAt: -1, held };
  const rows = (before as Row[]).concat([divider], divider.divider === 'folded' ? [] : after);
  return { rows, dividerAt: before.length, held };
}

/** Wanted and Considering by score, then Paused and Purchased behind one row. */
function activeFirst(scored: Wish[], purchased: Wish[], divider: Divider['divider']): Arranged {
  const active: Wish[] = [];
  const paused: Wish[] = [];
  for (let at = 0; at < scored.length; at += 1) {
    const wish = scored[at] as Wish;
    (wish.status === 'paused' ? paused : active).push(wish);
  }
  const text = Object.entries({ paused, purchased })
    .flatMap(([status, { length }]) => (length > 0 ? `${length} ${status}` : []))
    .join(', ');
  return divided(active, { id: 'resting', divider, text }, paused.concat(purchased));
}

/** Picks one tab's rows from the sorted wishes. */
export function arrange(sorted: Sorted, query: Query): Arranged {
  const statuses = statusesShown(query);
  const inTab = (wishes: Wish[]): Wish[] =>
    statuses.length === 0 ? wishes : wishes.filter(({ status }) => statuses.includes(status));
  const [ranked, unranked] = [inTab(sorted.ranked), inTab(sorted.unranked)];

  if (query.order.sort === 'score' && query.tab === 'all') {
    const sought = statuses.length > 0 || searchWords(query.search).length > 0;
    const folding = query.unfolded ? 'unfolded' : 'folded';
    return activeFirst(ranked, unranked, sought ? 'heading' : folding);
  }
  const text = UNRANKED_HEADINGS[query.order.sort];
  return divided(ranked, text ? { id: 'unranked', divider: 'heading', text } : null, unranked);
}

/** All three steps at once. A screen keeps each step's result, and redoes only those that change. */
export function browse(wishes: readonly Wish[], query: Query): Browsed {
  const found = find(wishes, query.search, query.filters);
  return { ...found, ...arrange(rank(found, query.order, query.today), query) };
}
