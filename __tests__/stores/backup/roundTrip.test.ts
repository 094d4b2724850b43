import fc from 'fast-check';
import { PRIORITIES, SORTS, STATUSES } from '@/domain/types';
import { generateWishes } from '../../../scripts/samples/generated';
import { sampleList, sampleWish } from '../../../scripts/samples/records';
import { device } from '../../support/device';
import { install, restart, start, startWith } from '../../support/storedApp';
import { PICTURE_WITH_ZIP_SIGNATURES, unzip, zipUp } from '../../support/zips';
import { CHAIR, DESK, LAMP, LAMP_KEY, PEN } from '../library';
import {
  backUp,
  backupModules,
  everything,
  IMAGES,
  onNewPhone,
  restore,
  SAVED,
  unwatched,
} from './support';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 30 }).filter((one) => !/\p{M}{2}/u.test(one)),
  fc.constantFrom('"],\n[', '\\u0000\0', 'half a pair \ud83c', 'PK\x05\x06', '\ufeff')
);
const amount = fc.integer({ min: 0, max: 1e9 }).map((cents) => cents / 100);
const point = fc.record({
  day: fc.constant('2026-05-01'),
  price: amount,
  currency: fc.constant('JPY'),
});
const wish = fc.record({
  fields: fc.record({
    wishlistId: fc.constantFrom(sampleList(0).id, sampleList(1).id),
    name: text,
    notes: fc.option(text),
    whyIWantIt: fc.option(text),
    price: fc.option(amount),
    quantity: fc.integer({ min: 1, max: 999 }),
    paid: fc.option(fc.record({ amount, currency: fc.constant('USD') })),
    priority: fc.constantFrom(...PRIORITIES),
    status: fc.constantFrom(...STATUSES),
  }),
  picture: fc.option(fc.uint8Array({ maxLength: 300 }), { freq: 2 }),
  points: fc.option(fc.array(point, { minLength: 1, maxLength: 3 }), { freq: 2 }),
});
const phone = fc.record({
  wishes: fc.array(wish, { maxLength: 12 }),
  listName: text,
  budget: fc.option(fc.record({ amount, currency: fc.constant('EUR') })),
  sort: fc.constantFrom(...SORTS),
});

test('back up, wipe and restore gives the same records and picture bytes, and twice is once', () =>
  fc.assert(
    fc.asyncProperty(phone, async ({ wishes, listName, budget, sort }) => {
      const made = wishes.map(({ fields, picture }, at) =>
        sampleWish(at, { ...fields, imagePath: picture && `${at}.webp` })
      );
      install({
        lists: [sampleList(0, { name: listName, budget }), sampleList(1)],
        wishes: [...made, sampleWish(99, { imagePath: 'zip.webp' })],
        histories: wishes.flatMap(({ points }, at) => (points ? { id: made[at].id, points } : [])),
        settings: { defaultSort: sort, defaultCurrency: 'CHF', lastListId: sampleList(1).id },
      });
      wishes.forEach(
        ({ picture }, at) => picture && device.files.set(`${IMAGES}${at}.webp`, picture)
      );
      device.files.set(`${IMAGES}zip.webp`, PICTURE_WITH_ZIP_SIGNATURES);
      const app = await start();
      await app.changeView(sampleList(1).id, { order: { sort, reversed: true } });
      const before = everything(app);
      const zip = await backUp();

      const wiped = await onNewPhone();
      expect(await restore(zip)).toBe(wishes.length + 1);
      expect(everything(wiped)).toEqual(before);
      expect(everything(await restart(wiped))).toEqual(before);

      device.writes.length = 0;
      expect(await restore(zip)).toBe(0);
      expect(device.writes).toEqual([]);
    }),
    { seed: 14, numRuns: 12 }
  ));

test('a library that needs several files of records comes back whole', async () => {
  const lists = [0, 1, 2].map((number) => sampleList(number));
  const before = everything(await startWith({ lists, wishes: generateWishes(500, '2027-03-01') }));
  const zip = await backUp();
  expect([...unzip(zip).keys()]).toContain('records/wishes-3.json');

  const wiped = await onNewPhone();
  await restore(zip);
  expect(everything(wiped)).toEqual(before);
});

test.each([
  [
    'a Mac',
    (name: string) => [`My backup/${name}`, `__MACOSX/My backup/${name.replace(/[^/]+$/, '._$&')}`],
  ],
  ['an old Windows tool', (name: string) => [`Küche\\${name.replace('/', '\\')}`]],
])('a backup that was unzipped and zipped again by %s restores', async (_tool, namesFor) => {
  const before = everything(await startWith(SAVED));
  const files = [...unzip(await backUp())]
    .reverse()
    .flatMap(([name, bytes]) =>
      namesFor(name).map((one, at): [string, Uint8Array] => [
        one,
        at ? Buffer.of(0, 5, 22, 7) : bytes,
      ])
    );
  files.push(['My backup/pictures/', Buffer.alloc(0)], ['My backup/.DS_Store', Buffer.of(1)]);

  const wiped = await onNewPhone();
  await restore(zipUp(files));
  expect(everything(wiped)).toEqual(before);
});

test('a record that cannot be read travels untouched with its picture, and only once', async () => {
  const damaged = `{"id":"${sampleWish(9).id}","imagePath":"kept.webp","name":"Vase \ud83c`;
  const stored = () => [...device.storage.values()].flatMap((value) => value.split('\n'));
  install(SAVED);
  device.storage.set(LAMP_KEY, `${device.storage.get(LAMP_KEY)}\n${damaged}`);
  device.putImage('kept.webp');
  const before = everything(await start());
  const zip = await backUp();

  const wiped = await onNewPhone();
  await restore(zip);
  await restore(zip);

  expect(everything(await restart(wiped))).toEqual(before);
  expect(stored().filter((line) => line === damaged)).toHaveLength(1);
});

test('a wish whose picture file is missing is backed up without it', async () => {
  await startWith(SAVED);
  device.loseImage('lamp.webp');
  const zip = await backUp();

  const wiped = await onNewPhone();
  await restore(zip);
  expect(wiped.findWish(LAMP.id)).toEqual(LAMP);
  expect(device.imageNames().sort()).toEqual(['chair.webp', 'tent.webp']);
});

test('a backup counts the pictures that are still loading, or are replaced while it runs', async () => {
  const loading = { ...PEN, pendingImageUrl: 'http://127.0.0.1:9/pen.png' };
  install({ lists: [DESK], wishes: [loading, CHAIR, LAMP] });
  device.offline = true;
  const app = await start();
  const { currentContents, writeBackup } = backupModules();
  const contents = await currentContents();
  await app.changeWish(LAMP.id, { imagePath: null });

  expect(await writeBackup(contents, new Date(), unwatched())).toMatchObject({
    pictures: 1,
    picturesLeftOut: 2,
  });
});

test('a backup that is cancelled, or meets a full disk at any write, leaves no file', async () => {
  await startWith({ lists: [DESK], wishes: [LAMP] });
  const cancel = new AbortController();
  await expect(
    backUp({ signal: cancel.signal, onProgress: () => cancel.abort() })
  ).rejects.toThrow();
  expect(device.temporaryFiles()).toEqual([]);

  device.writes.length = 0;
  await backUp();
  const writes = device.writes.filter(({ kind }) => kind === 'writeFile').length;
  expect(writes).toBeGreaterThan(5);
  for (let at = 1; at <= writes; at += 1) {
    device.freeDisk();
    device.fillDiskAtWrite(at);
    await expect(backUp()).rejects.toThrow('No space');
    expect(device.temporaryFiles()).toEqual([]);
  }
});
