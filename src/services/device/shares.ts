import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { copyExternalFile } from '@/services/files/copyExternalFile';
import { newFileName } from '@/services/images/names';
import { discardTemporary } from '@/services/images/temporary';
import type { Share } from './shares.types';

// Links come first, so that the shared page wins over a link among the words beside it.
const TEXT_TYPES = ['url', 'text'];
/** How plugins/withShareTarget.ts passes on the words that come with a file on Android. */
const CAPTION_PREFIX = 'data:text/plain,';
const FILE_URI = /^(?:content|file):\/\/\S+$/;
const MAX_PICTURE_BYTES = 100 * 1024 * 1024;

/** Android gives a caption the type of the file beside it, and a text file the type "text". */
function correctType(payload: SharePayload): SharePayload {
  const { value, shareType } = payload;
  if (value.startsWith(CAPTION_PREFIX) && !/\s/.test(value))
    return { shareType: 'text', value: decodeURIComponent(value.slice(CAPTION_PREFIX.length)) };
  const isFile = FILE_URI.test(value);
  if (shareType === 'image') return isFile ? payload : { shareType: 'file', value };
  return isFile ? { shareType: 'file', value } : payload;
}

/** Null if the picture cannot be read or is too large. A stream's size is known only afterwards. */
async function copyToCache(uri: string): Promise<string | null> {
  const copy = new File(Paths.cache, newFileName('tmp'));
  try {
    if (new File(uri).size > MAX_PICTURE_BYTES) return null;
    await copyExternalFile(uri, copy);
    if (copy.size > MAX_PICTURE_BYTES) throw new Error('The picture is too large');
    return copy.uri;
  } catch {
    discardTemporary(copy.uri);
    return null;
  }
}

async function readShare(payloads: SharePayload[]): Promise<Share> {
  const valuesWithType = (type: string): string[] =>
    payloads.flatMap(({ shareType, value }) => (shareType === type ? value.trim() : []));
  const [image] = valuesWithType('image');
  const picture = image === undefined ? null : await copyToCache(image);
  const text = [...new Set(TEXT_TYPES.flatMap(valuesWithType))].join('\n').trim();
  const file = valuesWithType('file').length > 0 ? 'file' : null;
  return { text, picture, skipped: image !== undefined && picture === null ? 'picture' : file };
}

/**
 * Reads and clears what another app last shared with this one. Calls must not overlap. The
 * library's hook and its "resolved" payloads are not used, as they request the link by themselves.
 */
export async function takeShare(): Promise<Share | null> {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // The picture is copied first, because iOS deletes its file when the share is cleared.
    const share = await readShare(payloads.map(correctType));
    // A newer share that arrived during the copy is left for the next call.
    if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
    return share;
  } catch {
    // A share that cannot be cleared is dropped, or it would come back on every return to the app.
    return null;
  }
}
