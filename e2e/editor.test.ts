import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  addByHand,
  control,
  doubleTap,
  field,
  loadLink,
  onDesk,
  productPage,
  save,
  sees,
  seesNo,
  settles,
  storedRecords,
  tap,
} from './support/steps';

for (const [locale, timezoneId, typed, price, currency] of [
  ['en-US', 'Pacific/Pago_Pago', '1,299', 1299, 'USD'],
  ['de-DE', 'Europe/Berlin', '18,75', 18.75, 'EUR'],
  ['fr-FR', 'Pacific/Kiritimati', '3 480,50 €', 3480.5, 'EUR'],
  ['ja-JP', 'Asia/Tokyo', '８，４００', 8400, 'JPY'],
] as const) {
  appTest(
    `price and dates survive save, reload, edit and save in ${locale}, ${timezoneId}`,
    async ({ page }) => {
      const kept = async () =>
        (await storedRecords(page)).map((wish) => [
          wish.price,
          wish.priceComfort,
          wish.currency,
          wish.decisionDate,
          wish.targetDate,
        ]);
      const expected = [[price, price, currency, '2031-03-01', '2031-12-31']];
      await addByHand(page);
      await field(page, 'Name').fill('Lamp');
      await field(page, 'Price').fill(typed);
      await field(page, 'Price comfort').fill(typed);
      await page.getByLabel('Decision date').fill('2031-03-01');
      await page.getByLabel('Target date').fill('2031-12-31');
      await save(page);
      assert.deepEqual(await kept(), expected);

      await page.reload();
      await sees(
        page,
        new Date(2031, 2, 1).toLocaleDateString(locale, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        })
      );
      await tap(page, 'Edit');
      assert.equal(await page.getByLabel('Decision date').inputValue(), '2031-03-01');
      await field(page, 'Name').fill('Desk lamp');
      await save(page);
      await sees(page, 'Desk lamp');
      assert.deepEqual(await kept(), expected);
    },
    { ...onDesk(), locale, timezoneId }
  );
}

appTest(
  "date shortcuts count from the user's own day, and the plan follows",
  async ({ page }) => {
    await addByHand(page);
    await sees(page, 'Wish score 52');
    await tap(page, 'In a week, to decide');
    assert.equal(await page.getByLabel('Decision date').inputValue(), '2027-03-09');
    await field(page, 'Price').fill('150');
    await field(page, 'Price comfort').fill('100');
    await sees(page, 'Wish score 69');
    await sees(page, '50.00 USD (50%) over comfort');
    await tap(page, 'Clear the day to decide');
    await sees(page, 'Wish score 52');
  },
  {
    ...onDesk(),
    timezoneId: 'Pacific/Kiritimati',
    beforeLoad: (page) => page.clock.install({ time: '2027-03-01T11:00Z' }),
  }
);

appTest(
  'errors name their cause, Save moves to the first, and long text is not cut',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Price').fill('1.299');
    await field(page, 'Link').fill('ftp://x.test');
    await field(page, 'Notes').fill('a'.repeat(2001));
    await tap(page, 'Save');
    await settles(
      () => page.getByRole('alert').allTextContents(),
      [
        'Enter a name',
        'Use at most 2 decimals',
        'Only web links are supported',
        'Use at most 2,000 characters',
      ]
    );
    await sees(page, '2,001 / 2,000');
    const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
    await settles(focused, 'Name');

    await page.keyboard.type('Lamp');
    await page.keyboard.press('Enter');
    await settles(focused, 'Price');
    assert.equal(await page.getByRole('alert').count(), 3);
    assert.deepEqual(await storedRecords(page), []);
  },
  onDesk()
);

appTest(
  'a currency typed with the price becomes the currency',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Price').fill('£12.50');
    await control(page, 'Currency: GBP').waitFor();
  },
  onDesk()
);

appTest(
  'category and brand offer what was typed before',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Category').fill('kit');
    await tap(page, 'Use Kitchen');
    await tap(page, 'Use Pine');
    assert.equal(await field(page, 'Category').inputValue(), 'Kitchen');
    assert.equal(await field(page, 'Brand or author').inputValue(), 'Pine');
  },
  onDesk([{ category: 'Kitchen', brand: 'Pine' }])
);

appTest('with no list, Save makes "My wishes"', async ({ page }) => {
  await tap(page, 'Add a wish');
  await tap(page, 'Enter manually');
  await field(page, 'Name').fill('Lamp');
  await control(page, 'List: My wishes').waitFor();
  assert.deepEqual(await storedRecords(page, 'lists'), []);
  await save(page);
  await tap(page, 'Back');
  await control(page, 'My wishes, 1 wish').waitFor();
});

