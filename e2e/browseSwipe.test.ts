import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import {
  control,
  doubleTap,
  onDesk,
  settles,
  sortBy,
  storedRecords,
  swipe,
  tap,
} from './support/steps';

const NAMES = Array.from({ length: 12 }, (_, at) => `Cup ${at}`).reverse();
const CUPS = onDesk(
  NAMES.map((name) => ({ name })),
  { layout: 'list' }
);

const withStatus = async (page, status) =>
  (await storedRecords(page)).filter((wish) => wish.status === status).map(({ name }) => name);
const openRows = (page) => control(page, 'Mark purchased').count();

async function staysOnTheList(page) {
  await page.waitForTimeout(500);
  assert.match(page.url(), /\/list\//);
}

appTest(
  'one row is open at a time, and a double tap buys one wish',
  async ({ page }) => {
    await swipe(page, 'Cup 1');
    await swipe(page, 'Cup 0');
    await page.waitForTimeout(300);
    assert.equal(await openRows(page), 1);
    await doubleTap(page, 'Mark purchased');
    await staysOnTheList(page);
    assert.deepEqual(await withStatus(page, 'purchased'), ['Cup 0']);
  },
  CUPS
);

appTest(
  'a double tap on Pause, or on Undo, acts once and opens nothing',
  async ({ page }) => {
    await swipe(page, 'Cup 0');
    await doubleTap(page, 'Pause');
    await staysOnTheList(page);
    assert.deepEqual(await withStatus(page, 'paused'), ['Cup 0']);
    await doubleTap(page, 'Undo');
    await staysOnTheList(page);
    assert.deepEqual(await withStatus(page, 'paused'), []);
  },
  CUPS
);

appTest(
  'a double tap on Open link opens it once',
  async ({ page }) => {
    await page.evaluate('window.opened = 0; window.open = () => void (window.opened += 1)');
    await tap(page, /^Lamp,/);
    await doubleTap(page, /^Open link/);
    await page.waitForTimeout(300);
    assert.equal(await page.evaluate('window.opened'), 1);
  },
  onDesk([{ name: 'Lamp', url: 'https://pine.test/lamp' }])
);

appTest(
  'a swiped row keeps its name in view, and closes on a change of tab, sort or screen',
  async ({ page }) => {
    const leavings = [
      () => tap(page, /^Wanted/, 'tab'),
      () => sortBy(page, 'Name'),
      () => tap(page, 'Settings').then(() => page.goBack()),
      () => tap(page, /^Cup 1,/).then(() => tap(page, 'Back')),
      () => control(page, /^Cup 0,/).click({ position: { x: 30, y: 30 } }),
    ];
    for (const leave of leavings) {
      await swipe(page, 'Cup 0');
      await control(page, 'Pause').hover();
      const name = await page.getByText('Cup 0', { exact: true }).boundingBox();
      const actions = await control(page, 'Pause').boundingBox();
      assert.ok(name.x >= 0 && name.x + name.width <= actions.x);
      await leave();
      await control(page, /^Cup 0,/).waitFor();
      await settles(() => openRows(page), 0);
    }
    await staysOnTheList(page);
  },
  { ...CUPS, viewport: { width: 320, height: 568 } }
);

appTest(
  'a finger swipes a row open and shut, and still scrolls the list',
  async ({ page, context }) => {
    const screen = await context.newCDPSession(page);
    const drag = async ([x, y], [right, down]) => {
      const touch = (type, touchPoints) =>
        screen.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', [{ x, y }]);
      for (let step = 1; step <= 10; step += 1)
        await touch('touchMove', [{ x: x + (right * step) / 10, y: y + (down * step) / 10 }]);
      await touch('touchEnd', []);
      await page.waitForTimeout(300);
    };
    const { y } = await control(page, /^Cup 2,/).boundingBox();
    await drag([350, y + 40], [-200, 0]);
    await settles(() => openRows(page), 1);
    await drag([150, y + 40], [150, 0]);
    await settles(() => openRows(page), 0);
    await drag([200, 600], [0, -300]);
    await control(page, 'Go to search').waitFor();
    await staysOnTheList(page);
  },
  { ...CUPS, hasTouch: true }
);

appTest(
  "a Purchased wish's quick action says where it goes, and asks first",
  async ({ page }) => {
    await tap(page, /^Purchased/, 'tab');
    await swipe(page, 'Mat');
    await tap(page, 'Mark wanted');
    await tap(page, 'Remove the purchase');
    await settles(() => withStatus(page, 'wanted'), ['Mat']);
  },
  onDesk([{ name: 'Mat', status: 'purchased' }], { layout: 'list' })
);
