import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { newFileName } from './names';

const pendingFolder = new Directory(Paths.cache, 'pending-photo');

// The library hears of the photo only once the new activity has resumed.
const RESUME_MS = 500;

async function move(photo: File, folder: Directory): Promise<string> {
  const moved = new File(folder, newFileName('tmp'));
  folder.create({ idempotent: true });
  await photo.copy(moved);
  photo.delete();
  return moved.uri;
}

async function getPendingPickerUri(): Promise<string | null> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

/**
 * Where Android killed the activity but not the process, expo-image-picker believes for good that
 * its picker is open, and answers every later call with "cancelled". Only a reload resets it.
 */
async function reloadKeepingPhoto(): Promise<never> {
  await new Promise((resolve) => setTimeout(resolve, RESUME_MS));
  const uri = await getPendingPickerUri();
  if (uri !== null) await move(new File(uri), pendingFolder).catch(() => undefined);
  await reloadAppAsync();
  // Never resolves, so that the caller does not continue without the photo before the reload.
  return new Promise(() => undefined);
}

/** `pickerIsStuck` means that this run of the app opened a picker that never returned. */
export async function recoverPhoto(pickerIsStuck: boolean): Promise<string | null> {
  if (pickerIsStuck) return reloadKeepingPhoto();
  const [photo] = pendingFolder.exists ? pendingFolder.list() : [];
  return photo ? move(new File(photo.uri), Paths.cache) : getPendingPickerUri();
}
