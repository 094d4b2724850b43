import {
  emptyDraft,
  fillFromWebsite,
  hasUnsavedWork,
  pictureOf,
  type Draft,
  type WishForm,
} from '@/domain/drafts';
import type { FetchedMetadata, Wish } from '@/domain/types';
import { changedWish, newWish, type WishFields } from '@/domain/wishes';
import { deviceLocale } from '@/services/device/locale';
import { StorageRefusal } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import {
  changeDraft,
  findDraft,
  forgetDrafts,
  putDraft,
  removeDrafts,
  retireDrafts,
} from './draftStore';
import { releaseImages } from './imageCleanup';
import { allLists, findList, requireList } from './listStore';
import { transact } from './loadStore';
import {
  cancelPicture,
  isDraftPictureComing,
  loadWebsitePicture,
  redirectPictureToWish,
} from './pictureStore';
import { changeSetting, useSettingsStore } from './settingsStore';
import { findWish, writeWish } from './wishStore';

/** The given list if it exists, else the last one used, else the first. Empty with no lists. */
export function presetListId(listId?: string): string {
  const { lastListId } = useSettingsStore.getState();
  return (findList(listId) ?? findList(lastListId) ?? allLists()[0])?.id ?? '';
}

function blankDraft(id: string, listId?: string): Draft {
  const { defaultCurrency } = useSettingsStore.getState();
  return {
    ...emptyDraft(id, true, new Date().toISOString()),
    changes: { wishlistId: presetListId(listId), currency: defaultCurrency },
  };
}

/** The draft left for this wish, or a fresh one. */
export function draftToOpen(id: string): Draft {
  return (
    findDraft(id) ??
    (findWish(id) ? emptyDraft(id, false, new Date().toISOString()) : blankDraft(id))
  );
}

export interface LinkStart {
  url: string;
  /** None when loading failed. */
  details: FetchedMetadata | null;
}

/** Begins a new wish, by hand or from a link, and returns its id. */
export function beginWish(listId: string | undefined, link?: LinkStart): string {
  const draft = blankDraft(newId(), listId);
  if (link) {
    draft.source = 'link';
    draft.loaded = link.details ? fillFromWebsite({}, link.details, deviceLocale()) : {};
    draft.changes = { ...draft.changes, ...draft.loaded, url: link.url };
    draft.websiteImageUrl = link.details?.imageUrl ?? null;
  }
  void putDraft(draft);
  if (draft.websiteImageUrl !== null) void loadWebsitePicture(draft.id, draft.websiteImageUrl);
  return draft.id;
}

/** Marks what a link filled in, and takes its picture if there is none. Tells whether it did. */
export function noteLoadedDetails(
  id: string,
  filled: Partial<WishForm>,
  imageUrl: string | null
): boolean {
  const draft = findDraft(id);
  if (!draft) return false;
  void changeDraft(id, {
    source: 'link',
    loaded: { ...draft.loaded, ...filled },
    websiteImageUrl: imageUrl,
  });
  const wanted =
    imageUrl !== null && pictureOf(draft, findWish(id)) === null && !isDraftPictureComing(id);
  if (wanted) void loadWebsitePicture(id, imageUrl);
  return wanted;
}

function wishFrom(draft: Draft, fields: WishFields, before: Wish | undefined): Wish {
  const now = new Date().toISOString();
  const imagePath = pictureOf(draft, before);
  if (!before) return newWish({ ...fields, id: draft.id, source: draft.source, imagePath }, now);
  const touched = Object.entries(fields).filter(([field]) => draft.isNew || field in draft.changes);
  return changedWish(before, { ...Object.fromEntries(touched), imagePath }, now);
}

/** Resolves once the wish is stored. On failure the draft stays as it was. */
export function saveDraft(id: string, fields: WishFields): Promise<Wish> {
  return transact(async () => {
    const draft = findDraft(id);
    if (!draft) throw new StorageRefusal('This wish is no longer open for editing.');
    const before = findWish(id);
    const wish = wishFrom(draft, fields, before);
    requireList(wish.wishlistId);
    await writeWish(wish);

    redirectPictureToWish(id);
    await releaseImages([before?.imagePath, ...(await retireDrafts([id]))]);
    if (!before) changeSetting('lastListId', wish.wishlistId).catch(() => undefined);
    return wish;
  });
}

export function discardDraft(id: string): Promise<void> {
  if (isDraftPictureComing(id)) cancelPicture(id);
  return transact(async () => releaseImages(await removeDrafts([id])));
}

/** For when an editor closes: a draft that holds work stays, to be offered again. */
export function releaseDraft(id: string): void {
  const draft = findDraft(id);
  if (draft && !hasUnsavedWork(draft) && !isDraftPictureComing(id)) forgetDrafts([id]);
}
