import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { describeLeftOut, describeSpending, type Spending } from '@/domain/planning/budget';
import { deviceLocale } from '@/services/device/locale';
import { colors, row, sizes, spacing, tones } from '@/theme';

/** What the meter shows, for the spoken name of the control that holds it. */
export function spokenSpending(spending: Spending): string {
  const locale = deviceLocale();
  return describeSpending(spending, locale)
    .concat(describeLeftOut(spending, locale) ?? [])
    .join(', ');
}

interface Props {
  spending: Spending;
  /** In a view, where it is larger and leads to what fits. */
  opens?: boolean;
}

/** Spent and left, on a plain bar. */
export function BudgetMeter({ spending, opens }: Props): ReactElement {
  const variant = opens ? 'small' : 'caption';
  const [spent, left] = describeSpending(spending, deviceLocale());
  const leftOut = describeLeftOut(spending, deviceLocale());
  const color = spending.left < 0 ? tones.red.text : colors.ink;
  return (
    <View style={styles.meter}>
      <Meter share={spending.spent / spending.budget.amount} color={color} />
      <View style={styles.words}>
        <Text variant={variant} quiet>
          {spent}
        </Text>
        <View style={styles.left}>
          <Text variant={variant} style={[styles.amount, { color }]}>
            {left}
          </Text>
          {opens && <Icon name="chevron-forward" size={sizes.smallIcon} />}
        </View>
      </View>
      {leftOut !== null && (
        <Text variant="caption" style={styles.leftOut}>
          {leftOut}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  left: { ...row, flexShrink: 1, gap: spacing.xs },
  amount: { flexShrink: 1 },
  leftOut: { color: tones.amber.text },
  words: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
