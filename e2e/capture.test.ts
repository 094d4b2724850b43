import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { appTest } from './support/appTest';
import { pngOf } from './support/shop';
import {
  addByHand,
  choosePhoto,
  control,
  countImageFiles,
  doubleTap,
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

const IN_EUROS = onDesk([], { defaultCurrency: 'EUR' });
const holds = (page: Page, name: string, value: string) =>
  settles(() => field(page, name).inputValue(), value);

appTest(
  'a link outlasts a tap outside, a double tap on Load details or Cancel, and Enter manually',
  async ({ page, shop }) => {
    const link = shop.route('/slow', () => undefined);
    await tap(page, 'Add wish');
    await field(page, 'Link or name').fill(link);

    // Cancel appears under this end of the button.
    await doubleTap(page, 'Load details', { x: 300, y: 24 });
    await page.mouse.click(195, 40);
    await doubleTap(page, 'Cancel');
    await control(page, 'Load details').waitFor();
    await tap(page, 'Enter manually');
    await field(page, 'Name').fill('Stool');
    await save(page);

    assert.equal((await storedRecords(page))[0].url, link);
    assert.equal(shop.requests.length, 1);
  },
  onDesk()
);

appTest(
  "a page's other price is one tap away, and a page that agrees with itself offers none",
  async ({ page, shop }) => {
    const tags = productPage({ title: 'Alder Stool', image: '', price: '50', currency: 'GBP' });
    const body = (shown: string) =>
      tags.replace('</body>', `<h1>Alder Stool</h1><p class="price">${shown}</p></body>`);
    await loadLink(page, shop.page('/a', body('£60.00 inc. VAT')));
    await sees(page, 'Also on the page');
    // The stated price is shown nowhere, so it gives way.
    await holds(page, 'Price', '60');
    await tap(page, 'Use 50.00 GBP');
    await holds(page, 'Price', '50');
    await tap(page, 'Use 60.00 GBP');

    await field(page, 'Link').fill(shop.page('/b', body('£50.00')));
    await tap(page, 'Load details');
    await holds(page, 'Price', '50');
    await seesNo(page, 'Also on the page');
  },
  onDesk()
);

appTest(
  'a typed sign changes the currency where it names one, and otherwise asks',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Kettle');
    await field(page, 'Price').fill('$40');
    await tap(page, 'Save');
    await sees(page, /but the wish is in EUR/);
    await tap(page, 'CAD');
    await seesNo(page, 'Which currency is that?');
    await save(page);
    await sees(page, '40.00 CAD');

    await tap(page, 'Edit');
    await field(page, 'Price').fill('8400 yen');
    await save(page);
    await sees(page, '8,400 JPY');
  },
  IN_EUROS
);

appTest(
  'a new currency asks about the comfort, and compares nothing meanwhile',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Teapot');
    await field(page, 'Price comfort').fill('50');
    await field(page, 'Price').fill('8400円');
    await sees(page, 'This is in EUR, but the wish is in JPY');
    await seesNo(page, /over comfort/);
    await tap(page, 'Save');
    assert.deepEqual(await storedRecords(page), []);

    await tap(page, 'Make it 50 JPY');
    await sees(page, /over comfort/);
    await save(page);
  },
  IN_EUROS
);

appTest(
  'Load details in the editor makes no claim of a picture that hangs',
  async ({ page, shop }) => {
    shop.route('/oak.png', () => undefined);
    await addByHand(page);
    await field(page, 'Link').fill(shop.page('/oak', productPage()));
    await tap(page, 'Load details');

    await sees(page, 'Filled in: name, price');
    await sees(page, 'On its way. You can save meanwhile.');
  },
  onDesk()
);

appTest(
  'a picture cut short by a restart arrives after it',
  async ({ page, shop }) => {
    shop.route('/oak.png', () => undefined);
    await loadLink(page, shop.page('/oak', productPage()));
    await save(page);
    await page
      .getByLabel(/picture/i)
      .filter({ visible: true })
      .first()
      .waitFor();
    shop.picture('/oak.png', { width: 300, height: 200 });

    await page.reload();

    assert.deepEqual(await pictureSize(page, 'Picture of Oak Chair'), [300, 200]);
  },
  onDesk()
);

appTest(
  'a megabyte pasted into Notes is refused by its length, and costs nothing',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Notes').fill('Blue');
    await field(page, 'Notes').fill('a'.repeat(1_000_000));
    await sees(page, 'That text is too long to add. Use at most 2,000 characters.');
    await field(page, 'Name').fill('Mug');
    await save(page);

    assert.equal((await storedRecords(page))[0].notes, 'Blue');
  },
  onDesk()
);

appTest(
  '"Save and add another" goes on with an empty wish in the same list',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Mug');
    await tap(page, /^List/);
    await tap(page, /^Gifts/, 'radio');
    await tap(page, 'Save and add another');
    await sees(page, 'Saved “Mug”');
    await holds(page, 'Name', '');
    const message = await page.getByRole('status').boundingBox();
    const bar = await control(page, 'Save').boundingBox();
    assert.ok(message.y + message.height <= bar.y, 'The message covers the Save bar');
    await page.keyboard.type('Jug');
    await save(page);
    await tap(page, 'Back');

    await sees(page, 'Add your first wish');
    const [first, second] = await storedRecords(page);
    assert.deepEqual([first.name, second.name].sort(), ['Jug', 'Mug']);
    assert.equal(first.wishlistId, second.wishlistId);
  },
  onDesk()
);

appTest(
  'two tabs on one draft show each other, and neither erases what the other saved',
  async ({ page, newTab }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Mug');
    await tap(page, 'Add picture');
    await choosePhoto(page, pngOf());
    await pictureSize(page, "The wish's picture");
    const other = await newTab();
    await tap(other, 'Continue');
    await field(other, 'Notes').fill('Blue');
    await holds(page, 'Notes', 'Blue');
    await save(other);

    await field(page, 'Size').fill('L');
    await save(page);

    const [{ name, notes, size }, ...more] = await storedRecords(page);
    assert.deepEqual([name, notes, size, more], ['Mug', 'Blue', 'L', []]);
    assert.equal(await countImageFiles(page), 1);
    await pictureSize(page, 'Picture of Mug');
  },
  onDesk()
);
