import { create } from 'zustand';

interface PastedList {
  /** What stands in the text box. It outlasts the screen, so leaving loses nothing typed. */
  typed: string;
  /** Text handed over by another screen, to preview at once. An address cannot set it. */
  handed: string | null;
  listId: string | null;
}

export const usePastedListStore = create<PastedList>(() => ({
  typed: '',
  handed: null,
  listId: null,
}));
