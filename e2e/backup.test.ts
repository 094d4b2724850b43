import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { unzip, zipUp } from '../__tests__/support/zips';
import { generateWishes } from '../scripts/samples/generated';
import { asStored, sampleList, sampleWish } from '../scripts/samples/records';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  control,
  download,
  pictureSize,
  sees,
  settles,
  storedRecords,
  tap,
  upload,
  wipe,
} from './support/steps';

const SAMPLE = '__tests__/fixtures/backup-format-2.zip';
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' } as const;

const choose = (page: Page, buffer: Buffer, opener = 'Restore from a backup') =>
  upload(page, opener, { name: 'backup.zip', mimeType: 'application/zip', buffer });

async function downloadBackup(page: Page): Promise<Buffer> {
  const { name, buffer } = await download(page, /^Back up now/);
  assert.match(name, /^Wishlist backup \d{4}-\d\d-\d\d \d{4}\.zip$/);
  return buffer;
}

/** A stored value of the app's IndexedDB, as bytes. */
function storedBytes(page: Page, name: string, key: string): Promise<number[] | null> {
  return page.evaluate(
    async ([name, key]) => {
      const opening = indexedDB.open(`wishlist-${name}`);
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const getting = opening.result.transaction(name).objectStore(name).get(key);
      await new Promise((resolve) => getting.addEventListener('success', resolve));
      opening.result.close();
      const { result } = getting;
      return result ? [...new Uint8Array(await new Blob([result]).arrayBuffer())] : null;
    },
    [name, key]
  );
}

async function everything(page: Page) {
  const values = await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => /:(lists|wishes|prices|views)/.test(key))
      .flatMap((key) => localStorage[key].split('\n'))
  );
  return { lines: values.sort(), picture: await storedBytes(page, 'images', 'oak-chair.png') };
}

appTest(
  'back up, wipe and restore gives the same records and picture bytes, offline',
  async ({ page, context, relayed }) => {
    const sample = await readFile(SAMPLE);
    await choose(page, sample);
    await sees(page, 'Restoring adds 4 wishes and 2 lists. Nothing on this device is deleted.');
    await audit(page, 'what a backup holds');
    await tap(page, 'Restore');
    await sees(page, 'Restored 4 wishes.');
    const before = await everything(page);
    assert.deepEqual(before.picture, [...unzip(sample).get('pictures/oak-chair.png')]);
    assert.ok(Buffer.from(before.picture).includes('PK\x03\x04'));

    await tap(page, 'Settings');
    await context.setOffline(true);
    const zip = await downloadBackup(page);
    await sees(page, "The backup went to your browser's downloads.");
    await audit(page, 'Settings');
    await context.setOffline(false);

    const zippedAgain = zipUp([...unzip(zip)].map(([name, bytes]) => [`Backup/${name}`, bytes]));
    for (const file of [zip, zippedAgain]) {
      await wipe(page);
      await choose(page, file);
      await tap(page, 'Restore');
      await sees(page, 'Restored 4 wishes.');
      assert.deepEqual(await everything(page), before);
    }
    await tap(page, 'All wishes, 4 wishes');
    await tap(page, /^Oak chair,/);
    assert.deepEqual(await pictureSize(page, /Oak chair/), [8, 8]);
    assert.deepEqual(relayed, []);
  },
  SMALL_PHONE
);

appTest(
  'a later version replaces what is here only when ticked, and full storage spoils no backup',
  async ({ page }) => {
    const chair = async () =>
      JSON.parse((await everything(page)).lines.find((line) => line.includes('chair"'))).name;
    await choose(page, await readFile(SAMPLE));
    await sees(page, '“My chair”, which becomes “Oak chair”');
    await audit(page, 'the offer to replace');
    await tap(page, 'Restore');
    await sees(page, 'Restored 3 wishes.');
    assert.equal(await chair(), 'My chair');

    await choose(page, await readFile(SAMPLE));
    await tap(page, /^Replace 1 wish/, 'checkbox');
    await tap(page, 'Restore and replace');
    await sees(page, 'Restored 1 wish.');
    assert.equal(await chair(), 'Oak chair');

    await page.evaluate(`for (let size = 2 ** 23; size >= 1; size >>= 1)
      try { localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size); } catch {}`);
    assert.ok(unzip(await downloadBackup(page)).has('pictures/oak-chair.png'));
    await sees(page, /^The backup went to your browser's downloads\. .*couldn't note the day/);
  },
  {
    ...SMALL_PHONE,
    path: '/settings',
    localStorage: asStored({
      lists: [sampleList(0)],
      wishes: [sampleWish(1, { name: 'My chair' })],
    }),
  }
);

appTest(
  'a restored list is told apart from another of its name, once',
  async ({ page }) => {
    const sample = await readFile(SAMPLE);
    const [{ name }] = JSON.parse(unzip(sample).get('records/lists-1.json').toString());
    const stored = asStored({ lists: [sampleList(9, { name })] });
    await page.evaluate((values) => void Object.assign(localStorage, values), stored);
    await page.reload();

    await choose(page, sample);
    await sees(
      page,
      `Another list here is called “${name}”, so the backup's becomes “${name} (restored)”.`
    );
    await audit(page, 'a list that gets a new name');
    await tap(page, 'Restore');
    await sees(page, 'Restored 4 wishes.');
    const once = await everything(page);

    await choose(page, sample);
    await tap(page, 'Restore');
    await sees(page, /had every wish in the backup already/);
    assert.deepEqual(await everything(page), once);
    await page.goto('/');
    await sees(page, name);
    await sees(page, `${name} (restored)`);
  },
  { ...SMALL_PHONE, path: '/settings' }
);

appTest(
  'a cut or foreign file is refused by its cause, and nothing changes',
  async ({ page }) => {
    await choose(page, (await readFile(SAMPLE)).subarray(0, 2000));
    await sees(page, /^This backup is cut short/);
    await audit(page, 'a refused backup');
    await choose(page, Buffer.from('name\nLamp'), 'Choose another file');
    await sees(page, /^This file isn't a Wishlist backup/);

    await tap(page, 'Close');
    await sees(page, 'No wishlists yet');
    assert.deepEqual(await storedRecords(page), []);
  },
  SMALL_PHONE
);

appTest(
  'the suggestion leads to a backup, and emptied storage comes back from the recovery copy',
  async ({ page }) => {
    await control(page, 'Not now').waitFor();
    await audit(page, 'the suggestion');
    await downloadBackup(page);
    await control(page, 'Not now').waitFor({ state: 'detached' });

    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await settles(async () => (await storedBytes(page, 'records', 'copy')) !== null, true);
    await page.evaluate(() => localStorage.clear());
    await page.reload();

    await control(page, 'All wishes, 12 wishes').waitFor();
    await sees(page, /brought back from a recovery copy/);
    await audit(page, 'the recovery notice');
  },
  {
    ...SMALL_PHONE,
    localStorage: asStored({
      lists: [0, 1, 2].map((number) => sampleList(number)),
      wishes: generateWishes(12, '2027-03-01'),
    }),
  }
);
