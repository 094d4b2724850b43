import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Meter } from '@/components/ui/Meter';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import { getPriceHistory, isComparable, isForOtherVariant } from '@/domain/prices/priceHistory';
import type { PricePoint, Wish } from '@/domain/types';
import { usePriceHistories } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { removePricePoint } from '@/stores/actions/priceActions';
import { colors, row, sizes, spacing, tones } from '@/theme';

const FIRST_SHOWN = 5;

/** The wish's prices, newest first. Hidden while there is only the current one. */
export function PriceHistoryCard({ wish }: { wish: Wish }): ReactElement | null {
  const { id, price, priceComfort, currency } = wish;
  const points = getPriceHistory(wish, usePriceHistories().get(id));
  const [showAll, setShowAll] = useState(false);
  if (points.length < (price === null ? 1 : 2)) return null;

  const format = (amount: number): string => formatMoney(amount, currency, deviceLocale());
  const comparable = points.flatMap((point) => (isComparable(point, wish) ? point.price : []));
  const highest = Math.max(priceComfort ?? 0, ...comparable);
  const current = price === null ? -1 : points.length - 1;
  const shown = [...points.entries()].reverse().slice(0, showAll ? undefined : FIRST_SHOWN);
  return (
    <RowGroup caption="Price history">
      {comparable.length > 0 && (
        <Row label="Lowest price seen" value={format(Math.min(...comparable))} />
      )}
      {shown.map(([at, point]) => (
        <PointLine
          key={at}
          wish={wish}
          point={point}
          highest={highest}
          onRemove={at === current ? undefined : () => removePricePoint(id, at, point)}
        />
      ))}
      {shown.length < points.length && (
        <Row
          icon="chevron-down"
          label={`Show all ${points.length} prices`}
          onPress={() => setShowAll(true)}
        />
      )}
      {priceComfort !== null && comparable.length > 0 && (
        <Text variant="caption" quiet style={styles.legend}>
          {`The mark is your comfort, ${format(priceComfort)}.`}
        </Text>
      )}
    </RowGroup>
  );
}

interface PointProps {
  wish: Wish;
  point: PricePoint;
  /** The amount that a full bar stands for. */
  highest: number;
  onRemove?: () => void;
}

/** A price that cannot be compared with the wish's gets no bar. */
function PointLine({ wish, point, highest, onRemove }: PointProps): ReactElement {
  const comfort = wish.priceComfort;
  const day = formatDay(point.day, deviceLocale());
  const price = formatMoney(point.price, point.currency, deviceLocale());
  const variant = isForOtherVariant(point, wish) && (point.variant || 'No size or colour');
  const color =
    comfort === null ? colors.faint : tones[point.price > comfort ? 'amber' : 'green'].dot;
  return (
    <View style={styles.line}>
      <View accessible style={styles.point}>
        <View style={styles.words}>
          <Text variant="small" quiet>
            {variant ? `${day} · ${variant}` : day}
          </Text>
          <Text variant="small">{price}</Text>
        </View>
        {isComparable(point, wish) && (
          <Meter
            share={point.price / highest}
            mark={comfort === null ? undefined : comfort / highest}
            color={color}
          />
        )}
      </View>
      <View style={styles.remove}>
        {onRemove && (
          <IconButton icon="close" label={`Remove ${price} of ${day}`} onPress={onRemove} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.xs, minHeight: sizes.field + spacing.xs, paddingStart: spacing.md },
  point: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  words: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  remove: { width: sizes.touch },
  legend: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
