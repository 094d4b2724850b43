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
} from 'react-native';
import {
  cellTop,
  firstVisibleIndex,
  headingIndex,
  indexesBetween,
  scrollOffsetFor,
  type Grid,
} from '@/domain/browse/grid';
import { measureRowShift } from '@/domain/browse/rowShift';
import type { ViewRow } from '@/domain/browse/sections';
import { afterNativeMount } from '@/services/scheduling/afterNativeMount';

/** After a jump, the cells in view are drawn first, and those around them this much later. */
const OVERSCAN_AFTER_MS = 150;

/** How many screenfuls are drawn above and below the one in view. */
const OVERSCAN = {
  none: [0, 0],
  resting: [0.5, 0.5],
  even: [1, 1],
  down: [0.5, 3],
  up: [3, 0.5],
} as const;

/** A screenful of many cells takes longer to draw, so drawing runs further ahead. */
const DENSE_OVERSCAN = {
  ...OVERSCAN,
  resting: [1, 2.5],
  even: [1.5, 2.5],
  down: [0.5, 4],
  up: [4, 0.5],
} as const;

const DENSE_FROM_CELLS = 9;

/** A scroll of more than this from one event to the next is a fling. */
const FLING_STEP = 40;

interface Content {
  rows: readonly ViewRow[];
  grid: Grid;
  /** Names the tab, search, filters, sort and grouping. A new one starts at the top. */
  queryKey: string;
}

/** One state, because React can drop an update made while rendering. All is then worked out again. */
interface Position {
  /** What the rest was worked out for. */
  content: Content;
  /** The last scroll that the app asked for. */
  jump: { to: number } | { by: number } | null;
  /** To within half a cell. */
  offset: number;
  /** The first index in view, or none while the header shows. */
  anchor: number | null;
  overscan: keyof typeof OVERSCAN;
  /** The view can scroll at least this far, so that one of the last cells can stay on top. */
  minScrollRange: number;
}

export interface ScrollAnchor {
  onScroll: (offset: number) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  /** The indexes near enough to the screen to be drawn, and the heading over the first. */
  drawn: number[];
  headerHeight: number;
  viewport: number;
  minContentHeight: number;
  /** This and the offsets below count from the grid's top. It is right to within half a cell. */
  offset: number;
  getExactOffset: () => number;
  /** Draws the cells at an offset, and then scrolls there. */
  jumpTo: (offset: number) => void;
  /** Scrolls there once the rows that are about to be added have made room for it. */
  scrollAfterMount: (offset: number, animated: boolean) => void;
}

function findAnchor(grid: Grid, gridOffset: number): number | null {
  return gridOffset > 0 && grid.count > 0 ? firstVisibleIndex(grid, gridOffset) : null;
}

/** Where the view must stand to show the same wishes in new content. */
function followContent(
  last: Position,
  content: Content,
  header: number,
  viewport: number
): Position {
  const { grid } = content;
  const before = last.content;
  const next = { ...last, content, minScrollRange: 0 };
  if (before.queryKey !== content.queryKey || grid.count === 0)
    return { ...next, jump: { to: 0 }, offset: 0, anchor: null, overscan: 'none' };

  if (before.grid.columns !== grid.columns || before.grid.cellHeight !== grid.cellHeight) {
    if (last.anchor === null) return { ...next, overscan: 'none' };
    const anchor = Math.min(last.anchor, grid.count - 1);
    const to = header + scrollOffsetFor(grid, anchor);
    return { content, jump: { to }, offset: to, anchor, overscan: 'none', minScrollRange: to };
  }

  if (before.grid.count === grid.count) next.minScrollRange = last.minScrollRange;
  if (last.anchor === null) return next;
  const by = measureRowShift(before, content, last.anchor, viewport);
  const offset = last.offset + by;
  const anchor = findAnchor(grid, offset - header);
  return { ...next, offset, anchor, jump: by === 0 ? last.jump : { by } };
}

/**
 * Follows a scroll view that holds a header and then a grid, and says which cells to draw. Every
 * height is known, so the wishes in view stay there when the grid changes its shape or its rows.
 */
