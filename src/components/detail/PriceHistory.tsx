import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { lowestSeen } from '@/domain/priceCheck';
import { priceHistoryOf } from '@/domain/priceHistory';
import type { PricePoint, Wish } from '@/domain/types';
import { usePriceHistories } from '@/hooks/useLibrary';
import { deviceLocale } from '@/services/device/locale';

const FIRST_SHOWN = 5;

const priceOf = ({ price, currency }: PricePoint): string =>
  formatMoney(price, currency, deviceLocale());

/** Newest first, once there is more to tell than today's price. */
export function PriceHistory({ wish }: { wish: Wish }): ReactElement | null {
  const points = priceHistoryOf(wish, usePriceHistories().get(wish.id));
  const [whole, setWhole] = useState(false);
  if (points.length < (wish.price === null ? 1 : 2)) return null;

  const lowest = lowestSeen(points, wish.currency);
  const shown = [...points].reverse().slice(0, whole ? undefined : FIRST_SHOWN);
  return (
    <RowGroup caption="Price history">
      {lowest && <Row icon="trending-down" label="Lowest price seen" value={priceOf(lowest)} />}
      {shown.map((point, at) => (
        <Row key={at} label={formatDay(point.day, deviceLocale())} value={priceOf(point)} />
      ))}
      {shown.length < points.length && (
        <Row
          icon="chevron-down"
          label={`Show all ${points.length} prices`}
          onPress={() => setWhole(true)}
        />
      )}
    </RowGroup>
  );
}
