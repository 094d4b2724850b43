import { create } from 'zustand';

/** While a sheet is open, the screen under it is hidden from screen readers and the Tab key. */
export const useSheetStore = create<{ open: number }>(() => ({ open: 0 }));

export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ open }) => ({ open: open + 1 }));
  return () => useSheetStore.setState(({ open }) => ({ open: open - 1 }));
}
