import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '@/components/ui/Text';
import { isDay } from '@/domain/dates/dates';
import { amountIn } from '@/domain/draft/draftFields';
import { wishScore } from '@/domain/wish/score';
import { useToday } from '@/hooks/device/useToday';
import type { Editor } from './useWishForm';
import { deviceLocale } from '@/services/device/locale';

const dayOrNone = (text: string): string | null => (isDay(text) ? text : null);

/** The score as it is typed. An amount in another currency counts as none. */
export function ScoreLine({ editor }: { editor: Editor }): ReactElement | null {
  const [priority, status, currency, price, comfort, decisionDate, targetDate] = useWatch({
    control: editor.form.control,
    name: ['priority', 'status', 'currency', 'price', 'priceComfort', 'decisionDate', 'targetDate'],
    exact: true,
  });
  const today = useToday();
  if (status === 'purchased') return null;
  const plan = {
    priority,
    price: amountIn(currency, price, deviceLocale()),
    priceComfort: amountIn(currency, comfort, deviceLocale()),
    decisionDate: dayOrNone(decisionDate),
    targetDate: dayOrNone(targetDate),
  };
  return (
    <Text variant="small" quiet>
      {`Wish score ${wishScore(plan, today)}`}
    </Text>
  );
}
