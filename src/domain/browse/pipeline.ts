import { dayNumber } from '../dates/dates';
import { memoizeWeakly } from '../utils/memoize';
import { fold } from '../text/text';
import { isActive } from '../wish/status';
import { countedByStatus, sumCosts, totalsByStatus } from '../planning/totals';
import { STATUSES } from '../types';
import type { Day, Filters, Grouping, Money, Order, Status, Wish } from '../types';
import { countFilters, passing, type Histories } from './filters';
import { indexWishes, matchesWord, type IndexedWish } from './keys';
import { getRanking, type Ranking, type Tab } from './orders';
import {
  listRows,
  listWishes,
  missingSection,
  sectionsByField,
  sectionsByMonth,
  splitOffInactive,
  type Section,
  type SectionedWishes,
  type ViewRows,
} from './sections';
import { sortEntries, type Sorted } from './sort';

export interface Query {
  search: string;
  filters: Filters;
  tab: Tab;
  order: Order;
  grouping: Grouping;
  today: Day;
  histories: Histories;
}

/** What the search and the filters leave, whatever the tab and the order. */
export interface Matches {
  entries: readonly IndexedWish[];
  withStatus: Record<Status, Wish[]>;
  counts: Record<Tab, number>;
}

export interface Browsed extends Matches, ViewRows {
  sections: Section[];
  /** The tab's wishes in order, with those that are folded away. */
  tabWishes: Wish[];
  totals: Record<Status, Money[]>;
  sumSection: (section: Section) => Money[];
}

const searchWords = (search: string): string[] => [...new Set(fold(search).match(/\S+/g))];

