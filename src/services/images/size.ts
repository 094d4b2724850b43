import { imageDimensionsFromData } from 'image-dimensions';

export interface Size {
  width: number;
  height: number;
}

/** The largest phone cameras take 200 megapixels. */
const MAX_MEGAPIXELS = 250;

/** A stored picture's longer side. */
export const LONG_SIDE = 1200;
export const QUALITY = 0.8;

/** The picture is a single pixel, as shops send to count visits. The user is not told. */
export class NoPictureError extends Error {}

/** Its message can be shown to the user. */
export class PictureTooLargeError extends Error {}

/** The size that a PNG, JPEG, GIF, WebP, AVIF or HEIF file states, with nothing decoded. */
export function readHeaderSize(bytes: Uint8Array): Size | undefined {
  return imageDimensionsFromData(bytes);
}

export function checkSize({ width, height }: Size): void {
  if (width * height <= 1) throw new NoPictureError('The picture is a single pixel');
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PictureTooLargeError(`That picture has more than ${MAX_MEGAPIXELS} megapixels.`);
  }
}

/** The size at which a picture is stored. A small one is not enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}
