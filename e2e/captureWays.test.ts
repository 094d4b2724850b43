import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  addByHand,
  control,
  countImageFiles,
  DESK,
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

const jsonLd = (product: object): string =>
  `<script type="application/ld+json">${JSON.stringify({ '@type': 'Product', name: 'Oak Chair', ...product })}</script>`;

appTest(
  'a blocked shop offers the name in the pasted words, or else in the link',
  async ({ page, shop }) => {
    const link = shop.route('/p/alder-stool', (_, response) => response.writeHead(403).end());
    await tap(page, 'Add wish');
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      `Check out this Alder Oak Side Table! ${link}`
    );
    await tap(page, 'Paste from clipboard');
    await settles(() => field(page, 'Link or name').inputValue(), link);
    await tap(page, 'Load details');
    await control(page, 'Open page').waitFor();
    await audit(page);
    await control(page, 'Use "Alder stool"').waitFor();
    await tap(page, 'Use "Alder Oak Side Table"');
    await save(page);
    await control(page, 'Alder Oak Side Table', 'heading').waitFor();

    await tap(page, 'Back');
    await loadLink(page, link);
    await control(page, 'Use "Alder stool"').waitFor();
    await field(page, 'Link').fill(`${shop.origin}/dp/B0C1234567`);
    await seesNo(page, /^Use "/);
  },
  onDesk()
);

appTest(
  'plain words in Add wish become the name',
  async ({ page }) => {
    await tap(page, 'Add wish');
    await field(page, 'Link or name').fill(' Dr.Alder kettle ');
    await tap(page, 'Enter manually');
    await save(page);
    const [{ name, url, source }] = await storedRecords(page);
    assert.deepEqual([name, url, source], ['Dr.Alder kettle', undefined, 'manual']);
  },
  onDesk()
);

appTest(
  "a saved wish's other pictures load only on the tap, and one can be chosen and zoomed",
  async ({ page, context, shop }) => {
    const image = [300, 400, 500].map((width) =>
      shop.picture(`/chair-${'abc'[width / 100 - 3]}.png`, { width, height: 300 })
    );
    await loadLink(page, shop.page('/chair', jsonLd({ image })));
    await pictureSize(page, "The wish's picture");
    await audit(page, 'a picture from the website');
    await save(page);
    await tap(page, 'Edit');
    await tap(page, /^Change picture/);
    assert.equal(shop.requests.length, 2);

    await tap(page, 'Other pictures on the page');
    await control(page, 'Picture 1 of 2').waitFor();
    await audit(page);
    await tap(page, 'Picture 2 of 2');
    await save(page);
    assert.deepEqual(await pictureSize(page, 'Picture of Oak Chair'), [500, 300]);
    assert.equal(shop.requests.length, 5);
    await settles(() => countImageFiles(page), 1);

    await tap(page, /show full screen$/);
    const shown = page.getByRole('dialog').getByAltText('Picture of Oak Chair');
    const box = async () => {
      const { x, width } = await shown.boundingBox();
      return [Math.round(x), Math.round(width)];
    };
    await settles(box, [0, 390]);
    await audit(page);
    const canZoomOut = () => control(page, 'Zoom out').isEnabled();
    await settles(canZoomOut, false);
    await tap(page, 'Zoom in');
    await settles(box, [-117, 624]);
    await settles(canZoomOut, true);
    await page.mouse.move(50, 500);
    await page.mouse.down();
    await page.mouse.move(380, 500, { steps: 10 });
    await page.mouse.up();
    await settles(box, [0, 624]);
    await page.mouse.dblclick(195, 600, { delay: 20 });
    await settles(box, [0, 390]);
    await settles(canZoomOut, false);
    const fingers = await context.newCDPSession(page);
    for (const [at, apart] of [40, 50, 60, 80, 100, 140].entries()) {
      await fingers.send('Input.dispatchTouchEvent', {
        type: at === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side) => ({ x: 195 + side * apart, y: 420 })),
      });
    }
    await fingers.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await settles(async () => (await box())[1] > 500, true);
    await page.keyboard.press('Escape');
    await control(page, 'Edit').waitFor();
  },
  onDesk()
);

