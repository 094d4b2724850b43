import { instantToDay } from '../dates/dates';
import type { Steps } from '../utils/steps';
import type { Instant, Wish } from '../types';
import { newWish } from '../wish/wishes';
import type { ReadRow } from './types';

export interface Placing {
  now: Instant;
  /** For amounts that name none. */
  currency: string;
  /** The same id for the same key. */
  idOf: (key: string) => string;
  /** The id of the list of that name, or of the chosen list for none. */
  listIdFor: (name: string | null) => string;
}

export function* wishesToStore(rows: readonly ReadRow[], placing: Placing): Steps<Wish[]> {
  const { now, idOf, listIdFor } = placing;
  const wishes: Wish[] = [];
  // A day is taken at noon, which may be still to come.
  const past = (moment: Instant | null): Instant | null => (moment && moment > now ? now : moment);
  for (const { key, list, fields } of rows) {
    const { paid, alternativeGroup } = fields;
    const [wishlistId, currency] = [listIdFor(list), fields.currency ?? placing.currency];
    const given = paid && { amount: paid.amount, currency: paid.currency ?? currency };
    const wish = newWish({ ...fields, currency, id: idOf(key), wishlistId, paid: given }, now);
    wish.alternativeGroup = alternativeGroup && idOf(`${wishlistId} ${alternativeGroup}`);
    wish.pausedAt &&= past(fields.pausedAt) ?? now;
    wish.purchasedAt &&= past(fields.purchasedAt) ?? now;
    wish.purchasedOn = wish.purchasedAt && instantToDay(wish.purchasedAt);
    // A millisecond apart, so that "newest first" keeps the order of the file.
    wish.createdAt =
      past(fields.createdAt) ?? new Date(Date.parse(now) - wishes.length).toISOString();
    wishes.push(wish);
    yield;
  }
  return wishes;
}
