import { recoveredLists } from '@/domain/lists';
import type { Instant } from '@/domain/types';
import {
  backupManifest,
  backupMark,
  recordsFile,
  unreadableFile,
  type BackupManifest,
} from '@/schemas/backup';
import { FORMAT, readRecord } from '@/schemas/formats';
import type { ReadableFile } from '../files/types';
import { parseLine } from '../storage/lines';
import { MANIFEST, PICTURES, readPartName, type Contents, type SavedTable } from './contents';
import { pausesOf, type Job, type Pause } from './job';
import { loadZip } from './loadZip';
import { BackupRefusal, sizeGuard } from './refusals';
import type { ZippedFile } from './zip';

/** A backup whose every byte has been checked. Its pictures are still in the file. */
export interface CheckedBackup {
  createdAt: Instant;
  contents: Contents;
  pictures: ReadonlySet<string>;
  /** Reads these pictures, one at a time. */
  readPictures(
    names: ReadonlySet<string>,
    job: Job,
    take: (name: string, bytes: Uint8Array) => Promise<void>
  ): Promise<void>;
}

async function jsonOf(zipped: ZippedFile): Promise<unknown> {
  return parseLine(new TextDecoder().decode(await zipped.read({ checkCrc: true })));
}

function orAltered<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new BackupRefusal('altered');
  return value;
}

async function refuseAllButZips(file: ReadableFile): Promise<void> {
  const start = await file.read(0, 2).catch(() => {
    throw new BackupRefusal('unreadable');
  });
  if (!'PK'.startsWith(String.fromCharCode(...start))) throw new BackupRefusal('foreign');
  if (start.length < 2) throw new BackupRefusal('cut');
}

interface Directory {
  manifest: BackupManifest;
  /** The folder that zipping again may have put around the files. */
  root: string;
}

/** Finds the manifest, and holds the zip's directory to it and to the limits. */
async function readDirectory(file: ReadableFile, pause: Pause): Promise<Directory> {
  const listed = new Map<string, Pick<ZippedFile, 'size' | 'crc'>>();
  const manifests: ZippedFile[] = [];
  await loadZip().forEachZipped(file, pause, (zipped) => {
    const { name, size, crc } = zipped;
    if (listed.has(name)) throw new BackupRefusal('altered');
    listed.set(name, { size, crc });
    if (`/${name}`.endsWith(`/${MANIFEST}`)) manifests.push(zipped);
  });
  const [found, another] = manifests;
  if (!found) throw new BackupRefusal('foreign');
  if (another) throw new BackupRefusal('several');

  const json = await jsonOf(found);
  if (orAltered(backupMark.safeParse(json).data).format > FORMAT) throw new BackupRefusal('newer');
  const manifest = orAltered(backupManifest.safeParse(json).data);
  const root = found.name.slice(0, -MANIFEST.length);
  const admit = sizeGuard();
  for (const [name, crc] of Object.entries(manifest.files)) {
    const entry = orAltered(listed.get(root + name));
    admit(entry.size, !name.startsWith(PICTURES));
    if (entry.crc !== crc) throw new BackupRefusal('altered');
  }
  return { manifest, root };
}

const noItems = <Item>(): Record<SavedTable, Item[]> => ({
  lists: [],
  wishes: [],
  prices: [],
  settings: [],
  views: [],
});

/** Checks the whole file and changes nothing. Rejects with a `BackupRefusal` that names the cause. */
export async function readBackup(file: ReadableFile, job: Job): Promise<CheckedBackup> {
  await refuseAllButZips(file);
  const { manifest, root } = await readDirectory(file, pausesOf(job));

  /** Whatever else the zip holds, such as a Mac's `__MACOSX`, is passed over. */
  function forEachOf(
    names: readonly string[],
    pass: Job,
    visit: (name: string, zipped: ZippedFile) => Promise<void>
  ): Promise<void> {
    const wanted = new Set(names.map((name) => root + name));
    let done = 0;
    return loadZip().forEachZipped(file, pausesOf(pass), async (zipped) => {
      if (!wanted.has(zipped.name)) return;
      await visit(zipped.name.slice(root.length), zipped);
      pass.onProgress((done += 1), wanted.size);
    });
  }

  const records = noItems<unknown>();
  const unreadable = noItems<string>();
  const pictures = new Set<string>();
  await forEachOf(Object.keys(manifest.files), job, async (name, zipped) => {
    if (name.startsWith(PICTURES)) {
      await zipped.read({ checkCrc: true });
      pictures.add(name.slice(PICTURES.length));
      return;
    }
    const { folder, table } = orAltered(readPartName(name) ?? undefined);
    const json = await jsonOf(zipped);
    if (folder === 'records') {
      for (const raw of orAltered(recordsFile.safeParse(json).data)) {
        records[table].push(orAltered(readRecord(table, raw)));
      }
      return;
    }
    for (const line of orAltered(unreadableFile.safeParse(json).data)) {
      // A line that this release can read is a record like any other.
      const record = readRecord(table, parseLine(line));
      if (record === undefined) unreadable[table].push(line);
      else records[table].push(record);
    }
  });

  const contents = { ...records, unreadable } as Contents;
  const lists = [...contents.lists, ...recoveredLists(contents.lists, contents.wishes)];
  return {
    createdAt: manifest.createdAt,
    contents: { ...contents, lists },
    pictures,
    readPictures: (names, pass, take) =>
      forEachOf(
        [...names].map((name) => PICTURES + name),
        pass,
        // The file is the one that was just checked, and a second CRC would double the time.
        async (name, zipped) =>
          take(name.slice(PICTURES.length), await zipped.read({ checkCrc: false }))
      ),
  };
}
