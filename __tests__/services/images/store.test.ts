import { imageFiles } from '@/services/images/files';
import { NoPictureError, PictureTooLargeError } from '@/services/images/size';
import { storePicture } from '@/services/images/store';
import { writeTemporary } from '@/services/images/temporary';
import { device, encodePicture, type Picture } from '../../support/device';

const source = (picture: Picture): string => writeTemporary(encodePicture(picture));

beforeEach(device.reset);

test.each([
  [4000, 3000, 1200, 900],
  [3000, 4000, 900, 1200],
  [1200, 800, 1200, 800],
  [300, 200, 300, 200],
  [9000, 2, 1200, 1],
])('%i by %i is stored as %i by %i', async (width, height, storedWidth, storedHeight) => {
  const name = await storePicture(source({ width, height }));

  expect(device.image(name)).toEqual({ width: storedWidth, height: storedHeight });
  expect(device.temporaryFiles()).toEqual([]);
});

test.each([
  [10_000, 10_000],
  [16_320, 12_240],
])('%i by %i is decoded small, and no copy stays in a cache', async (width, height) => {
  const name = await storePicture(source({ width, height }));

  expect(device.image(name)?.width).toBe(1200);
  expect(device.mostPixelsDecoded).toBeLessThanOrEqual(1200 * 1200);
  expect(device.imageDiskCache).toEqual([]);
});

test.each([
  [20_000, PictureTooLargeError],
  [1, NoPictureError],
])('a square of %i is refused before it is decoded', async (side, refusal) => {
  await expect(storePicture(source({ width: side, height: side }))).rejects.toThrow(refusal);
  expect(device.mostPixelsDecoded).toBe(0);
  expect(device.files.size).toBe(0);
});

test('even a small picture is turned upright, loses its location and stays transparent', async () => {
  const name = await storePicture(
    source({ width: 400, height: 300, sideways: true, location: 'home', transparent: true })
  );

  expect(device.image(name)).toEqual({ width: 300, height: 400, transparent: true });
});

test('a file that is no picture fails and leaves nothing', async () => {
  await expect(storePicture(writeTemporary(Buffer.from('<html>')))).rejects.toThrow();
  expect(device.files.size).toBe(0);
});

test('a full disk fails and leaves nothing', async () => {
  const uri = source({ width: 4000, height: 3000 });
  device.diskFull = true;

  await expect(storePicture(uri)).rejects.toThrow();
  expect(device.files.size).toBe(0);
});

test('a source outside the cache is not deleted', async () => {
  device.putImage('lamp.webp');
  const name = await storePicture(imageFiles.peekUri('lamp.webp') as string);

  expect(device.imageNames()).toEqual(['lamp.webp', name]);
});
