import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { statusesShown } from '@/domain/browse/pipeline';
import { formatTotal } from '@/domain/totals';
import { isActive, STATUS_NAMES } from '@/domain/status';
import { STATUSES } from '@/domain/types';
import type { Browsing } from '@/hooks/useBrowse';
import { deviceLocale } from '@/services/device/locale';
import { spacing } from '@/theme';

const TOTAL_NAMES = { ...STATUS_NAMES, purchased: 'Paid' };

/** What the wishes shown add up to, a status at a time. All counts only those still to buy. */
export function Totals({ view: { totals, query } }: { view: Browsing }): ReactElement | null {
  const chosen = statusesShown(query);
  const shown = STATUSES.filter((status) => chosen.length === 0 || chosen.includes(status));
  const summed = shown.filter(
    (status) => totals[status].length > 0 && (chosen.length > 0 || isActive(status))
  );
  const currencies = new Set(shown.flatMap((one) => totals[one].map(({ currency }) => currency)));
  const unconverted = query.order.sort === 'price' && currencies.size > 1;
  if (summed.length === 0 && !unconverted) return null;
  return (
    <View style={styles.totals}>
      {summed.map((status) => (
        <View accessible key={status} testID={`total-${status}`} style={styles.total}>
          <Text variant="caption" quiet>
            {TOTAL_NAMES[status]}
          </Text>
          <Text variant="strong" maxFontSizeMultiplier={1.4}>
            {formatTotal(totals[status], deviceLocale(), '\n')}
          </Text>
        </View>
      ))}
      {unconverted && (
        <Text variant="caption" quiet style={styles.note}>
          Sorted by amount. Currencies are not converted.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: spacing.sm,
  },
  total: { minWidth: '50%', paddingHorizontal: spacing.sm },
  note: { width: '100%', paddingHorizontal: spacing.sm },
});
