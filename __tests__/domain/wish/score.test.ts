import fc from 'fast-check';
import { addDays } from '@/domain/dates/dates';
import { scoreParts, wishScore } from '@/domain/wish/score';

const TODAY = '2027-03-27';
const inDays = (days) => (days === null ? null : addDays(TODAY, days));
const plan = (fields) => ({
  priority: 2,
  price: null,
  priceComfort: null,
  decisionDate: null,
  targetDate: null,
  ...fields,
});

test.each([
  [{ priority: 3, decisionDate: TODAY, price: 50, priceComfort: 60 }, 100],
  [{}, 52],
  [{ priority: 3, decisionDate: inDays(-400) }, 85],
  [{ priority: 3, decisionDate: inDays(90) }, 55],
  [{ priority: 3, decisionDate: inDays(60), targetDate: inDays(30) }, 75],
  [{ priority: 3, price: 150, priceComfort: 100 }, 65],
  [{ priority: 3, price: 500, priceComfort: 100 }, 50],
  [{ priority: 3, price: 0, priceComfort: 0 }, 80],
  [{ priority: 3, price: 1, priceComfort: 0 }, 50],
])('%j scores %d', (fields, score) => {
  expect(wishScore(plan(fields), TODAY)).toBe(score);
});

/** The spec's formula in exact fractions, rounded half up. */
function exactScore(priority, days, priceCents, comfortCents) {
  const [p, c] = [BigInt(priceCents), BigInt(comfortCents)];
  const time = days === null ? 30 : Math.max(0, Math.min(90, 90 - days));
  const priceShare = p <= c ? c : p >= 2n * c ? 0n : 2n * c - p;
  const total = BigInt(40 * priority + time) * c + 90n * priceShare;
  return Number((2n * total + 3n * c) / (6n * c));
}

test('the score is the exact total rounded once, and its parts add up to it', () => {
  const cents = fc.oneof(fc.integer({ min: 1, max: 240 }), fc.integer({ min: 1, max: 1e9 }));
  const days = fc.option(fc.integer({ min: -5, max: 100 }));
  fc.assert(
    fc.property(fc.constantFrom(1, 2, 3), days, cents, cents, (priority, due, price, comfort) => {
      const wish = plan({
        priority,
        decisionDate: inDays(due),
        price: price / 100,
        priceComfort: comfort / 100,
      });
      const score = wishScore(wish, TODAY);
      const parts = scoreParts(wish, TODAY);
      expect(score).toBe(exactScore(priority, due, price, comfort));
      expect(parts.priority + parts.time + parts.price).toBe(score);
      expect(parts.priority).toBe([13, 27, 40][priority - 1]);
      expect(Math.min(parts.time, parts.price)).toBeGreaterThanOrEqual(0);
      expect(Math.max(parts.time, parts.price)).toBeLessThanOrEqual(30);
    }),
    { seed: 3, numRuns: 3000 }
  );
});

test('Low priority shows 13 on every day before a decision', () => {
  const wish = plan({ priority: 1, price: 50, priceComfort: 60, decisionDate: inDays(3) });
  expect([0, 1, 2, 3].map((days) => scoreParts(wish, inDays(days)))).toEqual([
    { priority: 13, time: 29, price: 30 },
    { priority: 13, time: 30, price: 30 },
    { priority: 13, time: 30, price: 30 },
    { priority: 13, time: 30, price: 30 },
  ]);
});
