import {
  checkPage,
  checkVariant,
  changesFromCheck,
  preselectedPrice,
  changesForPrice,
  wishesToCheck,
} from '@/domain/prices/priceCheck';
import {
  describeDoubts,
  describePriceChange,
  describeSource,
  describeNothingToCheck,
  describeSaved,
} from '@/domain/prices/priceCheckWords';
import { sampleWish } from '../../../scripts/samples/records';
import { NO_DETAILS } from '../../support/localMetadataSource';

const url = 'https://pine.test/desk';
const desk = (fields = {}) =>
  sampleWish(0, {
    name: 'Oak Desk 2',
    pageName: 'Oak Desk 2',
    url,
    price: 449,
    priceComfort: 400,
    ...fields,
  });
const eur = (amount: number) => ({ amount, currency: 'EUR' });
const usd = (amount: number) => ({ amount, currency: 'USD' });
const page = (first, ...others) => ({
  ...NO_DETAILS,
  title: 'Oak Desk 2',
  price: first?.amount ?? null,
  currency: first?.currency ?? null,
  otherPrices: others.map(({ amount, currency }) => ({ price: amount, currency })),
});
const moved = (title, price) => ({ ...page(price), title, redirectedTo: 'https://pine.test/b' });
const stocked = (inStock, price) => ({ ...page(price), inStock });
const SOLD_OUT = { soldOutOn: '2027-02-01' };

test.each([
  [page({ amount: 379 }), [eur(379)]],
  [page({ amount: 379 }, eur(379), eur(455)), [eur(379), eur(455)]],
  [page(usd(410), eur(379)), [eur(379), usd(410)]],
  [page(eur(374), eur(449)), [eur(374)]],
  [page(usd(449)), [usd(449)]],
  [page(null), []],
])('page %# offers each new price once', (details, prices) => {
  expect(checkPage(desk(), details).newPrices).toEqual(prices);
});

test.each([
  ['a fall', {}, page(eur(379)), 'fell', '70.00 EUR (16%) lower'],
  ['a cent more', {}, page(eur(449.01)), 'rose', '0.01 EUR (<1%) higher'],
  ['a fall by half', {}, page(eur(224.5)), 'fell', '224.50 EUR (50%) lower'],
  ['a first price', { price: null }, page(eur(379)), 'first', null],
  [
    'a new address for the same name',
    {},
    moved('oak desk – 2', eur(379)),
    'fell',
    '70.00 EUR (16%) lower',
  ],
  [
    'a wish that the user renamed',
    { name: 'Desk' },
    page(eur(379)),
    'fell',
    '70.00 EUR (16%) lower',
  ],
  ['a fall, back in stock', SOLD_OUT, stocked(true, eur(379)), 'fell', '70.00 EUR (16%) lower'],
])('%s is sure, and ticked', (_name, fields, details, verdict, move) => {
  const check = checkPage(desk(fields), details);
  expect([check.verdict, describePriceChange(check, 'en-US'), preselectedPrice(check)]).toEqual([
    verdict,
    move,
    eur(details.price),
  ]);
});

test.each([
  [
    'prices without and with VAT',
    { price: 119 },
    page(eur(110), eur(130.9)),
    'inDoubt',
    ['severalPrices'],
  ],
  ['the saved price among others', { price: 119 }, page(eur(100), eur(119)), 'unchanged', []],
  ['another product', {}, moved('Pine Stool', eur(389)), 'inDoubt', ['otherProduct']],
  [
    'another product at the same address',
    {},
    { ...page(eur(389)), title: 'Pine Stool' },
    'inDoubt',
    ['otherProduct'],
  ],
  [
    'a range that holds the saved price',
    {},
    { ...page(eur(389)), highestPrice: 499 },
    'unchanged',
    [],
  ],
  [
    'a saved price that only a hidden tag holds',
    {},
    { ...page(eur(389)), otherPrices: [{ price: 449, currency: 'EUR', superseded: true }] },
    'inDoubt',
    ['supersededPrice'],
  ],
  ['a larger model', {}, moved('Oak Desk 2 Pro', eur(499)), 'inDoubt', ['otherProduct']],
  [
    'another product at the saved price',
    {},
    moved('Pine Stool', eur(449)),
    'inDoubt',
    ['otherProduct'],
  ],
  ['a redirect to no name', {}, moved(null, eur(389)), 'inDoubt', ['otherProduct']],
  ['another currency', {}, page(usd(449)), 'inDoubt', ['otherCurrency']],
  [
    'a first price in another currency',
    { price: null, priceComfort: null },
    page(usd(9)),
    'inDoubt',
    ['otherCurrency'],
  ],
  ['a fall by over half', {}, page(eur(224.49)), 'inDoubt', ['largeChange']],
  ['a rise by over half', {}, page(eur(673.51)), 'inDoubt', ['largeChange']],
  ['a price for what was free', { price: 0 }, page(eur(5)), 'inDoubt', ['largeChange']],
  ['sold out and cheaper', {}, stocked(false, eur(379)), 'soldOut', ['soldOut']],
  ['sold out with no price', {}, stocked(false, null), 'soldOut', ['soldOut']],
  ['back in stock', SOLD_OUT, stocked(true, eur(449)), 'backInStock', []],
  ['a page with no word of stock', SOLD_OUT, page(eur(449)), 'backInStock', []],
  ['no price', {}, page(null), 'failed', []],
])('%s is no fall or rise, and is unticked', (_name, fields, details, verdict, doubts) => {
  const check = checkPage(desk(fields), details);
  expect(check).toMatchObject({ verdict, doubts, title: details.title });
  expect([describePriceChange(check, 'en-US'), preselectedPrice(check)]).toEqual([null, null]);
});

