import type { FullBatch, Library } from './batch';
import { isPlaceholderList } from './lists';
import { LIMITS } from '../limits';
import { cutAtWord } from '../text/cutAtWord';
import type { Instant, PriceHistory, Settings, Wish, Wishlist } from '../types';
import { spellingKey } from '../wish/suggestions';

const CHANGES_BEFORE_SUGGESTING = 10;
const SNOOZE_MS = 30 * 86_400_000;

/**
 * True once 10 wishes have changed since the last backup, unless one was made or dismissed in the
 * last 30 days.
 */
export function isBackupDue(
  wishes: readonly Wish[],
  { lastBackupAt, backupDismissedAt }: Pick<Settings, 'lastBackupAt' | 'backupDismissedAt'>,
  now: Date
): boolean {
  const isRecent = (at: Instant | null) =>
    at !== null && now.getTime() - Date.parse(at) < SNOOZE_MS;
  if (isRecent(lastBackupAt) || isRecent(backupDismissedAt)) return false;
  let changed = 0;
  return wishes.some(
    ({ updatedAt }) => updatedAt > (lastBackupAt ?? '') && ++changed === CHANGES_BEFORE_SUGGESTING
  );
}

type Versioned = { id: string; updatedAt: Instant };

interface Difference<Item> {
  /** What the device lacks. */
  added: Item[];
  /** What the device has in an earlier version. */
  later: Item[];
}

function compareRecords<Item extends Versioned>(
  held: ReadonlyMap<string, Item>,
  offered: readonly Item[]
): Difference<Item> {
  const latest = new Map<string, Item>();
  for (const item of offered) {
    const other = latest.get(item.id) ?? held.get(item.id);
    if (!other || item.updatedAt > other.updatedAt) latest.set(item.id, item);
  }
  const items = [...latest.values()];
  return {
    added: items.filter(({ id }) => !held.has(id)),
    later: items.filter(({ id }) => held.has(id)),
  };
}

export interface SavedRecords {
  lists: readonly Wishlist[];
  wishes: readonly Wish[];
  prices: readonly PriceHistory[];
}

export function compareWithBackup(
  device: Library,
  backup: SavedRecords
): { lists: Difference<Wishlist>; wishes: Difference<Wish> } {
  const lists = new Map(device.lists.map((list) => [list.id, list]));
  for (const list of backup.lists) {
    // A placeholder means that the device has lost the list itself, so the backup adds it.
    const held = lists.get(list.id);
    if (held && isPlaceholderList(held) && !isPlaceholderList(list)) lists.delete(list.id);
  }
  return {
    lists: compareRecords(lists, backup.lists),
    wishes: compareRecords(device.wishById, backup.wishes),
  };
}

const takeRecords = <Item>({ added, later }: Difference<Item>, replace: boolean): Item[] =>
  replace ? added.concat(later) : added;

/** The first of "Desk (restored)", "Desk (restored 2)" and so on that is not taken. */
function findFreeName(name: string, taken: ReadonlySet<string>): string {
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? ' (restored)' : ` (restored ${count})`;
    const candidate = cutAtWord(name, LIMITS.listName - suffix.length) + suffix;
    if (!taken.has(spellingKey(candidate))) return candidate;
  }
}

/** New names for the lists that a restore would give the name of another list on the device. */
export function renameClashingLists(
  deviceLists: readonly Wishlist[],
  difference: Difference<Wishlist>,
  replace: boolean
): Map<Wishlist, string> {
  const incoming = takeRecords(difference, replace);
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const nameKey = ({ name }: Wishlist): string => spellingKey(name);
  const currentNames = new Map(deviceLists.map((list) => [list.id, nameKey(list)]));
  const staying = new Set(deviceLists.filter(({ id }) => !incomingIds.has(id)).map(nameKey));
  const taken = new Set([...staying, ...incoming.map(nameKey)]);

  const newNames = new Map<Wishlist, string>();
  for (const list of incoming) {
    // The user may have given two lists one name, and a restore leaves those as they are.
    if (!staying.has(nameKey(list)) || currentNames.get(list.id) === nameKey(list)) continue;
    const name = findFreeName(list.name, taken);
    taken.add(spellingKey(name));
    newNames.set(list, name);
  }
  return newNames;
}

/** Maps each group of alternatives to its list, going by the wishes that the restore leaves alone. */
function findAlternativeGroupLists(
  { wishes }: Library,
  taken: ReadonlySet<string>
): Map<string, string> {
  const lists = new Map<string, string>();
  for (const { id, alternativeGroup, wishlistId } of wishes)
    if (alternativeGroup !== null && !taken.has(id)) lists.set(alternativeGroup, wishlistId);
  return lists;
}

/**
 * Adds what the device lacks. With `replace`, the backup's later versions are taken too, each
 * whole: a wish has the backup's price history, or none.
 */
export function planRestore(
  device: Library,
  backup: SavedRecords,
  replace: boolean
): Pick<FullBatch, 'putLists' | 'putWishes' | 'putHistories' | 'removeHistories'> {
  const difference = compareWithBackup(device, backup);
  const newNames = renameClashingLists(device.lists, difference.lists, replace);
  const wishes = takeRecords(difference.wishes, replace);
  const ids = new Set(wishes.map(({ id }) => id));
  const putHistories = backup.prices.filter(({ id }) => ids.has(id));
  const withHistory = new Set(putHistories.map(({ id }) => id));
  const alternativesList = findAlternativeGroupLists(device, ids);

  function adaptToDevice(wish: Wish): Wish {
    const { alternativeGroup, wishlistId, pendingImageUrl } = wish;
    const alternativesLeft =
      (alternativesList.get(alternativeGroup ?? '') ?? wishlistId) !== wishlistId;
    if (!alternativesLeft && pendingImageUrl === null) return wish;
    // A restore must make no request, so a picture that was still to be downloaded is dropped.
    const withoutFetch = { ...wish, pendingImageUrl: null, pendingImageTries: null };
    return { ...withoutFetch, alternativeGroup: alternativesLeft ? null : alternativeGroup };
  }

  return {
    // A renamed list keeps its `updatedAt`, so that the new name never counts as a later version.
    putLists: takeRecords(difference.lists, replace).map((list) => ({
      ...list,
      name: newNames.get(list) ?? list.name,
    })),
    putWishes: wishes.map(adaptToDevice),
    putHistories,
    removeHistories: [...ids].filter(
      (id) => !withHistory.has(id) && (device.wishById.has(id) || device.histories.has(id))
    ),
  };
}
