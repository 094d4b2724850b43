import { create } from 'zustand';

interface PastedList {
  /** The text in the box. It is kept here so that leaving the screen does not lose it. */
  typed: string;
  /** The box holds what Paste put there, unchanged, so the next paste may replace it. */
  isPaste: boolean;
  /**
   * Text from another screen, to preview at once. It is not a route param, so no deep link can set
   * it.
   */
  handed: string | null;
  /** The text that the preview was made from. Importing it clears the box. */
  read: string | null;
  /** What the last import cleared from the box, for its Undo. */
  cleared: string;
  /** The list that the user came from or chose. */
  listId: string | null;
}

export const usePastedListStore = create<PastedList>(() => ({
  typed: '',
  isPaste: false,
  handed: null,
  read: null,
  cleared: '',
  listId: null,
}));

/** Puts a paste in the box, unless that would lose what the user typed there. */
export function keepPastedText(text: string): void {
  const { typed, isPaste } = usePastedListStore.getState();
  if (typed === '' || isPaste) usePastedListStore.setState({ typed: text, isPaste: true });
}

export function clearImportedText(): void {
  usePastedListStore.setState(({ typed, read }) =>
    typed === read ? { typed: '', cleared: typed } : { cleared: '' }
  );
}

/** Text that was typed since the import stays. */
export function restoreImportedText(): void {
  usePastedListStore.setState(({ typed, cleared }) => ({ typed: typed || cleared, cleared: '' }));
}
