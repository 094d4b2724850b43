import { create } from 'zustand';
import { changedWish } from '@/domain/wishes';
import { downloadPicture } from '@/services/images/download';
import { pickPhoto, takePendingPhoto, type PhotoSource } from '@/services/images/picker';
import { storePicture } from '@/services/images/store';
import { allDrafts, changeDraft, findDraft } from './draftStore';
import { releaseImages } from './imageCleanup';
import { transact } from './loadStore';
import { showMessage } from './messageStore';
import { findWish, writeWish } from './wishStore';

interface Arrival {
  controller: AbortController;
  /** The draft was saved meanwhile, so the picture belongs to the wish. */
  saved: boolean;
}

/** Pictures on their way, by the id of their draft. */
export const usePictureStore = create<Record<string, Arrival | undefined>>(() => ({}));

export function cancelPicture(id: string): void {
  usePictureStore.getState()[id]?.controller.abort();
  usePictureStore.setState({ [id]: undefined });
}

/** Sends a picture that is still on its way to the wish that its draft has become. */
export function redirectPictureToWish(id: string): void {
  const arrival = usePictureStore.getState()[id];
  if (arrival) arrival.saved = true;
}

/** Not counting a picture that a saved wish is waiting for. */
export function isDraftPictureComing(id: string, arrivals = usePictureStore.getState()): boolean {
  return arrivals[id]?.saved === false;
}

function setDraftPicture(id: string, imagePath: string | null, fromWebsite: boolean): void {
  const replaced = findDraft(id)?.imagePath;
  const backToNone = imagePath === null && !findWish(id)?.imagePath;
  void changeDraft(id, {
    imagePath: backToNone ? undefined : imagePath,
    imageFromWebsite: fromWebsite,
  }).then(() => releaseImages([replaced, imagePath]));
}

async function receivePicture(
  id: string,
  fromWebsite: boolean,
  produce: (signal: AbortSignal) => Promise<string>
): Promise<void> {
  cancelPicture(id);
  const arrival: Arrival = { controller: new AbortController(), saved: false };
  const { signal } = arrival.controller;
  usePictureStore.setState({ [id]: arrival });
  try {
    // The start-up sweep would take a file that no record holds yet for a stray.
    await transact(async () => undefined);
    const imagePath = await produce(signal);
    // In turn, so that a Save under way has either taken the draft or left it.
    await transact(async () => {
      const wish = findWish(id);
      try {
        if (signal.aborted) return;
        if (!arrival.saved) setDraftPicture(id, imagePath, fromWebsite);
        else if (wish) await writeWish(changedWish(wish, { imagePath }, new Date().toISOString()));
      } finally {
        await releaseImages([imagePath, wish?.imagePath]);
      }
    });
  } catch {
    if (signal.aborted) return;
    showMessage(fromWebsite ? "Couldn't load the website's picture." : "Couldn't use that photo.");
  } finally {
    if (!signal.aborted) usePictureStore.setState({ [id]: undefined });
  }
}

export function loadWebsitePicture(id: string, url: string): Promise<void> {
  return receivePicture(id, true, (signal) => downloadPicture(url, signal));
}

export function removePicture(id: string): void {
  cancelPicture(id);
  setDraftPicture(id, null, false);
}

/** Resolves once the picker has closed; the photo is then shrunk and stored in the background. */
export async function addPhoto(id: string, source: PhotoSource): Promise<'done' | 'refused'> {
  await changeDraft(id, { awaitingPhoto: true });
  try {
    const picked = await pickPhoto(source);
    if (picked.outcome === 'picked') void receivePicture(id, false, () => storePicture(picked.uri));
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
  const uri = await takePendingPhoto();
  const waiting = allDrafts().filter((draft) => draft.awaitingPhoto);
  const [newest] = waiting;
  if (newest && uri !== null) await receivePicture(newest.id, false, () => storePicture(uri));
  for (const { id } of waiting) await changeDraft(id, { awaitingPhoto: false });
}
