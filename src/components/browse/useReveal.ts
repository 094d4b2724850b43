import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { cellTop, scrollOffsetFor, type Grid } from '@/domain/browse/grid';
import type { ViewRow } from '@/domain/browse/sections';
import type { ScrollAnchor } from './useScrollAnchor';

/**
 * Returns a function that scrolls to a wish unless it is in view. It acts after the next render,
 * so it can be called along with a change that moves the rows.
 */
export function useReveal(
  rows: readonly ViewRow[],
  grid: Grid,
  scroll: ScrollAnchor
): (wishId: string) => void {
  const [request, setRequest] = useState<{ wishId: string } | null>(null);
  const scrollToWish = useEffectEvent((wishId: string): void => {
    const index = rows.findIndex(({ id }) => id === wishId);
    if (index < 0) return;
    const fromTop = cellTop(grid, index) - scroll.getExactOffset();
    if (fromTop < 0 || fromTop > scroll.viewport) scroll.jumpTo(scrollOffsetFor(grid, index));
  });
  useLayoutEffect(() => {
    if (request) scrollToWish(request.wishId);
  }, [request]);
  return (wishId) => setRequest({ wishId });
}