export function useScrollAnchor(
  scroller: RefObject<ScrollView | null>,
  content: Content,
  onScrolled: (offset: number) => void
): ScrollAnchor {
  const { grid } = content;
  const screen = useWindowDimensions().height;
  const [header, setHeader] = useState(0);
  const [frame, setFrame] = useState(Infinity);
  const viewport = Math.min(frame, screen);
  const [stored, setPosition] = useState<Position>({
    content,
    jump: null,
    offset: 0,
    anchor: null,
    overscan: 'none',
    minScrollRange: 0,
  });
  const live = useRef({ offset: 0, settling: false });

  const position =
    stored.content === content ? stored : followContent(stored, content, header, viewport);
  if (position !== stored) setPosition(position);
  const { jump, overscan, minScrollRange } = position;

  const scrollTo = useEffectEvent((offset: number): void => {
    live.current.offset = offset;
    scroller.current?.scrollTo({ y: offset, animated: false });
    onScrolled(offset);
  });
  useLayoutEffect(() => {
    live.current.settling = false;
    if (jump === null) return;
    const offset = 'to' in jump ? jump.to : Math.max(live.current.offset + jump.by, 0);
    if (offset === 0 && live.current.offset === 0) return;
    scrollTo(offset);
    if (Platform.OS === 'web' || offset === 0) return;
    live.current.settling = true;
    return afterNativeMount(() => {
      live.current.settling = false;
      scrollTo(live.current.offset);
    });
  }, [jump]);

  useEffect(() => {
    if (overscan !== 'none') return;
    const timer = setTimeout(
      () =>
        setPosition((last) => (last.overscan === 'none' ? { ...last, overscan: 'resting' } : last)),
      OVERSCAN_AFTER_MS
    );
    return () => clearTimeout(timer);
  }, [jump, overscan]);

  const onScroll = (offset: number): void => {
    // A screen's pixels can round the offset that a jump asked for.
    if (Math.abs(offset - live.current.offset) < 1 || live.current.settling) return;
    const step = offset - live.current.offset;
    live.current.offset = offset;
    const first = findAnchor(grid, offset - header);
    setPosition((last) => {
      // Staying on the same cell of a line lets a switch and a switch back end where they began.
      const sameLine =
        first !== null &&
        last.anchor !== null &&
        cellTop(grid, first) === cellTop(grid, last.anchor);
      const anchor = sameLine ? last.anchor : first;
      const near = Math.abs(offset - last.offset) < grid.cellHeight / 2;
      const calm = last.overscan === 'down' || last.overscan === 'up' ? last.overscan : 'even';
      const wanted = Math.abs(step) < FLING_STEP ? calm : step > 0 ? 'down' : 'up';
      return near && anchor === last.anchor && wanted === last.overscan
        ? last
        : { ...last, offset, anchor, overscan: wanted };
    });
    onScrolled(offset);
  };

  const onHeaderLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const growth = layout.height - header;
    if (growth === 0) return;
    setHeader(layout.height);
    if (position.anchor === null) return;
    const offset = (live.current.offset += growth);
    setPosition((last) => ({ ...last, offset }));
    scroller.current?.scrollTo({ y: offset, animated: false });
  };

  const furthest = Math.max(grid.height - viewport, minScrollRange - header);
  const y = Math.min(position.offset - header, furthest);
  const isDense = (grid.columns * viewport) / grid.cellHeight >= DENSE_FROM_CELLS;
  const [above, below] = (isDense ? DENSE_OVERSCAN : OVERSCAN)[overscan];
  const near = indexesBetween(grid, y - above * viewport, y + (1 + below) * viewport);
  const heading = near[0] === undefined ? null : headingIndex(grid, near[0]);

  return {
    onScroll,
    onLayout: ({ nativeEvent: { layout } }) => setFrame(layout.height),
    onHeaderLayout,
    drawn: heading === null || heading === near[0] ? near : [heading, ...near],
    headerHeight: header,
    viewport,
    minContentHeight: minScrollRange && minScrollRange + viewport,
    offset: position.offset - header,
    getExactOffset: () => live.current.offset - header,
    jumpTo(gridOffset) {
      const [to, anchor] = [header + gridOffset, findAnchor(grid, gridOffset)];
      setPosition((last) => ({ ...last, jump: { to }, offset: to, anchor, overscan: 'none' }));
    },
    scrollAfterMount: (gridOffset, animated) =>
      void afterNativeMount(() => scroller.current?.scrollTo({ y: header + gridOffset, animated })),
  };
}
