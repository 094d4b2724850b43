import { imageFiles } from './files';
import { shrinkPicture } from './shrink';
import { discardTemporary } from './temporary';

/**
 * Stores a small copy of a picture, returns its file name and discards the source. Decoding turns
 * it upright, and encoding the bare pixels drops its location data.
 */
export async function storePicture(sourceUri: string): Promise<string> {
  const { uri, format } = await shrinkPicture(sourceUri).finally(() => discardTemporary(sourceUri));
  return imageFiles.add(uri, format).finally(() => discardTemporary(uri));
}
