import { device } from '../support/device';
import { expectExactImages, start, startWith, subjectOf, type App } from '../support/storedApp';
import { LAMP, LIBRARY, NEW_ID, TENT } from './library';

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
  expectExactImages(second);
});
