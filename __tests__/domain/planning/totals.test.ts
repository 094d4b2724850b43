import fc from 'fast-check';
import {
  countedByStatus,
  hasMixedCurrencies,
  sumSelection,
  totalsByStatus,
} from '@/domain/planning/totals';
import { NO_FILTERS } from '@/domain/browse/filters';
import { getTabTotals, countedInTab, findMatches } from '@/domain/browse/pipeline';
import { calculateSpending, fitToBudget } from '@/domain/planning/budget';
import { sumCents, wishCost } from '@/domain/wish/cost';
import { wishScore } from '@/domain/wish/score';
import { STATUSES } from '@/domain/types';
import { sampleList, sampleWish } from '../../../scripts/samples/records';

const TODAY = '2027-03-01';

const makeWishes = (fields) => fields.map((one, at) => sampleWish(at, one));
const sofa = (price, status = 'wanted', more = {}) => ({
  price,
  status,
  alternativeGroup: 'sofa',
  ...more,
});

function sums(wishes, shown = wishes) {
  const totals = Object.entries(totalsByStatus(countedByStatus(shown, wishes, TODAY)));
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
    'alternatives, by the highest score',
    [sofa(700, 'wanted', { priority: 3 }), sofa(900), sofa(null), { price: 5 }],
    ['wanted 705 EUR'],
  ],
  [
    'alternatives of one score, by the first in My order',
    [sofa(900), sofa(700)],
    ['wanted 700 EUR'],
  ],
  [
    'an alternative that was moved to the top of My order',
    [sofa(900, 'wanted', { orderKey: '0000000000 i000' }), sofa(700)],
    ['wanted 900 EUR'],
  ],
  [
    'alternatives, by all of their quantity',
    [sofa(700), sofa(400, 'wanted', { quantity: 2 })],
    ['wanted 800 EUR'],
  ],
  [
    'alternatives, Wanted before Considering',
    [sofa(700), sofa(900, 'considering', { priority: 3 })],
    ['wanted 700 EUR'],
  ],
  [
    'alternatives in two currencies, whatever their amounts',
    [sofa(90_000, 'wanted', { currency: 'JPY' }), sofa(900)],
    ['wanted 900 EUR'],
  ],
  [
    'a Wanted alternative of a purchase',
    [sofa(700, 'purchased'), sofa(900)],
    ['purchased 700 EUR'],
  ],
  ['a wish paused for 30 days', [{ price: 5, status: 'paused', decisionDate: '2027-03-31' }], []],
  [
    'an alternative that was let go while another waits',
    [sofa(700, 'paused', { decisionDate: '2027-09-01' }), sofa(900, 'paused')],
    [],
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
  expect(sums(makeWishes(fields))).toEqual(expected);
});

test('a filter chooses among the alternatives that it leaves, and a hidden purchase still saves nothing', () => {
  const open = makeWishes([sofa(700), sofa(900, 'considering')]);
  expect(sums(open, open.slice(0, 1))).toEqual(['wanted 700 EUR']);
  expect(sums(open, open.slice(1))).toEqual(['considering 900 EUR']);
  const settled = makeWishes([sofa(700, 'paused'), sofa(900, 'purchased')]);
  expect(sums(settled, settled.slice(0, 1))).toEqual([]);
});

test('a selection sums every status, with alternatives once', () => {
  const wishes = makeWishes([sofa(700), sofa(900, 'paused'), { price: 5, status: 'purchased' }]);
  expect(sumSelection(wishes, TODAY)).toEqual([{ amount: 705, currency: 'EUR' }]);
});

test('currencies are mixed also where a total leaves one out', () => {
  const yen = { currency: 'JPY' };
  expect(hasMixedCurrencies(makeWishes([sofa(90_000, 'paused', yen), sofa(900)]))).toBe(true);
  expect(hasMixedCurrencies(makeWishes([sofa(null, 'paused', yen), sofa(900)]))).toBe(false);
});

test('a sum takes each wish at what its cell and the budget say it costs', () => {
  const amount = fc.nat(1e9).map((cents) => cents / 100);
  const currency = fc.constantFrom('EUR', 'USD');
  const anyWish = fc.record({
    status: fc.constantFrom(...STATUSES),
    price: fc.option(amount),
    currency,
    quantity: fc.integer({ min: 1, max: 999 }),
    paid: fc.option(fc.record({ amount, currency })),
  });
  fc.assert(
    fc.property(anyWish, (wish) => {
      const cost = wishCost(wish, 'all');
      expect(sumCents([wish])).toEqual(
        cost ? { [cost.currency]: Math.round(cost.amount * 100) } : {}
      );
    }),
    { seed: 30 }
  );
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
      const wishes = makeWishes(fields);
      expect(sums([...wishes].reverse()).sort()).toEqual(sums(wishes).sort());
    }),
    { seed: 21, numRuns: 300 }
  );
});

test('the All tab, the status tabs, the budget bar and What fits count the same alternative', () => {
  const anyWish = fc.record({
    status: fc.constantFrom('wanted', 'wanted', 'considering', ...STATUSES),
    price: fc.integer({ min: 1, max: 900 }),
    priceComfort: fc.option(fc.integer({ min: 1, max: 900 })),
    currency: fc.constantFrom('EUR', 'EUR', 'JPY'),
    priority: fc.constantFrom(1, 2, 3),
    decisionDate: fc.constantFrom(null, TODAY, '2027-04-01'),
    alternativeGroup: fc.constantFrom(null, 'a', 'b', 'c', 'd'),
  });
  const ids = (wishes) => wishes.map(({ id }) => id).sort();
  const rank = ({ status }) => ['purchased', 'wanted', 'considering', 'paused'].indexOf(status);
  const query = { search: '', filters: NO_FILTERS, today: TODAY, histories: new Map() };
  const listId = sampleList(0).id;
  fc.assert(
    fc.property(
      fc.array(anyWish, { maxLength: 16, size: 'max' }),
      fc.nat(3000),
      (fields, amount) => {
        const wishes = makeWishes(fields);
        const bestFirst = [...wishes]
          .reverse()
          .sort((a, b) => rank(a) - rank(b) || wishScore(b, TODAY) - wishScore(a, TODAY));
        const expected = wishes.filter(
          (wish) =>
            wish.alternativeGroup === null ||
            wish === bestFirst.find((other) => other.alternativeGroup === wish.alternativeGroup)
        );
        const found = findMatches(wishes, query);
        const counted = (tab) => countedInTab(found, { ...query, tab }, wishes);
        const totals = (tab) => getTabTotals(found, { ...query, tab }, wishes);
        for (const status of ['wanted', 'considering']) {
          expect(ids(counted('all')[status])).toEqual(
            ids(expected.filter((wish) => wish.status === status))
          );
        }
        for (const status of STATUSES) {
          expect(counted(status)[status]).toEqual(counted('all')[status]);
          expect(totals(status)[status]).toEqual(totals('all')[status]);
        }

        const inEuros = ({ currency }) => currency === 'EUR';
        const spending = calculateSpending(listId, { amount, currency: 'EUR' }, wishes, TODAY);
        const { fitting, beyond } = fitToBudget(spending, TODAY);
        expect(ids([...fitting, ...beyond])).toEqual(ids(counted('all').wanted.filter(inEuros)));
        expect(spending.wanted).toBe(totals('all').wanted.find(inEuros)?.amount ?? 0);
      }
    ),
    { seed: 30, numRuns: 400 }
  );
});
