import { countFilters, filtersInUse } from '@/domain/browse/filters';
import { groupBy } from '@/domain/utils/groupBy';
import { ALL_WISHES } from '@/domain/library/lists';
import type { Filters } from '@/domain/types';
import { allWishes } from '../library/libraryStore';
import { allViews, changeView, useViewStore } from './viewStore';

/** From filters that have lost something to what they were before. */
const formerFilters = new WeakMap<Filters, Filters>();

// A view hides a filter that has nothing left to find, so a failure here waits for the next change.
const storeFilters = (id: string, filters: Filters): void =>
  void changeView(id, { filters }).catch(() => undefined);

/** Takes out of each view's stored filters what its wishes have lost, whether or not it is open. */
export function dropLostFilters(): void {
  const filtered = allViews().filter(({ filters }) => countFilters(filters) > 0);
  if (filtered.length === 0) return;
  const wishes = allWishes();
  const byList = groupBy(wishes, ({ wishlistId }) => wishlistId);
  for (const { id, filters } of filtered) {
    const inUse = filtersInUse(filters, id === ALL_WISHES ? wishes : (byList.get(id) ?? []));
    if (inUse === filters) continue;
    const kept = { ...inUse };
    formerFilters.set(kept, filters);
    storeFilters(id, kept);
  }
}

/**
 * Call it before a change to wishes, and its result after that change is undone. The filters that
 * the change cost a view are then back, unless the user has chosen others since.
 */
export function snapshotFilters(): () => void {
  const before = useViewStore.getState();
  return () => {
    for (const { id, filters } of allViews()) {
      const former = formerFilters.get(filters);
      if (former && former === before[id]?.filters) storeFilters(id, former);
    }
  };
}
