// All that the app asks of zip.js.
import * as zip from '@zip.js/zip.js/lib/zip-core-custom.js';
import type { ReadableFile } from '../files/types';
import type { Checkpoint } from './checkpoint';
import { BACKUP_LIMITS, BackupError } from './errors';

// Hermes has no workers and no CompressionStream. A browser goes the same way, and so tests it.
zip.configure({ useWebWorkers: false, useCompressionStream: false });

const STORED_CHUNKS = { chunkSize: 128 * 1024 };
/**
 * Small, because a chunk can unpack to twenty times its size in one go. Only the global setting
 * works.
 */
const COMPRESSED_CHUNKS = { chunkSize: 2048 };

/** zip.js never yields by itself, so each piece that it reads waits for a checkpoint. */
class PausingReader extends zip.Reader<ReadableFile> {
  constructor(
    private readonly file: ReadableFile,
    private readonly checkpoint: Checkpoint
  ) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(start: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    await this.checkpoint();
    // The directory is read in one piece, at the length that the file claims for it.
    if (length > BACKUP_LIMITS.bytesPerFile) throw new BackupError('tooMany');
    return (await this.file.read(start, length)) as Uint8Array<ArrayBuffer>;
  }
}

export interface ZipWriter {
  /** Resolves to the file's CRC-32. */
  add(name: string, bytes: Uint8Array): Promise<number>;
  finish(): Promise<void>;
}

/** Files are stored as they are: pictures do not shrink, and deflating is slow without a JIT. */
export function beginZip(append: (bytes: Uint8Array) => void, checkpoint: Checkpoint): ZipWriter {
  zip.configure(STORED_CHUNKS);
  // Some unzippers, Android's among them, refuse a stored file whose size comes after it.
  const options = { level: 0, dataDescriptor: false, extendedTimestamp: false };
  const writer = new zip.ZipWriter(new WritableStream({ write: append }), options);
  return {
    async add(name, bytes) {
      const read = async (start: number, length: number) => bytes.subarray(start, start + length);
      const added = await writer.add(
        name,
        new PausingReader({ size: bytes.length, read }, checkpoint)
      );
      return added.crc32 as number;
    },
    finish: async () => void (await writer.close()),
  };
}

export type ReadLater = () => Promise<Uint8Array>;

export interface ZippedFile {
  /** A label to look up, never a path to write to. */
  name: string;
  size: number;
  crc: number | undefined;
  /** Rejects unless the content has the file's CRC. */
  read(): Promise<Uint8Array>;
  /** The same check, for content that is too much to keep. Resolves to a way to read it later. */
  check(): Promise<ReadLater>;
}

const REASONS: Record<string, BackupError['reason']> = {
  [zip.ERR_ENCRYPTED]: 'locked',
  [zip.ERR_UNSUPPORTED_ENCRYPTION]: 'locked',
  [zip.ERR_ENCRYPTED_CENTRAL_DIRECTORY]: 'locked',
  [zip.ERR_UNSUPPORTED_COMPRESSION]: 'packing',
  [zip.ERR_SPLIT_ZIP_FILE]: 'packing',
  [zip.ERR_EOCDR_NOT_FOUND]: 'cut',
};

function throwBackupError(error: unknown): never {
  if (error instanceof BackupError) throw error;
  throw new BackupError(REASONS[(error as Error).message] ?? 'altered');
}

const STORED = 0;

/** The inflater is slow to load, and only a compressed zip needs it. */
function loadInflater(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./inflater');
}

async function readEntry(entry: zip.FileEntry, checkCrc32: boolean): Promise<Uint8Array> {
  if (entry.uncompressedSize > BACKUP_LIMITS.bytesPerFile) throw new BackupError('tooLarge');
  const packed = entry.compressionMethod !== STORED;
  if (packed) loadInflater();
  zip.configure(packed ? COMPRESSED_CHUNKS : STORED_CHUNKS);
  const bytes = new Uint8Array(entry.uncompressedSize);
  let filled = 0;
  // `set` throws past the end, which stops a file that unpacks to more than it claims.
  const write = (piece: Uint8Array): void => {
    bytes.set(piece, filled);
    filled += piece.length;
  };
  await entry.getData(new WritableStream({ write }), { checkCrc32 }).catch(throwBackupError);
  return bytes;
}

const rangeReader =
  (file: ReadableFile, start: number, length: number): ReadLater =>
  () =>
    file.read(start, length);

/** The file has just been checked, and a second CRC would double the time of a restore. */
function readLater(file: ReadableFile, entry: zip.FileEntry): ReadLater {
  const start = entry.localDirectory?.dataOffset;
  return entry.compressionMethod === STORED && start !== undefined
    ? rangeReader(file, start, entry.uncompressedSize)
    : () => readEntry(entry, false);
}

/**
 * Visits the files that the central directory lists, one at a time. An entry takes several
 * kilobytes, so none is kept: call this again for another pass.
 */
export async function forEachZipped(
  file: ReadableFile,
  checkpoint: Checkpoint,
  visit: (zipped: ZippedFile) => void | Promise<void>
): Promise<void> {
  let listed = 0;
  const entries = new zip.ZipReader(new PausingReader(file, checkpoint)).getEntriesGenerator({
    onprogress: (_done, total) => void (listed = total),
  });
  for (;;) {
    const next = await entries.next().catch(throwBackupError);
    if (next.done) return;
    if (listed > BACKUP_LIMITS.entries) throw new BackupError('tooMany');
    await checkpoint();
    const entry = next.value;
    if (entry.directory) continue;
    await visit({
      // Some Windows tools write backslashes.
      name: entry.filename.replaceAll('\\', '/'),
      size: entry.uncompressedSize,
      crc: entry.crc32,
      read: () => readEntry(entry, true),
      check: () => readEntry(entry, true).then(() => readLater(file, entry)),
    });
  }
}
