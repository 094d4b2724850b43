import { create } from 'zustand';

interface PastedList {
  /** The text in the box. It is kept here so that leaving the screen does not lose it. */
  typed: string;
  /**
   * Text from another screen, to preview at once. It is not a route param, so no deep link can set
   * it.
   */
  handed: string | null;
  /** The text that the preview was made from. Importing it clears the box. */
  read: string | null;
  /** The list that the user came from or chose. */
  listId: string | null;
}

export const usePastedListStore = create<PastedList>(() => ({
  typed: '',
  handed: null,
  read: null,
  listId: null,
}));
