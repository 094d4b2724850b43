// Each sample is what a release stores. None may ever be edited to make this pass.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { currentOffer, pricesToOffer, suggestedCategory } from '@/domain/draft/draftView';
import { FORMAT } from '@/schemas/formats';
import { device } from '../support/device';
import { inTodaysFields } from '../support/earlierFormats';
import {
  expectExactImages,
  load,
  restart,
  start,
  withHeldClock,
  type App,
} from '../support/storedApp';

function sample(format: number) {
  const text = readFileSync(join(__dirname, `../fixtures/format-${format}.txt`), 'utf8');
  const sections = [...text.matchAll(/^\[(wishlist:.+)\]\n((?:[^[].*\n)+)/gm)];
  const stored = new Map(sections.map(([, key = '', value = '']) => [key, value.trimEnd()]));
  return {
    stored,
    recordsOf: (table: string) =>
      [...stored]
        .filter(([key]) => key.startsWith(`wishlist:${table}`))
        .flatMap(([, value]) => value.split('\n').map((line) => JSON.parse(line))),
    install(): void {
      device.reset();
      // So that pictures still to fetch stay as they are.
      device.offline = true;
      device.storage = new Map(stored);
      for (const [, name = ''] of text.matchAll(/"imagePath":"(.+?)"/g)) device.putImage(name);
    },
  };
}

const filledFields = (record: object) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

/** Before format 4, a draft stored what the editor showed. */
function expectShownAsStored(app: App, old): void {
  const { id, isNew, source, updatedAt, sharedName = null, pagePrices = [] } = old;
  const view = app.getDraftView(id);
  expect(view.draft).toMatchObject({ isNew, source, updatedAt, sharedName });
  expect(view.form).toMatchObject(old.changes);
  expect(view.hasPageLink ? view.fromPage : {}).toEqual(old.loaded);
  expect(view.picture).toMatchObject({
    imagePath: 'imagePath' in old ? old.imagePath : (view.wish?.imagePath ?? null),
    pendingImageUrl: old.pendingImageUrl ?? null,
    pendingImageTries: old.pendingImageTries ?? null,
    fromWebsite: old.imageFromWebsite,
  });
  expect(view.soldOutOn).toBe(old.soldOutOn);
  expect(currentOffer(view)?.imageUrl ?? null).toBe(old.websiteImageUrl);
  expect(pricesToOffer(view)).toEqual(pagePrices.slice(1));
  expect(suggestedCategory(view)).toBe(old.suggestedCategory ?? null);
}

withHeldClock();

describe.each([1, 2, 3, 4])('format %d', (format) => {
  const { stored, recordsOf, install } = sample(format);
  beforeEach(install);

  test('every record opens with every field', async () => {
    const app = await start();

    expect(app.useLoadStore.getState()).toMatchObject({ phase: 'ready', unreadable: 0 });
    expect(app.allLists()).toMatchObject(recordsOf('lists'));
    expect(app.allWishes().map(filledFields)).toEqual(recordsOf('wishes').map(inTodaysFields));
    expect([...app.useLibraryStore.getState().histories.values()]).toEqual(recordsOf('prices'));
    const drafts = recordsOf('drafts').reverse();
    expect(app.allDrafts().map(({ id }) => id)).toEqual(drafts.map(({ id }) => id));
    if (format === FORMAT) expect(app.allDrafts()).toEqual(drafts);
    else for (const draft of drafts) expectShownAsStored(app, draft);
    expect(Object.values(app.useViewStore.getState())).toMatchObject(recordsOf('views'));
    expect(app.useSettingsStore.getState()).toMatchObject(
      Object.fromEntries(recordsOf('settings').map(({ id, value }) => [id, value]))
    );
    expectExactImages(app);
  });

  test('the record of a reminder opens', async () => {
    load();
    const { tables } = require('@/services/storage/tables');

    expect([...(await tables.reminders.read()).values()]).toEqual(recordsOf('reminders'));
  });

  test('a change replaces each wish where it is stored', async () => {
    const app = await start();
    for (const { id } of app.allWishes()) await app.changeWish(id, { size: 'XL' });

    expect((await restart(app)).allWishes()).toEqual(app.allWishes());
    expect([...device.storage.keys()]).toEqual([...stored.keys()]);
  });
});

test("today's sample has every field of a wish and every setting", async () => {
  const { recordsOf, install } = sample(FORMAT);
  install();
  const app = await start();

  const fields = new Set(recordsOf('wishes').flatMap(Object.keys));
  for (const wish of app.allWishes()) expect(new Set(Object.keys(wish))).toEqual(fields);
  expect(new Set(Object.keys(app.useSettingsStore.getState()))).toEqual(
    new Set(recordsOf('settings').map(({ id }) => id))
  );
});

test('the fields that later formats add open as empty', async () => {
  sample(1).install();
  const app = await start();

  for (const wish of app.allWishes()) {
    expect(wish).toMatchObject({
      pendingImageUrl: null,
      orderKey: null,
      alternativeGroup: null,
      soldOutOn: null,
    });
  }
  expect(app.allLists().map(({ budget }) => budget)).toEqual([null, null, null]);
  expect(app.useSettingsStore.getState().lastBackupAt).toBeNull();
});

test('a format 2 purchase with no amount takes its price, once', async () => {
  const { stored, install } = sample(2);
  install();
  const key = 'wishlist:wishes:00';
  device.storage.set(key, stored.get(key)!.replace('"amountPaid":359.5,', ''));
  let app = await start();
  const { id } = app.allWishes().find(({ status }) => status === 'purchased')!;

  await app.changeWish(id, { price: 500, currency: 'USD' });
  app = await restart(app);
  expect(app.findWish(id)?.paid).toEqual({ amount: 379, currency: 'EUR' });

  await app.changeWish(id, { paid: null });
  expect((await restart(app)).findWish(id)?.paid).toBeNull();
});

describe.each([1, 2, 3])('a purchase of format %d', (format) => {
  async function openIn(timeZone: string, onLoad = () => {}) {
    const app = load();
    require('@/domain/dates/timeZone').setTimeZone(timeZone);
    onLoad();
    await app.openLibrary();
    await app.settle();
    expect(app.messages).toEqual([]);
    return app.allWishes().filter(({ status }) => status === 'purchased');
  }
  // These two are 25 hours apart, so no moment has the same day in both.
  const [EAST, WEST] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

  beforeEach(() => {
    sample(format).install();
    device.storage.delete('wishlist:drafts');
  });

  test('keeps the day of its first opening in any time zone, and is not edited by that', async () => {
    const purchases = await openIn(EAST);
    const written = sample(format)
      .recordsOf('wishes')
      .find(({ id }) => id === purchases[0].id);
    device.writes.length = 0;

    expect(await openIn(WEST)).toEqual(purchases);
    expect(purchases[0].updatedAt).toBe(written.updatedAt);
    expect(device.writes.filter(({ target }) => target.includes(':wishes:'))).toEqual([]);
  });

  test('opens on a full disk, and gets its day for good at the next start', async () => {
    const onFullDisk = await openIn(EAST, () => device.fillDiskAtWrite(1));
    device.freeDisk();
    const purchases = await openIn(WEST);

    expect(purchases[0].purchasedOn < onFullDisk[0].purchasedOn).toBe(true);
    expect(await openIn(EAST)).toEqual(purchases);
  });
});

test.each(['stopAtWrite', 'fillDiskAtWrite'] as const)(
  'format 1 opens whole after %s at any point of its first use',
  async (fault) => {
    const use = async (app: App) => {
      for (const { id, name } of app.allWishes())
        await app.showErrorOnFailure(app.changeWish(id, { name }));
      await app.settle();
    };
    const contents = (app: App) => ({
      wishes: app.allWishes().map((wish) => ({ ...wish, updatedAt: '' })),
      lists: app.allLists(),
      drafts: app.allDrafts(),
      settings: app.useSettingsStore.getState(),
    });
    sample(1).install();
    const undisturbed = await start();
    const expected = contents(undisturbed);
    await use(undisturbed);
    const writes = device.writes.length;
    expect(device.storage.get('wishlist:format')).toBe(String(FORMAT));
    expect(device.writes[0]?.target).toBe('wishlist:format');

    for (let at = 1; at <= writes; at += 1) {
      sample(1).install();
      const app = load();
      device[fault](at);
      await app.openLibrary();
      expect(contents(app)).toEqual(expected);
      await use(app);

      device.freeDisk();
      const reopened = await start();
      expect(contents(reopened)).toEqual(expected);
      expectExactImages(reopened);
    }
  }
);
