import type { AccessibilityActionEvent } from 'react-native';
import { openWish } from '@/components/frame/navigation';
import type { TouchableProps } from '@/components/ui/Touchable';
import { describeDue, formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { wishScore } from '@/domain/score';
import { quickSteps, STATUS_NAMES } from '@/domain/status';
import type { Day, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { changeStatus } from './changeStatus';

export interface CellProps {
  wish: Wish;
  today: Day;
  onLongPress: (wish: Wish) => void;
}

export function priceText({ price, currency }: Wish): string {
  return price === null ? 'No price' : formatMoney(price, currency, deviceLocale());
}

export function scoreText(wish: Wish, today: Day): string | null {
  return wish.status === 'purchased' ? null : `Score ${wishScore(wish, today)}`;
}

/** A purchase has been decided, so its date is never overdue. */
export function dueText({ decisionDate, status }: Wish, today: Day): string | null {
  if (decisionDate === null) return null;
  if (status === 'purchased') return formatDay(decisionDate, deviceLocale());
  return describeDue(decisionDate, today, deviceLocale());
}

/** What a tile and a row both do when touched, and say and offer to a screen reader. */
export function cellBehaviour(
  { wish, onLongPress }: CellProps,
  facts: (string | null)[]
): Omit<TouchableProps, 'children'> {
  const words = [wish.name, priceText(wish), STATUS_NAMES[wish.status], ...facts];
  return {
    'aria-label': words.filter(Boolean).join(', '),
    onPress: () => openWish(wish.id),
    onLongPress: () => onLongPress(wish),
    accessibilityActions: quickSteps(wish.status).map(({ label, to }) => ({ name: to, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      changeStatus(wish, nativeEvent.actionName as Status),
  };
}
