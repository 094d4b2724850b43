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

/** Registers a function that reads other tabs' changes before each write. */
export function catchUpBeforeWrites(read: typeof catchUp): void {
  catchUp = read;
}

/** Queues a write. Writes run one at a time, and are rejected unless the library has loaded. */
export function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  return enqueue(async () => {
    if (!isLibraryOpen()) {
      throw new StorageError("Your wishes haven't opened, so nothing can be saved yet.");
    }
    await catchUp?.();
    return write();
  });
}

/**
 * Await it before writing a picture file, or the clean-up at start could delete the file as unused.
 */
export function waitUntilOpen(): Promise<void> {
  return enqueueWrite(async () => undefined);
}
