import { statusStamps } from './status';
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

/** Puts and removes wishes in a newest-first array. `changes` is by id, and null removes. */
export function withWishes(
  wishes: readonly Wish[],
  changes: ReadonlyMap<string, Wish | null>
): readonly Wish[] {
  const unplaced = new Map(changes);
  const kept: Wish[] = [];
  for (let at = 0; at < wishes.length; at += 1) {
    const wish = wishes[at] as Wish;
    const changed = changes.get(wish.id);
    if (changed === undefined) kept.push(wish);
    else if (changed?.createdAt === wish.createdAt) {
      kept.push(changed);
      unplaced.delete(wish.id);
    }
  }
  const added = newestFirst([...unplaced.values()].filter((wish) => wish !== null));
  const merged: Wish[] = [];
  let next = 0;
  for (const wish of added) {
    while (next < kept.length && byNewest(kept[next] as Wish, wish) < 0)
      merged.push(kept[next++] as Wish);
    merged.push(wish);
  }
  return merged.concat(kept.slice(next));
}
