import { differences, emptyDraft, fieldsWhere, type Draft } from '@/domain/draft/drafts';
import { hasUnsavedWork, type DraftView } from '@/domain/draft/draftView';
import { coalesceCalls } from '@/services/scheduling/coalesceCalls';
import { tables } from '@/services/storage/tables';
import { isOnlyTab } from '@/services/storage/tabs';
import { findWish } from '../library/libraryStore';
import { enqueueWrite } from '../library/loadStore';
import { showMessage } from '../screen/messageStore';
import { releasePictures } from '../library/pictureCleanup';
import { allDrafts, draftPictures, findDraft, useDraftStore } from '../library/draftStore';
import { toView } from './views';

const worthStoring = (draft: Draft): boolean =>
  draft.awaitingPhoto || hasUnsavedWork(toView(draft));

/** The pictures that drafts have held since the last write. */
let heldPictures: string[] = [];

async function writeDrafts(): Promise<void> {
  const { drafts, stored } = useDraftStore.getState();
  const kept = drafts.filter(worthStoring);
  const changed = kept.filter((draft) => !stored.includes(draft));
  const outdated = stored
    .map(({ id }) => id)
    .filter((id) => !kept.some((draft) => draft.id === id));
  const pictures = [...heldPictures, ...draftPictures()];
  heldPictures = [];
  try {
    if (changed.length + outdated.length === 0) return;
    await tables.drafts.write(changed.reverse(), outdated);
    useDraftStore.setState({ stored: kept });
  } finally {
    // Another browser tab may still save a picture that this one has let go.
    if (pictures.length > 0 && (await isOnlyTab())) await releasePictures(pictures);
  }
}

/** Writes the drafts in memory to storage. Resolves to whether that succeeded. */
export const storeDrafts = coalesceCalls(() =>
  enqueueWrite(writeDrafts).then(
    () => true,
    () => false
  )
);

export function setDrafts(drafts: readonly Draft[]): Promise<boolean> {
  heldPictures.push(...draftPictures());
  useDraftStore.setState({ drafts });
  return storeDrafts();
}

let warned = false;

/** The editor goes on working from memory if the draft cannot be stored. */
export async function putDraft(draft: Draft): Promise<void> {
  const stamped = { ...draft, updatedAt: new Date().toISOString() };
  // An editor that opens empty has nothing to store, so it skips the write queue.
  if (!findDraft(draft.id) && !worthStoring(draft))
    return useDraftStore.setState({ drafts: [stamped, ...allDrafts()] });
  const done = await setDrafts([stamped, ...allDrafts().filter(({ id }) => id !== draft.id)]);
  if (!done && !warned) showMessage("Couldn't keep a draft. The device may be out of space.");
  warned = !done;
}

/** Does nothing if the edit has ended. */
export async function updateDraft(id: string, update: (view: DraftView) => Draft): Promise<void> {
  const draft = findDraft(id);
  if (draft) await putDraft(update(toView(draft)));
}

export function changeDraft(id: string, changes: Partial<Draft>): Promise<void> {
  return updateDraft(id, ({ draft }) => ({ ...draft, ...changes }));
}

/** The drafts leave memory at once. Resolves to whether they have left storage too. */
export function dropDrafts(isDropped: (draft: Draft) => boolean): Promise<boolean> {
  return setDrafts(allDrafts().filter((draft) => !isDropped(draft)));
}

/** Merges this tab's draft with storage, given how that was `stored` when last seen and is `now`. */
function mergeWithStored(
  own: Draft,
  stored: Draft | undefined,
  now: Draft | undefined
): Draft | undefined {
  if (JSON.stringify(stored) === JSON.stringify(now)) return own === stored ? now : own;
  const unstored = differences(own.changes, stored?.changes ?? {});
  const withUnstored = (draft: Draft): Draft => ({
    ...draft,
    changes: { ...draft.changes, ...unstored },
    givenIn: { ...draft.givenIn, ...fieldsWhere(own.givenIn, (_code, field) => field in unstored) },
  });
  if (now) return own === stored ? now : withUnstored(now);

  if (!useDraftStore.getState().open.includes(own.id)) return undefined;
  // Another tab has ended this edit. What it saved is in the wish; what it discarded stays here.
  const wish = findWish(own.id);
  const saved = wish && (own.isNew || wish.updatedAt >= own.updatedAt);
  return saved ? withUnstored(emptyDraft(own.id, false, own.updatedAt)) : own;
}

/** Takes in the stored drafts: at the start, and whenever another browser tab has changed them. */
export async function readDrafts(): Promise<void> {
  const read = await tables.drafts.read();
  const { drafts, stored } = useDraftStore.getState();
  const lastSeen = new Map(stored.map((draft) => [draft.id, draft]));
  const merged = drafts.flatMap(
    (own) => mergeWithStored(own, lastSeen.get(own.id), read.get(own.id)) ?? []
  );
  // A write puts its record last, so this is newest first whatever the clock has done.
  const newestFirst = [...read.values()].reverse();
  const unseen = newestFirst.filter(({ id }) => !findDraft(id) && !lastSeen.has(id));
  useDraftStore.setState({ drafts: [...merged, ...unseen], stored: newestFirst });
}