appTest('the first list can be named in the editor without losing the wish', async ({ page }) => {
  await tap(page, 'Add a wish');
  await tap(page, 'Enter manually');
  await field(page, 'Name').fill('Lamp');
  await tap(page, 'List: My wishes');
  await sees(page, 'New list');
  await field(page, 'Name').fill('Desk');
  await tap(page, 'Save');
  await control(page, 'List: Desk').waitFor();
  await save(page);
  await tap(page, 'Back');
  await control(page, 'Desk, 1 wish').waitFor();
  assert.equal((await storedRecords(page, 'lists')).length, 1);
});

appTest(
  'the list picker starts on the current list, and All wishes on the last one used',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Tent');
    await tap(page, 'List: Desk');
    await tap(page, 'New list');
    await field(page, 'Name').fill('Outdoors');
    await tap(page, 'Save');
    await control(page, 'List: Outdoors').waitFor();
    await save(page);
    await page.goto('/list/all');
    await addByHand(page);
    await control(page, 'List: Outdoors').waitFor();
  },
  onDesk()
);

appTest(
  'a date with a two-digit year stops Save',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await page.getByLabel('Decision date').pressSequentially('031528');
    await tap(page, 'Save');
    await sees(page, 'Enter a whole date, with a four-digit year');
    await settles(() => page.evaluate(() => document.activeElement.ariaLabel), 'Decision date');
    await tap(page, 'Clear the day to decide');
    await save(page);
    assert.equal((await storedRecords(page))[0].decisionDate, undefined);
  },
  onDesk()
);

appTest(
  'size, colour, brand and category stand before Your plan, two to a row',
  async ({ page }) => {
    await addByHand(page);
    const top = async (locator) => (await locator.boundingBox()).y;
    const [size, color, brand, category] = await Promise.all(
      ['Size', 'Colour', 'Brand or author', 'Category'].map((name) => top(field(page, name)))
    );
    assert.deepEqual([size, brand], [color, category]);
    assert.ok(size < brand && brand < (await top(control(page, 'Your plan', 'heading'))));
  },
  onDesk()
);

appTest(
  'a new wish whose name is already saved says so, and can still be saved',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill(' cafe TABLE');
    await sees(page, '“Café table” is already saved in Desk, as Paused. You can add it again.');
    await audit(page, 'a name that is already saved');
    await tap(page, 'Open that wish');
    await control(page, 'Café table', 'heading').waitFor();
    await tap(page, 'Back');
    await save(page);
    assert.equal((await storedRecords(page)).length, 2);

    await tap(page, 'Edit');
    await sees(page, 'Edit wish');
    await seesNo(page, /already saved/);
  },
  onDesk([{ name: 'Café table', status: 'paused' }])
);

appTest(
  'a double tap on a chip that vanishes does not reach the field that moves up',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Link').fill('https://pine.test/p/alder-stool');
    await doubleTap(page, 'Use "Alder stool"', { x: 40, y: 40 });
    assert.equal(await field(page, 'Name').inputValue(), 'Alder stool');
    assert.notEqual(await page.evaluate(() => document.activeElement.ariaLabel), 'Price');
  },
  onDesk()
);

appTest(
  'the offer to replace goes with the editor',
  async ({ page, shop }) => {
    await tap(page, /^Stool,/);
    await tap(page, 'Edit');
    await field(page, 'Link').fill(shop.page('/chair', productPage({ image: '' })));
    await tap(page, 'Load details');
    await control(page, 'Replace').waitFor();
    await save(page);
    await control(page, 'Replace').waitFor({ state: 'hidden', timeout: 3000 });
  },
  onDesk([{ name: 'Stool' }])
);

appTest(
  "another product's page fills nothing until the user accepts it",
  async ({ page, shop }) => {
    await loadLink(page, shop.page('/p', productPage({ image: '', price: '' })));
    await save(page);
    shop.page('/p', productPage({ title: 'Steel Kettle', image: '' }));
    await tap(page, 'Edit');
    await tap(page, 'Load details');
    await sees(page, /another product, “Steel Kettle”\. Nothing was filled in\./);
    assert.equal(await field(page, 'Price').inputValue(), '');
    await audit(page, "another product's page");

    await tap(page, 'Use this page');
    await save(page);
    const [{ name, price, pageName }] = await storedRecords(page);
    assert.deepEqual([name, price, pageName], ['Oak Chair', 120, 'Steel Kettle']);
  },
  onDesk()
);
