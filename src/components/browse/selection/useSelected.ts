import { useMemo } from 'react';
import type { Wish } from '@/domain/types';
import { useSelectionStore } from '@/stores/screen/selectionStore';

/** The ticked among `wishes`. A tick stays through a search or a change of tab. */
export function useSelected(wishes: readonly Wish[]): Wish[] {
  const ticked = useSelectionStore((selection) => selection.ticked);
  return useMemo(() => wishes.filter(({ id }) => ticked?.has(id)), [wishes, ticked]);
}
