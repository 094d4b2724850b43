import { useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { BarButton } from '@/components/ui/BarButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Side } from '@/domain/browse/myOrder';
import { moveItem } from '@/domain/library/lists';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { row } from '@/theme';
import { ORDER_ROW_HEIGHT, OrderRow, type OrderRowProps } from './OrderRow';

/** This many rows fit on a small phone. */
const MAX_ROWS_WITHOUT_SCROLL = 6;
const ROWS_ABOVE_CHOSEN = 3;

/** In the new `order`, `moved` is right beside `other`, on that `side` of it. */
interface Move<Item> {
  order: readonly Item[];
  moved: Item;
  side: Side;
  other: Item;
}

interface Props<Item> extends Pick<OrderRowProps<Item>, 'getLabel' | 'renderLeading'> {
  title: string;
  noun: string;
  /** In their stored order. */
  items: readonly Item[];
  /** The item that is selected when the sheet opens. */
  initialId: string;
  onMove: (move: Move<Item>) => Promise<unknown>;
  onClose: () => void;
}

/** Puts lists or wishes in order. Each move is stored as it is made. */
export function OrderSheet<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, noun, items, onClose } = props;
  return (
    <Sheet unscrolled tall={items.length > MAX_ROWS_WITHOUT_SCROLL} title={title} onClose={onClose}>
      <Text variant="small" quiet>
        {`Drag a ${noun} by its handle, or choose one and use the arrows.`}
      </Text>
      <ReorderableList {...props} />
    </Sheet>
  );
}

const getItemLayout = (_items: unknown, index: number) => ({
  index,
  length: ORDER_ROW_HEIGHT,
  offset: index * ORDER_ROW_HEIGHT,
});

/** An item is dragged by its handle, or moved by the buttons under the list. */
function ReorderableList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { noun, items: stored, initialId, getLabel, renderLeading, onMove } = props;
  const [optimisticItems, setOptimisticItems] = useState<readonly Item[] | null>(null);
  const [chosenId, setChosenId] = useState(initialId);
  const [drag, setDrag] = useState<{ from: number; pageY: number } | null>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const items = optimisticItems ?? stored;
  const at = items.findIndex(({ id }) => id === chosenId);
  const rowsPerScreen = Math.ceil(useWindowDimensions().height / ORDER_ROW_HEIGHT);
  // While `initialScrollIndex` is set, an unscrolled FlatList draws no row above it. So it is set
  // only for a list that is sure to scroll, and only until that list has scrolled.
  const [initialIndex, setInitialIndex] = useState(
    at < rowsPerScreen ? undefined : at - ROWS_ABOVE_CHOSEN
  );
  const chosen = items[at];
  useAnnouncement(optimisticItems && chosen && `${getLabel(chosen)}, ${at + 1} of ${items.length}`);

  const scrollToRow = (index: number): void =>
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  const saveMove = async (order: readonly Item[], from: number, to: number): Promise<void> => {
    const [moved, other] = [order[to], order[to + Math.sign(from - to)]];
    if (from !== to && moved && other)
      await showErrorOnFailure(
        onMove({ order, moved, side: to < from ? 'above' : 'below', other })
      );
    setOptimisticItems((latest) => (latest === order ? null : latest));
  };
  const moveTo = (wanted: number): void => {
    const order = moveItem(items, at, wanted);
    if (order === items) return;
    const index = order.findIndex(({ id }) => id === chosenId);
    setOptimisticItems(order);
    void saveMove(order, at, index);
    scrollToRow(index);
  };
  const onDrag = (pageY: number): void => {
    if (drag === null) return;
    const order = moveItem(
      items,
      at,
      drag.from + Math.round((pageY - drag.pageY) / ORDER_ROW_HEIGHT)
    );
    if (order !== items) setOptimisticItems(order);
  };
  const onDrop = (): void => {
    setDrag(null);
    if (drag !== null) void saveMove(items, drag.from, at);
  };

  return (
    <>
      <FlatList
        ref={listRef}
        role="radiogroup"
        aria-label={`The ${noun} to move`}
        data={items}
        // iOS lets a scroll view follow a finger that is dragging something inside it.
        scrollEnabled={drag === null}
        alwaysBounceVertical={false}
        initialNumToRender={12}
        windowSize={3}
        initialScrollIndex={initialIndex}
        onScroll={() => setInitialIndex(undefined)}
        onLayout={() =>
          initialIndex === undefined && at >= MAX_ROWS_WITHOUT_SCROLL && scrollToRow(at)
        }
        getItemLayout={getItemLayout}
        renderItem={({ item, index }) => (
          <OrderRow
            item={item}
            chosen={item.id === chosenId}
            getLabel={getLabel}
            renderLeading={renderLeading}
            onChoose={setChosenId}
            onGrab={(pageY) => {
              setChosenId(item.id);
              setDrag({ from: index, pageY });
            }}
            onDrag={onDrag}
            onDrop={onDrop}
          />
        )}
      />
      <View style={row}>
        <BarButton icon="push-outline" label="To top" onPress={() => moveTo(0)} />
        <BarButton repeats icon="arrow-up" label="Up" onPress={() => moveTo(at - 1)} />
        <BarButton repeats icon="arrow-down" label="Down" onPress={() => moveTo(at + 1)} />
        <BarButton icon="download-outline" label="To end" onPress={() => moveTo(items.length)} />
      </View>
    </>
  );
}
