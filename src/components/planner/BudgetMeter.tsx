import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { describeSpending, type Spending } from '@/domain/budget';
import { deviceLocale } from '@/services/device/locale';
import { colors, row, spacing, tones } from '@/theme';

/** What the meter shows, for the spoken name of the control that holds it. */
export function spokenSpending(spending: Spending): string {
  return describeSpending(spending, deviceLocale()).join(', ');
}

interface Props {
  spending: Spending;
  variant?: 'caption' | 'small';
}

/** Spent and left, on a plain bar. */
export function BudgetMeter({ spending, variant = 'caption' }: Props): ReactElement {
  const [spent, left] = describeSpending(spending, deviceLocale());
  const color = spending.left < 0 ? tones.red.text : colors.ink;
  return (
    <View style={styles.meter}>
      <Meter share={spending.spent / spending.budget.amount} color={color} />
      <View style={styles.words}>
        <Text variant={variant} quiet>
          {spent}
        </Text>
        <Text variant={variant} style={{ color }}>
          {left}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  words: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
