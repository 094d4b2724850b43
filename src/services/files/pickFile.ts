import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { discardTemporary } from '../images/temporary';
import type { PickedFile } from './types';

/**
 * Null when the user cancels. Any file can be chosen, because drives and mail apps label the same
 * file with different types: judge it by its content.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    async read(start, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => discardTemporary(asset.uri),
  };
}
