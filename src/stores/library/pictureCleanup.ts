import { imageFiles } from '@/services/images/files';
import { timeSlices } from '@/services/scheduling/timeSlices';
import { draftPictures } from './draftStore';
import { allWishes } from './libraryStore';

/**
 * Deletes those of the files that no wish or draft holds. It runs after the record that held them
 * is rewritten: a stop in between then leaves a stray file, which the next start sweeps away.
 */
export async function releasePictures(
  names: readonly (string | null | undefined)[]
): Promise<void> {
  const unheld = new Set(names.filter(Boolean));
  if (unheld.size > 0) for (const name of draftPictures()) unheld.delete(name);
  if (unheld.size === 0) return;
  allWishes().forEach(({ imagePath }) => imagePath !== null && unheld.delete(imagePath));
  const slices = timeSlices();
  for (const name of unheld) {
    await imageFiles.remove(name as string).catch(() => undefined);
    if (slices.shouldYield()) await slices.yieldThread();
  }
}
