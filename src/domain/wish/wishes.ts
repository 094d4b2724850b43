import { fullPrice } from './cost';
import { isOtherVariant } from '../page/variants';
import { dayOfChange, isDue, statusStamps } from './status';
import type { Steps } from '../utils/steps';
import type { Day, Instant, Wish } from '../types';

/** Fields that start empty, and that the editor's form does not set. */
const UNSET = {
  pageName: null,
  soldOutOn: null,
  orderKey: null,
  alternativeGroup: null,
  imagePath: null,
  imageFromWebsite: null,
  pendingImageUrl: null,
  pendingImageTries: null,
} satisfies Partial<Wish>;

type Identity = 'id' | 'source' | 'createdAt' | 'updatedAt';

type StatusStamp = 'pausedAt' | 'purchasedAt' | 'purchasedOn';

/** What the editor's form sets. */
export type WishFields = Omit<Wish, Identity | StatusStamp | keyof typeof UNSET>;

export type WishChanges = Partial<Omit<Wish, Identity>>;

/** A purchase starts at its full price unless `paid` is given, even as null. */
export function newWish(
  fields: Omit<WishFields, 'paid'> & Pick<Wish, 'id' | 'source'> & WishChanges,
  now: Instant
): Wish {
  const { id, paid = fullPrice(fields), ...rest } = fields;
  return {
    id,
    ...UNSET,
    ...rest,
    ...statusStamps(undefined, fields.status, now),
    paid: fields.status === 'purchased' ? paid : null,
    createdAt: now,
    updatedAt: now,
  };
}

/** A move in My order and what a price check notes are not edits, and leave `updatedAt` alone. */
const FIELDS_THAT_ARE_NO_EDIT = new Set(['orderKey', 'pageName', 'soldOutOn']);

function isEdit(changes: WishChanges): boolean {
  for (const field in changes) if (!FIELDS_THAT_ARE_NO_EDIT.has(field)) return true;
  return false;
}

/**
 * Applies the changes, and resets what depends on a changed field unless that is given too. A new
 * status resets its stamps and the amount paid, a new list the alternatives, a new link what its page
 * said, another size or colour the sold-out mark, and a new picture address the count of tries.
 * Pausing a due wish drops its decision date.
 */
export function changedWish(wish: Wish, changes: WishChanges, now: Instant): Wish {
  const changed = Object.assign({ ...wish }, changes);
  if (changed.status !== wish.status) {
    Object.assign(changed, statusStamps(wish, changed.status, now));
    changed.paid = fullPrice(changed);
  }
  if (changes.status === 'paused' && changed.decisionDate && isDue(changed, dayOfChange(now))) {
    changed.decisionDate = null;
  }
  if (changed.wishlistId !== wish.wishlistId) changed.alternativeGroup = null;
  if (changed.url !== wish.url) {
    changed.pageName = null;
    changed.soldOutOn = null;
  }
  if (isOtherVariant(wish, changed)) changed.soldOutOn = null;
  if (changed.pendingImageUrl !== wish.pendingImageUrl) changed.pendingImageTries = null;
  Object.assign(changed, changes);
  if (isEdit(changes)) changed.updatedAt = now;
  if (changed.status !== 'purchased') changed.paid = null;
  return changed;
}

/** A fresh, Wanted wish for the same thing. Each field is named, so a new one must be decided. */
export function copyWish(wish: Wish, id: string, now: Instant, today: Day): Wish {
  const unlessPast = (day: Day | null): Day | null => (day !== null && day < today ? null : day);
  return {
    id,
    wishlistId: wish.wishlistId,
    name: wish.name,
    url: wish.url,
    pageName: wish.pageName,
    price: wish.price,
    currency: wish.currency,
    quantity: wish.quantity,
    brand: wish.brand,
    size: wish.size,
    color: wish.color,
    category: wish.category,
    targetDate: unlessPast(wish.targetDate),
    decisionDate: unlessPast(wish.decisionDate),
    priority: wish.priority,
    priceComfort: wish.priceComfort,
    status: 'wanted',
    pausedAt: null,
    purchasedAt: null,
    purchasedOn: null,
    paid: null,
    soldOutOn: wish.soldOutOn,
    orderKey: null,
    alternativeGroup: null,
    whyIWantIt: wish.whyIWantIt,
    notes: wish.notes,
    imagePath: null,
    imageFromWebsite: wish.imageFromWebsite,
    pendingImageUrl: wish.pendingImageUrl,
    pendingImageTries: null,
    source: wish.source,
    createdAt: now,
    updatedAt: now,
  };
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
function sortedIndex(wish: Wish, wishes: readonly Wish[]): number {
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
      if (before) next.splice(sortedIndex(before, next), 1);
      if (wish) next.splice(sortedIndex(wish, next), 0, wish);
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
