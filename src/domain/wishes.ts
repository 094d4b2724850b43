import { statusStamps } from './status';
import type { Steps } from './steps';
import type { Instant, Wish } from './types';

/** What the editor sets; the rest of a wish is identity and stamps. */
export type WishFields = Omit<
  Wish,
  | 'id'
  | 'pausedAt'
  | 'purchasedAt'
  | 'imagePath'
  | 'pendingImageUrl'
  | 'source'
  | 'createdAt'
  | 'updatedAt'
>;

export type WishChanges = Partial<
  WishFields & Pick<Wish, 'imagePath' | 'pendingImageUrl' | 'pausedAt' | 'purchasedAt'>
>;

export function newWish(
  fields: WishFields & Pick<Wish, 'id' | 'source'> & WishChanges,
  now: Instant
): Wish {
  const { id, amountPaid, imagePath = null, pendingImageUrl = null, ...rest } = fields;
  return {
    id,
    ...rest,
    ...statusStamps(undefined, fields.status, now),
    amountPaid: fields.status === 'purchased' ? amountPaid : null,
    imagePath,
    pendingImageUrl,
    createdAt: now,
    updatedAt: now,
  };
}

/** Stamps follow the status unless they are given, and what was paid goes with Purchased. */
export function changedWish(wish: Wish, changes: WishChanges, now: Instant): Wish {
  const { status = wish.status } = changes;
  const stamps = status === wish.status ? undefined : statusStamps(wish, status, now);
  const changed = Object.assign({ ...wish }, stamps, changes);
  changed.updatedAt = now;
  if (status !== 'purchased') changed.amountPaid = null;
  return changed;
}

function byNewest(a: Wish, b: Wish): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** Newest first, then by id: the order that breaks every tie. Costs one pass if already so. */
export function newestFirst(wishes: readonly Wish[]): readonly Wish[] {
  for (let at = 1; at < wishes.length; at += 1) {
    if (byNewest(wishes[at - 1] as Wish, wishes[at] as Wish) > 0) return [...wishes].sort(byNewest);
  }
  return wishes;
}

/** Where a wish stands, or would stand, in a newest-first array. */
function placeOf(wish: Wish, wishes: readonly Wish[]): number {
  let low = 0;
  for (let high = wishes.length; low < high;) {
    const middle = (low + high) >> 1;
    const other = wishes[middle] as Wish;
    if (other.id === wish.id && other.createdAt === wish.createdAt) return middle;
    if (byNewest(other, wish) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Up to here, finding each wish costs less than one pass over 10,000. */
const FEW_CHANGES = 50;

/** Puts and removes wishes in a newest-first array. `changes` is by id, and null removes. */
export function* withWishes(
  { wishes, wishById }: { wishes: readonly Wish[]; wishById: ReadonlyMap<string, Wish> },
  changes: ReadonlyMap<string, Wish | null>
): Steps<readonly Wish[]> {
  if (changes.size <= FEW_CHANGES) {
    const next = wishes.slice();
    changes.forEach((wish, id) => {
      const before = wishById.get(id);
      if (before) next.splice(placeOf(before, next), 1);
      if (wish) next.splice(placeOf(wish, next), 0, wish);
    });
    return next;
  }
  const next: Wish[] = [];
  for (const wish of wishes) {
    const changed = changes.get(wish.id);
    if (changed !== null) next.push(changed ?? wish);
  }
  const added: Wish[] = [];
  changes.forEach((wish, id) => wish && !wishById.has(id) && added.push(wish));
  yield;
  // Sorted apart, so that the last sort has only to merge two runs.
  const runs = next.concat(newestFirst(added));
  yield;
  const merged = newestFirst(runs);
  yield;
  return merged;
}
