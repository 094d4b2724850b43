import fc from 'fast-check';
import { fitToBudget, calculateSpending } from '@/domain/planning/budget';
import {
  describeFit,
  describeUncountedPurchases,
  describeSpending,
  describeUncounted,
} from '@/domain/planning/budgetText';
import { countedByStatus } from '@/domain/planning/totals';
import { addDays } from '@/domain/dates/dates';
import { wishScore } from '@/domain/wish/score';
import { newestFirst } from '@/domain/wish/wishes';
import { STATUSES, type Wish } from '@/domain/types';
import { sampleList, sampleWish } from '../../../scripts/samples/records';

const TODAY = '2027-03-01';
const [ROOM, OTHER] = [sampleList(0).id, sampleList(1).id];

function plan(amount: number, fields: Partial<Wish>[], locale = 'en-US') {
  const wishes = fields.map((one, at) => sampleWish(at, one));
  const spending = calculateSpending(ROOM, { amount, currency: 'EUR' }, newestFirst(wishes), TODAY);
  const fit = fitToBudget(spending, TODAY);
  const { spent, left } = describeSpending(spending, locale);
  const words = [
    spent,
    left,
    describeFit(fit, spending, locale),
    describeUncounted(fit.uncounted, locale),
  ];
  return { wishes, spending, fit, words };
}

const eur = (amount: number) => ({ amount, currency: 'EUR' });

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
  expect(words).toEqual([
    '0 EUR spent',
    '1,200 EUR left',
    'These 5 fit, and take 1,140 of the 1,200 EUR',
    null,
  ]);
});

