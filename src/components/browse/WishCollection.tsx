import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Animated,
  Platform,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { needsFastScroll } from '@/domain/browse/fastScroll';
import { hasDropped } from '@/domain/browse/filters';
import {
  cellColumn,
  cellTop,
  headingIndex,
  indexAt,
  layOut,
  sectionBottom,
} from '@/domain/browse/grid';
import { getRanking } from '@/domain/browse/orders';
import { isSection, type Section, type ViewRow } from '@/domain/browse/sections';
import { chooseCellSignal } from '@/domain/browse/signals';
import { alternativeGroups } from '@/domain/planning/alternatives';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { openWish } from '@/services/navigation';
import { useSelectionStore } from '@/stores/screen/selectionStore';
import { column, sizes, spacing } from '@/theme';
import { useCellSize } from './cellSize';
import { FastScroll } from './FastScroll';
import { NothingShown } from './NothingShown';
import { RecycledCells } from './RecycledCells';
import { SectionHeading } from './SectionHeading';
import { Sticky } from './Sticky';
import { SwipeActions } from './SwipeActions';
import type { Browsing } from './useBrowse';
import { useReveal } from './useReveal';
import { useScrollAnchor } from './useScrollAnchor';
import { useSwipe } from './useSwipe';
import { WishCell } from './WishCell';

export interface CollectionHandle {
  scrollToTop: () => void;
  reveal: (wishId: string) => void;
}

interface Props {
  view: Browsing;
  /** Scrolls away with the wishes. */
  header: ReactNode;
  onScrolled: (offset: number) => void;
  onMenu: (wish: Wish) => void;
  ref: Ref<CollectionHandle>;
}

const IN_BROWSER = Platform.OS === 'web';
const END_PADDING = spacing.md;

