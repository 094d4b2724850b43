import { addDays, currentDay, formatShortDay } from '@/domain/dates/dates';
import { changesForAnswer, statusChanges, WAITS, type Answer } from '@/domain/planning/decisions';
import { beatenBy } from '@/domain/planning/alternatives';
import { isActive, STATUS_NAMES } from '@/domain/wish/status';
import type { Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { allWishes } from '../library/libraryStore';
import type { MessageAction } from '../screen/messageStore';
import { offerUndo, type Offer } from './undo';
import { changeWish, changeWishes, toIds } from './wishActions';

function askAgain(
  ids: readonly string[],
  days: (typeof WAITS)[number],
  onUndone?: () => void
): Promise<boolean> {
  const day = formatShortDay(addDays(currentDay(), days), currentDay(), deviceLocale());
  return offerUndo(changeWishes(ids, changesForAnswer(days, currentDay())), {
    describe: (what) => `You'll be asked about ${what} on ${day}`,
    onUndone,
  });
}

const OUTCOMES = {
  keep: 'is still wanted',
  shelve: 'let go, and kept under Paused',
  buy: 'moved to Purchased',
};

/** What a message offers once these wishes have been paused. */
function coolOffActions(paused: readonly Wish[]): MessageAction[] {
  const ids = toIds(paused);
  return WAITS.map((days) => ({
    label: `Ask in ${days} days`,
    onPress: () => askAgain(ids, days),
  }));
}

/** Pauses them with no date. */
export function letGo(wishes: readonly Wish[]): Promise<boolean> {
  const changing = changeWishes(toIds(wishes), ({ status }) =>
    isActive(status) ? changesForAnswer('shelve', currentDay()) : null
  );
  return offerUndo(changing, { describe: (what) => `${what} ${OUTCOMES.shelve}` });
}

/** What a message offers once these wishes have been bought. */
export function letAlternativesGo(bought: readonly Wish[]): MessageAction[] {
  const beaten = (): Wish[] => beatenBy(bought, allWishes());
  const { length } = beaten();
  const label =
    length > 1
      ? `Let ${length.toLocaleString(deviceLocale())} alternatives go`
      : 'Let its alternative go';
  return length > 0 ? [{ label, onPress: () => letGo(beaten()) }] : [];
}

const NEXT_STEPS: Partial<Record<Status, Offer['actions']>> = {
  paused: coolOffActions,
  purchased: letAlternativesGo,
};

/** They may leave the screen, so a message says where they went and offers the way back. */
export function changeStatuses(wishes: readonly Wish[], status: Status): Promise<boolean> {
  const day = currentDay();
  const changing = changeWishes(toIds(wishes), (wish) => statusChanges(wish, status, day));
  return offerUndo(changing, {
    describe: (what) => `${what} moved to ${STATUS_NAMES[status]}`,
    verb: 'moved',
    actions: NEXT_STEPS[status],
  });
}

export function changeStatus(wish: Wish, status: Status): Promise<boolean> {
  return changeStatuses([wish], status);
}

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
    actions: (changed) => (answer === 'buy' ? letAlternativesGo(changed) : []).concat(actions),
    onUndone,
  });
}
