import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { asStored, sampleWish } from '../scripts/samples/records';
import {
  addByHand,
  control,
  DESK,
  field,
  onDesk,
  sees,
  seesNo,
  settles,
  shows,
  storedRecords,
  tap,
} from './support/steps';

const LAMP = onDesk([{ name: 'Lamp', price: 40 }]);
const ONLY_DESK = { localStorage: asStored({ lists: [DESK], wishes: [sampleWish(0)] }) };

appTest(
  'a list is renamed and tagged, and its name is checked',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, /^Rename/);
    await field(page, 'Name').fill('a'.repeat(61));
    await tap(page, 'Save');
    await sees(page, 'Use at most 60 characters');
    await field(page, 'Name').fill('Studio');
    await tap(page, 'Gift tag', 'checkbox');
    await tap(page, 'Save');
    await control(page, 'Studio, 1 wish').waitFor();
    await sees(page, '🎁');
  },
  ONLY_DESK
);

appTest(
  'deleting the only list offers to move its wishes to a new one',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, 'Delete');
    await tap(page, 'Move wishes to a new list');
    await field(page, 'Name').fill('Kept');
    await tap(page, 'Save');
    await control(page, 'Kept, 1 wish').waitFor();
    await seesNo(page, 'Desk');
  },
  ONLY_DESK
);

appTest(
  'a list can be deleted with its wishes',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, 'Delete');
    await tap(page, 'Delete list and wishes');
    await sees(page, 'No wishlists yet');
    assert.deepEqual(await storedRecords(page), []);
  },
  ONLY_DESK
);

appTest(
  'Wish detail changes status, duplicates and moves',
  async ({ page }) => {
    await tap(page, /^Lamp,/);
    await tap(page, 'Purchased', 'radio');
    await sees(page, 'Purchased on');
    await seesNo(page, /^Wish score/);
    await tap(page, 'More');
    await tap(page, 'Duplicate');
    await sees(page, /^Wish score/);
    await tap(page, 'More');
    await tap(page, 'Move to list');
    await tap(page, 'Gifts', 'radio');
    await tap(page, 'Back');
    await control(page, 'Purchased, 1', 'tab').waitFor();
    await tap(page, 'Lists');
    await tap(page, 'Gifts, 1 wish');
    await control(page, /^Lamp, 40.00 EUR, Wanted/).waitFor();
  },
  LAMP
);

appTest(
  'Delete offers Pause instead, and a deleted wish is not found',
  async ({ page }) => {
    await tap(page, /^Lamp,/);
    await tap(page, 'More');
    await tap(page, 'Delete');
    await tap(page, 'Pause instead');
    await sees(page, 'Paused on');
    const address = page.url();
    await tap(page, 'More');
    await tap(page, 'Delete');
    await tap(page, 'Delete wish');
    await sees(page, 'Add your first wish');
    await page.goto(address);
    await sees(page, 'Wish not found');
    await tap(page, 'Back to lists');
    await control(page, 'Desk, 0 wishes').waitFor();
  },
  LAMP
);

appTest(
  'Open link opens the shop in a new tab',
  async ({ page, context, shop }) => {
    const link = shop.page('/lamp', '<title>Lamp</title>');
    await tap(page, /^Lamp,/);
    await tap(page, 'Edit');
    await field(page, 'Link').fill(link);
    await tap(page, 'Save');
    const opened = context.waitForEvent('page');
    await tap(page, /^Open link/);
    await (await opened).waitForURL(link);
  },
  LAMP
);

appTest(
  'the default currency applies to new wishes only',
  async ({ page }) => {
    await tap(page, 'Settings');
    await sees(page, /Notifications aren't available in a browser/);
    await tap(page, 'Default currency, USD');
    await page.getByRole('searchbox').fill('yen');
    await tap(page, 'JPY, Yen', 'radio');
    await addByHand(page);
    await control(page, 'Currency: JPY').waitFor();
    assert.equal((await storedRecords(page))[0].currency, 'EUR');
  },
  LAMP
);

appTest('the banner is hidden while offline', async ({ page, context }) => {
  await sees(page, 'Advertisement');
  await context.setOffline(true);
  await seesNo(page, 'Advertisement');
  await context.setOffline(false);
  await sees(page, 'Advertisement');
});

appTest(
  'an unreadable record is reported, and the rest opens',
  async ({ page }) => {
    await sees(page, /^1 saved record couldn't be read/);
    await tap(page, 'Got it');
    await tap(page, 'Desk, 1 wish');
    await shows(page, ['Wish 0']);
    await settles(() => page.evaluate(() => localStorage['wishlist:wishes:00']), '{"id":"00');
  },
  { localStorage: { ...ONLY_DESK.localStorage, 'wishlist:wishes:00': '{"id":"00' } }
);

appTest('a tap outside closes a sheet, unless it holds typed text', async ({ page }) => {
  await tap(page, 'Create');
  await page.getByRole('dialog').waitFor();
  await page.mouse.click(20, 20);
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await tap(page, 'Create');
  await field(page, 'Name').fill('Desk');
  await page.mouse.click(20, 20);
  await tap(page, 'Save');
  await control(page, 'Desk, 0 wishes').waitFor();
});
