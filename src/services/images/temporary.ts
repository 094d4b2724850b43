import { File, Paths } from 'expo-file-system';
import { newFileName } from './names';

/** Deletes a working copy. Anything outside the cache is not ours to delete. */
export function discardTemporary(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // It is gone already, or the system will clear it with the cache.
  }
}

/** Both phones decode a picture by its content, so the extension does not matter. */
export function writeTemporary(bytes: Uint8Array): string {
  const file = new File(Paths.cache, newFileName('tmp'));
  try {
    file.write(bytes);
    return file.uri;
  } catch (error) {
    discardTemporary(file.uri);
    throw error;
  }
}
