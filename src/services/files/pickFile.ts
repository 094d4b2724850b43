import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { newFileName } from '../images/names';
import { discardTemporary } from '../images/temporary';
import { copyExternalFile } from './copyExternalFile';
import { inbox } from './folders';
import type { PickedFile, WatchedJob } from './types';

const PROGRESS_INTERVAL_MS = 200;

/**
 * This can be slow, because a cloud drive may have to download the file. The copy cannot be
 * stopped, so Cancel stops waiting for it and deletes it later.
 */
async function copyFromProvider(
  { uri, size }: DocumentPickerAsset,
  copy: File,
  job: WatchedJob | undefined
): Promise<void> {
  const copying = copyExternalFile(uri, copy);
  const aborted = new Promise((resolve) => job?.signal.addEventListener('abort', resolve));
  const progressTimer = setInterval(
    () => size && job?.onProgress(copy.size, size),
    PROGRESS_INTERVAL_MS
  );
  await Promise.race([copying, aborted]).finally(() => clearInterval(progressTimer));
  const discard = (): void => discardTemporary(copy.uri);
  if (job?.signal.aborted) void copying.then(discard, discard);
}

/**
 * Null when the user cancels. Any file can be chosen, because drives and mail apps label the same
 * file with different types: judge it by its content. `beginCopying` is called where the chosen
 * file has yet to be fetched.
 */
export async function pickFile(beginCopying?: () => WatchedJob): Promise<PickedFile | null> {
  // The picker's own copy would hold Android's screen still, and be a second one on iOS.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  inbox.create({ idempotent: true });
  const copy = new File(inbox, newFileName('tmp'));
  const release = (): void => discardTemporary(copy.uri);
  const job = Platform.OS === 'android' ? beginCopying?.() : undefined;
  try {
    if (Platform.OS === 'android') await copyFromProvider(asset, copy, job);
    // iOS has made a copy for the app already.
    else await new File(asset.uri).move(copy);
  } catch (error) {
    release();
    throw error;
  }
  if (job?.signal.aborted) return null;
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
    release,
  };
}
