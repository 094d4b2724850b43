import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  CELLS,
  control,
  countImageFiles,
  DESK,
  download,
  field,
  onDesk,
  productPage,
  sees,
  settles,
  shows,
  storedRecords,
  tap,
  upload,
} from './support/steps';

const chooseFile = (page: Page, name: string, content: string | Buffer) =>
  upload(page, 'Choose a file', { name, mimeType: 'text/csv', buffer: Buffer.from(content) });

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function paste(page: Page, note: string): Promise<void> {
  await page.evaluate((text) => navigator.clipboard.writeText(text), note);
  await tap(page, 'Add wish');
  await tap(page, 'Import a list');
  await tap(page, 'Paste');
}

appTest(
  'a note is corrected, loads its pages only when asked, and is undone after that',
  async ({ page, shop, relayed }) => {
    shop.picture('/oak.png');
    const chair = shop.page('/p/chair-1', productPage({ currency: 'EUR' }));
    await paste(page, `Birthday list\n- Socks, 8 €\n- ${chair}\n- Lamp ${shop.origin}/gone`);
    await tap(page, /^Correct Socks/);
    await field(page, 'Name').fill('Wool socks');
    await field(page, 'Price for one (EUR)').fill('9.50');
    await audit(page, 'the correction');
    await tap(page, 'Save');
    await tap(page, 'Birthday list, The title', 'checkbox');
    await tap(page, 'Import 4 wishes');
    await sees(page, 'Add pictures and prices?');
    assert.deepEqual(relayed, []);

    await tap(page, 'Load details');
    await sees(page, 'Loaded details for 1 of 2 wishes');
    await sees(page, /^“Lamp” at .*: The page is gone/);
    await audit(page, 'the links that failed');
    await settles(() => countImageFiles(page), 1);
    await tap(page, 'Undo import');
    await settles(() => storedRecords(page), []);
    await settles(() => countImageFiles(page), 0);

    await tap(page, 'Import 4 wishes');
    await tap(page, 'Load details');
    await tap(page, 'Done');
    await shows(page, ['Birthday list', 'Wool socks', 'Oak Chair', 'Lamp']);
    await control(page, /^Wool socks, 9.50 EUR/).waitFor();
  },
  onDesk()
);

appTest(
  'wishes that one tab deletes while another loads their details do not come back',
  async ({ page, shop, newTab }) => {
    const other = await newTab(`/list/${DESK.id}`);
    const links = Array.from({ length: 300 }, (_, at) =>
      shop.route(`/p/${at}`, (_request, response) => {
        // The last page waits, so that the load is under way for as long as the deletion takes.
        const answer = () =>
          response.writeHead(200, { 'content-type': 'text/html' }).end(productPage());
        if (at < 299) answer();
        else void deleted.then(answer);
      })
    );
    let onDeleted = (): void => undefined;
    const deleted = new Promise<void>((resolve) => (onDeleted = resolve));
    await page.bringToFront();
    await paste(page, links.join('\n'));
    await tap(page, 'Import 300 wishes');
    await other.locator(CELLS).first().waitFor();
    await tap(other, 'List options');
    await tap(other, 'Select wishes');
    await tap(other, 'Select all');
    await tap(other, 'Delete');
    await tap(page, 'Load details');
    await sees(page, /^Loading details: [1-9]/);
    await tap(other, /^Delete 300/);
    await sees(other, /^Deleted 300|300 wishes deleted/);
    onDeleted();
    await control(page, 'Done').waitFor();
    assert.deepEqual(await storedRecords(page), []);
  },
  onDesk()
);

appTest(
  'an exported CSV brings the same wishes back after they were lost',
  async ({ page }) => {
    const fieldsOfStored = async () =>
      (await storedRecords(page))
        .map((wish) => ({
          ...wish,
          id: '',
          wishlistId: '',
          updatedAt: '',
          purchasedAt: Boolean(wish.purchasedAt),
        }))
        .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    await tap(page, 'List options');
    const before = await fieldsOfStored();
    const { name, buffer: file } = await download(page, 'Export as CSV');
    assert.equal(name, 'Desk.csv');

    await page.evaluate(() => localStorage.clear());
    await page.goto('/settings');
    await tap(page, /^Import a list/);
    await chooseFile(page, 'old.csv', file);
    await control(page, 'List, Desk (new)').waitFor();
    await tap(page, 'Import 2 wishes');
    await sees(page, 'Imported 2 wishes');
    assert.deepEqual(await fieldsOfStored(), before);
  },
  {
    ...onDesk([
      { name: '=Knots; "rope"', price: 1299.5, notes: 'two\nlines', decisionDate: '2030-03-01' },
      {
        name: 'Théière',
        price: 8400,
        currency: 'JPY',
        status: 'purchased',
        paid: { amount: 50, currency: 'EUR' },
        quantity: 2,
      },
    ]),
    locale: 'de-DE',
  }
);

