import assert from 'node:assert/strict';
import { FIRST_WISH, inMarch, SMALL_PHONE, stored, TODAY } from './support/planning';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  choosePhoto,
  control,
  onDesk,
  save,
  sees,
  settles,
  storedRecords,
  tap,
} from './support/steps';
import { pngOf } from './support/shop';

appTest(
  'each answer settles a due wish and leads on to the next',
  async ({ page }) => {
    const asks = (name: string) => control(page, name, 'heading').waitFor();
    await sees(page, '5 wishes');
    await audit(page, 'the strip');
    await tap(page, 'Wish 1, Ready to decide');
    await audit(page, 'the question');
    await tap(page, 'Wait 7 days');
    await asks('Wish 2');
    await tap(page, 'Wait 30 days');
    await asks('Wish 3');
    await tap(page, 'Undo');
    await asks('Wish 2');
    await tap(page, 'Wait 30 days');
    await asks('Wish 3');
    await tap(page, 'Let it go');
    await asks('Wish 4');
    await tap(page, 'Bought it');
    await asks('Wish 0');
    await tap(page, 'Still want it');
    await sees(page, 'Nothing else is waiting for a decision.');
    await audit(page, 'the last answer');
    assert.deepEqual(await stored(page, 'name', 'status', 'decisionDate'), [
      ['Wish 0', 'wanted', null],
      ['Wish 1', 'considering', '2027-03-08'],
      ['Wish 2', 'wanted', '2027-03-31'],
      ['Wish 3', 'paused', null],
      ['Wish 4', 'purchased', TODAY],
    ]);

    await tap(page, 'Undo');
    await control(page, 'Still want it').waitFor();
    await tap(page, 'Back');
    await control(page, 'Wish 0, Ready to decide').waitFor();
  },
  inMarch(
    [
      { decisionDate: '2027-02-24', status: 'paused' },
      { decisionDate: '2027-02-25', status: 'considering' },
      { decisionDate: '2027-02-26' },
      { decisionDate: '2027-02-27' },
      { decisionDate: TODAY },
    ],
    { path: '/', ...SMALL_PHONE }
  )
);

appTest(
  'a double tap on an answer settles one wish',
  async ({ page }) => {
    await control(page, 'Bought it').dblclick({ delay: 40 });
    await control(page, 'Wish 1', 'heading').waitFor();
    await tap(page, 'Correct the amount');
    await control(page, 'Amount paid, Not given').waitFor();
    assert.deepEqual(await stored(page, 'status'), [['purchased'], ['wanted']]);
  },
  inMarch([{ decisionDate: TODAY }, { decisionDate: TODAY }], FIRST_WISH)
);

appTest(
  'the strip comes at midnight, and Priority stays 13 through two of them',
  async ({ page }) => {
    for (const left of ['In 3 days', 'In 2 days', 'Tomorrow']) {
      await sees(page, `Decide: ${left}`);
      await sees(page, '13 of 40');
      await page.clock.fastForward('24:00:00');
    }
    await sees(page, 'Time to decide');
    await tap(page, 'Back');
    await control(page, 'Wish 0, Ready to decide').waitFor();
  },
  inMarch([{ priority: 1, price: 50, priceComfort: 60, decisionDate: '2027-03-04' }], FIRST_WISH)
);

appTest(
  'Pause in a list takes one more tap to ask again in a week',
  async ({ page }) => {
    await control(page, /^Wish 0,/).click({ delay: 700 });
    await tap(page, 'Pause');
    await control(page, 'Undo').waitFor();
    await audit(page, 'the offer to ask again');
    await tap(page, 'Ask in 7 days');
    await sees(page, "You'll be asked about “Wish 0” on Mar 8");
    assert.deepEqual(await stored(page, 'status', 'decisionDate'), [['paused', '2027-03-08']]);
  },
  inMarch([{}], SMALL_PHONE)
);

appTest(
  'the status buttons stay where they are, also for a purchase whose decision date is past',
  async ({ page }) => {
    const place = () => control(page, 'Wanted', 'radio').boundingBox();
    const before = await place();
    for (const status of ['Considering', 'Paused', 'Wanted', 'Purchased']) {
      await tap(page, status, 'radio');
      if (status === 'Considering') await tap(page, 'Remove the purchase');
      await sees(page, new RegExp(`^“Wish 0” marked as ${status}`));
      assert.deepEqual(await place(), before);
    }
  },
  inMarch(
    [{ status: 'purchased', decisionDate: TODAY, price: 40, whyIWantIt: 'To read by' }],
    FIRST_WISH
  )
);

const WORDY = {
  name: 'Oak standing desk with two motors, a cable tray and four memory positions',
  size: '140 cm',
  price: 449,
  priceComfort: 400,
  whyIWantIt: 'My back hurts at the kitchen table. '.repeat(8),
  url: 'http://shop.test/desk',
};

/** Whether a tap at the top or the foot of each control would reach it, with no scrolling. */
async function areFree(page, names: string[], role = 'button'): Promise<void> {
  for (const name of names) {
    const reached = () =>
      control(page, name, role).evaluate((one) => {
        const { left, width, top, bottom } = one.getBoundingClientRect();
        return [top + 2, bottom - 2].map((y) =>
          one.contains(document.elementFromPoint(left + width / 2, y))
        );
      });
    await settles(async () => [name, ...(await reached())], [name, true, true]);
  }
}

