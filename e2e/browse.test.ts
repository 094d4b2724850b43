import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import {
  CELLS,
  control,
  field,
  onDesk,
  save,
  sees,
  settles,
  shownNames,
  shows,
  sortBy,
  storedRecords,
  tap,
} from './support/steps';

const MIXED = onDesk([
  { name: 'Lamp 10', price: 30, priority: 3 },
  { name: 'Écru rug', price: 5, currency: 'GBP', decisionDate: '2027-03-04', priority: 1 },
  { name: 'Lamp 2', decisionDate: '2027-02-01' },
]);
const MANY = onDesk(
  Array.from({ length: 500 }, (_, at) => ({ name: `Wish ${500 - at}`, price: at }))
);
const at = (time: string) => ({ beforeLoad: (page) => page.clock.install({ time }) });
const total = (page, status) => page.getByTestId(`total-${status}`).innerText();
const words = (text) => text.replace(/\s+/g, ' ');

appTest(
  'each sort orders the wishes, reverses, and explains itself',
  async ({ page }) => {
    const reverse = async () => {
      await tap(page, /^Sort:/);
      await tap(page, /^Reverse order/);
    };
    await shows(page, ['Lamp 2', 'Lamp 10', 'Écru rug']);
    await sees(page, 'Score 72');
    assert.equal(words(await total(page, 'wanted')), 'Wanted 30.00 EUR + 5.00 GBP');

    await sortBy(page, 'Price');
    await shows(page, ['Écru rug', 'Lamp 10', 'Lamp 2']);
    await control(page, 'No price, 1 wish', 'heading').waitFor();
    await sees(page, /Currencies are not converted/);
    await sees(page, 'low to high');
    await reverse();
    await control(page, 'Sort: Price, high to low').waitFor();
    await shows(page, ['Lamp 10', 'Écru rug', 'Lamp 2']);

    await sortBy(page, 'Decision date');
    await shows(page, ['Lamp 2', 'Écru rug', 'Lamp 10']);
    await sees(page, 'Ready to decide');
    await sees(page, 'Decide Mar 4');

    await sortBy(page, 'Name');
    await shows(page, ['Écru rug', 'Lamp 2', 'Lamp 10']);
    await sortBy(page, 'Newest');
    await reverse();
    await shows(page, ['Lamp 10', 'Écru rug', 'Lamp 2']);
  },
  { ...MIXED, ...at('2027-03-01T12:00Z') }
);

appTest(
  'each view keeps its own sort, and one with none follows the default',
  async ({ page }) => {
    await sortBy(page, 'Price');
    await tap(page, 'Settings');
    await tap(page, 'Default sort, Active');
    await tap(page, /^Name,/, 'radio');
    await tap(page, 'Lists');
    await tap(page, /^All wishes/);
    await control(page, /^Sort: Name/).waitFor();
    await tap(page, 'All wishes, switch list');
    await tap(page, 'Desk', 'radio');
    await tap(page, /^Sort: Price/);
    await tap(page, 'Follow the default sort (Name)');
    await page.reload();
    await control(page, /^Sort: Name/).waitFor();
  },
  MIXED
);

appTest(
  'scores and order move on at midnight',
  async ({ page }) => {
    await shows(page, ['Steady', 'Rising']);
    await page.clock.fastForward('11:00');
    await shows(page, ['Rising', 'Steady']);
  },
  {
    ...onDesk([
      { name: 'Rising', priority: 3, decisionDate: '2027-04-29' },
      { name: 'Steady', priority: 3 },
    ]),
    ...at('2027-03-01T23:50Z'),
  }
);

appTest(
  'resting wishes wait behind one row, and a long press resumes one',
  async ({ page }) => {
    await shows(page, ['Lamp']);
    await tap(page, '1 paused, 1 purchased');
    await shows(page, ['Lamp', 'Tent', 'Mat']);
    await control(page, /^Tent,/).click({ delay: 900 });
    await tap(page, 'Resume');
    await control(page, 'Wanted, 2', 'tab').waitFor();
    await tap(page, 'Undo');
    await control(page, 'Paused, 1', 'tab').waitFor();
    const tent = (await storedRecords(page)).find(({ name }) => name === 'Tent');
    assert.equal(tent.pausedAt, tent.createdAt);
  },
  onDesk([
    { name: 'Lamp' },
    { name: 'Tent', status: 'paused' },
    { name: 'Mat', status: 'purchased' },
  ])
);

