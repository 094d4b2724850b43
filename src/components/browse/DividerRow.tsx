import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeMonth } from '@/domain/browse/captions';
import type { Divider } from '@/domain/browse/sections';
import { formatTotal, sumCosts } from '@/domain/planning/totals';
import { deviceLocale } from '@/services/device/locale';
import { colors, radius, row, sizes, spacing } from '@/theme';
import { FACT_SCALE } from './cellSize';

interface Props {
  divider: Divider;
  onUnfold: (unfolded: boolean) => void;
}

export const DividerRow = memo(function DividerRow({ divider, onUnfold }: Props): ReactElement {
  if (divider.divider === 'heading') return <Caption>{divider.text}</Caption>;
  if (divider.divider === 'month') {
    const locale = deviceLocale();
    return (
      <View testID="month" style={styles.month}>
        <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.2}>
          {describeMonth(divider.firstDay, locale)}
        </Text>
        <Text variant="small" numberOfLines={3} maxFontSizeMultiplier={1.1} style={styles.paid}>
          {formatTotal(sumCosts(divider.purchases), locale)}
        </Text>
      </View>
    );
  }
  const unfolded = divider.divider === 'unfolded';
  return (
    <Touchable
      aria-label={divider.text}
      aria-expanded={unfolded}
      onPress={() => onUnfold(!unfolded)}
      style={styles.fold}
    >
      <Text
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={FACT_SCALE}
        style={styles.words}
      >
        {divider.text}
      </Text>
      <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  month: { ...row, gap: spacing.md },
  paid: { flex: 1, textAlign: 'right' },
  fold: {
    ...row,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.wash,
  },
  words: { flex: 1 },
});
