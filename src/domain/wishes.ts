import { statusStamps } from './status';
import type { Instant, Wish } from './types';

/** What the editor sets; the rest of a wish is identity and stamps. */
export type WishFields = Omit<
  Wish,
  | 'id'
  | 'pausedAt'
  | 'purchasedAt'
  | 'amountPaid'
  | 'imagePath'
  | 'pendingImageUrl'
  | 'source'
  | 'createdAt'
  | 'updatedAt'
>;

export type WishChanges = Partial<
  WishFields &
    Pick<Wish, 'imagePath' | 'pendingImageUrl' | 'pausedAt' | 'purchasedAt' | 'amountPaid'>
>;

export function newWish(
  fields: WishFields & Pick<Wish, 'id' | 'imagePath' | 'source'>,
  now: Instant
): Wish {
  return {
    amountPaid: null,
    pendingImageUrl: null,
    ...fields,
    ...statusStamps(undefined, fields.status, now),
    createdAt: now,
    updatedAt: now,
  };
}

export function changedWish(wish: Wish, changes: WishChanges, now: Instant): Wish {
  const stamps = statusStamps(wish, changes.status ?? wish.status, now);
  return { ...wish, ...stamps, ...changes, updatedAt: now };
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

/** Adds or replaces one wish in a newest-first array. */
export function withWish(wishes: readonly Wish[], wish: Wish): readonly Wish[] {
  const next = wishes.filter((other) => other.id !== wish.id);
  const at = next.findIndex((other) => byNewest(wish, other) < 0);
  next.splice(at < 0 ? next.length : at, 0, wish);
  return next;
}
