// Wishes and lists for tests, benchmarks and screenshots. None of this is in the app.
import { instantToDay } from '@/domain/dates/dates';
import { fullPrice } from '@/domain/wish/cost';
import type { PriceHistory, Settings, Wish, Wishlist } from '@/domain/types';
import { FORMAT } from '@/schemas/formats';
import type { SettingRecord } from '@/schemas/records';
import { FORMAT_KEY } from '@/services/storage/format';
import type { Table } from '@/services/storage/table';
import { tables } from '@/services/storage/tables';

const START = Date.UTC(2026, 0, 1);

/** A UUID that is the same for the same number, and spreads over the storage keys. */
export function sampleId(number: number): string {
  const head = (Math.imul(number + 1, 2654435761) >>> 0).toString(16).padStart(8, '0');
  return `${head}-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function sampleList(number: number, fields: Partial<Wishlist> = {}): Wishlist {
  const createdAt = new Date(START).toISOString();
  const id = sampleId(900_000 + number);
  return {
    id,
    name: `List ${number}`,
    tag: null,
    budget: null,
    createdAt,
    updatedAt: createdAt,
    sortIndex: number,
    ...fields,
  };
}

/**
 * A higher number is newer. By default it is in list 0, and a purchased one was bought at full
 * price.
 */
export function sampleWish(number: number, fields: Partial<Wish> = {}): Wish {
  const createdAt = new Date(START + number * 60_000).toISOString();
  const wish: Wish = {
    id: sampleId(number),
    wishlistId: sampleList(0).id,
    name: `Wish ${number}`,
    url: null,
    pageName: null,
    price: null,
    currency: 'EUR',
    quantity: 1,
    brand: null,
    size: null,
    color: null,
    category: null,
    targetDate: null,
    decisionDate: null,
    priority: 2,
    priceComfort: null,
    status: 'wanted',
    pausedAt: fields.status === 'paused' ? createdAt : null,
    purchasedAt: fields.status === 'purchased' ? createdAt : null,
    purchasedOn: null,
    paid: null,
    soldOutOn: null,
    orderKey: null,
    alternativeGroup: null,
    whyIWantIt: null,
    notes: null,
    imagePath: null,
    imageFromWebsite: null,
    pendingImageUrl: null,
    pendingImageTries: null,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  if (wish.status === 'purchased' && fields.paid === undefined) wish.paid = fullPrice(wish);
  wish.purchasedOn ??= wish.purchasedAt && instantToDay(wish.purchasedAt);
  return wish;
}

export interface Library {
  lists: Wishlist[];
  wishes?: Wish[];
  histories?: PriceHistory[];
  settings?: Partial<Settings>;
}

/** The keys and values that the app would have stored. */
export function asStored(library: Library): Record<string, string> {
  const { lists, wishes = [], histories = [], settings = {} } = library;
  const stored: Record<string, string> = { [FORMAT_KEY]: String(FORMAT) };
  const add = <Item extends { id: string }>({ layout }: Table<Item>, records: Item[]): void => {
    for (const record of records) {
      const key = layout.getKey(record.id);
      stored[key] = [stored[key], layout.toLine(record)].filter(Boolean).join('\n');
    }
  };
  add(tables.lists, lists);
  add(tables.wishes, wishes);
  add(tables.prices, histories);
  add(
    tables.settings,
    Object.entries(settings).map(([id, value]) => ({ id, value }) as SettingRecord)
  );
  return stored;
}