/** The grid or list. Only the cells near the screen exist, and each is reused for other wishes. */
export function WishCollection({ view, header, onScrolled, onMenu, ref }: Props): ReactElement {
  const { rows, headings, query, wishes } = view;
  const { order, grouping, today, tab, search, filters, histories } = query;
  const ticked = useSelectionStore((selection) => selection.ticked);
  const reducedMotion = useReducedMotion();
  const scroller = useRef<ScrollView>(null);

  const size = useCellSize();
  const queryKey = JSON.stringify([order, grouping, tab, search, filters]);
  const content = useMemo(
    () => ({ rows, queryKey, grid: layOut(size, rows.length, headings) }),
    [size, rows, headings, queryKey]
  );
  const { grid } = content;
  const scroll = useScrollAnchor(scroller, content, onScrolled);
  const reveal = useReveal(rows, grid, scroll);
  useImperativeHandle(ref, () => ({
    reveal,
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  const swipes = size.layout === 'list' && ticked === null;
  const searchShows = scroll.offset + scroll.headerHeight < sizes.touch;
  const swipe = useSwipe(swipes, searchShows ? sizes.field : 0, (y) => {
    const index = indexAt(grid, scroll.getExactOffset() + y);
    const row = scroll.getExactOffset() + y < 0 ? undefined : rows[index];
    const isCovered = y < size.headingBar && headingIndex(grid, index) !== null;
    return row === undefined || isSection(row) || isCovered ? undefined : row;
  });
  const { close, allowsPress } = swipe;
  useEffect(close, [close, queryKey, size, swipes]);

  const [scrollY] = useState(() => new Animated.Value(0));
  const lastOffset = useRef(0);
  const onScroll = useLatestCallback((offset: number) => {
    // A scroll view repeats its last event once it has stopped, when a swipe may have begun.
    if (offset !== lastOffset.current) close();
    lastOffset.current = offset;
    scroll.onScroll(offset);
  });
  const scrollEvent = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: !IN_BROWSER,
        listener: ({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y),
      }),
    [scrollY, onScroll]
  );

  const onOpen = useCallback((wish: Wish) => allowsPress(wish) && openWish(wish.id), [allowsPress]);
  const onCellMenu = useCallback(
    (wish: Wish) => allowsPress(wish) && onMenu(wish),
    [allowsPress, onMenu]
  );
  const onFold = useLatestCallback((section: Section, folded: boolean) => {
    view.setFolded([section], folded);
    const top = cellTop(grid, rows.indexOf(section));
    // A heading that was stuck to the top stays there, and cells that unfold come into view.
    if (folded && top < scroll.getExactOffset()) scroll.jumpTo(top);
    const firstLineEnd = top + size.headingHeight + size.cellHeight;
    if (!folded && firstLineEnd > scroll.getExactOffset() + scroll.viewport)
      scroll.scrollAfterMount(top, !reducedMotion);
  });

  const renderHeading = (section: Section, index: number, key: number): ReactElement => {
    const top = cellTop(grid, index);
    const travel = sectionBottom(grid, index) - top - size.headingBar;
    return (
      <Sticky
        key={key}
        top={top}
        height={size.headingBar}
        travel={travel}
        parentTop={scroll.headerHeight}
        scrollY={scrollY}
      >
        <SectionHeading
          section={section}
          folded={view.isFolded(section)}
          size={size}
          travel={travel}
          getSum={view.sumSection}
          onFold={onFold}
        />
      </Sticky>
    );
  };

  const renderRow = (index: number, key: number): ReactElement[] => {
    const row = rows[index] as ViewRow;
    if (isSection(row)) return [renderHeading(row, index, key)];
    const top = cellTop(grid, index);
    const left = size.margin + cellColumn(grid, index) * (size.width + size.gap);
    const cell = (
      <WishCell
        key={key}
        wish={row}
        today={today}
        sort={order.sort}
        signal={chooseCellSignal(
          row,
          today,
          hasDropped(row, histories),
          filters.signals,
          size.compact
        )}
        alternatives={
          row.alternativeGroup === null
            ? 0
            : (alternativeGroups(wishes).get(row.alternativeGroup)?.length ?? 0)
        }
        size={size}
        top={top}
        left={left}
        ticked={ticked?.has(row.id)}
        onOpen={onOpen}
        onMenu={onCellMenu}
      />
    );
    if (swipe.wish !== row) return [cell];
    const over = { top, left, width: size.width, height: size.cellHeight };
    return [
      cell,
      <SwipeActions key="swipe" wish={row} swipe={swipe} over={over} compact={size.compact} />,
    ];
  };

  // The swipe surrounds the thumb too, so that a swipe that begins on the thumb reaches its row.
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="auto" userSelect="auto" enableContextMenu>
      <View collapsable={false} style={styles.frame}>
        <Animated.ScrollView
          ref={scroller}
          testID="wishes"
          onScroll={scrollEvent}
          scrollEventThrottle={16}
          onLayout={scroll.onLayout}
          showsVerticalScrollIndicator={!needsFastScroll(grid, scroll.viewport)}
          // A browser would also drop the keyboard when a search scrolls the view to its top.
          keyboardDismissMode={IN_BROWSER ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.content, { minHeight: scroll.minContentHeight }]}
        >
          <View onLayout={scroll.onHeaderLayout} style={size.layout === 'list' && styles.overRows}>
            {header}
          </View>
          {rows.length === 0 && <NothingShown view={view} />}
          <View collapsable={false} style={{ height: grid.height }}>
            <RecycledCells rows={rows} drawn={scroll.drawn} renderRow={renderRow} />
          </View>
        </Animated.ScrollView>
        {needsFastScroll(grid, scroll.viewport) && (
          <FastScroll
            map={{
              rows,
              grid,
              start: -scroll.headerHeight,
              end: grid.height + END_PADDING - scroll.viewport,
              viewport: scroll.viewport,
              ranking: getRanking(order.sort, tab),
              today,
              locale: deviceLocale(),
            }}
            offset={scroll.offset}
            scrollY={scrollY}
            onJump={scroll.jumpTo}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // A browser would otherwise follow a cell that is being reused.
  scroller: Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle, default: {} }),
  content: {
    flexGrow: 1,
    paddingBottom: END_PADDING,
    // Leaves sideways drags to the swipe. Set by the gesture, it would restyle every cell with it.
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle }),
  },
  overRows: column,
});