export function findMatches(
  wishes: readonly Wish[],
  { search, filters, today, histories }: Pick<Query, 'search' | 'filters' | 'today' | 'histories'>
): Matches {
  let entries = passing(indexWishes(wishes), filters, today, histories);
  for (const word of searchWords(search)) entries = entries.filter(matchesWord(word));

  const withStatus: Matches['withStatus'] = {
    wanted: [],
    considering: [],
    purchased: [],
    paused: [],
  };
  for (let at = 0; at < entries.length; at += 1) {
    const { wish } = entries[at] as IndexedWish;
    withStatus[wish.status].push(wish);
  }
  const counts = { all: 0 } as Matches['counts'];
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

const results = memoizeWeakly<Matches, Map<string, unknown>>(() => new Map());

/** Keeps a result for as long as `matches` is, so going back to a tab or an order costs nothing. */
function cached<Result>(matches: Matches, key: string, work: () => Result): Result {
  if (!results(matches).has(key)) results(matches).set(key, work());
  return results(matches).get(key) as Result;
}

/**
 * The wishes that count in the tab's totals. `wishes` is the whole view, because a wish's
 * alternatives may be hidden. The search and the filters decide which alternative counts, but the
 * tab does not, so that all tabs count the same one.
 */
export function countedInTab(
  matches: Matches,
  query: Pick<Query, 'tab' | 'filters' | 'today'>,
  wishes: readonly Wish[]
): Record<Status, Wish[]> {
  const { tab, today } = query;
  const statuses = tab === 'all' ? statusesShown(query) : STATUSES;
  const counted = cached(matches, `counted ${statuses.join()} ${today}`, () => {
    const candidates = statuses.map((status) => matches.withStatus[status]);
    return countedByStatus(([] as Wish[]).concat(...candidates), wishes, today);
  });
  if (tab === 'all') return counted;
  return { wanted: [], considering: [], purchased: [], paused: [], [tab]: counted[tab] };
}

export function getTabTotals(
  matches: Matches,
  query: Pick<Query, 'tab' | 'filters' | 'today'>,
  wishes: readonly Wish[]
): Browsed['totals'] {
  return cached(matches, `totals ${query.tab} ${query.today}`, () =>
    totalsByStatus(countedInTab(matches, query, wishes))
  );
}

export function sortMatches(
  matches: Matches,
  sort: Ranking,
  reversed: boolean,
  today: Day
): Sorted {
  return cached(matches, `${sort} ${reversed} ${today}`, () =>
    sortEntries(matches.entries, { sort, reversed }, dayNumber(today))
  );
}

/** Whether the tab or the filters name the statuses. If not, the sums hold only what is still to buy. */
export function namesStatuses({ tab, filters }: Pick<Query, 'tab' | 'filters'>): boolean {
  return tab !== 'all' || filters.statuses.length > 0;
}

/** A section's part of the tab's totals. Alternatives count once, in whichever section that is. */
export function sumSection(
  section: Section,
  matches: Matches,
  query: Pick<Query, 'tab' | 'filters' | 'today'>,
  wishes: readonly Wish[]
): Money[] {
  const getCounted = (): Set<Wish> =>
    cached(matches, `alternatives ${query.tab} ${query.today}`, () => {
      const counted = ([] as Wish[]).concat(...Object.values(countedInTab(matches, query, wishes)));
      return new Set(counted.filter(({ alternativeGroup }) => alternativeGroup !== null));
    });
  const anyStatus = namesStatuses(query);
  const candidates = section.wishes.filter(
    (wish) =>
      (anyStatus || isActive(wish.status)) &&
      (wish.alternativeGroup === null || getCounted().has(wish))
  );
  return sumCosts(
    ([] as Wish[]).concat(...Object.values(countedByStatus(candidates, wishes, query.today)))
  );
}

/** The heading over the wishes that lack what a sort goes by. */
const UNRANKED_NAMES: Partial<Record<Ranking, string>> = {
  bought: 'Day not known',
  price: 'No price',
  decisionDate: 'No decision date',
};

/** Picks one tab's wishes from the sorted ones, and cuts them into sections. */
export function cutIntoSections(sorted: Sorted, query: Query): SectionedWishes {
  const { tab, grouping } = query;
  const ranking = getRanking(query.order.sort, tab);
  const statuses = statusesShown(query);
  const inTab = (wishes: Wish[]): Wish[] =>
    statuses === STATUSES ? wishes : wishes.filter(({ status }) => statuses.includes(status));
  const [ranked, unranked] = [inTab(sorted.ranked), inTab(sorted.unranked)];
  const grouped = (wishes: Wish[], last: Section[] = []): SectionedWishes =>
    grouping === 'none'
      ? { leading: wishes, sections: last }
      : { leading: [], sections: sectionsByField(wishes, grouping).concat(last) };

  if (ranking === 'score' && tab === 'all') {
    const { leading, sections } = splitOffInactive(ranked, unranked);
    return grouped(leading, sections);
  }
  const unrankedName = UNRANKED_NAMES[ranking];
  if (grouping !== 'none' || unrankedName === undefined) return grouped(ranked.concat(unranked));
  const last = missingSection(unrankedName, unranked);
  return ranking === 'bought'
    ? { leading: [], sections: sectionsByMonth(ranked).concat(last) }
    : { leading: ranked, sections: last };
}

/** The tab's wishes in My order, whatever the view is sorted or grouped by. */
export function listInMyOrder(entries: Matches['entries'], query: Query): Wish[] {
  const order: Order = { sort: 'myOrder', reversed: false };
  const sorted = sortEntries(entries, order, dayNumber(query.today));
  return cutIntoSections(sorted, { ...query, order, grouping: 'none' }).leading;
}

/** Only Paused and Purchased start folded, and not while the user searches or filters. */
export function startsFolded(
  { kind }: Section,
  { search, filters }: Pick<Query, 'search' | 'filters'>
): boolean {
  return kind === 'inactive' && countFilters(filters) === 0 && search.trim() === '';
}

/** All the steps at once. A screen keeps each step's result, and redoes only those that change. */
export function browse(
  wishes: readonly Wish[],
  query: Query,
  isFolded = (section: Section): boolean => startsFolded(section, query)
): Browsed {
  const { order, tab, today } = query;
  const matches = findMatches(wishes, query);
  const sectioned = cutIntoSections(
    sortMatches(matches, getRanking(order.sort, tab), order.reversed, today),
    query
  );
  return {
    ...matches,
    ...listRows(sectioned, isFolded),
    sections: sectioned.sections,
    tabWishes: listWishes(sectioned),
    totals: getTabTotals(matches, query, wishes),
    sumSection: (section) => sumSection(section, matches, query, wishes),
  };
}
