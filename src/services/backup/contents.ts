import type { SavedRecords } from '@/domain/library/backup';
import type { ViewPrefs, Wish } from '@/domain/types';
import type { SettingRecord } from '@/schemas/records';

/** The tables that a backup and the recovery copy hold. Drafts and pending reminders stay behind. */
export const SAVED_TABLES = ['lists', 'wishes', 'prices', 'settings', 'views'] as const;
export type SavedTable = (typeof SAVED_TABLES)[number];

export interface Contents extends SavedRecords {
  settings: readonly SettingRecord[];
  views: readonly ViewPrefs[];
  /** The stored lines that could not be read, untouched. */
  unreadable: Record<SavedTable, readonly string[]>;
}

export const MANIFEST = 'wishlist-backup.json';
export const PICTURES = 'pictures/';

export type Folder = 'records' | 'unreadable';

export function partName(folder: Folder, table: SavedTable, number: number): string {
  return `${folder}/${table}-${number}.json`;
}

const PART_NAME = new RegExp(`^(records|unreadable)/(${SAVED_TABLES.join('|')})-\\d+\\.json$`);

export function readPartName(name: string): { folder: Folder; table: SavedTable } | undefined {
  const match = PART_NAME.exec(name);
  return match ? { folder: match[1] as Folder, table: match[2] as SavedTable } : undefined;
}

const NAMED_PICTURE = /"imagePath":"(\w[\w.-]*)"/g;

/** The pictures that damaged wishes still name. */
export function findPicturesInRawLines({ unreadable }: Contents): string[] {
  return [...unreadable.wishes.join('\n').matchAll(NAMED_PICTURE)].map(([, name]) => name ?? '');
}

export const listPictures = (wishes: readonly Wish[]): string[] =>
  wishes.map((wish) => wish.imagePath).filter((name) => name !== null);
