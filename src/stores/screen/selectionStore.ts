import { create } from 'zustand';

/** The ids of the ticked wishes. Null unless the user is selecting. */
export const useSelectionStore = create<{ ticked: ReadonlySet<string> | null }>(() => ({
  ticked: null,
}));

export function selectOnly(ids: Iterable<string>): void {
  useSelectionStore.setState({ ticked: new Set(ids) });
}

export function toggleTick(id: string): void {
  const ticked = new Set(useSelectionStore.getState().ticked);
  if (!ticked.delete(id)) ticked.add(id);
  useSelectionStore.setState({ ticked });
}

export function stopSelecting(): void {
  useSelectionStore.setState({ ticked: null });
}
