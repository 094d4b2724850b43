import { device } from '../../support/device';
import { expectExactImages, install, start, startWith, subjectOf } from '../../support/storedApp';
import { CHAIR, DESK, LAMP, PEN, TENT, TRIPS } from '../library';
import {
  backUp,
  BUDGETED,
  everything,
  LAMP_HISTORY,
  onNewPhone,
  OWN,
  restore,
  SAVED,
} from './support';

const LATER = '2026-12-01T00:00:00.000Z';
const EARLIER = '2025-12-01T00:00:00.000Z';

let zip: Buffer;
beforeAll(async () => {
  await startWith(SAVED);
  zip = await backUp();
});

test('the later wish wins, nothing is deleted, and the settings stay', async () => {
  const chair = { ...CHAIR, name: 'My chair', imagePath: 'mine.webp', updatedAt: LATER };
  const lamp = { ...LAMP, price: 50, imagePath: 'old.webp', updatedAt: EARLIER };
  const app = await startWith({
    lists: [DESK, ...OWN.lists],
    wishes: [chair, lamp, ...OWN.wishes],
  });

  expect(await restore(zip)).toBe(3);
  expect(app.allWishes()).toEqual([...OWN.wishes, TENT, PEN, chair, LAMP]);
  expect(app.allLists()).toEqual([DESK, TRIPS, ...OWN.lists]);
  expect(everything(app).histories).toEqual({ [LAMP.id]: LAMP_HISTORY });
  expect(app.useSettingsStore.getState()).toMatchObject({ layout: 'grid', lastBackupAt: null });
  expectExactImages(app);
});

test('a picture never overwrites another of the same name', async () => {
  const own = { ...OWN.wishes[0], imagePath: 'lamp.webp' };
  install({ ...OWN, wishes: [own] });
  device.putImage('lamp.webp', { width: 1, height: 1, subject: 'mine' });
  const app = await start();
  await restore(zip);

  expect(subjectOf(app.findWish(own.id).imagePath)).toBe('mine');
  expect(subjectOf(app.findWish(LAMP.id).imagePath)).toBe('lamp.webp');
  expectExactImages(app);
});

test('pictures that outlived an emptied store are used, not doubled', async () => {
  install(SAVED);
  device.storage.clear();
  const app = await start();
  await restore(zip);

  expect(app.findWish(LAMP.id)).toEqual(LAMP);
  expectExactImages(app);
});

test('a picture that the device has lost comes back', async () => {
  const app = await startWith(SAVED);
  device.loseImage('lamp.webp');

  expect(await restore(zip)).toBe(0);
  expect(subjectOf(app.findWish(LAMP.id).imagePath)).toBe('lamp.webp');
});

test('a list that the device has lost takes the place of its stand-in', async () => {
  const app = await startWith({ ...SAVED, lists: [TRIPS] });
  await restore(zip);

  expect(app.allLists()).toEqual([BUDGETED, TRIPS]);
});

test('a restore leads to no request', async () => {
  install({ lists: [DESK], wishes: [{ ...PEN, pendingImageUrl: 'http://127.0.0.1:9/pen.png' }] });
  device.offline = true;
  await start();
  const waiting = await backUp();
  expect(waiting.includes('pen.png')).toBe(true);

  const app = await onNewPhone();
  await restore(waiting);
  await app.settle();
  expect(app.allWishes()).toEqual([PEN]);
  expect(device.requests).toEqual([]);
});

test('reminders come back on, where the new phone allows them', async () => {
  const soon = { ...LAMP, decisionDate: '2099-01-01' };
  await startWith({ lists: [DESK], wishes: [soon], settings: { remindersOn: true } });
  const reminding = await backUp();

  const app = await onNewPhone();
  await restore(reminding);
  await app.syncReminders();
  expect(device.notifications.size).toBe(1);
});

test('Cancel takes back the pictures so far, and changes no record', async () => {
  const app = await startWith(OWN);
  const before = everything(app);
  const cancel = new AbortController();
  const onProgress = (done: number) => done === 2 && cancel.abort();

  await expect(restore(zip, { signal: cancel.signal, onProgress })).rejects.toThrow();
  expect(everything(app)).toEqual(before);
});
