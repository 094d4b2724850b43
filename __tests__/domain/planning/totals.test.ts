import fc from 'fast-check';
import { sumByCurrency, totalsByStatus } from '@/domain/planning/totals';
import { STATUSES } from '@/domain/types';
import { sampleWish } from '../../../scripts/samples/records';

const wishesOf = (fields) => fields.map((one, at) => sampleWish(at, one));
const sofa = (price, status = 'wanted', more = {}) => ({
  price,
  status,
  alternativeGroup: 'sofa',
  ...more,
});

function sums(wishes, shown = wishes) {
  const totals = Object.entries(totalsByStatus(shown, wishes));
  return totals.flatMap(([status, all]) =>
    all.map((one) => `${status} ${one.amount} ${one.currency}`)
  );
}

test.each([
  [
    'a quantity',
    [
      { price: 59, quantity: 6 },
      { price: 0.1, quantity: 3 },
    ],
    ['wanted 354.3 EUR'],
  ],
  [
    'alternatives, by the dearest',
    [sofa(700), sofa(900), sofa(null), { price: 5 }],
    ['wanted 905 EUR'],
  ],
  [
    'alternatives, by all of their quantity',
    [sofa(700), sofa(400, 'wanted', { quantity: 2 })],
    ['wanted 800 EUR'],
  ],
  [
    'alternatives across two statuses',
    [sofa(700), sofa(900, 'considering')],
    ['considering 900 EUR'],
  ],
  ['a paused alternative of an open wish', [sofa(700), sofa(900, 'paused')], ['wanted 700 EUR']],
  [
    'the alternatives of a purchase',
    [sofa(700, 'purchased'), sofa(900, 'paused')],
    ['purchased 700 EUR'],
  ],
  [
    'alternatives that were all let go',
    [sofa(700, 'paused'), sofa(900, 'paused')],
    ['paused 900 EUR'],
  ],
  [
    'two alternatives that were both bought',
    [sofa(7, 'purchased'), sofa(9, 'purchased')],
    ['purchased 16 EUR'],
  ],
  [
    'a wish alone in its group',
    [sofa(700, 'paused'), { price: 5, status: 'paused' }],
    ['paused 705 EUR'],
  ],
  [
    'a payment in another currency',
    [sofa(7, 'purchased', { paid: { amount: 8, currency: 'USD' } })],
    ['purchased 8 USD'],
  ],
])('%s', (_name, fields, expected) => {
  expect(sums(wishesOf(fields))).toEqual(expected);
});

test('alternatives count by the dearest that is shown, and a hidden purchase still saves nothing', () => {
  const open = wishesOf([sofa(700), sofa(900, 'considering')]);
  expect(sums(open, open.slice(0, 1))).toEqual(['wanted 700 EUR']);
  const settled = wishesOf([sofa(700, 'paused'), sofa(900, 'purchased')]);
  expect(sums(settled, settled.slice(0, 1))).toEqual([]);
});

test('a selection sums every status, with alternatives once', () => {
  const wishes = wishesOf([sofa(700), sofa(900, 'paused'), { price: 5, status: 'purchased' }]);
  expect(sumByCurrency(wishes)).toEqual([{ amount: 705, currency: 'EUR' }]);
});

test('no sort changes a total', () => {
  const anyWish = fc.record({
    status: fc.constantFrom(...STATUSES),
    price: fc.constantFrom(null, 10, 20, 20.01),
    currency: fc.constantFrom('EUR', 'USD'),
    quantity: fc.constantFrom(1, 2),
    alternativeGroup: fc.constantFrom(null, 'a', 'b'),
  });
  fc.assert(
    fc.property(fc.array(anyWish), (fields) => {
      const wishes = wishesOf(fields);
      expect(sums([...wishes].reverse()).sort()).toEqual(sums(wishes).sort());
    }),
    { seed: 21, numRuns: 300 }
  );
});
