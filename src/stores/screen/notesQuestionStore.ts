import { create } from 'zustand';

/** A share that waits to hear whether the wishes' notes go along. */
export const useNotesQuestionStore = create<{ share: ((withNotes: boolean) => void) | null }>(
  () => ({ share: null })
);
