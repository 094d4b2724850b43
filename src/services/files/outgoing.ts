import { Directory, File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardTemporary } from '../images/temporary';
import { inbox, outbox } from './folders';
import { safeFileName } from './names';
import type { OutgoingFile } from './types';

/** iOS's code and Android's. */
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function saveToFolder(file: File): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (PICKER_CANCELLED_CODES.includes(error?.code)) return null;
    throw error;
  });
  if (!folder) return false;
  // On Android an entry's `name` is a document id, which ends in the file's name.
  const filesWithSameName = () => folder.list().filter(({ name }) => name.endsWith(file.name));
  const nameWasTaken = filesWithSameName().length > 0;
  try {
    // Rejects, and overwrites nothing, where the name is taken.
    await file.copy(folder);
    return true;
  } catch (error) {
    // A copy that runs out of space leaves part of the file, which would pass for a backup.
    if (!nameWasTaken) filesWithSameName().forEach((part) => part.delete());
    throw error;
  }
}

/** Creates an empty file in the cache, and deletes the previous outgoing file. */
export function createOutgoingFile(wantedName: string, mimeType: string): OutgoingFile {
  if (outbox.exists) outbox.delete();
  outbox.create();
  const name = safeFileName(wantedName);
  const file = new File(outbox, name);
  file.create();
  // A handle reports a full disk. `write` with `append` would crash on iOS.
  const handle = file.open(FileMode.WriteOnly);
  let open = true;
  function close(): void {
    if (open) handle.close();
    open = false;
  }
  return {
    name,
    append: (bytes) => handle.writeBytes(bytes),
    close,
    share: () => shareAsync(file.uri, { mimeType }),
    saveToFolder: () => saveToFolder(file),
    discard() {
      close();
      discardTemporary(file.uri);
    },
  };
}

/** Deletes the temporary copies that an earlier run of the app left behind. */
export async function clearWorkingFiles(): Promise<void> {
  for (const folder of [outbox, inbox]) if (folder.exists) folder.delete();
}
