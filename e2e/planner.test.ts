import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import type { Wish } from '@/domain/types';
import type { AppOptions } from '../scripts/browser';
import { idOf } from '../scripts/samples/records';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import {
  choosePhoto,
  control,
  field,
  onDesk,
  productPage,
  save,
  sees,
  seesNo,
  settles,
  storedRecords,
  tap,
} from './support/steps';
import { pngOf } from './support/shop';

const TODAY = '2027-03-01';

function inMarch(wishes: Partial<Wish>[], options: AppOptions = {}): AppOptions {
  return {
    ...onDesk(wishes),
    beforeLoad: (page) => page.clock.install({ time: `${TODAY}T12:00Z` }),
    ...options,
  };
}

const FIRST_WISH = { path: `/wish/${idOf(0)}` };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' } as const;

/** A shop's address is known only once a test runs, so the stored links are pointed at it then. */
const SHOP = 'http://shop.test';
async function linkTo(page: Page, origin: string): Promise<void> {
  await page.evaluate(
    ([from, to]) => {
      for (const key of Object.keys(localStorage))
        localStorage[key] = localStorage[key].replaceAll(from, to);
    },
    [SHOP, origin]
  );
  await page.reload();
}

const priced = (price: string, currency = 'EUR'): string =>
  productPage({ price, currency, image: '' });

async function stored(page: Page, ...fields: (keyof Wish)[]): Promise<unknown[][]> {
  const wishes = (await storedRecords(page)).sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return wishes.map((wish) => fields.map((name) => wish[name] ?? null));
}

