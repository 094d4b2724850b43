// The sample is what the first release stores. It must never be edited to make this pass.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { device } from '../support/device';
import { expectExactImages, load, restart, start, withHeldClock } from '../support/storedApp';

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

beforeEach(() => {
  device.reset();
  device.storage = new Map(SAMPLE);
  PICTURES.forEach((name) => device.putImage(name));
});

test('every record opens with every field', async () => {
  const app = await start();

  expect(app.useLoadStore.getState()).toEqual({ phase: 'ready', unreadable: 0, foundEmpty: false });
  expect([app.allLists(), app.allWishes(), app.allDrafts()].map((all) => all.length)).toEqual([
    3, 4, 3,
  ]);
  expect(app.allLists()).toEqual(recordsOf('lists'));
  expect(app.allWishes().map(filledFields)).toEqual(recordsOf('wishes'));
  expect(app.allDrafts()).toEqual(recordsOf('drafts').reverse());
  expect(Object.values(app.useViewStore.getState())).toEqual(recordsOf('views'));
  expect(app.useSettingsStore.getState()).toEqual(
    Object.fromEntries(recordsOf('settings').map(({ id, value }) => [id, value]))
  );
  expectExactImages(app);
});

test('the record of a reminder opens', async () => {
  load();
  const { tables } = require('@/services/storage/tables');

  expect(await tables.reminders.read()).toEqual(recordsOf('reminders'));
});

test('the sample has every field of a wish, and a field left out opens as empty', async () => {
  const fields = [...new Set(recordsOf('wishes').flatMap(Object.keys))].sort();

  for (const wish of (await start()).allWishes()) expect(Object.keys(wish).sort()).toEqual(fields);
});

test('a change replaces each wish where it is stored', async () => {
  const app = await start();
  for (const { id } of app.allWishes()) await app.changeWish(id, { size: 'XL' });

  expect((await restart(app)).allWishes()).toEqual(app.allWishes());
  expect([...device.storage.keys()]).toEqual([...SAMPLE.keys()]);
});
