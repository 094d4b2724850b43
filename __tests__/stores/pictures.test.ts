import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { listenOnLoopback, type Listening } from '../../scripts/preview/listen';
import { device, encodePicture } from '../support/device';
import { NO_DETAILS } from '../support/localMetadataSource';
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

const realSetTimeout = setTimeout;
const timers: ReturnType<typeof setTimeout>[] = [];

beforeAll(async () => {
  shop = await listenOnLoopback((_request, response) => requests.emit('picture', response));
});
afterAll(() => shop.close());
beforeEach(async () => {
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((...given) => {
    const timer = realSetTimeout(...given);
    timers.push(timer);
    return timer;
  });
  app = await startWith(LIBRARY);
});
afterEach(() => {
  // A download that a test left unanswered would time out later, and write to another test's device.
  timers.splice(0).forEach((timer) => clearTimeout(timer));
  jest.restoreAllMocks();
});

/** Begins a wish from a link. The shop holds its picture back until the test answers. */
async function beginFromLink(): Promise<{ id: string; response: ServerResponse }> {
  const asked = once(requests, 'picture');
  const id = app.beginWish({ listId: DESK.id, url: `${shop.origin}/oak` });
  app.applyDetails(id, { ...NO_DETAILS, title: 'Oak chair', imageUrl: `${shop.origin}/oak.jpg` });
  return { id, response: (await asked)[0] };
}

