import { isWebLink, NOT_A_WEB_LINK } from '@/domain/links';
import { loadBytes } from '@/services/http/loadBytes';
import { imageFiles } from './files';
import { PictureTooLargeError, statedSize } from './size';
import { storePicture } from './store';
import { writeTemporary } from './temporary';

const REQUEST = {
  maxBytes: 10 * 1024 * 1024,
  timeoutMs: 15_000,
  // Shops choose a format by this header, and older phones cannot decode AVIF.
  accept: 'image/webp,image/jpeg,image/png,image/gif;q=0.8,*/*;q=0.1',
};

/** Stores the picture at a web address and returns its file name. */
export async function downloadPicture(url: string, signal: AbortSignal): Promise<string> {
  if (!isWebLink(url)) throw new Error(NOT_A_WEB_LINK);
  const { bytes, truncated } = await loadBytes(url, { ...REQUEST, signal });
  if (truncated) throw new PictureTooLargeError('That picture is larger than 10 MB.');
  // A file from a stranger is decoded only if its size can be checked first. That rules out SVG.
  if (!statedSize(bytes)) throw new Error('The file is not a picture');

  const name = await storePicture(writeTemporary(bytes));
  if (signal.aborted) {
    await imageFiles.remove(name);
    throw new Error('The download was cancelled');
  }
  return name;
}
