import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { timeSlices } from '../timeSlices';
import { StorageRefusal } from './errors';
import { claimFormat } from './format';

/** Android cannot read back a value of more than about 2 MB. */
const MOST_BYTES_PER_KEY = 1_900_000;

interface Layout<Item> {
  schema: z.ZodType<Item>;
  idField: keyof Item & string;
  keys: readonly string[];
  keyOf: (id: string) => string;
  toLine: (record: Item) => string;
}

function parseLine(line: string): Record<string, unknown> | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

const linesOf = (value: string | null): string[] => (value ? value.split('\n') : []);

function refuseOversized(value: string): void {
  if (value.length * 3 <= MOST_BYTES_PER_KEY) return;
  if (new TextEncoder().encode(value).length <= MOST_BYTES_PER_KEY) return;
  throw new StorageRefusal('There is too much text to store. Shorten it and try again.');
}

/**
 * Records kept in AsyncStorage, one line of JSON each, so that damage to one spares the others.
 * A write reads its key afresh and replaces only its own lines: it cannot erase a record that it
 * has not seen, and an unreadable line stays as it is, byte for byte.
 */
export class Table<Item> {
  /** Lines that were set aside when read. */
  private readonly unreadableLines = new Set<string>();
  /** Keys that the device failed to read. */
  readonly unreadableKeys = new Set<string>();

  constructor(readonly layout: Layout<Item>) {}

  /** Records, or whole keys, that could not be read. */
  get unreadableCount(): number {
    return this.unreadableLines.size + this.unreadableKeys.size;
  }

  /** Throws if no key can be read; otherwise the failures are noted and the rest is returned. */
  async read(keys: readonly string[] = this.layout.keys): Promise<Item[]> {
    const values = await Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
    const [first] = values;
    if (first?.status === 'rejected' && values.every(({ status }) => status === 'rejected')) {
      throw first.reason;
    }
    const records: Item[] = [];
    const slices = timeSlices();
    for (const [at, value] of values.entries()) {
      const key = keys[at] as string;
      if (value.status === 'rejected') {
        this.unreadableKeys.add(key);
        continue;
      }
      this.unreadableKeys.delete(key);
      for (const line of linesOf(value.value)) {
        const { data } = this.layout.schema.safeParse(parseLine(line));
        if (data === undefined) this.unreadableLines.add(line);
        else records.push(data);
      }
      if (slices.due()) await slices.rest();
    }
    return records;
  }

  /** Each key is written whole or not at all, but a failure may come between two keys. */
  async write(put: readonly Item[], remove: readonly string[] = []): Promise<void> {
    const { idField, keyOf, toLine } = this.layout;
    const changesByKey = new Map<string, Map<unknown, Item | null>>();
    const note = (id: string, record: Item | null): void => {
      const key = keyOf(id);
      changesByKey.set(key, (changesByKey.get(key) ?? new Map()).set(id, record));
    };
    for (const id of remove) note(id, null);
    for (const record of put) note(record[idField] as string, record);

    const values = await Promise.all(
      [...changesByKey.keys()].map((key) => AsyncStorage.getItem(key))
    ).catch(() => {
      throw new StorageRefusal("Couldn't save, because some stored data can't be read.");
    });
    const writes: [string, string][] = [];
    const slices = timeSlices();
    for (const [at, [key, changes]] of [...changesByKey].entries()) {
      const before = values[at] ?? '';
      const lines = linesOf(before).filter(
        (line) => this.unreadableLines.has(line) || !changes.has(parseLine(line)?.[idField])
      );
      for (const record of changes.values()) if (record !== null) lines.push(toLine(record));
      const after = lines.join('\n');
      refuseOversized(after);
      if (after !== before) writes.push([key, after]);
      if (slices.due()) await slices.rest();
    }
    if (writes.length === 0) return;
    await claimFormat();
    await AsyncStorage.multiSet(writes);
  }
}
