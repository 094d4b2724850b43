import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { inMarch, linkTo, SHOP, stored } from './support/planning';
import { control, field, sees, settles, tap } from './support/steps';

// With no dates or comfort, the score follows the priority, and the newer wish wins a tie.
const FLAT = [
  { name: 'Rug', price: 600, priority: 1 },
  { name: 'Shelf', price: 120, priority: 1, url: `${SHOP}/shelf` },
  { name: 'Kettle at Birch', price: 45, url: 'http://birch.test/kettle' },
  { name: 'Kettle at Pine', price: 39.9, url: 'http://pine.test/kettle' },
  { name: 'Lamp', price: 35.5, quantity: 2 },
  { name: 'Chair', price: 59, quantity: 6 },
  { name: 'Sofa Cord', price: 650, priority: 3 },
  { name: 'Sofa Velvet', price: 1200, priority: 3 },
  { name: 'Sofa Linen', price: 899, priority: 3 },
  { name: 'Speaker', price: 180 },
  { name: 'Bed', price: 700, status: 'purchased' },
] as const;

const SOLD_OUT_SHELF = `<script type="application/ld+json">${JSON.stringify({
  '@type': 'Product',
  name: 'Shelf',
  offers: { price: 120, priceCurrency: 'EUR', availability: 'https://schema.org/OutOfStock' },
})}</script>`;

const search = (page: Page, words: string) => page.getByRole('searchbox').fill(words);

async function open(page: Page, name: string): Promise<void> {
  await search(page, name);
  await tap(page, new RegExp(`^${name},`));
}

async function back(page: Page): Promise<void> {
  await tap(page, 'Back');
  await search(page, '');
}

async function onlyOne(page: Page, words: string, count: number): Promise<void> {
  await search(page, words);
  await tap(page, `All, ${count}`, 'tab');
  await tap(page, 'List options');
  await tap(page, /^Select/);
  await tap(page, 'Select all');
  await tap(page, 'More');
  await tap(page, /^Only one of these/);
  await sees(page, `${count} wishes are alternatives, and count as one`);
  await audit(page, 'a message about many');
  await tap(page, 'Dismiss');
  await search(page, '');
}

const total = (page: Page, status: string, words: string) =>
  settles(
    async () => (await page.getByTestId(`total-${status}`).innerText()).replace(/\s+/g, ' '),
    words
  );

/** `rows` is all that the sheet lists, with its captions. */
async function fits(page: Page, bar: string, sum: string, rows: string[]): Promise<void> {
  await tap(page, `Budget: ${bar}`);
  await sees(page, sum);
  const sheet = page.getByRole('dialog');
  const shown = await sheet
    .locator('[role=heading], button, [role=button]')
    .evaluateAll((all) => all.map((one) => one.ariaLabel?.split(', ')[0] ?? one.textContent));
  assert.deepEqual(shown.slice(2, -1), rows);
  await audit(page, sum);
  await tap(page, 'Close');
}

appTest(
  'a flat is furnished on 2,500 EUR',
  async ({ page, shop }) => {
    shop.page('/shelf', SOLD_OUT_SHELF);
    await linkTo(page, shop.origin);
    await tap(page, 'List options');
    await tap(page, /^Rename/);
    await field(page, 'Budget (optional)').fill('2500');
    await tap(page, 'Save');

    // 600 + 120 + 45 + 39.90 + 2 × 35.50 + 6 × 59 + 650 + 1,200 + 899 + 180
    await total(page, 'wanted', 'Wanted 4,158.90 EUR');
    // Only the newest sofa and kettle count: less 650, 1,200 and 45.
    await onlyOne(page, 'Sofa', 3);
    await onlyOne(page, 'Kettle', 2);
    await total(page, 'wanted', 'Wanted 2,263.90 EUR');

    // The speaker is bought, and the card is charged in dollars: less 180.
    await open(page, 'Speaker');
    await tap(page, 'Purchased', 'radio');
    await tap(page, 'Amount paid, 180.00 EUR');
    await tap(page, 'Currency: EUR');
    await page.getByRole('dialog').getByRole('searchbox').fill('USD');
    await tap(page, /^USD,/, 'radio');
    await field(page, 'Amount paid').fill('199');
    await tap(page, 'Save');
    await control(page, 'Amount paid, 199.00 USD').waitFor();
    await back(page);
    await total(page, 'wanted', 'Wanted 2,083.90 EUR');

    // The shelf is sold out, which changes no sum.
    await open(page, 'Shelf');
    await tap(page, 'Check price');
    await sees(page, 'Sold out');
    await tap(page, 'Done');
    await sees(page, 'Sold out on Mar 1');
    await back(page);

    // Left: 2,500 − 700 = 1,800. Taken: 899 + 354 + 71 + 39.90 + 120 = 1,483.90. 600 more is too much.
    await fits(
      page,
      '700 EUR spent, 2,083.90 EUR wanted, 1,800 EUR left, Buying all would go 283.90 EUR over, 1 purchase not counted',
      'These 5 fit, and take 1,483.90 of the 1,800 EUR left',
      [
        ...['In budget · 5', 'Sofa Linen', 'Chair', 'Lamp', 'Kettle at Pine', 'Shelf'],
        ...['Beyond it · 1', 'Rug'],
        ...['An alternative counts instead · 3', 'Sofa Velvet', 'Sofa Cord', 'Kettle at Birch'],
      ]
    );

    // The cord sofa is bought, and the other two are let go. So are the six chairs bought.
    await open(page, 'Sofa Cord');
    await control(page, 'Sofa Velvet, 1,200.00 EUR, 550.00 EUR more').waitFor();
    await audit(page, 'alternatives');
    await tap(page, 'Purchased', 'radio');
    await page.getByRole('status').getByRole('button', { name: 'Pause the other 2' }).click();
    await control(page, 'Sofa Velvet, 1,200.00 EUR, Paused, 550.00 EUR more').waitFor();
    await back(page);
    await open(page, 'Chair');
    await tap(page, 'Purchased', 'radio');
    await control(page, 'Amount paid, 354.00 EUR').waitFor();
    await back(page);

    // 600 + 120 + 39.90 + 71
    await total(page, 'wanted', 'Wanted 830.90 EUR');
    // Left: 2,500 − 700 − 650 − 354 = 796. Taken: 71 + 39.90 + 120 = 230.90. 600 more is 830.90.
    await fits(
      page,
      '1,704 EUR spent, 830.90 EUR wanted, 796 EUR left, Buying all would go 34.90 EUR over, 1 purchase not counted',
      'These 3 fit, and take 230.90 of the 796 EUR left',
      [
        ...['In budget · 3', 'Lamp', 'Kettle at Pine', 'Shelf', 'Beyond it · 1', 'Rug'],
        ...['An alternative counts instead · 1', 'Kettle at Birch'],
      ]
    );

    // The rug is paused. The two sofas saved nothing, as a third was bought in their place.
    await open(page, 'Rug');
    await tap(page, 'Paused', 'radio');
    await back(page);
    await tap(page, 'Paused, 3', 'tab');
    await total(page, 'paused', 'Not spent 600.00 EUR');
    await tap(page, 'Purchased, 4', 'tab');
    await total(page, 'purchased', 'Paid 1,704.00 EUR + 199.00 USD');
    assert.deepEqual(
      (await stored(page, 'price')).flat(),
      FLAT.map(({ price }) => price)
    );
  },
  inMarch([...FLAT])
);
