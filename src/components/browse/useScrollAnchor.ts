import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { indexAt, indexesBetween, cellTop, type Grid } from '@/domain/browse/grid';
import { afterNativeMount } from '@/services/scheduling/afterNativeMount';

/** How long the cells in view have the thread to themselves, before those around them are drawn. */
const SPARES_AFTER_MS = 150;

/** How many screenfuls are drawn above and below the one in view. */
const SPARES = {
  none: [0, 0],
  resting: [0.5, 0.5],
  even: [1, 1],
  down: [0.5, 3],
  up: [3, 0.5],
} as const;

/** With more than two columns a screenful takes longer to draw, so they run further ahead. */
const DENSE_SPARES = {
  ...SPARES,
  resting: [1, 2.5],
  even: [1.5, 2.5],
  down: [0.5, 4],
  up: [4, 0.5],
} as const;

/** A scroll of more than this from one event to the next is a fling, which the spares run ahead of. */
const FLING_STEP = 40;

/** Where the view was put when its cells last changed. */
interface Start {
  arrangement: string;
  shape: string;
  /** None leaves the view where it is. */
  offset: number | null;
}

interface Seen {
  /**
   * One state with the rest, since React can drop an update made while rendering when another is
   * waiting. Dropped together, they are worked out again.
   */
  start: Start;
  /** To within half a cell. */
  offset: number;
  /** The index on top, or none while the header shows. */
  top: number | null;
  spares: keyof typeof SPARES;
}

export interface ScrollAnchor {
  scrollProps: ScrollViewProps;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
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
export function useScrollAnchor(
  scroller: RefObject<ScrollView | null>,
  grid: Grid,
  arrangement: string,
  onScrolled: (offset: number) => void
): ScrollAnchor {
  const screen = useWindowDimensions().height;
  const shape = `${grid.columns} ${grid.cellHeight}`;
  const [header, setHeader] = useState(0);
  const [frame, setFrame] = useState(Infinity);
  const [seen, setSeen] = useState<Seen>({
    start: { arrangement, shape, offset: null },
    offset: 0,
    top: null,
    spares: 'none',
  });
  const { start } = seen;
  /** The count for which there is room under the last cells. Any other has none. */
  const [paddedCount, setPaddedCount] = useState<number | null>(null);
  const live = useRef({ offset: 0, settling: false });
  const viewport = Math.min(frame, screen);

  const scrollOffsetAt = (index: number): number => header + cellTop(grid, index) - grid.gap / 2;

  if (start.arrangement !== arrangement || start.shape !== shape) {
    const kept = start.arrangement === arrangement && grid.count > 0;
    const top = kept && seen.top !== null ? Math.min(seen.top, grid.count - 1) : null;
    const offset = top === null ? (kept ? null : 0) : scrollOffsetAt(top);
    setSeen({
      start: { arrangement, shape, offset },
      offset: offset ?? seen.offset,
      top,
      spares: 'none',
    });
    setPaddedCount(top === null ? null : grid.count);
  } else if (paddedCount !== null && paddedCount !== grid.count) setPaddedCount(null);

  const goTo = useEffectEvent((offset: number): void => {
    live.current.offset = offset;
    scroller.current?.scrollTo({ y: offset, animated: false });
    onScrolled(offset);
  });
  useLayoutEffect(() => {
    const { offset } = start;
    live.current.settling = false;
    if (offset === null || (offset === 0 && live.current.offset === 0)) return;
    goTo(offset);
    if (Platform.OS === 'web' || offset === 0) return;
    live.current.settling = true;
    return afterNativeMount(() => {
      live.current.settling = false;
      goTo(live.current.offset);
    });
  }, [start]);

  useEffect(() => {
    const timer = setTimeout(
      () => setSeen((last) => (last.spares === 'none' ? { ...last, spares: 'resting' } : last)),
      SPARES_AFTER_MS
    );
    return () => clearTimeout(timer);
  }, [start]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const offset = contentOffset.y;
    if (offset === live.current.offset || live.current.settling) return;
    const step = offset - live.current.offset;
    live.current.offset = offset;
    const first = offset > header ? indexAt(grid, offset - header + grid.gap + 1) : null;
    setSeen((last) => {
      // Staying on the same cell of a line lets a switch and a switch back end where they began.
      const sameLine =
        first !== null && last.top !== null && cellTop(grid, first) === cellTop(grid, last.top);
      const top = sameLine ? last.top : first;
      const near = Math.abs(offset - last.offset) < grid.cellHeight / 2;
      const calm = last.spares === 'down' || last.spares === 'up' ? last.spares : 'even';
      const spares = Math.abs(step) < FLING_STEP ? calm : step > 0 ? 'down' : 'up';
      return near && top === last.top && spares === last.spares
        ? last
        : { ...last, offset, top, spares };
    });
    onScrolled(offset);
  };

  const onHeaderLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const growth = layout.height - header;
    if (growth === 0) return;
    setHeader(layout.height);
    if (seen.top === null) return;
    const offset = (live.current.offset += growth);
    setSeen((last) => ({ ...last, offset }));
    scroller.current?.scrollTo({ y: offset, animated: false });
  };

  const leastHeight = paddedCount === null ? 0 : (start.offset ?? 0) + viewport;
  const lowest = Math.max(grid.height, leastHeight - header) - viewport;
  const y = Math.min(seen.offset - header, lowest);
  const [above, below] = (grid.columns > 2 ? DENSE_SPARES : SPARES)[seen.spares];

  return {
    scrollProps: {
      onScroll,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) => setFrame(layout.height),
    },
    onHeaderLayout,
    drawn: indexesBetween(grid, y - above * viewport, y + (1 + below) * viewport),
    leastHeight,
    reveal: (index, animated) =>
      void afterNativeMount(() =>
        scroller.current?.scrollTo({ y: scrollOffsetAt(index), animated })
      ),
  };
}