appTest(
  'when nothing matches, Clear filters brings the wishes back',
  async ({ page }) => {
    await tap(page, 'Filter');
    await tap(page, 'Low', 'checkbox');
    await tap(page, 'Apply');
    await page.getByRole('searchbox').fill('lamp');
    await sees(page, 'No wishes match');
    await tap(page, 'Clear filters');
    await shows(page, ['Écru rug']);

    await tap(page, 'Paused, 0', 'tab');
    await tap(page, 'Clear filters');
    await settles(async () => (await shownNames(page)).length, 3);
  },
  MIXED
);

appTest(
  'an empty tab says what it is for, and blames a search only where there is one',
  async ({ page }) => {
    await tap(page, 'Paused, 0', 'tab');
    await sees(page, 'Nothing is paused');
    assert.equal(await control(page, 'Clear filters').count(), 0);
    await page.getByRole('searchbox').fill('rug');
    await sees(page, 'No wishes match');
  },
  MIXED
);

const INFORMING = [
  {
    name: 'Mat',
    price: 29,
    paid: { amount: 25, currency: 'EUR' },
    status: 'purchased',
    decisionDate: '2027-01-13',
  },
  { name: 'Rug', price: 80, targetDate: '2027-03-01', status: 'considering' },
  { name: 'Desk', price: 300, priceComfort: 400, decisionDate: '2027-01-04' },
  { name: 'Lamp', price: 45, url: 'https://heron.test/l', decisionDate: '2027-01-13' },
  { name: 'Lamp', price: 40, priceComfort: 50, url: 'https://www.pine.test/l' },
] as const;

for (const layout of ['grid', 'list'] as const) {
  appTest(
    `the ${layout} shows the shop, one signal and a date that says what it is, at one height`,
    async ({ page }) => {
      const reads = async (name, expected) =>
        assert.match(words(await control(page, name).innerText()), expected);
      await reads(/^Lamp, 40/, /Lamp 40.00 EUR Wanted .*Score 67 Under comfort pine.test$/);
      await reads(/^Lamp, 45/, layout === 'list' ? /Decide 13 Jan heron.test/ : /heron.test/);
      await reads(/^Desk, 3/, /^(?!.*Under comfort).*Ready to decide/);
      await reads(/^Rug,/, /By 1 Mar/);
      assert.equal(words(await total(page, 'wanted')), 'Wanted 385.00 EUR');
      assert.equal(words(await total(page, 'considering')), 'Considering 80.00 EUR');
      const heights = await page
        .locator(CELLS)
        .evaluateAll((all) => all.map((one) => one.offsetHeight));
      assert.equal(new Set(heights).size, 1);

      await tap(page, 'Purchased, 1', 'tab');
      await reads(/^Mat, 25.00 EUR/, /Bought 1 Jan 2026/);
      assert.equal(words(await total(page, 'purchased')), 'Paid 25.00 EUR');
    },
    { ...onDesk([...INFORMING], { layout }), ...at('2027-01-06T12:00Z'), locale: 'en-GB' }
  );
}

appTest(
  'a price that the user lowers is signalled',
  async ({ page }) => {
    await tap(page, /^Lamp 10,/);
    await tap(page, 'Edit');
    await field(page, 'Price').fill('25');
    await save(page);
    await tap(page, 'Back');
    await sees(page, 'Price dropped');
  },
  MIXED
);

appTest(
  'columns grow with the window, while a row keeps a readable width',
  async ({ page }) => {
    const columns = () =>
      page
        .locator(CELLS)
        .evaluateAll(
          (tiles) =>
            new Set(tiles.map((tile) => Math.round(tile.getBoundingClientRect().left))).size
        );
    for (const [width, count] of [
      [320, 2],
      [600, 3],
      [768, 4],
      [1280, 7],
    ]) {
      await page.setViewportSize({ width, height: 844 });
      await settles(columns, count);
    }
    await tap(page, 'Show as list');
    const { x, width } = await page.getByTestId('wish-row').first().boundingBox();
    assert.deepEqual([x, width], [320, 640]);
  },
  MANY
);

appTest(
  'lifting the finger after a long press leaves its menu open',
  async ({ page, context }) => {
    const { x, y } = await page.locator(CELLS).first().boundingBox();
    const screen = await context.newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 40, y: y + 60 }],
    });
    await page.getByRole('dialog').waitFor();
    await page.waitForTimeout(380);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.waitForTimeout(200);
    await control(page, 'Pause').tap();
    await control(page, 'Paused, 1', 'tab').waitFor();
  },
  { ...MIXED, hasTouch: true }
);
