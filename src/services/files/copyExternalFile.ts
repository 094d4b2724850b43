import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

/**
 * Copies another app's file, off the JavaScript thread. `File.copy` leaves an empty file when an
 * Android provider can only stream. `copyAsync` handles that, but holds up Expo's other calls.
 */
export async function copyExternalFile(uri: string, copy: File): Promise<void> {
  await new File(uri).copy(copy);
  if (copy.size === 0) await copyAsync({ from: uri, to: copy.uri });
}
