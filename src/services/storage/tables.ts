import { lacksPurchaseDay, readRecord, type RecordKind, type RecordOf } from '@/schemas/formats';
import { Table } from './table';

function underOneKey<Kind extends RecordKind>(
  kind: Kind,
  idField: keyof RecordOf<Kind> & string
): Table<RecordOf<Kind>> {
  const key = `wishlist:${kind}`;
  return new Table({
    idField,
    keys: [key],
    keyOf: () => key,
    toRecord: (raw) => readRecord(kind, raw),
    toLine: JSON.stringify,
  });
}

function withoutEmptyFields(record: object): string {
  const filled: Record<string, unknown> = {};
  for (const field in record) {
    const value = record[field as keyof object];
    if (value !== null) filled[field] = value;
  }
  return JSON.stringify(filled);
}

/** By the first two digits of the id. One key would overflow, and one key each is slow to load. */
function spreadOverKeys<Kind extends 'wishes' | 'prices'>(kind: Kind): Table<RecordOf<Kind>> {
  const keys = Array.from(
    { length: 256 },
    (_, at) => `wishlist:${kind}:${at.toString(16).padStart(2, '0')}`
  );
  return new Table<RecordOf<Kind>>({
    idField: 'id',
    keys,
    keyOf: (id) => keys[parseInt(id.slice(0, 2), 16)] ?? (keys[0] as string),
    toRecord: (raw) => readRecord(kind, raw),
    toLine: withoutEmptyFields,
    needsRewrite: kind === 'wishes' ? lacksPurchaseDay : undefined,
  });
}

export const tables = {
  lists: underOneKey('lists', 'id'),
  wishes: spreadOverKeys('wishes'),
  prices: spreadOverKeys('prices'),
  settings: underOneKey('settings', 'id'),
  views: underOneKey('views', 'id'),
  drafts: underOneKey('drafts', 'id'),
  reminders: underOneKey('reminders', 'wishId'),
};

export function countUnreadable(): number {
  return Object.values(tables).reduce((sum, table) => sum + table.unreadableCount, 0);
}
