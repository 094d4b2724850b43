import { checkPage } from '@/domain/prices/priceCheck';
import { getPriceHistory } from '@/domain/prices/priceHistory';
import { device } from '../../support/device';
import { NO_DETAILS } from '../../support/localMetadataSource';
import {
  expectExactImages,
  install,
  restart,
  start,
  startWith,
  subjectOf,
} from '../../support/storedApp';
import { CHAIR, DESK, LAMP, PEN, TENT, TRIPS } from '../library';
import {
  backUp,
  BUDGETED,
  everything,
  LAMP_HISTORY,
  onNewPhone,
  OWN,
  restore,
  restoreAndReplace,
  SAVED,
} from './support';

const LATER = '2026-12-01T00:00:00.000Z';
const EARLIER = '2025-12-01T00:00:00.000Z';

let zip: Buffer;
beforeAll(async () => {
  await startWith(SAVED);
  zip = await backUp();
});

describe('on a phone that has the same wishes in other versions', () => {
  const desk = { ...DESK, budget: { amount: 90, currency: 'EUR' }, updatedAt: EARLIER };
  const chair = { ...CHAIR, name: 'My chair', imagePath: 'mine.webp', updatedAt: LATER };
  const lamp = { ...LAMP, price: 55, imagePath: 'old.webp', updatedAt: EARLIER };
  const pen = { ...PEN, price: 3, updatedAt: EARLIER };
  const historyOf = ({ id, price }) => ({
    id,
    points: [99, price].map((one) => ({ day: '2025-11-01', price: one, currency: 'EUR' })),
  });
  const open = () =>
    startWith({
      lists: [desk, ...OWN.lists],
      wishes: [chair, lamp, pen, ...OWN.wishes],
      histories: [lamp, pen].map(historyOf),
    });

  test('a restore adds what it lacks, and changes nothing that it has', async () => {
    const app = await open();
    const before = everything(app);

    expect(await restore(zip)).toBe(1);
    expect(everything(await restart(app))).toEqual({
      ...before,
      lists: { ...before.lists, [TRIPS.id]: TRIPS },
      wishes: { ...before.wishes, [TENT.id]: TENT },
      pictures: { ...before.pictures, 'tent.webp': expect.any(String) },
    });
  });

  test('when asked, it takes the later versions whole, and invents no price change', async () => {
    let app = await open();

    expect(await restoreAndReplace(zip)).toBe(3);
    app = await restart(app);
    expect(app.allWishes()).toEqual([...OWN.wishes, TENT, PEN, chair, LAMP]);
    expect(app.allLists()).toEqual([BUDGETED, TRIPS, ...OWN.lists]);
    const { histories } = everything(app);
    expect(getPriceHistory(LAMP, histories[LAMP.id])).toEqual(LAMP_HISTORY.points);
    expect(getPriceHistory(PEN, histories[PEN.id])).toEqual([]);
    expect(app.useSettingsStore.getState()).toMatchObject({ layout: 'grid', lastBackupAt: null });
    expectExactImages(app);

    device.writes.length = 0;
    expect(await restoreAndReplace(zip)).toBe(0);
    expect(device.writes).toEqual([]);
  });
});

describe('a move is no edit', () => {
  const before = {
    lists: [{ ...DESK, updatedAt: EARLIER }, TRIPS],
    wishes: [TENT, { ...PEN, name: 'Old pen', updatedAt: EARLIER }],
  };

  test.each([
    ['kept', false],
    ['undone', true],
  ])('an edit made elsewhere is still the later version when the move is %s', async (_, undone) => {
    const app = await startWith(before);
    await require('@/stores/actions/orderActions').moveToTop(PEN, DESK.id);
    if (undone) await app.useMessageStore.getState().message.actions.at(-1).onPress();
    const reordering = await app.reorderLists([TRIPS.id]);
    if (undone) await app.undo(reordering);
    expect(app.findWish(PEN.id).orderKey === null).toBe(undone);
    expect(app.findWish(PEN.id).updatedAt).toBe(EARLIER);

    await restoreAndReplace(zip);
    expect([app.findWish(PEN.id), app.findList(DESK.id)]).toEqual([PEN, BUDGETED]);
  });
});

test("a check that only notes the page's name and stock hides no edit made elsewhere", async () => {
  const own = { ...PEN, name: 'Old pen', url: 'https://pine.test/pen', updatedAt: EARLIER };
  const app = await startWith({ lists: [DESK], wishes: [own] });
  const check = checkPage(own, { ...NO_DETAILS, title: 'Fountain pen', inStock: false });
  await require('@/stores/actions/priceActions').recordChecks([check]);
  expect(app.findWish(PEN.id)).toMatchObject({ pageName: 'Fountain pen', updatedAt: EARLIER });

  await restoreAndReplace(zip);
  expect(app.findWish(PEN.id)).toEqual(PEN);
});

test('an install with a list but no wishes takes the settings', async () => {
  const app = await startWith({ lists: OWN.lists });
  await restore(zip);

  expect(app.useSettingsStore.getState().layout).toBe('list');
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
