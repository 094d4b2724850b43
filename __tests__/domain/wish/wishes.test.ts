import fc from 'fast-check';
import type { Wish } from '@/domain/types';
import { newestFirst, withWishes } from '@/domain/wish/wishes';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { sampleId, sampleWish } from '../../../scripts/samples/records';

const wish = fc
  .tuple(fc.nat(200), fc.nat(5), fc.string())
  .map(([id, age, name]) => sampleWish(age, { id: sampleId(id), name }));
const wishes = fc.uniqueArray(wish, { selector: ({ id }) => id, maxLength: 120, size: 'max' });

test('putting and removing wishes equals building the array afresh', async () => {
  await fc.assert(
    fc.asyncProperty(wishes, wishes, fc.array(fc.nat(200)), async (held, put, removed) => {
      const changes = new Map<string, Wish | null>(put.map((one) => [one.id, one]));
      for (const number of removed) changes.set(sampleId(number), null);
      const wishById = new Map(held.map((one) => [one.id, one]));
      const expected = [...held.filter(({ id }) => !changes.has(id)), ...changes.values()];

      expect(
        await runInSlices(withWishes({ wishes: newestFirst(held), wishById }, changes))
      ).toEqual(newestFirst(expected.filter((one) => one !== null)));
    }),
    { seed: 20270301 }
  );
});
