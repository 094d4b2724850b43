import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SORTED_DATES } from '@/domain/browse/captions';
import { hasDropped } from '@/domain/browse/filters';
import { cellColumn, indexAt, layOut, cellTop } from '@/domain/browse/grid';
import type { WishOrDivider } from '@/domain/browse/sections';
import { mostPressingSignal } from '@/domain/browse/signals';
import { alternativeGroups } from '@/domain/planning/alternatives';
import type { Wish } from '@/domain/types';
import type { Browsing } from './useBrowse';
import { useScrollAnchor } from './useScrollAnchor';
import { openWish } from '@/services/navigation';
import { useSelectionStore } from '@/stores/screen/selectionStore';
import { column, spacing } from '@/theme';
import { useCellSize } from './cellSize';
import { DividerRow } from './DividerRow';
import { NothingShown } from './NothingShown';
import { RecycledCells } from './RecycledCells';
import { SwipeActions } from './SwipeActions';
import { useSwipe } from './useSwipe';
import { WishCell } from './WishCell';

export interface CollectionHandle {
  scrollToTop: () => void;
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

/** The grid or list. Only the cells near the screen exist, and each is reused for other wishes. */
export function WishCollection({ view, header, onScrolled, onMenu, ref }: Props): ReactElement {
  const { rows, dividers, query, wishes, setUnfolded } = view;
  const { order, today, tab, search, filters, histories } = query;
  const ticked = useSelectionStore((selection) => selection.ticked);
  const still = useReducedMotion();
  const scroller = useRef<ScrollView>(null);

  const size = useCellSize();
  const grid = useMemo(() => layOut(size, rows.length, dividers), [size, rows.length, dividers]);
  const arrangement = JSON.stringify([order, tab, search, filters]);

  const swipes = size.look === 'row' && ticked === null;
  const swipe = useSwipe(swipes, (y) => {
    const row = rows[indexAt(grid, y)];
    return row && 'divider' in row ? undefined : row;
  });
  const { close, allowsPress } = swipe;
  useEffect(close, [close, arrangement, swipes]);

  const anchor = useScrollAnchor(scroller, grid, arrangement, (offset) => {
    close();
    onScrolled(offset);
  });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  const onOpen = useCallback((wish: Wish) => allowsPress(wish) && openWish(wish.id), [allowsPress]);
  const onCellMenu = useCallback(
    (wish: Wish) => allowsPress(wish) && onMenu(wish),
    [allowsPress, onMenu]
  );

  const draw = (index: number, slot: number): ReactElement[] => {
    const row = rows[index] as WishOrDivider;
    const top = cellTop(grid, index);
    if ('divider' in row) {
      const side = spacing.md + (size.look === 'row' ? size.margin : 0);
      const onUnfold = (unfolding: boolean): void => {
        setUnfolded(unfolding);
        if (unfolding) anchor.reveal(index, !still);
      };
      return [
        <View
          key={row.id}
          style={[styles.divider, { top, left: side, right: side, height: size.dividerHeight }]}
        >
          <DividerRow divider={row} onUnfold={onUnfold} />
        </View>,
      ];
    }
    const left = size.margin + cellColumn(grid, index) * (size.width + size.gap);
    const dropped = hasDropped(row, histories);
    const cell = (
      <WishCell
        key={slot}
        wish={row}
        today={today}
        // A cell shows the signal that it was filtered by.
        signal={
          mostPressingSignal(row, today, dropped, filters.signals) ??
          mostPressingSignal(row, today, dropped)
        }
        alternatives={
          row.alternativeGroup === null
            ? 0
            : (alternativeGroups(wishes).get(row.alternativeGroup)?.length ?? 0)
        }
        sortedDate={SORTED_DATES[order.sort]}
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
    return [cell, <SwipeActions key="swipe" wish={row} swipe={swipe} over={over} />];
  };

  return (
    <ScrollView
      ref={scroller}
      {...anchor.scrollProps}
      testID="wishes"
      // A browser would also drop the keyboard when a search scrolls the view to its top.
      keyboardDismissMode={IN_BROWSER ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { minHeight: anchor.leastHeight }]}
    >
      <View onLayout={anchor.onHeaderLayout} style={size.look === 'row' && styles.overRows}>
        {header}
      </View>
      {rows.length === 0 && <NothingShown view={view} />}
      <GestureDetector gesture={swipe.gesture} touchAction="auto">
        <View collapsable={false} style={{ height: grid.height }}>
          <RecycledCells rows={rows} drawn={anchor.drawn} draw={draw} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise follow a cell that is being reused.
  scroller: Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle, default: {} }),
  content: {
    flexGrow: 1,
    paddingBottom: spacing.md,
    // Leaves sideways drags to the swipe. Set by the gesture, it would restyle every cell with it.
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle }),
  },
  overRows: column,
  divider: { position: 'absolute', justifyContent: 'center' },
});
