import { withFields } from '@/domain/draft/draftEdits';
import { changesOnSave, hasUnsavedWork, type DraftView } from '@/domain/draft/draftView';
import {
  emptyDraft,
  fieldsWhere,
  FIRST_LIST_NAME,
  type Draft,
  type WishForm,
} from '@/domain/draft/drafts';
import { addAlternative } from '@/domain/planning/alternatives';
import { quoted } from '@/domain/text/text';
import type { Instant, Wish } from '@/domain/types';
import { changedWish, newWish, type WishFields } from '@/domain/wish/wishes';
import { StorageError } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import { newList } from './listActions';
import { pauseOthersActions } from './planActions';
import { offerUndo } from './undo';
import { changeLibrary } from '../library/changeLibrary';
import { findWish } from '../library/libraryStore';
import { changeSetting, useSettingsStore } from '../preferences/settingsStore';
import { showMessage } from '../screen/messageStore';
import { dropDrafts, putDraft } from '../edit/draftStorage';
import { findDraft, setPendingWork, useDraftStore } from '../library/draftStore';
import { presetListId, toView } from '../edit/views';

/** Any of the form's fields, as they would be typed. */
interface Start extends Partial<WishForm> {
  listId?: string;
  /** A name in the words that came with the link. It is offered, and not filled in. */
  sharedName?: string | null;
  alternativeTo?: string | null;
}

function newDraft(id: string, start: Start): Draft {
  const { listId, sharedName = null, alternativeTo = null, ...fields } = start;
  const draft = withFields(toView(emptyDraft(id, true, new Date().toISOString())), {
    wishlistId: presetListId(listId),
    currency: useSettingsStore.getState().defaultCurrency,
    ...fieldsWhere(fields, Boolean),
  });
  return { ...draft, source: fields.url ? 'link' : 'manual', sharedName, alternativeTo };
}

/** Begins a new wish, and returns its id. */
export function beginWish(start: Start = {}): string {
  const id = newId();
  void putDraft(newDraft(id, start));
  return id;
}

/** Holds an edit open until the returned function is called. A draft with work in it then stays. */
export function openEdit(id: string): () => void {
  useDraftStore.setState(({ open }) => ({ open: [...open, id] }));
  if (!findDraft(id)) {
    void putDraft(
      findWish(id) ? emptyDraft(id, false, new Date().toISOString()) : newDraft(id, {})
    );
  }
  return () => {
    const { open, photos } = useDraftStore.getState();
    const stillOpen = open.filter((_id, at) => at !== open.indexOf(id));
    useDraftStore.setState({ open: stillOpen });
    if (stillOpen.includes(id) || photos[id]) return;
    void dropDrafts((draft) => draft.id === id && !hasUnsavedWork(toView(draft)));
  };
}

function buildWish(view: DraftView, fields: WishFields, now: Instant): Wish {
  const { id, source } = view.draft;
  const changes = changesOnSave(view, fields);
  return view.wish
    ? changedWish(view.wish, changes, now)
    : newWish({ ...fields, ...changes, id, source }, now);
}

async function save(id: string, fields: WishFields): Promise<Wish> {
  await useDraftStore.getState().photos[id];
  const change = await changeLibrary(({ lists, wishById }, now) => {
    const draft = findDraft(id);
    if (!draft) throw new StorageError('This wish is no longer open for editing.');
    const view = toView(draft);
    const wish = buildWish(view, fields, now);
    const other = wishById.get(draft.alternativeTo ?? '');
    const putWishes = other ? addAlternative(wish, other, newId(), now) : [wish];
    if (lists.length > 0) return { putWishes, pricesTyped: !('price' in view.fromPage) };
    const list = newList({ name: FIRST_LIST_NAME, tag: null }, lists, now);
    return { putLists: [list], putWishes: [{ ...wish, wishlistId: list.id }] };
  });
  const wish = change.batch.putWishes[0] as Wish;
  const before = change.reverse.putWishes.find((one) => one.id === id);
  // Awaited, so that the setting is not lost if the app is closed right after Save.
  if (!before) await changeSetting('lastListId', wish.wishlistId).catch(() => undefined);
  // The wish is stored. A draft that cannot be removed now is dropped at the next start.
  void dropDrafts((draft) => draft.id === id);
  // The message names the amount paid that has gone, or offers to let a purchase's alternatives go.
  const bought = before?.status !== 'purchased' && wish.status === 'purchased';
  const next = bought ? pauseOthersActions([wish]) : [];
  if (next.length > 0 || (before?.paid && wish.status !== 'purchased')) {
    const text = `Saved ${quoted(wish.name)}`;
    // Undo would delete a new wish, with all that was typed into it.
    if (!before) showMessage(text, ...next);
    else await offerUndo(Promise.resolve(change), { describe: () => text, actions: () => next });
  }
  return wish;
}

/** `fields` is the checked form. Resolves once the wish is stored; on failure the draft stays. */
export function saveEdit(id: string, fields: WishFields): Promise<Wish> {
  const underWay = useDraftStore.getState().saves[id];
  if (underWay) return underWay as Promise<Wish>;
  const saving = save(id, fields).finally(() => setPendingWork('saves', id));
  setPendingWork('saves', id, saving);
  return saving;
}

/** Rejects if the draft cannot leave storage, and it is then offered again. */
export async function discardEdit(id: string): Promise<void> {
  const isThis = (draft: Draft): boolean => draft.id === id;
  setPendingWork('photos', id);
  await dropDrafts(isThis);
  const { drafts, stored } = useDraftStore.getState();
  const left = stored.find(isThis);
  if (!left || findDraft(id)) return;
  useDraftStore.setState({ drafts: [left, ...drafts] });
  throw new Error('The draft could not be removed');
}
