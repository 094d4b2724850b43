import { withPicture, type WishPicture } from '@/domain/draft/draftPicture';
import type { PictureChoice } from '@/domain/draft/drafts';
import { pickPhoto, takePendingPhoto, type PhotoSource } from '@/services/images/picker';
import { storePicture } from '@/services/images/store';
import { waitUntilOpen } from '../library/loadStore';
import { showMessage } from '../screen/messageStore';
import { releasePictures } from '../library/pictureCleanup';
import { showPhotoError } from '../screen/pictureFailure';
import { changeDraft, updateDraft } from './draftStorage';
import { allDrafts, findDraft, setPendingWork, useDraftStore } from '../library/draftStore';
import { getDraftView, toView } from './views';

/** The ids of the drafts for which the camera or the photo library is open. */
const openPickers = new Set<string>();

const isPhotoComing = (id: string): boolean =>
  openPickers.has(id) || useDraftStore.getState().photos[id] !== undefined;

/** Stores whether a photo is on its way, so that the next start can tell of one that was lost. */
async function syncAwaitingPhoto(id: string): Promise<void> {
  const awaitingPhoto = isPhotoComing(id);
  if (findDraft(id)?.awaitingPhoto !== awaitingPhoto) await changeDraft(id, { awaitingPhoto });
}

/** The latest choice wins over a photo that is still being stored. */
function choosePicture(id: string, picture: PictureChoice): void {
  setPendingWork('photos', id);
  const awaitingPhoto = isPhotoComing(id);
  void updateDraft(id, ({ draft }) => withPicture({ ...draft, awaitingPhoto }, picture));
}

export function removePicture(id: string): void {
  choosePicture(id, { imagePath: null });
}

/** The picture that stands there now stays if the download fails. */
export function takeWebsitePicture(id: string, url: string): void {
  const { wish, draft } = getDraftView(id);
  choosePicture(id, wish?.pendingImageUrl === url ? { url } : { ...draft.picture, url });
}

/** `imagePath` is one of the page's pictures that is stored already. */
export function takeOtherPicture(id: string, imagePath: string): void {
  choosePicture(id, { imagePath, fromWebsite: true });
}

/** The drafts that wait for a download, other than one that their saved wish waits for. */
export function draftsAwaitingPictures(): (WishPicture & { id: string })[] {
  return allDrafts().flatMap((draft) => {
    const { picture } = toView(draft);
    return picture.fromWebsite && picture.pendingImageUrl ? { ...picture, id: draft.id } : [];
  });
}

export function countDraftTry(url: string, tries: number): void {
  for (const { id, pendingImageUrl } of draftsAwaitingPictures()) {
    if (pendingImageUrl === url) void changeDraft(id, { download: { url, tries } });
  }
}

/** Gives the draft its downloaded picture, or null for none. Tells whether it waited for that. */
export async function finishDraftDownload(
  id: string,
  url: string,
  imagePath: string | null
): Promise<boolean> {
  // A Save under way hands the wait on to the wish.
  await useDraftStore.getState().saves[id]?.catch(() => undefined);
  const waiting = draftsAwaitingPictures().find((draft) => draft.id === id);
  if (waiting?.pendingImageUrl !== url) return false;
  await changeDraft(id, { download: { url, tries: waiting.pendingImageTries ?? 0, imagePath } });
  return true;
}

/** Shrinks and stores a temporary file in the background, and then makes it the draft's picture. */
export function storePhoto(id: string, uri: string): Promise<void> {
  const isLatest = (): boolean => useDraftStore.getState().photos[id] === storing;
  const storing: Promise<void> = waitUntilOpen()
    .then(() => storePicture(uri))
    .then(
      async (imagePath) => {
        if (isLatest()) choosePicture(id, { imagePath });
        await releasePictures([imagePath]);
      },
      (error) => {
        if (!isLatest()) return;
        setPendingWork('photos', id);
        void syncAwaitingPhoto(id);
        showPhotoError(error);
      }
    );
  setPendingWork('photos', id, storing);
  void syncAwaitingPhoto(id);
  return storing;
}

/** Resolves once the picker has closed; the photo is then shrunk and stored in the background. */
export async function addPhoto(id: string, source: PhotoSource): Promise<'done' | 'refused'> {
  openPickers.add(id);
  await syncAwaitingPhoto(id);
  try {
    const picked = await pickPhoto(source);
    if (picked.outcome === 'picked') void storePhoto(id, picked.uri);
    return picked.outcome === 'refused' ? 'refused' : 'done';
  } catch {
    showMessage(source === 'camera' ? "Couldn't open the camera." : "Couldn't open that photo.");
    return 'done';
  } finally {
    openPickers.delete(id);
    void syncAwaitingPhoto(id);
  }
}

/** Run at start-up. Gives a draft the photo that the app was closed on, or says that it is lost. */
export async function claimPendingPhoto(): Promise<void> {
  const waiting = allDrafts().filter(
    ({ id, awaitingPhoto }) => awaitingPhoto && !isPhotoComing(id)
  );
  const uri = await takePendingPhoto();
  const [newest] = waiting;
  if (!newest) return;
  if (uri !== null) await storePhoto(newest.id, uri);
  else showMessage('The app was closed before your photo reached it. Please add the photo again.');
  for (const { id } of waiting) await syncAwaitingPhoto(id);
}
