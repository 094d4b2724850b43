import { create } from 'zustand';
import { StorageRefusal } from '@/services/storage/errors';
import { inTurn } from '@/services/storage/queue';

interface LoadState {
  /** Lists and settings come first, so that the first screen does not wait for every wish. */
  phase: 'starting' | 'lists' | 'ready' | 'failed' | 'newer';
  unreadable: number;
}

export const useLoadStore = create<LoadState>(() => ({ phase: 'starting', unreadable: 0 }));

/** Every change to stored data runs through here: in turn, and only after a good load. */
export function transact<Result>(change: () => Promise<Result>): Promise<Result> {
  return inTurn(() => {
    if (useLoadStore.getState().phase !== 'ready') {
      throw new StorageRefusal("Your wishes haven't opened, so nothing can be saved yet.");
    }
    return change();
  });
}
