import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatTotal, sumCosts } from '@/domain/planning/totals';
import { spacing } from '@/theme';
import type { ImportPreview } from './useImportPreview';

/** The ticked rows' prices times their quantities, whatever their status. A wrong reading shows here. */
export function TickedSum({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { ticked, choices, currency: unsigned } = preview;
  const sum = useMemo(
    () =>
      sumCosts(
        ticked.map(({ fields: { price, quantity, currency } }) => ({
          price,
          quantity,
          currency: currency ?? unsigned,
          status: 'wanted',
          paid: null,
        }))
      ),
    [ticked, unsigned]
  );
  if (sum.length === 0) return null;
  return (
    <Text variant="small" quiet numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.sum}>
      Ticked prices add up to {formatTotal(sum, choices.locale)}
    </Text>
  );
}

const styles = StyleSheet.create({ sum: { textAlign: 'center', marginBottom: spacing.xs } });
