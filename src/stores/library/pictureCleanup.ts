import { imageFiles } from '@/services/images/files';
import { timeSlices } from '@/services/scheduling/timeSlices';
import { draftPictures } from './draftStore';
import { allWishes } from './libraryStore';

/**
 * Deletes the named files that no wish or draft uses. Call it after the record is rewritten, so
 * that a crash in between leaves only an unused file, which the next start deletes.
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
