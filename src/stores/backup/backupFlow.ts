// The steps of backing up and of restoring. They outlive the screen that began them.
import { create } from 'zustand';
import { countWishes } from '@/domain/text/text';
import type { Instant } from '@/domain/types';
import { SAVED_TABLES } from '@/services/backup/contents';
import { readBackup, type CheckedBackup } from '@/services/backup/readBackup';
import { BackupError } from '@/services/backup/errors';
import { writeBackup } from '@/services/backup/writeBackup';
import { deviceLocale } from '@/services/device/locale';
import { pickFile } from '@/services/files/pickFile';
import type { OutgoingFile, WatchedJob } from '@/services/files/types';
import { tables } from '@/services/storage/tables';
import { currentContents, restoreBackup } from './backupActions';
import { describeSaveError, showMessage } from '../screen/messageStore';
import { changeSetting } from '../preferences/settingsStore';

export interface BackupCounts {
  createdAt: Instant;
  lists: number;
  wishes: number;
  pictures: number;
}

export interface MadeBackup extends BackupCounts {
  file: OutgoingFile;
  /** Says what is not in the file. Empty if all is. */
  gaps: string;
}

type Work = 'writing' | 'fetching' | 'checking' | 'restoring';

export type BackupStep =
  | { name: Work; percent: number }
  | { name: 'made'; made: MadeBackup; failure?: string }
  | { name: 'shared'; made: MadeBackup }
  | { name: 'checked'; backup: CheckedBackup; replace?: boolean; failure?: string }
  | { name: 'notMade' | 'refused'; failure: string };

export const useBackupFlow = create<{ step: BackupStep | null }>(() => ({ step: null }));

const show = (step: BackupStep | null): void => useBackupFlow.setState({ step });

/** Clean-up for the current step: stopping its work, and deleting its temporary file. */
let stopWork = (): void => undefined;
let dropFile = (): void => undefined;

export function closeBackupFlow(): void {
  stopWork();
  dropFile();
  dropFile = () => undefined;
  show(null);
}

function begin(name: Work): WatchedJob {
  const controller = new AbortController();
  stopWork = () => controller.abort();
  let shown = 0;
  show({ name, percent: shown });
  return {
    signal: controller.signal,
    onProgress(done, total) {
      const percent = Math.min(Math.floor((100 * done) / total), 100);
      if (percent !== shown && !controller.signal.aborted)
        show({ name, percent: (shown = percent) });
    },
  };
}

function describeGaps(pictures: number): string {
  const count = pictures.toLocaleString(deviceLocale());
  return [
    SAVED_TABLES.some((name) => tables[name].unreadableKeys.size > 0) &&
      "Some stored records can't be read just now, and are not in it.",
    pictures === 1 && '1 picture was still loading or could not be found, and is not in it.',
    pictures > 1 &&
      `${count} pictures were still loading or could not be found, and are not in it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const DAY_NOT_NOTED = "The app's storage may be full: it couldn't note the day.";

/** Call it only when the file is known, or said by the user, to have left the app. */
export async function recordBackupTime(made: MadeBackup, text: string): Promise<void> {
  closeBackupFlow();
  const told = `${text} ${made.gaps}`.trim();
  showMessage(told);
  await changeSetting('lastBackupAt', made.createdAt).catch(() =>
    showMessage(`${told} ${DAY_NOT_NOTED}`)
  );
}

export async function backUp(): Promise<void> {
  closeBackupFlow();
  const job = begin('writing');
  try {
    const contents = await currentContents();
    if (job.signal.aborted) return;
    const now = new Date();
    const { file, pictures, picturesLeftOut } = await writeBackup(contents, now, job);
    if (job.signal.aborted) return file.discard();
    dropFile = file.discard;
    const made = {
      file,
      createdAt: now.toISOString(),
      lists: contents.lists.length,
      wishes: contents.wishes.length,
      pictures,
      gaps: describeGaps(picturesLeftOut),
    };
    if (file.saveToFolder) return show({ name: 'made', made });
    await file.share();
    await recordBackupTime(made, "The backup went to your browser's downloads.");
  } catch (error) {
    if (!job.signal.aborted) show({ name: 'notMade', failure: describeSaveError(error) });
  }
}

export async function saveBackup(made: MadeBackup): Promise<void> {
  try {
    if (await made.file.saveToFolder?.()) await recordBackupTime(made, 'Backup saved.');
  } catch {
    const failure = "Couldn't save it there. The folder may be full, or have this file already.";
    show({ name: 'made', made, failure });
  }
}

export async function shareBackup(made: MadeBackup): Promise<void> {
  // The app that takes the file may read it long after the sheet has closed.
  dropFile = () => undefined;
  try {
    await made.file.share();
    show({ name: 'shared', made });
  } catch {
    show({ name: 'made', made, failure: "Couldn't open the share sheet." });
  }
}

export function offerBackupAgain(made: MadeBackup): void {
  show({ name: 'made', made });
}

export async function chooseBackup(): Promise<void> {
  const file = await pickFile(() => {
    closeBackupFlow();
    return begin('fetching');
  }).catch(() => show({ name: 'refused', failure: new BackupError('unreadable').message }));
  if (!file) return;
  closeBackupFlow();
  dropFile = file.release;
  const job = begin('checking');
  try {
    const backup = await readBackup(file, job);
    if (!job.signal.aborted) show({ name: 'checked', backup });
  } catch (error) {
    const refusal = error instanceof BackupError ? error : new BackupError('altered');
    if (!job.signal.aborted) show({ name: 'refused', failure: refusal.message });
  }
}

export async function restore(backup: CheckedBackup, replace: boolean): Promise<void> {
  const job = begin('restoring');
  try {
    const wishes = await restoreBackup(backup, job, replace);
    if (!job.signal.aborted) closeBackupFlow();
    showMessage(
      wishes > 0
        ? `Restored ${countWishes(wishes, deviceLocale())}.`
        : 'Restored. This device had every wish in the backup already.'
    );
  } catch (error) {
    if (job.signal.aborted) return;
    const failure = `${describeSaveError(error, 'restored')} Nothing is lost.`;
    show({ name: 'checked', backup, replace, failure });
  }
}
