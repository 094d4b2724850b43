import { create } from 'zustand';
import { hasUnsavedWork, type Draft } from '@/domain/drafts';
import { tables } from '@/services/storage/tables';
import { transact } from './loadStore';
import { showToast } from './toastStore';

/** The drafts of open editors, and those that a closed app left behind. */
export const useDraftStore = create<{ drafts: readonly Draft[] }>(() => ({ drafts: [] }));

export function allDrafts(): readonly Draft[] {
  return useDraftStore.getState().drafts;
}

export function findDraft(id: string): Draft | undefined {
  return allDrafts().find((draft) => draft.id === id);
}

export async function readDrafts(): Promise<void> {
  useDraftStore.setState({ drafts: await tables.drafts.read() });
}

const waitingWrites = new Map<string, Promise<void>>();
let warned = false;

/** Keystrokes that come while a write waits its turn share that write. */
function storeDraft(id: string): Promise<void> {
  const waiting = waitingWrites.get(id);
  if (waiting) return waiting;
  const write = transact(() => {
    waitingWrites.delete(id);
    const draft = findDraft(id);
    const worthKeeping = draft && (hasUnsavedWork(draft) || draft.awaitingPhoto);
    return tables.drafts.write(worthKeeping ? [draft] : [], [id]);
  }).then(
    () => {
      warned = false;
    },
    () => {
      if (waitingWrites.get(id) === write) waitingWrites.delete(id);
      if (!warned) showToast("Couldn't keep a draft. The device may be out of space.");
      warned = true;
    }
  );
  waitingWrites.set(id, write);
  return write;
}

/** The editor goes on working from memory if the draft cannot be stored. */
export function putDraft(draft: Draft): Promise<void> {
  const others = allDrafts().filter(({ id }) => id !== draft.id);
  useDraftStore.setState({ drafts: [draft, ...others] });
  return storeDraft(draft.id);
}

export async function changeDraft(id: string, changes: Partial<Draft>): Promise<void> {
  const draft = findDraft(id);
  if (draft) await putDraft({ ...draft, ...changes, updatedAt: new Date().toISOString() });
}

/** For a draft that holds no work, and so is not stored. */
export function forgetDraft(id: string): void {
  useDraftStore.setState({ drafts: allDrafts().filter((draft) => draft.id !== id) });
}

/** For use inside `transact`. Resolves to the pictures that the removed drafts held. */
export async function removeDrafts(ids: readonly string[]): Promise<(string | null)[]> {
  const removed = allDrafts().filter(({ id }) => ids.includes(id));
  if (removed.length === 0) return [];
  useDraftStore.setState({ drafts: allDrafts().filter((draft) => !removed.includes(draft)) });
  await tables.drafts.write(
    [],
    removed.map(({ id }) => id)
  );
  return removed.map(({ imagePath }) => imagePath ?? null);
}

/** Selects from one draft, so that a keystroke re-renders only what it changes. */
export function useDraft<Value>(id: string, select: (draft: Draft) => Value): Value | undefined {
  return useDraftStore(({ drafts }) => {
    const draft = drafts.find((one) => one.id === id);
    return draft && select(draft);
  });
}
