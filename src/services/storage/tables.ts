import type { z } from 'zod';
import type { Wish } from '@/domain/types';
import {
  draftRecord,
  reminderRecord,
  settingRecord,
  viewRecord,
  wishlistRecord,
  wishRecord,
} from '@/schemas/records';
import { Table } from './table';

function underOneKey<Item>(
  name: string,
  schema: z.ZodType<Item>,
  idField: keyof Item & string
): Table<Item> {
  const key = `wishlist:${name}`;
  return new Table({ schema, idField, keys: [key], keyOf: () => key, toLine: JSON.stringify });
}

// One key for all wishes would overflow, and one key each is slow to load.
const WISH_KEYS = Array.from(
  { length: 256 },
  (_, at) => `wishlist:wishes:${at.toString(16).padStart(2, '0')}`
);

function withoutEmptyFields(wish: Wish): string {
  const filled = Object.keys(wish).filter((field) => wish[field as keyof Wish] !== null);
  return JSON.stringify(wish, filled);
}

export const tables = {
  lists: underOneKey('lists', wishlistRecord, 'id'),
  settings: underOneKey('settings', settingRecord, 'id'),
  views: underOneKey('views', viewRecord, 'id'),
  drafts: underOneKey('drafts', draftRecord, 'id'),
  reminders: underOneKey('reminders', reminderRecord, 'wishId'),
  wishes: new Table<Wish>({
    schema: wishRecord,
    idField: 'id',
    keys: WISH_KEYS,
    keyOf: (id) => WISH_KEYS[parseInt(id.slice(0, 2), 16) || 0] as string,
    toLine: withoutEmptyFields,
  }),
};

export function countUnreadable(): number {
  return Object.values(tables).reduce((sum, table) => sum + table.unreadableCount, 0);
}
