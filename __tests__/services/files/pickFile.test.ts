import { Platform } from 'react-native';
import { clearWorkingFiles } from '@/services/files/outgoing';
import { pickFile } from '@/services/files/pickFile';
import type { PickedFile } from '@/services/files/types';
import { device } from '../../support/device';

beforeEach(device.reset);

async function pick(...bytes: number[]): Promise<PickedFile> {
  device.nextFile = { name: 'list.csv', bytes: Uint8Array.from(bytes) };
  return (await pickFile()) as PickedFile;
}

test('a picked file has its name and size, and is read by range', async () => {
  const file = await pick(1, 2, 3, 4, 5);

  expect(file).toMatchObject({ name: 'list.csv', size: 5 });
  expect([...(await file.read(3, 10))]).toEqual([4, 5]);
  expect([...(await file.read(0, 2))]).toEqual([1, 2]);
});

test('an empty file reads as no bytes', async () => {
  const file = await pick();

  expect(file.size).toBe(0);
  expect(await file.read(0, 10)).toHaveLength(0);
});

test('Cancel gives null, and a failure is not taken for Cancel', async () => {
  expect(await pickFile()).toBeNull();
  device.nextFile = new Error('The drive is offline');
  await expect(pickFile()).rejects.toThrow('offline');
});

test('the working copy goes when it is released, or else at the next start', async () => {
  (await pick(1)).release();
  expect(device.temporaryFiles()).toEqual([]);

  await pick(1);
  await clearWorkingFiles();
  expect(device.temporaryFiles()).toEqual([]);
});

test("the system's own copy does not stay behind, and the user's file does", async () => {
  (await pick(1)).release();
  expect(device.files.size).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a file from a drive that only streams is read whole', async () => {
  device.driveStreams = true;
  expect([...(await (await pick(1, 2, 3)).read(0, 10))]).toEqual([1, 2, 3]);
});
