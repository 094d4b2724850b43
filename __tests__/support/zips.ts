// Zips as other tools read and write them. Node's zlib does the work, so zip.js is not its own judge.
import { crc32, deflateRawSync } from 'node:zlib';
import type { ReadableFile } from '@/services/files/types';

export type Files = Map<string, Uint8Array>;

export const asReadable = (bytes: Uint8Array): ReadableFile => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
});

/** Walks the local headers, as an unzipper that streams does. For stored files only. */
export function unzip(bytes: Uint8Array): Files {
  const zip = Buffer.from(bytes);
  const files: Files = new Map();
  for (let at = 0; zip.readUInt32LE(at) === 0x04034b50;) {
    const nameEnd = at + 30 + zip.readUInt16LE(at + 26);
    const start = nameEnd + zip.readUInt16LE(at + 28);
    const content = zip.subarray(start, start + zip.readUInt32LE(at + 18));
    if (crc32(content) !== zip.readUInt32LE(at + 14)) throw new Error('Wrong CRC');
    files.set(zip.toString('utf8', at + 30, nameEnd), content);
    at = start + content.length;
  }
  return files;
}

function fields(...values: [bytes: 2 | 4, value: number][]): Buffer {
  return Buffer.concat(
    values.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    })
  );
}

interface Lies {
  flags?: number;
  method?: number;
  /** The unpacked size that a file claims, by its name. */
  sizes?: Record<string, number>;
}

/** Deflates each file and puts its sizes after it, as a Mac's Finder does. */
export function zipUp(files: Iterable<[string, Uint8Array]>, lies: Lies = {}): Buffer {
  const { flags = 0, method = 8, sizes = {} } = lies;
  const body: Buffer[] = [];
  const directory: Buffer[] = [];
  let offset = 0;
  for (const [label, content] of files) {
    const name = Buffer.from(label);
    const packed = content.length > 0 ? deflateRawSync(content) : Buffer.of(3, 0);
    const head = fields([2, 20], [2, 8 | flags], [2, method], [2, 0], [2, 0x5e21]);
    const sums = fields(
      [4, crc32(content)],
      [4, packed.length],
      [4, sizes[label] ?? content.length]
    );
    const lengths = fields([2, name.length], [2, 0]);
    const local = [fields([4, 0x04034b50]), head, Buffer.alloc(12), lengths, name, packed];
    const place = fields([2, 0], [2, 0], [2, 0], [4, 0], [4, offset]);
    const entry = Buffer.concat([...local, fields([4, 0x08074b50]), sums]);
    body.push(entry);
    directory.push(
      Buffer.concat([fields([4, 0x02014b50], [2, 20]), head, sums, lengths, place, name])
    );
    offset += entry.length;
  }
  const listing = Buffer.concat(directory);
  const counts = fields([4, 0x06054b50], [4, 0], [2, body.length], [2, body.length]);
  return Buffer.concat([
    ...body,
    listing,
    counts,
    fields([4, listing.length], [4, offset], [2, 0]),
  ]);
}

/** Bytes that hold a whole zip, with every signature that a careless reader would stop at. */
export const PICTURE_WITH_ZIP_SIGNATURES = Buffer.concat([
  Buffer.alloc(5000, 1),
  zipUp([['inner.txt', Buffer.from('inside')]]),
  Buffer.alloc(95_000, 2),
]);
