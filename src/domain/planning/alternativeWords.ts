import { formatMoney, gapBetween } from '../money/money';
import type { Day, Wish } from '../types';
import { wishCost } from '../wish/cost';
import { wishScore } from '../wish/score';
import { STATUS_NAMES } from '../wish/status';

/** Why this wish of the group is the one that counts. Null while the whole group is Paused. */
export function describeWhyCounted(
  counted: Wish,
  group: readonly Wish[],
  today: Day
): string | null {
  const { status } = counted;
  if (status === 'paused') return null;
  if (status === 'purchased') return 'Counts: you bought it';
  const peers = group.filter((wish) => wish !== counted && wish.status === status);
  if (peers.length === 0) return `Counts: the only one marked ${STATUS_NAMES[status]}`;
  const score = wishScore(counted, today);
  if (peers.some((wish) => wishScore(wish, today) === score))
    return 'Counts: same score, first in My order';
  return `Counts: ${STATUS_NAMES[status]}, highest score`;
}

/** "300.00 EUR more" than `wish`. Null unless both have a cost, in the same currency. */
export function describeCostDifference(other: Wish, wish: Wish, locale: string): string | null {
  const cost = wishCost(other, 'all');
  const base = wishCost(wish, 'all');
  if (cost === null || cost.currency !== base?.currency) return null;
  const { side, amount } = gapBetween(cost.amount, base.amount);
  if (side === 'at') return 'Same price';
  return `${formatMoney(amount, cost.currency, locale)} ${side === 'over' ? 'more' : 'less'}`;
}