test('a sold-out shelf is not called the same', () => {
  const said = (details) => describeSaved(checkPage(desk(), details), 'Jan 6', 'en-US');
  expect(said(page(eur(449)))).toBe('449.00 EUR, the same as on Jan 6');
  expect(said(stocked(false, eur(449)))).toBe('The page shows 449.00 EUR');
});

test.each([
  ['sold out', {}, stocked(false, eur(449)), { soldOutOn: '2027-03-01' }],
  ['sold out again today', { soldOutOn: '2027-03-01' }, stocked(false, null), null],
  ['in stock, as before', {}, stocked(true, eur(379)), null],
  ['back in stock', SOLD_OUT, stocked(true, null), { soldOutOn: null }],
  ['a price with no word of stock', SOLD_OUT, page(eur(449)), { soldOutOn: null }],
  ["the page's name", { pageName: null }, page(eur(449)), { pageName: 'Oak Desk 2' }],
  ['a page that says nothing', SOLD_OUT, page(null), null],
  ['another product, sold out', {}, { ...moved('Stool', eur(9)), inStock: false }, null],
])('a check notes %s', (_name, fields, details, changes) => {
  const wish = desk(fields);
  expect(changesFromCheck(checkPage(wish, details), wish, '2027-03-01')).toEqual(changes);
});

test('a price in the same currency keeps the comfort, and one in another never does', () => {
  expect(changesForPrice(desk(), eur(379), null)).toMatchObject({ price: 379, priceComfort: 400 });
  expect(changesForPrice(desk(), usd(410), null)).toMatchObject({
    currency: 'USD',
    priceComfort: null,
  });
  expect(changesForPrice(desk(), usd(410), 430)).toMatchObject({ priceComfort: 430 });
});

test('purchases are checked only where nothing else has a link', () => {
  const [plain, paused, bought] = [
    { url: null },
    { status: 'paused' },
    { status: 'purchased' },
  ].map(desk);
  expect(wishesToCheck([plain, paused, bought])).toEqual([paused]);
  expect(wishesToCheck([plain, bought])).toEqual([bought]);
});

test('with nothing to check, the message gives the true reason', () => {
  const plain = desk({ url: null });
  expect([[], [plain], [plain, plain]].map((some) => describeNothingToCheck(some, 'en'))).toEqual([
    expect.stringMatching(/^No wish is shown/),
    expect.stringMatching(/^“Oak Desk 2” has no link/),
    expect.stringMatching(/^None of these 2 wishes has a link/),
  ]);
});

test("the page's name is shown only where it differs", () => {
  const source = (name) => describeSource(checkPage(desk({ name }), page(eur(449))));
  expect([source('oak desk 2'), source('Desk')]).toEqual(['pine.test', 'pine.test: Oak Desk 2']);
});

describe('on a page with variants', () => {
  const variant = (size, color, price, inStock = true) => ({
    size,
    color,
    price,
    inStock,
    currency: 'EUR',
    imageUrl: null,
  });
  const VARIANTS = [
    variant('39', 'Black', 120),
    variant('39', 'Red', 140, false),
    variant('40', 'Red', 130),
  ];
  const shoes = (variants = VARIANTS) => ({ ...page(eur(120)), variants });

  test.each([
    [
      { size: '39', color: 'red', price: 140 },
      { verdict: 'soldOut', variant: { size: '39', color: 'Red' }, choices: [] },
    ],
    [
      { size: '40', color: 'Red', price: 140 },
      { verdict: 'fell', newPrices: [eur(130)], choices: [] },
    ],
    [{ price: 140 }, { verdict: 'unchanged', variant: null, choices: VARIANTS }],
    [{ price: 150 }, { verdict: 'inDoubt', choices: VARIANTS }],
    [
      { color: 'Red', price: 150 },
      { verdict: 'inDoubt', choices: VARIANTS.slice(1) },
    ],
    [
      { size: '44', price: 140 },
      { verdict: 'inDoubt', failure: null, choices: VARIANTS },
    ],
  ])('a wish of %j gets its own answer', (fields, expected) => {
    expect(checkPage(desk(fields), shoes())).toMatchObject({ newPrices: [], ...expected });
  });

  test('a size that is not listed is said so', () => {
    expect(describeDoubts(checkPage(desk({ size: '44' }), shoes()))).toEqual([
      'The page does not list “44”.',
    ]);
  });

  test('it is also said where all sizes share a price, which still counts', () => {
    const sizes = [variant('S', null, 120), variant('M', null, 120)];
    const check = checkPage(desk({ price: 140, size: 'XL' }), shoes(sizes));
    expect(check).toMatchObject({ verdict: 'fell', newPrices: [eur(120)] });
    expect(describeDoubts(check)).toEqual(['The page does not list “XL”.']);
  });

  test("one variant's price is in doubt while another has none", () => {
    const check = checkPage(desk({ price: 140 }), shoes([VARIANTS[0], variant('40', 'Red', null)]));
    expect(check).toMatchObject({ verdict: 'inDoubt', choices: { length: 2 } });
  });

  test('a pick sets only the fields in which the variants differ', () => {
    const sizes = [variant('S', null, 120), variant('L', null, 130)];
    expect(checkVariant(desk({ price: 140, color: 'Oak' }), shoes(sizes), sizes[1])).toMatchObject({
      wish: { size: 'L', color: 'Oak' },
      verdict: 'fell',
      newPrices: [eur(130)],
    });
  });

  test('variants that no pick can tell apart offer their prices instead', () => {
    const sizes = [variant(null, null, 120), variant('L', null, 130)];
    const { newPrices, choices } = checkVariant(desk({ price: 140 }), shoes(sizes), sizes[0]);
    expect([newPrices, choices]).toEqual([[eur(120), eur(130)], []]);
  });
});
