import { beginWrite } from './faults';
import { state } from './state';

function read(key: string): string | null {
  if (state.readsFail || state.unreadableKeys.has(key)) throw new Error(`Cannot read ${key}`);
  return state.storage.get(key) ?? null;
}

function write(key: string, value: string): void {
  if (typeof value !== 'string') throw new Error(`The value for ${key} is not a string`);
  beginWrite('setKey', key);
  state.storage.set(key, value);
}

function remove(key: string): void {
  beginWrite('removeKey', key);
  state.storage.delete(key);
}

/** As on iOS, a batch is written key by key. As on Android, one bad key fails a whole read. */
export default {
  getItem: async (key: string) => read(key),
  setItem: async (key: string, value: string) => write(key, value),
  removeItem: async (key: string) => remove(key),
  multiGet: async (keys: readonly string[]) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys: readonly string[]) => keys.forEach(remove),
  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
    pairs.forEach(([key, value]) => write(key, value));
  },
  async getAllKeys() {
    if (state.readsFail) throw new Error('Cannot read storage');
    return [...state.storage.keys()];
  },
};
