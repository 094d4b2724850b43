import type { StoreApi } from 'zustand';
import { enqueueWrite } from '../library/loadStore';

interface Optimistic<State> {
  loaded(state: State): void;
  change(changes: Partial<State>, write: () => Promise<void>): Promise<void>;
}

/**
 * Optimistic updates for a store. It shows the stored state with the pending changes on top, so it
 * ends up equal to storage whichever writes fail and whenever it is reloaded.
 */
export function optimistic<State extends object>(store: StoreApi<State>): Optimistic<State> {
  let stored = store.getState();
  const waiting = new Set<Partial<State>>();
  const show = (): void => store.setState(Object.assign({}, stored, ...waiting), true);
  return {
    loaded(state) {
      stored = state;
      show();
    },
    async change(changes, write) {
      waiting.add(changes);
      show();
      try {
        await enqueueWrite(async () => {
          await write();
          stored = { ...stored, ...changes };
        });
      } finally {
        waiting.delete(changes);
        show();
      }
    },
  };
}
