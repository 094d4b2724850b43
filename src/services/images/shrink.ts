import { File, FileMode } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { checkSize, LONG_SIDE, QUALITY, readHeaderSize, storedSize, type Size } from './size';

/** A camera's JPEG may put previews and a depth map before its size. */
const HEADER_BYTES = 1024 * 1024;
// A picture up to this size is decoded in full, which takes 24 MB. That also works for animated
// pictures, which expo-image on Android returns in a form that the manipulator refuses.
const MAX_FULL_DECODE_PIXELS = 6e6;

function readPictureSize(uri: string): Size | undefined {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return readHeaderSize(handle.readBytes(HEADER_BYTES));
  } finally {
    handle.close();
  }
}

async function encode(source: string | ImageRef): Promise<{ uri: string; format: string }> {
  const context = ImageManipulator.manipulate(source);
  const toRelease: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    toRelease.push(upright);
    const image = await context.resize(storedSize(upright)).renderAsync();
    toRelease.push(image);
    // WebP keeps transparency, which JPEG would turn black.
    const format = SaveFormat.WEBP;
    return { uri: (await image.saveAsync({ format, compress: QUALITY })).uri, format };
  } finally {
    toRelease.forEach((shared) => shared.release());
  }
}

/** Writes a small, upright copy of a picture to a temporary file. */
export async function shrinkPicture(uri: string): Promise<{ uri: string; format: string }> {
  const size = readPictureSize(uri);
  if (size) checkSize(size);
  if (size && size.width * size.height <= MAX_FULL_DECODE_PIXELS) return encode(uri);

  const small = await Image.loadAsync(uri, { maxWidth: LONG_SIDE, maxHeight: LONG_SIDE });
  try {
    return await encode(small);
  } finally {
    small.release();
    // Loading left a copy there, which would outlive the wish.
    await Image.clearDiskCache().catch(() => undefined);
  }
}
