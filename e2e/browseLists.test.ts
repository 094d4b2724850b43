import assert from 'node:assert/strict';
import { asStored, sampleList, sampleWish } from '../scripts/samples/records';
import { appTest } from './support/appTest';
import { control, field, sees, seesNo, settles, shows, tap } from './support/steps';

const withLists = (names, wishes = []) => ({
  localStorage: asStored({
    lists: names.map((name, at) => sampleList(at, { name })),
    wishes: wishes.map((fields, at) => sampleWish(at, fields)),
  }),
});
const THREE = withLists(['Desk', 'Home office', 'Garden'], [{}, {}]);

const cards = (page) =>
  control(page, /^Options for/).evaluateAll((all) => all.map((one) => one.ariaLabel.slice(12)));

appTest(
  'lists are reordered with arrows or by their handles, and stay so after a restart',
  async ({ page }) => {
    await tap(page, 'Options for Garden');
    await tap(page, 'Reorder lists');
    await control(page, 'Up').dblclick();
    await tap(page, 'Desk', 'radio');
    await tap(page, 'To end');
    await tap(page, 'Close');
    await settles(() => cards(page), ['Garden', 'Home office', 'Desk']);

    await tap(page, 'Options for Garden');
    await tap(page, 'Reorder lists');
    await page.getByTestId('handle of Desk').hover();
    const { x, y } = await page.getByTestId('handle of Garden').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 20, { steps: 8 });
    await page.mouse.up();
    await tap(page, 'Close');
    await settles(() => cards(page), ['Desk', 'Garden', 'Home office']);
    await page.reload();
    await settles(() => cards(page), ['Desk', 'Garden', 'Home office']);
  },
  THREE
);

appTest(
  'deleting a list says where its wishes went, and the picker counts',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, 'Delete');
    await tap(page, 'Move wishes to another list');
    assert.match(await control(page, 'Home office', 'radio').innerText(), /0 wishes/);
    await tap(page, 'Home office', 'radio');
    await sees(page, /2 wishes moved to Home office/);
  },
  THREE
);

appTest(
  'a list is renamed and deleted from its own view',
  async ({ page }) => {
    await tap(page, 'Garden, 0 wishes');
    await tap(page, 'List options');
    await tap(page, /^Rename/);
    await field(page, 'Name').fill('GARDEN');
    await seesNo(page, /already has this name/);
    await field(page, 'Name').fill(' home  OFFICE');
    await sees(page, /already has this name/);
    await field(page, 'Name').fill('Yard');
    await tap(page, 'Save');
    await control(page, 'Yard, switch list').waitFor();

    await tap(page, 'List options');
    await tap(page, 'Delete');
    await tap(page, 'Delete list');
    await settles(() => cards(page), ['Desk', 'Home office']);
  },
  THREE
);

const LONG = 'Christmas presents for the whole family and neighbours';
const isCut = (text) => text.evaluate((one) => one.scrollHeight > one.clientHeight + 4);

appTest(
  'long names that differ at the end are told apart on cards and in the delete question',
  async ({ page }) => {
    assert.equal(await isCut(page.getByText(`${LONG} 2027`)), false);
    await tap(page, `Options for ${LONG} 2027`);
    assert.equal(await isCut(control(page, /2027/, 'heading')), false);
    await tap(page, 'Delete');
    assert.equal(await isCut(control(page, /^Delete .*2027/, 'heading')), false);
  },
  { ...withLists([`${LONG} 2026`, `${LONG} 2027`]), viewport: { width: 320, height: 568 } }
);

appTest(
  'with 300 lists and 1,000 categories, few are drawn and each can be reached',
  async ({ page }) => {
    await control(page, /^List 0,/).waitFor();
    await page.waitForTimeout(500);
    assert.ok((await cards(page)).length < 30);

    await tap(page, /^All wishes/);
    await tap(page, 'Filter');
    await control(page, 'More categories').waitFor();
    assert.ok((await page.getByRole('checkbox').count()) < 30);
    await control(page, 'Find a category', 'searchbox').fill('y 777');
    await tap(page, 'Category 777', 'checkbox');
    await tap(page, 'Apply');
    await shows(page, ['Wish 777']);

    await tap(page, /switch list$/);
    await control(page, 'Find a list', 'searchbox').fill('299');
    await tap(page, 'List 299', 'radio');
    await control(page, 'List 299, switch list').waitFor();
  },
  withLists(
    Array.from({ length: 300 }, (_, at) => `List ${at}`),
    Array.from({ length: 1000 }, (_, at) => ({ category: `Category ${at}` }))
  )
);

for (const count of [4, 60]) {
  appTest(
    `after ${count} lists, a new one's card comes into view`,
    async ({ page }) => {
      await tap(page, 'Add list');
      await field(page, 'Name').fill('Newest');
      await tap(page, 'Save');
      const isInView = () =>
        control(page, 'Newest, 0 wishes').evaluate((card) => {
          const { left, top, bottom } = card.getBoundingClientRect();
          return [top + 20, bottom - 20].every((y) =>
            card.contains(document.elementFromPoint(left + 20, y))
          );
        });
      await settles(isInView, true);
    },
    withLists(Array.from({ length: count }, (_, at) => `List ${at}`))
  );
}

appTest(
  'a name of one long word stays in its card, and Lists leads home from Settings',
  async ({ page }) => {
    await tap(page, /^Geburtstag/);
    await tap(page, 'Settings');
    await tap(page, 'Lists');
    for (const width of [390, 320]) {
      await page.setViewportSize({ width, height: 700 });
      const overhang = () =>
        control(page, /^Geburtstag.*wishes$/).evaluate(
          (card) => card.scrollWidth - card.clientWidth
        );
      await settles(overhang, 0);
    }
  },
  withLists(['Geburtstagswunschliste', 'Desk'])
);
