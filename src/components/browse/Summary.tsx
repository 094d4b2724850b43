import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { countWishes } from '@/domain/text';
import type { Browsing } from '@/hooks/useBrowse';
import { deviceLocale } from '@/services/device/locale';
import { spacing } from '@/theme';

export function Summary({
  view: { counts, toBuy, mixedCurrencies, query },
}: {
  view: Browsing;
}): ReactElement {
  const locale = deviceLocale();
  const count = countWishes(counts[query.tab], locale);
  const totals = toBuy.map(({ amount, currency }) =>
    formatMoney(amount, currency, locale).replace(/ /g, '\u00a0')
  );
  return (
    <View style={styles.summary}>
      <Text variant="caption" quiet>
        {totals.length > 0 ? `${count} · ${totals.join(' + ')} to buy` : count}
      </Text>
      {query.order.sort === 'price' && mixedCurrencies && (
        <Text variant="caption">Sorted by amount. Currencies are not converted.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
