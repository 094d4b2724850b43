import { checkLimit, OTHER_FORMAT, decodeTextFile } from '@/domain/import/intake';
import type { WorkbookParts } from '@/domain/import/workbook/parts';
import { parseText, parseWorkbook } from '@/domain/import/source';
import { ImportError, type ParsedList } from '@/domain/import/types';
import { forEachZipped, type ZippedFile } from '../backup/zip';
import type { ReadableFile } from '../files/types';
import { runInSlices } from '../scheduling/runInSlices';
import { timeSlices } from '../scheduling/timeSlices';

const CELL_PART = /^xl\/(?!(theme|drawings|charts|pivot\w+)\/|calcChain).*\.(xml|rels)$/i;

/** Checks the sizes that the zip states before unpacking anything. A part that exceeds its size fails. */
export async function unpackWorkbook(file: ReadableFile): Promise<WorkbookParts> {
  const slices = timeSlices();
  const pause = async (): Promise<void> =>
    slices.shouldYield() ? slices.yieldThread() : undefined;
  const wanted: ZippedFile[] = [];
  let size = 0;
  await forEachZipped(file, pause, (zipped) => {
    if (!CELL_PART.test(zipped.name)) return;
    checkLimit('unpackedBytes', (size += zipped.size));
    wanted.push(zipped);
  });
  const parts: WorkbookParts = new Map();
  for (const zipped of wanted) parts.set(zipped.name.toLowerCase(), await zipped.read());
  return parts;
}

/** Rejects with an `ImportError` for a file that is neither a workbook nor a text list. */
export async function readListFile(file: ReadableFile, name: string): Promise<ParsedList> {
  if (String.fromCharCode(...(await file.read(0, 4))) === 'PK\x03\x04') {
    const parts = await unpackWorkbook(file).catch((error: unknown) => {
      throw error instanceof ImportError ? error : new ImportError(OTHER_FORMAT);
    });
    return runInSlices(parseWorkbook(parts, name));
  }
  checkLimit('bytes', file.size);
  return runInSlices(parseText(decodeTextFile(await file.read(0, file.size)), name));
}
