import type { z } from 'zod';
import { dateToDay } from '@/domain/dates/dates';
import { LIMITS } from '@/domain/limits';
import { maxCodeUnits, capCombiningMarks } from '@/domain/text/text';
import { draftRecord } from './draftRecord';
import { withLoadedPage } from './draftUpgrade';
import {
  priceHistoryRecord,
  reminderRecord,
  settingRecord,
  viewRecord,
  wishlistRecord,
  wishRecord,
  withEveryWishField,
} from './records';

/** The format that this release writes, in storage and in backups. */
export const FORMAT = 4;

const SCHEMAS = {
  lists: wishlistRecord,
  wishes: wishRecord,
  prices: priceHistoryRecord,
  settings: settingRecord,
  views: viewRecord,
  drafts: draftRecord,
  reminders: reminderRecord,
};

export type RecordKind = keyof typeof SCHEMAS;
export type StoredRecord<Kind extends RecordKind> = z.infer<(typeof SCHEMAS)[Kind]>;

type Upgrade = Partial<Record<RecordKind, (record: Record<string, unknown>) => object>>;

/** Format 1 took names with any number of accents on one letter, which take seconds to draw. */
function withCappedName(wish: { name?: unknown }): object {
  const { name } = wish;
  const isOverlong = typeof name === 'string' && name.length > maxCodeUnits(LIMITS.name);
  return isOverlong ? { ...wish, name: capCombiningMarks(name) } : wish;
}

/**
 * Before format 3, a purchase had a bare amount in the wish's currency, or else cost its price.
 * Every wish written since has a quantity, which tells the two apart.
 */
function withAmountPaid(wish: Record<string, unknown>): object {
  if (wish.status !== 'purchased' || 'quantity' in wish) return wish;
  const amount = wish.amountPaid ?? wish.price ?? null;
  return { ...wish, paid: amount === null ? null : { amount, currency: wish.currency } };
}

/** Before format 3, a draft's price went with its currency, and what it had loaded with its link. */
function withOrigins(draft: Record<string, unknown>): object {
  if ('givenIn' in draft) return draft;
  const { currency, url } = Object(draft.changes) as { currency?: unknown; url?: unknown };
  return { ...draft, givenIn: currency ? { price: currency } : {}, loadedFrom: url };
}

/** Before format 4, a purchase had a timestamp but no day. One whose day is unknown has neither. */
export function lacksPurchaseDay(wish: Record<string, unknown>): boolean {
  return Boolean(wish.purchasedAt) && !wish.purchasedOn;
}

/** This runs on every wish at every start, so it makes one copy and changes that in place. */
function toFormat4Wish(stored: Record<string, unknown>): object {
  const wish = withEveryWishField(stored);
  wish.orderKey ??= wish.place;
  wish.alternativeGroup ??= wish.rivalGroup;
  if (lacksPurchaseDay(wish) && typeof wish.purchasedAt === 'string') {
    const purchasedAt = new Date(wish.purchasedAt);
    // The schema refuses a damaged timestamp afterwards.
    if (Math.abs(purchasedAt.getUTCFullYear()) < 10_000) wish.purchasedOn = dateToDay(purchasedAt);
  }
  return wish;
}

/**
 * Upgrade steps, keyed by the format that they produce. Storage can hold records of several formats
 * at once, so every step runs on every record and must leave a later one as it is. A new optional
 * field needs no step.
 */
const UPGRADES: Record<number, Upgrade> = {
  2: { wishes: withCappedName, drafts: (draft) => ({ pagePrices: [], ...draft }) },
  3: { drafts: withOrigins, wishes: withAmountPaid },
  4: {
    drafts: withLoadedPage,
    wishes: toFormat4Wish,
  },
};

const STEPS = Object.values(UPGRADES);

/** Upgrades and validates a record of any format. Returns undefined if it is not valid. */
export function readRecord<Kind extends RecordKind>(
  kind: Kind,
  raw: unknown
): StoredRecord<Kind> | undefined {
  if (typeof raw !== 'object' || raw === null) return undefined;
  let record = raw;
  for (let at = 0; at < STEPS.length; at += 1)
    record = STEPS[at]?.[kind]?.(record as Record<string, unknown>) ?? record;
  return SCHEMAS[kind].safeParse(record).data as StoredRecord<Kind> | undefined;
}
