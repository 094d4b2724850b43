// Fetches every picture that a wish or a draft still waits for. Nothing asks for a download: it
// follows from `pendingImageUrl`, so it outlasts a restart, a Save and a Duplicate alike.
import { memoizeWeakly } from '@/domain/utils/memoize';
import type { Wish } from '@/domain/types';
import { changedWish, type WishChanges } from '@/domain/wish/wishes';
import { isOffline } from '@/services/device/network';
import { CutShortError, downloadPicture, PICTURES_AT_ONCE } from '@/services/images/download';
import { imageFiles } from '@/services/images/files';
import { withTabLock } from '@/services/storage/tabs';
import { untilForeground } from '@/services/scheduling/timeSlices';
import { changeLibrary } from '../library/changeLibrary';
import { countDraftTry, draftsAwaitingPictures, finishDraftDownload } from '../edit';
import { allWishes } from '../library/libraryStore';
import { waitUntilOpen, isLibraryOpen } from '../library/loadStore';
import { releasePictures } from '../library/pictureCleanup';
import { showDownloadError } from '../screen/pictureFailure';

/** A try that was cut short is made again. One that the shop refuses or fails is not. */
const MAX_TRIES = 3;

const running = new Map<string, AbortController>();
/** Addresses whose outcome could not be stored. They wait for the next start, and never loop. */
const postponed = new Set<string>();

const waitingWishes = memoizeWeakly((wishes: readonly Wish[]) =>
  wishes.filter(({ pendingImageUrl }) => pendingImageUrl !== null)
);

const allWaiting = () => [...draftsAwaitingPictures(), ...waitingWishes(allWishes())];

const waitingFor = (url: string) => allWaiting().filter((one) => one.pendingImageUrl === url);

const idsWaitingFor = (url: string): string[] => [...new Set(waitingFor(url).map(({ id }) => id))];

/** Stored before the request, since a try that ends with the app cannot be counted afterwards. */
async function countTry(url: string, pendingImageTries: number): Promise<void> {
  countDraftTry(url, pendingImageTries);
  if (!waitingWishes(allWishes()).some(({ pendingImageUrl }) => pendingImageUrl === url)) return;
  await changeLibrary(({ wishes }) => ({
    putWishes: waitingWishes(wishes).flatMap((wish) =>
      wish.pendingImageUrl === url ? { ...wish, pendingImageTries } : []
    ),
  }));
}

/** Ends the wait of a draft or its wish: with the file, or with null when there will be none. */
async function finishWaiting(id: string, url: string, file: string | null): Promise<void> {
  if (await finishDraftDownload(id, url, file)) return;
  await changeLibrary(
    ({ wishById }, now) => {
      const wish = wishById.get(id);
      if (wish?.pendingImageUrl !== url) return {};
      const picture: WishChanges = file === null ? {} : { imagePath: file, imageFromWebsite: true };
      return { putWishes: [changedWish(wish, { ...picture, pendingImageUrl: null }, now)] };
    },
    { newPictures: [file] }
  );
}

/** Every wish and draft that waits for this address gets a file of its own. */
async function distribute(url: string, file: string | null): Promise<void> {
  try {
    const [first, ...others] = idsWaitingFor(url);
    for (const id of others) await finishWaiting(id, url, file && (await imageFiles.copy(file)));
    if (first !== undefined) await finishWaiting(first, url, file);
  } finally {
    await releasePictures([file]);
  }
}

function giveUp(url: string, error: unknown): Promise<void> {
  showDownloadError(error);
  return distribute(url, null);
}

/** Resolves to false if the device is offline, and nothing was tried. */
async function download(url: string, signal: AbortSignal): Promise<boolean> {
  if (await isOffline()) return false;
  await waitUntilOpen();
  const waiting = waitingFor(url);
  if (signal.aborted || waiting.length === 0) return true;
  const tries = Math.min(...waiting.map(({ pendingImageTries }) => pendingImageTries ?? 0)) + 1;
  if (tries > MAX_TRIES) {
    await giveUp(url, new CutShortError());
    return true;
  }
  await countTry(url, tries);
  await downloadPicture(url, signal).then(
    (file) => distribute(url, file),
    (error) => {
      if (signal.aborted) return;
      const later = error instanceof CutShortError && tries < MAX_TRIES;
      return later ? untilForeground() : giveUp(url, error);
    }
  );
  return true;
}

async function run(url: string): Promise<void> {
  const controller = new AbortController();
  running.set(url, controller);
  const tried = await withTabLock(url, () => download(url, controller.signal)).catch((error) => {
    postponed.add(url);
    showDownloadError(error);
    return true;
  });
  running.delete(url);
  if (tried) downloadPendingPictures();
}

/** Starts the downloads that are wanted, and ends those that no longer are. */
export function downloadPendingPictures(): void {
  if (!isLibraryOpen()) return;
  const wanted = new Set(allWaiting().map(({ pendingImageUrl }) => pendingImageUrl));
  running.forEach((controller, url) => wanted.has(url) || controller.abort());
  postponed.forEach((url) => wanted.has(url) || postponed.delete(url));
  for (const url of wanted) {
    if (running.size >= PICTURES_AT_ONCE) return;
    if (url !== null && !running.has(url) && !postponed.has(url)) void run(url);
  }
}
