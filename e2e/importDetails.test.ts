import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { control, onDesk, productPage, sees, storedRecords, tap } from './support/steps';

async function importAndLoad(page: Page, lines: string[]): Promise<void> {
  await page.evaluate((text) => navigator.clipboard.writeText(text), `- ${lines.join('\n- ')}`);
  await tap(page, 'Add wish');
  await tap(page, 'Import a list');
  await tap(page, 'Paste');
  await tap(page, `Import ${lines.length} wishes`);
  await tap(page, 'Load details');
}

async function storedDetails(page: Page, name: string) {
  const wish = (await storedRecords(page)).find((record) => record.name === name);
  return [wish.pageName, wish.price, Boolean(wish.imagePath ?? wish.pendingImageUrl)];
}

appTest(
  'a redirect to another product gives nothing until the user takes that page',
  async ({ page, shop }) => {
    shop.picture('/oak.png');
    const chair = shop.page('/p/oak-chair', productPage({ price: '120', currency: 'EUR' }));
    await importAndLoad(page, [`Lamp ${shop.redirect('/p/brass-lamp', chair)}`, `Gift ${chair}`]);

    await sees(page, 'Loaded details for 1 of 2 wishes');
    await sees(page, /^Its link leads to “Oak Chair”.*nothing was taken/);
    await audit(page, 'a page of another product');
    assert.deepEqual(await storedDetails(page, 'Lamp'), [undefined, undefined, false]);
    assert.deepEqual(await storedDetails(page, 'Gift'), ['Oak Chair', 120, true]);
    assert.equal(await control(page, 'Try the rest').count(), 0);

    await tap(page, 'Use this page for “Lamp”');
    await sees(page, 'Loaded details for 2 wishes');
    assert.deepEqual(await storedDetails(page, 'Lamp'), ['Oak Chair', 120, true]);
  },
  onDesk()
);

appTest(
  'after a failure and Cancel, only the rest is asked for again',
  async ({ page, shop }) => {
    const paths = ['/p/1', '/p/2', '/p/3', '/p/4'];
    shop.page('/p/1', productPage());
    shop.route('/p/2', (_, response) => response.writeHead(500).end());
    const reached = new Promise((resolve) => shop.route('/p/3', resolve));
    const names = ['Lamp', 'Rug', 'Stool', 'Desk'];
    await importAndLoad(
      page,
      paths.map((path, at) => `${names[at]} ${shop.origin}${path}`)
    );
    await reached;
    await tap(page, 'Cancel');
    await sees(page, 'Loaded details for 1 of 4 wishes');
    await sees(page, '3 wishes did not load.');
    await audit(page, 'the offer to try again');

    for (const path of paths) shop.page(path, productPage());
    await tap(page, 'Try the rest');
    await sees(page, 'Loaded details for 4 wishes');
    assert.deepEqual(
      shop.requests.map(({ path }) => path).filter((path) => paths.includes(path)),
      ['/p/1', '/p/2', '/p/3', '/p/2', '/p/3', '/p/4']
    );
    assert.equal(await control(page, 'Try the rest').count(), 0);
  },
  onDesk()
);
