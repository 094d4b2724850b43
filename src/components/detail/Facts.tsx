import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { dayOfInstant, formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { PRIORITY_NAMES } from '@/domain/status';
import type { Day, Instant, Wish } from '@/domain/types';
import { useList } from '@/hooks/useLibrary';
import { deviceLocale } from '@/services/device/locale';

const day = (value: Day | null): string | null => value && formatDay(value, deviceLocale());
const moment = (value: Instant | null): string | null => value && day(dayOfInstant(value));

/** The fields that have a value, and no place further up the page. */
export function Facts({ wish }: { wish: Wish }): ReactElement {
  const { priceComfort, currency } = wish;
  const facts = {
    Priority: PRIORITY_NAMES[wish.priority],
    List: useList(wish.wishlistId)?.name,
    'Price comfort':
      priceComfort === null ? null : formatMoney(priceComfort, currency, deviceLocale()),
    'Decision date': day(wish.decisionDate),
    'Target date': day(wish.targetDate),
    Brand: wish.brand,
    Category: wish.category,
    Added: moment(wish.createdAt),
    'Paused on': moment(wish.pausedAt),
  };
  return (
    <RowGroup>
      {Object.entries(facts).map(([label, value]) =>
        value ? <Row key={label} label={label} value={value} /> : null
      )}
    </RowGroup>
  );
}
