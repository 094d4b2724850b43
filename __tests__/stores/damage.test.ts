import { FORMAT } from '@/schemas/formats';
import { device } from '../support/device';
import {
  expectExactImages,
  install,
  load,
  restart,
  start,
  startWith,
  subjectOf,
  type App,
} from '../support/storedApp';
import { CHAIR, DESK, LAMP, LAMP_KEY, LIBRARY, NEW_ID, PEN, TENT, TRIPS, WISHES } from './library';

const unreadable = (app: App): number => app.useLoadStore.getState().unreadable;
const linesOf = (key: string): string[] => device.storage.get(key)?.split('\n') ?? [];

/** Spoils a key's first record, and returns the line as it then is. */
function spoil(key: string, damage: (line: string) => string): string {
  const [first = '', ...rest] = linesOf(key);
  device.storage.set(key, [damage(first), ...rest].join('\n'));
  return damage(first);
}

beforeEach(() => install(LIBRARY));

describe.each<[string, (line: string) => string]>([
  ['cut short', (line) => line.slice(0, -30)],
  ['with a value of the wrong kind', (line) => line.replace('"wanted"', '"lent"')],
  ['with a picture outside its folder', (line) => line.replace('"tent.webp"', '"../tent.webp"')],
  ['added in month 96', (line) => line.replace('"createdAt":"2026-01', '"createdAt":"2026-96')],
  ['paused in month 96', (line) => line.replace('{', '{"pausedAt":"2026-96-01T00:00:00.000Z",')],
  [
    'bought on 30 February',
    (line) => line.replace('{', '{"purchasedAt":"2026-02-30T00:00:00.000Z",'),
  ],
  ['that is no object', () => 'null'],
])('a wish %s', (_name, damage) => {
  test('is reported, and kept byte for byte with its picture through later writes', async () => {
    const line = spoil(LAMP_KEY, damage);
    const app = await start();
    expect(app.allWishes()).toEqual([PEN, CHAIR, LAMP]);
    expect(unreadable(app)).toBe(1);

    await app.changeWish(LAMP.id, { status: 'paused' });
    await app.deleteList(TRIPS.id, null);
    await app.deleteWishes([LAMP.id]);

    expect(unreadable(await restart(app))).toBe(1);
    expect(linesOf(LAMP_KEY)).toEqual([line]);
    expect(device.imageNames()).toEqual([TENT.imagePath, CHAIR.imagePath]);
  });
});

test("an unreadable wish's draft is kept, and saving it leaves the unreadable line", async () => {
  await (await start()).type(TENT.id, { name: 'Tarp', wishlistId: TRIPS.id, currency: 'EUR' });
  const line = spoil(LAMP_KEY, (text) => text.replace('"wanted"', '"lent"'));

  const app = await start();
  await app.save(TENT.id);

  expect((await restart(app)).findWish(TENT.id)?.name).toBe('Tarp');
  expect(linesOf(LAMP_KEY)).toContain(line);
});

test("an unreadable list's wishes open in a stand-in, which a rename makes real", async () => {
  const line = spoil('wishlist:lists', (text) => text.slice(1));
  const app = await start();
  expect(app.allWishes()).toEqual(WISHES);
  expect(app.findList(DESK.id)?.name).toBe('Recovered wishes');

  await app.editList(DESK.id, { name: 'Office', tag: null });

  expect((await restart(app)).findList(DESK.id)?.name).toBe('Office');
  expect(linesOf('wishlist:lists')).toContain(line);
});

test("an unreadable draft's picture is not swept", async () => {
  await (await start()).choosePhoto(NEW_ID, 'mug');
  spoil('wishlist:drafts', (text) => text.slice(1));

  expect(unreadable(await start())).toBe(1);
  expect(device.imageNames().map(subjectOf)).toContain('mug');
});

describe('a key of wishes that cannot be read', () => {
  beforeEach(() => void device.unreadableKeys.add(LAMP_KEY));

  test('is reported, and is whole again once it can be, though its list has gone', async () => {
    const app = await start();
    expect(app.allWishes()).toEqual([PEN, CHAIR]);
    expect(unreadable(app)).toBe(1);
    await app.deleteList(DESK.id, null);

    device.unreadableKeys.clear();
    const reopened = await restart(app);
    expect(reopened.allWishes()).toEqual([TENT, LAMP]);
    expect(reopened.findList(DESK.id)?.name).toBe('Recovered wishes');
    expect(unreadable(reopened)).toBe(0);
    expectExactImages(reopened);
  });

  test('takes no new wish', async () => {
    await start();
    const { newId } = require('@/services/storage/ids');
    const prefixes = Array.from({ length: 3000 }, () => newId().slice(0, 2));
    expect(prefixes).not.toContain(LAMP.id.slice(0, 2));
  });
});

test('a key that fails after the load refuses a save, says why and keeps the draft', async () => {
  const app = await start();
  await app.type(LAMP.id, { name: 'Tall lamp' });
  device.unreadableKeys.add(LAMP_KEY);

  await app.showErrorOnFailure(app.save(LAMP.id));
  await app.showErrorOnFailure(app.deleteList(DESK.id, null));

  expect(app.messages).toEqual(Array(2).fill(expect.stringContaining("can't be read")));
  expect(app.allWishes()).toEqual(WISHES);
  expect(app.findDraft(LAMP.id)?.changes).toEqual({ name: 'Tall lamp' });
  expectExactImages(app);
});

