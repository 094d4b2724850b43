import type { FullBatch, Library } from './batch';
import type { Instant, PriceHistory, Settings, Wish, Wishlist } from './types';

const CHANGES_BEFORE_SUGGESTING = 10;
const QUIET_MS = 30 * 86_400_000;

/** Once 10 wishes have changed since the last backup, and 30 days after it or a dismissal. */
export function isBackupDue(
  wishes: readonly Wish[],
  { lastBackupAt, backupDismissedAt }: Pick<Settings, 'lastBackupAt' | 'backupDismissedAt'>,
  now: Date
): boolean {
  const isRecent = (at: Instant | null) => at !== null && now.getTime() - Date.parse(at) < QUIET_MS;
  if (isRecent(lastBackupAt) || isRecent(backupDismissedAt)) return false;
  let changed = 0;
  return wishes.some(
    ({ updatedAt }) => updatedAt > (lastBackupAt ?? '') && ++changed === CHANGES_BEFORE_SUGGESTING
  );
}

/** Of each id, the offered record that is later than any held. */
function later<Item extends { id: string; updatedAt: Instant }>(
  held: ReadonlyMap<string, Item>,
  offered: readonly Item[]
): Map<string, Item> {
  const taken = new Map<string, Item>();
  for (const item of offered) {
    const rival = taken.get(item.id) ?? held.get(item.id);
    if (!rival || item.updatedAt > rival.updatedAt) taken.set(item.id, item);
  }
  return taken;
}

export interface SavedRecords {
  lists: readonly Wishlist[];
  wishes: readonly Wish[];
  prices: readonly PriceHistory[];
}

/** A restore only adds: by id, the later record wins, and the device's own wins a tie. */
export function planRestore(
  device: Library,
  backup: SavedRecords
): Pick<FullBatch, 'putLists' | 'putWishes' | 'putHistories'> {
  const lists = later(new Map(device.lists.map((list) => [list.id, list])), backup.lists);
  const wishes = later(device.wishById, backup.wishes);
  return {
    putLists: [...lists.values()],
    // A picture still to fetch would make the restore lead to a request.
    putWishes: [...wishes.values()].map((wish) =>
      wish.pendingImageUrl ? { ...wish, pendingImageUrl: null } : wish
    ),
    putHistories: backup.prices.filter(({ id }) => wishes.has(id)),
  };
}
