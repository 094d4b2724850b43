import { instantToDay } from '../dates/dates';
import { getPriceHistory, samePrice, withFormerVariant, withPrice } from '../prices/priceHistory';
import type { Steps } from '../utils/steps';
import type { Instant, PriceHistory, Wish, Wishlist } from '../types';

export interface Library {
  /** In the user's order. */
  lists: readonly Wishlist[];
  /** Newest first. */
  wishes: readonly Wish[];
  wishById: ReadonlyMap<string, Wish>;
  /** By wish id. */
  histories: ReadonlyMap<string, PriceHistory>;
}

/** Any number of records to add or replace, and ids to remove. */
export interface Batch {
  putLists?: readonly Wishlist[];
  removeLists?: readonly string[];
  putWishes?: readonly Wish[];
  removeWishes?: readonly string[];
  /** A history that is not given here is updated from its wish's price, and removed with the wish. */
  putHistories?: readonly PriceHistory[];
  removeHistories?: readonly string[];
  /** The user typed the new prices, so each corrects a point of the same day. */
  pricesTyped?: boolean;
}

export type FullBatch = Required<Omit<Batch, 'pricesTyped'>>;

const HISTORIES_PER_STEP = 200;

/** Fills in the missing parts of a batch, and adds the price histories that its new prices imply. */
export function* completeBatch(batch: Batch, library: Library, now: Instant): Steps<FullBatch> {
  const { putLists = [], removeLists = [], putWishes = [], removeWishes = [] } = batch;
  const histories = new Map(batch.putHistories?.map((history) => [history.id, history]));
  const removed = new Set(batch.removeHistories);
  const today = instantToDay(now);
  let written = 0;
  for (const wish of putWishes) {
    const before = library.wishById.get(wish.id);
    if (!before || samePrice(before, wish)) continue;
    const { id, price, currency } = before;
    const former = { price, currency, points: getPriceHistory(before, library.histories.get(id)) };
    const earlier = withFormerVariant(former.points, before, wish);
    const points =
      histories.has(id) || removed.delete(id)
        ? getPriceHistory(wish, histories.get(id))
        : withPrice(earlier, wish, today, batch.pricesTyped === true);
    histories.set(id, { id, points, former });
    if ((written += 1) % HISTORIES_PER_STEP === 0) yield;
  }
  for (const id of removeWishes) if (library.histories.has(id)) removed.add(id);
  const [putHistories, removeHistories] = [[...histories.values()], [...removed]];
  return { putLists, removeLists, putWishes, removeWishes, putHistories, removeHistories };
}

export function leavesWishWithoutList(batch: FullBatch, { lists, wishes }: Library): boolean {
  const listIds = new Set([...lists, ...batch.putLists].map(({ id }) => id));
  for (const id of batch.removeLists) listIds.delete(id);
  if (batch.putWishes.some(({ wishlistId }) => !listIds.has(wishlistId))) return true;
  if (batch.removeLists.length === 0) return false;
  const handled = new Set([...batch.removeWishes, ...batch.putWishes.map(({ id }) => id)]);
  return wishes.some(({ id, wishlistId }) => !listIds.has(wishlistId) && !handled.has(id));
}
