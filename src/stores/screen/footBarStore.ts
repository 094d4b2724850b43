import { create } from 'zustand';

interface FootBarState {
  /** Of the bar at the foot of the screen on show. A message stands on it. */
  height: number;
  /** What that bar keeps free above itself for the message, which so covers nothing. */
  messageRoom: number;
}

export const useFootBarStore = create<FootBarState>(() => ({ height: 0, messageRoom: 0 }));
