import {
  lacksPurchaseDay,
  readRecord,
  type RecordKind,
  type StoredRecord,
} from '@/schemas/formats';
import { Table } from './table';

function createSingleKeyTable<Kind extends RecordKind>(
  kind: Kind,
  idField: keyof StoredRecord<Kind> & string
): Table<StoredRecord<Kind>> {
  const key = `wishlist:${kind}`;
  return new Table({
    idField,
    keys: [key],
    getKey: () => key,
    toRecord: (raw) => readRecord(kind, raw),
    toLine: JSON.stringify,
  });
}

function stringifyWithoutNulls(record: object): string {
  const filled: Record<string, unknown> = {};
  for (const field in record) {
    const value = record[field as keyof object];
    if (value !== null) filled[field] = value;
  }
  return JSON.stringify(filled);
}

/**
 * Spreads records over 256 keys by the start of their id. One key for all would overflow, and one
 * for each is slow to load.
 */
function createShardedTable<Kind extends 'wishes' | 'prices'>(
  kind: Kind
): Table<StoredRecord<Kind>> {
  const keys = Array.from(
    { length: 256 },
    (_, at) => `wishlist:${kind}:${at.toString(16).padStart(2, '0')}`
  );
  return new Table<StoredRecord<Kind>>({
    idField: 'id',
    keys,
    getKey: (id) => keys[parseInt(id.slice(0, 2), 16)] ?? (keys[0] as string),
    toRecord: (raw) => readRecord(kind, raw),
    toLine: stringifyWithoutNulls,
    needsRewrite: kind === 'wishes' ? lacksPurchaseDay : undefined,
  });
}

export const tables = {
  lists: createSingleKeyTable('lists', 'id'),
  wishes: createShardedTable('wishes'),
  prices: createShardedTable('prices'),
  settings: createSingleKeyTable('settings', 'id'),
  views: createSingleKeyTable('views', 'id'),
  drafts: createSingleKeyTable('drafts', 'id'),
  reminders: createSingleKeyTable('reminders', 'wishId'),
};

export function countUnreadable(): number {
  return Object.values(tables).reduce((sum, table) => sum + table.unreadableCount, 0);
}
