import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { CELLS, control, field, onDesk, sees, settles, shows, sortBy, tap } from './support/steps';

const words = (text) => text.replace(/\s+/g, ' ');

/** The texts that a cell shows whole. One that is cut, and is not its name, fails the test. */
async function textsOf(cell) {
  const texts = await cell.evaluate((element) =>
    [...element.querySelectorAll('[dir=auto]')]
      .filter((text) => !text.closest('[aria-hidden]'))
      .map((text) => ({
        text: text.textContent,
        cut: text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 2,
        shown: text.offsetTop + text.offsetHeight <= text.parentElement.clientHeight + 1,
      }))
  );
  assert.deepEqual(
    texts.slice(1).filter(({ cut, shown }) => cut && shown),
    []
  );
  return texts.filter(({ cut, shown }) => shown && !cut).map(({ text }) => text);
}

const SHIRT = { name: 'Shirt', price: 59, status: 'considering', url: 'https://pine.test/s' };
const ALIKE = [
  { ...SHIRT, size: 'M', color: 'Blue', quantity: 6, priceComfort: 70 },
  { ...SHIRT, size: 'L', color: 'Blue', soldOutOn: '2027-01-01' },
];

// At 340 points, a tile has the room that it has at 390 with text at 115%.
for (const width of [390, 340, 320]) {
  appTest(
    `at ${width} points, tiles and rows tell two shirts apart and cut no word`,
    async ({ page }) => {
      const holds = async (name, expected) => {
        const texts = await textsOf(control(page, name));
        assert.deepEqual(
          expected.filter((text) => !texts.includes(text)),
          [],
          texts.join('|')
        );
      };
      for (const next of ['Show as list', 'List options']) {
        await holds(/^Shirt, M/, ['6 × 59.00 EUR', 'Considering', 'M · Blue', 'Under comfort']);
        await holds(/^Shirt, L/, ['Considering', 'L · Blue', 'Sold out', 'pine.test']);
        await tap(page, next);
      }
      await tap(page, 'Compact', 'switch');
      await holds(/^Shirt, 6 × 59.00 EUR, M/, ['Shirt', '6 × 59.00 EUR', 'Considering']);
      await audit(page, 'compact rows');
    },
    { ...onDesk(ALIKE), viewport: { width, height: 700 } }
  );
}

const LONG = 'Wireless studio headphones with a travel case, Silver';

appTest(
  'a row gives the name two lines beside a shop and a signal',
  async ({ page }) => {
    assert.equal((await textsOf(page.locator(CELLS)))[0], LONG);
  },
  onDesk([{ ...ALIKE[0], name: LONG }], { layout: 'list' })
);

const bought = (name, purchasedAt, amount, more = {}) => ({
  name,
  price: 300,
  status: 'purchased',
  purchasedAt,
  paid: { amount, currency: 'EUR' },
  ...more,
});

appTest(
  'purchases stand under their months, and show the date that they are sorted by',
  async ({ page }) => {
    await tap(page, /^Purchased/, 'tab');
    await control(page, 'Sort: By month, latest first').waitFor();
    await shows(page, ['Mat', 'Rug', 'Lamp']);
    const months = await page.getByTestId('section').allInnerTexts();
    assert.deepEqual(
      months.map((month) => words(month).replace(/\W+$/, '')),
      ['June 2026 2 wishes 17.50 EUR', 'March 2026 1 wish 80.00 EUR']
    );
    await sortBy(page, 'Decision date');
    await sees(page, /^Decision May 9/);
  },
  onDesk([
    bought('Mat', '2026-06-30T10:00:00.000Z', 5, { decisionDate: '2026-05-09' }),
    bought('Lamp', '2026-03-01T10:00:00.000Z', 80),
    bought('Rug', '2026-06-01T10:00:00.000Z', 12.5),
  ])
);

appTest(
  'a price limit and a signal filter a view, and outlast a restart',
  async ({ page }) => {
    await tap(page, 'Filter');
    await field(page, 'Price up to').fill('cheap');
    await tap(page, 'Apply');
    await sees(page, /^Enter a number/);
    await field(page, 'Price up to').fill('30');
    await tap(page, 'EUR', 'radio');
    await tap(page, 'Apply');
    await shows(page, ['Mug', 'Cap']);

    await tap(page, 'Filter, 1 on');
    await tap(page, 'Under comfort', 'checkbox');
    await tap(page, 'Apply');
    await page.reload();
    await shows(page, ['Mug']);
    await sees(page, 'Under comfort');
    await tap(page, 'Filter, 2 on');
    await settles(() => field(page, 'Price up to').inputValue(), '30');
  },
  onDesk([
    { name: 'Cap', price: 30 },
    { name: 'Mug', price: 9, priceComfort: 10, soldOutOn: '2027-01-01' },
    { name: 'Desk', price: 300, priceComfort: 400 },
    { name: 'Tea', price: 5, currency: 'USD' },
  ])
);

appTest(
  'on a small phone, a heading cuts no amount and a compact row keeps its size and colour',
  async ({ page }) => {
    await tap(page, /^Sort:/);
    await tap(page, 'Category', 'radio');
    const sum = page.getByTestId('section').getByText(/JPY/);
    assert.equal(words(await sum.innerText()), '90,000 JPY + 1,900.50 GBP + …');
    assert.ok(await sum.evaluate((text) => text.scrollWidth <= text.clientWidth));

    const row = control(page, /^Dining chair/);
    const [size, colour, score] = await Promise.all(
      [/45 cm/, /Oak/, /^Score/].map((text) => row.getByText(text).boundingBox())
    );
    assert.ok(size.x + size.width <= colour.x && colour.x + colour.width <= score.x);
    await audit(page, 'compact rows under a heading');
  },
  {
    ...onDesk(
      [
        {
          name: 'Dining chair',
          price: 129.9,
          quantity: 4,
          brand: 'Nordhem',
          size: '45 cm',
          color: 'Oak',
        },
        { name: 'Low table', price: 90_000, currency: 'JPY' },
        { name: 'Sofa', price: 1900.5, currency: 'GBP' },
      ],
      { layout: 'list', smallTiles: true }
    ),
    viewport: { width: 320, height: 568 },
  }
);
