import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { imageFiles } from './files';
import { discardTemporary } from './temporary';

const LONG_SIDE = 1200;
const QUALITY = 0.8;

function shrunk({ width, height }: ImageRef): { width: number; height: number } | null {
  const scale = LONG_SIDE / Math.max(width, height);
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return scale < 1 ? { width: side(width), height: side(height) } : null;
}

function release(image: ImageRef): void {
  // In a browser each render also holds a full-size blob.
  if ('uri' in image && typeof image.uri === 'string') discardTemporary(image.uri);
  image.release();
}

async function encodeAndStore(image: ImageRef): Promise<string> {
  const encode = async (format: SaveFormat) => ({
    format,
    ...(await image.saveAsync({ format, compress: QUALITY })),
  });
  // Both keep transparency, which JPEG would turn black. Safari cannot write WebP.
  const { uri, format } = await encode(SaveFormat.WEBP).catch(() => encode(SaveFormat.PNG));
  try {
    return await imageFiles.add(uri, format);
  } finally {
    discardTemporary(uri);
  }
}

/**
 * Stores a small copy of a picture, returns its file name and discards the source. Decoding turns
 * it upright, and encoding the bare pixels drops its location data.
 */
export async function storePicture(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const size = shrunk(image);
    if (size) {
      const original = image;
      image = await context.resize(size).renderAsync();
      release(original);
    }
    return await encodeAndStore(image);
  } finally {
    discardTemporary(sourceUri);
    if (image) release(image);
    context.release();
  }
}
