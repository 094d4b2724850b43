import { device } from '../../support/device';
import { startWith } from '../../support/storedApp';
import { unzip, zipUp, type Files } from '../../support/zips';
import { LAMP } from '../library';
import {
  backUp,
  backupModules,
  check,
  forged,
  IMAGES,
  MANIFEST,
  OWN,
  restore,
  SAVED,
  unwatched,
} from './support';

const WISHES = 'records/wishes-1.json';
const LAMP_PICTURE = 'pictures/lamp.webp';

let zip: Buffer;
beforeAll(async () => {
  await startWith(SAVED);
  zip = await backUp();
});

function rezipped(edit: (files: Files) => unknown): Buffer {
  const files = unzip(zip);
  edit(files);
  return zipUp(files);
}

const replacing = (name: string, old: string | RegExp, text: string) => (files: Files) =>
  files.set(name, Buffer.from(files.get(name).toString().replace(old, text)));

const claiming = (count: number, size: number, folder: string) => () => {
  const names = Array.from({ length: count }, (_, at) => `${folder}${at + 2}.json`);
  const files = forged(zip, (all) => names.forEach((name) => all.set(name, Buffer.from('[]'))));
  return zipUp(files, { sizes: Object.fromEntries(names.map((name) => [name, size])) });
};

function withEntryCount(count: number): Buffer {
  const copy = Buffer.from(zip);
  for (const back of [14, 12]) copy.writeUInt16LE(count, copy.length - back);
  return copy;
}

const inFolders = (...folders: string[]) =>
  zipUp(
    folders.flatMap((folder) => [...unzip(zip)].map(([name, bytes]) => [folder + name, bytes]))
  );

test.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'cut', () => Buffer.alloc(0)],
  ['half a backup', 'cut', () => zip.subarray(0, zip.length / 2)],
  ['a backup without its last byte', 'cut', () => zip.subarray(0, -1)],
  ['a CSV', 'foreign', () => Buffer.from('name,price\nLamp,40\n')],
  ["another app's zip", 'foreign', () => zipUp([['word/document.xml', Buffer.from('<w/>')]])],
  ['a newer backup', 'newer', () => rezipped(replacing(MANIFEST, /"format": \d+/, '"format": 99'))],
  ['an edited record', 'altered', () => rezipped(replacing(WISHES, 'Lamp', 'Lump'))],
  ['a picture taken out', 'altered', () => rezipped((files) => files.delete(LAMP_PICTURE))],
  [
    'a picture swapped',
    'altered',
    () => rezipped((files) => files.set(LAMP_PICTURE, Buffer.of(1))),
  ],
  ['a manifest that is no JSON', 'altered', () => rezipped(replacing(MANIFEST, '{', ''))],
  ['a file that is there twice', 'altered', () => inFolders('', '')],
  ['a record of no shape', 'altered', () => zipUp(forged(zip, replacing(WISHES, '"name"', '"n"')))],
  [
    'a picture named by a path',
    'altered',
    () => zipUp(forged(zip, replacing(WISHES, 'lamp.webp', '../records/copy.jsonl'))),
  ],
  [
    'an entry that leads out of the zip',
    'altered',
    () => zipUp(forged(zip, (files) => files.set('pictures/../../a', Buffer.of(1)))),
  ],
  ['two backups in one zip', 'several', () => inFolders('a/', 'b/')],
  ['a zip with a password', 'locked', () => zipUp(unzip(zip), { flags: 1 })],
  ['a zip packed with LZMA', 'packing', () => zipUp(unzip(zip), { method: 14 })],
  ['one file of 21 MB', 'tooLarge', claiming(1, 21e6, 'pictures/')],
  ['5 GB in all', 'tooLarge', claiming(250, 20e6, 'pictures/')],
  ['120 MB of records', 'tooLarge', claiming(6, 20e6, 'records/wishes-')],
  ['60,001 entries', 'tooMany', () => withEntryCount(60_001)],
])('%s is refused as %s, and nothing changes', async (_name, reason, make) => {
  await startWith(OWN);
  device.writes.length = 0;

  await expect(restore(make())).rejects.toMatchObject({ reason });
  expect(device.writes).toEqual([]);
});

test('a changed byte anywhere is refused, or changes nothing that is restored', async () => {
  const { contents, pictures } = await check(zip);
  let refused = 0;
  for (let at = 0; at < zip.length; at += 41) {
    const changed = Buffer.from(zip);
    changed[at] ^= 0x10;
    const read = await check(changed).catch((error) => expect(error).toHaveProperty('reason'));
    if (read) expect([read.contents, read.pictures.size]).toEqual([contents, pictures.size]);
    else refused += 1;
  }
  expect(refused).toBeGreaterThan(zip.length / 41 / 2);
});

test('a changed byte in a picture is refused', async () => {
  const changed = Buffer.from(zip);
  changed[zip.indexOf(unzip(zip).get(LAMP_PICTURE)) + 20] ^= 1;

  await expect(check(changed)).rejects.toMatchObject({ reason: 'altered' });
});

test('a file that cannot be read is not called damaged', async () => {
  const read = async (start: number) =>
    start === 0 ? zip.subarray(0, 2) : Promise.reject(new Error());

  await expect(
    backupModules().readBackup({ size: zip.length + 100_000, read }, unwatched())
  ).rejects.toMatchObject({ reason: 'unreadable' });
});

test('a picture that no record names is never written', async () => {
  await startWith(OWN);
  await restore(zipUp(forged(zip, (files) => files.set('pictures/sub/extra.js', Buffer.of(1)))));

  expect([...device.files.keys()].sort()).toEqual(
    ['chair', 'lamp', 'own', 'tent'].map((name) => `${IMAGES}${name}.webp`)
  );
});

test('no backup is made that could not be restored', async () => {
  await startWith(SAVED);
  device.files.set(IMAGES + LAMP.imagePath, new Uint8Array(21e6));

  await expect(backUp()).rejects.toMatchObject({ reason: 'tooLarge' });
});
