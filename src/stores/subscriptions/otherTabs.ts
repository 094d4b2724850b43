import { coalesceCalls } from '@/services/scheduling/coalesceCalls';
import type { Table } from '@/services/storage/table';
import { tables } from '@/services/storage/tables';
import { watchOtherTabs } from '@/services/storage/tabs';
import { readDrafts } from '../edit';
import {
  loadLists,
  recoverLists,
  applyStoredChanges,
  useLibraryStore,
} from '../library/libraryStore';
import { waitUntilOpen, catchUpBeforeWrites } from '../library/loadStore';
import { readSettings } from '../preferences/settingsStore';
import { readViews } from '../preferences/viewStore';

const changedKeys = new Set<string>();

/** The records under the changed keys that differ from memory. Null marks a deleted record. */
async function readChanges<Item>(
  table: Table<Item>,
  known: ReadonlyMap<string, Item>,
  changed: ReadonlySet<string>
): Promise<Map<string, Item | null>> {
  const { keys, getKey, toRecord } = table.layout;
  const changes = new Map<string, Item | null>();
  const read = await table.read(keys.filter((key) => changed.has(key)));
  known.forEach((_record, id) => {
    const reread = changed.has(getKey(id)) && !table.unreadableKeys.has(getKey(id));
    if (reread && !read.has(id)) changes.set(id, null);
  });
  read.forEach((record, id) => {
    if (JSON.stringify(record) !== JSON.stringify(toRecord(known.get(id)))) changes.set(id, record);
  });
  return changes;
}

async function readChangedKeys(): Promise<void> {
  const changed = new Set(changedKeys);
  changedKeys.clear();
  const touches = ({ layout }: { layout: { keys: readonly string[] } }): boolean =>
    layout.keys.some((key) => changed.has(key));

  if (touches(tables.lists)) await loadLists();
  if (touches(tables.settings)) await readSettings();
  if (touches(tables.views)) await readViews();
  const { wishById, histories } = useLibraryStore.getState();
  await applyStoredChanges({
    lists: new Map(),
    wishes: await readChanges(tables.wishes, wishById, changed),
    histories: await readChanges(tables.prices, histories, changed),
  });
  recoverLists();
  // Drafts are read after the wishes, which show whether a missing draft was saved or discarded.
  if (touches(tables.drafts)) await readDrafts();
}

/** The write queue reads other tabs' changes before each task, so an empty task is enough. */
const catchUpSoon = coalesceCalls(() => waitUntilOpen().catch(() => undefined));

/**
 * Keeps this browser tab in step with the others, until the returned function is called. No change
 * is planned on records that another tab has changed since.
 */
export function subscribeToOtherTabs(): () => void {
  catchUpBeforeWrites(() => (changedKeys.size > 0 ? readChangedKeys() : undefined));
  return watchOtherTabs((key) => {
    if (!Object.values(tables).some(({ layout }) => layout.keys.includes(key))) return;
    changedKeys.add(key);
    void catchUpSoon();
  });
}
