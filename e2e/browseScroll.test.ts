import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { CELLS, control, onDesk, settles, shownNames, sortBy, swipe, tap } from './support/steps';

const ENDINGS = ['mug', 'wool blanket', 'running shoes with an extra wide fit and a carbon plate'];

/** In the Active order, since equal scores go to the newest. */
const numbered = (count, fields = () => ({})) =>
  Array.from({ length: count }, (_, at) => ({
    name: `N${count - 1 - at} ${ENDINGS[(at * at + (at >> 2)) % ENDINGS.length]}`,
    ...fields(at),
  }));

const numberOf = (name) => Number(/^N(\d+)/.exec(name)[1]);
const topWish = async (page) => numberOf((await shownNames(page))[0]);
const scroller = (page) => page.getByTestId('wishes');

async function scrollTo(page, top) {
  await scroller(page).evaluate(async (wishes, y) => {
    wishes.scrollTop = y;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, top);
}

/** Scrolls until that wish's row is on top, less `cut` points of it. */
async function scrollToRow(page, number, cut = 0) {
  const top = await page
    .getByTestId('wish-row')
    .first()
    .evaluate((row, wanted) => {
      const wishes = document.querySelector('[data-testid=wishes]');
      const box = row.getBoundingClientRect();
      const own = wishes.scrollTop + box.top - wishes.getBoundingClientRect().top;
      return own + (wanted - Number(/\d+/.exec(row.ariaLabel))) * box.height;
    }, number);
  await scrollTo(page, top + cut);
  await settles(() => topWish(page), number);
}

/** Switches the layout, and reads the very first paint: its top line, and the last wish in view. */
function switchLayout(page) {
  return control(page, /^Show as/).evaluate(async (button: HTMLElement, cells) => {
    button.click();
    await new Promise(requestAnimationFrame);
    const frame = document.querySelector('[data-testid=wishes]').getBoundingClientRect();
    const heading = document.querySelector('[data-testid=section]')?.getBoundingClientRect();
    const uncovered = heading?.top === frame.top ? heading.bottom : frame.top;
    const seen = [...document.querySelectorAll(cells)]
      .map((cell) => ({ box: cell.getBoundingClientRect(), at: +/\d+/.exec(cell.ariaLabel) }))
      .filter(({ box }) => box.bottom > uncovered + 1 && box.top < frame.bottom);
    return {
      topLine: seen.filter(({ box }) => box.top === seen[0].box.top).map(({ at }) => at),
      offTop: seen[0].box.top - frame.top,
      inView: seen.map(({ at }) => at),
      blank: frame.bottom - seen.at(-1).box.bottom,
    };
  }, CELLS);
}

appTest(
  'at 200 places among names of mixed length, a switch of layout keeps the top wish',
  async ({ page }) => {
    let state = 12;
    const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
    const places = [729, 870, ...Array.from({ length: 198 }, () => 1 + below(1985))];
    for (const number of places) {
      await scrollToRow(page, number, below(80));
      for (const columns of [2, 1]) {
        const { topLine, offTop, inView, blank } = await switchLayout(page);
        const first = number - (number % columns);
        const at = `wish ${number} in ${columns} columns`;
        assert.deepEqual(topLine, [first, first + 1].slice(0, columns), at);
        assert.deepEqual(
          inView,
          Array.from(inView.keys(), (step) => first + step),
          at
        );
        assert.ok(offTop >= 0 && offTop <= 8 && blank <= 16, `${at}: ${offTop}, ${blank}`);
      }
    }
  },
  onDesk(numbered(2000), { layout: 'list' })
);

appTest(
  'the top wish is kept at the very end too, and below the row of resting wishes',
  async ({ page }) => {
    await scrollTo(page, 1e6);
    await tap(page, '30 paused');
    await page.waitForTimeout(100);
    for (let turn = 0; turn < 2; turn += 1) {
      await scrollTo(page, 1e6);
      const top = await topWish(page);
      assert.ok(top > 50, `scrolled only to ${top}`);
      assert.ok((await switchLayout(page)).topLine.includes(top));
    }

    await scrollTo(page, 4800);
    await tap(page, '30 paused');
    await scrollTo(page, 1e6);
    await settles(async () => (await shownNames(page)).map(numberOf).at(-1), 30);
  },
  {
    ...onDesk(numbered(61, (at) => ({ status: at < 30 ? 'paused' : 'wanted' }))),
    reducedMotion: 'reduce',
  }
);

appTest(
  'a visit to a wish or to Settings keeps the place, and a new sort starts at the top',
  async ({ page }) => {
    await scrollToRow(page, 300);
    assert.ok((await page.locator(CELLS).count()) < 60);
    await tap(page, /^N302 /);
    await tap(page, 'Back');
    await settles(() => topWish(page), 300);

    await tap(page, 'Settings');
    await page.goBack();
    await control(page, 'Desk, switch list').waitFor();
    assert.equal(await topWish(page), 300);

    await sortBy(page, 'Price');
    await settles(() => topWish(page), 499);
  },
  onDesk(
    numbered(500, (price) => ({ price })),
    { layout: 'list' }
  )
);

appTest(
  'search, sort and totals scroll away, and one tap brings the search back',
  async ({ page }) => {
    await control(page, /^N0 /).waitFor();
    const { y } = await scroller(page).boundingBox();
    assert.ok(y <= 104, `the fixed header is ${y} high`);
    assert.equal(await control(page, 'Go to search').count(), 0);

    await scrollTo(page, 3000);
    await control(page, 'Go to search').waitFor();
    assert.equal((await scroller(page).boundingBox()).y, y);
    assert.ok((await page.getByRole('searchbox').boundingBox()).y < 0);

    await tap(page, 'Go to search');
    await page.keyboard.type('n47 ', { delay: 60 });
    await settles(async () => (await shownNames(page)).map(numberOf), [47]);
  },
  onDesk(numbered(100))
);

const isClear = (locator) =>
  locator.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return [2, height - 2].every((down) =>
      element.contains(document.elementFromPoint(left + width / 2, top + down))
    );
  });

