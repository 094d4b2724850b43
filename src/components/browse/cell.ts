import type { AccessibilityActionEvent } from 'react-native';
import type { TouchableProps } from '@/components/ui/Touchable';
import { describeDue, formatDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { wishScore } from '@/domain/score';
import { amountPaidOf, quickSteps, STATUS_NAMES } from '@/domain/status';
import type { Day, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { selectOnly, toggleTick } from '@/stores/selectionStore';
import { changeStatus } from './changeStatus';

export interface CellProps {
  wish: Wish;
  today: Day;
  priceDropped: boolean;
  /** None unless the user is selecting. */
  ticked: boolean | undefined;
  /** See `CellSize`. */
  room: number;
  onOpen: (wish: Wish) => void;
  onLongPress: (wish: Wish) => void;
}

export function priceText({ price, currency }: Pick<Wish, 'price' | 'currency'>): string {
  return price === null ? 'No price' : formatMoney(price, currency, deviceLocale());
}

/** A purchase shows what was paid, which is what its tab adds up. */
export function costText(wish: Wish): string {
  return priceText({ price: amountPaidOf(wish) ?? wish.price, currency: wish.currency });
}

export function scoreOf(wish: Wish, today: Day): number | null {
  return wish.status === 'purchased' ? null : wishScore(wish, today);
}

/** A purchase has been decided, so its date is never overdue. */
export function dueText({ decisionDate, status }: Wish, today: Day): string | null {
  if (decisionDate === null) return null;
  if (status === 'purchased') return formatDay(decisionDate, deviceLocale());
  return describeDue(decisionDate, today, deviceLocale());
}

const SELECT = { name: 'select', label: 'Select' };

/** What a tile and a row both do when touched, and say and offer to a screen reader. */
export function cellBehaviour(
  { wish, ticked, onOpen, onLongPress }: CellProps,
  facts: (string | null)[]
): Omit<TouchableProps, 'children'> {
  const words = [wish.name, costText(wish), STATUS_NAMES[wish.status], ...facts];
  const label = words.filter(Boolean).join(', ');
  if (ticked !== undefined) {
    return {
      role: 'checkbox',
      'aria-label': label,
      'aria-checked': ticked,
      onPress: () => toggleTick(wish.id),
    };
  }
  const steps = quickSteps(wish.status).map(({ label, to }) => ({ name: to, label }));
  return {
    'aria-label': label,
    onPress: () => onOpen(wish),
    onLongPress: () => onLongPress(wish),
    accessibilityActions: [...steps, SELECT],
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
      actionName === SELECT.name ? selectOnly([wish.id]) : changeStatus(wish, actionName as Status),
  };
}
