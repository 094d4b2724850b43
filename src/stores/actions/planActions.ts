import { addDays, currentDay, formatShortDay } from '@/domain/dates/dates';
import { openAlternatives } from '@/domain/planning/alternatives';
import {
  changesForAnswer,
  statusChanges,
  WAIT_DAYS,
  type Answer,
} from '@/domain/planning/decisions';
import type { Status, Wish } from '@/domain/types';
import { describeStatusChange } from '@/domain/wish/statusMessages';
import { deviceLocale } from '@/services/device/locale';
import { allWishes } from '../library/libraryStore';
import type { MessageAction } from '../screen/messageStore';
import { confirmLeavingPurchased } from '../screen/purchaseQuestionStore';
import { offerUndo, type Offer } from './undo';
import { changeWish, changeWishes, toIds } from './wishActions';

const describeStatus: Offer['describe'] = (_what, after, before) =>
  describeStatusChange(before, after, deviceLocale());

export function askAgain(
  ids: readonly string[],
  days: (typeof WAIT_DAYS)[number],
  onUndone?: () => void
): Promise<boolean> {
  const day = formatShortDay(addDays(currentDay(), days), currentDay(), deviceLocale());
  return offerUndo(changeWishes(ids, changesForAnswer(days, currentDay())), {
    describe: (what) => `You'll be asked about ${what} on ${day}`,
    onUndone,
  });
}

/** "Ask in 7 days" and "Ask in 30 days", for wishes that have been paused. */
function askAgainActions(paused: readonly Wish[]): MessageAction[] {
  const ids = toIds(paused);
  return WAIT_DAYS.map((days) => ({
    label: `Ask in ${days} days`,
    onPress: () => askAgain(ids, days),
  }));
}

/** Clears their decision dates too, so that none of them comes back to be decided. */
function pauseAlternatives(bought: readonly Wish[]): Promise<boolean> {
  const changing = changeWishes(toIds(openAlternatives(bought, allWishes())), ({ status }) =>
    status === 'purchased' ? null : changesForAnswer('letGo', currentDay())
  );
  return offerUndo(changing, { describe: describeStatus, verb: 'paused' });
}

/** "Pause the other 2", if these purchases have alternatives that are still open. */
export function pauseOthersActions(bought: readonly Wish[]): MessageAction[] {
  const { length } = openAlternatives(bought, allWishes());
  const label = `Pause the other ${length > 1 ? length.toLocaleString(deviceLocale()) : 'one'}`;
  return length > 0 ? [{ label, onPress: () => pauseAlternatives(bought) }] : [];
}

const NEXT_STEPS: Partial<Record<Status, Offer['actions']>> = {
  paused: askAgainActions,
  purchased: pauseOthersActions,
};

/**
 * Every change of status outside the editor comes through here. It asks first where a purchase would
 * be lost, and offers Undo. Resolves to whether the change was stored.
 */
export async function changeStatuses(wishes: readonly Wish[], status: Status): Promise<boolean> {
  if (status !== 'purchased' && !(await confirmLeavingPurchased(wishes))) return false;
  const day = currentDay();
  const changing = changeWishes(toIds(wishes), (wish) => statusChanges(wish, status, day));
  return offerUndo(changing, {
    describe: describeStatus,
    verb: 'changed',
    actions: NEXT_STEPS[status],
  });
}

export function changeStatus(wish: Wish, status: Status): Promise<boolean> {
  return changeStatuses([wish], status);
}

const OUTCOMES = {
  keep: 'is still wanted',
  letGo: 'let go, and kept under Paused',
  buy: 'marked as Purchased',
};

/** Resolves to whether the answer was stored. */
export function answerQuestion(
  wish: Wish,
  answer: Answer,
  actions: readonly MessageAction[],
  onUndone: () => void
): Promise<boolean> {
  if (typeof answer === 'number') return askAgain([wish.id], answer, onUndone);
  return offerUndo(changeWish(wish.id, changesForAnswer(answer, currentDay())), {
    describe: (what) => `${what} ${OUTCOMES[answer]}`,
    actions: (changed) => (answer === 'buy' ? pauseOthersActions(changed) : []).concat(actions),
    onUndone,
  });
}
