// Wishes of one list of which only one is to be bought. A wish alone in its group is an ordinary
// one, so a wish that leaves or is deleted changes no other.
import { cachedOrderKey, indexWish } from '../browse/keys';
import { dayNumber } from '../dates/dates';
import { groupBy } from '../utils/groupBy';
import { memoizeWeakly } from '../utils/memoize';
import { scoreOn } from '../wish/score';
import { isLetGo } from '../wish/status';
import { changedWish } from '../wish/wishes';
import type { Day, Instant, Status, Wish } from '../types';

export const alternativeGroups = memoizeWeakly(
  (wishes: readonly Wish[]): ReadonlyMap<string, readonly Wish[]> =>
    groupBy(wishes, ({ alternativeGroup }) => alternativeGroup)
);

/** The other wishes in this wish's group. */
export function findAlternatives({ id, alternativeGroup }: Wish, wishes: readonly Wish[]): Wish[] {
  if (alternativeGroup === null) return [];
  return (
    alternativeGroups(wishes)
      .get(alternativeGroup)
      ?.filter((other) => other.id !== id) ?? []
  );
}

const STATUS_RANKS: Record<Status, number> = { purchased: 0, wanted: 1, considering: 2, paused: 3 };

/** `today` is a day number. Amounts decide nothing, so currencies are never compared. */
function countsBefore(wish: Wish, other: Wish, today: number): boolean {
  if (wish.status !== other.status) return STATUS_RANKS[wish.status] < STATUS_RANKS[other.status];
  const entry = indexWish(wish);
  const otherEntry = indexWish(other);
  const lead = scoreOn(entry.basis, today) - scoreOn(otherEntry.basis, today);
  return lead === 0 ? cachedOrderKey(entry) < cachedOrderKey(otherEntry) : lead > 0;
}

/**
 * By group, the one of `wishes` that counts in totals and budgets: the one that was bought; else
 * Wanted before Considering, then the highest score, then the first in My order.
 */
export function countedAlternatives(
  wishes: readonly Wish[],
  today: Day
): ReadonlyMap<string, Wish> {
  const day = dayNumber(today);
  const counted = new Map<string, Wish>();
  for (let at = 0; at < wishes.length; at += 1) {
    const wish = wishes[at] as Wish;
    const group = wish.alternativeGroup;
    if (group === null) continue;
    const best = counted.get(group);
    if (best === undefined || countsBefore(wish, best, day)) counted.set(group, wish);
  }
  return counted;
}

/** A second purchase in one group counts too, because that money is spent. */
export function isCounted(wish: Wish, counted: ReadonlyMap<string, Wish>): boolean {
  const group = wish.alternativeGroup;
  return group === null || wish.status === 'purchased' || counted.get(group) === wish;
}

/** Every wish that shares a group with one of `some`, including those themselves. */
function membersOfSameGroups(some: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  const groups = [...groupBy(some, ({ alternativeGroup }) => alternativeGroup).keys()];
  return groups.flatMap((group) => alternativeGroups(wishes).get(group) ?? []);
}

/** The alternatives of these purchases that are still open, or wait for a decision date. */
export function openAlternatives(bought: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  return membersOfSameGroups(bought, wishes).filter(
    (wish) => wish.status !== 'purchased' && !isLetGo(wish)
  );
}

/** A wish that has alternatives already brings them along, so groups merge. */
export function withTheirAlternatives(chosen: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  return membersOfSameGroups(chosen, wishes).concat(
    chosen.filter(({ alternativeGroup }) => alternativeGroup === null)
  );
}

/** The wishes to store so that `added` is an alternative of `other`, if both are in one list. */
export function addAlternative(added: Wish, other: Wish, newGroup: string, now: Instant): Wish[] {
  if (added.wishlistId !== other.wishlistId) return [added];
  const alternativeGroup = other.alternativeGroup ?? newGroup;
  const joined = { ...added, alternativeGroup };
  return other.alternativeGroup
    ? [joined]
    : [joined, changedWish(other, { alternativeGroup }, now)];
}

/** Why these wishes cannot be made alternatives, or null if they can. */
export function validateAlternatives(chosen: readonly Wish[]): string | null {
  const [first, second] = chosen;
  if (!first || !second) return 'Select two wishes or more';
  if (chosen.some(({ wishlistId }) => wishlistId !== first.wishlistId))
    return 'Alternatives must be in one list';
  const together = chosen.every(
    ({ alternativeGroup }) => alternativeGroup === first.alternativeGroup
  );
  return together && first.alternativeGroup !== null ? 'These are alternatives already' : null;
}
