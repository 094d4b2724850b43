import { prepareKeys } from '@/domain/browse/keys';
import { clearWorkingFiles } from '@/services/files/outgoing';
import { imageFiles } from '@/services/images/files';
import { NewerFormatError } from '@/services/storage/errors';
import { checkFormat } from '@/services/storage/format';
import { enqueue } from '@/services/storage/queue';
import { countUnreadable, tables } from '@/services/storage/tables';
import { isOnlyTab } from '@/services/storage/tabs';
import { timeSlices } from '@/services/scheduling/timeSlices';
import { changeLibrary } from '../library/changeLibrary';
import {
  allDrafts,
  claimPendingPhoto,
  dropStaleDrafts,
  pinDraftCurrencies,
  readDrafts,
} from '../edit';
import { allLists, allWishes, loadLists, loadWishes, recoverLists } from '../library/libraryStore';
import { isLibraryOpen, useLoadStore } from '../library/loadStore';
import { releasePictures } from '../library/pictureCleanup';
import { downloadPendingPictures } from '../subscriptions/pictureDownloads';
import { syncReminders } from '../subscriptions/reminderSync';
import { recoverIfReset } from '../backup/recoveryCopySync';
import { changeSettings, readSettings, useSettingsStore } from '../preferences/settingsStore';
import { readViews } from '../preferences/viewStore';

interface LoadResult {
  /** Cleanup runs only in a lone browser tab, since what looks left over may be another tab's work. */
  onlyTab: boolean;
  /** The default currency, which the first start stores, is not stored yet. */
  firstStart: boolean;
}

/** Skipped when records are unreadable or the system has cleared them, as they may name any file. */
async function deleteOrphanedPictures(): Promise<void> {
  const unreadable = tables.wishes.unreadableCount + tables.drafts.unreadableCount;
  if (unreadable > 0 || useLoadStore.getState().foundEmpty) return;
  // The wishes have only just been read, and drawing them comes first.
  await timeSlices().yieldThread();
  const spared = new Set(useSettingsStore.getState().sparedPictures);
  await releasePictures((await imageFiles.list()).filter((name) => !spared.has(name)));
}

async function load(): Promise<LoadResult> {
  await checkFormat();
  await recoverIfReset();
  const [storedSettings] = await Promise.all([
    readSettings(),
    loadLists(),
    readViews(),
    readDrafts(),
  ]);
  // Without its lists the app would claim for a moment that there are none.
  if (tables.lists.unreadableKeys.size === 0) useLoadStore.setState({ phase: 'lists' });
  await loadWishes();
  recoverLists();

  const unreadable = countUnreadable();
  const firstStart = !('defaultCurrency' in storedSettings);
  const records = allLists().length + allDrafts().length + unreadable;
  const onlyTab = await isOnlyTab();
  if (onlyTab) {
    dropStaleDrafts();
    pinDraftCurrencies();
  }
  useLoadStore.setState({ phase: 'ready', unreadable, foundEmpty: firstStart && records === 0 });
  // Runs in this same queued task, while memory is still known to equal storage.
  if (onlyTab) await deleteOrphanedPictures().catch(() => undefined);
  return { onlyTab, firstStart };
}

/** Stores the default currency, so that it no longer follows the region. */
async function storeFirstSettings(): Promise<void> {
  const sparedPictures = useLoadStore.getState().foundEmpty ? await imageFiles.list() : [];
  const { defaultCurrency } = useSettingsStore.getState();
  await changeSettings({ defaultCurrency, ...(sparedPictures.length > 0 && { sparedPictures }) });
}

async function deleteOrphanedHistories(): Promise<void> {
  if (tables.wishes.unreadableCount > 0) return;
  await changeLibrary(({ histories, wishById }) => ({
    removeHistories: [...histories.keys()].filter((id) => !wishById.has(id)),
  }));
}

/**
 * A purchase from before format 4 gets its day from the time zone in which it is read. Storing the
 * day keeps it from moving when the user travels. After a failure, the next start tries again.
 */
async function storePurchaseDays(): Promise<void> {
  const ids = [...tables.wishes.idsToRewrite];
  if (ids.length === 0) return;
  tables.wishes.idsToRewrite.clear();
  await changeLibrary(({ wishById }) => ({
    putWishes: ids.flatMap((id) => wishById.get(id) ?? []),
  }));
}

async function prepareBrowsing(): Promise<void> {
  const slices = timeSlices();
  await slices.yieldThread();
  for (const wish of allWishes()) {
    prepareKeys(wish);
    if (slices.shouldYield()) await slices.yieldThread();
  }
}

/** Loads everything stored, then does the chores that no screen waits for. Never rejects. */
export async function openLibrary(): Promise<void> {
  useLoadStore.setState({ phase: 'starting' });
  const result = await enqueue(() =>
    load().catch((error) =>
      useLoadStore.setState({ phase: error instanceof NewerFormatError ? 'newer' : 'failed' })
    )
  );
  if (!result || !isLibraryOpen()) return;
  downloadPendingPictures();
  await Promise.allSettled([
    result.firstStart && storeFirstSettings(),
    result.onlyTab && claimPendingPhoto(),
    deleteOrphanedHistories(),
    clearWorkingFiles(),
    syncReminders(),
    prepareBrowsing().then(storePurchaseDays),
  ]);
}
