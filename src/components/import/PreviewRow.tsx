import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/domain/dates/dates';
import type { ReadRow } from '@/domain/import/types';
import { shopHost } from '@/domain/links/links';
import { formatMoney } from '@/domain/money/money';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/wish/status';
import { singleLine } from '@/domain/text/text';
import { deviceLocale } from '@/services/device/locale';
import { colors, row as inRow, sizes, spacing, tones } from '@/theme';

interface Props {
  row: ReadRow;
  /** For a price that names none. */
  currency: string;
  ticked: boolean;
  onTick: (rows: ReadRow[], ticked: boolean) => void;
  onCorrect: (row: ReadRow) => void;
}

export const PreviewRow = memo(function PreviewRow(props: Props): ReactElement {
  const { row, currency, ticked, onTick, onCorrect } = props;
  const { name, price, quantity, url, status, priority, brand, size, color, category, notes } =
    row.fields;
  const { priceComfort, paid, targetDate, decisionDate } = row.fields;
  const locale = deviceLocale();
  const money = (amount: number, own?: string | null): string =>
    formatMoney(amount, own ?? row.fields.currency ?? currency, locale);
  const facts = [
    !ticked && row.reason,
    price !== null && money(price),
    quantity > 1 && `Quantity ${quantity}`,
    url !== null && shopHost(url),
    status !== 'wanted' && STATUS_NAMES[status],
    paid !== null && paid !== 'price' && `Paid ${money(paid.amount, paid.currency)}`,
    priceComfort !== null && `Comfort ${money(priceComfort)}`,
    targetDate !== null && `Target ${formatDay(targetDate, locale)}`,
    decisionDate !== null && `Decide by ${formatDay(decisionDate, locale)}`,
    priority !== 2 && `${PRIORITY_NAMES[priority]} priority`,
    ...[brand, size, color, category, ...(notes?.slice(0, 120).split('\n').map(singleLine) ?? [])],
  ].filter(Boolean);
  const remarks = ticked ? [...new Set(row.remarks.map(({ text }) => text))] : [];
  const label = [name, ...facts, ...remarks].join(', ');
  return (
    <View style={styles.row}>
      <TickRow label={label} ticked={ticked} onToggle={() => onTick([row], !ticked)} />
      <Touchable aria-label={`Correct ${label}`} onPress={() => onCorrect(row)} style={styles.rest}>
        <View style={styles.words}>
          <Text quiet={!ticked} numberOfLines={2}>
            {name}
          </Text>
          {facts.length > 0 && (
            <Text variant="small" quiet numberOfLines={2}>
              {facts.join(' · ')}
            </Text>
          )}
          {remarks.map((remark) => (
            <Text key={remark} variant="small" style={styles.remark}>
              {remark}
            </Text>
          ))}
        </View>
        <Icon name="create-outline" size={sizes.smallIcon} color={colors.quiet} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  rest: { ...inRow, flex: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  words: { flex: 1 },
  remark: { color: tones.amber.text },
});
