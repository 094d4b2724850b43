import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { listenOnLoopback, type Listening } from '../../scripts/preview/listen';
import { device, encodePicture } from '../support/device';
import {
  expectExactImages,
  install,
  load,
  restart,
  startWith,
  subjectOf,
  type App,
} from '../support/storedApp';
import { CHAIR, DESK, LAMP, LIBRARY } from './library';

const PICTURE = encodePicture({ width: 800, height: 600, subject: 'from the shop' });

const requests = new EventEmitter();
let shop: Listening;
let app: App;

beforeAll(async () => {
  shop = await listenOnLoopback((_request, response) => requests.emit('picture', response));
});
afterAll(() => shop.close());
beforeEach(async () => {
  app = await startWith(LIBRARY);
});
afterEach(() => jest.restoreAllMocks());

/** Begins a wish from a link. The shop holds its picture back until the test answers. */
async function beginFromLink(): Promise<{ id: string; response: ServerResponse }> {
  const asked = once(requests, 'picture');
  const blank = { price: null, currency: null, brand: null, siteName: null };
  const details = { ...blank, title: 'Oak chair', imageUrl: `${shop.origin}/oak.jpg` };
  const id = app.beginWish(DESK.id, { url: `${shop.origin}/oak`, details });
  return { id, response: (await asked)[0] };
}

async function arrival(id: string): Promise<void> {
  while (app.usePictureStore.getState()[id]) await app.settle();
  await app.settle();
}

const pictureOfWish = (id: string): string | null => subjectOf(app.findWish(id)?.imagePath);

describe("while the website's picture is loading", () => {
  test('Save stores the wish at once, and the picture joins it', async () => {
    const { id, response } = await beginFromLink();
    expect(await app.save(id)).toMatchObject({ name: 'Oak chair', imagePath: null });
    await app.changeWish(id, { status: 'paused' });

    response.end(PICTURE);
    await arrival(id);
    app = await restart(app);

    expect(pictureOfWish(id)).toBe('from the shop');
    expect(app.findWish(id)).toMatchObject({ source: 'link', status: 'paused' });
    expect(app.allDrafts()).toEqual([]);
    expectExactImages(app);
  });

  test.each<[string, (response: ServerResponse) => void]>([
    ['the shop fails', (response) => response.writeHead(500).end()],
    [
      'the disk fills',
      (response) => {
        device.fillDiskAtWrite(4);
        response.end(PICTURE);
      },
    ],
  ])('a saved wish is kept, and the user told, if %s', async (_name, answer) => {
    const { id, response } = await beginFromLink();
    const wish = await app.save(id);
    await app.settle();

    answer(response);
    await arrival(id);

    expect(app.findWish(id)).toEqual(wish);
    expect(app.messages).toEqual(["Couldn't load the website's picture."]);
    expectExactImages(app);
  });

  test('a failed Save leaves the picture to the draft', async () => {
    const { id, response } = await beginFromLink();
    device.diskFull = true;
    await expect(app.save(id)).rejects.toThrow();
    device.freeDisk();

    response.end(PICTURE);
    await arrival(id);

    expect(subjectOf(app.findDraft(id)?.imagePath)).toBe('from the shop');
  });

  test('deleting the saved wish leaves no file, and does not bring it back', async () => {
    const { id, response } = await beginFromLink();
    await app.save(id);
    await app.deleteWishes([id]);

    response.end(PICTURE);
    await arrival(id);

    expect(app.findWish(id)).toBeUndefined();
    expectExactImages(app);
  });

  test('Discard ends the request', async () => {
    const { id, response } = await beginFromLink();

    await Promise.all([app.discardEdit(id), once(response, 'close')]);

    expect(app.messages).toEqual([]);
    expect((await restart(app)).allDrafts()).toEqual([]);
  });

  test("the user's own photo takes its place", async () => {
    const { id, response } = await beginFromLink();

    await Promise.all([app.choosePhoto(id, 'own'), once(response, 'close')]);
    await app.save(id);

    expect(pictureOfWish(id)).toBe('own');
    expectExactImages(app);
  });
});

describe.each<[string, () => Promise<unknown>, string]>([
  ['Save', () => app.save(LAMP.id), 'new lamp'],
  ['Discard', () => app.discardEdit(LAMP.id), 'lamp.webp'],
])('%s', (_name, finish, expected) => {
  test('at any moment while a photo is being stored ends with the right files', async () => {
    let steps = 0;
    for (let inTime = true; inTime; steps += 1) {
      app = await startWith(LIBRARY);
      await app.type(LAMP.id, {});
      device.nextPhoto = { width: 800, height: 600, subject: 'new lamp' };
      await app.addPhoto(LAMP.id, 'library');
      for (let step = 0; step < steps; step += 1) await undefined;
      inTime = app.isDraftPictureComing(LAMP.id);

      await finish();
      await arrival(LAMP.id);

      expect(pictureOfWish(LAMP.id)).toBe(expected);
      expect(app.allDrafts()).toEqual([]);
      expect(device.storage.get('wishlist:drafts')).toBe('');
      expectExactImages(app);
    }
    expect(steps).toBeGreaterThan(10);
  });
});

test('a picture asked for while the wishes are still opening escapes the sweep', async () => {
  install(LIBRARY);
  app = load();
  const opening = app.openLibrary();
  const { id, response } = await beginFromLink();
  expect(app.useLoadStore.getState().phase).toBe('ready');

  response.end(PICTURE);
  await Promise.all([opening, arrival(id)]);

  expect(subjectOf(app.findDraft(id)?.imagePath)).toBe('from the shop');
});

test('a copy has a file of its own, which outlasts the original', async () => {
  const { id } = await app.duplicateWish(LAMP.id);
  await app.deleteWishes([LAMP.id]);

  expect(pictureOfWish(id)).toBe('lamp.webp');
  expectExactImages(app);
});

describe('after Android killed the app behind the camera', () => {
  async function openCameraFor(id: string): Promise<void> {
    const picker = require('expo-image-picker');
    const never = new Promise(() => undefined);
    jest.spyOn(picker, 'requestCameraPermissionsAsync').mockReturnValue(never);
    await app.type(id, {});
    void app.addPhoto(id, 'camera');
    await app.settle();
    expect(app.findDraft(id)?.awaitingPhoto).toBe(true);
  }

  async function comeBack(): Promise<void> {
    app = load();
    jest.replaceProperty(require('react-native').Platform, 'OS', 'android');
    await app.openLibrary();
  }

  test('the photo goes to the draft that asked last, and the wish waits for Save', async () => {
    await openCameraFor(CHAIR.id);
    await openCameraFor(LAMP.id);
    device.pendingPhoto = { width: 800, height: 600, subject: 'new lamp' };

    await comeBack();
    app = await restart(app);

    expect(app.allDrafts()).toMatchObject([{ id: LAMP.id, awaitingPhoto: false }]);
    expect(subjectOf(app.findDraft(LAMP.id)?.imagePath)).toBe('new lamp');
    expect(pictureOfWish(LAMP.id)).toBe('lamp.webp');
  });

  test('with no photo taken, what was typed is still there', async () => {
    await app.type(LAMP.id, { name: 'Tall lamp' });
    await openCameraFor(LAMP.id);

    await comeBack();

    expect(app.allDrafts()).toMatchObject([
      { changes: { name: 'Tall lamp' }, awaitingPhoto: false },
    ]);
  });
});
