import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { pngOf } from './support/shop';
import {
  addByHand,
  control,
  countImageFiles,
  field,
  loadLink,
  onDesk,
  pictureSize,
  productPage,
  save,
  sees,
  seesNo,
  settles,
  storedRecords,
  tap,
} from './support/steps';

appTest(
  'a pasted link becomes a wish whose picture outlives a restart',
  async ({ page, shop }) => {
    shop.picture('/a.png', { width: 300, height: 200 });
    const link = shop.redirect(
      '/k?size=m',
      shop.page('/p/stool', productPage({ image: '../a.png', currency: 'eur' }))
    );
    await tap(page, 'Add wish');
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      `Look (${link}&utm_source=x)!`
    );
    await tap(page, 'Paste from clipboard');
    await settles(() => field(page, 'Link or name').inputValue(), link);
    await tap(page, 'Load details');
    await pictureSize(page, "The wish's picture");
    await save(page);

    await page.reload();
    await sees(page, '120.00 EUR');
    assert.deepEqual(await pictureSize(page, 'Picture of Oak Chair'), [300, 200]);
    assert.equal((await storedRecords(page))[0].url, link);
    assert.deepEqual(
      shop.requests.map(({ path }) => path),
      ['/k?size=m', '/p/stool', '/a.png']
    );
  },
  onDesk()
);

appTest(
  "the preview's sample page fills the form",
  async ({ page, sampleUrl }) => {
    await loadLink(page, sampleUrl);
    await settles(() => page.getByText('from website').count(), 4);
    await save(page);
    await sees(page, 'Heron Desk Lamp');
    await sees(page, '89.00 EUR');
  },
  onDesk()
);

appTest(
  'a Save made while the picture loads does not lose it',
  async ({ page, shop }) => {
    const asked = new Promise((resolve) =>
      shop.route('/oak.png', (_, response) => resolve(response))
    );
    await loadLink(page, shop.page('/chair', productPage()));
    await save(page);
    (await asked).writeHead(200, { 'content-type': 'image/png' }).end(pngOf());
    await pictureSize(page, 'Picture of Oak Chair');
    await page.reload();
    assert.deepEqual(await pictureSize(page, 'Picture of Oak Chair'), [600, 600]);
  },
  onDesk()
);

appTest(
  'an unreadable picture costs no other field',
  async ({ page, shop }) => {
    shop.page('/oak.png', 'not a picture', 'image/png');
    await loadLink(page, shop.page('/chair', productPage()));
    await sees(page, "Couldn't load the website's picture.");
    await save(page);
    await sees(page, '120.00 USD');
    assert.equal(await countImageFiles(page), 0);
  },
  onDesk()
);

appTest(
  'Cancel stays on Add wish and hangs up',
  async ({ page, shop }) => {
    await loadLink(
      page,
      shop.route('/slow', () => undefined)
    );
    await sees(page, /^Reading 127\.0\.0\.1/);
    await settles(() => shop.requests.length, 1);
    await tap(page, 'Cancel');
    await shop.requests[0].closed;
    await control(page, 'Enter manually').waitFor();
    assert.equal(await field(page, 'Name').count(), 0);
  },
  onDesk()
);

for (const [what, status, body, message] of [
  ['an HTTP error', 404, productPage(), "Couldn't load details."],
  ['a robot check', 200, '<title>Robot check</title>', "Couldn't load details."],
  ['a bare page', 200, '<html><body></body></html>', 'No details found.'],
] as const) {
  appTest(
    `${what} opens the editor with only the link`,
    async ({ page, shop }) => {
      const link = shop.route('/p', (_, response) =>
        response.writeHead(status, { 'content-type': 'text/html' }).end(body)
      );
      await loadLink(page, link);
      await sees(page, message);
      assert.equal(await field(page, 'Name').inputValue(), '');
      await field(page, 'Name').fill('Stool');
      await save(page);
      const [{ url, source }] = await storedRecords(page);
      assert.deepEqual([url, source], [link, 'link']);
    },
    onDesk()
  );
}

appTest(
  'a link without https:// makes no request, and one tap completes it',
  async ({ page, context, relayed }) => {
    await loadLink(page, 'shop.test/lamp');
    await sees(page, 'Only web links are supported');
    await context.setOffline(true);
    await tap(page, 'Use https://shop.test/lamp');
    await sees(page, 'New wish');
    assert.equal(await field(page, 'Link').inputValue(), 'https://shop.test/lamp');
    assert.deepEqual(relayed, []);
  },
  onDesk()
);

appTest(
  'a link already saved says so and leads to that wish',
  async ({ page }) => {
    await tap(page, 'Add wish');
    await field(page, 'Link or name').fill('https://pine.test/stool?utm_medium=mail');
    await sees(page, /already saved as “Stool” in Desk/);
    await tap(page, 'Open that wish');
    await control(page, 'Stool', 'heading').waitFor();
  },
  onDesk([{ name: 'Stool', url: 'https://pine.test/stool' }])
);

appTest(
  'a link in the editor fills only empty fields, and a failure changes nothing',
  async ({ page, shop }) => {
    shop.picture('/oak.png');
    await addByHand(page);
    await field(page, 'Name').fill('My own name');
    await field(page, 'Link').fill(`${shop.origin}/missing`);
    await tap(page, 'Load details');
    await sees(page, "Couldn't load details.");
    assert.equal(await field(page, 'Price').inputValue(), '');

    await field(page, 'Link').fill(shop.page('/chair', productPage({ currency: 'SEK' })));
    await tap(page, 'Load details');
    await pictureSize(page, "The wish's picture");
    await save(page);
    await sees(page, 'My own name');
    await sees(page, '120.00 SEK');
  },
  onDesk()
);

appTest(
  "Use website image reads a saved wish's link",
  async ({ page, shop }) => {
    shop.picture('/oak.png', { width: 320, height: 320 });
    await tap(page, /^Stool,/);
    await tap(page, 'Edit');
    await tap(page, 'Add picture');
    await tap(page, 'Use website image');
    await sees(page, "Add the shop's link to this wish first.");
    await page.keyboard.press('Escape');
    await field(page, 'Link').fill(shop.page('/chair', productPage()));
    await tap(page, 'Add picture');
    await tap(page, 'Use website image');
    assert.deepEqual(await pictureSize(page, "The wish's picture"), [320, 320]);
    assert.equal(await field(page, 'Price').inputValue(), '');
  },
  onDesk([{ name: 'Stool' }])
);

appTest(
  'markup in a title stays text',
  async ({ page, shop }) => {
    await loadLink(
      page,
      shop.page('/p', productPage({ title: 'K&auml;se &amp; Brot &lt;3', image: '' }))
    );
    await save(page);
    await sees(page, 'Käse & Brot <3');
  },
  onDesk()
);

appTest(
  "a loaded currency does not silently become the comfort amount's",
  async ({ page, shop }) => {
    await loadLink(page, `${shop.origin}/missing`);
    await field(page, 'Price comfort').fill('300');
    await field(page, 'Link').fill(shop.page('/p', productPage({ currency: 'JPY', image: '' })));
    await tap(page, 'Load details');
    await sees(page, 'This is in USD, but the wish is in JPY');
    await seesNo(page, "Couldn't load details.");
    await field(page, 'Price comfort').fill('45000');
    await save(page);
    await sees(page, '45,000 JPY');
  },
  onDesk()
);
