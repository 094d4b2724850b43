import { countFilters, filtersInUse } from '@/domain/browse/filters';
import { groupBy } from '@/domain/utils/groupBy';
import { ALL_WISHES } from '@/domain/library/lists';
import type { Filters, Wish } from '@/domain/types';
import { allWishes } from '../library/libraryStore';
import { allViews, changeView, useViewStore } from './viewStore';

/** Maps filters that `removeStaleFilters` has reduced to what they were before. */
const formerFilters = new WeakMap<Filters, Filters>();

// A view ignores stale filters anyway, so a failed write can wait for the next check.
const storeFilters = (id: string, filters: Filters): void =>
  void changeView(id, { filters }).catch(() => undefined);

/** True after most changes, such as a move in My order, and far cheaper than checking each view. */
function haveSameListsAndCategories(before: readonly Wish[], after: readonly Wish[]): boolean {
  if (before.length !== after.length) return false;
  for (let at = 0; at < after.length; at += 1) {
    const old = before[at] as Wish;
    const wish = after[at] as Wish;
    if (old === wish) continue;
    if (old.wishlistId !== wish.wishlistId || old.category !== wish.category) return false;
  }
  return true;
}

/** Removes the stored filters that no wish in their view can match, whether or not it is open. */
export function removeStaleFilters(previousWishes?: readonly Wish[]): void {
  const filtered = allViews().filter(({ filters }) => countFilters(filters) > 0);
  if (filtered.length === 0) return;
  const wishes = allWishes();
  if (previousWishes && haveSameListsAndCategories(previousWishes, wishes)) return;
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
 * Call this before a change to wishes, and call its result after undoing that change. It restores
 * the filters that the change made stale, unless the user has chosen others since.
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