test.each(['lists', 'settings', 'views', 'drafts', 'reminders'])(
  'with the key of %s unreadable, wishes open and save, and the key is untouched',
  async (name) => {
    const key = `wishlist:${name}`;
    device.unreadableKeys.add(key);
    const app = await start();
    await app.type(NEW_ID, { name: 'Mug' });
    await app.save(NEW_ID);
    await app.type(LAMP.id, { name: 'Tall lamp' });
    await app.discardEdit(LAMP.id);

    expect((await restart(app)).allWishes()).toHaveLength(WISHES.length + 1);
    expect(app.allDrafts()).toEqual([]);
    expect(device.writes.map(({ target }) => target)).not.toContain(key);
  }
);

test('a wish whose picture is missing opens, and can be copied, mended and deleted', async () => {
  device.loseImage('lamp.webp');
  device.loseImage('chair.webp');
  const app = await start();
  expect(app.allWishes()).toEqual(WISHES);

  expect(await app.duplicateWish(LAMP.id)).toMatchObject({ name: 'Lamp', imagePath: null });
  await app.choosePhoto(LAMP.id, 'new lamp');
  expect(subjectOf((await app.save(LAMP.id)).imagePath)).toBe('new lamp');
  await app.deleteWishes([CHAIR.id]);
  expectExactImages(app);
});

async function expectNothingWritten(app: App): Promise<void> {
  await expect(app.createList({ name: 'Gifts', tag: null })).rejects.toThrow("haven't opened");
  await expect(app.changeSetting('layout', 'list')).rejects.toThrow("haven't opened");
  await app.choosePhoto(NEW_ID, 'mug');
  expect(device.writes).toEqual([]);
}

test.each<[string, () => void]>([
  ['every read', () => (device.readsFail = true)],
  [
    'every key of wishes',
    () => {
      const { tables } = require('@/services/storage/tables');
      device.unreadableKeys = new Set(tables.wishes.layout.keys);
    },
  ],
])('a first load that fails at %s writes nothing, and a second try opens all', async (_, fail) => {
  fail();
  const app = await start();
  expect(app.useLoadStore.getState().phase).toBe('failed');
  await expectNothingWritten(app);

  Object.assign(device, { readsFail: false, unreadableKeys: new Set() });
  await app.openLibrary();
  expect(app.useLoadStore.getState()).toEqual({ phase: 'ready', unreadable: 0, foundEmpty: false });
  expect(app.allWishes()).toEqual(WISHES);
  expectExactImages(app);
});

test('nothing is written before the load', async () => {
  await expectNothingWritten(load());
});

test('data of a newer format is refused and untouched', async () => {
  device.storage.set('wishlist:format', String(FORMAT + 1));
  device.putImage('held-by-a-newer-table.webp');
  const app = await start();

  expect(app.useLoadStore.getState().phase).toBe('newer');
  expect(app.allWishes()).toEqual([]);
  await expectNothingWritten(app);
});

test('data that a newer release takes over while the app runs is not written to', async () => {
  const app = await start();
  device.storage.set('wishlist:format', String(FORMAT + 1));

  await expect(app.deleteWishes([LAMP.id])).rejects.toThrow('newer version');
  expect(device.writes).toEqual([]);
});

test('a record too large for Android to read back is refused', async () => {
  const app = await startWith(LIBRARY);

  await expect(app.changeWish(LAMP.id, { notes: '語'.repeat(700_000) })).rejects.toThrow(
    'too much text'
  );
  expect(device.writes).toEqual([]);
});

describe('a wish stored under a key that its id does not lead to', () => {
  const WRONG_KEY = 'wishlist:wishes:01';
  beforeEach(() => {
    const [tent = '', lamp = ''] = linesOf(LAMP_KEY);
    device.storage.set(LAMP_KEY, tent).set(WRONG_KEY, lamp);
  });

  test('stays one wish when it changes, and goes with its list', async () => {
    let app = await start();
    await app.changeWish(LAMP.id, { status: 'paused' });
    app = await restart(app);
    expect(app.allWishes().filter(({ id }) => id === LAMP.id)).toMatchObject([
      { status: 'paused' },
    ]);

    await app.deleteList(DESK.id, null);

    expect((await restart(app)).allWishes()).toEqual([TENT]);
  });

  test('is one wish, the changed one, after a stop between its two keys', async () => {
    const app = await start();
    device.stopAtWrite(2);
    await app.showErrorOnFailure(app.changeWish(LAMP.id, { status: 'paused' }));

    const lamps = (await start()).allWishes().filter(({ id }) => id === LAMP.id);
    expect(lamps).toMatchObject([{ status: 'paused' }]);
  });
});

test('pictures found beside an empty store stay, also once the app is in use again', async () => {
  const pictures = device.imageNames();
  device.storage.clear();

  const app = await start();
  expect(app.useLoadStore.getState().foundEmpty).toBe(true);
  await app.createList({ name: 'Gifts', tag: null });
  device.putImage('stray.webp');
  await restart(app);

  expect(device.imageNames()).toEqual(pictures);
});

test('a name that format 1 took with 80,000 accents opens with few enough to draw', async () => {
  spoil(LAMP_KEY, (line) => line.replace('"Tent"', `"Te${'\u0301'.repeat(80_000)}nt"`));

  expect((await start()).findWish(TENT.id)?.name).toMatch(/^Te\u0301{1,30}nt$/);
});
