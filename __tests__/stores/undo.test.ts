import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  expectExactImages,
  NOW,
  restart,
  startWith,
  subjectOf,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { DESK, LAMP, LIBRARY, manyWishes, PEN, TENT, TRIPS } from './library';

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

const describe = (what: string) => `${what} changed`;
const message = () => app.useMessageStore.getState().message;
const tapUndo = () => message()!.actions.at(-1)!.onPress();
const pause = (id: string) => app.offerUndo(app.changeWish(id, { status: 'paused' }), { describe });

test('it puts back every field, stamp and price history, as a change made now', async () => {
  await app.changeWish(LAMP.id, { status: 'purchased', paid: { amount: 30, currency: 'USD' } });
  const [lamp, pen] = [app.findWish(LAMP.id), app.findWish(PEN.id)];
  const points = app.pointsOf(LAMP.id);
  const changes = { status: 'paused', price: 5 } as const;
  await app.offerUndo(app.changeWishes([LAMP.id, PEN.id], changes), { describe });
  jest.setSystemTime(NOW.getTime() + 5000);

  await tapUndo();
  app = await restart(app);

  const updatedAt = new Date().toISOString();
  expect(app.findWish(LAMP.id)).toEqual({ ...lamp, updatedAt });
  expect(app.findWish(PEN.id)).toEqual({ ...pen, updatedAt });
  expect([app.pointsOf(LAMP.id), app.pointsOf(PEN.id)]).toEqual([points, []]);
});

test('it is withdrawn when its wish changes again, and not when another does', async () => {
  await pause(LAMP.id);
  const [undo] = message()!.actions;
  await app.changeWish(TENT.id, { status: 'purchased' });
  expect(message()?.actions).toEqual([undo]);

  await app.changeWish(LAMP.id, { status: 'purchased' });
  expect(message()).toBeNull();

  await undo?.onPress();
  expect(app.findWish(LAMP.id)?.status).toBe('purchased');
});

test('it outlasts the arrival of a picture, and keeps that picture', async () => {
  device.setOffline(true);
  await app.changeWish(LAMP.id, { pendingImageUrl: 'https://pine.test/lamp.jpg' });
  await pause(LAMP.id);

  device.putImage('arrived.webp', { width: 800, height: 600, subject: 'arrived' });
  await app.changeWish(LAMP.id, { imagePath: 'arrived.webp', pendingImageUrl: null });
  await tapUndo();

  const { status, imagePath, pendingImageUrl } = app.findWish(LAMP.id)!;
  expect([status, subjectOf(imagePath), pendingImageUrl]).toEqual(['wanted', 'arrived', null]);
  expectExactImages(app);
});

test('it is not offered once a picture has been deleted', async () => {
  await app.offerUndo(app.deleteWishes([LAMP.id]), { describe: () => 'Deleted' });

  expect(message()).toEqual({ text: 'Deleted', actions: [] });
});

test('a message counts only what changed, and stays after a change to many', async () => {
  const pauseAll = () =>
    app.offerUndo(
      app.changeWishes([LAMP.id, PEN.id, TENT.id], ({ status }) =>
        status === 'paused' ? null : { status: 'paused' }
      ),
      { describe }
    );
  await pause(LAMP.id);
  expect(message()).toMatchObject({ text: '“Lamp” changed', stays: false });

  await pauseAll();
  expect(message()).toMatchObject({ text: '2 wishes changed', stays: true });

  await pauseAll();
  expect(message()).toEqual({ text: 'Nothing needed to change', actions: [] });
});

test('a message says that the amount paid goes with Purchased', async () => {
  await app.changeWish(LAMP.id, { status: 'purchased', paid: { amount: 35, currency: 'EUR' } });

  await pause(LAMP.id);

  expect(message()?.text).toBe('“Lamp” changed. The 35.00 EUR you paid is removed.');
});

test('after a disk that fills midway, it takes back the part that was stored', async () => {
  app = await startWith({ lists: [DESK], wishes: [sampleWish(99)] });
  const putWishes = manyWishes(40, 40).map((wish) => ({ ...wish, wishlistId: TRIPS.id }));
  const add = () =>
    app.offerUndo(
      app.changeLibrary(() => ({ putLists: [TRIPS], putWishes })),
      { describe, verb: 'imported' }
    );
  device.fillDiskAtWrite(12);
  expect(await add()).toBe(false);
  expect(message()?.text).toMatch(/^10 of 40 imported\. .*out of space/);
  expect(app.allWishes()).toHaveLength(11);

  device.freeDisk();
  await tapUndo();

  app = await restart(app);
  expect([app.allLists(), app.allWishes()]).toEqual([[DESK], [sampleWish(99)]]);
});
