import fc from 'fast-check';
import { droppedFrom, getPriceHistory, withPrice } from '@/domain/prices/priceHistory';
import type { PriceHistory, Wish } from '@/domain/types';
import { sampleWish } from '../../../scripts/samples/records';

function afterChanges(first: number | null, changes: Partial<Wish>[]) {
  let wish = sampleWish(1, { price: first });
  let stored: PriceHistory | undefined;
  for (const change of changes) {
    const earlier = getPriceHistory(wish, stored);
    wish = { ...wish, ...change };
    stored = { id: wish.id, points: withPrice(earlier, wish, '2027-03-01', false) };
  }
  return { wish, stored, prices: getPriceHistory(wish, stored).map(({ price }) => price) };
}

test('a point that a stop left over in format 2 is not read', () => {
  const { stored } = afterChanges(449, [{ price: 379 }]);

  expect(getPriceHistory(sampleWish(1, { price: 449 }), stored)).toMatchObject([{ price: 449 }]);
});

test('it holds each price that differs from the one before: the first and the latest 100', () => {
  const price = fc.option(fc.nat(5));
  fc.assert(
    fc.property(price, fc.array(price, { maxLength: 250, size: 'max' }), (first, later) => {
      const priced = [first, ...later].filter((one) => one !== null);
      const all = priced.filter((one, at) => one !== priced[at - 1]);

      const { prices } = afterChanges(
        first,
        later.map((one) => ({ price: one }))
      );

      expect(prices).toEqual([...all.slice(0, 1), ...all.slice(1).slice(-100)]);
    }),
    { seed: 20270301, numRuns: 100 }
  );
});

test.each<[string, Partial<Wish>[], number | undefined]>([
  ['fell', [{ price: 379 }], 449],
  ['fell and rose', [{ price: 379 }, { price: 399 }], undefined],
  ['is lower in another currency', [{ price: 379, currency: 'GBP' }], undefined],
  ['fell and was cleared', [{ price: 379 }, { price: null }], undefined],
])('a price that %s dropped from %j', (_name, changes, expected) => {
  const { wish, stored } = afterChanges(449, changes);

  expect(droppedFrom(wish, stored)?.price).toBe(expected);
});
