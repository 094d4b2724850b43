import { dayNumber } from '../dates/dates';
import { memoizeWeakly } from '../utils/memoize';
import { fold } from '../text/text';
import { countedByStatus, totalsByStatus } from '../planning/totals';
import { STATUSES } from '../types';
import type { Day, Filters, Money, Order, Status, Wish } from '../types';
import { passing, type Histories } from './filters';
import { indexWishes, matchesWord, type IndexedWish } from './keys';
import { getRanking, type Ranking, type Tab } from './orders';
import { activeFirst, byMonth, inTwoSections, type Arranged } from './sections';
import { sortEntries, type Sorted } from './sort';

export interface Query {
  search: string;
  filters: Filters;
  tab: Tab;
  order: Order;
  /** Whether the user has unfolded the Paused and Purchased wishes under the Active sort. */
  unfolded: boolean;
  today: Day;
  histories: Histories;
}

/** What the search and the filters leave, whatever the tab and the order. */
export interface Found {
  entries: readonly IndexedWish[];
  withStatus: Record<Status, Wish[]>;
  counts: Record<Tab, number>;
}

export interface Browsed extends Found, Arranged {
  totals: Record<Status, Money[]>;
}

const searchWords = (search: string): string[] => [...new Set(fold(search).match(/\S+/g))];

export function find(
  wishes: readonly Wish[],
  { search, filters, today, histories }: Pick<Query, 'search' | 'filters' | 'today' | 'histories'>
): Found {
  let entries = passing(indexWishes(wishes), filters, today, histories);
  for (const word of searchWords(search)) entries = entries.filter(matchesWord(word));

  const withStatus: Found['withStatus'] = {
    wanted: [],
    considering: [],
    purchased: [],
    paused: [],
  };
  for (let at = 0; at < entries.length; at += 1) {
    const { wish } = entries[at] as IndexedWish;
    withStatus[wish.status].push(wish);
  }
  const counts = { all: 0 } as Found['counts'];
  for (const status of STATUSES) counts[status] = withStatus[status].length;
  for (const status of statusesShown({ tab: 'all', filters })) counts.all += counts[status];
  return { entries, withStatus, counts };
}

/** The statuses that the tab, or in All the status filter, leaves. */
function statusesShown({ tab, filters }: Pick<Query, 'tab' | 'filters'>): readonly Status[] {
  if (tab !== 'all') return [tab];
  const chosen = filters.statuses;
  return chosen.length === 0 ? STATUSES : STATUSES.filter((status) => chosen.includes(status));
}

const results = memoizeWeakly<Found, Map<string, unknown>>(() => new Map());

/** Keeps a result for as long as `found` is, so going back to a tab or an order costs nothing. */
function kept<Result>(found: Found, key: string, work: () => Result): Result {
  if (!results(found).has(key)) results(found).set(key, work());
  return results(found).get(key) as Result;
}

/**
 * The wishes that count in the tab's totals. `wishes` is the whole view, because a wish's
 * alternatives may be hidden. The search and the filters decide which alternative counts, but the
 * tab does not, so that all tabs count the same one.
 */
export function countedInTab(
  found: Found,
  query: Pick<Query, 'tab' | 'filters' | 'today'>,
  wishes: readonly Wish[]
): Record<Status, Wish[]> {
  const { tab, today } = query;
  const statuses = tab === 'all' ? statusesShown(query) : STATUSES;
  const counted = kept(found, `counted ${statuses.join()} ${today}`, () => {
    const candidates = statuses.map((status) => found.withStatus[status]);
    return countedByStatus(([] as Wish[]).concat(...candidates), wishes, today);
  });
  if (tab === 'all') return counted;
  return { wanted: [], considering: [], purchased: [], paused: [], [tab]: counted[tab] };
}

export function addUp(
  found: Found,
  query: Pick<Query, 'tab' | 'filters' | 'today'>,
  wishes: readonly Wish[]
): Browsed['totals'] {
  return kept(found, `totals ${query.tab} ${query.today}`, () =>
    totalsByStatus(countedInTab(found, query, wishes))
  );
}

export function rank(found: Found, sort: Ranking, reversed: boolean, today: Day): Sorted {
  return kept(found, `${sort} ${reversed} ${today}`, () =>
    sortEntries(found.entries, { sort, reversed }, dayNumber(today))
  );
}

type Arranger = (ranked: Wish[], unranked: Wish[], query: Query) => Arranged;

const inOneSection: Arranger = (ranked, unranked) => inTwoSections(ranked, null, unranked);

const withRestUnder =
  (text: string): Arranger =>
  (ranked, unranked) =>
    inTwoSections(ranked, { id: 'unranked', divider: 'heading', text }, unranked);

const ARRANGERS: Record<Ranking, Arranger> = {
  score(ranked, unranked, query) {
    if (query.tab !== 'all') return inOneSection(ranked, unranked, query);
    const sought = query.filters.statuses.length > 0 || searchWords(query.search).length > 0;
    const folding = query.unfolded ? 'unfolded' : 'folded';
    return activeFirst(ranked, unranked, sought ? 'heading' : folding);
  },
  bought: byMonth,
  newest: inOneSection,
  price: withRestUnder('No price'),
  decisionDate: withRestUnder('No decision date'),
  name: inOneSection,
  myOrder: inOneSection,
};

/** Picks one tab's rows from the sorted wishes. */
export function arrange({ ranked, unranked }: Sorted, query: Query): Arranged {
  const statuses = statusesShown(query);
  const inTab = (wishes: Wish[]): Wish[] =>
    statuses === STATUSES ? wishes : wishes.filter(({ status }) => statuses.includes(status));
  return ARRANGERS[getRanking(query.order.sort, query.tab)](inTab(ranked), inTab(unranked), query);
}

/** All the steps at once. A screen keeps each step's result, and redoes only those that change. */
export function browse(wishes: readonly Wish[], query: Query): Browsed {
  const { order, tab, today } = query;
  const found = find(wishes, query);
  const sorted = rank(found, getRanking(order.sort, tab), order.reversed, today);
  return { ...found, ...arrange(sorted, query), totals: addUp(found, query, wishes) };
}
