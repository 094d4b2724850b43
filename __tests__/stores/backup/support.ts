import { crc32 } from 'node:zlib';
import type { ViewPrefs } from '@/domain/types';
import type { WatchedJob } from '@/services/files/types';
import { sampleId, sampleList, sampleWish, type Library } from '../../../scripts/samples/records';
import { device } from '../../support/device';
import { start, type App } from '../../support/storedApp';
import { asReadable, unzip, type Files } from '../../support/zips';
import { CHAIR, DESK, LAMP, PEN, TENT, TRIPS } from '../library';

export const IMAGES = 'file:///app/Documents/images/';
export const MANIFEST = 'wishlist-backup.json';

export const BUDGETED = { ...DESK, budget: { amount: 300, currency: 'EUR' } };
export const LAMP_HISTORY = {
  id: LAMP.id,
  points: [
    { day: '2026-01-01', price: 50, currency: 'EUR' },
    { day: '2026-02-01', price: 40, currency: 'EUR' },
  ],
};
export const SAVED: Library = {
  lists: [BUDGETED, TRIPS],
  wishes: [TENT, PEN, CHAIR, LAMP],
  histories: [LAMP_HISTORY],
  settings: { defaultCurrency: 'EUR', layout: 'list' },
};
const GROUP = sampleId(500);
const bought = { status: 'purchased', price: 20, quantity: 3 } as const;
/** Each thing that format 3 added. */
export const PLANNED: Library = {
  lists: [BUDGETED, TRIPS],
  wishes: [
    sampleWish(16, { name: 'Kettle', ...bought, paid: { amount: 8400, currency: 'JPY' } }),
    sampleWish(15, { name: 'Gift', ...bought, paid: null }),
    sampleWish(14, { name: 'Mugs', ...bought, paid: { amount: 55.5, currency: 'EUR' } }),
    sampleWish(13, { name: 'Stool', price: 45, alternativeGroup: GROUP, soldOutOn: '2026-12-24' }),
    { ...CHAIR, price: 120, alternativeGroup: GROUP, orderKey: `2xpq8tp76o${LAMP.id} i000i000` },
    { ...LAMP, quantity: 2 },
  ],
  histories: [
    {
      ...LAMP_HISTORY,
      former: { price: 50, currency: 'EUR', points: LAMP_HISTORY.points.slice(0, 1) },
    },
  ],
  settings: { defaultCurrency: 'EUR', defaultSort: 'myOrder', smallTiles: true },
};
export const PLANNED_VIEW: ViewPrefs = {
  id: DESK.id,
  order: { sort: 'myOrder', reversed: false },
  filters: {
    categories: [],
    statuses: [],
    priorities: [],
    priceUpTo: { amount: 99.5, currency: 'EUR' },
    signals: ['soldOut', 'dropped'],
  },
};
/** What another device has. */
export const OWN: Library = {
  lists: [sampleList(7)],
  wishes: [sampleWish(70, { wishlistId: sampleList(7).id, imagePath: 'own.webp' })],
};

export const unwatched = (): WatchedJob => ({
  signal: new AbortController().signal,
  onProgress() {},
});

/** These belong to the app that was started last. */
export const backupModules = () => ({
  ...(require('@/services/backup/readBackup') as typeof import('@/services/backup/readBackup')),
  ...(require('@/services/backup/writeBackup') as typeof import('@/services/backup/writeBackup')),
  ...(require('@/stores/backup/backupActions') as typeof import('@/stores/backup/backupActions')),
  ...(require('@/stores/backup/recoveryCopySync') as typeof import('@/stores/backup/recoveryCopySync')),
});

// zip.js keeps no state of the app's, and is slow to load afresh.
for (const part of ['custom', 'native']) {
  const loaded = jest.requireActual(`@zip.js/zip.js/lib/zip-core-${part}.js`);
  jest.doMock(`@zip.js/zip.js/lib/zip-core-${part}.js`, () => loaded);
}

export async function backUp(job = unwatched()): Promise<Buffer> {
  const { currentContents, writeBackup } = backupModules();
  const { file } = await writeBackup(await currentContents(), new Date(), job);
  await file.share();
  file.discard();
  return Buffer.from(device.sharedFiles.pop().bytes);
}

export const check = (zip: Uint8Array) => backupModules().readBackup(asReadable(zip), unwatched());

export async function restore(zip: Uint8Array, job = unwatched()): Promise<number> {
  return backupModules().restoreBackup(await check(zip), job);
}

export async function restoreAndReplace(zip: Uint8Array): Promise<number> {
  return backupModules().restoreBackup(await check(zip), unwatched(), true);
}

export function onNewPhone(): Promise<App> {
  device.reset();
  return start();
}

const byId = <Item extends { id: string }>(items: Iterable<Item>) =>
  Object.fromEntries([...items].map((item) => [item.id, item]));

/** All that a backup is meant to keep. */
export function everything(app: App) {
  const { lists, wishes, histories } = app.useLibraryStore.getState();
  const {
    defaultCurrency,
    defaultSort,
    layout,
    smallTiles,
    remindersOn,
    reminderTime,
    lastListId,
  } = app.useSettingsStore.getState();
  const bytesOf = (name: string) => Buffer.from(device.files.get(IMAGES + name)).toString('base64');
  return {
    lists: byId(lists),
    wishes: byId(wishes),
    histories: byId(histories.values()),
    settings: {
      defaultCurrency,
      defaultSort,
      layout,
      smallTiles,
      remindersOn,
      reminderTime,
      lastListId,
    },
    views: app.useViewStore.getState(),
    pictures: Object.fromEntries(device.imageNames().map((name) => [name, bytesOf(name)])),
  };
}

/** The files of a backup after `edit`, with a manifest that agrees with them. */
export function forged(zip: Uint8Array, edit: (files: Files) => void): Files {
  const files = unzip(zip);
  const manifest = JSON.parse(files.get(MANIFEST).toString());
  files.delete(MANIFEST);
  edit(files);
  manifest.files = Object.fromEntries([...files].map(([name, bytes]) => [name, crc32(bytes)]));
  return files.set(MANIFEST, Buffer.from(JSON.stringify(manifest)));
}
