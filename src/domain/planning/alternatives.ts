// Wishes of one list of which only one is to be bought. A wish alone in its group is an ordinary
// one, so a wish that leaves or is deleted changes no other.
import { groupBy } from '../utils/groupBy';
import { memoizeWeakly } from '../utils/memoize';
import { isActive } from '../wish/status';
import type { Wish } from '../types';

export const alternativeGroups = memoizeWeakly(
  (wishes: readonly Wish[]): ReadonlyMap<string, readonly Wish[]> =>
    groupBy(wishes, ({ alternativeGroup }) => alternativeGroup)
);

/** The others of its group among `wishes`. */
export function findAlternatives({ id, alternativeGroup }: Wish, wishes: readonly Wish[]): Wish[] {
  if (alternativeGroup === null) return [];
  return (
    alternativeGroups(wishes)
      .get(alternativeGroup)
      ?.filter((other) => other.id !== id) ?? []
  );
}

/** Each wish of each group that one of `some` is in. */
function membersOfSameGroups(some: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  const groups = [...groupBy(some, ({ alternativeGroup }) => alternativeGroup).keys()];
  return groups.flatMap((group) => alternativeGroups(wishes).get(group) ?? []);
}

/** The alternatives that are still Wanted or Considering. */
export function beatenBy(bought: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  return membersOfSameGroups(bought, wishes).filter(({ status }) => isActive(status));
}

/** A wish that has alternatives already brings them along, so groups merge. */
export function withTheirAlternatives(chosen: readonly Wish[], wishes: readonly Wish[]): Wish[] {
  return membersOfSameGroups(chosen, wishes).concat(
    chosen.filter(({ alternativeGroup }) => alternativeGroup === null)
  );
}

export function whyNotAlternatives(chosen: readonly Wish[]): string | null {
  const [first, second] = chosen;
  if (!first || !second) return 'Select two wishes or more';
  if (chosen.some(({ wishlistId }) => wishlistId !== first.wishlistId))
    return 'Alternatives must be in one list';
  const together = chosen.every(
    ({ alternativeGroup }) => alternativeGroup === first.alternativeGroup
  );
  return together && first.alternativeGroup !== null ? 'These are alternatives already' : null;
}
