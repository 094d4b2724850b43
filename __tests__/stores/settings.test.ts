import { device } from '../support/device';
import { install, load, restart, startWith, type App } from '../support/storedApp';
import { DESK, LIBRARY, NEW_ID, TRIPS } from './library';

const BY_PRICE = { sort: 'price', reversed: false } as const;
const BY_NAME = { sort: 'name', reversed: true } as const;

let app: App;
beforeEach(async () => {
  app = await startWith(LIBRARY);
});

const defaultSort = (): string => app.useSettingsStore.getState().defaultSort;

test('a setting and a view show at once, and outlive a restart', async () => {
  void app.changeSetting('defaultSort', 'name');
  void app.changeView(DESK.id, { order: BY_PRICE });
  expect(defaultSort()).toBe('name');
  const views = app.useViewStore.getState();
  expect(views[DESK.id]?.order).toEqual(BY_PRICE);

  app = await restart(app);

  expect(defaultSort()).toBe('name');
  expect(app.useViewStore.getState()).toEqual(views);
});

test('changes that all fail go back to what is stored', async () => {
  device.diskFull = true;

  await Promise.allSettled([
    app.changeSetting('defaultSort', 'name'),
    app.changeSetting('defaultSort', 'price'),
    app.changeView(DESK.id, { order: BY_PRICE }),
    app.changeView(DESK.id, { order: BY_NAME }),
  ]);

  expect(defaultSort()).toBe('score');
  expect(app.useViewStore.getState()).toEqual({});
});

test('a failure does not take back a later change that was stored', async () => {
  device.diskFull = true;
  const failing = app.changeSetting('defaultSort', 'name');
  void app.enqueue(async () => device.freeDisk());

  await Promise.allSettled([failing, app.changeSetting('defaultSort', 'price')]);

  expect(defaultSort()).toBe('price');
});

test('a change made while storage opens is not undone by the load', async () => {
  install({ ...LIBRARY, settings: { defaultSort: 'price', layout: 'list' } });
  app = load();

  await Promise.all([app.openLibrary(), app.changeSetting('defaultSort', 'name')]);

  expect(app.useSettingsStore.getState()).toMatchObject({ defaultSort: 'name', layout: 'list' });
});

test('a new wish is preset to the list used last, or the first once that has gone', async () => {
  await app.type(NEW_ID, { name: 'Map', wishlistId: TRIPS.id });
  await app.save(NEW_ID);
  app = await restart(app);
  expect(app.presetListId()).toBe(TRIPS.id);

  await app.deleteList(TRIPS.id, DESK.id);
  expect(app.presetListId()).toBe(DESK.id);
});

test("the first default currency is the region's, and stays when the region changes", async () => {
  device.reset();
  Object.assign(device.locale, { regionCode: 'GB', currencyCode: 'GBP' });
  app = await restart(app);

  Object.assign(device.locale, { regionCode: 'US', currencyCode: 'USD' });

  expect((await restart(app)).useSettingsStore.getState().defaultCurrency).toBe('GBP');
});
