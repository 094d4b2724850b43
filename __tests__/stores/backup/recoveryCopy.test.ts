import { device } from '../../support/device';
import { load, restart, start, startWith, withHeldClock, type App } from '../../support/storedApp';
import { CHAIR, DESK, LAMP, LAMP_KEY, PEN, TENT } from '../library';
import { backupModules, everything, onNewPhone, SAVED } from './support';

const COPY = 'file:///app/Documents/records/copy.jsonl';
const copyText = (): string => Buffer.from(device.files.get(COPY) ?? []).toString();
const leave = (): Promise<void> => backupModules().refreshCopyIfStale();
const toldOfRecovery = (): boolean => backupModules().useRecoveryStore.getState().recovered;

async function withCopy(): Promise<App> {
  const app = await startWith(SAVED);
  await app.changeView(DESK.id, { order: { sort: 'price', reversed: true } });
  await leave();
  device.writes.length = 0;
  return app;
}

function afterReset(): Promise<App> {
  device.storage.clear();
  return start();
}

withHeldClock();

test('an emptied store comes back with its pictures, and the app says so once', async () => {
  const before = everything(await withCopy());

  const app = await afterReset();
  expect(everything(app)).toEqual(before);
  expect(toldOfRecovery()).toBe(true);

  expect(everything(await restart(app))).toEqual(before);
  expect(toldOfRecovery()).toBe(false);
});

test('a fresh install claims no recovery, even after a reset', async () => {
  await onNewPhone();
  expect(toldOfRecovery()).toBe(false);
  await leave();

  await afterReset();
  expect(toldOfRecovery()).toBe(false);
});

test('leaving without a change writes nothing, also after a restart', async () => {
  const app = await withCopy();
  await leave();
  await restart(app);
  await leave();

  expect(device.writes).toEqual([]);
});

test('a change that the last run could not copy is copied by the next', async () => {
  const app = await withCopy();
  await app.changeWish(PEN.id, { name: 'Quill' });
  await restart(app);
  await leave();

  expect(copyText()).toContain('Quill');
});

test('a deleted wish leaves the copy at the next refresh, down to the last one', async () => {
  const app = await withCopy();
  await app.deleteWishes([LAMP.id]);
  expect(copyText()).toContain(LAMP.id);
  await leave();
  expect(copyText()).not.toContain(LAMP.id);

  for (const { id } of app.allLists()) await app.deleteList(id, null);
  expect((await restart(app)).allWishes()).toEqual([]);
  await leave();
  expect((await afterReset()).allWishes()).toEqual([]);
});

test('a store emptied under the running app never overwrites the copy, and is filled again', async () => {
  const app = await withCopy();
  const before = copyText();
  device.storage.clear();
  await app.changeWish(LAMP.id, { name: 'Tall lamp' });
  await leave();
  expect(copyText()).toBe(before);

  const names = (await restart(app)).allWishes().map(({ name }) => name);
  expect(names).toEqual([TENT.name, PEN.name, CHAIR.name, 'Tall lamp']);
});

test.each([
  ['a key that cannot be read', () => device.unreadableKeys.add(LAMP_KEY)],
  [
    'a key that is cut short',
    () => device.storage.set(LAMP_KEY, device.storage.get(LAMP_KEY).slice(0, 70)),
  ],
])('with %s, the copy keeps what that key held and follows the rest', async (_name, damage) => {
  await withCopy();
  damage();
  const app = await start();
  expect(app.allWishes()).toEqual([PEN, CHAIR]);
  for (const { id } of [PEN, CHAIR]) {
    await app.deleteWishes([id]);
    await leave();
  }

  device.unreadableKeys.clear();
  expect((await afterReset()).allWishes()).toEqual([TENT, LAMP]);
});

test('a store that failed to open does not touch the copy', async () => {
  await withCopy();
  device.readsFail = true;
  await start();
  await leave();

  expect(device.writes).toEqual([]);
});

test('a copy that cannot be read fails the start, so that its pictures stay', async () => {
  const before = everything(await withCopy());
  device.unreadableFiles.add(COPY);
  expect((await afterReset()).useLoadStore.getState().phase).toBe('failed');

  device.unreadableFiles.clear();
  expect(everything(await start())).toEqual(before);
});

test('damage to one line of the copy spares the others', async () => {
  await withCopy();
  device.files.set(COPY, Buffer.from(copyText().replace(`["${LAMP_KEY}"`, '\0')));

  expect((await afterReset()).allWishes()).toEqual([PEN, CHAIR]);
});

test("a newer release's copy asks for an update and is left alone", async () => {
  await withCopy();
  device.files.set(COPY, Buffer.from(copyText().replace(/format","\d+/, 'format","99')));

  expect((await afterReset()).useLoadStore.getState().phase).toBe('newer');
  expect(device.writes).toEqual([]);
});

/** The counts are pinned, so that no point of failure can drop out of the test unnoticed. */
describe.each([
  ['a stop', device.stopAtWrite, 3],
  ['a full disk', device.fillDiskAtWrite, 1],
])('%s', (_fault, failAtWrite, refreshPoints) => {
  async function renamePen(): Promise<void> {
    await (await withCopy()).changeWish(PEN.id, { name: 'Quill' });
    device.writes.length = 0;
  }

  test('at any write of a refresh leaves the old copy or the new', async () => {
    await renamePen();
    await leave();
    expect(device.writes.map(({ kind }) => kind)).toEqual([
      'writeFile',
      'deleteFile',
      'renameFile',
    ]);

    for (let at = 1; at <= refreshPoints; at += 1) {
      await renamePen();
      failAtWrite(at);
      await leave();
      device.freeDisk();

      const app = await afterReset();
      expect(app.allWishes()).toHaveLength(4);
      expect(app.findWish(PEN.id).name).toBe(at === 3 ? 'Quill' : 'Pen');
      await app.changeWish(PEN.id, { name: 'Nib' });
      await leave();
      expect(copyText()).toContain('Nib');
    }
  });

  test('at any of the 9 writes of a recovery loses nothing, and the next start finishes it', async () => {
    const before = everything(await withCopy());
    const copy = copyText();
    await afterReset();
    expect(device.writes).toHaveLength(9);

    for (let at = 1; at <= 9; at += 1) {
      device.storage.clear();
      const app = load();
      failAtWrite(at);
      await app.openLibrary();
      expect(app.useLoadStore.getState().phase).toBe('failed');
      device.freeDisk();
      await leave();
      expect(copyText()).toBe(copy);

      expect(everything(await start())).toEqual(before);
      expect(toldOfRecovery()).toBe(true);
    }
  });
});

test('a refresh that met a full disk is tried again at the next leaving', async () => {
  const app = await withCopy();
  await app.changeWish(PEN.id, { name: 'Quill' });
  device.diskFull = true;
  await leave();
  device.freeDisk();
  await leave();

  expect(copyText()).toContain('Quill');
});
