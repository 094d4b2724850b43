import { device } from '../support/device';
import { expectExactImages, start, startWith, subjectOf, type App } from '../support/storedApp';
import { LAMP, LIBRARY, NEW_ID, TENT, TRIPS } from './library';

const mockTabs: ((key: string) => void)[] = [];

// The browser's part: every app that is started is one more tab on the same storage.
jest.mock('@/services/storage/tabs', () => ({
  ...jest.requireActual('@/services/storage/tabs'),
  isOnlyTab: async () => mockTabs.length === 1,
  watchOtherTabs: (listener: (key: string) => void) => mockTabs.push(listener),
}));

let first: App;
beforeEach(async () => {
  mockTabs.length = 0;
  first = await startWith(LIBRARY);
});

async function tell(...tabs: App[]): Promise<void> {
  for (const tab of tabs) await tab.settle();
  for (const { target } of device.writes.splice(0)) mockTabs.forEach((hear) => hear(target));
  for (const tab of tabs) await tab.settle();
}

test('a second tab does not sweep a picture that is on its way to a record', async () => {
  device.putImage('on-its-way.webp');

  await start();

  expect(device.imageNames()).toContain('on-its-way.webp');
});

test("two tabs that write the same key keep each other's wishes", async () => {
  const second = await start();

  await first.changeWish(LAMP.id, { status: 'paused' });
  await second.changeWish(TENT.id, { status: 'purchased' });
  await tell(first, second);

  expect(first.findWish(TENT.id)?.status).toBe('purchased');
  expect(second.findWish(LAMP.id)?.status).toBe('paused');
});

test('a change that waits its turn does not bring back what another tab has deleted', async () => {
  const second = await start();
  const hearsAtOnce = () => device.writes.splice(0).forEach(({ target }) => mockTabs[0]?.(target));

  await second.deleteWishes([LAMP.id]);
  const waiting = first.changeWishes([LAMP.id, TENT.id], { size: 'L' });
  hearsAtOnce();
  await waiting;

  const reopened = await start();
  expect([reopened.findWish(LAMP.id), reopened.findWish(TENT.id)?.size]).toEqual([undefined, 'L']);
});

test('a draft that one tab saves is no longer offered by the other, whose own stays', async () => {
  await first.type(NEW_ID, { name: 'Mug' });
  await first.choosePhoto(NEW_ID, 'blurred');
  const second = await start();
  await second.type(LAMP.id, {});

  await first.choosePhoto(NEW_ID, 'mug');
  await first.save(NEW_ID);
  await tell(first, second);

  expect(second.allDrafts().map(({ id }) => id)).toEqual([LAMP.id]);
  expect(subjectOf(second.findWish(NEW_ID)?.imagePath)).toBe('mug');
  mockTabs.length = 0;
  expectExactImages(await start());
});

test("a wish begun in one tab and saved in the other keeps the other's fields", async () => {
  await first.type(NEW_ID, { name: 'Mug' });
  const second = await start();
  await second.type(NEW_ID, { name: 'Tall mug', notes: 'Blue', wishlistId: TRIPS.id });
  await second.save(NEW_ID);
  await second.settle();
  await tell(first, second);

  await first.type(NEW_ID, { size: 'L' });

  expect(await first.save(NEW_ID)).toMatchObject({
    name: 'Tall mug',
    notes: 'Blue',
    wishlistId: TRIPS.id,
    size: 'L',
  });
});

test('notes typed in one tab outlast a Save of another field in the other', async () => {
  const second = await start();
  await second.type(LAMP.id, {});
  await first.type(LAMP.id, { notes: 'Brass' });
  await tell(first, second);

  await second.type(LAMP.id, { price: '35' });
  await second.save(LAMP.id);
  await second.settle();

  expect((await start()).getFormFields(LAMP.id)).toMatchObject({ notes: 'Brass', price: '35' });
});

test('a draft that one tab discards can still be saved, photo and all, in the other', async () => {
  await first.type(NEW_ID, { name: 'Mug' });
  await first.choosePhoto(NEW_ID, 'mug');
  const second = await start();
  await second.type(NEW_ID, {});
  await tell(first, second);

  await first.discardEdit(NEW_ID);
  await tell(first, second);
  const wish = await second.save(NEW_ID);

  expect([wish.name, subjectOf(wish.imagePath)]).toEqual(['Mug', 'mug']);
});
