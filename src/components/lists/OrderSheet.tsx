import { useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { BarButton } from '@/components/ui/BarButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Side } from '@/domain/browse/myOrder';
import { movedTo } from '@/domain/library/lists';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { row } from '@/theme';
import { ORDER_ROW_HEIGHT, OrderRow, type OrderRowProps } from './OrderRow';

/** As many as fit on a small phone. */
const MOST_UNSCROLLED = 6;
const ROWS_ABOVE_CHOSEN = 3;

/** `moved` has passed `other` last, and stands on that `side` of it in the new `order`. */
interface Move<Item> {
  order: readonly Item[];
  moved: Item;
  side: Side;
  other: Item;
}

interface Props<Item> extends Pick<OrderRowProps<Item>, 'getLabel' | 'leadingOf'> {
  title: string;
  noun: string;
  /** In their stored order. */
  items: readonly Item[];
  /** The one that the arrows move at first. */
  firstId: string;
  store: (move: Move<Item>) => Promise<unknown>;
  onClose: () => void;
}

/** Puts lists or wishes in order. Each move is stored as it is made. */
export function OrderSheet<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, noun, items, onClose } = props;
  return (
    <Sheet unscrolled tall={items.length > MOST_UNSCROLLED} title={title} onClose={onClose}>
      <Text variant="small" quiet>
        {`Drag a ${noun} by its handle, or choose one and use the arrows.`}
      </Text>
      <Order {...props} />
    </Sheet>
  );
}

const layoutAt = (_items: unknown, index: number) => ({
  index,
  length: ORDER_ROW_HEIGHT,
  offset: index * ORDER_ROW_HEIGHT,
});

/** An item moves by its handle, or by arrows that stay under the finger while it travels. */
function Order<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { noun, items: stored, firstId, getLabel, leadingOf, store } = props;
  const [unstored, setUnstored] = useState<readonly Item[] | null>(null);
  const [chosenId, setChosenId] = useState(firstId);
  const [drag, setDrag] = useState<{ from: number; pageY: number } | null>(null);
  const scroller = useRef<FlatList<Item>>(null);
  const items = unstored ?? stored;
  const at = items.findIndex(({ id }) => id === chosenId);
  const rowsPerScreen = Math.ceil(useWindowDimensions().height / ORDER_ROW_HEIGHT);
  // While `initialScrollIndex` is set, an unscrolled FlatList draws no row above it. So it is set
  // only for a list that is sure to scroll, and only until that list has scrolled.
  const [initialIndex, setInitialIndex] = useState(
    at < rowsPerScreen ? undefined : at - ROWS_ABOVE_CHOSEN
  );
  const chosen = items[at];
  useAnnouncement(unstored && chosen && `${getLabel(chosen)}, ${at + 1} of ${items.length}`);

  const scrollToRow = (index: number): void =>
    scroller.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  const keep = async (order: readonly Item[], from: number, to: number): Promise<void> => {
    const [moved, other] = [order[to], order[to + Math.sign(from - to)]];
    if (from !== to && moved && other)
      await showErrorOnFailure(store({ order, moved, side: to < from ? 'above' : 'below', other }));
    setUnstored((latest) => (latest === order ? null : latest));
  };
  const moveTo = (wanted: number): void => {
    const order = movedTo(items, at, wanted);
    if (order === items) return;
    const index = order.findIndex(({ id }) => id === chosenId);
    setUnstored(order);
    void keep(order, at, index);
    scrollToRow(index);
  };
  const onDrag = (pageY: number): void => {
    if (drag === null) return;
    const order = movedTo(
      items,
      at,
      drag.from + Math.round((pageY - drag.pageY) / ORDER_ROW_HEIGHT)
    );
    if (order !== items) setUnstored(order);
  };
  const onDrop = (): void => {
    setDrag(null);
    if (drag !== null) void keep(items, drag.from, at);
  };

  return (
    <>
      <FlatList
        ref={scroller}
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
        onLayout={() => initialIndex === undefined && at >= MOST_UNSCROLLED && scrollToRow(at)}
        getItemLayout={layoutAt}
        renderItem={({ item, index }) => (
          <OrderRow
            item={item}
            chosen={item.id === chosenId}
            getLabel={getLabel}
            leadingOf={leadingOf}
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
