import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { movedTo } from '@/domain/lists';
import type { Wishlist } from '@/domain/types';
import { useLists } from '@/hooks/useLibrary';
import { useSpoken } from '@/hooks/useSpoken';
import { reorderLists } from '@/stores/actions/listActions';
import { tellIfFails } from '@/stores/screen/messageStore';
import { centered, colors, outline, radius, row, sizes, spacing } from '@/theme';
import { ListTag } from './ListTag';

const ROW_HEIGHT = sizes.field + spacing.sm;
/** As many as fit on a small phone. */
const MOST_UNSCROLLED = 6;

interface Props {
  /** The list that the arrows move at first. */
  listId: string;
  onClose: () => void;
}

export function ReorderSheet({ listId, onClose }: Props): ReactElement {
  const scrolls = useLists().length > MOST_UNSCROLLED;
  return (
    <Sheet tall={scrolls} title="Reorder lists" onClose={onClose}>
      <Text variant="small" quiet>
        Drag a list by its handle, or choose one and use the arrows.
      </Text>
      <Order firstId={listId} scrolls={scrolls} />
    </Sheet>
  );
}

/** A list moves by its handle, or by arrows that stay under the finger while it travels. */
function Order({ firstId, scrolls }: { firstId: string; scrolls: boolean }): ReactElement {
  const stored = useLists();
  const [unstored, setUnstored] = useState<readonly Wishlist[] | null>(null);
  const [chosenId, setChosenId] = useState(firstId);
  const [drag, setDrag] = useState<{ from: number; pageY: number } | null>(null);
  const scroller = useRef<FlatList<Wishlist>>(null);
  const lists = unstored ?? stored;
  const at = lists.findIndex(({ id }) => id === chosenId);
  const [firstAt] = useState(at);
  useSpoken(unstored && `${lists[at]?.name}, ${at + 1} of ${lists.length}`);

  const store = async (order: readonly Wishlist[]): Promise<void> => {
    await tellIfFails(reorderLists(order.map(({ id }) => id)));
    setUnstored((latest) => (latest === order ? null : latest));
  };
  const moveTo = (to: number): void => {
    const order = movedTo(lists, at, to);
    if (order === lists) return;
    setUnstored(order);
    void store(order);
    const index = order.findIndex(({ id }) => id === chosenId);
    scroller.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const drop = (): void => {
    setDrag(null);
    if (lists !== stored) void store(lists);
  };

  return (
    <>
      <FlatList
        ref={scroller}
        role="radiogroup"
        aria-label="The list to move"
        data={lists}
        scrollEnabled={scrolls && drag === null}
        initialNumToRender={12}
        windowSize={3}
        initialScrollIndex={firstAt < MOST_UNSCROLLED ? undefined : firstAt - 3}
        getItemLayout={(_lists, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: index * ROW_HEIGHT,
        })}
        renderItem={({ item: { id, name, tag }, index }) => (
          <View style={[styles.row, id === chosenId && styles.chosen]}>
            <Touchable
              role="radio"
              aria-checked={id === chosenId}
              aria-label={name}
              onPress={() => setChosenId(id)}
              style={styles.list}
            >
              <ListTag tag={tag} />
              <Text numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
                {name}
              </Text>
            </Touchable>
            <View
              aria-hidden
              testID={`handle of ${name}`}
              style={styles.handle}
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={({ nativeEvent: { pageY } }) => {
                setChosenId(id);
                setDrag({ from: index, pageY });
                // On Android, this keeps the scroll view from taking the touch.
                return true;
              }}
              onResponderMove={({ nativeEvent: { pageY } }) => {
                if (drag === null) return;
                const to = drag.from + Math.round((pageY - drag.pageY) / ROW_HEIGHT);
                if (to !== at) setUnstored(movedTo(lists, at, to));
              }}
              onResponderRelease={drop}
              onResponderTerminate={drop}
            >
              <Icon name="reorder-three-outline" />
            </View>
          </View>
        )}
      />
      <View style={row}>
        <BarButton icon="push-outline" label="To top" onPress={() => moveTo(0)} />
        <BarButton repeats icon="arrow-up" label="Up" onPress={() => moveTo(at - 1)} />
        <BarButton repeats icon="arrow-down" label="Down" onPress={() => moveTo(at + 1)} />
        <BarButton icon="download-outline" label="To end" onPress={() => moveTo(lists.length)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...row,
    ...outline,
    height: ROW_HEIGHT,
    borderColor: colors.clear,
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
  list: { ...row, flex: 1, alignSelf: 'stretch', gap: spacing.sm, paddingStart: spacing.md },
  name: { flex: 1 },
  handle: {
    ...centered,
    alignSelf: 'stretch',
    width: ROW_HEIGHT,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle }),
  },
});
