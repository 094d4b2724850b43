import { create } from 'zustand';
import { hasUnsavedWork, type Draft } from '@/domain/drafts';
import { tables } from '@/services/storage/tables';
import { transact } from './loadStore';
import { showMessage } from './messageStore';

interface DraftState {
  /** The drafts of open editors, and those that a closed app left behind. Newest first. */
  drafts: readonly Draft[];
  /** What storage holds. It differs while a write waits, and after one has failed. */
  stored: readonly Draft[];
  /** Opened since the app started, and so not replaced by what another browser tab stores. */
  ownIds: readonly string[];
}

export const useDraftStore = create<DraftState>(() => ({ drafts: [], stored: [], ownIds: [] }));

const idsOf = (drafts: readonly Draft[]): string[] => drafts.map(({ id }) => id);
const storedDrafts = (): readonly Draft[] => useDraftStore.getState().stored;

export function allDrafts(): readonly Draft[] {
  return useDraftStore.getState().drafts;
}

export function findDraft(id: string): Draft | undefined {
  return allDrafts().find((draft) => draft.id === id);
}

export async function readDrafts(): Promise<void> {
  // A write puts its record last, so this is newest first whatever the clock has done.
  const read = (await tables.drafts.read()).reverse();
  useDraftStore.setState(({ drafts, stored, ownIds }) => {
    const isOwn = ({ id }: Draft): boolean => ownIds.includes(id);
    const others = read.filter((draft) => !isOwn(draft));
    return {
      drafts: [...drafts.filter(isOwn), ...others],
      stored: [...stored.filter(isOwn), ...others],
    };
  });
}

/** Those in memory, and those that a restart would bring back. */
export function knownDrafts(): readonly Draft[] {
  return [...allDrafts(), ...storedDrafts()];
}

async function writeDrafts(): Promise<void> {
  const { drafts, stored } = useDraftStore.getState();
  const kept = drafts.filter((draft) => hasUnsavedWork(draft) || draft.awaitingPhoto);
  const changed = kept.filter((draft) => !stored.includes(draft));
  const outdated = stored.filter((draft) => !kept.includes(draft));
  if (changed.length + outdated.length === 0) return;
  await tables.drafts.write(changed.reverse(), idsOf(outdated));
  useDraftStore.setState({ stored: kept });
}

let waiting: Promise<boolean> | undefined;

/** Makes storage agree with memory, and tells whether it could. Calls in a burst share a write. */
export function storeDrafts(): Promise<boolean> {
  if (waiting) return waiting;
  const write = transact(() => {
    waiting = undefined;
    return writeDrafts();
  }).then(
    () => true,
    () => {
      if (waiting === write) waiting = undefined;
      return false;
    }
  );
  return (waiting = write);
}

let warned = false;

/** The editor goes on working from memory if the draft cannot be stored. */
export async function putDraft(draft: Draft): Promise<void> {
  useDraftStore.setState(({ drafts, ownIds }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
    ownIds: ownIds.includes(draft.id) ? ownIds : [...ownIds, draft.id],
  }));
  const done = await storeDrafts();
  if (!done && !warned) showMessage("Couldn't keep a draft. The device may be out of space.");
  warned = !done;
}

export async function changeDraft(id: string, changes: Partial<Draft>): Promise<void> {
  const draft = findDraft(id);
  if (draft) await putDraft({ ...draft, ...changes, updatedAt: new Date().toISOString() });
}

/** From memory only. A stored record goes with the next `storeDrafts`. */
export function forgetDrafts(ids: readonly string[]): void {
  useDraftStore.setState({ drafts: allDrafts().filter(({ id }) => !ids.includes(id)) });
}

/** For use inside `transact`. Resolves to the drafts' pictures. On failure the drafts stay. */
export async function removeDrafts(ids: readonly string[]): Promise<Draft['imagePath'][]> {
  const named = ({ id }: Draft): boolean => ids.includes(id);
  await tables.drafts.write([], idsOf(storedDrafts().filter(named)));
  const removed = knownDrafts().filter(named);
  useDraftStore.setState({ stored: storedDrafts().filter((draft) => !named(draft)) });
  forgetDrafts(ids);
  return removed.map(({ imagePath }) => imagePath);
}

/** As `removeDrafts`, once their wishes are saved or deleted: that is done, so this cannot fail. */
export function retireDrafts(ids: readonly string[]): Promise<Draft['imagePath'][]> {
  return removeDrafts(ids).catch(() => {
    forgetDrafts(ids);
    return [];
  });
}

/** Selects from one draft, so that a keystroke re-renders only what it changes. */
export function useDraft<Value>(id: string, select: (draft: Draft) => Value): Value | undefined {
  return useDraftStore(({ drafts }) => {
    const draft = drafts.find((one) => one.id === id);
    return draft && select(draft);
  });
}
