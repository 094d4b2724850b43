import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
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
  tap,
} from './support/steps';

const BOOKS = Array.from({ length: 400 }, (_, at) => ({
  name: `Book ${at}`,
  brand: `Author ${at % 80}`,
  price: 10,
}));
const COMPACT_ROWS = { layout: 'list', smallTiles: true, defaultSort: 'name' } as const;

const scroller = (page) => page.getByTestId('wishes');
const scrollBy = (page, y) => scroller(page).evaluate((wishes, by) => wishes.scrollBy(0, by), y);
const thumb = (page) => control(page, 'Fast scroll', 'slider');

async function groupBy(page, name) {
  await tap(page, /^Sort:/);
  await tap(page, name, 'radio');
}

async function toggleCompact(page) {
  await tap(page, 'List options');
  await tap(page, 'Compact', 'switch');
}

/** How far a control stands below the top of the view. */
const depth = async (page, name) =>
  (await control(page, name).boundingBox()).y - (await scroller(page).boundingBox()).y;

const takesTouches = (page) =>
  thumb(page).evaluate((one) => getComputedStyle(one).pointerEvents !== 'none');

/** Scrolls a little to bring the thumb out, and gives its middle. */
async function findThumb(page) {
  await scrollBy(page, 200);
  await settles(() => takesTouches(page), true);
  const { x, y, width, height } = await thumb(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

appTest(
  'one drag reaches an author, and the place holds through layouts, densities and an edit',
  async ({ page }) => {
    await groupBy(page, 'Brand');
    const { x, y } = await findThumb(page);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 300, { steps: 10 });
    for (
      let down = 300;
      (await page.getByTestId('scroll-label').innerText()) !== 'Author 50';
      down += 2
    ) {
      assert.ok(down < 500, 'the drag never named the author');
      await page.mouse.move(x, y + down);
    }
    await page.mouse.up();

    const holdsPlace = async () => {
      await settles(() => depth(page, /^Author 50, /), 0);
      assert.equal((await shownNames(page))[0], 'Book 50');
    };
    await holdsPlace();
    for (let turn = 0; turn < 2; turn += 1) {
      await tap(page, /^Show as/);
      await holdsPlace();
      await toggleCompact(page);
      await holdsPlace();
    }

    await tap(page, /^Book 130,/);
    await tap(page, 'Edit');
    await field(page, 'Brand or author').fill('A new author');
    await save(page);
    await tap(page, 'Back');
    await control(page, /^Author 50, 4 wishes, 40.00.EUR$/).waitFor();
    await holdsPlace();
  },
  onDesk(BOOKS, COMPACT_ROWS)
);

appTest(
  'a swipe that begins on the thumb opens the row, and the thumb leaves once the view rests',
  async ({ page }) => {
    assert.equal(await takesTouches(page), false);
    const { x, y } = await findThumb(page);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 200, y, { steps: 12 });
    await page.mouse.up();
    // The scroll view repeats its last event a moment after it has stopped.
    await scroller(page).dispatchEvent('scroll');
    await settles(() => takesTouches(page), false);
    const pause = await control(page, 'Pause').boundingBox();
    assert.ok(pause.y <= y && y <= pause.y + pause.height);

    await thumb(page).press('ArrowDown');
    await settles(async () => Number(await thumb(page).getAttribute('aria-valuenow')) >= 10, true);
    await page.getByRole('searchbox').fill('Book 39');
    await thumb(page).waitFor({ state: 'detached' });
  },
  onDesk(BOOKS, COMPACT_ROWS)
);

appTest(
  'a heading stays on top of its cells, folds there, and hides nothing from a search',
  async ({ page }) => {
    await groupBy(page, 'Category');
    await page.reload();
    const heading = /^Novels, 200 wishes, 2,000.00.EUR$/;
    await control(page, heading).waitFor();
    await scrollBy(page, 6000);
    await control(page, /^Book 122,/).waitFor();
    assert.equal(await depth(page, heading), 0);

    await tap(page, heading);
    await settles(async () => (await shownNames(page))[0], 'Book 200');
    assert.equal(await depth(page, heading), 0);
    await page.getByRole('searchbox').fill('199');
    await shows(page, ['Book 199']);
    await page.getByRole('searchbox').fill('');
    await settles(() => control(page, heading).getAttribute('aria-expanded'), 'false');

    await tap(page, 'Desk, switch list');
    await tap(page, 'All wishes', 'radio');
    await settles(() => page.getByTestId('section').count(), 0);
  },
  onDesk(
    BOOKS.map((book, at) => ({ ...book, category: at < 200 ? 'Novels' : 'Poems' })),
    COMPACT_ROWS
  )
);

appTest(
  'in a selection a heading ticks its section, and every look passes axe-core',
  async ({ page }) => {
    await tap(page, /^Sort:/);
    await audit(page, 'the sort sheet');
    await tap(page, 'Brand', 'radio');
    for (const density of ['compact', 'regular']) {
      await audit(page, `${density} cells`);
      await tap(page, /^Show as/);
      await audit(page, `${density} cells in the other layout`);
      await toggleCompact(page);
    }

    await tap(page, /^Author 0,/);
    await tap(page, 'List options');
    await tap(page, 'Select wishes');
    const heading = control(page, /^Author 0,/, 'checkbox');
    await heading.click();
    await sees(page, '5 selected');
    await tap(page, /^Book 80,/, 'checkbox');
    await settles(() => heading.getAttribute('aria-checked'), 'mixed');
    await audit(page, 'a selection with headings');
    await heading.click();
    await sees(page, '5 selected');
    await heading.click();
    await sees(page, '0 selected');
  },
  { ...onDesk(BOOKS, COMPACT_ROWS), viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' }
);

appTest(
  'ten compact rows fit on the first screen, and compact cells show what they are sorted by',
  async ({ page }) => {
    const first = page.locator(CELLS).first();
    const reads = (expected) =>
      settles(async () => expected.test((await first.innerText()).replace(/\s+/g, ' ')), true);
    await reads(/Book 399 10.00 EUR Author 79 Score \d+ Wanted$/);
    const [tenth, frame] = [
      await page.locator(CELLS).nth(9).boundingBox(),
      await scroller(page).boundingBox(),
    ];
    assert.ok(tenth.y + tenth.height <= frame.y + frame.height);
    for (const layout of ['Show as grid', 'Show as list']) {
      await sortBy(page, 'Decision date');
      await reads(/Decide Mar 1, 2099/);
      await sortBy(page, 'Newest');
      await reads(/Added Jan 1/);
      await tap(page, layout);
    }
  },
  onDesk(
    BOOKS.map((book) => ({ ...book, decisionDate: '2099-03-01' })),
    { ...COMPACT_ROWS, defaultSort: 'score' }
  )
);

appTest(
  'reversing By month is remembered, and leaves the other tabs alone',
  async ({ page }) => {
    await tap(page, /^Purchased/, 'tab');
    await tap(page, /^Sort:/);
    await tap(page, /^Reverse order/);
    await control(page, 'Sort: By month, earliest first').waitFor();
    await page.reload();
    await control(page, 'Sort: Active, top score first').waitFor();
    await tap(page, /^Purchased/, 'tab');
    await control(page, 'Sort: By month, earliest first').waitFor();
  },
  onDesk([{ name: 'Lamp' }, { name: 'Mat', status: 'purchased' }])
);
