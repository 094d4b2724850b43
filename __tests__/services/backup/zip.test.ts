import { asReadable, PICTURE_WITH_ZIP_SIGNATURES, unzip, zipUp } from '../../support/zips';

// As on a phone: Expo's own streams, and nothing else to lean on.
for (const name of ['ReadableStream', 'WritableStream', 'TransformStream']) delete globalThis[name];
jest.isolateModules(() => require('expo/virtual/streams'));
for (const name of ['CompressionStream', 'DecompressionStream', 'WebAssembly', 'Worker', 'Blob']) {
  Object.defineProperty(globalThis, name, { value: undefined });
}

const { beginZip, forEachZipped } = require('@/services/backup/zip');

const noPause = async () => undefined;
const FILES: [string, Buffer][] = [
  ['pictures/a.webp', PICTURE_WITH_ZIP_SIGNATURES],
  ['empty', Buffer.alloc(0)],
  ['Küche.json', Buffer.from('["ü"]')],
];

async function written(append?: (bytes: Uint8Array) => void): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  const zip = beginZip(append ?? ((bytes) => void pieces.push(bytes)), noPause);
  for (const [name, bytes] of FILES) await zip.add(name, new Uint8Array(bytes));
  await zip.finish();
  return Buffer.concat(pieces);
}

async function read(zip: Uint8Array): Promise<[string, Buffer][]> {
  const files: [string, Buffer][] = [];
  await forEachZipped(asReadable(zip), noPause, async (zipped) => {
    const bytes = Buffer.from(await zipped.read());
    expect(bytes.equals(await (await zipped.check())())).toBe(true);
    files.push([zipped.name, bytes]);
  });
  return files;
}

test("these tests run on Expo's streams, which have no inner state of Node's", () => {
  expect(Object.keys(new WritableStream())).toContain('_state');
});

test('what is written reads back whole, here and in an unzipper that streams', async () => {
  const zip = await written();

  expect(await read(zip)).toEqual(FILES);
  expect([...unzip(zip)]).toEqual(FILES);
});

test('a deflated zip reads the same', async () => {
  expect(await read(zipUp(FILES))).toEqual(FILES);
});

test('one changed bit in a file is noticed', async () => {
  const zip = await written();
  zip[50_000] ^= 1;

  await expect(read(zip)).rejects.toMatchObject({ reason: 'altered' });
});

test('a file that unpacks to more than it claims is stopped', async () => {
  const zip = zipUp([['bomb', Buffer.alloc(5_000_000)]], { sizes: { bomb: 100 } });

  await expect(read(zip)).rejects.toMatchObject({ reason: 'altered' });
});

test('a failure to write comes through as it is', async () => {
  const full = new Error('No space left on device');

  await expect(
    written(() => {
      throw full;
    })
  ).rejects.toBe(full);
});
