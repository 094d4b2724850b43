// The sample is what the first release stores. It must never be edited to make this pass.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from '../support/device';
import {
  expectExactImages,
  load,
  restart,
  start,
  withHeldClock,
  type App,
} from '../support/storedApp';

const TEXT = readFileSync(join(__dirname, '../fixtures/format-1.txt'), 'utf8');
const SAMPLE = new Map(
  [...TEXT.matchAll(/^\[(wishlist:.+)\]\n((?:[^[].*\n)+)/gm)].map(([, key = '', value = '']) => [
    key,
    value.trimEnd(),
  ])
);
const PICTURES = [...TEXT.matchAll(/"imagePath":"(.+?)"/g)].map(([, name = '']) => name);

const recordsOf = (table: string) =>
  [...SAMPLE]
    .filter(([key]) => key.startsWith(`wishlist:${table}`))
    .flatMap(([, value]) => value.split('\n').map((line) => JSON.parse(line)));

const filledFields = (record: object) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

withHeldClock();

function installSample(): void {
  device.reset();
  device.storage = new Map(SAMPLE);
  PICTURES.forEach((name) => device.putImage(name));
}

beforeEach(installSample);

test('every record opens with every field', async () => {
  const app = await start();

  expect(app.useLoadStore.getState()).toEqual({ phase: 'ready', unreadable: 0, foundEmpty: false });
  expect([app.allLists(), app.allWishes(), app.allDrafts()].map((all) => all.length)).toEqual([
    3, 4, 3,
  ]);
  expect(app.allLists()).toMatchObject(recordsOf('lists'));
  expect(app.allWishes().map(filledFields)).toEqual(recordsOf('wishes'));
  expect(app.allDrafts()).toMatchObject(recordsOf('drafts').reverse());
  expect(Object.values(app.useViewStore.getState())).toEqual(recordsOf('views'));
  expect(app.useSettingsStore.getState()).toMatchObject(
    Object.fromEntries(recordsOf('settings').map(({ id, value }) => [id, value]))
  );
  expectExactImages(app);
});

test('the record of a reminder opens', async () => {
  load();
  const { tables } = require('@/services/storage/tables');

  expect([...(await tables.reminders.read()).values()]).toEqual(recordsOf('reminders'));
});

test('the fields that format 2 adds open as empty', async () => {
  const app = await start();

  for (const wish of app.allWishes()) {
    expect(wish).toMatchObject({ amountPaid: null, pendingImageUrl: null });
  }
  expect(app.allLists().map(({ budget }) => budget)).toEqual([null, null, null]);
  expect(app.useSettingsStore.getState().lastBackupAt).toBeNull();
});

test.each(['stopAtWrite', 'fillDiskAtWrite'] as const)(
  'it opens whole after %s at any point of its first use',
  async (fault) => {
    const use = async (app: App) => {
      for (const { id, name } of app.allWishes())
        await app.tellIfFails(app.changeWish(id, { name }));
      await app.settle();
    };
    const contents = (app: App) => ({
      wishes: app.allWishes().map((wish) => ({ ...wish, updatedAt: '' })),
      lists: app.allLists(),
      drafts: app.allDrafts(),
      settings: app.useSettingsStore.getState(),
    });
    const undisturbed = await start();
    const expected = contents(undisturbed);
    await use(undisturbed);
    const writes = device.writes.length;
    expect(device.storage.get('wishlist:format')).toBe('2');
    expect(device.writes[0]?.target).toBe('wishlist:format');

    for (let at = 1; at <= writes; at += 1) {
      installSample();
      const app = load();
      device[fault](at);
      await app.openLibrary();
      expect(contents(app)).toEqual(expected);
      await use(app);

      device.freeDisk();
      const reopened = await start();
      expect(contents(reopened)).toEqual(expected);
      expectExactImages(reopened);
    }
  }
);

test('a change replaces each wish where it is stored', async () => {
  const app = await start();
  for (const { id } of app.allWishes()) await app.changeWish(id, { size: 'XL' });

  expect((await restart(app)).allWishes()).toEqual(app.allWishes());
  expect([...device.storage.keys()]).toEqual([...SAMPLE.keys()]);
});
