import { prepareKeys } from '@/domain/browse/keys';
import { NewerFormatError } from '@/services/storage/errors';
import { checkFormat } from '@/services/storage/format';
import { inTurn } from '@/services/storage/queue';
import { countUnreadable, tables } from '@/services/storage/tables';
import { watchOtherTabs } from '@/services/storage/tabs';
import { timeSlices } from '@/services/timeSlices';
import { allDrafts, readDrafts, removeDrafts } from './draftStore';
import { sweepImages } from './imageCleanup';
import { readLists, recoverLists } from './listStore';
import { transact, useLoadStore } from './loadStore';
import { claimPendingPhoto } from './pictureStore';
import { syncReminders } from './reminderSync';
import { readSettings, useSettingsStore } from './settingsStore';
import { readViews } from './viewStore';
import { allWishes, findWish, readWishes, useWishStore } from './wishStore';

const SMALL_TABLES = [
  [tables.lists, readLists],
  [tables.settings, readSettings],
  [tables.views, readViews],
] as const;

async function load(): Promise<void> {
  await checkFormat();
  await Promise.all(
    [...SMALL_TABLES, [tables.drafts, readDrafts] as const].map(([table, read]) =>
      read().catch(() => table.layout.keys.forEach((key) => table.unreadableKeys.add(key)))
    )
  );
  // Without its lists the app would claim for a moment that there are none.
  if (tables.lists.unreadableKeys.size === 0) useLoadStore.setState({ phase: 'lists' });
  await readWishes();
  recoverLists();
  useLoadStore.setState({ phase: 'ready', unreadable: countUnreadable() });
}

/** Clears what a stop in the middle of an action may have left. */
async function tidy(): Promise<void> {
  const spent = allDrafts().filter(({ id, isNew, updatedAt }) => {
    const wish = findWish(id);
    return wish ? isNew && wish.updatedAt >= updatedAt : !isNew && countUnreadable() === 0;
  });
  await removeDrafts(spent.map(({ id }) => id));
  await sweepImages();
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
  const loading = inTurn(() =>
    load().catch((error) =>
      useLoadStore.setState({ phase: error instanceof NewerFormatError ? 'newer' : 'failed' })
    )
  );
  // Next in line, so that the sweep is over before any new picture can be on its way to a record.
  await Promise.allSettled([loading, transact(tidy)]);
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

/** Keeps reminders in step with the wishes, and this browser tab in step with others. */
export function followChanges(): () => void {
  const remind = (): void => {
    if (useLoadStore.getState().phase === 'ready') void syncReminders();
  };
  const stops = [
    useWishStore.subscribe(() => useSettingsStore.getState().remindersOn && remind()),
    useSettingsStore.subscribe((now, before) => {
      if (now.remindersOn !== before.remindersOn || now.reminderTime !== before.reminderTime)
        remind();
    }),
    watchOtherTabs((key) => {
      changedKeys.add(key);
      transact(catchUp).catch(() => undefined);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
