import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findAlternatives } from '@/domain/planning/alternatives';
import { FORMAT } from '@/schemas/formats';
import { device } from '../../support/device';
import { inTodaysFields } from '../../support/earlierFormats';
import { restart, start, startWith, type App } from '../../support/storedApp';
import { unzip, zipUp } from '../../support/zips';
import { CHAIR, DESK, TRIPS } from '../library';
import {
  backUp,
  backupModules,
  everything,
  forged,
  onNewPhone,
  PLANNED,
  PLANNED_VIEW,
  restore,
} from './support';

const sample = (format: number): Buffer =>
  readFileSync(join(__dirname, `../../fixtures/backup-format-${format}.zip`));

const recordsIn = (zip: Buffer, table: string) =>
  JSON.parse(unzip(zip).get(`records/${table}-1.json`).toString());

const byId = (records) => Object.fromEntries(records.map((one) => [one.id, one]));
const named = (app: App, name: string) => app.allWishes().find((wish) => wish.name === name);

async function withPlans(): Promise<App> {
  const app = await startWith(PLANNED);
  await app.changeView(DESK.id, PLANNED_VIEW);
  return app;
}

function expectPlans(app: App): void {
  expect(app.allWishes()).toEqual(PLANNED.wishes);
  expect(everything(app)).toMatchObject({
    histories: byId(PLANNED.histories),
    settings: PLANNED.settings,
    views: { [DESK.id]: PLANNED_VIEW },
  });
}

describe('quantities, payments, places, alternatives, sold-out days, small tiles and filters', () => {
  test('come through a backup', async () => {
    await withPlans();
    const zip = await backUp();
    const app = await onNewPhone();
    await restore(zip);

    expectPlans(await restart(app));
  });

  test('come through the recovery copy', async () => {
    await withPlans();
    await backupModules().refreshCopyIfStale();
    device.storage.clear();

    expectPlans(await start());
  });
});

// Never edit or remake a sample. A release that raises the format adds one of its own.
test.each([2, 3, 4])(
  'the sample backup of format %i restores with every record, field and picture',
  async (format) => {
    const zip = sample(format);
    const wishes = recordsIn(zip, 'wishes').map(inTodaysFields);
    const pictures = [...unzip(zip)]
      .filter(([name]) => name.startsWith('pictures/'))
      .map(([name, bytes]) => [name.slice(9), Buffer.from(bytes).toString('base64')]);
    const app = await onNewPhone();

    expect(await restore(zip)).toBe(wishes.length);
    expect(pictures.length).toBeGreaterThan(0);
    expect(everything(await restart(app))).toMatchObject({
      lists: byId(recordsIn(zip, 'lists')),
      wishes: byId(wishes),
      histories: byId(recordsIn(zip, 'prices')),
      views: byId(recordsIn(zip, 'views')),
      settings: Object.fromEntries(recordsIn(zip, 'settings').map(({ id, value }) => [id, value])),
      pictures: Object.fromEntries(pictures),
    });
  }
);

test("today's sample has every field of a wish and a view that a restore keeps", async () => {
  const zip = sample(FORMAT);
  const app = await onNewPhone();
  await restore(zip);
  const fieldsIn = (records) => new Set(records.flatMap(Object.keys));
  const { wishes, views } = everything(app);

  expect(fieldsIn(Object.values(views))).toEqual(fieldsIn(recordsIn(zip, 'views')));
  expect(fieldsIn(Object.values(wishes))).toEqual(
    fieldsIn(recordsIn(zip, 'wishes')).add('pendingImageUrl').add('pendingImageTries')
  );
});

test("the format 2 sample's unreadable record is set aside again", async () => {
  await onNewPhone();
  await restore(sample(2));
  expect([...device.storage.values()].join('\n')).toContain('{"id":"cut-off","name":"Va');
});

test("the format 3 sample's purchase with no amount stays without one", async () => {
  const app = await onNewPhone();
  await restore(sample(3));
  expect(named(await restart(app), 'Gift')).toMatchObject({ price: 20, paid: null });
});

test('a format 2 purchase with no amount takes its price, once', async () => {
  const name = 'records/wishes-1.json';
  const zip = forged(sample(2), (files) =>
    files.set(name, Buffer.from(files.get(name).toString().replace('"amountPaid":7900,', '')))
  );
  const app = await onNewPhone();
  await restore(zipUp([...zip]));
  await app.changeWish(named(app, '急須').id, { price: 9000 });

  expect(named(await restart(app), '急須').paid).toEqual({ amount: 8400, currency: 'JPY' });
});

describe('a restore that adds one of two alternatives', () => {
  const chair = PLANNED.wishes.find(({ id }) => id === CHAIR.id);

  test.each([
    ['joins it to the other', chair, ['Chair']],
    ['leaves it an ordinary wish if the other has left', { ...chair, alternativeGroup: null }, []],
    ['makes no alternatives of wishes in two lists', { ...chair, wishlistId: TRIPS.id }, []],
  ])('%s', async (_name, own, alternatives) => {
    const app = await startWith({ lists: [DESK, TRIPS], wishes: [own] });
    await restore(sample(3));

    expect(findAlternatives(named(app, 'Stool'), app.allWishes()).map(({ name }) => name)).toEqual(
      alternatives
    );
    expect(app.findWish(CHAIR.id)).toEqual(own);
  });
});
