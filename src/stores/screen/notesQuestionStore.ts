import { create } from 'zustand';

/** A share that waits for the user to choose whether to include notes. */
export const useNotesQuestionStore = create<{ share: ((withNotes: boolean) => void) | null }>(
  () => ({ share: null })
);
