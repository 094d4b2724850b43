import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { isDay } from '@/domain/dates/dates';
import { amountIn } from '@/domain/draft/formAmounts';
import type { DraftView } from '@/domain/draft/draftView';
import type { Day } from '@/domain/types';
import { wishScore } from '@/domain/wish/score';
import { useToday } from '@/hooks/device/useToday';
import { useDraftView, type Editor } from './useEditor';

const dayOrNone = (text: string): string | null => (isDay(text) ? text : null);

/** An amount in another currency counts as none. A purchase has no score. */
function typedScore({ form, locale }: DraftView, today: Day): number | null {
  if (form.status === 'purchased') return null;
  const plan = {
    priority: form.priority,
    price: amountIn(form.currency, form.price, locale),
    priceComfort: amountIn(form.currency, form.priceComfort, locale),
    decisionDate: dayOrNone(form.decisionDate),
    targetDate: dayOrNone(form.targetDate),
  };
  return wishScore(plan, today);
}

/** The wish score, as the form is filled in. */
export function ScoreLine({ editor }: { editor: Editor }): ReactElement | null {
  const today = useToday();
  const score = useDraftView(editor, (view) => typedScore(view, today));
  if (score === null) return null;
  return (
    <Text variant="small" quiet>
      {`Wish score ${score}`}
    </Text>
  );
}
