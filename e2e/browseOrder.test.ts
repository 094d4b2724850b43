import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import {
  addByHand,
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

const SAME_MOMENT = '2026-06-01T10:00:00.000Z';
const longPress = (page, name) => control(page, new RegExp(`^${name},`)).click({ delay: 900 });
const moved = async (page) =>
  (await storedRecords(page))
    .filter(({ orderKey }) => orderKey)
    .map(({ name }) => name)
    .sort();

/** The reorder sheet's rows that lie within its scrolling part. */
const rowsInSight = (page) =>
  page.getByRole('radiogroup').evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('[role=radio]')]
      .filter((row) => {
        const box = row.getBoundingClientRect();
        return box.top >= top && box.bottom <= bottom;
      })
      .map((row) => row.ariaLabel);
  });

appTest(
  'My order holds through a filter, a reversal, a new wish and a restart',
  async ({ page }) => {
    await longPress(page, 'D');
    await tap(page, 'Move to top');
    await control(page, 'Sort: My order, as arranged').waitFor();
    await shows(page, ['D', 'A', 'B', 'C', 'E']);
    assert.deepEqual(await moved(page), ['D']);

    await tap(page, 'Filter');
    await tap(page, 'High', 'checkbox');
    await tap(page, 'Apply');
    await tap(page, /^Sort:/);
    await tap(page, /^Reverse order/);
    await shows(page, ['E', 'C', 'A']);
    await longPress(page, 'E');
    await tap(page, 'Reorder');
    await tap(page, 'Up');
    await page.getByTestId('handle of A').hover();
    const { x, y } = await page.getByTestId('handle of C').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 20, { steps: 8 });
    await page.mouse.up();
    await tap(page, 'Close');
    await shows(page, ['E', 'C', 'A']);
    await tap(page, /^Filter/);
    await tap(page, 'Reset');
    await shows(page, ['D', 'B', 'E', 'C', 'A']);
    assert.deepEqual(await moved(page), ['A', 'D', 'E']);

    await addByHand(page);
    await field(page, 'Name').fill('New');
    await save(page);
    await tap(page, 'Back');
    await page.reload();
    await shows(page, ['New', 'D', 'B', 'E', 'C', 'A']);
  },
  onDesk(
    [...'ABCDE'].map((name, at) => ({
      name,
      id: `0000000${at}-0000-4000-8000-000000000000`,
      createdAt: SAME_MOMENT,
      priority: at % 2 ? 2 : 3,
    })),
    { smallTiles: true }
  )
);

appTest(
  'the reorder sheet opens on a wish far down a long view, and draws few rows',
  async ({ page }) => {
    await longPress(page, 'Wish 0');
    await tap(page, 'Reorder');
    await tap(page, 'Up');
    assert.ok((await page.getByRole('radio').count()) < 60);
    await control(page, 'Wish 0', 'radio').hover();
    await tap(page, 'To top');
    await settles(async () => (await rowsInSight(page)).slice(0, 2), ['Wish 0', 'Wish 2999']);
    await tap(page, 'Close');
    await settles(async () => (await shownNames(page)).slice(0, 2), ['Wish 0', 'Wish 2999']);
  },
  onDesk(Array.from({ length: 3000 }, (_, at) => ({ priority: at === 0 ? 3 : 2 })))
);

for (const count of [7, 14, 40]) {
  appTest(
    `the reorder sheet opens on the last of ${count} wishes with no gap above it`,
    async ({ page }) => {
      await longPress(page, 'Wish 0');
      await tap(page, 'Reorder');
      const lastSeven = [6, 5, 4, 3, 2, 1, 0].map((number) => `Wish ${number}`);
      await settles(async () => (await rowsInSight(page)).slice(-7), lastSeven);
    },
    onDesk(Array.from({ length: count }, (_, at) => ({ priority: at === 0 ? 3 : 2 })))
  );
}

appTest(
  'a view keeps its sort until a move is made, and gets it back with Undo',
  async ({ page }) => {
    const byPrice = control(page, 'Sort: Price, low to high');
    await sortBy(page, 'Price');
    await longPress(page, 'Mat');
    await tap(page, 'Move to top');
    await shows(page, ['Mat', 'Rug', 'Lamp']);
    await tap(page, 'Undo');
    await byPrice.waitFor();

    await longPress(page, 'Mat');
    await tap(page, 'Reorder');
    await settles(() => rowsInSight(page), ['Rug', 'Mat', 'Lamp']);
    await tap(page, 'Close');
    await page.reload();
    await byPrice.waitFor();

    await longPress(page, 'Mat');
    await tap(page, 'Reorder');
    await tap(page, 'Down');
    await tap(page, 'Close');
    await control(page, 'Sort: My order, as arranged').waitFor();
    await shows(page, ['Rug', 'Lamp', 'Mat']);
  },
  onDesk(['Lamp', 'Mat', 'Rug'].map((name, price) => ({ name, price })))
);

appTest(
  'a long press sets the priority',
  async ({ page }) => {
    await shows(page, ['Mat', 'Lamp']);
    await longPress(page, 'Lamp');
    await tap(page, 'Priority, Medium');
    await tap(page, 'High', 'radio');
    await sees(page, '“Lamp” set to High priority');
    await shows(page, ['Lamp', 'Mat']);
  },
  onDesk([{ name: 'Lamp' }, { name: 'Mat' }])
);

appTest(
  'a wish stays in view when Move to top switches the sort, and when Undo switches it back',
  async ({ page }) => {
    await sortBy(page, 'Name');
    await tap(page, /^Sort:/);
    await tap(page, 'Brand', 'radio');
    await page.getByTestId('wishes').evaluate((wishes) => (wishes.scrollTop = 7000));
    await settles(async () => /^Book 6\d$/.test((await shownNames(page))[1]), true);
    const [, name] = await shownNames(page);
    const firstInView = async () => (await shownNames(page))[0];

    await longPress(page, name);
    await tap(page, 'Move to top');
    await control(page, /^Sort: My order/).waitFor();
    await settles(firstInView, name);

    await tap(page, 'Undo');
    await control(page, /^Sort: Name/).waitFor();
    await settles(firstInView, name);
  },
  onDesk(
    Array.from({ length: 120 }, (_, at) => ({
      name: `Book ${at}`,
      brand: `Author ${Math.floor(at / 40)}`,
    })),
    { layout: 'list' }
  )
);
