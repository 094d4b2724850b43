import { create } from 'zustand';

/** Counts guarded presses. `DoubleTapGuard` covers the touched spot after each one. */
export const usePressStore = create<{ presses: number }>(() => ({ presses: 0 }));

/** Wraps a control's `onPress`, so that a double tap acts once. */
export function guardDoubleTap<Event>(onPress: (event: Event) => void): (event: Event) => void {
  return (event) => {
    usePressStore.setState(({ presses }) => ({ presses: presses + 1 }));
    onPress(event);
  };
}
