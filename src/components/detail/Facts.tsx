import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { instantToDay, formatDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import { PRIORITY_NAMES } from '@/domain/wish/status';
import type { Day, Instant, Wish } from '@/domain/types';
import { useList } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';

const day = (value: Day | null): string | null => value && formatDay(value, deviceLocale());
const moment = (value: Instant | null): string | null => value && day(instantToDay(value));

type Elsewhere =
  | 'name'
  | 'url'
  | 'price'
  | 'currency'
  | 'quantity'
  | 'size'
  | 'color'
  | 'status'
  | 'soldOutOn'
  | 'paid'
  | 'purchasedAt'
  | 'purchasedOn'
  | 'alternativeGroup'
  | 'whyIWantIt'
  | 'notes'
  | 'imagePath'
  | 'pendingImageUrl';
type Unshown = 'id' | 'orderKey' | 'pageName' | 'pendingImageTries' | 'source' | 'updatedAt';

/** The fields that have a value, and no other place on the page. */
export function Facts({ wish }: { wish: Wish }): ReactElement {
  const { priceComfort, currency } = wish;
  const facts: Record<Exclude<keyof Wish, Elsewhere | Unshown>, [string, string | null]> = {
    priority: ['Priority', PRIORITY_NAMES[wish.priority]],
    wishlistId: ['List', useList(wish.wishlistId)?.name ?? null],
    priceComfort: [
      'Price comfort',
      priceComfort === null ? null : formatMoney(priceComfort, currency, deviceLocale()),
    ],
    decisionDate: ['Decision date', day(wish.decisionDate)],
    targetDate: ['Target date', day(wish.targetDate)],
    brand: ['Brand', wish.brand],
    category: ['Category', wish.category],
    createdAt: ['Added', moment(wish.createdAt)],
    pausedAt: ['Paused on', moment(wish.pausedAt)],
  };
  return (
    <RowGroup>
      {Object.values(facts).map(([label, value]) =>
        value ? <Row key={label} label={label} value={value} /> : null
      )}
    </RowGroup>
  );
}
