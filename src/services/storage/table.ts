import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeSlices } from '../scheduling/timeSlices';
import { StorageError } from './errors';
import { rewriteKeys } from './keys';
import { idReader, splitLines, parseLine } from './lines';

interface Layout<Item> {
  idField: keyof Item & string;
  keys: readonly string[];
  getKey: (id: string) => string;
  toRecord: (raw: unknown) => Item | undefined;
  toLine: (record: Item) => string;
  /** Whether a stored record's upgrade could come out differently the next time it is read. */
  needsRewrite?: (raw: Record<string, unknown>) => boolean;
}

/** By key, then by id. Null removes the record. */
type Edits<Item> = Map<string, Map<string, Item | null>>;

function addEdit<Item>(edits: Edits<Item>, key: string, id: string, record: Item | null): void {
  if (!edits.get(key)?.set(id, record)) edits.set(key, new Map([[id, record]]));
}

/**
 * Records kept in AsyncStorage. A write replaces only its own lines: it cannot erase a record that
 * it has not seen, and an unreadable line stays as it is, byte for byte.
 */
export class Table<Item> {
  /** Stored lines that are not valid records. */
  readonly unreadableLines = new Set<string>();
  /** Keys that the device failed to read. */
  readonly unreadableKeys = new Set<string>();
  /** The records that `needsRewrite` picked out when they were read. */
  readonly idsToRewrite = new Set<string>();
  /** By id, the keys under which a record was found although it belongs under another. */
  private readonly wrongKeys = new Map<string, string[]>();

  constructor(readonly layout: Layout<Item>) {}

  /** Records, or whole keys, that could not be read. */
  get unreadableCount(): number {
    return this.unreadableLines.size + this.unreadableKeys.size;
  }

  /**
   * One record for each id, in the order written. Keys and lines that cannot be read are noted,
   * and the rest is returned.
   */
  async read(keys: readonly string[] = this.layout.keys): Promise<Map<string, Item>> {
    const { idField, getKey, toRecord, needsRewrite } = this.layout;
    const values = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
    const records = new Map<string, Item>();
    const slices = timeSlices();
    for (const [at, value] of values.entries()) {
      const key = keys[at] as string;
      if (value.status === 'rejected') {
        this.unreadableKeys.add(key);
        continue;
      }
      this.unreadableKeys.delete(key);
      for (const line of splitLines(value.value)) {
        const raw = parseLine(line);
        const record = toRecord(raw);
        if (!raw || !record) {
          this.unreadableLines.add(line);
          continue;
        }
        const id = record[idField] as string;
        if (needsRewrite?.(raw)) this.idsToRewrite.add(id);
        const misplaced = getKey(id) !== key;
        if (misplaced) this.wrongKeys.set(id, [...(this.wrongKeys.get(id) ?? []), key]);
        if (!misplaced || !records.has(id)) records.set(id, record);
      }
      if (slices.shouldYield()) await slices.yieldThread();
    }
    return records;
  }

  /** The keys that have a value, so that a mostly empty table need not read them all. */
  async keysInUse(): Promise<readonly string[]> {
    const { keys } = this.layout;
    const inUse = new Set(await AsyncStorage.getAllKeys().catch(() => keys));
    return keys.filter((key) => inUse.has(key));
  }

  /** May fail midway. `onStored` is called for each id that was put or removed. */
  async write(
    put: readonly Item[],
    remove: readonly string[] = [],
    onStored?: (id: string, record: Item | null) => void
  ): Promise<void> {
    const { idField, getKey } = this.layout;
    const edits: Edits<Item> = new Map();
    const leftovers: Edits<Item> = new Map();
    const queueEdit = (id: string, record: Item | null): void => {
      addEdit(edits, getKey(id), id, record);
      this.wrongKeys.get(id)?.forEach((key) => addEdit(leftovers, key, id, null));
    };
    for (const id of remove) queueEdit(id, null);
    for (const record of put) queueEdit(record[idField] as string, record);

    await this.apply(edits, (key) =>
      edits.get(key)?.forEach((record, id) => onStored?.(id, record))
    );
    // A misplaced record leaves its wrong key last, so that a crash in between cannot lose it.
    await this.apply(leftovers);
  }

  /** Stores a backup's unreadable lines as they are, unless the table already has them. */
  async storeUnreadableLines(lines: readonly string[]): Promise<void> {
    const { keys, toRecord } = this.layout;
    const fresh = [...new Set(lines.flatMap(splitLines))].filter(
      (line) => !this.unreadableLines.has(line) && toRecord(parseLine(line)) === undefined
    );
    const keyFor = (at: number): string => keys[at % keys.length] as string;
    const linesFor = (key: string): string[] => fresh.filter((_line, at) => keyFor(at) === key);
    await rewriteKeys(
      keys.slice(0, fresh.length),
      (key, value) => [...splitLines(value), ...linesFor(key)].join('\n'),
      (key) => linesFor(key).forEach((line) => this.unreadableLines.add(line))
    );
  }

  /** Validates first, so that nothing is stored that the next start could not read. */
  private serialize(record: Item): string {
    if (this.layout.toRecord(record) !== undefined) return this.layout.toLine(record);
    throw new StorageError("Couldn't save, because a value is not one that the app can keep.");
  }

  private async apply(edits: Edits<Item>, onStored?: (key: string) => void): Promise<void> {
    if (edits.size === 0) return;
    const readId = idReader(this.layout.idField);
    const edit = (key: string, value: string): string => {
      const records = edits.get(key) as Map<unknown, Item | null>;
      const lines = splitLines(value).filter(
        (line) => !records.has(readId(line)) || this.unreadableLines.has(line)
      );
      records.forEach((record) => record !== null && lines.push(this.serialize(record)));
      return lines.join('\n');
    };
    await rewriteKeys([...edits.keys()], edit, onStored);
  }
}