appTest(
  'a list, a selection and a wish are copied as text where the browser cannot share',
  async ({ page }) => {
    await tap(page, 'List options');
    await tap(page, 'Share as text');
    await tap(page, 'Share without notes');
    await sees(page, 'Copied. Paste it into a message.');
    assert.equal(await clipboard(page), 'Desk\n\n• Lamp (colour: red) – 40.00 EUR');

    await tap(page, /^Lamp,/);
    await tap(page, 'Share');
    await tap(page, 'Share without notes');
    await settles(() => clipboard(page), 'Lamp (colour: red) – 40.00 EUR');

    await tap(page, 'Back');
    await tap(page, /1 paused/);
    await tap(page, 'List options');
    await tap(page, 'Select wishes');
    await tap(page, 'Select all');
    await tap(page, 'More');
    await tap(page, 'Share as text');
    await tap(page, 'Share without notes');
    await settles(() => clipboard(page), '• Lamp (colour: red) – 40.00 EUR\n\n• Drone');
  },
  onDesk([
    { name: 'Lamp', price: 40, color: 'red', notes: 'secret' },
    { name: 'Drone', status: 'paused' },
  ])
);

appTest(
  'a preview of 10,000 rows draws only those in view, and every step passes axe-core',
  async ({ page }) => {
    await control(page, 'Choose a file').waitFor();
    await audit(page, 'Import');
    const rows = Array.from(
      { length: 10_000 },
      (_, at) => `Wish ${at};${at},50;https://a.test/${at};Pine;01/03/2030`
    );
    await chooseFile(page, 'big.csv', ['Gifts', 'Item;Price;Link;Shop;Due', ...rows].join('\n'));
    await control(page, 'Import 10,000 wishes').waitFor();
    assert.ok((await page.getByRole('checkbox').count()) < 50);
    await audit(page, 'its preview');
    for (const opener of [/^Columns/, /^Correct Wish 0,/]) {
      await tap(page, opener);
      await page.getByRole('dialog').waitFor();
      await audit(page, `the sheet of ${opener}`);
      await tap(page, 'Close');
    }

    await tap(page, 'Untick all');
    await tap(page, 'Import 0 wishes');
    await sees(page, 'Tick at least one wish.');
    await tap(page, /^Wish 0,/, 'checkbox');
    await tap(page, 'Import 1 wish');
    await sees(page, 'Add pictures and prices?');
    await audit(page, 'the offer to load details');
  },
  { path: '/import', viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' }
);

appTest(
  'several links pasted into Add wish can be imported together',
  async ({ page }) => {
    await tap(page, 'Add wish');
    await field(page, 'Link or name').fill('https://a.test/oak-bench https://b.test/rug');
    await tap(page, 'Import them all');
    await tap(page, 'Import 2 wishes');
    await tap(page, 'Not now');
    await shows(page, ['Oak bench', 'Rug']);
  },
  onDesk()
);

appTest(
  'the user says what a status means and what prices are for, and no purchase is invented',
  async ({ page }) => {
    await paste(page, 'Item;Qty;Cost;Status\nTuoli;6;354;ostettu\nMatto;1;40;');
    await sees(page, /add up to 2,164.00\sUSD/);
    await audit(page, 'a preview with a question');
    await tap(page, 'For all', 'radio');
    await sees(page, /add up to 394.00\sUSD/);
    await tap(page, /^Columns.*What does “ostettu” mean/);
    await control(page, 'ostettu, Goes to notes').waitFor();
    await audit(page, 'the values of a column');
    await tap(page, 'ostettu, Goes to notes');
    await audit(page, 'the meanings of a value');
    await tap(page, 'Purchased', 'radio');
    await tap(page, 'Close');
    await sees(page, 'What did you pay for the purchased wishes?');
    await tap(page, 'Import 2 wishes');
    await sees(page, 'Imported 2 wishes');
    const chairs = (await storedRecords(page)).find(({ name }) => name === 'Tuoli');
    const { status, price, quantity, paid = null, purchasedOn = null } = chairs;
    assert.deepEqual(
      [status, price, quantity, paid, purchasedOn],
      ['purchased', 59, 6, null, null]
    );
  },
  onDesk()
);

appTest(
  'a link that was joined to the line above becomes its own wish',
  async ({ page }) => {
    await paste(page, 'Desk lamp, 40 €\nWool socks\nhttps://a.test/stool');
    await tap(page, /^Correct Wool socks, a.test/);
    await tap(page, 'https://a.test/stool', 'checkbox');
    await audit(page, 'a correction with a joined line');
    await tap(page, 'Save');
    await tap(page, 'Import 3 wishes');
    await tap(page, 'Not now');
    await shows(page, ['Desk lamp', 'Wool socks', 'Stool']);
  },
  onDesk()
);
