import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { addDays, formatShortDay } from '@/domain/dates/dates';
import { WAIT_DAYS } from '@/domain/planning/decisions';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { askAgain } from '@/stores/actions/planActions';

/** Gives a Paused wish a decision date. */
export function AskAgain({ wish }: { wish: Wish }): ReactElement {
  const today = useToday();
  return (
    <RowGroup caption="Decide later">
      {WAIT_DAYS.map((days) => (
        <Row
          key={days}
          label={`Ask in ${days} days`}
          value={formatShortDay(addDays(today, days), today, deviceLocale())}
          onPress={() => askAgain([wish.id], days)}
        />
      ))}
    </RowGroup>
  );
}
