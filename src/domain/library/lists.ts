import { spellingKey } from '../wish/suggestions';
import { tidyName } from '../text/text';
import type { Wish, Wishlist } from '../types';

/** The id of the view that holds every wish. */
export const ALL_WISHES = 'all';

export function wishesIn(wishes: readonly Wish[], viewId: string): readonly Wish[] {
  return viewId === ALL_WISHES ? wishes : wishes.filter((wish) => wish.wishlistId === viewId);
}

export function isColorTag(tag: string): boolean {
  return /^#[0-9a-f]{6}$/i.test(tag);
}

export function sortLists(lists: readonly Wishlist[]): Wishlist[] {
  return [...lists].sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
}

export interface ListSummary {
  count: number;
  /** From the newest wish that has a picture. */
  imagePath: string | null;
}

/** Returns a summary for each list id. `wishes` must be newest first. */
export function summarizeLists(wishes: readonly Wish[]): Map<string, ListSummary> {
  const summaries = new Map<string, ListSummary>();
  for (const { wishlistId, imagePath } of wishes) {
    const summary = summaries.get(wishlistId);
    if (summary === undefined) summaries.set(wishlistId, { count: 1, imagePath });
    else {
      summary.count += 1;
      summary.imagePath ??= imagePath;
    }
  }
  return summaries;
}

/** Older than any real list, so that the real one wins in a restore. */
const NEVER_SAVED = new Date(0).toISOString();

export const isPlaceholderList = ({ updatedAt }: Wishlist): boolean => updatedAt === NEVER_SAVED;

/** Makes a list for wishes whose own list is missing or unreadable, so that they can be opened. */
export function createPlaceholderLists(
  lists: readonly Wishlist[],
  wishes: readonly Wish[]
): Wishlist[] {
  const known = new Set(lists.map((list) => list.id));
  const recovered: Wishlist[] = [];
  for (const { wishlistId: id, createdAt } of wishes) {
    if (known.has(id)) continue;
    known.add(id);
    const sortIndex = nextSortIndex(lists) + recovered.length;
    recovered.push({
      id,
      name: 'Recovered wishes',
      tag: null,
      budget: null,
      createdAt,
      updatedAt: NEVER_SAVED,
      sortIndex,
    });
  }
  return recovered;
}

export function nextSortIndex(lists: readonly Wishlist[]): number {
  return Math.max(-1, ...lists.map((list) => list.sortIndex)) + 1;
}

/** Clamps `to` to the array. Returns the same array if nothing moves. */
export function moveItem<Item>(items: readonly Item[], from: number, to: number): readonly Item[] {
  const place = Math.min(Math.max(to, 0), items.length - 1);
  if (place === from || items[from] === undefined) return items;
  const order = [...items];
  order.splice(place, 0, ...order.splice(from, 1));
  return order;
}

export function findListByName(lists: readonly Wishlist[], name: string): Wishlist | undefined {
  const key = spellingKey(name);
  return lists.find((list) => spellingKey(list.name) === key);
}

/** Whether a list other than `exceptId` has that name, as people would read it. */
export function isNameInUse(lists: readonly Wishlist[], name: string, exceptId?: string): boolean {
  const others = lists.filter(({ id }) => id !== exceptId);
  return findListByName(others, tidyName(name)) !== undefined;
}
