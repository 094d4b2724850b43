import type { AccessibilityActionEvent } from 'react-native';
import type { TouchableProps } from '@/components/ui/Touchable';
import { costOf } from '@/domain/cost';
import { formatMoney } from '@/domain/money';
import { wishScore } from '@/domain/score';
import { quickSteps, STATUS_NAMES } from '@/domain/status';
import type { Day, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { changeStatus } from '@/stores/actions/planActions';
import { selectOnly, toggleTick } from '@/stores/screen/selectionStore';
import type { CellSize } from './cellSize';

export interface CellProps extends Pick<CellSize, 'room' | 'stacked'> {
  wish: Wish;
  today: Day;
  priceDropped: boolean;
  /** None unless the user is selecting. */
  ticked: boolean | undefined;
  onOpen: (wish: Wish) => void;
  onLongPress: (wish: Wish) => void;
}

export function costText(wish: Wish): string {
  const cost = costOf(wish, 'one');
  return cost === null ? 'No price' : formatMoney(cost.amount, cost.currency, deviceLocale());
}

export function scoreText(wish: Wish, today: Day): string | null {
  return wish.status === 'purchased' ? null : `Score ${wishScore(wish, today)}`;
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
