import type { StoreApi } from 'zustand';
import { enqueueWrite } from '../library/loadStore';

interface Optimistic<State> {
  loaded(state: State): void;
  change(changes: Partial<State>, write: () => Promise<void>): Promise<void>;
}

/**
 * Makes a store show what is stored with the waiting changes on top, so that it ends equal to
 * storage however failures and reloads fall between them.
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