appTest(
  'a quantity is stepped or typed, and its total shows above 1',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Mug');
    await field(page, 'Price').fill('2.50');
    assert.ok(await control(page, 'One fewer').isDisabled());
    await seesNo(page, /USD for/);
    await tap(page, 'One more');
    await tap(page, 'One more');
    await sees(page, '7.50 USD for 3');
    await field(page, 'Quantity').fill('1000');
    await tap(page, 'Save');
    await sees(page, 'Enter a whole number from 1 to 999');
    await field(page, 'Quantity').fill('12');
    await tap(page, 'One fewer');
    await save(page);
    const [{ price, quantity }] = await storedRecords(page);
    assert.deepEqual([price, quantity], [2.5, 11]);
  },
  onDesk()
);

appTest(
  "a sold-out page says so, and a second link that fails leaves the first page's details",
  async ({ page, shop }) => {
    const offers = {
      price: 120,
      priceCurrency: 'EUR',
      availability: 'https://schema.org/OutOfStock',
    };
    await loadLink(page, shop.page('/chair', jsonLd({ offers })));
    await sees(page, 'The page says that this is sold out.');
    await field(page, 'Link').fill(`${shop.origin}/missing`);
    await seesNo(page, 'from website');
    await seesNo(page, 'The page says that this is sold out.');
    await tap(page, 'Load details');
    await sees(page, "Couldn't load details.");
    assert.equal(await field(page, 'Name').inputValue(), 'Oak Chair');
    assert.equal(await field(page, 'Price').inputValue(), '120');
  },
  onDesk()
);

appTest(
  'a mark of sold out is corrected in the editor, on Save',
  async ({ page, shop }) => {
    const marks = async () => (await storedRecords(page)).flatMap((wish) => wish.soldOutOn ?? []);
    await tap(page, /^Stool,/);
    await tap(page, 'Edit');
    await sees(page, 'This is marked sold out.');
    await audit(page, 'a wish that is sold out');
    await tap(page, "It's in stock");
    await seesNo(page, 'This is marked sold out.');
    assert.deepEqual(await marks(), ['2026-02-01']);
    await save(page);
    assert.deepEqual(await marks(), []);

    await tap(page, 'Back');
    const offers = { price: 120, availability: 'https://schema.org/OutOfStock' };
    await loadLink(page, shop.page('/chair', jsonLd({ offers })));
    await tap(page, "It's in stock");
    await save(page);
    assert.deepEqual(await marks(), []);
  },
  onDesk([{ name: 'Stool', url: 'https://pine.test/stool', soldOutOn: '2026-02-01' }])
);

appTest(
  'another link in a saved wish says what differs, and one tap takes it',
  async ({ page, shop }) => {
    await tap(page, /^Stool,/);
    await tap(page, 'Edit');
    await field(page, 'Link').fill(shop.page('/chair', productPage({ image: '' })));
    await tap(page, 'Load details');
    await sees(page, 'No empty field to fill. The page has another name and price.');
    await tap(page, 'Replace');
    await save(page);
    const [{ name, price }] = await storedRecords(page);
    assert.deepEqual([name, price], ['Oak Chair', 120]);
  },
  onDesk([{ name: 'Stool', price: 40, url: 'https://pine.test/stool', source: 'link' }])
);

appTest(
  'a typed sign settles once the field is left',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Price').fill('£12');
    await field(page, 'Name').fill('Mug');
    await field(page, 'Price').fill('15');
    await save(page);
    await sees(page, '15.00 GBP');
  },
  onDesk()
);

appTest(
  'a draft whose list was deleted says so',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Mug');
    await settles(async () => (await storedRecords(page, 'drafts')).length, 1);
    await page.goto('/');
    await tap(page, `Options for ${DESK.name}`);
    await tap(page, /^Delete/);
    await tap(page, /^Delete/);
    await tap(page, 'Continue');
    await sees(page, /has been deleted\. It goes into “Gifts”/);
    await tap(page, 'List: Gifts');
    await tap(page, /^Gifts/, 'radio');
    await seesNo(page, /has been deleted/);
  },
  onDesk()
);
