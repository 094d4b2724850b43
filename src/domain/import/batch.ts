import type { Steps } from '../utils/steps';
import type { Instant, Money, Wish } from '../types';
import { fullPrice } from '../wish/cost';
import { newWish } from '../wish/wishes';
import type { ReadFields, ReadRow } from './types';

export interface StoreContext {
  now: Instant;
  /** For amounts that name none. */
  currency: string;
  /** The same id for the same key. */
  idForKey: (key: string) => string;
  /** The id of the list of that name, or of the chosen list for none. */
  listIdFor: (name: string | null) => string;
}

/** What a row says was paid. `defaultCurrency` is for amounts that name none. */
export function amountPaid(fields: ReadFields, defaultCurrency: string): Money | null {
  const { paid, price, quantity } = fields;
  const currency = fields.currency ?? defaultCurrency;
  if (paid === 'price') return fullPrice({ price, quantity, currency });
  return paid && { amount: paid.amount, currency: paid.currency ?? currency };
}

export function* wishesToStore(rows: readonly ReadRow[], context: StoreContext): Steps<Wish[]> {
  const { now, idForKey, listIdFor } = context;
  const wishes: Wish[] = [];
  // A day is taken at noon, which may be still to come.
  const past = (moment: Instant | null): Instant | null => (moment && moment > now ? now : moment);
  for (const { key, list, fields } of rows) {
    const { alternativeGroup } = fields;
    const [wishlistId, currency] = [listIdFor(list), fields.currency ?? context.currency];
    const paid = amountPaid(fields, currency);
    const wish = newWish({ ...fields, currency, id: idForKey(key), wishlistId, paid }, now);
    wish.alternativeGroup = alternativeGroup && idForKey(`${wishlistId} ${alternativeGroup}`);
    wish.pausedAt &&= past(fields.pausedAt) ?? now;
    wish.purchasedAt = past(fields.purchasedAt);
    wish.purchasedOn = fields.purchasedOn;
    // A millisecond apart, so that "newest first" keeps the order of the file.
    wish.createdAt =
      past(fields.createdAt) ?? new Date(Date.parse(now) - wishes.length).toISOString();
    wishes.push(wish);
    yield;
  }
  return wishes;
}
