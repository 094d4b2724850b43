import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { writeTemporary } from '@/services/images/temporary';
import type { Share } from './shares.types';

// Links come first, so that the shared page wins over a link among the words beside it.
const WORDS = ['url', 'text'];
/** How plugins/withShareTarget.ts hands on the words that come with a file on Android. */
const CAPTION = 'data:text/plain,';
const FILE_ADDRESS = /^(?:content|file):\/\/\S+$/;

/** Android types a caption as the file beside it, and a text file as text. */
function asItIs(payload: SharePayload): SharePayload {
  const { value, shareType } = payload;
  if (value.startsWith(CAPTION) && !/\s/.test(value))
    return { shareType: 'text', value: decodeURIComponent(value.slice(CAPTION.length)) };
  const isFile = FILE_ADDRESS.test(value);
  if (shareType === 'image') return isFile ? payload : { shareType: 'file', value };
  return isFile ? { shareType: 'file', value } : payload;
}

const MOST_PICTURE_BYTES = 100 * 1024 * 1024;

/**
 * At once, as iOS deletes the file when the share is cleared, and Android only lends it. It is read
 * as bytes, since the library's own copy of a file that a cloud app streams is empty.
 */
function copyToCache(uri: string): string | null {
  try {
    const file = new File(uri);
    return file.size > MOST_PICTURE_BYTES ? null : writeTemporary(file.bytesSync());
  } catch {
    return null;
  }
}

/**
 * What another app last shared with this one, handed over once. The library's hook and its
 * "resolved" payloads are not used, as they request the link by themselves.
 */
export function takeShare(): Share | null {
  try {
    const payloads = getSharedPayloads().map(asItIs);
    if (payloads.length === 0) return null;
    const valuesWithType = (type: string): string[] =>
      payloads.flatMap(({ shareType, value }) => (shareType === type ? value.trim() : []));
    const [image] = valuesWithType('image');
    const picture = image === undefined ? null : copyToCache(image);
    // A share that cannot be cleared is not handed over, or it would come back on every return.
    clearSharedPayloads();
    const text = [...new Set(WORDS.flatMap(valuesWithType))].join('\n').trim();
    const file = valuesWithType('file').length > 0 ? 'file' : null;
    return { text, picture, untaken: image !== undefined && picture === null ? 'picture' : file };
  } catch {
    return null;
  }
}
