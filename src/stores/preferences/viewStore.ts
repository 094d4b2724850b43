import { create } from 'zustand';
import { NO_FILTERS } from '@/domain/browse/filters';
import type { ViewPrefs } from '@/domain/types';
import { tables } from '@/services/storage/tables';
import { optimistic } from './optimistic';

export const useViewStore = create<Record<string, ViewPrefs | undefined>>(() => ({}));

export const allViews = (): ViewPrefs[] =>
  Object.values(useViewStore.getState()).filter((view) => view !== undefined);

const views = optimistic(useViewStore);

export async function readViews(): Promise<void> {
  views.loaded(Object.fromEntries(await tables.views.read()));
}

/** The change shows at once, and is rolled back if it cannot be stored. */
export function changeView(id: string, changes: Partial<ViewPrefs>): Promise<void> {
  const view: ViewPrefs = {
    id,
    order: null,
    monthsReversed: false,
    grouping: 'none',
    filters: NO_FILTERS,
    ...useViewStore.getState()[id],
    ...changes,
  };
  return views.change({ [id]: view }, () => tables.views.write([view]));
}

export function forgetView(id: string): Promise<void> {
  return views.change({ [id]: undefined }, () => tables.views.write([], [id]));
}
