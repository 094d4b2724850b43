import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { heightOf, indexAt, indexesBetween, topOf, type Grid } from '@/domain/browse/grid';

/** How long the cells in view have the thread to themselves, before those around them are drawn. */
const SPARES_AFTER_MS = 150;

/** Where the view is put when its cells change. */
interface Start {
  arrangement: string;
  shape: string;
  /** The index on top, or none to leave the view at `offset`. */
  index: number | null;
  offset: number;
}

export interface Place {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onGridLayout: () => void;
  /** The indexes near enough to the screen to be drawn. */
  drawn: number[];
  /** Leaves room under the last cells for the one that was kept on top. */
  leastHeight: number;
  /** Brings an index to the top, once the cells that are about to be added under it are there. */
  reveal: (index: number, animated: boolean) => void;
}

/**
 * Follows a scroll view that holds a header and then `grid`. Every height is known, so the cell on
 * top stays there when the grid changes shape. A new `arrangement` starts at the header instead.
 */
export function usePlace(
  grid: Grid,
  arrangement: string,
  onScrolled: (offset: number) => void
): Place {
  const ref = useRef<ScrollView>(null);
  const screen = useWindowDimensions().height;
  const live = useRef({ offset: 0, header: 0, viewport: screen, top: 0 }).current;
  const onceResized = useRef<() => void>(null);
  const shape = `${grid.columns} ${grid.cellHeight}`;
  const [start, setStart] = useState<Start>({ arrangement, shape, index: null, offset: 0 });
  const [seen, setSeen] = useState({ offset: 0, spares: false });

  const offsetOf = (index: number): number => live.header + topOf(grid, index) - grid.gap / 2;

  if (start.arrangement !== arrangement || start.shape !== shape) {
    const kept = start.arrangement === arrangement;
    const amongCells = kept && live.offset > live.header && grid.count > 0;
    const index = amongCells ? Math.min(live.top, grid.count - 1) : null;
    const offset = index === null ? (kept ? live.offset : 0) : offsetOf(index);
    setStart({ arrangement, shape, index, offset });
    setSeen({ offset, spares: false });
  }

  const goToStart = (): void => {
    live.top = start.index ?? 0;
    live.offset = start.offset;
    ref.current?.scrollTo({ y: start.offset, animated: false });
    onScrolled(start.offset);
  };
  useLayoutEffect(() => {
    if (start.index !== null || start.offset !== live.offset) goToStart();
    // A phone may scroll before the content has its new height, and stop short.
    onceResized.current = Platform.OS !== 'web' && start.index !== null ? goToStart : null;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each start
  }, [start]);

  useEffect(() => {
    const timer = setTimeout(() => setSeen({ offset: live.offset, spares: true }), SPARES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [start, live]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const offset = contentOffset.y;
    if (offset === live.offset) return;
    live.offset = offset;
    const top = indexAt(grid, offset - live.header + grid.gap + 1);
    // Staying on the same cell of a line lets a switch and a switch back end where they began.
    if (topOf(grid, top) !== topOf(grid, live.top)) live.top = top;
    if (!seen.spares || Math.abs(offset - seen.offset) > grid.cellHeight / 2)
      setSeen({ offset, spares: true });
    onScrolled(offset);
  };

  const onHeaderLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const growth = layout.height - live.header;
    if (growth !== 0 && live.offset > live.header)
      ref.current?.scrollTo({ y: live.offset + growth, animated: false });
    live.header = layout.height;
  };

  const leastHeight =
    start.index !== null && start.index < grid.count ? offsetOf(start.index) + live.viewport : 0;
  const lowest = Math.max(heightOf(grid), leastHeight - live.header) - live.viewport;
  const y = Math.min(seen.offset - live.header, lowest);
  const spare = seen.spares ? live.viewport : 0;

  return {
    scrollProps: {
      ref,
      onScroll,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) => (live.viewport = Math.min(layout.height, screen)),
      onScrollBeginDrag: () => (onceResized.current = null),
    },
    onGridLayout: () => {
      onceResized.current?.();
      onceResized.current = null;
    },
    onHeaderLayout,
    drawn: indexesBetween(grid, y - spare, y + live.viewport + spare),
    leastHeight,
    reveal: (index, animated) => {
      onceResized.current = () => ref.current?.scrollTo({ y: offsetOf(index), animated });
    },
  };
}
