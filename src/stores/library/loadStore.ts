import { create } from 'zustand';
import { StorageError } from '@/services/storage/errors';
import { enqueue } from '@/services/storage/queue';

interface LoadState {
  /** Lists and settings come first, so that the first screen does not wait for every wish. */
  phase: 'starting' | 'lists' | 'ready' | 'failed' | 'newer';
  unreadable: number;
  /** Storage held nothing at this start: a fresh install, or a store that the system has reset. */
  foundEmpty: boolean;
}

export const useLoadStore = create<LoadState>(() => ({
  phase: 'starting',
  unreadable: 0,
  foundEmpty: false,
}));

export function isLibraryOpen(): boolean {
  return useLoadStore.getState().phase === 'ready';
}

let catchUp: (() => Promise<void> | undefined) | undefined;

/** Sets what brings memory up to date with storage that others have changed. */
export function catchUpBeforeWrites(read: typeof catchUp): void {
  catchUp = read;
}

/** For the one writer of each table: writes run in turn, and only after a good load. */
export function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  return enqueue(async () => {
    if (!isLibraryOpen()) {
      throw new StorageError("Your wishes haven't opened, so nothing can be saved yet.");
    }
    await catchUp?.();
    return write();
  });
}

/** Await it before making a picture file, which the start-up sweep would take for a stray. */
export function waitUntilOpen(): Promise<void> {
  return enqueueWrite(async () => undefined);
}
