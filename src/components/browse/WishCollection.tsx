import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { openWish } from '@/services/navigation';
import { columnOf, heightOf, indexAt, topOf, type Grid } from '@/domain/browse/grid';
import type { Row } from '@/domain/browse/pipeline';
import { droppedFrom } from '@/domain/priceHistory';
import type { Layout, Wish } from '@/domain/types';
import type { Browsing } from '@/hooks/useBrowse';
import { usePriceHistories } from '@/hooks/useLibrary';
import { usePlace } from '@/hooks/usePlace';
import { useSlots } from '@/hooks/useSlots';
import { useSelectionStore } from '@/stores/screen/selectionStore';
import { sizes } from '@/theme';
import { useCellSize } from './cellSize';
import { DividerRow } from './DividerRow';
import { NothingShown } from './NothingShown';
import { SwipeActions } from './SwipeActions';
import { useSwipe } from './useSwipe';
import { WishMenu } from './WishMenu';
import { WishRow } from './WishRow';
import { WishTile } from './WishTile';

export interface CollectionHandle {
  scrollToTop: () => void;
}

interface Props {
  view: Browsing;
  layout: Layout;
  /** Scrolls away with the wishes. */
  header: ReactNode;
  onScrolled: (offset: number) => void;
  ref: Ref<CollectionHandle>;
}

const IN_BROWSER = Platform.OS === 'web';

/** The grid or list. Only the cells near the screen exist, and each is reused for other wishes. */
export function WishCollection({ view, layout, header, onScrolled, ref }: Props): ReactElement {
  const { rows, dividerAt, query } = view;
  const { order, today, tab, search, filters } = query;
  const ticked = useSelectionStore((selection) => selection.ticked);
  const histories = usePriceHistories();
  const still = useReducedMotion();
  const [menuFor, setMenuFor] = useState<Wish | null>(null);

  const { columns, width, height, gap, room, stacked, dividerHeight } = useCellSize(layout);
  const count = rows.length;
  const grid: Grid = { count, columns, cellHeight: height, gap, dividerAt, dividerHeight };
  const arrangement = useMemo(
    () => JSON.stringify([order, tab, search, filters]),
    [order, tab, search, filters]
  );

  const swipes = layout === 'list' && ticked === null;
  const swipe = useSwipe(swipes, (y) => {
    const row = rows[indexAt(grid, y)];
    return row && 'divider' in row ? undefined : row;
  });
  const { close, allowsPress } = swipe;
  useEffect(close, [close, arrangement, swipes]);

  const place = usePlace(grid, arrangement, (offset) => {
    close();
    onScrolled(offset);
  });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => place.scrollProps.ref.current?.scrollTo({ y: 0, animated: false }),
  }));

  const onUnfold = (unfolding: boolean): void => {
    view.setUnfolded(unfolding);
    if (unfolding) place.reveal(dividerAt, !still);
  };
  const onOpen = useCallback((wish: Wish) => allowsPress(wish) && openWish(wish.id), [allowsPress]);
  const onLongPress = useCallback(
    (wish: Wish) => allowsPress(wish) && setMenuFor(wish),
    [allowsPress]
  );

  const draw = ({ index, slot }: { index: number; slot: number }): ReactElement => {
    const row = rows[index] as Row;
    const top = topOf(grid, index);
    if ('divider' in row) {
      return (
        <View key={slot} style={[styles.cell, { top, width: '100%', height: dividerHeight }]}>
          <DividerRow row={row} onUnfold={onUnfold} />
        </View>
      );
    }
    const left = gap + columnOf(grid, index) * (width + gap);
    const cell = {
      wish: row,
      today,
      priceDropped: droppedFrom(row, histories.get(row.id)) !== null,
      ticked: ticked?.has(row.id),
      room,
      stacked,
      onOpen,
      onLongPress,
    };
    return (
      <View key={slot} style={[styles.cell, { top, left, width, height }]}>
        {layout === 'grid' ? <WishTile {...cell} sort={order.sort} /> : <WishRow {...cell} />}
        {swipe.wish === row && <SwipeActions wish={row} swipe={swipe} />}
      </View>
    );
  };
  const slots = useSlots(place.drawn.map((index) => (rows[index] as Row).id));
  const cells = place.drawn.map((index, at) => ({ index, slot: slots[at] as number }));
  // A browser reads cells in the order given. A phone goes by position, and moves no view this way.
  if (!IN_BROWSER) cells.sort((a, b) => a.slot - b.slot);

  return (
    <>
      <ScrollView
        {...place.scrollProps}
        testID="wishes"
        // A browser would also drop the keyboard when a search scrolls the view to its top.
        keyboardDismissMode={IN_BROWSER ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.content, { minHeight: place.leastHeight }]}
      >
        <View onLayout={place.onHeaderLayout}>{header}</View>
        {count === 0 && <NothingShown view={view} />}
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={place.onGridLayout}
            style={{ height: heightOf(grid) }}
          >
            {cells.map(draw)}
          </View>
        </GestureDetector>
      </ScrollView>
      {menuFor && <WishMenu wish={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise follow a cell that is being reused.
  scroller: Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle, default: {} }),
  // The last line can be scrolled clear of a message.
  content: { flexGrow: 1, paddingBottom: 3 * sizes.field },
  cell: { position: 'absolute' },
});
