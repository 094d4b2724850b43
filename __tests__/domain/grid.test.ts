import fc from 'fast-check';
import { columnOf, heightOf, indexAt, indexesBetween, topOf } from '@/domain/browse/grid';

const grids = fc
  .record({
    count: fc.nat(40),
    columns: fc.integer({ min: 1, max: 4 }),
    cellHeight: fc.integer({ min: 50, max: 300 }),
    gap: fc.constantFrom(0, 16),
    dividerAt: fc.integer({ min: -1, max: 40 }),
    dividerHeight: fc.constant(68),
  })
  .map((grid) => (grid.dividerAt < grid.count ? grid : { ...grid, dividerAt: -1 }));

/** Lays the cells out one after another, as text is set. */
function flow({ count, columns, cellHeight, gap, dividerAt, dividerHeight }) {
  const boxes = [];
  for (let at = 0; at < count; at += 1) {
    const last = boxes.at(-1);
    const follows = last && at !== dividerAt && at - 1 !== dividerAt && last.column + 1 < columns;
    const top = follows ? last.top : (last?.bottom ?? 0);
    const bottom = top + (at === dividerAt ? dividerHeight : cellHeight + gap);
    boxes.push({ at, top, bottom, column: follows ? last.column + 1 : 0 });
  }
  return boxes;
}

test('every place worked out equals that of a plain layout', () => {
  const heights = fc.integer({ min: -300, max: 6000 });
  fc.assert(
    fc.property(grids, heights, fc.integer({ min: 1, max: 900 }), (grid, y, depth) => {
      const boxes = flow(grid);
      expect(heightOf(grid)).toBe(boxes.at(-1)?.bottom ?? 0);
      for (const { at, top, column } of boxes) {
        expect(topOf(grid, at)).toBe(top);
        if (at !== grid.dividerAt) expect(columnOf(grid, at)).toBe(column);
      }
      expect(indexAt(grid, y)).toBe(boxes.find(({ bottom }) => bottom > y)?.at ?? grid.count);
      expect(indexesBetween(grid, y, y + depth)).toEqual(
        boxes.filter(({ top, bottom }) => bottom > y && top < y + depth).map(({ at }) => at)
      );
    }),
    { seed: 12, numRuns: 400 }
  );
});
