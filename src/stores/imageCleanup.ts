import { imageFiles } from '@/services/images/files';
import { tables } from '@/services/storage/tables';
import { timeSlices } from '@/services/timeSlices';
import { knownDrafts } from './draftStore';
import { allWishes } from './wishStore';

/**
 * Deletes those of the files that no wish or draft holds. Call it after the record that held them
 * is rewritten: a stop in between then leaves a stray file, which the next start sweeps away.
 */
export async function releaseImages(names: readonly (string | null | undefined)[]): Promise<void> {
  const unheld = new Set<string | null | undefined>(names.filter(Boolean));
  if (unheld.size === 0) return;
  for (const { imagePath } of allWishes()) unheld.delete(imagePath);
  for (const { imagePath } of knownDrafts()) unheld.delete(imagePath);
  const slices = timeSlices();
  for (const name of unheld) {
    await imageFiles.remove(name as string).catch(() => undefined);
    if (slices.due()) await slices.rest();
  }
}

/** An unreadable record may hold any file, so nothing is swept while there is one. */
export async function sweepImages(): Promise<void> {
  if (tables.wishes.unreadableCount + tables.drafts.unreadableCount > 0) return;
  // The wishes have only just been read, and drawing them comes first.
  await timeSlices().rest();
  await releaseImages(await imageFiles.list());
}
