import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { asStored } from '../scripts/samples/records';
import { showcase } from '../scripts/samples/showcase';
import { addByHand, control, field, sees, settles, tap } from './support/steps';

async function auditSheet(page, opener) {
  await tap(page, opener);
  await page.getByRole('dialog').waitFor();
  await audit(page, `the sheet of ${opener}`);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  reducedMotion: 'reduce',
  localStorage: asStored(showcase(new Date().toISOString().slice(0, 10))),
} as const;

appTest(
  'every screen passes axe-core, has 44-point targets, and asks for nothing online',
  async ({ page, relayed }) => {
    await control(page, 'All wishes, 9 wishes').waitFor();
    await audit(page, 'Lists home');
    for (const opener of ['Add list', 'Add a wish', 'Options for Birthday'])
      await auditSheet(page, opener);

    await tap(page, /^All wishes/);
    await audit(page, 'grid');
    for (const opener of [/^Sort:/, 'Filter', /switch list/]) await auditSheet(page, opener);
    await tap(page, 'Show as list');
    await audit(page, 'list');

    await tap(page, /^Oak chair/);
    await audit(page, 'Wish detail');
    await auditSheet(page, 'More');
    for (const opener of ['Delete', 'Move to list']) {
      await tap(page, 'More');
      await auditSheet(page, opener);
    }
    await tap(page, 'Back');

    await tap(page, 'Settings');
    await audit(page, 'Settings');

    await addByHand(page);
    await field(page, 'Price').fill('x');
    await tap(page, 'Save');
    await sees(page, 'Enter a name');
    await audit(page, 'Wish editor');
    for (const opener of ['Add picture', /^Currency/, 'Close']) await auditSheet(page, opener);
    assert.deepEqual(relayed, []);
  },
  SMALL_PHONE
);

appTest(
  'a sheet takes the keyboard focus and gives it back',
  async ({ page }) => {
    const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
    await control(page, 'Options for Birthday').focus();
    await page.keyboard.press('Enter');
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Tab');
    await settles(focused, 'Close');
    await page.keyboard.press('Escape');
    await settles(focused, 'Options for Birthday');
  },
  SMALL_PHONE
);

appTest(
  'no key reaches the screen under a sheet that a tap opened',
  async ({ page }) => {
    const isFocusUnder = () =>
      page.evaluate(() => document.activeElement.closest('[aria-hidden=true]') !== null);
    for (const key of ['Tab', 'Shift+Tab']) {
      await tap(page, 'Options for Birthday');
      await page.getByRole('dialog').waitFor();
      assert.equal(await isFocusUnder(), false);
      for (let presses = 0; presses < 12; presses += 1) {
        await page.keyboard.press(key);
        assert.equal(await isFocusUnder(), false);
      }
      await page.keyboard.press('Escape');
      await settles(
        () => page.evaluate(() => document.activeElement.ariaLabel),
        'Options for Birthday'
      );
    }
  },
  SMALL_PHONE
);
