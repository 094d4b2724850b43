import { isLoadedFrom } from '@/domain/draft/draftFields';
import type { Draft } from '@/domain/draft/drafts';
import { getSavedFields, useDraftStore } from '@/stores/edit';

/** Selects from one draft, so that a keystroke re-renders only what it changes. */
export function useDraft<Value>(id: string, select: (draft: Draft) => Value): Value | undefined {
  return useDraftStore(({ drafts }) => {
    const draft = drafts.find((one) => one.id === id);
    return draft && select(draft);
  });
}

/** Selects from what a page gave, which holds only while the draft has that page's link. */
export function usePageOf<Value>(id: string, select: (draft: Draft) => Value): Value | undefined {
  return useDraft(id, (draft) =>
    isLoadedFrom(draft, draft.changes.url ?? getSavedFields(id).url) ? select(draft) : undefined
  );
}

export function usePhotoComing(id: string): boolean {
  return useDraftStore(({ photos }) => photos[id] !== undefined);
}