appTest(
  'the message of a pause leaves the status and the bar free, and the page can be read to its end',
  async ({ page }) => {
    await tap(page, 'Paused', 'radio');
    const message = page.getByRole('status');
    await message.waitFor();
    await areFree(page, ['Wanted', 'Considering', 'Purchased', 'Paused'], 'radio');
    await areFree(page, ['Check price', 'Edit', 'More']);
    const last = page.getByText('Paused on');
    await last.evaluate((row) => row.scrollIntoView());
    assert.ok((await last.boundingBox()).y < (await message.boundingBox()).y);
  },
  inMarch([WORDY], FIRST_WISH)
);

appTest(
  "the message of an answer leaves the next wish's answers free on a small phone",
  async ({ page }) => {
    await tap(page, 'Bought it');
    await control(page, 'Correct the amount').waitFor();
    await sees(page, /^Oak standing desk/);
    await areFree(page, ['Still want it', 'Bought it', 'Let it go', 'Wait 7 days', 'Wait 30 days']);
  },
  inMarch([{ decisionDate: TODAY }, { ...WORDY, decisionDate: TODAY }], {
    ...FIRST_WISH,
    viewport: { width: 360, height: 640 },
  })
);

appTest(
  'a wish keeps a readable width in a wide window',
  async ({ page }) => {
    const { x, width } = await control(page, 'Status', 'radiogroup').boundingBox();
    assert.ok(width <= 640 && Math.abs(x + width / 2 - 640) < 10);
  },
  inMarch([WORDY], { ...FIRST_WISH, viewport: { width: 1280, height: 800 } })
);

appTest(
  'moving a wish to the list that it is in only closes the sheet',
  async ({ page }) => {
    const before = await storedRecords(page);
    await tap(page, 'More');
    await tap(page, 'Move to list');
    await tap(page, /^Desk/, 'radio');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await tap(page, 'More');
    await tap(page, 'Move to list');
    assert.equal(await page.getByText(/moved to/).count(), 0);
    assert.deepEqual(await storedRecords(page), before);
  },
  inMarch([{}], FIRST_WISH)
);

appTest(
  'deleting a wish with a picture goes straight to the list',
  async ({ page }) => {
    await tap(page, /^Wish 0,/);
    await tap(page, 'Edit');
    await tap(page, 'Add picture');
    await choosePhoto(page, pngOf());
    await control(page, 'Change picture').waitFor();
    await save(page);
    await page.evaluate(`new MutationObserver(() => {
      if (document.body.textContent.includes('Wish not found')) window.flashed = true;
    }).observe(document.body, { childList: true, subtree: true })`);
    await tap(page, 'More');
    await tap(page, 'Delete');
    await tap(page, 'Delete wish');
    await sees(page, 'Add your first wish');
    assert.equal(await page.evaluate('window.flashed'), undefined);
  },
  onDesk([{}])
);

appTest(
  'a picture that is still coming shows as coming',
  async ({ page, shop }) => {
    let send: () => void;
    shop.route('/desk.png', (_, response) => {
      send = () => response.writeHead(200, { 'content-type': 'image/png' }).end(pngOf());
    });
    await page.evaluate((url) => {
      const key = Object.keys(localStorage).find((name) => localStorage[name].includes('Wish 0'));
      localStorage[key] = JSON.stringify({
        ...JSON.parse(localStorage[key]),
        pendingImageUrl: url,
      });
    }, `${shop.origin}/desk.png`);
    await page.reload();
    await sees(page, 'The picture is on its way');
    await settles(() => shop.requests.length, 1);
    send();
    await page.getByAltText('Picture of Wish 0').waitFor();
  },
  { ...onDesk([{}]), ...FIRST_WISH }
);

const isCut = (text) =>
  text.evaluate(
    (one) =>
      one.scrollWidth > one.clientWidth ||
      one.scrollHeight > one.clientHeight + 2 ||
      one.getBoundingClientRect().right > innerWidth
  );

appTest(
  'a long name in To decide, a long colour and a long word in a message all wrap',
  async ({ page }) => {
    assert.equal(await isCut(page.getByText('Oak standing desk with motors')), false);
    await tap(page, /^Donau.*, Ready to decide$/);
    assert.equal(await isCut(page.getByText(/^Colour: /)), false);
    await tap(page, 'Still want it');
    await areFree(page, ['Undo']);
    assert.equal(await isCut(page.getByText(/is still wanted$/)), false);
  },
  inMarch(
    [
      { name: 'Oak standing desk with motors', decisionDate: TODAY },
      {
        name: 'Donaudampfschifffahrtsgesellschaftskapitänsmützenhalter',
        color: 'Heather grey melange with burnt orange piping and off-white stitching',
        decisionDate: TODAY,
      },
    ],
    { path: '/', ...SMALL_PHONE }
  )
);

appTest(
  'after deleting a wish that was opened twice, Back leads to the list',
  async ({ page }) => {
    for (const name of [/^Wish 0,/, /^Wish 1,/, /^Wish 0,/, 'More', 'Delete', 'Delete wish'])
      await tap(page, name);
    await control(page, 'Wish 1', 'heading').waitFor();
    await page.goBack();
    await control(page, 'List options').waitFor();
  },
  inMarch([{ alternativeGroup: 'sofas' }, { alternativeGroup: 'sofas' }])
);
