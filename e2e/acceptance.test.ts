import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { pngOf } from './support/shop';
import {
  addByHand,
  choosePhoto,
  control,
  field,
  loadLink,
  onDesk,
  pictureSize,
  productPage,
  save,
  sees,
  seesNo,
  shows,
  sortBy,
  storedRecords,
  swipe,
  tap,
} from './support/steps';

appTest('acceptance 1: a fresh install has no wishlists and no wishes', async ({ page }) => {
  await sees(page, 'No wishlists yet');
  await control(page, 'All wishes, 0 wishes').waitFor();
  assert.deepEqual([await storedRecords(page, 'lists'), await storedRecords(page)], [[], []]);
});

appTest('acceptance 2: a new list gets a card with count 0', async ({ page }) => {
  await tap(page, 'Create');
  await field(page, 'Name').fill('Desk');
  await tap(page, 'Save');
  await control(page, 'Desk, 0 wishes').waitFor();
  await page.reload();
  await control(page, 'Desk, 0 wishes').waitFor();
});

appTest(
  'acceptance 3: a wish typed by hand is listed as Wanted with its EUR price',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Lamp');
    await field(page, 'Price').fill('40');
    await tap(page, 'Currency: USD');
    await page.getByRole('searchbox').fill('euro');
    await tap(page, 'EUR, Euro', 'radio');
    await tap(page, 'High', 'radio');
    await save(page);
    await sees(page, 'High');
    await tap(page, 'Back');
    await control(page, /^Lamp, 40.00 EUR, Wanted/).waitFor();
  },
  onDesk()
);

appTest(
  'acceptance 4: a link that is not http(s) is refused with no request',
  async ({ page, relayed }) => {
    await loadLink(page, 'ftp://x.test/item');
    await sees(page, 'Only web links are supported');
    assert.deepEqual(relayed, []);
  },
  onDesk()
);

appTest(
  'acceptance 5: offline, the editor opens with only the link',
  async ({ page, context, relayed }) => {
    await sees(page, 'Add your first wish');
    await context.setOffline(true);
    await loadLink(page, 'https://pine.test/stool');
    await sees(page, "You're offline — enter details manually.");
    const values = await page
      .getByRole('textbox')
      .evaluateAll((all) => all.map((one) => one.value));
    // The quantity starts at 1.
    assert.deepEqual(values.filter(Boolean), ['1', 'https://pine.test/stool']);
    assert.deepEqual(relayed, []);
  },
  onDesk()
);

appTest(
  'acceptance 6: name, image and price are prefilled and editable',
  async ({ page, shop }) => {
    shop.picture('/oak.png', { width: 400, height: 300 });
    await loadLink(page, shop.page('/chair', productPage()));
    assert.equal(await field(page, 'Name').inputValue(), 'Oak Chair');
    assert.equal(await field(page, 'Price').inputValue(), '120');
    assert.deepEqual(await pictureSize(page, "The wish's picture"), [400, 300]);
    assert.equal(await page.getByText('from website').count(), 3);

    await field(page, 'Name').fill('My chair');
    await field(page, 'Price').fill('99');
    await tap(page, /^Change picture/);
    await tap(page, 'Remove');
    await seesNo(page, 'from website');
    await save(page);
    const [{ name, price, currency, imagePath, source }] = await storedRecords(page);
    assert.deepEqual(
      [name, price, currency, imagePath, source],
      ['My chair', 99, 'USD', undefined, 'link']
    );
  },
  onDesk()
);

appTest(
  'acceptance 7: High, due today and under comfort scores 100',
  async ({ page }) => {
    await tap(page, /^Lamp,/);
    await control(page, 'Wish score 100 of 100', 'heading').waitFor();
    await sees(page, '40 of 40');
    await sees(page, '10.00 EUR (17%) under comfort');
  },
  {
    ...onDesk([
      { name: 'Lamp', priority: 3, decisionDate: '2027-03-01', price: 50, priceComfort: 60 },
    ]),
    beforeLoad: (page) => page.clock.install({ time: '2027-03-01T12:00Z' }),
  }
);

appTest(
  'acceptance 8: a swiped and paused wish is under the Paused tab',
  async ({ page }) => {
    await swipe(page, 'Lamp');
    await control(page, 'Mark purchased').waitFor();
    await tap(page, 'Pause');
    await tap(page, 'Paused, 1', 'tab');
    await shows(page, ['Lamp']);
    assert.equal((await storedRecords(page))[0].status, 'paused');
  },
  onDesk([{ name: 'Lamp' }], { layout: 'list' })
);

appTest(
  'acceptance 9: filter, sort and layout work together and outlive a restart',
  async ({ page }) => {
    await tap(page, 'Filter');
    await tap(page, 'High', 'checkbox');
    await tap(page, 'Apply');
    await sortBy(page, 'Price');
    await tap(page, 'Show as list');
    await shows(page, ['Cheap', 'Dear']);
    assert.equal(await page.getByTestId('wish-row').count(), 2);

    await page.reload();
    await shows(page, ['Cheap', 'Dear']);
    await control(page, 'Filter, 1 on').waitFor();
    assert.equal(await page.getByTestId('wish-row').count(), 2);
  },
  onDesk([
    { name: 'Cheap', priority: 3, price: 9 },
    { name: 'Minor', priority: 1, price: 20 },
    { name: 'Dear', priority: 3, price: 100 },
  ])
);

appTest(
  'acceptance 10: search finds words in the notes, in any case',
  async ({ page }) => {
    await page.getByRole('searchbox').fill('SISTER');
    await shows(page, ['Scarf']);
  },
  onDesk([{ name: 'Scarf', notes: 'gift for sister' }, { name: 'Lamp' }])
);

appTest(
  'acceptance 11: a refused camera is explained, and Choose photo still works',
  async ({ page }) => {
    await addByHand(page);
    await tap(page, 'Add picture');
    await tap(page, 'Take photo');
    await sees(page, /isn't allowed to use the camera/);
    await control(page, 'Open settings').waitFor();
    await choosePhoto(page, pngOf({ width: 2400, height: 1200 }));
    assert.deepEqual(await pictureSize(page, "The wish's picture"), [1200, 600]);
  },
  onDesk()
);

appTest(
  "acceptance 12: a deleted list's wishes move to another",
  async ({ page }) => {
    await control(page, 'Desk, 2 wishes').click({ delay: 900 });
    await tap(page, 'Delete');
    await tap(page, 'Move wishes to another list');
    await tap(page, 'Gifts', 'radio');
    await seesNo(page, 'Desk');
    await page.reload();
    await tap(page, 'Gifts, 2 wishes');
    await shows(page, ['Mat', 'Lamp']);
  },
  { ...onDesk([{ name: 'Lamp' }, { name: 'Mat' }]), path: '/' }
);
