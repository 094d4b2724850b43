import fc from 'fast-check';
import { orderKeyBeside, getOrderKey } from '@/domain/browse/myOrder';
import { indexWishes } from '@/domain/browse/keys';
import { sortEntries } from '@/domain/browse/sort';
import { newestFirst } from '@/domain/wish/wishes';
import { sampleWish } from '../../scripts/samples/records';

const inMyOrder = (wishes) =>
  [...wishes].sort((a, b) => (getOrderKey(a) < getOrderKey(b) ? -1 : 1));

/** Moves the wish in place, as its stored record would change. */
function move(wishes, moved, side, other) {
  moved.orderKey = orderKeyBeside(getOrderKey(other), side, wishes.map(getOrderKey));
}

/** Added five at a time, in one millisecond. */
const added = (count) =>
  Array.from({ length: count }, (_, at) =>
    sampleWish(at, { createdAt: sampleWish(Math.floor(at / 5)).createdAt })
  );

test('until a wish is moved, the order is Newest', () => {
  expect(inMyOrder(added(23))).toEqual(newestFirst(added(23)));
});

test('any moves, additions and deletions give the order of a plain list', () => {
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom('above', 'above', 'below', 'below', 'add', 'delete'),
      fc.nat(),
      fc.nat(3)
    ),
    { maxLength: 120, size: 'max' }
  );
  fc.assert(
    fc.property(steps, (all) => {
      const plain = [...newestFirst(added(8))];
      for (const [at, [step, which, where]] of all.entries()) {
        if (step === 'add' || plain.length < 2) plain.unshift(sampleWish(100 + at));
        else {
          const [moved] = plain.splice(which % plain.length, 1);
          if (step === 'delete') continue;
          const other = where % plain.length;
          move([...plain, moved], moved, step, plain[other]);
          plain.splice(other + Number(step === 'below'), 0, moved);
        }
        expect(inMyOrder(plain).map(({ id }) => id)).toEqual(plain.map(({ id }) => id));
        const entries = indexWishes(plain.map((wish) => ({ ...wish })));
        const { ranked } = sortEntries(entries, { sort: 'myOrder', reversed: false }, 0);
        expect(ranked.map(({ id }) => id)).toEqual(plain.map(({ id }) => id));
        expect(new Set(plain.map(getOrderKey)).size).toBe(plain.length);
      }
    }),
    { seed: 20, numRuns: 60 }
  );
});

test.each([
  ['the top', 'above', 0, 0],
  ['right above the second', 'above', 1, 1],
  ['right below the first', 'below', 0, 1],
])('5,000 moves to %s all land there, and stored keys stay short', (_spot, side, other, lands) => {
  let wishes = inMyOrder(added(5));
  for (let turn = 0; turn < 5000; turn += 1) {
    const moved = wishes[4];
    move(wishes, moved, side, wishes[other]);
    wishes = inMyOrder(wishes);
    if (wishes[lands] !== moved) throw new Error(`Move ${turn} missed`);
  }
  expect(Math.max(...wishes.map((wish) => wish.orderKey?.length ?? 0))).toBeLessThan(60);
  const fresh = sampleWish(1);
  expect(inMyOrder([...wishes, fresh])[0]).toBe(fresh);
});

test('moves that always split the last gap still land there', () => {
  const orderKeys = inMyOrder(added(2)).map(getOrderKey);
  for (let turn = 0; turn < 1000; turn += 1) {
    const orderKey = orderKeyBeside(orderKeys[0], 'below', orderKeys);
    expect(orderKeys[0] < orderKey && orderKey < orderKeys[1]).toBe(true);
    orderKeys[turn % 2] = orderKey;
  }
  expect(orderKeys[0].length).toBeLessThan(700);
});

test('a key that the app could not have written counts as none', () => {
  for (const orderKey of ['', 'top', `${getOrderKey(sampleWish(9))}0000`])
    expect(getOrderKey(sampleWish(0, { orderKey }))).toBe(getOrderKey(sampleWish(0)));
});

test.each(['above', 'below'])('a wish lands %s one of two whose stored keys are equal', (side) => {
  const wishes = inMyOrder(added(5));
  const [a, b, c, d, e] = wishes;
  move(wishes, e, 'above', a);
  // As when E is deleted before this move, and restored from a backup after it.
  move([a, b, c, d], d, 'above', a);
  expect(d.orderKey).toBe(e.orderKey);
  expect(inMyOrder(wishes)).toEqual([d, e, a, b, c]);

  move(wishes, c, side, side === 'above' ? e : d);
  expect(inMyOrder(wishes)).toEqual([d, c, e, a, b]);
});
