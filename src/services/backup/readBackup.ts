import { createPlaceholderLists } from '@/domain/library/lists';
import type { Instant } from '@/domain/types';
import { backupManifest, backupMark, recordsFile, unreadableFile } from '@/schemas/backup';
import { FORMAT, readRecord } from '@/schemas/formats';
import type { ReadableFile, WatchedJob } from '../files/types';
import { parseLine } from '../storage/lines';
import {
  MANIFEST,
  PICTURES,
  readPartName,
  type Contents,
  type Folder,
  type SavedTable,
} from './contents';
import { createCheckpoint, type Checkpoint } from './checkpoint';
import { BackupError, createSizeCheck } from './errors';
import { forEachZipped, type ReadLater, type ZippedFile } from './zip';

/** A backup whose every byte has been checked. Its pictures are still in the file. */
export interface CheckedBackup {
  createdAt: Instant;
  contents: Contents;
  /** By file name. */
  pictures: ReadonlyMap<string, ReadLater>;
}

async function readJson(zipped: ZippedFile): Promise<unknown> {
  return parseLine(new TextDecoder().decode(await zipped.read()));
}

function requireIntact<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new BackupError('altered');
  return value;
}

async function checkZipSignature(file: ReadableFile): Promise<void> {
  const start = await file.read(0, 2);
  if (!'PK'.startsWith(String.fromCharCode(...start))) throw new BackupError('foreign');
  if (start.length < 2) throw new BackupError('cut');
}

interface Directory {
  createdAt: Instant;
  /** Each file's name in the backup, by its name in the zip, which may have a folder around it. */
  names: Map<string, string>;
}

/** Finds the manifest, and checks the zip's directory against it and against the limits. */
async function readDirectory(file: ReadableFile, checkpoint: Checkpoint): Promise<Directory> {
  const listed = new Map<string, Pick<ZippedFile, 'size' | 'crc'>>();
  const manifests: ZippedFile[] = [];
  await forEachZipped(file, checkpoint, (zipped) => {
    const { name, size, crc } = zipped;
    if (listed.has(name)) throw new BackupError('altered');
    listed.set(name, { size, crc });
    if (`/${name}`.endsWith(`/${MANIFEST}`)) manifests.push(zipped);
  });
  const [found, another] = manifests;
  if (!found) throw new BackupError('foreign');
  if (another) throw new BackupError('several');

  const json = await readJson(found);
  if (requireIntact(backupMark.safeParse(json).data).format > FORMAT)
    throw new BackupError('newer');
  const manifest = requireIntact(backupManifest.safeParse(json).data);
  const root = found.name.slice(0, -MANIFEST.length);
  const checkSize = createSizeCheck();
  const names = new Map<string, string>();
  for (const [name, crc] of Object.entries(manifest.files)) {
    const entry = requireIntact(listed.get(root + name));
    checkSize(entry.size, !name.startsWith(PICTURES));
    if (entry.crc !== crc) throw new BackupError('altered');
    names.set(root + name, name);
  }
  return { createdAt: manifest.createdAt, names };
}

const noItems = (): Record<SavedTable, unknown[]> => ({
  lists: [],
  wishes: [],
  prices: [],
  settings: [],
  views: [],
});

type Gathered = Record<Folder, Record<SavedTable, unknown[]>>;

function gather(into: Gathered, name: string, json: unknown): void {
  const { folder, table } = requireIntact(readPartName(name));
  if (folder === 'records') {
    for (const raw of requireIntact(recordsFile.safeParse(json).data)) {
      into.records[table].push(requireIntact(readRecord(table, raw)));
    }
    return;
  }
  for (const line of requireIntact(unreadableFile.safeParse(json).data)) {
    // A line that this release can read is a record like any other.
    const record = readRecord(table, parseLine(line));
    into[record ? 'records' : 'unreadable'][table].push(record ?? line);
  }
}

/** Checks the whole file and changes nothing. Rejects with a `BackupError` that names the cause. */
export async function readBackup(picked: ReadableFile, job: WatchedJob): Promise<CheckedBackup> {
  const file: ReadableFile = {
    size: picked.size,
    read: (start, length) =>
      picked.read(start, length).catch(() => Promise.reject(new BackupError('unreadable'))),
  };
  const checkpoint = createCheckpoint(job);
  await checkZipSignature(file);
  const { createdAt, names } = await readDirectory(file, checkpoint);

  const gathered: Gathered = { records: noItems(), unreadable: noItems() };
  const pictures = new Map<string, ReadLater>();
  let done = 0;
  await forEachZipped(file, checkpoint, async (zipped) => {
    const name = names.get(zipped.name);
    // Whatever else the zip holds, such as a Mac's `__MACOSX`, is passed over.
    if (name === undefined) return;
    if (name.startsWith(PICTURES)) pictures.set(name.slice(PICTURES.length), await zipped.check());
    else gather(gathered, name, await readJson(zipped));
    job.onProgress((done += 1), names.size);
  });

  const contents = { ...gathered.records, unreadable: gathered.unreadable } as Contents;
  const lists = [...contents.lists, ...createPlaceholderLists(contents.lists, contents.wishes)];
  return { createdAt, contents: { ...contents, lists }, pictures };
}
