import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { asStored, sampleList } from '../scripts/samples/records';
import { appTest } from './support/appTest';
import {
  control,
  field,
  loadLink,
  productPage,
  save,
  sees,
  seesNo,
  storedRecords,
  tap,
} from './support/steps';

const ROOM = sampleList(0, { name: 'Room' });
const FIRST_PRICES = { Desk: 449, Chair: 320, Rug: 180, Lamp: 129, Shelf: 62 };

/** Starts the app again on that day, on Lists home. */
async function comeBack(page: Page, day: string): Promise<void> {
  await page.clock.setSystemTime(`${day}T12:00Z`);
  await page.goto('/');
  await control(page, /^Room, /).waitFor();
}

async function budgetShows(page: Page, bar: string, ...inSheet: string[]): Promise<void> {
  await tap(page, `Budget: ${bar}`);
  for (const words of inSheet) await sees(page, words);
  await tap(page, 'Close');
}

const ticked = (page: Page, name: string) => control(page, name, 'checkbox').isChecked();

appTest(
  'a room is furnished on 1,200 EUR over three months',
  async ({ page, shop, relayed }) => {
    const sell = (title: string, price: number, currency = 'EUR'): string =>
      shop.page(`/${title}`, productPage({ title, price: String(price), currency, image: '' }));
    let seen = 0;
    /** The pages that were asked for since the last call. */
    const asked = (): string[] =>
      relayed
        .slice(seen, (seen = relayed.length))
        .map((url) => new URL(url).pathname.slice(1))
        .sort();

    // 6 January: collect, set a budget, and put two decisions off.
    await tap(page, 'Options for Room');
    await tap(page, /^Rename/);
    await field(page, 'Budget (optional)').fill('1,200');
    await tap(page, 'Save');
    await tap(page, 'Room, 0 wishes, 0 EUR spent, 1,200 EUR left');
    for (const [name, price] of Object.entries(FIRST_PRICES)) {
      await loadLink(page, sell(name, price));
      if (name === 'Desk') {
        await field(page, 'Why I want it').fill('My back hurts at the kitchen table');
        await field(page, 'Price comfort').fill('400');
        await tap(page, 'In 30 days, to decide');
      }
      if (name === 'Rug') await field(page, 'Price comfort').fill('150');
      await save(page);
      await tap(page, 'Back');
    }
    await budgetShows(
      page,
      '0 EUR spent, 1,140 EUR wanted, 1,200 EUR left',
      'These 5 fit, and take 1,140 of the 1,200 EUR'
    );

    await tap(page, /^Rug,/);
    await tap(page, 'Paused', 'radio');
    await tap(page, 'Ask in 30 days');
    await sees(page, 'Decide: In 30 days');
    await tap(page, 'Back');
    await budgetShows(
      page,
      '0 EUR spent, 960 EUR wanted, 1,200 EUR left',
      'These 4 fit, and take 960 of the 1,200 EUR'
    );
    assert.deepEqual(asked(), ['Chair', 'Desk', 'Lamp', 'Rug', 'Shelf']);

    await comeBack(page, '2027-02-04');
    await seesNo(page, 'To decide');

    // 6 February: both are overdue, and the desk has become cheaper.
    sell('Desk', 379);
    await comeBack(page, '2027-02-06');
    await control(page, 'Rug, Ready to decide').waitFor();
    await tap(page, 'Desk, Ready to decide');
    await sees(page, /^You added it 31 days ago/);
    await sees(page, 'My back hurts at the kitchen table');
    await sees(page, '49.00 EUR (12%) over comfort');
    await control(page, 'Wish score 83 of 100', 'heading').waitFor();
    assert.deepEqual(asked(), []);

    await tap(page, 'Check price');
    await sees(page, '379.00 EUR, was 449.00 on 6 Jan');
    await tap(page, 'Use new price');
    await sees(page, '21.00 EUR (5%) under comfort');
    await control(page, 'Wish score 87 of 100', 'heading').waitFor();
    await sees(page, 'Lowest price seen');
    await tap(page, 'Bought it');
    await control(page, 'Rug', 'heading').waitFor();
    await tap(page, 'Still want it');
    await tap(page, 'Back to lists');
    await seesNo(page, 'To decide');
    await tap(page, 'Room, 5 wishes, 379 EUR spent, 691 EUR wanted, 821 EUR left');
    await budgetShows(
      page,
      '379 EUR spent, 691 EUR wanted, 821 EUR left',
      'These 4 fit, and take 691 of the 821 EUR left'
    );
    assert.deepEqual(asked(), ['Desk']);

    // 6 March: one price fell, one rose, one page is gone and one shop changed its currency.
    sell('Chair', 289);
    sell('Lamp', 139.5);
    sell('Rug', 199, 'USD');
    shop.route('/Shelf', (_, response) => response.writeHead(404).end());
    await comeBack(page, '2027-03-06');
    await tap(page, /^Room, /);
    assert.deepEqual(asked(), []);
    await tap(page, 'List options');
    await tap(page, 'Check prices');
    await sees(page, /^1 fell, 1 rose, 1 in doubt, 1 failed\./);
    await sees(page, /The page is gone/);
    const rug = 'Rug, 199.00 USD, was 180.00 EUR on 6 Jan, Clears your price comfort of 150.00 EUR';
    assert.equal(
      await ticked(page, 'Chair, 289.00 EUR, was 320.00 on 6 Jan, 31.00 EUR (10%) lower'),
      true
    );
    assert.equal(
      await ticked(page, 'Lamp, 139.50 EUR, was 129.00 on 6 Jan, 10.50 EUR (8%) higher'),
      true
    );
    assert.equal(await ticked(page, rug), false);
    await tap(page, rug, 'checkbox');
    await tap(page, 'Use 3 new prices');
    await budgetShows(
      page,
      '379 EUR spent, 490.50 EUR wanted, 821 EUR left',
      'These 3 fit, and take 490.50 of the 821 EUR left',
      'Not counted: 1 in another currency.'
    );
    assert.deepEqual(asked(), ['Chair', 'Lamp', 'Rug', 'Shelf']);

    // 6 April: the chair was bought two days ago, with delivery on top.
    await comeBack(page, '2027-04-06');
    await tap(page, /^Room, /);
    await tap(page, /^Chair,/);
    await tap(page, 'Purchased', 'radio');
    await tap(page, 'Amount paid, 289.00 EUR');
    await field(page, 'Amount paid').fill('304.90');
    await page.getByRole('dialog').getByLabel('Purchased on').fill('2027-04-04');
    await tap(page, 'Save');
    await control(page, 'Purchased on, 4 Apr 2027').waitFor();

    await comeBack(page, '2027-04-07');
    await tap(page, 'Room, 5 wishes, 683.90 EUR spent, 201.50 EUR wanted, 516.10 EUR left');
    await tap(page, 'Purchased, 2', 'tab');
    assert.match(await page.getByTestId('total-purchased').innerText(), /683\.90\sEUR/);
    await budgetShows(
      page,
      '683.90 EUR spent, 201.50 EUR wanted, 516.10 EUR left',
      'These 2 fit, and take 201.50 of the 516.10 EUR left'
    );
    const stored = (await storedRecords(page)).map((wish) =>
      [wish.name, wish.price, wish.currency, wish.priceComfort, wish.paid?.amount].join(' ').trim()
    );
    assert.deepEqual(stored.sort(), [
      'Chair 289 EUR  304.9',
      'Desk 379 EUR 400 379',
      'Lamp 139.5 EUR',
      'Rug 199 USD',
      'Shelf 62 EUR',
    ]);
    assert.deepEqual(asked(), []);
    assert.equal(shop.requests.length, 10);
  },
  {
    locale: 'en-GB',
    localStorage: asStored({ lists: [ROOM], settings: { defaultCurrency: 'EUR' } }),
    beforeLoad: (page) => page.clock.install({ time: '2027-01-06T12:00Z' }),
  }
);