/** Waits until no picture is on its way. */
async function arrival(): Promise<void> {
  const waiting = () =>
    [...app.allWishes(), ...app.draftsAwaitingPictures()].some((one) => one.pendingImageUrl);
  for (let tries = 0; waiting(); tries += 1) {
    if (tries === 500) throw new Error('A picture is still on its way');
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  await app.settle();
}

async function restartAndAnswer(): Promise<void> {
  requests.once('picture', (response) => response.end(PICTURE));
  app = await restart(app);
  await arrival();
}

const pictureOfWish = (id: string): string | null => subjectOf(app.findWish(id)?.imagePath);

describe("while the website's picture is loading", () => {
  test('Save stores the wish at once, and the picture joins it', async () => {
    const { id, response } = await beginFromLink();
    expect(await app.save(id)).toMatchObject({ name: 'Oak chair', imagePath: null });
    await app.changeWish(id, { status: 'paused' });

    response.end(PICTURE);
    await arrival();
    app = await restart(app);

    expect(pictureOfWish(id)).toBe('from the shop');
    expect(app.findWish(id)).toMatchObject({ source: 'link', status: 'paused' });
    expect(app.allDrafts()).toEqual([]);
    expectExactImages(app);
  });

  test('a saved wish is kept and the user told if the shop fails, and nothing is retried', async () => {
    const { id, response } = await beginFromLink();
    await app.save(id);

    response.writeHead(500).end();
    await arrival();
    expect(app.messages).toEqual(["Couldn't load the website's picture."]);
    app = await restart(app);

    expect(app.findWish(id)).toMatchObject({ imagePath: null, pendingImageUrl: null });
    expect(device.requests).toHaveLength(1);
  });

  test('on a full disk the user is told once, and the picture comes at the next start', async () => {
    const { id, response } = await beginFromLink();
    await app.save(id);
    await app.settle();

    device.fillDiskAtWrite(4);
    response.end(PICTURE);
    await new Promise((told) => app.useMessageStore.subscribe(told));
    await app.settle();
    expect(app.messages).toEqual(["Couldn't load the website's picture."]);
    expect(device.requests).toHaveLength(1);
    expectExactImages(app);

    device.freeDisk();
    await restartAndAnswer();
    expect(pictureOfWish(id)).toBe('from the shop');
  });

  test.each([true, false])('the picture comes after a restart (saved: %s)', async (saved) => {
    const { id } = await beginFromLink();
    if (saved) await app.save(id);

    await restartAndAnswer();

    const holder = saved ? app.findWish(id) : app.draftPicture(id);
    expect(subjectOf(holder?.imagePath)).toBe('from the shop');
    expectExactImages(app);
  });

  describe('a download that is cut short', () => {
    const setForeground = (now: boolean): void =>
      require('@/services/scheduling/timeSlices').setForeground(now);
    const pause = () => new Promise((resolve) => setTimeout(resolve, 50));

    test.each<[string, (away: boolean) => void]>([
      ['leaving the app', (away) => setForeground(!away)],
      ['a lost connection', (away) => device.setOffline(away)],
    ])('by %s is finished afterwards', async (_name, setAway) => {
      const { id, response } = await beginFromLink();
      await app.save(id);

      setAway(true);
      response.destroy();
      await pause();
      expect(device.requests).toHaveLength(1);
      requests.once('picture', (reply) => reply.end(PICTURE));
      setAway(false);
      await arrival();

      expect(pictureOfWish(id)).toBe('from the shop');
      expect(app.findWish(id)?.pendingImageTries).toBeNull();
      expect(app.messages).toEqual([]);
    });

    test('in the middle of the reply is made again', async () => {
      const { id, response } = await beginFromLink();
      requests.once('picture', (reply) => reply.end(PICTURE));

      response.write(PICTURE.subarray(0, 10), () => response.destroy());
      await arrival();

      expect(subjectOf(app.draftPicture(id).imagePath)).toBe('from the shop');
    });

    test("by the app's closing is given up after three tries", async () => {
      const { id } = await beginFromLink();
      await app.save(id);
      for (let tries = 2; tries <= 3; tries += 1)
        [app] = await Promise.all([restart(app), once(requests, 'picture')]);

      app = await restart(app);
      await arrival();

      expect(device.requests).toHaveLength(3);
      expect(app.messages).toEqual(["Couldn't load the website's picture."]);
    });

    test("is not the shop's refusal, which is final even while the app is away", async () => {
      const { id, response } = await beginFromLink();
      await app.save(id);

      setForeground(false);
      response.writeHead(403).end();
      await arrival();

      expect(device.requests).toHaveLength(1);
    });
  });

  test('a start without a connection waits for one', async () => {
    const { id } = await beginFromLink();
    await app.save(id);
    device.offline = true;
    app = await restart(app);
    expect(device.requests).toHaveLength(1);

    requests.once('picture', (response) => response.end(PICTURE));
    device.setOffline(false);
    await arrival();

    expect(pictureOfWish(id)).toBe('from the shop');
  });

  test('a copy made meanwhile gets it too, from the same request', async () => {
    const { id, response } = await beginFromLink();
    await app.save(id);
    const copy = await app.duplicateWish(id);

    response.end(PICTURE);
    await arrival();

    expect([id, copy.id].map(pictureOfWish)).toEqual(['from the shop', 'from the shop']);
    expect(app.findWish(id)?.imagePath).not.toBe(app.findWish(copy.id)?.imagePath);
    expect(device.requests).toHaveLength(1);
    expectExactImages(app);
  });

  describe.each<[string, (id: string) => unknown, string | null]>([
    ['Choose photo', (id) => app.choosePhoto(id, 'own'), 'own'],
    ['Remove', (id) => app.removePicture(id), null],
  ])('%s in a later edit', (_name, change, changed) => {
    test.each([
      ['discarded', 'from the shop'],
      ['saved', changed],
    ])('that is %s leaves the picture: %s', async (end, expected) => {
      const { id, response } = await beginFromLink();
      await app.save(id);
      await app.type(id, {});
      await change(id);
      await (end === 'saved' ? app.save(id) : app.discardEdit(id));

      response.end(PICTURE);
      await arrival();

      expect(pictureOfWish(id)).toBe(expected);
      expectExactImages(app);
    });
  });

  test('a failed Save leaves the picture to the draft', async () => {
    const { id, response } = await beginFromLink();
    device.diskFull = true;
    await expect(app.save(id)).rejects.toThrow();
    device.freeDisk();

    response.end(PICTURE);
    await arrival();

    expect(subjectOf(app.draftPicture(id).imagePath)).toBe('from the shop');
  });

  test('deleting the saved wish leaves no file, and does not bring it back', async () => {
    const { id, response } = await beginFromLink();
    await app.save(id);
    await app.deleteWishes([id]);

    response.end(PICTURE);
    await arrival();

    expect(app.findWish(id)).toBeUndefined();
    expectExactImages(app);
  });

  test('Discard ends the request', async () => {
    const { id, response } = await beginFromLink();

    await Promise.all([app.discardEdit(id), once(response, 'close')]);

    expect(app.messages).toEqual([]);
    expect((await restart(app)).allDrafts()).toEqual([]);
  });

  test("a second link's picture takes its place", async () => {
    const { id, response } = await beginFromLink();
    const second = encodePicture({ width: 800, height: 600, subject: 'second' });
    requests.once('picture', (reply) => reply.end(second));

    app.editFields(id, { url: `${shop.origin}/ash` });
    app.applyDetails(id, { ...NO_DETAILS, imageUrl: `${shop.origin}/ash.jpg` });
    await Promise.all([once(response, 'close'), arrival()]);

    expect(subjectOf(app.draftPicture(id).imagePath)).toBe('second');
    expectExactImages(app);
  });

  test('a single pixel counts as no picture, and no failure', async () => {
    const { id, response } = await beginFromLink();

    response.end(encodePicture({ width: 1, height: 1 }));
    await arrival();

    expect((await app.save(id)).imagePath).toBeNull();
    expect(app.messages).toEqual([]);
  });

  test("the user's own photo takes its place", async () => {
    const { id, response } = await beginFromLink();

    await Promise.all([app.choosePhoto(id, 'own'), once(response, 'close')]);
    await app.save(id);

    expect(pictureOfWish(id)).toBe('own');
    expectExactImages(app);
  });
});

type Stage = 'before it is shrunk' | 'before its file is written' | 'after its file is written';

/** Chooses a photo for the lamp, and holds it at that stage until the returned function is called. */
async function choosePhotoHeld(stage: Stage): Promise<() => void> {
  const gate = new EventEmitter();
  const reached = once(gate, 'reached');
  const pass = async (at: Stage) => {
    if (at === stage) await Promise.all([once(gate, 'released'), gate.emit('reached')]);
  };
  const shrinking = require('@/services/images/shrink');
  const { imageFiles } = require('@/services/images/files');
  const [shrink, add] = [shrinking.shrinkPicture, imageFiles.add];
  jest.spyOn(shrinking, 'shrinkPicture').mockImplementation(async (...given) => {
    await pass('before it is shrunk');
    return shrink(...given);
  });
  jest.spyOn(imageFiles, 'add').mockImplementation(async (...given) => {
    await pass('before its file is written');
    const name = await add(...given);
    await pass('after its file is written');
    return name;
  });

  await app.type(LAMP.id, {});
  device.nextPhoto = { width: 800, height: 600, subject: 'new lamp' };
  await Promise.all([app.addPhoto(LAMP.id, 'library'), reached]);
  expect(app.useDraftStore.getState().photos[LAMP.id]).toBeDefined();
  return () => gate.emit('released');
}

describe.each<Stage>([
  'before it is shrunk',
  'before its file is written',
  'after its file is written',
])('with a photo held %s', (stage) => {
  describe.each([true, false])('for long: %s', (forLong) => {
    test.each<[string, () => Promise<unknown>, string]>([
      ['Save', () => app.save(LAMP.id), 'new lamp'],
      ['Discard', () => app.discardEdit(LAMP.id), 'lamp.webp'],
    ])('%s ends with the right files', async (_name, finish, expected) => {
      const release = await choosePhotoHeld(stage);

      const finishing = finish();
      if (forLong) await app.settle();
      release();
      await finishing;
      await arrival();

      expect(pictureOfWish(LAMP.id)).toBe(expected);
      expect(app.allDrafts()).toEqual([]);
      expect(device.storage.get('wishlist:drafts')).toBe('');
      expectExactImages(app);
    });
  });

  test('a kill after Save is told of at the next start, and what was typed is there', async () => {
    await choosePhotoHeld(stage);
    await app.type(LAMP.id, { name: 'Tall lamp' });
    void app.save(LAMP.id);

    app = await restart(app);

    expect(app.messages).toEqual([expect.stringContaining('add the photo again')]);
    expect(app.getFormFields(LAMP.id).name).toBe('Tall lamp');
    expect((await restart(app)).messages).toEqual([]);
  });
});

test('a picture asked for while the wishes are still opening escapes the sweep', async () => {
  install(LIBRARY);
  app = load();
  const opening = app.openLibrary();
  const { id, response } = await beginFromLink();
  expect(app.useLoadStore.getState().phase).toBe('ready');

  response.end(PICTURE);
  await Promise.all([opening, arrival()]);

  expect(subjectOf(app.draftPicture(id).imagePath)).toBe('from the shop');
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
    expect(subjectOf(app.draftPicture(LAMP.id).imagePath)).toBe('new lamp');
    expect(pictureOfWish(LAMP.id)).toBe('lamp.webp');
  });

  test('with no photo handed over, the user is told, and what was typed is still there', async () => {
    await app.type(LAMP.id, { name: 'Tall lamp' });
    await openCameraFor(LAMP.id);

    await comeBack();

    expect(app.allDrafts()).toMatchObject([
      { changes: { name: 'Tall lamp' }, awaitingPhoto: false },
    ]);
    expect(app.messages).toEqual([expect.stringContaining('add the photo again')]);
  });
});
