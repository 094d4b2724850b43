import { prepareKeys } from '@/domain/browse/keys';
import { NewerFormatError } from '@/services/storage/errors';
import { checkFormat } from '@/services/storage/format';
import { inTurn } from '@/services/storage/queue';
import { countUnreadable, tables } from '@/services/storage/tables';
import { isOnlyTab, watchOtherTabs } from '@/services/storage/tabs';
import { timeSlices } from '@/services/timeSlices';
import { readDrafts, storeDrafts } from './draftStore';
import { sweepImages } from './imageCleanup';
import { readLists, recoverLists } from './listStore';
import { transact, useLoadStore } from './loadStore';
import { claimPendingPhoto } from './pictureStore';
import { syncReminders } from './reminderSync';
import { readSettings, useSettingsStore } from './settingsStore';
import { retireSpentDrafts } from './spentDrafts';
import { readViews } from './viewStore';
import { allWishes, readWishes, useWishStore } from './wishStore';

const SMALL_TABLES = [
  [tables.lists, readLists],
  [tables.settings, readSettings],
  [tables.views, readViews],
  [tables.drafts, readDrafts],
] as const;

async function load(): Promise<void> {
  await checkFormat();
  await Promise.all(
    SMALL_TABLES.map(([table, read]) =>
      read().catch(() => table.layout.keys.forEach((key) => table.unreadableKeys.add(key)))
    )
  );
  // Without its lists the app would claim for a moment that there are none.
  if (tables.lists.unreadableKeys.size === 0) useLoadStore.setState({ phase: 'lists' });
  await readWishes();
  recoverLists();

  // What looks left over from a stop may be another browser tab's work under way.
  const alone = await isOnlyTab();
  if (alone) await retireSpentDrafts();
  useLoadStore.setState({ phase: 'ready', unreadable: countUnreadable() });
  // In this same turn, while memory is still known to equal storage.
  if (alone) await sweepImages().catch(() => undefined);
}

async function prepareBrowsing(): Promise<void> {
  const slices = timeSlices();
  await slices.rest();
  for (const wish of allWishes()) {
    prepareKeys(wish);
    if (slices.due()) await slices.rest();
  }
}

/** Loads everything stored, then does the chores that no screen waits for. Never rejects. */
export async function openLibrary(): Promise<void> {
  useLoadStore.setState({ phase: 'starting' });
  await inTurn(() =>
    load().catch((error) =>
      useLoadStore.setState({ phase: error instanceof NewerFormatError ? 'newer' : 'failed' })
    )
  );
  if (useLoadStore.getState().phase !== 'ready') return;
  await Promise.allSettled([claimPendingPhoto(), syncReminders(), prepareBrowsing()]);
}

const changedKeys = new Set<string>();

async function catchUp(): Promise<void> {
  const keys = new Set(changedKeys);
  changedKeys.clear();
  if (keys.size === 0) return;
  for (const [table, read] of SMALL_TABLES) {
    if (table.layout.keys.some((key) => keys.has(key))) await read();
  }
  const wishKeys = tables.wishes.layout.keys.filter((key) => keys.has(key));
  if (wishKeys.length > 0) await readWishes(wishKeys);
  recoverLists();
}

/** Keeps reminders and stored drafts in step with the wishes, and this tab in step with others. */
export function followChanges(): () => void {
  const stops = [
    // A wish was stored, so there is room again for a write of drafts that had failed.
    useWishStore.subscribe(() => void storeDrafts()),
    useWishStore.subscribe(() => useSettingsStore.getState().remindersOn && syncReminders()),
    useSettingsStore.subscribe((now, before) => {
      if (now.remindersOn !== before.remindersOn || now.reminderTime !== before.reminderTime)
        void syncReminders();
    }),
    watchOtherTabs((key) => {
      changedKeys.add(key);
      transact(catchUp).catch(() => undefined);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
