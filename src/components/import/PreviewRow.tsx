import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import type { ReadWish } from '@/domain/import/types';
import { shopOf } from '@/domain/links';
import { formatMoney } from '@/domain/money';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { deviceLocale } from '@/services/device/locale';
import { colors, tones } from '@/theme';

interface Props {
  wish: ReadWish;
  /** For a price that names none. */
  currency: string;
  /** Its link is already saved. */
  saved: boolean;
  ticked: boolean;
  onTick: (keys: number[], ticked: boolean) => void;
}

export const PreviewRow = memo(function PreviewRow(props: Props): ReactElement {
  const { wish, currency, saved, ticked, onTick } = props;
  const { name, price, url, status, priority, brand, size, color, category } = wish.fields;
  const facts = [
    price !== null && formatMoney(price, wish.fields.currency ?? currency, deviceLocale()),
    url !== null && shopOf(url),
    status !== 'wanted' && STATUS_NAMES[status],
    priority !== 2 && `${PRIORITY_NAMES[priority]} priority`,
    brand,
    size,
    color,
    category,
  ].filter(Boolean);
  const warnings = [...(saved ? ['This link is already saved'] : []), ...new Set(wish.remarks)];
  return (
    <View style={styles.divided}>
      <TickRow
        label={[name, ...facts, ...warnings].join(', ')}
        ticked={ticked}
        onToggle={() => onTick([wish.key], !ticked)}
      >
        <Text numberOfLines={2}>{name}</Text>
        {facts.length > 0 && (
          <Text variant="small" quiet numberOfLines={2}>
            {facts.join(' · ')}
          </Text>
        )}
        {warnings.map((warning) => (
          <Text key={warning} variant="small" style={styles.warning}>
            {warning}
          </Text>
        ))}
      </TickRow>
    </View>
  );
});

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  warning: { color: tones.amber.text },
});
