import { device } from '../support/device';
import {
  expectExactImages,
  NOW,
  restart,
  start,
  startWith,
  subjectOf,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { CHAIR, DESK, LAMP, LAMP_KEY, LIBRARY, NEW_ID, TRIPS } from './library';

withHeldClock();

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

const setClockBack = (): void => jest.setSystemTime(NOW.getTime() - 3_600_000);

test('a save writes one key of wishes, and then removes its draft', async () => {
  await app.type(LAMP.id, { name: 'Tall lamp' });
  device.writes.length = 0;

  await app.save(LAMP.id);
  await app.settle();

  expect(device.writes.map(({ target }) => target)).toEqual([LAMP_KEY, 'wishlist:drafts']);
});

test('drafts outlive a restart as typed, with their pictures, newest first', async () => {
  await app.type(LAMP.id, { price: 'about 5' });
  await app.type(NEW_ID, { name: ' Mug', notes: 'a\nb' });
  setClockBack();
  await app.choosePhoto(CHAIR.id, 'stool');

  const reopened = await restart(app);

  expect(reopened.allDrafts()).toEqual(app.allDrafts());
  expect(reopened.allDrafts().map(({ id }) => id)).toEqual([CHAIR.id, NEW_ID, LAMP.id]);
  expectExactImages(reopened);
});

test('an editor that holds no work stores nothing, and leaves nothing when it closes', async () => {
  const id = app.beginWish({ listId: DESK.id });
  const close = app.openEdit(id);
  await app.settle();
  close();
  await app.settle();

  expect(app.allDrafts()).toEqual([]);
  expect(device.writes).toEqual([]);
});

test('a burst of keystrokes shares one write, of the last', async () => {
  await Promise.all(['M', 'Mu', 'Mug'].map((name) => app.type(NEW_ID, { name })));

  expect(device.writes).toHaveLength(1);
  expect((await restart(app)).findDraft(NEW_ID)?.changes.name).toBe('Mug');
});

test('a second Save at once stores nothing twice', async () => {
  await app.type(NEW_ID, { name: 'Mug' });

  const [first, second] = await Promise.all([app.save(NEW_ID), app.save(NEW_ID)]);

  expect(second).toBe(first);
  expect(app.allWishes().filter(({ name }) => name === 'Mug')).toHaveLength(1);
});

test('saving an edit keeps what was changed elsewhere meanwhile', async () => {
  await app.type(LAMP.id, { name: 'Tall lamp' });
  const saving = [app.changeWish(LAMP.id, { status: 'paused' }), app.save(LAMP.id)];

  expect((await Promise.all(saving))[1]).toMatchObject({ name: 'Tall lamp', status: 'paused' });
});

test('a wish that is moved to another list leaves its alternatives', async () => {
  await app.changeWishes([LAMP.id, CHAIR.id], { alternativeGroup: 'seats' });
  await app.type(CHAIR.id, { notes: 'Stays' });
  await app.type(LAMP.id, { wishlistId: TRIPS.id });

  expect((await app.save(CHAIR.id)).alternativeGroup).toBe('seats');
  expect((await app.save(LAMP.id)).alternativeGroup).toBeNull();
});

test('a due wish that is set to Paused keeps the date that the form shows', async () => {
  await app.changeWish(LAMP.id, { decisionDate: '2027-02-20' });
  await app.type(LAMP.id, { status: 'paused' });

  expect(await app.save(LAMP.id)).toMatchObject({ status: 'paused', decisionDate: '2027-02-20' });
});

describe("when a draft's list is deleted", () => {
  let home: string;
  beforeEach(async () => {
    home = (await app.createList({ name: 'Home', tag: null })).id;
  });

  test.each([null, 'Home'])(
    'an edit that chose it stays in its own list (moved to %s)',
    async (to) => {
      await app.changeSetting('lastListId', home);
      await app.type(LAMP.id, { wishlistId: TRIPS.id, name: 'Tall lamp' });
      app = await restart(app);
      await app.deleteList(TRIPS.id, to && home);

      expect(await app.save(LAMP.id)).toMatchObject({ name: 'Tall lamp', wishlistId: DESK.id });
    }
  );

  test("a new wish follows that list's wishes", async () => {
    await app.changeSetting('lastListId', DESK.id);
    await app.type(NEW_ID, { name: 'Mug', wishlistId: TRIPS.id });
    await app.deleteList(TRIPS.id, home);
    app = await restart(app);

    expect((await app.save(NEW_ID)).wishlistId).toBe(home);
  });

  test('a Save that was already under way is refused, and the draft kept', async () => {
    await app.type(NEW_ID, { name: 'Mug', wishlistId: DESK.id });
    void app.deleteList(DESK.id, null);

    await expect(app.save(NEW_ID)).rejects.toThrow('Choose another');
    expect((await restart(app)).findDraft(NEW_ID)?.changes.name).toBe('Mug');
  });
});

test('text far past every limit is not taken, and the draft goes on being stored', async () => {
  await app.type(NEW_ID, { name: 'Mug', notes: 'Blue' });

  expect(app.editFields(NEW_ID, { notes: 'a'.repeat(1_000_000) })).toBe(false);
  await app.type(NEW_ID, { name: 'Tall mug' });

  expect(app.messages).toEqual([]);
  expect((await restart(app)).getFormFields(NEW_ID)).toMatchObject({
    name: 'Tall mug',
    notes: 'Blue',
  });
});

test.each([
  ['new wish', NEW_ID],
  ['edit', LAMP.id],
])('a saved %s is not offered again after a stop, with the clock set back', async (_, id) => {
  await app.type(id, { name: ' Mug ', price: '5.50' });
  await app.choosePhoto(id, 'mug');
  setClockBack();
  // An edit of the price writes its history first.
  device.stopAtWrite(id === NEW_ID ? 2 : 3);
  await app.save(id);

  const reopened = await restart(app);

  expect(reopened.findWish(id)).toMatchObject({ name: 'Mug', price: 5.5 });
  expect(reopened.allDrafts()).toEqual([]);
});

test('an unsaved edit stays, though its wish has changed since', async () => {
  await app.type(LAMP.id, { name: 'Tall lamp' });
  jest.setSystemTime(NOW.getTime() + 1000);
  await app.changeWish(LAMP.id, { status: 'paused' });

  expect((await restart(app)).findDraft(LAMP.id)?.changes).toEqual({ name: 'Tall lamp' });
});

describe('on a full disk', () => {
  test('typing goes on with one warning, and is stored once there is room', async () => {
    device.diskFull = true;
    await app.type(NEW_ID, { name: 'Mu' });
    await app.type(NEW_ID, { name: 'Mug' });
    expect(app.messages).toHaveLength(1);

    device.freeDisk();
    await app.type(LAMP.id, { name: 'Tall lamp' });

    expect((await restart(app)).findDraft(NEW_ID)?.changes.name).toBe('Mug');
  });

  test('the stored draft keeps its picture when removing that cannot be stored', async () => {
    await app.choosePhoto(NEW_ID, 'mug');
    device.diskFull = true;
    app.removePicture(NEW_ID);

    expect(subjectOf((await restart(app)).draftPicture(NEW_ID).imagePath)).toBe('mug');
  });

  test.each<[string, string, () => Promise<void>]>([
    ['deleted', NEW_ID, () => app.deleteWishes([NEW_ID])],
    ['changed', LAMP.id, () => app.changeWish(LAMP.id, { status: 'wanted' })],
  ])('a draft left stored by Save does not return once its wish is %s', async (_, id, next) => {
    await app.type(id, { name: 'Mug', status: 'paused' });
    device.fillDiskAtWrite(2);
    await app.save(id);
    await app.settle();
    expect(app.allDrafts()).toEqual([]);
    expect(app.messages).toEqual([]);

    device.freeDisk();
    await next();

    expect((await restart(app)).allDrafts()).toEqual([]);
  });
});

test('a stray picture is swept at the next start', async () => {
  device.putImage('stray.webp');

  expectExactImages(await start());
});
