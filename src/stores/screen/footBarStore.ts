import { create } from 'zustand';

interface FootBarState {
  /** The height of the current screen's bottom bar. A message is shown just above it. */
  height: number;
  /** The space that the bar reserves above itself, so that a message covers no content. */
  messageRoom: number;
}

export const useFootBarStore = create<FootBarState>(() => ({ height: 0, messageRoom: 0 }));
