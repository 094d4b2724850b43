import { dateToDay, dateToTime } from '@/domain/dates/dates';
import { BACKUP_APP, type BackupManifest } from '@/schemas/backup';
import { FORMAT } from '@/schemas/formats';
import { writeOutgoingFile } from '../files/writeOutgoingFile';
import type { OutgoingFile, WatchedJob } from '../files/types';
import { imageFiles } from '../images/files';
import { tables } from '../storage/tables';
import {
  MANIFEST,
  partName,
  PICTURES,
  listPictures,
  findPicturesInRawLines,
  SAVED_TABLES,
  type Contents,
} from './contents';
import { createCheckpoint } from './checkpoint';
import { BACKUP_LIMITS, BackupError, createSizeCheck } from './errors';
import { beginZip } from './zip';

/** Records are split into files small enough to parse without blocking the UI. */
const CHARACTERS_PER_PART = 64_000;

const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

/** JSON arrays, with one item on each line. */
function* toJsonChunks<Item>(
  items: readonly Item[],
  toLine: (item: Item) => string
): Generator<string> {
  let lines: string[] = [];
  let length = 0;
  for (let at = 0; at < items.length; at += 1) {
    const line = toLine(items[at] as Item);
    lines.push(line);
    length += line.length;
    if (length < CHARACTERS_PER_PART && at < items.length - 1) continue;
    yield `[\n${lines.join(',\n')}\n]\n`;
    lines = [];
    length = 0;
  }
}

function* serializeParts(contents: Contents): Generator<[name: string, text: string]> {
  for (const table of SAVED_TABLES) {
    const toLine = tables[table].layout.toLine as (record: unknown) => string;
    const texts = {
      records: toJsonChunks<unknown>(contents[table], toLine),
      unreadable: toJsonChunks(contents.unreadable[table], JSON.stringify),
    };
    for (const folder of ['records', 'unreadable'] as const) {
      let number = 0;
      for (const text of texts[folder]) yield [partName(folder, table, (number += 1)), text];
    }
  }
}

export interface WrittenBackup {
  file: OutgoingFile;
  pictures: number;
  /** Those that were still loading, or whose file had gone: replaced meanwhile, or lost. */
  picturesLeftOut: number;
}

type PictureCounts = Omit<WrittenBackup, 'file'>;

async function writeZip(
  file: OutgoingFile,
  contents: Contents,
  now: Date,
  job: WatchedJob
): Promise<PictureCounts> {
  const checkpoint = createCheckpoint(job);
  const zip = beginZip(file.append, checkpoint);
  const files: BackupManifest['files'] = {};
  const checkSize = createSizeCheck();
  let entries = 0;
  async function add(name: string, bytes: Uint8Array): Promise<void> {
    checkSize(bytes.length, !name.startsWith(PICTURES));
    if ((entries += 1) > BACKUP_LIMITS.entries / 2) throw new BackupError('tooMany');
    files[name] = await zip.add(name, bytes);
  }

  for (const [name, text] of serializeParts(contents)) await add(name, encode(text));
  const names = [
    ...new Set([...listPictures(contents.wishes), ...findPicturesInRawLines(contents)]),
  ];
  const gone = new Set<string | null>();
  for (const [at, name] of names.entries()) {
    job.onProgress(at, names.length);
    await checkpoint();
    const bytes = await imageFiles.read(name);
    if (bytes === null) gone.add(name);
    else await add(PICTURES + name, bytes);
  }
  const manifest = { app: BACKUP_APP, format: FORMAT, createdAt: now.toISOString(), files };
  await zip.add(MANIFEST, encode(JSON.stringify(manifest, null, 2)));
  await zip.finish();
  const leftOut = contents.wishes.filter(
    (wish) => wish.pendingImageUrl || gone.has(wish.imagePath)
  );
  return { pictures: names.length - gone.size, picturesLeftOut: leftOut.length };
}

/** Streams a backup into a file that is ready to hand over. A failure or Cancel leaves none. */
export async function writeBackup(
  contents: Contents,
  now: Date,
  job: WatchedJob
): Promise<WrittenBackup> {
  const name = `Wishlist backup ${dateToDay(now)} ${dateToTime(now).replace(':', '')}.zip`;
  const { file, result } = await writeOutgoingFile(name, 'application/zip', (empty) =>
    writeZip(empty, contents, now, job)
  );
  return { file, ...result };
}
