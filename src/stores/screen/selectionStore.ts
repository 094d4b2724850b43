import { create } from 'zustand';

/** The ids of the ticked wishes. Null unless the user is selecting. */
export const useSelectionStore = create<{ ticked: ReadonlySet<string> | null }>(() => ({
  ticked: null,
}));

export function selectOnly(ids: Iterable<string>): void {
  useSelectionStore.setState({ ticked: new Set(ids) });
}

export function setTicks(wishes: readonly { id: string }[], on: boolean): void {
  const ticked = new Set(useSelectionStore.getState().ticked);
  for (const { id } of wishes) {
    if (on) ticked.add(id);
    else ticked.delete(id);
  }
  useSelectionStore.setState({ ticked });
}

export function stopSelecting(): void {
  useSelectionStore.setState({ ticked: null });
}
