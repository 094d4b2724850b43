import { hasPicture, type Draft } from '@/domain/draft/drafts';
import { pickPhoto, takePendingPhoto, type PhotoSource } from '@/services/images/picker';
import { storePicture } from '@/services/images/store';
import { findWish } from '../library/libraryStore';
import { afterOpening } from '../library/loadStore';
import { showMessage } from '../screen/messageStore';
import { releasePictures } from '../library/pictureCleanup';
import { showPhotoError } from '../screen/pictureFailure';
import { changeDraft } from './draftStorage';
import { allDrafts, findDraft, setPendingWork, useDraftStore } from '../library/draftStore';

const OWN_PICTURE = { pendingImageUrl: null, imageFromWebsite: false } as const;

/** The latest choice wins over a photo that is still being stored. */
function choosePicture(id: string, picture: Partial<Draft>): void {
  setPendingWork('photos', id);
  void changeDraft(id, { pendingImageTries: null, pictureRemoved: false, ...picture });
}

export function removePicture(id: string): void {
  const wish = findWish(id);
  const imagePath = wish && hasPicture(wish) ? null : undefined;
  choosePicture(id, { ...OWN_PICTURE, imagePath, pictureRemoved: true });
}

export function takeWebsitePicture(id: string, url: string): void {
  const coming = findWish(id)?.pendingImageUrl === url;
  choosePicture(
    id,
    coming
      ? { ...OWN_PICTURE, imagePath: undefined }
      : { pendingImageUrl: url, imageFromWebsite: true }
  );
}

/** `imagePath` is one of the page's pictures that is stored already. */
export function takeOtherPicture(id: string, imagePath: string): void {
  choosePicture(id, { imagePath, pendingImageUrl: null, imageFromWebsite: true });
}

/** Gives the draft its downloaded picture, or null for none. Tells whether it waited for that. */
export async function finishDraftDownload(
  id: string,
  url: string,
  file: string | null
): Promise<boolean> {
  // A Save under way hands the wait on to the wish.
  await useDraftStore.getState().saves[id]?.catch(() => undefined);
  if (findDraft(id)?.pendingImageUrl !== url) return false;
  await changeDraft(id, file === null ? OWN_PICTURE : { imagePath: file, pendingImageUrl: null });
  return true;
}

/** Shrinks and stores a temporary file in the background, and then makes it the draft's picture. */
export function storePhoto(id: string, uri: string): Promise<void> {
  const isLatest = (): boolean => useDraftStore.getState().photos[id] === storing;
  const storing: Promise<void> = afterOpening()
    .then(() => storePicture(uri))
    .then(
      async (imagePath) => {
        if (isLatest()) choosePicture(id, { ...OWN_PICTURE, imagePath });
        await releasePictures([imagePath]);
      },
      (error) => {
        if (!isLatest()) return;
        setPendingWork('photos', id);
        showPhotoError(error);
      }
    );
  setPendingWork('photos', id, storing);
  return storing;
}

/** Resolves once the picker has closed; the photo is then shrunk and stored in the background. */
export async function addPhoto(id: string, source: PhotoSource): Promise<'done' | 'refused'> {
  await changeDraft(id, { awaitingPhoto: true });
  try {
    const picked = await pickPhoto(source);
    if (picked.outcome === 'picked') void storePhoto(id, picked.uri);
    return picked.outcome === 'refused' ? 'refused' : 'done';
  } catch {
    showMessage(source === 'camera' ? "Couldn't open the camera." : "Couldn't open that photo.");
    return 'done';
  } finally {
    void changeDraft(id, { awaitingPhoto: false });
  }
}

/** Hands a photo taken while Android had killed the app to the draft that asked for it. */
export async function claimPendingPhoto(): Promise<void> {
  const waiting = allDrafts().filter((draft) => draft.awaitingPhoto);
  const uri = await takePendingPhoto();
  const [newest] = waiting;
  if (!newest) return;
  if (uri !== null) await storePhoto(newest.id, uri);
  else showMessage('The app was closed before your photo reached it. Please add the photo again.');
  for (const { id } of waiting) await changeDraft(id, { awaitingPhoto: false });
}
