import { isWebLink, NOT_A_WEB_LINK } from '@/domain/links/links';
import { isOffline, watchOffline } from '@/services/device/network';
import { classifyFailure, loadBytes } from '@/services/http/loadBytes';
import type { LoadedBytes } from '@/services/http/types';
import { watchForeground } from '@/services/scheduling/timeSlices';
import { imageFiles } from './files';
import { PictureTooLargeError, readHeaderSize } from './size';
import { storePicture } from './store';
import { writeTemporary } from './temporary';

const REQUEST = {
  maxBytes: 10 * 1024 * 1024,
  timeoutMs: 15_000,
  // Shops choose a format by this header, and older phones cannot decode AVIF.
  accept: 'image/webp,image/jpeg,image/png,image/gif;q=0.8,*/*;q=0.1',
};

export const PICTURES_AT_ONCE = 3;

/** The app was suspended or the connection was lost, so the download may be tried again. */
export class CutShortError extends Error {}

async function loadPicture(url: string, signal: AbortSignal): Promise<LoadedBytes> {
  let interrupted = false;
  const unsubscribes = [
    watchForeground((inForeground) => (interrupted ||= !inForeground)),
    watchOffline((offline) => (interrupted ||= offline)),
  ];
  try {
    return await loadBytes(url, { ...REQUEST, signal });
  } catch (cause) {
    const failure = classifyFailure(cause);
    const cutShort =
      failure === 'noResponse' ? interrupted || (await isOffline()) : failure === 'connectionLost';
    throw cutShort && !signal.aborted
      ? new CutShortError('The download was cut short', { cause })
      : cause;
  } finally {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  }
}

/** Stores the picture at a web address and returns its file name. */
export async function downloadPicture(url: string, signal: AbortSignal): Promise<string> {
  if (!isWebLink(url)) throw new Error(NOT_A_WEB_LINK);
  const { bytes, truncated } = await loadPicture(url, signal);
  if (truncated) throw new PictureTooLargeError('That picture is larger than 10 MB.');
  // A file from a stranger is decoded only if its size can be checked first. That rules out SVG.
  if (!readHeaderSize(bytes)) throw new Error('The file is not a picture');

  const name = await storePicture(writeTemporary(bytes));
  if (signal.aborted) {
    await imageFiles.remove(name);
    throw new Error('The download was cancelled');
  }
  return name;
}