for (const layout of ['grid', 'list'] as const) {
  appTest(
    `in the ${layout}, the row of resting wishes is clear of a message and brings them into view`,
    async ({ page }) => {
      await scrollTo(page, 1e6);
      await control(page, /^N39 /).click({ delay: 900 });
      await tap(page, 'Pause');
      await control(page, 'Undo').waitFor();
      await scrollTo(page, 1e6);
      const fold = control(page, '4 paused, 4 purchased');
      const [row, message] = [
        await fold.boundingBox(),
        await page.getByRole('status').boundingBox(),
      ];
      assert.ok(row.y + row.height <= message.y);

      await fold.click();
      await settles(() => isClear(control(page, /^N39 /)), true);
      await settles(() => isClear(control(page, layout === 'grid' ? /^N40 / : /^N42 /)), true);
    },
    onDesk(
      numbered(47, (at) => ({ status: at < 4 ? 'purchased' : at < 7 ? 'paused' : 'wanted' })),
      { layout }
    )
  );
}

appTest(
  'a swiped row does not stay open for the next wish that it shows',
  async ({ page }) => {
    await swipe(page, 'N1 \\D+');
    await control(page, 'Pause').waitFor();
    await scrollToRow(page, 200);
    assert.equal(await control(page, 'Pause').count(), 0);
  },
  onDesk(numbered(300), { layout: 'list' })
);

appTest(
  'rows fill a window that grows, with no scroll',
  async ({ page }) => {
    await control(page, /^N0 /).waitFor();
    await page.waitForTimeout(400);
    await page.setViewportSize({ width: 390, height: 1400 });
    const bottom = async () => (await page.locator(CELLS).last().boundingBox()).y;
    await settles(async () => (await bottom()) > 1400, true);
  },
  { ...onDesk(numbered(60), { layout: 'list' }), viewport: { width: 390, height: 420 } }
);

appTest(
  'folding the resting wishes after a switch of layout leaves no empty screen',
  async ({ page }) => {
    await scrollTo(page, 1e6);
    await tap(page, '20 paused');
    await settles(async () => (await topWish(page)) >= 19, true);
    await switchLayout(page);
    await tap(page, '20 paused');
    const under = () =>
      control(page, '20 paused').evaluate(
        (fold) =>
          fold.closest('[data-testid=wishes]').getBoundingClientRect().bottom -
          fold.getBoundingClientRect().bottom
      );
    await settles(async () => (await under()) < 60, true);
  },
  {
    ...onDesk(numbered(40, (at) => ({ status: at < 20 ? 'paused' : 'wanted' }))),
    reducedMotion: 'reduce',
  }
);

appTest(
  'compact tiles put nine whole wishes on the first screen, and a switch keeps the place',
  async ({ page }) => {
    const toggle = async () => {
      await tap(page, 'List options');
      await tap(page, 'Compact', 'switch');
    };
    const wholeTiles = () =>
      page.locator(CELLS).evaluateAll((tiles) => {
        const { bottom } = document.querySelector('[data-testid=wishes]').getBoundingClientRect();
        return tiles.filter((tile) => tile.getBoundingClientRect().bottom <= bottom).length;
      });
    await toggle();
    await settles(wholeTiles, 9);
    await page.reload();
    await settles(wholeTiles, 9);

    await scrollTo(page, 4000);
    const top = await topWish(page);
    assert.ok(top > 50);
    await toggle();
    await settles(() => topWish(page), top - (top % 2));
    await toggle();
    await settles(() => topWish(page), top);
  },
  onDesk(
    numbered(150, (at) => ({
      price: 100 + at,
      currency: ['EUR', 'USD', 'GBP'][at % 3],
      status: at % 2 ? 'wanted' : 'considering',
    }))
  )
);

/** Holds back the timer that draws the spare cells, until the test runs it. */
const HOLD_SPARES = `{
  const set = setTimeout;
  window.setTimeout = (run, ms, ...rest) =>
    ms === 150 ? void (window.drawSpares = run) : set(run, ms, ...rest);
}`;

appTest(
  'a switch of layout in the moment that the spare cells are due shows the top wish',
  async ({ page }) => {
    await scrollToRow(page, 728);
    await page.evaluate(`drawSpares(); document.querySelector('[aria-label^="Show as"]').click()`);

    await page.getByTestId('wish-tile').first().waitFor();
    await settles(() => topWish(page), 728);
  },
  {
    ...onDesk(numbered(2000), { layout: 'list' }),
    beforeLoad: (page) => page.addInitScript(HOLD_SPARES),
  }
);
