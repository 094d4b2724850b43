import assert from 'node:assert/strict';
import axe from 'axe-core';

const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';

/** Fails on a serious axe-core finding, a target under 44 points, or a page wider than the phone. */
export async function audit(page, screen) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const small = await page
    .locator(CONTROLS)
    .evaluateAll((all) =>
      all
        .filter((one) => one.offsetWidth > 0 && Math.min(one.offsetWidth, one.offsetHeight) < 44)
        .map((one) => `under 44 points: ${one.ariaLabel}`)
    );
  const tooWide = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  assert.deepEqual(
    { screen, faults: [...serious, ...small], tooWide },
    { screen, faults: [], tooWide: false }
  );
}
