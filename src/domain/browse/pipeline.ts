import { dayNumber } from '../dates';
import { toCents } from '../money';
import { isActive } from '../status';
import { fold } from '../text';
import type { Day, Filters, Order, Sort, Status, Wish } from '../types';
import { indexOf, searchText, type Keyed } from './keys';
import { sortEntries } from './sort';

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

export interface Browsed {
  rows: Row[];
  counts: Record<Tab, number>;
  /** The prices of Wanted and Considering wishes, by currency, largest first. */
  toBuy: { currency: string; amount: number }[];
  mixedCurrencies: boolean;
}

const UNRANKED_HEADINGS: Partial<Record<Sort, string>> = {
  price: 'No price',
  decisionDate: 'No decision date',
};

const searchWords = (search: string): string[] => [...new Set(fold(search).match(/\S+/g))];

function matching(index: readonly Keyed[], words: string[], filters: Filters): readonly Keyed[] {
  const { priorities } = filters;
  const categories = new Set<string | null>(filters.categories);
  let found = index;
  if (priorities.length > 0) found = found.filter(({ wish }) => priorities.includes(wish.priority));
  if (categories.size > 0) found = found.filter(({ category }) => categories.has(category));
  for (const word of words) {
    found = found.filter((entry) => (entry.text ?? searchText(entry)).includes(word));
  }
  return found;
}

function totals(entries: readonly Keyed[]): Pick<Browsed, 'toBuy' | 'mixedCurrencies'> {
  const cents: Record<string, number> = {};
  const priced = new Set<string>();
  for (const { wish } of entries) {
    if (wish.price === null) continue;
    priced.add(wish.currency);
    if (isActive(wish.status))
      cents[wish.currency] = (cents[wish.currency] ?? 0) + toCents(wish.price);
  }
  const toBuy = Object.entries(cents)
    .map(([currency, sum]) => ({ currency, amount: sum / 100 }))
    .sort((a, b) => b.amount - a.amount);
  return { toBuy, mixedCurrencies: priced.size > 1 };
}

function plainRows(entries: readonly Keyed[], order: Order, today: number): Row[] {
  const { ranked, unranked } = sortEntries(entries, order, today);
  const text = unranked.length > 0 ? UNRANKED_HEADINGS[order.sort] : undefined;
  const heading: Row[] = text ? [{ id: 'unranked', divider: 'heading', text }] : [];
  return (ranked as Row[]).concat(heading, unranked);
}

/** Wanted and Considering by score, then Paused and Purchased behind one row. */
function activeRows(
  entries: readonly Keyed[],
  order: Order,
  today: number,
  divider: Divider['divider']
): Row[] {
  const { ranked, unranked: purchased } = sortEntries(entries, order, today);
  const active: Row[] = [];
  const paused: Wish[] = [];
  for (const wish of ranked) (wish.status === 'paused' ? paused : active).push(wish);
  const text = Object.entries({ paused, purchased })
    .flatMap(([status, { length }]) => (length > 0 ? `${length} ${status}` : []))
    .join(', ');
  if (text !== '') active.push({ id: 'resting', divider, text });
  return divider === 'folded' ? active : active.concat(paused, purchased);
}

/** Searches, filters, counts and sorts the wishes of one view. */
export function browse(wishes: readonly Wish[], query: Query): Browsed {
  const { filters, tab, order } = query;
  const words = searchWords(query.search);
  const found = matching(indexOf(wishes), words, filters);

  const counts = { all: 0, wanted: 0, considering: 0, purchased: 0, paused: 0 };
  for (const { wish } of found) counts[wish.status] += 1;
  const narrowed = filters.statuses.length > 0;
  counts.all = narrowed
    ? filters.statuses.reduce((sum, one) => sum + counts[one], 0)
    : found.length;

  const statuses = tab === 'all' ? filters.statuses : [tab];
  const shown =
    statuses.length === 0 ? found : found.filter(({ wish }) => statuses.includes(wish.status));

  const today = dayNumber(query.today);
  const folding = query.unfolded ? 'unfolded' : 'folded';
  const rows =
    order.sort === 'score' && tab === 'all'
      ? activeRows(shown, order, today, narrowed || words.length > 0 ? 'heading' : folding)
      : plainRows(shown, order, today);
  return { rows, counts, ...totals(shown) };
}
