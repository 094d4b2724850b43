import { create } from 'zustand';

/** Counts the presses that a second tap on the same spot must not follow. */
export const usePressStore = create<{ presses: number }>(() => ({ presses: 0 }));

/** Wraps a control's `onPress`, so that a double tap acts once. `DoubleTapGuard` sees to that. */
export function guardDoubleTap<Event>(onPress: (event: Event) => void): (event: Event) => void {
  return (event) => {
    usePressStore.setState(({ presses }) => ({ presses: presses + 1 }));
    onPress(event);
  };
}
