import fc from 'fast-check';
import {
  describeFit,
  describeSpending,
  describeUncounted,
  fitOf,
  spendingOf,
} from '@/domain/budget';
import { addDays } from '@/domain/dates';
import { wishScore } from '@/domain/score';
import { STATUSES, type Wish } from '@/domain/types';
import { sampleList, sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-03-01';
const [ROOM, OTHER] = [sampleList(0).id, sampleList(1).id];

function plan(amount: number, fields: Partial<Wish>[], locale = 'en-US') {
  const wishes = fields.map((one, at) => sampleWish(at, one));
  const spending = spendingOf(ROOM, { amount, currency: 'EUR' }, wishes);
  const fit = fitOf(ROOM, spending, wishes, TODAY);
  const words = [
    ...describeSpending(spending, locale),
    describeFit(fit, spending, locale),
    describeUncounted(fit.uncounted, locale),
  ];
  return { wishes, spending, fit, words };
}

const bought = (price: number | null, more: Partial<Wish> = {}): Partial<Wish> => ({
  status: 'purchased',
  price,
  ...more,
});

test('a wish that is too dear is passed over, and cheaper ones below it still fit', () => {
  const { fit, words } = plan(1200, [
    { name: 'Desk', price: 449, priority: 3 },
    { name: 'Sofa', price: 900, priority: 2 },
    ...[320, 180, 129, 62].map((price) => ({ price, priority: 1 as const })),
  ]);
  expect(fit.beyond.map(({ name }) => name)).toEqual(['Sofa']);
  expect(words).toEqual(['0 EUR spent', '1,200 EUR left', 'These 5 fit: 1,140 of 1,200 EUR', null]);
});

test.each<[number, Partial<Wish>[], (string | null)[]]>([
  [
    1200,
    [bought(449, { amountPaid: 379.5 }), { price: 820.5 }, { price: null }, bought(null)],
    [
      '379.50 EUR spent',
      '820.50 EUR left',
      'This one fits: 820.50 of 820.50 EUR left',
      'Not counted: 2 with no price.',
    ],
  ],
  [
    100,
    [bought(140), { price: 0 }, bought(5, { currency: 'USD' })],
    [
      '140 EUR spent',
      '40 EUR over',
      'Nothing is left to spend',
      'Not counted: 1 in another currency.',
    ],
  ],
  [100, [{ price: 101 }], ['0 EUR spent', '100 EUR left', 'No Wanted wish fits in 100 EUR', null]],
  [
    0.3,
    [{ price: 0.1 }, { price: 0.2 }],
    ['0 EUR spent', '0.30 EUR left', 'These 2 fit: 0.30 of 0.30 EUR', null],
  ],
  [
    100,
    [{ price: 5, status: 'considering' }, bought(0), bought(9, { wishlistId: OTHER })],
    ['0 EUR spent', '100 EUR left', 'No Wanted wish to count yet', null],
  ],
])('a budget of %d with %j', (amount, fields, words) => {
  expect(plan(amount, fields).words).toEqual(words);
});

test('sums are written as the device writes them', () => {
  expect(plan(1200, [{ price: 1139.9 }], 'de-DE').words[2]).toBe(
    'This one fits: 1.139,90 of 1.200 EUR'
  );
});

describe('for any wishes', () => {
  const amount = (max: number) => fc.integer({ min: 0, max }).map((cents) => cents / 100);
  const anyWishes = fc.array(
    fc.record({
      wishlistId: fc.constantFrom(ROOM, ROOM, ROOM, OTHER),
      status: fc.constantFrom('wanted', 'wanted', ...STATUSES),
      currency: fc.constantFrom('EUR', 'EUR', 'EUR', 'USD'),
      price: fc.option(amount(30_000)),
      amountPaid: fc.option(amount(30_000), { freq: 2 }),
      priceComfort: fc.option(amount(30_000)),
      priority: fc.constantFrom(1, 2, 3),
      decisionDate: fc.option(fc.integer({ min: -5, max: 99 }).map((n) => addDays(TODAY, n))),
    }),
    { maxLength: 30, size: 'max' }
  );
  const holds = (check: (made: ReturnType<typeof plan>, budget: number) => void): void =>
    fc.assert(
      fc.property(amount(200_000), anyWishes, (budget, fields) =>
        check(plan(budget, fields), budget)
      ),
      { seed: 13, numRuns: 400 }
    );
  const cents = (value: number): number => Math.round(value * 100);
  const inRoom = (wishes: Wish[], status: string): Wish[] =>
    wishes.filter((wish) => wish.wishlistId === ROOM && wish.status === status);

  test('spent is what was paid in the list and its currency, and left is the rest', () =>
    holds(({ wishes, spending }, budget) => {
      const paid = inRoom(wishes, 'purchased')
        .filter(({ currency }) => currency === 'EUR')
        .reduce((sum, wish) => sum + cents(wish.amountPaid ?? wish.price ?? 0), 0);
      expect([spending.spent, spending.left]).toEqual([paid / 100, (cents(budget) - paid) / 100]);
    }));

  test('going down by score, a Wanted wish is in budget exactly when it still fits', () =>
    holds(({ wishes, spending, fit }) => {
      let left = cents(spending.left);
      const expected = inRoom(wishes, 'wanted')
        .filter(({ price, currency }) => price !== null && currency === 'EUR')
        .reverse()
        .sort((a, b) => wishScore(b, TODAY) - wishScore(a, TODAY))
        .filter(({ price }) => cents(price) <= left && ((left -= cents(price)), true));
      expect(fit.fitting).toEqual(expected);
      expect(cents(fit.total)).toBe(cents(spending.left) - left);
      expect(fit.beyond.filter(({ price }) => cents(price) <= left)).toEqual([]);
    }));

  test('every Wanted wish and purchase is counted, or is said not to be', () =>
    holds(({ wishes, fit: { fitting, beyond, uncounted } }) => {
      const purchases = inRoom(wishes, 'purchased');
      const counted = purchases.filter(
        (wish) => wish.currency === 'EUR' && (wish.amountPaid ?? wish.price) !== null
      );
      expect(
        counted.length +
          fitting.length +
          beyond.length +
          uncounted.noPrice +
          uncounted.otherCurrency
      ).toBe(purchases.length + inRoom(wishes, 'wanted').length);
    }));

  test('buying a wish that is in budget at its price leaves the others in budget', () =>
    holds(({ wishes, fit }, budget) => {
      const [chosen, ...others] = [...fit.fitting].reverse();
      const after = wishes.map((wish) =>
        wish === chosen ? { ...wish, ...bought(wish.price, { amountPaid: null }) } : wish
      );
      expect(plan(budget, after).fit.fitting).toEqual(others.reverse());
    }));
});
