import { create } from 'zustand';
import { NO_FILTERS } from '@/domain/browse/filters';
import type { ViewPrefs } from '@/domain/types';
import { tables } from '@/services/storage/tables';
import { transact } from './loadStore';

export const useViewStore = create<Record<string, ViewPrefs | undefined>>(() => ({}));

export async function readViews(): Promise<void> {
  const views = await tables.views.read();
  useViewStore.setState(Object.fromEntries(views.map((view) => [view.id, view])), true);
}

/** Shows at once, and is taken back if it cannot be stored. */
export async function changeView(id: string, changes: Partial<ViewPrefs>): Promise<void> {
  const before = useViewStore.getState()[id];
  const view = { id, order: null, filters: NO_FILTERS, ...before, ...changes };
  useViewStore.setState({ [id]: view });
  try {
    await transact(() => tables.views.write([view]));
  } catch (error) {
    useViewStore.setState({ [id]: before });
    throw error;
  }
}
