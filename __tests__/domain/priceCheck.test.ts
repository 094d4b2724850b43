import {
  canTake,
  describeDoubt,
  describeMove,
  lowestSeen,
  priceMove,
  pricesFound,
  startsTicked,
  takingPrice,
  worthChecking,
} from '@/domain/priceCheck';
import { sampleWish } from '../../scripts/samples/records';

const desk = (fields = {}) => sampleWish(0, { price: 449, priceComfort: 400, ...fields });
const eur = (amount: number) => ({ amount, currency: 'EUR' });
const usd = (amount: number) => ({ amount, currency: 'USD' });
const page = (price, currency, ...others) => ({
  price,
  currency,
  otherPrices: others.map(({ amount, currency }) => ({ price: amount, currency })),
});

test.each([
  [page(379, null), [eur(379)]],
  [page(379, null, eur(379), eur(455)), [eur(379), eur(455)]],
  [page(410, 'USD', eur(379)), [eur(379), usd(410)]],
  [page(410, 'USD'), [usd(410)]],
  [page(null, null), []],
])('the page %j offers %j', (details, prices) => {
  expect(pricesFound(details, desk())).toEqual(prices);
});

const LARGE = 'Changed by more than half: is it the same product?';
const CLEARS = 'Clears your price comfort of 400.00 EUR';

test.each([
  [{ priceComfort: null }, [usd(449)], 'currency', 'Nothing is converted', null],
  [{}, [eur(379)], 'fell', null, '70.00 EUR (16%) lower'],
  [{}, [eur(449.01)], 'rose', null, '0.01 EUR (<1%) higher'],
  [{}, [eur(224.5)], 'fell', null, '224.50 EUR (50%) lower'],
  [{}, [eur(224.49)], 'fell', LARGE, '224.51 EUR (50%) lower'],
  [{}, [eur(673.51)], 'rose', LARGE, '224.51 EUR (50%) higher'],
  [{ price: 0 }, [eur(5)], 'rose', LARGE, '5.00 EUR higher'],
  [
    {},
    [eur(374.17), eur(449)],
    'fell',
    'The page also still shows your saved price',
    '74.83 EUR (17%) lower',
  ],
  [{}, [usd(449)], 'currency', CLEARS, null],
  [{ price: null }, [eur(379)], 'first', null, null],
  [{ price: null }, [usd(379)], 'first', CLEARS, null],
  [{ price: null, priceComfort: null }, [usd(379)], 'first', null, null],
])('%j against %j: %s, doubt %s', (fields, prices, move, doubt, words) => {
  const wish = desk(fields);
  expect([
    priceMove(wish, prices[0]),
    describeDoubt({ wish, prices }, 'en-US'),
    startsTicked({ wish, prices }),
    describeMove(wish, prices[0], 'en-US'),
  ]).toEqual([move, doubt, doubt === null, words]);
});

test('a price in the same currency keeps the comfort, and one in another never does', () => {
  expect(takingPrice(desk(), eur(379), null)).toMatchObject({ price: 379, priceComfort: 400 });
  expect(takingPrice(desk(), usd(410), null)).toMatchObject({
    currency: 'USD',
    priceComfort: null,
  });
  expect(takingPrice(desk(), usd(410), 430)).toMatchObject({ priceComfort: 430 });
});

test('a purchase goes on costing what it did', () => {
  const bought = desk({ status: 'purchased' });
  expect(takingPrice(bought, eur(379), null)).toMatchObject({ price: 379, amountPaid: 449 });
  expect([eur(379), eur(449), usd(410)].map((found) => canTake(bought, found))).toEqual([
    true,
    false,
    false,
  ]);
});

test('purchases are checked only where nothing else has a link', () => {
  const url = 'https://pine.test/desk';
  const [plain, paused, bought] = [{}, { url, status: 'paused' }, { url, status: 'purchased' }].map(
    desk
  );
  expect(worthChecking([plain, paused, bought])).toEqual([paused]);
  expect(worthChecking([plain, bought])).toEqual([bought]);
});

test('the lowest price seen is never one in another currency', () => {
  const points = [
    { day: '2027-01-06', price: 379, currency: 'EUR' },
    { day: '2027-01-20', price: 300, currency: 'GBP' },
    { day: '2027-02-06', price: 379, currency: 'EUR' },
    { day: '2027-03-06', price: 449, currency: 'EUR' },
  ];
  expect(lowestSeen(points, 'EUR')).toBe(points[2]);
  expect(lowestSeen(points, 'USD')).toBeNull();
});