appTest(
  'each answer settles a due wish and leads on to the next',
  async ({ page }) => {
    const asks = (name: string) => control(page, name, 'heading').waitFor();
    await sees(page, '5 wishes');
    await audit(page, 'the strip');
    await tap(page, 'Decide on Wish 1, 4 days overdue');
    await audit(page, 'the question');
    await tap(page, 'Wait 7 days');
    await asks('Wish 2');
    await tap(page, 'Let it go');
    await tap(page, 'Delete wish');
    await asks('Wish 3');
    await tap(page, 'Let it go');
    await tap(page, 'Pause instead');
    await asks('Wish 4');
    await tap(page, 'Bought it');
    await asks('Wish 0');
    await tap(page, 'Still want it');
    await sees(page, 'Nothing else is waiting for a decision.');
    await audit(page, 'the last answer');
    assert.deepEqual(await stored(page, 'name', 'status', 'decisionDate'), [
      ['Wish 0', 'wanted', null],
      ['Wish 1', 'considering', '2027-03-08'],
      ['Wish 3', 'paused', null],
      ['Wish 4', 'purchased', TODAY],
    ]);

    await tap(page, 'Undo');
    await control(page, 'Still want it').waitFor();
    await tap(page, 'Back');
    await control(page, 'Decide on Wish 0, 5 days overdue').waitFor();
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
    await tap(page, 'Correct the amount paid');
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
    await control(page, 'Decide on Wish 0, Due today').waitFor();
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

for (const decisionDate of [null, TODAY]) {
  appTest(
    `the status buttons of a wish that is ${decisionDate ? 'due' : 'not due'} stay where they are`,
    async ({ page }) => {
      const place = async () => (await control(page, 'Wanted', 'radio').boundingBox()).y;
      await control(page, 'Wanted', 'radio').evaluate((button) => button.scrollIntoView());
      const before = await place();
      for (const status of ['Purchased', 'Paused', 'Considering', 'Purchased']) {
        await tap(page, status, 'radio');
        await sees(page, `“Wish 0” moved to ${status}`);
        assert.equal(await place(), before);
      }
    },
    inMarch([{ decisionDate, price: 40, whyIWantIt: 'To read by' }], FIRST_WISH)
  );
}

appTest(
  'moving a wish to the list that it is in only closes the sheet',
  async ({ page }) => {
    const before = await storedRecords(page);
    await tap(page, 'Move to list');
    await tap(page, /^Desk/, 'radio');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await tap(page, 'Move to list');
    assert.equal(await page.getByText(/^Moved to/).count(), 0);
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
    await tap(page, 'Delete');
    await tap(page, 'Delete wish');
    await sees(page, 'Add your first wish');
    assert.equal(await page.evaluate('window.flashed'), undefined);
  },
  onDesk([{}])
);

appTest(
  'a check changes nothing until its price is taken, and the history then shows newest first',
  async ({ page, shop }) => {
    await linkTo(page, shop.origin);
    await control(page, `Open link, ${new URL(shop.origin).host}`).waitFor();
    const outcomes = [
      [priced('449'), '449.00 EUR, the same as on Jan 1, 2026', 'Done'],
      [priced(''), 'The page shows no price. Nothing has changed.', 'Done'],
      [priced('379'), '70.00 EUR (16%) lower', 'Keep as it is'],
    ];
    for (const [html, words, leave] of outcomes) {
      shop.page('/desk', html);
      await tap(page, 'Check price');
      await sees(page, words);
      await audit(page, words);
      await tap(page, leave);
    }
    assert.deepEqual(await stored(page, 'price'), [[449]]);
    await seesNo(page, 'Price history');

    for (const price of ['379', '399']) {
      shop.page('/desk', priced(price));
      await tap(page, 'Check price');
      await tap(page, 'Use new price');
      await sees(page, `“Wish 0” is now ${price}.00 EUR`);
    }
    const history = page.getByText('Price history').locator('..');
    assert.deepEqual((await history.innerText()).match(/Lowest price seen|\d+\.00/g), [
      'Lowest price seen',
      ...['379.00', '399.00', '379.00', '449.00'],
    ]);
    assert.equal(shop.requests.length, 5);
  },
  inMarch([{ url: `${SHOP}/desk`, price: 449 }], { ...FIRST_WISH, ...SMALL_PHONE })
);

appTest(
  'a price in another currency asks for the comfort anew, and leaves the history as it was',
  async ({ page, shop }) => {
    shop.page('/desk', priced('410', 'USD'));
    await linkTo(page, shop.origin);
    await tap(page, 'Check price');
    await sees(page, '410.00 USD, was 449.00 EUR on Jan 1, 2026');
    await field(page, 'Price comfort').fill('€400');
    await tap(page, 'Use new price');
    await sees(page, 'This is in EUR, but the wish is in USD');
    await audit(page, 'another currency');
    await field(page, 'Price comfort').fill('430');
    await tap(page, 'Use new price');
    await sees(page, '20.00 USD (5%) under comfort');
    await sees(page, '449.00 EUR');

    await tap(page, 'Undo');
    await settles(() => stored(page, 'price', 'currency', 'priceComfort'), [[449, 'EUR', 400]]);
    await seesNo(page, 'Price history');
  },
  inMarch([{ url: `${SHOP}/desk`, price: 449, priceComfort: 400 }], {
    ...FIRST_WISH,
    ...SMALL_PHONE,
  })
);

appTest(
  'checking many can be cancelled, and a change of more than half starts unticked',
  async ({ page, shop }) => {
    shop.page('/4', priced('90'));
    shop.page('/3', priced('40'));
    shop.page('/2', priced('100'));
    shop.route('/1', () => undefined);
    await linkTo(page, shop.origin);
    await tap(page, 'List options');
    await tap(page, 'Check prices');
    await control(page, 'Checked 3 of 5', 'progressbar').waitFor();
    await settles(() => shop.requests.length, 4);
    await audit(page, 'progress');
    await tap(page, 'Cancel');
    await shop.requests[3].closed;

    await sees(
      page,
      'Stopped after 3 of 5 wishes. 2 fell, 1 stayed. Left out: 1 bought or with no link.'
    );
    await sees(page, 'Stayed · 1');
    assert.equal(await control(page, /^Wish 3, .*more than half/, 'checkbox').isChecked(), false);
    await audit(page, 'prices checked');
    await tap(page, 'Use 1 new price');
    await sees(page, '“Wish 4” is now 90.00 EUR');
    assert.deepEqual((await stored(page, 'price')).flat(), [100, 100, 100, 100, 90, null]);
    assert.equal(shop.requests.length, 4);
  },
  inMarch([...[0, 1, 2, 3, 4].map((at) => ({ url: `${SHOP}/${at}`, price: 100 })), {}], SMALL_PHONE)
);

appTest(
  "a selection's prices are checked, and no others",
  async ({ page, shop }) => {
    shop.page('/1', priced('90'));
    await linkTo(page, shop.origin);
    await control(page, /^Wish 1,/).click({ delay: 700 });
    await tap(page, 'Select');
    await tap(page, 'More');
    await tap(page, 'Check prices');
    await tap(page, 'Use 1 new price');
    await settles(() => stored(page, 'price'), [[100], [90]]);
    assert.equal(shop.requests.length, 1);
  },
  inMarch([0, 1].map((at) => ({ url: `${SHOP}/${at}`, price: 100 })))
);

appTest(
  'what was paid is checked, stays through a new price, and goes with Purchased',
  async ({ page, shop }) => {
    shop.page('/desk', priced('379'));
    await linkTo(page, shop.origin);
    await tap(page, 'Check price');
    await tap(page, 'Use new price');
    await tap(page, 'Amount paid, 449.00 EUR');
    await field(page, 'Amount paid').fill('-5');
    await page.getByRole('dialog').getByLabel('Purchased on').fill('2027-03-02');
    await tap(page, 'Save');
    await sees(page, "An amount can't be negative");
    await sees(page, "That day hasn't come yet");
    await audit(page, 'what you paid');
    await tap(page, 'Close');

    await tap(page, 'Wanted', 'radio');
    await settles(() => stored(page, 'amountPaid', 'purchasedAt'), [[null, null]]);
    await tap(page, 'Undo');
    await control(page, 'Amount paid, 449.00 EUR').waitFor();
  },
  inMarch([{ url: `${SHOP}/desk`, price: 449, status: 'purchased' }], {
    ...FIRST_WISH,
    ...SMALL_PHONE,
  })
);

appTest(
  'a budget is checked, ignores the search, says when it is overspent, and can be removed',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, 'Budget');
    await field(page, 'Budget').fill('$100');
    await tap(page, 'Save');
    await sees(page, /but the budget is in EUR$/);
    await audit(page, 'Budget');
    await field(page, 'Budget').fill('100');
    await tap(page, 'Save');
    await tap(page, /^Desk, 41 wishes, 140 EUR spent, 40 EUR over$/);
    await page.getByRole('searchbox').fill('Wish 3');
    await tap(page, 'Budget: 140 EUR spent, 40 EUR over');
    await sees(page, 'Nothing is left to spend');
    await tap(page, 'Change budget');
    await field(page, 'Budget').fill('500');
    await field(page, 'Budget').press('Enter');
    await tap(page, 'Budget: 140 EUR spent, 360 EUR left');
    await sees(page, 'These 36 fit: 360 of 360 EUR left');
    await audit(page, 'What fits');
    await tap(page, 'Change budget');
    await tap(page, 'Currency: EUR');
    await page.getByRole('searchbox').fill('yen');
    await tap(page, 'JPY, Yen', 'radio');
    await tap(page, 'Save');
    await tap(page, 'Budget: 0 JPY spent, 500 JPY left');
    await sees(page, 'Not counted: 41 in another currency.');
    await tap(page, 'Change budget');
    await tap(page, 'Remove budget');
    await control(page, /^Budget:/).waitFor({ state: 'detached' });
  },
  inMarch([{ status: 'purchased', price: 140 }, ...Array(40).fill({ price: 10 })], {
    path: '/',
    ...SMALL_PHONE,
  })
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
