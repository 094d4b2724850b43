import type { Draft } from '@/domain/drafts';
import { useDraftStore } from '@/stores/edit';

/** Selects from one draft, so that a keystroke re-renders only what it changes. */
export function useDraft<Value>(id: string, select: (draft: Draft) => Value): Value | undefined {
  return useDraftStore(({ drafts }) => {
    const draft = drafts.find((one) => one.id === id);
    return draft && select(draft);
  });
}

export function usePhotoComing(id: string): boolean {
  return useDraftStore(({ photos }) => photos[id] !== undefined);
}
