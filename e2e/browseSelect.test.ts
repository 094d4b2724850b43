import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import {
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

const WISHES = [
  { name: 'Tent', category: 'camp', status: 'paused' },
  { name: 'Stove', category: 'Camp', price: 5, currency: 'GBP' },
  { name: 'Mat', price: 20 },
  { name: 'Lamp', category: 'Home', price: 10.5, status: 'considering' },
] as const;

const stored = async (page, key) =>
  Object.fromEntries((await storedRecords(page)).map((wish) => [wish.name, wish[key]]));

async function select(page, first, ...others) {
  await control(page, new RegExp(`^${first},`)).click({ delay: 900 });
  await tap(page, 'Select');
  for (const name of others) await tap(page, new RegExp(`^${name},`), 'checkbox');
}

for (const layout of ['grid', 'list'] as const) {
  appTest(
    `in the ${layout}, taps tick, and Status changes them all with one Undo`,
    async ({ page }) => {
      await select(page, 'Lamp', 'Mat', 'Stove');
      await sees(page, '3 selected');
      await sees(page, '30.50 EUR + 5.00 GBP');
      await tap(page, /^Stove,/, 'checkbox');
      await sees(page, '2 selected');
      assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 2);

      const before = await stored(page, 'status');
      await tap(page, 'Status');
      await tap(page, 'Purchased');
      await sees(page, '2 wishes marked as Purchased');
      await control(page, 'Add wish').waitFor();
      const after = { ...before, Lamp: 'purchased', Mat: 'purchased' };
      assert.deepEqual(await stored(page, 'status'), after);
      await tap(page, 'Undo');
      await settles(() => stored(page, 'status'), before);
    },
    onDesk([...WISHES], { layout })
  );
}

appTest(
  'Move takes every wish to another list, and Undo brings them back',
  async ({ page }) => {
    await select(page, 'Lamp');
    await tap(page, 'Select all');
    await sees(page, '4 selected');
    await tap(page, 'Move');
    await tap(page, 'Gifts', 'radio');
    await sees(page, '4 wishes moved to Gifts');
    await sees(page, 'Add your first wish');
    await tap(page, 'Undo');
    await control(page, 'All, 4', 'tab').waitFor();
    assert.deepEqual(new Set(Object.values(await stored(page, 'wishlistId'))), new Set([DESK.id]));
  },
  onDesk([...WISHES])
);

appTest(
  'selecting all of a category and setting another renames it, folded wishes included',
  async ({ page }) => {
    const before = await stored(page, 'category');
    await tap(page, 'Filter');
    await tap(page, /^camp$/i, 'checkbox');
    await tap(page, 'Apply');
    await select(page, 'Stove');
    await tap(page, 'Select all');
    await shows(page, ['Stove', 'Tent']);
    await tap(page, 'Category');
    await field(page, 'Category').fill('x'.repeat(121));
    await tap(page, 'Save');
    await sees(page, 'Use at most 120 characters');
    await field(page, 'Category').fill('Outdoors');
    await tap(page, 'Save');
    await settles(() => stored(page, 'category'), {
      ...before,
      Stove: 'Outdoors',
      Tent: 'Outdoors',
    });
    await control(page, 'Filter').waitFor();
    await tap(page, 'Undo');
    await settles(() => stored(page, 'category'), before);
  },
  onDesk([...WISHES])
);

appTest(
  'Delete asks first, and owns up to ticked wishes that a search hides',
  async ({ page }) => {
    await select(page, 'Lamp', 'Mat');
    await page.getByRole('searchbox').fill('mat');
    await tap(page, 'Delete');
    await sees(page, 'Delete 2 wishes?');
    await sees(page, /1 of them is hidden/);
    await page.keyboard.press('Escape');
    await seesNo(page, 'Delete 2 wishes?');
    assert.equal((await storedRecords(page)).length, 4);

    await tap(page, 'Delete');
    await tap(page, 'Delete 2 wishes');
    await sees(page, '2 wishes deleted');
    assert.deepEqual(Object.keys(await stored(page, 'name')).sort(), ['Stove', 'Tent']);
  },
  onDesk([...WISHES])
);

appTest(
  "the view's menu starts a selection, which outlasts a switch of layout until Escape",
  async ({ page }) => {
    await tap(page, 'List options');
    await tap(page, 'Select wishes');
    await sees(page, '0 selected');
    assert.ok(await control(page, 'Delete').isDisabled());
    await tap(page, 'Select all');
    await tap(page, 'Show as list');
    await sees(page, '4 selected');
    await tap(page, 'Select none');
    await sees(page, '0 selected');
    await page.keyboard.press('Escape');
    await control(page, 'Add wish').waitFor();
  },
  onDesk([...WISHES])
);
