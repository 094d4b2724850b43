import { useCallback, useMemo, useState } from 'react';
import { filtersInUse, NO_FILTERS } from '@/domain/browse/filters';
import { getRanking, getTabOrder, orderChanges, type Tab } from '@/domain/browse/orders';
import {
  getTabTotals,
  cutIntoSections,
  findMatches,
  sortMatches,
  sumSection,
  type Browsed,
  type Query,
} from '@/domain/browse/pipeline';
import { listRows, listWishes } from '@/domain/browse/sections';
import { wishesIn } from '@/domain/library/lists';
import { SORTS, type Filters, type Grouping, type Order, type Wish } from '@/domain/types';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { changeView, useViewStore } from '@/stores/preferences/viewStore';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { usePriceHistories, useWishes } from '@/hooks/library/useLibrary';
import { useToday } from '@/hooks/device/useToday';
import { useFolds, type Folds } from './useFolds';

/** Sorting ahead waits until the sheet has opened, and leaves gaps in which a touch is handled. */
const PREPARE_AFTER_MS = 160;
const PREPARE_EVERY_MS = 20;

export interface Browsing extends Browsed, Folds {
  /** A list's id, or `ALL_WISHES`. */
  viewId: string;
  /** All that the view holds, before any search or filter. */
  wishes: readonly Wish[];
  query: Query;
  /** Whether the view has a sort of its own, or follows the default. */
  ownOrder: boolean;
  setSearch: (search: string) => void;
  setTab: (tab: Tab) => void;
  setOrder: (order: Order | null) => void;
  setFilters: (filters: Filters) => void;
  setGrouping: (grouping: Grouping) => void;
  /** Works out, one at a time, the orders that the sort sheet offers. Returns what stops it. */
  prepareOrders: () => () => void;
}

/** One view's wishes as they are shown. Call it only once the wishes have loaded. */
export function useBrowse(viewId: string): Browsing {
  const everyWish = useWishes();
  const histories = usePriceHistories();
  const prefs = useViewStore((views) => views[viewId]);
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<Tab>('all');

  const wishes = useMemo(() => wishesIn(everyWish, viewId), [everyWish, viewId]);
  const storedFilters = prefs?.filters ?? NO_FILTERS;
  const filters = useMemo(() => filtersInUse(storedFilters, wishes), [storedFilters, wishes]);

  const { sort, reversed } = getTabOrder(prefs, defaultSort, tab);
  const grouping = prefs?.grouping ?? 'none';
  const ranking = getRanking(sort, tab);
  const query = useMemo(
    (): Query => ({ search, filters, tab, order: { sort, reversed }, grouping, today, histories }),
    [search, filters, tab, sort, reversed, grouping, today, histories]
  );
  const matches = useMemo(
    () => findMatches(wishes, { search, filters, today, histories }),
    [wishes, search, filters, today, histories]
  );
  const totals = useMemo(
    () => getTabTotals(matches, { tab, filters, today }, wishes),
    [matches, tab, filters, today, wishes]
  );
  const sorted = useMemo(
    () => sortMatches(matches, ranking, reversed, today),
    [matches, ranking, reversed, today]
  );
  const sectioned = useMemo(() => cutIntoSections(sorted, query), [sorted, query]);
  const tabWishes = useMemo(() => listWishes(sectioned), [sectioned]);
  const { isFolded, setFolded } = useFolds(query);
  const rows = useMemo(() => listRows(sectioned, isFolded), [sectioned, isFolded]);
  const getSectionSum = useCallback<Browsed['sumSection']>(
    (section) => sumSection(section, matches, { tab, filters, today }, wishes),
    [matches, tab, filters, today, wishes]
  );

  const actions = useMemo(() => {
    const setFilters = (next: Filters): void =>
      void showErrorOnFailure(changeView(viewId, { filters: next }));
    return {
      setSearch,
      setTab,
      setFilters,
      setGrouping: (next: Grouping) =>
        void showErrorOnFailure(changeView(viewId, { grouping: next })),
    };
  }, [viewId]);
  const prepareOrders = useCallback(() => {
    const offered = [
      { sort, reversed: !reversed },
      ...SORTS.map((one) => ({ sort: one, reversed: false })),
    ];
    const timers = offered.map((order, at) =>
      setTimeout(
        () => sortMatches(matches, getRanking(order.sort, tab), order.reversed, today),
        PREPARE_AFTER_MS + at * PREPARE_EVERY_MS
      )
    );
    return () => timers.forEach(clearTimeout);
  }, [matches, sort, reversed, tab, today]);

  return {
    ...matches,
    ...rows,
    ...actions,
    viewId,
    sections: sectioned.sections,
    tabWishes,
    totals,
    sumSection: getSectionSum,
    wishes,
    query,
    isFolded,
    setFolded,
    ownOrder: Boolean(prefs?.order),
    setOrder: (next) => void showErrorOnFailure(changeView(viewId, orderChanges(next, sort, tab))),
    prepareOrders,
  };
}
