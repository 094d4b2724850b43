import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OVERDUE } from '@/domain/dates';
import { PRIORITY_NAMES } from '@/domain/status';
import { colors, outline, radius, row, sizes, spacing, tones } from '@/theme';
import { cellBehaviour, dueText, priceText, scoreText, type CellProps } from './cell';
import { SwipeActions } from './SwipeActions';

export const WishRow = memo(function WishRow(props: CellProps): ReactElement {
  const { wish, today } = props;
  const priority = PRIORITY_NAMES[wish.priority];
  const score = scoreText(wish, today);
  const due = dueText(wish, today);
  return (
    <SwipeActions wish={wish}>
      {(open) => (
        <Touchable
          testID="wish-row"
          style={styles.row}
          {...cellBehaviour(props, [priority, score, due])}
          {...(open && { onPress: undefined, onLongPress: undefined })}
        >
          <Picture small name={wish.name} imagePath={wish.imagePath} style={styles.thumbnail} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {wish.name}
            </Text>
            <View style={styles.line}>
              <Text variant="small" quiet={wish.price === null} style={styles.wide}>
                {priceText(wish)}
              </Text>
              <StatusBadge status={wish.status} />
            </View>
            <View style={styles.line}>
              <Text variant="caption" quiet style={styles.priority}>
                {priority}
              </Text>
              <Text variant="caption" quiet style={styles.wide}>
                {score}
              </Text>
              <Text variant="caption" quiet style={due === OVERDUE && styles.overdue}>
                {due}
              </Text>
            </View>
          </View>
        </Touchable>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: {
    ...row,
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  thumbnail: {
    ...outline,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: spacing.xs },
  line: { ...row, flexWrap: 'wrap', columnGap: spacing.xs },
  wide: { flexGrow: 1, flexShrink: 1 },
  priority: { minWidth: '28%' },
  overdue: { color: tones.red.text },
});
