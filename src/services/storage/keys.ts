import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeSlices } from '../scheduling/timeSlices';
import { StorageError } from './errors';
import { storeFormatNumber } from './format';

/** Android cannot read back a value of more than about 2 MB. */
const MAX_BYTES_PER_KEY = 1_900_000;
const KEYS_PER_CALL = 32;

function checkValueSize(value: string): void {
  if (value.length * 3 <= MAX_BYTES_PER_KEY) return;
  if (new TextEncoder().encode(value).length <= MAX_BYTES_PER_KEY) return;
  throw new StorageError('There is too much text to store. Shorten it and try again.');
}

/**
 * Reads each key again and stores the result of `edit`. A key is written whole or not at all, but a
 * failure may come between two keys, so `onStored` is called for each key that has its new value.
 */
export async function rewriteKeys(
  keys: readonly string[],
  edit: (key: string, value: string) => string,
  onStored?: (key: string) => void
): Promise<void> {
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key))).catch(() => {
    throw new StorageError("Couldn't save, because some stored data can't be read.");
  });
  const writes: [string, string][] = [];
  const unchanged: string[] = [];
  const slices = timeSlices();
  for (const [at, key] of keys.entries()) {
    const before = values[at] ?? '';
    const after = edit(key, before);
    checkValueSize(after);
    if (after === before) unchanged.push(key);
    else writes.push([key, after]);
    if (slices.shouldYield()) await slices.yieldThread();
  }
  for (const key of unchanged) onStored?.(key);
  if (writes.length > 0) await storeFormatNumber();
  for (let at = 0; at < writes.length; at += KEYS_PER_CALL) {
    const some = writes.slice(at, at + KEYS_PER_CALL);
    try {
      await AsyncStorage.multiSet(some);
    } catch (error) {
      // On iOS the keys before the failure have been written.
      for (const [key, value] of some) {
        if ((await AsyncStorage.getItem(key).catch(() => null)) === value) onStored?.(key);
      }
      throw error;
    }
    for (const [key] of some) onStored?.(key);
    if (slices.shouldYield()) await slices.yieldThread();
  }
}
