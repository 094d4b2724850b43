import { planRestore } from '@/domain/library/backup';
import type { Settings, Wish } from '@/domain/types';
import type { SettingRecord } from '@/schemas/records';
import {
  listPictures,
  findPicturesInRawLines,
  SAVED_TABLES,
  type Contents,
} from '@/services/backup/contents';
import { createCheckpoint } from '@/services/backup/checkpoint';
import type { CheckedBackup } from '@/services/backup/readBackup';
import type { WatchedJob } from '@/services/files/types';
import { imageFiles } from '@/services/images/files';
import { fileExtension, newFileName } from '@/services/images/names';
import { notifications } from '@/services/reminders/notifications';
import { tables } from '@/services/storage/tables';
import { changeLibrary } from '../library/changeLibrary';
import { releasePictures } from '../library/pictureCleanup';
import { allWishes, useLibraryStore } from '../library/libraryStore';
import { waitUntilOpen, enqueueWrite } from '../library/loadStore';
import { changeSettings, useSettingsStore } from '../preferences/settingsStore';
import { allViews, changeView } from '../preferences/viewStore';

/** A backup holds the user's preferences, but not the settings that describe this device. */
const IS_BACKED_UP: Record<keyof Settings, boolean> = {
  defaultCurrency: true,
  defaultSort: true,
  layout: true,
  smallTiles: true,
  remindersOn: true,
  reminderTime: true,
  lastListId: true,
  unreadableSeen: false,
  remindersRefused: false,
  remindersOffered: false,
  lastBackupAt: false,
  backupDismissedAt: false,
  sparedPictures: false,
};

const PREFERENCES = (Object.keys(IS_BACKED_UP) as (keyof Settings)[]).filter(
  (name) => IS_BACKED_UP[name]
);

/** Everything that a backup holds, once the changes under way are stored. */
export function currentContents(): Promise<Contents> {
  return enqueueWrite(async () => {
    const { lists, wishes, histories } = useLibraryStore.getState();
    const settings = useSettingsStore.getState();
    const unreadable = SAVED_TABLES.map((name) => [name, [...tables[name].unreadableLines]]);
    return {
      lists,
      wishes,
      prices: [...histories.values()],
      settings: PREFERENCES.map((id) => ({ id, value: settings[id] }) as SettingRecord),
      views: allViews(),
      unreadable: Object.fromEntries(unreadable),
    };
  });
}

function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  return at === a.length && at === b.length;
}

/**
 * Stores the pictures that the restore needs, each under the name that its record gives it unless
 * another picture has that name. Resolves to the names that had to change.
 */
async function restorePictures(
  backup: CheckedBackup,
  coming: readonly Wish[],
  written: string[],
  job: WatchedJob
): Promise<Map<string, string>> {
  const checkpoint = createCheckpoint(job);
  const present = new Set(await imageFiles.list());
  const lost = [...listPictures(allWishes()), ...findPicturesInRawLines(backup.contents)].filter(
    (name) => !present.has(name)
  );
  const renamed = new Map<string, string>();
  const needed = new Set([...listPictures(coming), ...lost]);
  const pictures = [...backup.pictures].filter(([name]) => needed.has(name));
  for (const [at, [name, read]] of pictures.entries()) {
    job.onProgress(at, pictures.length);
    await checkpoint();
    const bytes = await read();
    const held = present.has(name) ? await imageFiles.read(name) : null;
    if (held && sameBytes(held, bytes)) continue;
    if (held) renamed.set(name, newFileName(fileExtension(name)));
    const storedAs = renamed.get(name) ?? name;
    await imageFiles.write(storedAs, bytes);
    written.push(storedAs);
  }
  job.onProgress(1, 1);
  await checkpoint();
  return renamed;
}

/** Runs before the wishes are stored, because settings are only taken while there are no wishes. */
async function restorePreferences({ contents, createdAt }: CheckedBackup): Promise<void> {
  if (allWishes().length > 0) return;
  const preferences = contents.settings.filter(({ id }) => PREFERENCES.includes(id));
  const settings: Partial<Settings> = Object.fromEntries(
    preferences.map(({ id, value }) => [id, value])
  );
  // A new phone has not been asked yet. If it refuses, the reminders switch themselves off.
  if (settings.remindersOn) await notifications.requestPermission().catch(() => false);
  await changeSettings({ ...settings, lastBackupAt: createdAt });
  for (const view of contents.views) await changeView(view.id, view);
}

/**
 * Carries out `planRestore`, pictures first, and resolves to how many wishes were added or
 * replaced. It can be cancelled until the records are written. If it is interrupted, restoring
 * again finishes.
 */
export async function restoreBackup(
  backup: CheckedBackup,
  job: WatchedJob,
  replace = false
): Promise<number> {
  const { contents } = backup;
  const written: string[] = [];
  try {
    await waitUntilOpen();
    const { putWishes } = planRestore(useLibraryStore.getState(), contents, replace);
    const renamed = await restorePictures(backup, putWishes, written, job);
    await restorePreferences(backup);
    const withItsPicture = (wish: Wish): Wish => {
      const imagePath = wish.imagePath && renamed.get(wish.imagePath);
      return imagePath ? { ...wish, imagePath } : wish;
    };
    const { batch } = await changeLibrary(
      (library) => {
        const plan = planRestore(library, contents, replace);
        return { ...plan, putWishes: plan.putWishes.map(withItsPicture) };
      },
      { imported: true }
    );
    await enqueueWrite(async () => {
      for (const name of SAVED_TABLES)
        await tables[name].storeUnreadableLines(contents.unreadable[name]);
    });
    return batch.putWishes.length;
  } catch (error) {
    await releasePictures(written);
    throw error;
  }
}
