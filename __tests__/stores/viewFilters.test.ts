import { NO_FILTERS } from '@/domain/browse/filters';
import { sampleList, sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { restart, startWith } from '../support/storedApp';

const [DESK, GIFTS] = [sampleList(0), sampleList(1)];
const BOOK = sampleWish(1, { category: 'Zines', priority: 3 });
const LAMP = sampleWish(2, { category: 'Home' });
const BY_CATEGORY = { ...NO_FILTERS, categories: ['zines'] };

async function filtering(viewId, filters) {
  const app = await startWith({ lists: [DESK, GIFTS], wishes: [BOOK, LAMP] });
  await app.changeView(viewId, { filters });
  return app;
}

const filtersOf = (app, viewId) => app.useViewStore.getState()[viewId].filters;

async function undoLast(app) {
  await app.useMessageStore.getState().message.actions.at(-1).onPress();
  await app.settle();
}

test("deleting a category's only wish leaves no trace of it, with no view open", async () => {
  const app = await filtering('all', BY_CATEGORY);
  const { refreshCopyIfStale } = require('@/stores/backup/recoveryCopySync');
  const everything = () =>
    [
      ...device.storage.values(),
      ...[...device.files.values()].map((file) => Buffer.from(file).toString()),
    ].join();
  await refreshCopyIfStale();
  expect(everything().match(/"zines"|\\"zines\\"/g)).toHaveLength(2);

  await app.deleteWishes([BOOK.id]);
  await app.settle();
  await refreshCopyIfStale();
  expect(everything()).not.toMatch(/zines/i);
});

test('a start drops a category that was lost before it', async () => {
  const app = await restart(await filtering(GIFTS.id, BY_CATEGORY));
  expect(device.storage.get('wishlist:views')).not.toMatch(/zines/);
  expect(filtersOf(app, GIFTS.id)).toEqual(NO_FILTERS);
});

test('a view that has been emptied hides no wish that is added to it', async () => {
  const app = await filtering(DESK.id, { ...NO_FILTERS, priorities: [3] });
  await app.deleteWishes([BOOK.id]);
  expect(filtersOf(app, DESK.id).priorities).toEqual([3]);
  await app.deleteWishes([LAMP.id]);
  expect(filtersOf(await restart(app), DESK.id)).toEqual(NO_FILTERS);
});

test('Undo of a move brings back the filter that it emptied', async () => {
  const app = await filtering(DESK.id, BY_CATEGORY);
  await app.moveToList([BOOK], GIFTS.id);
  expect(filtersOf(app, DESK.id)).toEqual(NO_FILTERS);
  await undoLast(app);
  expect(filtersOf(await restart(app), DESK.id)).toEqual(BY_CATEGORY);
});

test('Undo leaves a filter that the user has chosen since', async () => {
  const app = await filtering(DESK.id, BY_CATEGORY);
  await app.moveToList([BOOK], GIFTS.id);
  const chosen = { ...NO_FILTERS, categories: ['home'] };
  await app.changeView(DESK.id, { filters: chosen });
  await undoLast(app);
  expect(filtersOf(app, DESK.id)).toEqual(chosen);
});
