import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { FIRST_WISH, inMarch, SMALL_PHONE } from './support/planning';
import { control, onDesk, sees, settles, tap } from './support/steps';

const namesOf = (controls) => controls.evaluateAll((all) => all.map((one) => one.ariaLabel));

appTest(
  'Wish detail keeps to a few controls, and More holds the rest',
  async ({ page }) => {
    await sees(page, /^Wish score/);
    const controls = page.getByRole('button').or(page.getByRole('radio'));
    assert.deepEqual(await namesOf(controls), [
      ...['Back', 'Wanted', 'Considering', 'Purchased', 'Paused'],
      ...['Open link, pine.test', 'Check price', 'Priority, Medium', 'Edit', 'Share', 'More'],
    ]);
    await tap(page, 'More');
    await settles(
      () => namesOf(controls),
      ['Close', 'Add an alternative', 'Move to list', 'Duplicate', 'Delete']
    );
  },
  inMarch([{ url: 'https://pine.test/lamp' }], FIRST_WISH)
);

appTest(
  'the tags stand in even rows on a small phone',
  async ({ page }) => {
    await tap(page, 'List options');
    await tap(page, /^Rename/);
    await control(page, 'Gift tag', 'checkbox').waitFor();
    const widths = await page
      .getByRole('checkbox')
      .evaluateAll((tags) => tags.map((tag) => tag.offsetWidth));
    assert.deepEqual([...new Set(widths)], [45]);
  },
  { ...onDesk([{}]), ...SMALL_PHONE }
);

appTest(
  "a message over a tall sheet leaves the sheet's Close free",
  async ({ page }) => {
    await control(page, /^Wish 0,/).click({ delay: 900 });
    await tap(page, 'Reorder');
    await page.evaluate(`Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    }`);
    await tap(page, 'To top');
    const message = await page.getByRole('status').boundingBox();
    const close = await control(page, 'Close').boundingBox();
    assert.ok(message.y < close.y + close.height, 'The message is at the top');
    assert.ok(message.x + message.width <= close.x, 'The message covers Close');
  },
  { ...onDesk([{}, {}]), ...SMALL_PHONE }
);
