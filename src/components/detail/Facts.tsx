import { useState, type ReactElement } from 'react';
import { PrioritySheet } from '@/components/planner/PrioritySheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import { instantToDay, formatDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import { PRIORITY_NAMES } from '@/domain/wish/status';
import type { Day, Instant, Wish } from '@/domain/types';
import { useList } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';

const day = (value: Day | null): string | null => value && formatDay(value, deviceLocale());
const moment = (value: Instant | null): string | null => value && day(instantToDay(value));

type ShownElsewhere =
  | 'name'
  | 'brand'
  | 'priority'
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
type NeverShown =
  | 'id'
  | 'orderKey'
  | 'pageName'
  | 'imageFromWebsite'
  | 'pendingImageTries'
  | 'source'
  | 'updatedAt';

/** The priority, which a tap changes, and the filled fields that are shown nowhere else. */
export function Facts({ wish }: { wish: Wish }): ReactElement {
  const [choosingPriority, setChoosingPriority] = useState(false);
  const { priceComfort, currency } = wish;
  const facts: Record<Exclude<keyof Wish, ShownElsewhere | NeverShown>, [string, string | null]> = {
    wishlistId: ['List', useList(wish.wishlistId)?.name ?? null],
    priceComfort: [
      'Price comfort',
      priceComfort === null ? null : formatMoney(priceComfort, currency, deviceLocale()),
    ],
    decisionDate: ['Decision date', day(wish.decisionDate)],
    targetDate: ['Target date', day(wish.targetDate)],
    category: ['Category', wish.category],
    createdAt: ['Added', moment(wish.createdAt)],
    pausedAt: ['Paused on', moment(wish.pausedAt)],
  };
  return (
    <>
      <RowGroup>
        <Row
          label="Priority"
          value={PRIORITY_NAMES[wish.priority]}
          onPress={() => setChoosingPriority(true)}
        />
        {Object.values(facts).map(([label, value]) =>
          value ? <Row key={label} label={label} value={value} /> : null
        )}
      </RowGroup>
      {choosingPriority && (
        <PrioritySheet wishes={[wish]} onClose={() => setChoosingPriority(false)} />
      )}
    </>
  );
}
