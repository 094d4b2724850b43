import { addDays, currentDay, formatShortDay } from '@/domain/dates/dates';
import { changesOf, statusChanges, WAITS, type Answer } from '@/domain/planning/decisions';
import { beatenBy } from '@/domain/planning/rivals';
import { isActive, STATUS_NAMES } from '@/domain/wish/status';
import type { Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { allWishes } from '../library/libraryStore';
import type { MessageAction } from '../screen/messageStore';
import { offerUndo, type Offer } from './undo';
import { changeWish, changeWishes, idsOf } from './wishActions';

function askAgain(
  ids: readonly string[],
  days: (typeof WAITS)[number],
  onUndone?: () => void
): Promise<boolean> {
  const day = formatShortDay(addDays(currentDay(), days), currentDay(), deviceLocale());
  return offerUndo(changeWishes(ids, changesOf(days, currentDay())), {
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
  const ids = idsOf(paused);
  return WAITS.map((days) => ({
    label: `Ask in ${days} days`,
    onPress: () => askAgain(ids, days),
  }));
}

/** Pauses them with no date. */
export function letGo(wishes: readonly Wish[]): Promise<boolean> {
  const changing = changeWishes(idsOf(wishes), ({ status }) =>
    isActive(status) ? changesOf('shelve', currentDay()) : null
  );
  return offerUndo(changing, { describe: (what) => `${what} ${OUTCOMES.shelve}` });
}

/** What a message offers once these wishes have been bought. */
export function letRivalsGo(bought: readonly Wish[]): MessageAction[] {
  const beaten = (): Wish[] => beatenBy(bought, allWishes());
  const { length } = beaten();
  const label =
    length > 1 ? `Let ${length.toLocaleString(deviceLocale())} rivals go` : 'Let its rival go';
  return length > 0 ? [{ label, onPress: () => letGo(beaten()) }] : [];
}

const NEXT_STEPS: Partial<Record<Status, Offer['actions']>> = {
  paused: coolOffActions,
  purchased: letRivalsGo,
};

/** They may leave the screen, so a message says where they went and offers the way back. */
export function changeStatuses(
  wishes: readonly Wish[],
  status: Status,
  job?: object
): Promise<boolean> {
  const day = currentDay();
  const changing = changeWishes(idsOf(wishes), (wish) => statusChanges(wish, status, day));
  return offerUndo(changing, {
    describe: (what) => `${what} moved to ${STATUS_NAMES[status]}`,
    verb: 'moved',
    actions: NEXT_STEPS[status],
    job,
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
  return offerUndo(changeWish(wish.id, changesOf(answer, currentDay())), {
    describe: (what) => `${what} ${OUTCOMES[answer]}`,
    actions: (changed) => (answer === 'buy' ? letRivalsGo(changed) : []).concat(actions),
    onUndone,
  });
}
