import { getPriceHistory } from '@/domain/prices/priceHistory';
import type { Library } from '../../../scripts/samples/records';
import { device } from '../../support/device';
import {
  expectEveryWishListed,
  install,
  restart,
  start,
  startWith,
  withHeldClock,
} from '../../support/storedApp';
import { DESK, LAMP, LAMP_KEY } from '../library';
import { backUp, everything, onNewPhone, OWN, restoreAndReplace, SAVED } from './support';

const OLD_LAMP = {
  ...LAMP,
  price: 50,
  imagePath: 'old.webp',
  updatedAt: '2025-01-01T00:00:00.000Z',
};
const IN_USE: Library = { lists: [DESK, ...OWN.lists], wishes: [OLD_LAMP, ...OWN.wishes] };
const DAMAGED = '{"id":"cut","imagePath":"cut.webp"';

const FAULTS = { 'a stop': device.stopAtWrite, 'a full disk': device.fillDiskAtWrite };

withHeldClock();

let zip: Buffer;
beforeAll(async () => {
  install(SAVED);
  device.storage.set(LAMP_KEY, `${device.storage.get(LAMP_KEY)}\n${DAMAGED}`);
  device.putImage('cut.webp');
  await (await start()).changeView(DESK.id, { order: { sort: 'price', reversed: true } });
  zip = await backUp();
});

/** The counts are pinned, so that no point of failure can drop out of the test unnoticed. */
describe.each([
  ['a new phone', 'a stop', 16, onNewPhone],
  ['a new phone', 'a full disk', 12, onNewPhone],
  ['a phone in use', 'a stop', 15, () => startWith(IN_USE)],
  ['a phone in use', 'a full disk', 10, () => startWith(IN_USE)],
] as const)('on %s', (_phone, fault, points, begin) => {
  test(`${fault} at any of ${points} writes loses nothing, and restoring again finishes`, async () => {
    const undisturbed = await begin();
    const before = everything(undisturbed);
    device.writes.length = 0;
    await restoreAndReplace(zip);
    const after = everything(undisturbed);
    const needRoom = device.writes.filter(({ kind }) => kind === 'setKey' || kind === 'writeFile');
    expect(fault === 'a stop' ? device.writes : needRoom).toHaveLength(points);

    for (let at = 1; at <= points; at += 1) {
      let app = await begin();
      FAULTS[fault](at);
      const done = await app.showErrorOnFailure(restoreAndReplace(zip));
      // Only a failure to delete the replaced picture goes unreported.
      if (done) expect(everything(app).wishes).toEqual(after.wishes);
      device.freeDisk();
      if (fault === 'a stop') app = await restart(app);

      const between = everything(app);
      for (const id of Object.keys(after.wishes)) {
        expect([before.wishes[id], after.wishes[id]]).toContainEqual(between.wishes[id]);
      }
      for (const { imagePath } of app.allWishes().filter((wish) => wish.imagePath)) {
        expect(between.pictures[imagePath]).toBe(
          { ...before.pictures, ...after.pictures }[imagePath]
        );
      }
      const lamp = between.wishes[LAMP.id];
      if (lamp) {
        const prices = getPriceHistory(lamp, between.histories[LAMP.id]).map(({ price }) => price);
        expect(prices).toEqual(lamp.price === 50 ? [50] : [50, 40]);
      }
      expectEveryWishListed(app);

      await restoreAndReplace(zip);
      expect(everything(await restart(app))).toEqual(after);
      expect([...device.storage.values()].join('\n').split(DAMAGED)).toHaveLength(2);
    }
  });
});
