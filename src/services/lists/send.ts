import { writeCsv } from '@/domain/export/csv';
import { wishesAsText } from '@/domain/export/text';
import type { Wish, Wishlist } from '@/domain/types';
import { deviceLocale } from '../device/locale';
import { shareText } from '../device/shareText';
import { shareTextFile } from '../files/shareTextFile';
import type { OutgoingFile } from '../files/types';
import { writeOutgoingFile } from '../files/writeOutgoingFile';
import { runInSlices } from '../scheduling/runInSlices';

/** Android passes text between apps through a buffer of 1 MB, and fails on what does not fit. */
const LONGEST_MESSAGE = 100_000;
const UNTITLED = 'Wishes';

/** Text too long for a message goes as a file. Resolves to whether it was copied instead. */
export async function sendAsText(
  wishes: readonly Wish[],
  title: string | null,
  withNotes: boolean
): Promise<boolean> {
  const text = await runInSlices(wishesAsText(wishes, title, deviceLocale(), withNotes));
  if (text.length <= LONGEST_MESSAGE) return shareText(title ?? UNTITLED, text);
  await shareTextFile(`${title ?? UNTITLED}.txt`, 'text/plain', text);
  return false;
}

export async function writeCsvFile(
  wishes: readonly Wish[],
  lists: readonly Wishlist[],
  title: string
): Promise<OutgoingFile> {
  const encoder = new TextEncoder();
  const { file } = await writeOutgoingFile(`${title}.csv`, 'text/csv', (empty) =>
    runInSlices(
      writeCsv(wishes, lists, deviceLocale(), (text) => empty.append(encoder.encode(text)))
    )
  );
  return file;
}
