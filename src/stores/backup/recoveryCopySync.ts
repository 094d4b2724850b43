import { create } from 'zustand';
import { restoreRecoveryCopy, refreshRecoveryCopy } from '@/services/backup/recoveryCopy';
import { useLibraryStore } from '../library/libraryStore';
import { enqueueWrite } from '../library/loadStore';
import { useSettingsStore } from '../preferences/settingsStore';
import { useViewStore } from '../preferences/viewStore';

export const useRecoveryStore = create(() => ({ recovered: false }));

/**
 * The first step of a load. If it fails the load must fail, or every picture would be deleted as
 * unused.
 */
export async function recoverIfReset(): Promise<void> {
  if (await restoreRecoveryCopy()) useRecoveryStore.setState({ recovered: true });
}

// The last run may have been stopped before it could refresh the copy.
let stale = true;

export function watchCopiedRecords(): () => void {
  const stops = [useLibraryStore, useSettingsStore, useViewStore].map((store) =>
    store.subscribe(() => (stale = true))
  );
  return () => stops.forEach((stop) => stop());
}

/** For when the app leaves the foreground. After a failure it tries again the next time. */
export async function refreshCopyIfStale(): Promise<void> {
  await enqueueWrite(async () => {
    if (!stale) return;
    await refreshRecoveryCopy();
    stale = false;
  }).catch(() => undefined);
}
