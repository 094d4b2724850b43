import { create } from 'zustand';

interface PastedList {
  /** What stands in the text box. It outlasts the screen, so leaving loses nothing typed. */
  typed: string;
  /** Text handed over by another screen, to preview at once. An address cannot set it. */
  handed: string | null;
  /** The text of the preview. Once that is imported, it leaves the box. */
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
