import { getPriceHistory } from '@/domain/prices/priceHistory';
import type { Wish } from '@/domain/types';
import { device } from '../support/device';
import {
  expectEveryWishListed,
  expectExactImages,
  load,
  restart,
  start,
  startWith,
  subjectOf,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { DESK, LAMP, LIBRARY, NEW_ID, TRIPS } from './library';

type Step = (app: App) => Promise<unknown>;

const typeNew: Step = (app) => app.type(NEW_ID, { name: 'Mug', decisionDate: '2027-03-05' });
const saveNew: Step = (app) => app.save(NEW_ID);
const saveLamp: Step = (app) => app.save(LAMP.id);
const newLampPhoto: Step = (app) => app.choosePhoto(LAMP.id, 'new lamp');

async function removeLampPicture(app: App): Promise<void> {
  await app.type(LAMP.id, {});
  app.removePicture(LAMP.id);
}

/** The counts are pinned, so that no point of failure can drop out of the test unnoticed. */
const ACTIONS: [name: string, writes: number, writesThatNeedRoom: number, steps: Step[]][] = [
  ['add', 5, 5, [typeNew, saveNew]],
  ['add with a picture', 11, 9, [typeNew, (app) => app.choosePhoto(NEW_ID, 'mug'), saveNew]],
  ['edit', 5, 5, [(app) => app.type(LAMP.id, { name: 'Tall lamp', price: '45.5' }), saveLamp]],
  [
    'replace a picture',
    16,
    10,
    [(app) => app.choosePhoto(LAMP.id, 'blurred'), newLampPhoto, saveLamp],
  ],
  ['remove a picture', 4, 3, [removeLampPicture, saveLamp]],
  ['discard a new picture', 8, 5, [newLampPhoto, (app) => app.discardEdit(LAMP.id)]],
  ['duplicate', 3, 3, [(app) => app.duplicateWish(LAMP.id)]],
  ['move', 1, 1, [(app) => app.changeWish(LAMP.id, { wishlistId: TRIPS.id })]],
  ['change status', 2, 2, [(app) => app.changeWish(LAMP.id, { status: 'purchased' })]],
  ['delete a wish that has a draft', 11, 7, [newLampPhoto, (app) => app.deleteWishes([LAMP.id])]],
  ['change a price', 2, 2, [(app) => app.changeWish(LAMP.id, { price: 35 })]],
  ['reorder lists', 1, 1, [(app) => app.reorderLists([TRIPS.id, DESK.id])]],
  ['create a list', 1, 1, [(app) => app.createList({ name: 'Gifts', tag: '🎁' })]],
  ['rename a list', 1, 1, [(app) => app.editList(DESK.id, { name: 'Office', tag: null })]],
  ['delete a list, moving its wishes', 5, 5, [(app) => app.deleteList(DESK.id, TRIPS.id)]],
  ['delete a list and its wishes', 16, 11, [newLampPhoto, (app) => app.deleteList(DESK.id, null)]],
];

async function begin(): Promise<App> {
  const app = await startWith({ ...LIBRARY, settings: { remindersOn: true } });
  await app.changeView(DESK.id, { order: { sort: 'price', reversed: false } });
  device.writes.length = 0;
  return app;
}

async function succeeds(app: App, step: Step): Promise<boolean> {
  const done = await app.showErrorOnFailure(step(app));
  await app.settle();
  return done;
}

const KNOWN_IDS = [NEW_ID, ...(LIBRARY.wishes ?? []).map(({ id }) => id)];

/** Comparable between runs: a copy's id and a new file's name are random, so they are left out. */
function contents(app: App): { wishes: Record<string, Wish>; lists: unknown[] } {
  const wishes = app.allWishes().map((wish) => {
    const id = KNOWN_IDS.includes(wish.id) ? wish.id : 'copy';
    const history = getPriceHistory(wish, app.useLibraryStore.getState().histories.get(wish.id));
    return [id, { ...wish, id, history, imagePath: subjectOf(wish.imagePath) }];
  });
  expect(new Set(wishes.map(([id]) => id)).size).toBe(wishes.length);
  const lists = app.allLists().map(({ name, tag }) => ({ name, tag }));
  return { wishes: Object.fromEntries(wishes), lists };
}

async function undisturbed(steps: Step[]) {
  const app = await begin();
  const before = contents(app);
  for (const step of steps) expect(await succeeds(app, step)).toBe(true);
  expect(app.messages).toEqual([]);
  expect(app.allDrafts()).toEqual([]);
  expect(device.temporaryFiles()).toEqual([]);
  expectExactImages(app);
  return { before, after: contents(app), writes: [...device.writes] };
}

function expectSound(app: App, { before, after }: Awaited<ReturnType<typeof undisturbed>>): void {
  const now = contents(app);
  for (const id of [...KNOWN_IDS, 'copy']) {
    expect([before.wishes[id], after.wishes[id]]).toContainEqual(now.wishes[id]);
  }
  expect([before.lists, after.lists]).toContainEqual(now.lists);
  expect(app.useLoadStore.getState()).toEqual({ phase: 'ready', unreadable: 0, foundEmpty: false });
  expectEveryWishListed(app);
  expectExactImages(app);
}

/** Opens a second app on the phone as it is, and then puts the phone back for the first. */
async function expectStoredAsShown(app: App): Promise<void> {
  const { storage, files, notifications } = device;
  Object.assign(device, {
    storage: new Map(storage),
    files: new Map(files),
    notifications: new Map(notifications),
  });
  const reopened = await start();
  expect(contents(reopened)).toEqual(contents(app));
  expectExactImages(reopened);
  Object.assign(device, { storage, files, notifications });
}

withHeldClock();

describe.each(ACTIONS)('%s', (_name, stopPoints, fullPoints, steps) => {
  test(`a stop at any of its ${stopPoints} writes leaves each wish old or new`, async () => {
    const expected = await undisturbed(steps);
    expect(expected.writes).toHaveLength(stopPoints);

    for (let at = 1; at <= stopPoints; at += 1) {
      const app = await begin();
      device.stopAtWrite(at);
      const outcomes = [];
      for (const step of steps) outcomes.push(await succeeds(app, step));
      expect(device.stopped).toBe(true);

      const reopened = await start();
      expectSound(reopened, expected);
      if (outcomes.every(Boolean)) expect(contents(reopened)).toEqual(expected.after);
      // A draft comes back only if the action never reached the wish that it belongs to.
      for (const { id } of reopened.allDrafts()) {
        expect(contents(reopened).wishes[id]).toEqual(expected.before.wishes[id]);
      }
      const dated = reopened.allWishes().filter((w) => w.decisionDate && w.status !== 'purchased');
      expect(device.notifications.size).toBe(dated.length);
    }
  });

  test(`a full disk at any of its ${fullPoints} writes is reported, and a retry works`, async () => {
    const expected = await undisturbed(steps);
    expect(expected.writes.filter(({ kind }) => kind !== 'deleteFile')).toHaveLength(fullPoints);

    for (let at = 1; at <= fullPoints; at += 1) {
      const app = await begin();
      device.fillDiskAtWrite(at);
      for (const step of steps) {
        const told = app.messages.length;
        const drafts = app.allDrafts();
        const done = await succeeds(app, step);
        if (done && app.messages.length === told) continue;

        expect(app.messages.at(-1)).toMatch(/^(Couldn't|\d of 3 saved)/);
        if (!done) {
          const stillWanted = drafts.filter(({ id, isNew }) => isNew || app.findWish(id));
          expect(app.allDrafts()).toEqual(stillWanted);
        }
        device.freeDisk();
        await expectStoredAsShown(app);
        expect(await succeeds(app, step)).toBe(true);
      }
      expect(contents(app)).toEqual(expected.after);
      expect(device.temporaryFiles()).toEqual([]);

      device.freeDisk();
      const reopened = await restart(app);
      expectSound(reopened, expected);
      expect(contents(reopened)).toEqual(expected.after);
      expect(reopened.allDrafts()).toEqual([]);
    }
  });
});

test('a stop at the very first writes leaves storage that opens', async () => {
  for (const at of [1, 2, 3]) {
    device.reset();
    const app = load();
    device.stopAtWrite(at);
    await app.openLibrary();
    await expect(app.createList({ name: 'Desk', tag: null })).rejects.toThrow();

    const reopened = await restart(app);
    await reopened.createList({ name: 'Desk', tag: null });
    expect((await restart(reopened)).allLists()).toMatchObject([{ name: 'Desk' }]);
  }
});
