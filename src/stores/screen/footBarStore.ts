import { create } from 'zustand';

/** The height of the bar at the foot of the screen on show, which messages must not cover. */
export const useFootBarStore = create<{ height: number }>(() => ({ height: 0 }));
