import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { openView } from '@/services/navigation';
import { BudgetMeter, spendingAccessibilityLabel } from '@/components/planner/BudgetMeter';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countWishes } from '@/domain/text/text';
import type { Wishlist } from '@/domain/types';
import { useSpending } from '@/hooks/library/useSpending';
import { deviceLocale } from '@/services/device/locale';
import { centered, outline, radius, row, sizes, spacing, type } from '@/theme';
import type { ListStep } from '@/components/lists/ListMenu';
import { ListTag } from '@/components/lists/ListTag';

const SPOKEN_ACTIONS = [
  { name: 'rename', label: 'Rename or set budget' },
  { name: 'delete', label: 'Delete' },
];

interface Props {
  list: Wishlist;
  /** Null while the wishes load. */
  count: number | null;
  imagePath: string | null;
  /** The card's width, in points of unscaled text. */
  cardWidth: number;
  onMenu: (list: Wishlist, firstStep: ListStep) => void;
}

/** The approximate width of a letter, as a share of the font size. */
const LETTER_WIDTH = 0.5;

/** A name with a long word is set smaller. A word too long even so is broken. */
function sizeToFit({ name, tag }: Wishlist, cardWidth: number): TextStyle | undefined {
  const longest = Math.max(...name.split(/[\s-]/).map(({ length }) => length));
  const line = cardWidth - 2 * spacing.sm - (tag === null ? 0 : spacing.lg);
  const fontSize = line / (longest * LETTER_WIDTH);
  return fontSize < type.strong.fontSize
    ? { fontSize: Math.max(fontSize, type.caption.fontSize) }
    : undefined;
}

/** The name is never cut: two lists may differ only in their last word. */
export const ListCard = memo(function ListCard(props: Props): ReactElement {
  const { list, count, imagePath, cardWidth, onMenu } = props;
  const countText = count === null ? '…' : countWishes(count, deviceLocale());
  const spending = useSpending(list);
  return (
    <>
      <CaptionedCard
        name={list.name}
        imagePath={imagePath}
        aria-label={[list.name, countText, spending && spendingAccessibilityLabel(spending)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => openView(list.id)}
        onLongPress={() => onMenu(list, 'menu')}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMenu(list, nativeEvent.actionName as ListStep)
        }
      >
        <View style={styles.title}>
          <ListTag tag={list.tag} />
          <Text variant="strong" style={[styles.name, sizeToFit(list, cardWidth)]}>
            {list.name}
          </Text>
        </View>
        <View style={styles.facts}>
          <Text variant="small" quiet>
            {countText}
          </Text>
          {spending && <BudgetMeter spending={spending} />}
        </View>
      </CaptionedCard>
      <Touchable
        aria-label={`Options for ${list.name}`}
        onPress={() => onMenu(list, 'menu')}
        style={styles.options}
      >
        <Icon name="ellipsis-horizontal" size={sizes.smallIcon} />
      </Touchable>
    </>
  );
});

export function NewListCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable shrinks aria-label="New list" onPress={onPress} style={styles.newCard}>
      <Icon name="add" size={spacing.xxl} />
      <Text variant="strong">New list</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { ...row, alignItems: 'flex-start', gap: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
  facts: { gap: spacing.xs, paddingTop: spacing.xs, paddingEnd: spacing.lg },
  options: { ...centered, position: 'absolute', end: spacing.sm, bottom: spacing.xs },
  newCard: {
    ...outline,
    ...centered,
    flexGrow: 1,
    minHeight: sizes.tile,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
