import { useEffect, useMemo, useState } from 'react';
import { NO_FILTERS, withoutLostCategories } from '@/domain/browse/filters';
import { arrange, find, rank, type Browsed, type Query, type Tab } from '@/domain/browse/pipeline';
import { wishesIn } from '@/domain/lists';
import type { Filters, Order, Wish } from '@/domain/types';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { tellIfFails } from '@/stores/screen/messageStore';
import { changeView, useViewStore } from '@/stores/preferences/viewStore';
import { useWishes } from './useLibrary';
import { useToday } from './useToday';

export interface Browsing extends Browsed {
  /** All that the view holds, before any search or filter. */
  wishes: readonly Wish[];
  query: Query;
  /** Whether the view has a sort of its own, or follows the default. */
  ownOrder: boolean;
  setSearch: (search: string) => void;
  setTab: (tab: Tab) => void;
  setOrder: (order: Order | null) => void;
  setFilters: (filters: Filters) => void;
  setUnfolded: (unfolded: boolean) => void;
  clear: () => void;
}

/** One view's wishes as they are shown. Call it only once the wishes have loaded. */
export function useBrowse(viewId: string): Browsing {
  const everyWish = useWishes();
  const prefs = useViewStore((views) => views[viewId]);
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const today = useToday();
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<Tab>('all');
  const [unfolded, setUnfolded] = useState(false);

  const wishes = useMemo(() => wishesIn(everyWish, viewId), [everyWish, viewId]);

  const storedFilters = prefs?.filters ?? NO_FILTERS;
  const filters = useMemo(
    () => withoutLostCategories(storedFilters, wishes),
    [storedFilters, wishes]
  );
  // Keyed on the wishes alone: a write that fails puts the stored filters back, and must not loop.
  useEffect(() => {
    const stored = useViewStore.getState()[viewId]?.filters ?? NO_FILTERS;
    const kept = withoutLostCategories(stored, wishes);
    if (kept !== stored) changeView(viewId, { filters: kept }).catch(() => undefined);
  }, [viewId, wishes]);

  const { sort = defaultSort, reversed = false } = prefs?.order ?? {};
  const order = useMemo(() => ({ sort, reversed }), [sort, reversed]);
  const query = useMemo(
    (): Query => ({ search, filters, tab, order, unfolded, today }),
    [search, filters, tab, order, unfolded, today]
  );
  const found = useMemo(() => find(wishes, search, filters), [wishes, search, filters]);
  const sorted = useMemo(() => rank(found, order, today), [found, order, today]);
  const arranged = useMemo(() => arrange(sorted, query), [sorted, query]);

  const setFilters = (next: Filters): void =>
    void tellIfFails(changeView(viewId, { filters: next }));
  return {
    ...found,
    ...arranged,
    wishes,
    query,
    ownOrder: Boolean(prefs?.order),
    setSearch,
    setTab,
    setUnfolded,
    setFilters,
    setOrder: (next) => void tellIfFails(changeView(viewId, { order: next })),
    clear: () => {
      setSearch('');
      setTab('all');
      setFilters(NO_FILTERS);
    },
  };
}
