import { dayOfInstant } from './dates';
import { historyAfter } from './priceHistory';
import type { Steps } from './steps';
import type { Instant, PriceHistory, Wish, Wishlist } from './types';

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
  /** A history that the batch does not name follows its wish's price, and goes with the wish. */
  putHistories?: readonly PriceHistory[];
  removeHistories?: readonly string[];
}

export type FullBatch = Required<Batch>;

const HISTORIES_PER_STEP = 200;

/** The batch with all its parts, and with the changes of price history that it implies. */
export function* completeBatch(batch: Batch, library: Library, now: Instant): Steps<FullBatch> {
  const { putLists = [], removeLists = [], putWishes = [], removeWishes = [] } = batch;
  const putHistories = [...(batch.putHistories ?? [])];
  const removeHistories = [...(batch.removeHistories ?? [])];
  const named = new Set([...putHistories.map(({ id }) => id), ...removeHistories]);
  const today = dayOfInstant(now);
  for (const wish of putWishes) {
    const before = library.wishById.get(wish.id);
    const history = before && historyAfter(before, wish, library.histories.get(wish.id), today);
    if (!history || named.has(wish.id)) continue;
    if (putHistories.push(history) % HISTORIES_PER_STEP === 0) yield;
  }
  for (const id of removeWishes) if (library.histories.has(id)) removeHistories.push(id);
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

function reverse<Item extends { id: string }>(
  put: readonly Item[],
  remove: readonly string[],
  find: (id: string) => Item | undefined
): [put: Item[], remove: string[]] {
  const putBack = remove.flatMap((id) => find(id) ?? []);
  const added: string[] = [];
  for (const { id } of put) {
    const before = find(id);
    if (before) putBack.push(before);
    else added.push(id);
  }
  return [putBack, added];
}

/** The batch that takes this one back. `library` is as it was before. */
export function reverseBatch(batch: FullBatch, { lists, wishById, histories }: Library): FullBatch {
  const [putLists, removeLists] = reverse(batch.putLists, batch.removeLists, (id) =>
    lists.find((list) => list.id === id)
  );
  const [putWishes, removeWishes] = reverse(batch.putWishes, batch.removeWishes, (id) =>
    wishById.get(id)
  );
  const [putHistories, removeHistories] = reverse(batch.putHistories, batch.removeHistories, (id) =>
    histories.get(id)
  );
  return { putLists, removeLists, putWishes, removeWishes, putHistories, removeHistories };
}
