import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { Spending } from '@/domain/planning/budget';
import { describeUncountedPurchases, describeSpending } from '@/domain/planning/budgetText';
import { deviceLocale } from '@/services/device/locale';
import { colors, row, sizes, spacing, tones } from '@/theme';

/** What the meter shows, for the spoken name of the control that holds it. */
export function spendingAccessibilityLabel(spending: Spending): string {
  const { spent, wanted, left, shortfall } = describeSpending(spending, deviceLocale());
  const leftOut = describeUncountedPurchases(spending, deviceLocale());
  return [spent, wanted, left, shortfall, leftOut].filter(Boolean).join(', ');
}

interface Props {
  spending: Spending;
  /** Shows larger text and a chevron, where a tap opens "What fits". */
  opens?: boolean;
}

/** What is spent and what is wanted, on a bar that stands for the whole budget. */
export function BudgetMeter({ spending, opens }: Props): ReactElement {
  const variant = opens ? 'small' : 'caption';
  const { spent, wanted, left, shortfall } = describeSpending(spending, deviceLocale());
  const warnings = [shortfall, describeUncountedPurchases(spending, deviceLocale())].filter(
    Boolean
  );
  const color = spending.left < 0 ? tones.red.text : colors.ink;
  const budget = spending.budget.amount;
  return (
    <View style={styles.meter}>
      <Meter
        share={spending.spent / budget}
        plannedShare={(spending.spent + spending.wanted) / budget}
        color={color}
      />
      <View style={styles.amounts}>
        <Text variant={variant} quiet>
          {spent}
        </Text>
        {wanted !== null && (
          <Text variant={variant} style={styles.wanted}>
            {wanted}
          </Text>
        )}
        <View style={[styles.left, opens && styles.atEnd]}>
          <Text variant={variant} style={[styles.amount, { color }]}>
            {left}
          </Text>
          {opens && <Icon name="chevron-forward" size={sizes.smallIcon} />}
        </View>
      </View>
      {warnings.map((warning) => (
        <Text key={warning} variant="caption" style={styles.warning}>
          {warning}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  amounts: { ...row, flexWrap: 'wrap', columnGap: spacing.sm },
  wanted: { color: tones.blue.text },
  left: { ...row, flexShrink: 1, gap: spacing.xs },
  atEnd: { marginStart: 'auto' },
  amount: { flexShrink: 1 },
  warning: { color: tones.amber.text },
});
