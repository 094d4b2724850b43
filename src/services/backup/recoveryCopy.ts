// A copy of the stored keys and values in a file, because AsyncStorage can reset itself on both systems.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT } from '@/schemas/formats';
import { NewerFormatError } from '../storage/errors';
import { FORMAT_KEY } from '../storage/format';
import { rewriteKeys } from '../storage/keys';
import { idReader, splitLines, parseLine } from '../storage/lines';
import { tables } from '../storage/tables';
import { SAVED_TABLES } from './contents';
import { readCopyFile, replaceCopyFile } from './copyFile';

/**
 * While this key exists, storage has not been reset since the copy was made. A recovery writes it
 * last. Without it the copy is never overwritten.
 */
const COPIED_KEY = 'wishlist:copied';

type Values = Map<string, string>;

const COPIED = SAVED_TABLES.flatMap((name) =>
  tables[name].layout.keys.map((key) => ({ key, table: tables[name] }))
);

const toText = (values: Values): string =>
  [...values].map((pair) => JSON.stringify(pair)).join('\n');

/** One line for each key, so that damage to one spares the others. */
function fromText(text: string): Values {
  const pairs = splitLines(text).map((line): unknown => parseLine(line));
  const isPair = (pair: unknown): pair is [string, string] =>
    Array.isArray(pair) && typeof pair[1] === 'string';
  return new Map(pairs.filter(isPair));
}

const readId = idReader('id');

/** All of `stored`, and those lines of `copied` that none of its `readable` lines replaces. */
function withMissingLines(stored: string[], readable: string[], copied: string[]): string {
  const ids = new Set(readable.map(readId));
  const held = new Set(stored);
  const missing = copied.filter((line) => !held.has(line) && !ids.has(readId(line)));
  return [...stored, ...missing].join('\n');
}

/**
 * Call it from the storage queue, after a successful load. It never yields to a timer, because
 * timers stop in the background.
 */
export async function refreshRecoveryCopy(): Promise<void> {
  const [format, marked, before] = await Promise.all([
    AsyncStorage.getItem(FORMAT_KEY),
    AsyncStorage.getItem(COPIED_KEY),
    readCopyFile(),
  ]);
  if (format === null || (marked === null && before !== '')) return;

  const stored = await Promise.allSettled(COPIED.map(({ key }) => AsyncStorage.getItem(key)));
  const values: Values = new Map([[FORMAT_KEY, format]]);
  let copied: Values | undefined;
  for (const [at, { key, table }] of COPIED.entries()) {
    const read = stored[at];
    let value = read?.status === 'fulfilled' ? (read.value ?? '') : '';
    const lines = table.unreadableLines.size > 0 ? splitLines(value) : [];
    const readable = lines.filter((line) => !table.unreadableLines.has(line));
    if (read?.status === 'rejected' || readable.length < lines.length) {
      // The copy may hold the only good version of a damaged record, so that version is kept.
      copied ??= fromText(before);
      value = withMissingLines(lines, readable, splitLines(copied.get(key) ?? ''));
    }
    if (value !== '') values.set(key, value);
  }

  if (marked === null) await AsyncStorage.setItem(COPIED_KEY, 'yes');
  const text = toText(values);
  if (text !== before) await replaceCopyFile(text);
}

/**
 * Call it from the storage queue, before the load. If storage has been reset, it adds the copy's
 * records and resolves to whether they had any list. If it is interrupted, the next call finishes.
 */
export async function restoreRecoveryCopy(): Promise<boolean> {
  if ((await AsyncStorage.getItem(COPIED_KEY)) !== null) return false;
  const copied = fromText(await readCopyFile());
  const format = copied.get(FORMAT_KEY);
  if (format === undefined) return false;
  if (Number(format) > FORMAT) throw new NewerFormatError();

  copied.delete(FORMAT_KEY);
  await rewriteKeys([...copied.keys()], (key, stored) => {
    // A record that was saved since the reset is later than the copy's.
    const lines = splitLines(stored);
    return withMissingLines(lines, lines, splitLines(copied.get(key) ?? ''));
  });
  await AsyncStorage.setItem(COPIED_KEY, 'yes');
  return tables.lists.layout.keys.some((key) => copied.has(key));
}
