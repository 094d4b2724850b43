import { statusStamps } from '../status';
import type { Steps } from '../steps';
import type { Instant, Wish } from '../types';
import type { ReadWish } from './types';

export interface Placing {
  now: Instant;
  /** For wishes whose price names none. */
  currency: string;
  /** The id for the wish with that key. */
  idOf: (key: number) => string;
  /** The id of the list of that name, or of the chosen list for none. */
  listIdFor: (name: string | null) => string;
}

export function* wishesToStore(read: readonly ReadWish[], placing: Placing): Steps<Wish[]> {
  const { now, idOf, listIdFor } = placing;
  const wishes: Wish[] = [];
  // A day is taken at noon, which may be still to come.
  const past = (moment: Instant | null): Instant | null => (moment && moment > now ? now : moment);
  for (const [
    at,
    {
      key,
      list,
      fields: { amountPaid, ...fields },
    },
  ] of read.entries()) {
    const stamps = statusStamps(undefined, fields.status, now);
    const currency = fields.currency ?? placing.currency;
    const amount = fields.status === 'purchased' ? (amountPaid ?? fields.price) : null;
    wishes.push({
      ...fields,
      id: idOf(key),
      wishlistId: listIdFor(list),
      currency,
      paid: amount === null ? null : { amount, currency },
      soldOutOn: null,
      place: null,
      rivalGroup: null,
      pendingImageTries: null,
      pausedAt: past(fields.pausedAt) ?? stamps.pausedAt,
      purchasedAt: past(fields.purchasedAt) ?? stamps.purchasedAt,
      imagePath: null,
      pendingImageUrl: null,
      // A millisecond apart, so that "newest first" keeps the order of the file.
      createdAt: past(fields.createdAt) ?? new Date(Date.parse(now) - at).toISOString(),
      updatedAt: now,
    });
    yield;
  }
  return wishes;
}
