import { checkSize, QUALITY, storedSize, type Size } from './size';

/** An image element knows its upright size once loaded, and decodes nothing until it is drawn. */
function loadImageSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new Error('The file is not a picture'));
    image.src = uri;
  });
}

/** expo-image-manipulator would hold several canvases of the full size, on the page's own thread. */
export async function shrinkPicture(uri: string): Promise<{ uri: string; format: string }> {
  const size = await loadImageSize(uri);
  checkSize(size);
  const { width, height } = storedSize(size);
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  // Safari cannot write WebP, and gives a PNG.
  const small = await canvas.convertToBlob({ type: 'image/webp', quality: QUALITY });
  return { uri: URL.createObjectURL(small), format: small.type.replace('image/', '') };
}