test.each<[number, Partial<Wish>[], (string | null)[]]>([
  [
    1200,
    [bought(449, { paid: eur(379.5) }), { price: 820.5 }, { price: null }, bought(null)],
    [
      '379.50 EUR spent',
      '820.50 EUR left',
      'This one fits, and takes 820.50 of the 820.50 EUR left',
      'Not counted: 2 with no amount.',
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
    ['0 EUR spent', '0.30 EUR left', 'These 2 fit, and take 0.30 of the 0.30 EUR', null],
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
    'This one fits, and takes 1.139,90 of the 1.200 EUR'
  );
});

test('a wish fits only with all of its quantity', () => {
  const chairs = [{ price: 59, quantity: 6 }];
  expect(plan(354, chairs).words[2]).toBe('This one fits, and takes 354 of the 354 EUR');
  expect(plan(353.99, chairs).fit.fitting).toEqual([]);
});

test('of alternatives, only the one that counts can be in budget, and none once one is bought', () => {
  const sofas: Partial<Wish>[] = [
    { name: 'Velvet', price: 1400, priority: 3, alternativeGroup: 'sofa' },
    { name: 'Linen', price: 500, priority: 2, alternativeGroup: 'sofa' },
    { name: 'Cord', price: 400, priority: 1, alternativeGroup: 'sofa' },
  ];
  const names = ({ fit }) =>
    [fit.fitting, fit.outranked, fit.beyond].map((some) => some.map(({ name }) => name).join());
  expect(names(plan(1000, sofas))).toEqual(['', 'Cord,Linen', 'Velvet']);
  expect(names(plan(3000, sofas))).toEqual(['Velvet', 'Cord,Linen', '']);
  const inDollars = bought(5, { currency: 'USD', alternativeGroup: 'sofa' });
  expect(names(plan(1000, [...sofas, inDollars]))).toEqual(['', 'Cord,Linen,Velvet', '']);
});

test.each([
  [3000, [{ price: 4548 }], '4,548 EUR wanted', 'Buying all would go 1,548 EUR over'],
  [100, [bought(40), { price: 30, quantity: 2 }], '60 EUR wanted', null],
  [100, [bought(140), { price: 0.1 }], '0.10 EUR wanted', 'Buying all would go 40.10 EUR over'],
  [
    100,
    [bought(140), { price: 5, currency: 'USD' }, { price: 5, status: 'considering' }],
    null,
    null,
  ],
])('the bar of a budget of %d says what is wanted of %j', (amount, fields, wanted, shortfall) => {
  expect(describeSpending(plan(amount, fields).spending, 'en-US')).toMatchObject({
    wanted,
    shortfall,
  });
});

test('the bar says which purchases it leaves out', () => {
  const leftOut = (...fields) => describeUncountedPurchases(plan(1200, fields).spending, 'en-US');
  const inDollars = bought(450, { paid: { amount: 500, currency: 'USD' } });
  expect(leftOut(bought(450), { price: null })).toBeNull();
  expect(leftOut(bought(450), inDollars)).toBe('1 purchase not counted');
  expect(leftOut(bought(450, { paid: null }), inDollars)).toBe('2 purchases not counted');
});

describe('for any wishes', () => {
  const amount = (max: number) => fc.integer({ min: 0, max }).map((cents) => cents / 100);
  const anyWishes = fc.array(
    fc.record({
      wishlistId: fc.constantFrom(ROOM, ROOM, ROOM, OTHER),
      status: fc.constantFrom('wanted', 'wanted', ...STATUSES),
      currency: fc.constantFrom('EUR', 'EUR', 'EUR', 'USD'),
      price: fc.option(amount(30_000)),
      quantity: fc.constantFrom(1, 1, 2, 6),
      alternativeGroup: fc.constantFrom(null, null, 'a', 'b', 'c'),
      paid: fc.option(
        fc.record({ amount: amount(30_000), currency: fc.constantFrom('EUR', 'EUR', 'USD') })
      ),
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
  const fullCents = ({ price, quantity }: Wish): number => cents(price) * quantity;
  const inRoom = (wishes: Wish[], status: string): Wish[] =>
    wishes.filter((wish) => wish.wishlistId === ROOM && wish.status === status);

  test('spent is what was paid in the list and its currency, and left is the rest', () =>
    holds(({ wishes, spending }, budget) => {
      const paid = inRoom(wishes, 'purchased')
        .filter(({ paid }) => paid?.currency === 'EUR')
        .reduce((sum, { paid }) => sum + cents(paid.amount), 0);
      expect([spending.spent, spending.left]).toEqual([paid / 100, (cents(budget) - paid) / 100]);
    }));

  test('going down by score, a Wanted wish is in budget exactly when it still fits', () =>
    holds(({ wishes, spending, fit }) => {
      let left = cents(spending.left);
      const list = wishes.filter(({ wishlistId }) => wishlistId === ROOM);
      const counted = countedByStatus(list, list, TODAY).wanted;
      const expected = inRoom(wishes, 'wanted')
        .filter((wish) => counted.includes(wish))
        .filter(({ price, currency }) => price !== null && currency === 'EUR')
        .reverse()
        .sort((a, b) => wishScore(b, TODAY) - wishScore(a, TODAY))
        .filter((wish) => {
          if (fullCents(wish) > left) return false;
          left -= fullCents(wish);
          return true;
        });
      expect(fit.fitting).toEqual(expected);
      expect(cents(fit.total)).toBe(cents(spending.left) - left);
      expect(fit.beyond.filter((wish) => fullCents(wish) <= left)).toEqual([]);
    }));

  test('what fits never passes what is left', () =>
    holds(({ spending, fit }) => {
      const sum = fit.fitting.reduce((sum, wish) => sum + fullCents(wish), 0);
      expect(sum).toBeLessThanOrEqual(Math.max(0, cents(spending.left)));
    }));

  test('what fits never holds two alternatives, nor the alternative of a purchase', () =>
    holds(({ wishes, fit }) => {
      const groupsOf = (some: Wish[]) =>
        some.flatMap(({ alternativeGroup }) => alternativeGroup ?? []);
      const groups = [...groupsOf(fit.fitting), ...new Set(groupsOf(inRoom(wishes, 'purchased')))];
      expect([...new Set(groups)]).toEqual(groups);
    }));

  test('every Wanted wish and purchase is counted, or is said not to be', () =>
    holds(({ wishes, fit: { fitting, outranked, beyond, uncounted } }) => {
      const purchases = inRoom(wishes, 'purchased');
      const counted = purchases.filter(({ paid }) => paid?.currency === 'EUR');
      expect(
        counted.length +
          fitting.length +
          outranked.length +
          beyond.length +
          uncounted.noAmount +
          uncounted.otherCurrency
      ).toBe(purchases.length + inRoom(wishes, 'wanted').length);
    }));

  test('buying a wish that is in budget at its price leaves the others in budget', () =>
    holds(({ wishes, fit }, budget) => {
      const [chosen, ...others] = [...fit.fitting].reverse();
      const after = wishes.map((wish) =>
        wish === chosen
          ? { ...wish, ...bought(wish.price, { paid: eur(fullCents(wish) / 100) }) }
          : wish
      );
      expect(plan(budget, after).fit.fitting).toEqual(others.reverse());
    }));
});
