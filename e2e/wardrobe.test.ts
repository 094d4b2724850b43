import assert from 'node:assert/strict';
import { variantPage } from '../scripts/samples/variantPage';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { stored, TODAY } from './support/planning';
import type { Shop } from './support/shop';
import {
  control,
  download,
  field,
  pictureSize,
  productPage,
  save,
  sees,
  seesNo,
  settles,
  shows,
  storedRecords,
  tap,
  upload,
  wipe,
} from './support/steps';

/** Only Grün in M has the given price. Each colour's picture has a width of its own. */
function coatPage(shop: Shop, price: number): string {
  const variants = Object.entries({ Schwarz: 100, Grün: 150 }).flatMap(([color, width]) => {
    const imageUrl = shop.picture(`/${width}.png`, { width, height: 200 });
    return ['S', 'M'].map((size) => ({
      color,
      size,
      imageUrl,
      price: color === 'Grün' && size === 'M' ? price : 999,
    }));
  });
  return shop.page('/mantel', variantPage('Wollmantel', variants));
}

appTest(
  'a coat in one size and colour, and its alternative in pounds, outlive a backup and a CSV',
  async ({ page, shop }) => {
    const coat = coatPage(shop, 1249.9);
    const parka = shop.page(
      '/parka',
      productPage({ title: 'Parka', price: '189.50', currency: 'GBP', image: '' })
    );
    const holdsWardrobe = async (): Promise<void> => {
      await settles(
        () => stored(page, 'name', 'url', 'brand', 'size', 'color', 'price', 'currency'),
        [
          ['Wollmantel', coat, 'Öland', 'M', 'Grün', 1249.9, 'EUR'],
          ['Parka', parka, 'Pine', '10,5', null, 189.5, 'GBP'],
        ]
      );
      assert.deepEqual(await stored(page, 'status', 'decisionDate'), [
        ['paused', '2027-03-08'],
        ['wanted', null],
      ]);
      const [group, other] = (await stored(page, 'alternativeGroup')).flat();
      assert.ok(group);
      assert.equal(other, group);
    };

    // The choice outlives a restart in the draft.
    await tap(page, 'Add a wish');
    await field(page, 'Link or name').fill(coat);
    await tap(page, 'Load details');
    await tap(page, 'Grün', 'radio');
    await tap(page, 'M', 'radio');
    await field(page, 'Brand or author').fill('Öland');
    await settles(
      async () => JSON.stringify(await storedRecords(page, 'drafts')).includes('Öland'),
      true
    );
    await page.goto('/');
    await tap(page, /^Continue/);
    await settles(() => field(page, 'Price').inputValue(), '1249,90');
    assert.ok(await control(page, 'M', 'radio').isChecked());
    await save(page);
    await sees(page, '1.249,90 EUR');
    await settles(() => pictureSize(page, 'Picture of Wollmantel'), [150, 200]);

    // An alternative in a second currency.
    await tap(page, 'More');
    await tap(page, 'Add an alternative');
    await field(page, 'Link or name').fill(parka);
    await seesNo(page, 'Import a list');
    await audit(page, 'Add an alternative');
    await tap(page, 'Load details');
    await sees(page, 'This will be an alternative to “Wollmantel”.');
    await field(page, 'Brand or author').fill('Pine');
    await field(page, 'Size').fill('10,5');
    await audit(page, 'the editor of an alternative');
    await save(page);
    await sees(page, '189,50 GBP');
    await audit(page, 'alternatives in two currencies');

    // The coat waits a week.
    await tap(page, /^Wollmantel, 1\.249,90 EUR/);
    await tap(page, 'Paused', 'radio');
    await page.getByRole('status').getByRole('button', { name: 'Ask in 7 days' }).click();
    await sees(page, /^You'll be asked about “Wollmantel” on 8\. März/);
    await holdsWardrobe();
    await page.clock.setSystemTime('2027-03-08T12:00Z');
    await page.goto('/');
    await sees(page, /^To decide/);

    // Öland sorts as an O, so before Pine.
    await tap(page, /^My wishes, /);
    await tap(page, /^1 paused/);
    await shows(page, ['Parka', 'Wollmantel']);
    await tap(page, /^Sort:/);
    await tap(page, /^Name,/, 'radio');
    await tap(page, /^Sort:/);
    await tap(page, /^Brand/, 'radio');
    await control(page, /^Öland, /).waitFor();
    await shows(page, ['Wollmantel', 'Parka']);

    // The check answers for Grün in M, though the others cost less.
    coatPage(shop, 1099.9);
    await tap(page, /^Wollmantel, Öland/);
    await tap(page, 'Check price');
    await sees(page, /^150,00 EUR \(12\s?%\) lower$/);
    await tap(page, 'Use new price');
    await sees(page, '“Wollmantel” is now 1.099,90 EUR');
    assert.deepEqual(await stored(page, 'price'), [[1099.9], [189.5]]);
    await tap(page, 'Undo');
    await holdsWardrobe();
    await seesNo(page, 'Price history');

    // A backup brings back the records, the picture and the grouping.
    const records = async () => (await storedRecords(page)).sort((a, b) => (a.id < b.id ? -1 : 1));
    const before = await records();
    await page.goto('/settings');
    const backup = await download(page, /^Back up now/);
    await wipe(page);
    await upload(page, 'Restore from a backup', { ...backup, mimeType: 'application/zip' });
    await tap(page, 'Restore');
    await sees(page, 'Restored 2 wishes.');
    await holdsWardrobe();
    assert.deepEqual(await records(), before);
    await tap(page, /^My wishes, /);
    await control(page, /^Öland, /).waitFor();
    await tap(page, /^Wollmantel, Öland/);
    await settles(() => pictureSize(page, 'Picture of Wollmantel'), [150, 200]);
    await tap(page, 'Back');

    // A German spreadsheet expects semicolons and decimal commas.
    await tap(page, 'List options');
    const csv = await download(page, 'Export as CSV');
    assert.match(csv.buffer.toString(), /^Wollmantel;1249,90;EUR;/m);
    assert.match(csv.buffer.toString(), /^Parka;189,50;GBP;/m);
    await wipe(page);
    await tap(page, 'Import wishes');
    await upload(page, 'Choose a file', { ...csv, mimeType: 'text/csv' });
    await tap(page, 'Import 2 wishes');
    await sees(page, 'Add pictures and prices?');
    await holdsWardrobe();
  },
  {
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    beforeLoad: (page) => page.clock.install({ time: `${TODAY}T12:00Z` }),
  }
);
