import { safeFileName } from '@/services/files/names';
import { createOutgoingFile } from '@/services/files/outgoing';
import { shareTextFile } from '@/services/files/shareTextFile';
import { device } from '../../support/device';

const FOLDER = 'file:///drive/Backups';

beforeEach(device.reset);

function written() {
  const file = createOutgoingFile('a.zip', 'application/zip');
  file.append(Uint8Array.of(1, 2));
  file.append(Uint8Array.of(3));
  file.close();
  return file;
}

test('text is shared as a UTF-8 file, which takes the place of the last one', async () => {
  await shareTextFile('Old.csv', 'text/csv', 'old');
  await shareTextFile('Küche.csv', 'text/csv', 'Fußmatte');

  const { name, mimeType, bytes } = device.sharedFiles[1];
  expect([name, mimeType]).toEqual(['Küche.csv', 'text/csv']);
  expect(Buffer.from(bytes).toString()).toBe('Fußmatte');
  expect(device.temporaryFiles()).toHaveLength(1);
});

test('on a full disk nothing is shared and no part of the file stays', async () => {
  device.fillDiskAtWrite(2);

  await expect(shareTextFile('a.csv', 'text/csv', 'text')).rejects.toThrow('No space');
  expect(device.sharedFiles).toEqual([]);
  expect(device.temporaryFiles()).toEqual([]);
});

test('a file is saved only once it is in the chosen folder', async () => {
  const file = written();
  expect(await file.saveToFolder?.()).toBe(false);

  device.nextFolder = FOLDER;
  expect(await file.saveToFolder?.()).toBe(true);
  expect([...(device.files.get(`${FOLDER}/a.zip`) ?? [])]).toEqual([1, 2, 3]);
});

test('a failing picker, a full folder and a taken name are failures, not Cancel', async () => {
  const file = written();
  device.nextFolder = new Error('No file manager');
  await expect(file.saveToFolder?.()).rejects.toThrow('No file manager');

  device.files.set(`${FOLDER}/a.zip`, Uint8Array.of(9));
  device.nextFolder = FOLDER;
  await expect(file.saveToFolder?.()).rejects.toThrow('already exists');

  device.diskFull = true;
  device.nextFolder = 'file:///card';
  await expect(file.saveToFolder?.()).rejects.toThrow('No space');
  expect(device.files.has('file:///card/a.zip')).toBe(false);
  expect([...(device.files.get(`${FOLDER}/a.zip`) ?? [])]).toEqual([9]);
});

test.each([
  ['Home office.csv', 'Home office.csv'],
  ['../../a/b: "c"?.csv', 'a b c.csv'],
  ['50% #1 [new]\n.csv', '50 1 new.csv'],
  ['...csv', 'Wishlist.csv'],
  [`${'🎁'.repeat(90)}.csv`, `${'🎁'.repeat(60)}.csv`],
])('the name %j becomes %j', (wanted, name) => {
  expect(safeFileName(wanted)).toBe(name);
});
