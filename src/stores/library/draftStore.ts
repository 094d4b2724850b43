import { create } from 'zustand';
import { draftFiles } from '@/domain/draft/draftPicture';
import type { Draft } from '@/domain/draft/drafts';

type ById<Value> = Readonly<Record<string, Value | undefined>>;

interface DraftState {
  /** The drafts of open editors, and those that were left behind. Newest first. */
  drafts: readonly Draft[];
  /** What storage holds. It differs while a write waits, and after one has failed. */
  stored: readonly Draft[];
  /** The ids that an editor is open on. */
  open: readonly string[];
  /** Photos that are being shrunk and stored. */
  photos: ById<Promise<void>>;
  saves: ById<Promise<unknown>>;
}

export const useDraftStore = create<DraftState>(() => ({
  drafts: [],
  stored: [],
  open: [],
  photos: {},
  saves: {},
}));

export const allDrafts = (): readonly Draft[] => useDraftStore.getState().drafts;

export function findDraft(id: string): Draft | undefined {
  return allDrafts().find((draft) => draft.id === id);
}

/** The files of the drafts in memory, and of those that a restart would bring back. */
export function draftPictures(): string[] {
  const { drafts, stored } = useDraftStore.getState();
  return [...drafts, ...stored].flatMap(draftFiles);
}

/** Records work that is under way for a draft. Call it without `work` when that has ended. */
export function setPendingWork(
  kind: 'photos' | 'saves',
  id: string,
  work?: Promise<unknown>
): void {
  useDraftStore.setState((state) => ({ [kind]: { ...state[kind], [id]: work } }));
}
