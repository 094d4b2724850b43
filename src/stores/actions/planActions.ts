import { addDays, dayOf, formatShortDay } from '@/domain/dates';
import { changesOf, WAITS, type Answer } from '@/domain/decisions';
import { formatMoney } from '@/domain/money';
import { canTake, takingPrice } from '@/domain/priceCheck';
import { STATUS_NAMES } from '@/domain/status';
import { countWishes, quoted } from '@/domain/text';
import type { Day, Money, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { findWish } from '../library/libraryStore';
import type { MessageAction } from '../screen/messageStore';
import { offerUndo } from './undo';
import { changeWish, changeWishes } from './wishActions';

const today = (): Day => dayOf(new Date());

function askAgain(ids: readonly string[], days: (typeof WAITS)[number]): Promise<boolean> {
  const locale = deviceLocale();
  const only = ids.length === 1 ? findWish(ids[0] as string) : undefined;
  const what = only ? quoted(only.name) : countWishes(ids.length, locale);
  const day = formatShortDay(addDays(today(), days), today(), locale);
  return offerUndo(changeWishes(ids, changesOf(days, today())), {
    text: `You'll be asked about ${what} on ${day}`,
  });
}

/** What a message offers once these wishes have been paused. */
export function coolOffActions(ids: readonly string[]): MessageAction[] {
  return WAITS.map((days) => ({
    label: `Ask in ${days} days`,
    onPress: () => askAgain(ids, days),
  }));
}

/** The wish may leave the screen, so a message says where it went and offers the way back. */
export function changeStatus(wish: Wish, status: Status): Promise<boolean> {
  return offerUndo(changeWish(wish.id, { status }), {
    text: `${quoted(wish.name)} moved to ${STATUS_NAMES[status]}`,
    actions: status === 'paused' ? coolOffActions([wish.id]) : [],
  });
}

const OUTCOMES = { keep: 'is still wanted', shelve: 'is paused', buy: 'moved to Purchased' };

/** Resolves to whether the answer was stored. */
export function answerQuestion(
  wish: Wish,
  answer: Answer,
  actions: MessageAction[] = []
): Promise<boolean> {
  if (typeof answer === 'number') return askAgain([wish.id], answer);
  return offerUndo(changeWish(wish.id, changesOf(answer, today())), {
    text: `${quoted(wish.name)} ${OUTCOMES[answer]}`,
    actions,
  });
}

export interface TakenPrice {
  /** As it was when its price was checked. */
  wish: Wish;
  price: Money;
  /** In the new currency, if there is one. */
  comfort?: number | null;
}

function describeTaken(wishes: readonly Wish[]): string {
  const [first, second] = wishes;
  const locale = deviceLocale();
  if (!first) return 'No price was taken: what was checked has changed since.';
  if (second) return `New prices for ${countWishes(wishes.length, locale)}`;
  return `${quoted(first.name)} is now ${formatMoney(first.price ?? 0, first.currency, locale)}`;
}

/** One batch, with Undo. It rejects if it fails, so that the prices found can stay on show. */
export async function takePrices(taken: readonly TakenPrice[]): Promise<void> {
  const byId = new Map(taken.map((one) => [one.wish.id, one]));
  const changing = changeWishes([...byId.keys()], (wish) => {
    const { wish: checked, price, comfort = null } = byId.get(wish.id) as TakenPrice;
    // Another browser tab may have changed the wish since, and the user has not seen that.
    const same = checked.url === wish.url && checked.currency === wish.currency;
    return same && canTake(wish, price) ? takingPrice(wish, price, comfort) : null;
  });
  await offerUndo(changing, { text: describeTaken((await changing).batch.putWishes) });
}
