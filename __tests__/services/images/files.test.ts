import { imageFiles } from '@/services/images/files';
import { device } from '../../support/device';

beforeEach(device.reset);

test('a fresh install has no pictures', async () => {
  expect(await imageFiles.list()).toEqual([]);
});

test('a copy is its own file, and outlives the original', async () => {
  device.putImage('lamp.webp', { width: 4, height: 3, subject: 'lamp' });
  const copy = (await imageFiles.copy('lamp.webp')) as string;
  await imageFiles.remove('lamp.webp');

  expect(copy).toMatch(/^[\da-f-]{36}\.webp$/);
  expect(await imageFiles.list()).toEqual([copy]);
  expect(device.image(copy)?.subject).toBe('lamp');
});

test('a missing file has no copy and no address, and can be removed', async () => {
  expect(await imageFiles.copy('gone.webp')).toBeNull();
  expect(await imageFiles.loadUri('gone.webp')).toBeNull();
  await expect(imageFiles.remove('gone.webp')).resolves.toBeUndefined();
});

test('a copy on a full disk fails and leaves no part of a file', async () => {
  device.putImage('lamp.webp');
  device.diskFull = true;

  await expect(imageFiles.copy('lamp.webp')).rejects.toThrow('No space');
  expect(device.imageNames()).toEqual(['lamp.webp']);
});

test('the address is known without waiting', async () => {
  device.putImage('lamp.webp');

  expect(imageFiles.peekUri('lamp.webp')).toMatch(/Documents\/images\/lamp\.webp$/);
  expect(await imageFiles.loadUri('lamp.webp')).toBe(imageFiles.peekUri('lamp.webp'));
});
