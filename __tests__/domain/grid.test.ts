import fc from 'fast-check';
import { cellColumn, indexAt, indexesBetween, layOut, cellTop } from '@/domain/browse/grid';

const grids = fc
  .record({
    /** Whether each row is a heading. */
    rows: fc.array(fc.constantFrom(false, false, false, true), { maxLength: 60, size: 'max' }),
    columns: fc.integer({ min: 1, max: 7 }),
    cellHeight: fc.integer({ min: 50, max: 300 }),
    gap: fc.constantFrom(0, 8, 16),
    headingHeight: fc.constant(68),
  })
  .map(({ rows, ...shape }) => ({
    rows,
    ...layOut(
      shape,
      rows.length,
      rows.flatMap((isHeading, at) => (isHeading ? at : []))
    ),
  }));

/** Lays the cells out one after another, as text is set. */
function flow({ count, columns, cellHeight, gap, rows, headingHeight }) {
  const boxes = [];
  for (let at = 0; at < count; at += 1) {
    const last = boxes.at(-1);
    const follows = last && !rows[at] && !rows[at - 1] && last.column + 1 < columns;
    const top = follows ? last.top : (last?.bottom ?? 0);
    const bottom = top + (rows[at] ? headingHeight : cellHeight + gap);
    boxes.push({ at, top, bottom, column: follows ? last.column + 1 : 0 });
  }
  return boxes;
}

test('every place worked out equals that of a plain layout', () => {
  const heights = fc.integer({ min: -300, max: 6000 });
  fc.assert(
    fc.property(grids, heights, fc.integer({ min: 1, max: 900 }), (grid, y, depth) => {
      const boxes = flow(grid);
      expect(grid.height).toBe(boxes.at(-1)?.bottom ?? 0);
      for (const { at, top, column } of boxes) {
        expect(cellTop(grid, at)).toBe(top);
        if (!grid.rows[at]) expect(cellColumn(grid, at)).toBe(column);
      }
      expect(indexAt(grid, y)).toBe(boxes.find(({ bottom }) => bottom > y)?.at ?? grid.count);
      expect(indexesBetween(grid, y, y + depth)).toEqual(
        boxes.filter(({ top, bottom }) => bottom > y && top < y + depth).map(({ at }) => at)
      );
    }),
    { seed: 12, numRuns: 400 }
  );
});
