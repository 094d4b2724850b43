import {
  completeBatch,
  leavesWishWithoutList,
  type Batch,
  type FullBatch,
  type Library,
} from '@/domain/library/batch';
import { currentDay } from '@/domain/dates/dates';
import { filterBatch, reverseBatch, type Change } from '@/domain/library/changes';
import { withoutCorrectedPoint } from '@/domain/prices/priceHistory';
import type { Instant } from '@/domain/types';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { PartlyStoredError, StorageError } from '@/services/storage/errors';
import type { Table } from '@/services/storage/table';
import { tables } from '@/services/storage/tables';
import { yieldAfterLongWork } from '@/services/scheduling/timeSlices';
import { applyStoredChanges, useLibraryStore, type StoredChanges } from './libraryStore';
import { enqueueWrite } from './loadStore';
import { releasePictures } from './pictureCleanup';

/**
 * Computes a change from the current library. It is synchronous, so it cannot wait for another
 * change.
 */
export type Plan = (library: Library, now: Instant) => Batch;

interface Options {
  /** Files made for this change. Those that no record holds afterwards are deleted. */
  newPictures?: readonly (string | null)[];
  /** The records come from a backup or an import, and are not what the user has just set. */
  imported?: boolean;
}

const listeners = new Set<(change: Change, options: Options) => void>();

/** Calls the listener after each stored change. Returns a function that unsubscribes. */
export function onStored(listener: (change: Change, options: Options) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

async function write<Item extends { id: string }>(
  table: Table<Item>,
  stored: Map<string, Item | null>,
  put: readonly Item[],
  remove: readonly string[] = []
): Promise<void> {
  if (put.length + remove.length === 0) return;
  await table.write(put, remove, (id, record) => stored.set(id, record));
}

/** A crash between any two writes leaves each wish old or new, in a list, and with its history. */
async function writeInOrder(batch: FullBatch, stored: StoredChanges): Promise<void> {
  await write(tables.lists, stored.lists, batch.putLists);
  await write(tables.prices, stored.histories, batch.putHistories);
  await write(tables.wishes, stored.wishes, batch.putWishes, batch.removeWishes);
  await write(tables.lists, stored.lists, [], batch.removeLists);
  // The change is complete by now. If this fails, the next start removes the orphaned histories.
  const today = currentDay();
  const cleaned = batch.putHistories.flatMap(
    (history) => withoutCorrectedPoint(history, today) ?? []
  );
  await write(tables.prices, stored.histories, cleaned, batch.removeHistories).catch(
    () => undefined
  );
}

/** The pictures that the wishes had before the change, and no longer have after it. */
export function findDroppedPictures({ batch, reverse }: Change): string[] {
  const kept = new Set(batch.putWishes.map(({ imagePath }) => imagePath));
  return reverse.putWishes.flatMap(({ imagePath }) =>
    kept.has(imagePath) ? [] : (imagePath ?? [])
  );
}

async function makeChange(plan: Plan): Promise<Change> {
  const library = useLibraryStore.getState();
  const now = new Date().toISOString();
  const planned = await yieldAfterLongWork(() => plan(library, now));
  const batch = await runInSlices(completeBatch(planned, library, now));
  if (leavesWishWithoutList(batch, library)) {
    throw new StorageError('That list no longer exists. Choose another.');
  }
  const change = { batch, reverse: await yieldAfterLongWork(() => reverseBatch(batch, library)) };

  const stored: StoredChanges = { lists: new Map(), wishes: new Map(), histories: new Map() };
  try {
    await writeInOrder(batch, stored);
    return change;
  } catch (cause) {
    const total = batch.putWishes.length + batch.removeWishes.length;
    const { size } = stored.wishes;
    if (size === total || size + stored.lists.size === 0) throw cause;
    const part = (whole: FullBatch): FullBatch =>
      filterBatch(whole, (kind, id) => stored[kind].has(id));
    const partly = { batch: part(batch), reverse: part(change.reverse) };
    throw new PartlyStoredError(size, total, partly, { cause });
  } finally {
    await applyStoredChanges(stored);
    await releasePictures(findDroppedPictures(change));
  }
}

/**
 * The one way to change lists, wishes and price histories. If it fails midway, memory shows just
 * what was stored, and it rejects.
 */
export async function changeLibrary(plan: Plan, options: Options = {}): Promise<Change> {
  const change = await enqueueWrite(() =>
    makeChange(plan).finally(() => releasePictures(options.newPictures ?? []))
  );
  listeners.forEach((listener) => listener(change, options));
  return change;
}
