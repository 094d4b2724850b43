import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { isActive } from '@/domain/wish/status';
import { formatTotal, hasMixedCurrencies, TOTAL_NAMES } from '@/domain/planning/totals';
import { STATUSES, type Wish } from '@/domain/types';
import type { Browsing } from './useBrowse';
import { deviceLocale } from '@/services/device/locale';
import { spacing } from '@/theme';
import { useCompact } from './cellSize';

interface Props {
  totals: Browsing['totals'];
  /** Whether the tab or the filters name the statuses. If not, only those still to buy count. */
  narrowed: boolean;
}

/** What the wishes shown add up to, a status at a time. */
export const Totals = memo(function Totals({ totals, narrowed }: Props): ReactElement | null {
  const brief = useCompact();
  const summed = STATUSES.filter(
    (status) => totals[status].length > 0 && (narrowed || isActive(status))
  );
  if (summed.length === 0) return null;
  return (
    <View style={styles.totals}>
      {summed.map((status) => (
        <View
          accessible
          key={status}
          testID={`total-${status}`}
          style={[styles.total, brief && styles.brief]}
        >
          <Text variant="caption" quiet>
            {TOTAL_NAMES[status]}
          </Text>
          <Text variant={brief ? 'label' : 'strong'} maxFontSizeMultiplier={1.4} style={styles.sum}>
            {formatTotal(totals[status], deviceLocale(), brief ? ' ' : '\n')}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** For a view that is sorted by price. It looks at every wish shown, also those that no total counts. */
export function CurrencyNote({ wishes }: { wishes: readonly Wish[] }): ReactElement | null {
  const mixed = useMemo(() => hasMixedCurrencies(wishes), [wishes]);
  if (!mixed) return null;
  return (
    <Text variant="caption" quiet style={styles.note}>
      Sorted by amount. Currencies are not converted.
    </Text>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: spacing.sm,
  },
  total: { minWidth: '50%', maxWidth: '100%', paddingHorizontal: spacing.sm },
  brief: { flexDirection: 'row', alignItems: 'baseline', minWidth: 0, gap: spacing.xs },
  sum: { flexShrink: 1 },
  note: { paddingHorizontal: spacing.md },
});
