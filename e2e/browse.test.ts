import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import {
  CELLS,
  control,
  onDesk,
  sees,
  settles,
  shownNames,
  shows,
  sortBy,
  storedRecords,
  swipe,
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
const first = async (page) => (await shownNames(page))[0];

async function scrollDown(page) {
  await shownNames(page).then(() => page.locator(CELLS).first().hover());
  for (let turn = 0; turn < 10; turn += 1) {
    await page.mouse.wheel(0, 900);
    await page.waitForTimeout(60);
  }
  await page.waitForTimeout(400);
  const top = await first(page);
  assert.ok(Number(top.split(' ')[1]) > 20, `scrolled only to ${top}`);
  return top;
}

appTest(
  'each sort orders the wishes, reverses, and explains itself',
  async ({ page }) => {
    const reverse = async () => {
      await tap(page, /^Sort:/);
      await tap(page, /^Reverse order/);
    };
    await shows(page, ['Lamp 2', 'Lamp 10', 'Écru rug']);
    await sees(page, 'Score 72');
    await sees(page, '3 wishes · 30.00 EUR + 5.00 GBP to buy');

    await sortBy(page, 'Price');
    await shows(page, ['Écru rug', 'Lamp 10', 'Lamp 2']);
    await control(page, 'No price', 'heading').waitFor();
    await sees(page, /Currencies are not converted/);
    await reverse();
    await shows(page, ['Lamp 10', 'Écru rug', 'Lamp 2']);

    await sortBy(page, 'Decision date');
    await shows(page, ['Lamp 2', 'Écru rug', 'Lamp 10']);
    await sees(page, 'Overdue');
    await sees(page, 'In 3 days');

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
    await control(page, /^Sort: Price/).waitFor();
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
    await settles(async () => (await shownNames(page)).length, 3);
  },
  MIXED
);

appTest(
  'the toggle and a visit to a wish keep the place, and a new sort starts at the top',
  async ({ page }) => {
    const top = await scrollDown(page);
    assert.ok((await page.locator(CELLS).count()) < 60);
    for (const layout of ['list', 'grid']) {
      await tap(page, `Show as ${layout}`);
      await settles(() => first(page), top);
      await page.waitForTimeout(300);
      assert.equal(await first(page), top);
    }
    await tap(page, new RegExp(`^${top},`));
    await tap(page, 'Back');
    await settles(() => first(page), top);

    await sortBy(page, 'Price');
    await settles(() => first(page), 'Wish 500');
  },
  MANY
);

appTest(
  'the toggle keeps the place at the very end of a long list',
  async ({ page }) => {
    const seesLast = () =>
      settles(
        () =>
          page
            .locator(CELLS)
            .evaluateAll((cells) =>
              cells.some(
                (cell) =>
                  cell.ariaLabel.startsWith('Wish 500,') &&
                  cell.getBoundingClientRect().top < innerHeight
              )
            ),
        true
      );
    await tap(page, 'Show as list');
    await page.locator(CELLS).first().hover();
    await settles(async () => {
      await page.mouse.wheel(0, 100_000);
      return (await shownNames(page)).at(-1);
    }, 'Wish 500');
    await seesLast();
    await page.waitForTimeout(400);
    const top = Number((await first(page)).split(' ')[1]);
    await tap(page, 'Show as grid');
    await settles(
      async () => Math.abs(Number((await first(page))?.split(' ')[1]) - top) <= 1,
      true
    );
    await tap(page, 'Show as list');
    await seesLast();
  },
  MANY
);

appTest(
  'a swiped row does not stay open for the next wish that it shows',
  async ({ page }) => {
    await tap(page, 'Show as list');
    await swipe(page, 'Wish 2');
    await control(page, 'Pause').waitFor();
    await scrollDown(page);
    assert.equal(await control(page, 'Pause').count(), 0);
    const lefts = await page
      .locator(CELLS)
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().left));
    assert.deepEqual([...new Set(lefts)], [16]);
  },
  MANY
);

appTest(
  'the grid has two to four columns',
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
      [1280, 4],
    ]) {
      await page.setViewportSize({ width, height: 844 });
      await settles(columns, count);
    }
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
