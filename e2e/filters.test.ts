import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  control,
  DESK,
  field,
  onDesk,
  save,
  sees,
  shows,
  storedRecords,
  tap,
} from './support/steps';

const SHELF = onDesk([
  { name: 'Dune', category: 'Books', notes: 'ISBN 978-0-441-17271-9', priority: 3 },
  { name: 'Emma', category: 'Books', soldOutOn: '2026-06-01' },
  { name: 'Socks', category: 'Clothes', size: '39-42', color: 'Teal' },
]);

const search = (page, words) => page.getByRole('searchbox').fill(words);
const labels = (locator) => locator.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));

async function filterBy(page, choice) {
  await tap(page, 'Filter');
  await tap(page, choice, 'checkbox');
  await tap(page, 'Apply');
}

appTest(
  'Clear filters after a mistyped search keeps the filters that still match',
  async ({ page }) => {
    await search(page, 'teal 39-42');
    await shows(page, ['Socks']);
    await search(page, '9780441172719');
    await shows(page, ['Dune']);

    await filterBy(page, 'Books');
    await search(page, 'dnue');
    await tap(page, 'Clear filters');
    await shows(page, ['Dune', 'Emma']);
    await control(page, 'Filter, 1 on').waitFor();
  },
  SHELF
);

appTest(
  'a search that finds nothing offers to add it to the list',
  async ({ page }) => {
    await search(page, ' Solaris ');
    await sees(page, 'No wishes match');
    await audit(page, 'No wishes match');
    await tap(page, 'Add “Solaris”');
    assert.equal(await field(page, 'Name').inputValue(), 'Solaris');
    await save(page);
    await tap(page, 'Back');
    await shows(page, ['Solaris']);
    const added = (await storedRecords(page)).find(({ name }) => name === 'Solaris');
    assert.equal(added.wishlistId, DESK.id);
  },
  SHELF
);

appTest(
  'the filter sheet starts with Category, and offers only the signals in use or chosen',
  async ({ page }) => {
    const sections = () => labels(page.getByRole('dialog').locator('[role=group], input'));
    const signals = () => labels(control(page, 'Marked as', 'group').getByRole('checkbox'));
    await tap(page, 'Filter');
    await control(page, 'Apply').hover();
    assert.deepEqual(await sections(), [
      'Category',
      'Status',
      'Priority',
      'Price up to',
      'Marked as',
    ]);
    assert.deepEqual(await signals(), ['Sold out']);
    await audit(page, 'Filters');
    await tap(page, 'Sold out', 'checkbox');
    await tap(page, 'Apply');

    await control(page, /^Emma,/).click({ delay: 900 });
    await tap(page, 'Mark purchased');
    await sees(page, 'No wishes match');
    await tap(page, 'Filter, 1 on');
    await tap(page, 'Sold out', 'checkbox');
    assert.deepEqual(await signals(), ['Sold out']);
    await tap(page, 'Apply');
    await tap(page, 'Filter');
    await control(page, 'Apply').waitFor();
    assert.deepEqual(await sections(), ['Category', 'Status', 'Priority', 'Price up to']);
  },
  { ...SHELF, reducedMotion: 'reduce' }
);
