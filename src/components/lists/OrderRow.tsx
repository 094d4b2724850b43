import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { centered, colors, outline, radius, row, sizes, spacing } from '@/theme';

export const ORDER_ROW_HEIGHT = sizes.field + spacing.sm;

export interface OrderRowProps<Item> {
  item: Item;
  chosen: boolean;
  getLabel: (item: Item) => string;
  /** Renders the picture or tag before the name. */
  renderLeading: (item: Item) => ReactNode;
  onChoose: (id: string) => void;
  /** Each is given the finger's vertical position on the screen. */
  onGrab: (pageY: number) => void;
  onDrag: (pageY: number) => void;
  onDrop: () => void;
}

type ChoiceProps<Item> = Omit<OrderRowProps<Item>, 'onGrab' | 'onDrag' | 'onDrop'>;

const Choice = memo(function Choice<Item extends { id: string }>(
  props: ChoiceProps<Item>
): ReactElement {
  const { item, chosen, getLabel, renderLeading, onChoose } = props;
  const name = getLabel(item);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={name}
      onPress={() => onChoose(item.id)}
      style={styles.item}
    >
      {renderLeading(item)}
      <Text numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}) as <Item extends { id: string }>(props: ChoiceProps<Item>) => ReactElement;

export function OrderRow<Item extends { id: string }>(props: OrderRowProps<Item>): ReactElement {
  const { onGrab, onDrag, onDrop, ...choice } = props;
  const { item, chosen, getLabel } = choice;
  return (
    <View style={[styles.row, chosen && styles.chosen]}>
      <Choice {...choice} />
      <View
        aria-hidden
        testID={`handle of ${getLabel(item)}`}
        style={styles.handle}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({ nativeEvent: { pageY } }) => {
          onGrab(pageY);
          // On Android, this keeps the scroll view from taking the touch.
          return true;
        }}
        onResponderMove={({ nativeEvent: { pageY } }) => onDrag(pageY)}
        onResponderRelease={onDrop}
        onResponderTerminate={onDrop}
      >
        <Icon name="reorder-three-outline" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...row,
    ...outline,
    height: ORDER_ROW_HEIGHT,
    borderColor: colors.clear,
    borderRadius: radius.md,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
  item: { ...row, flex: 1, alignSelf: 'stretch', gap: spacing.sm, paddingStart: spacing.sm },
  name: { flex: 1 },
  handle: {
    ...centered,
    alignSelf: 'stretch',
    width: ORDER_ROW_HEIGHT,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle }),
  },
});
