import { fittedSize, MAX_SCALE, movedBy, scaledBy, UNZOOMED } from '@/components/detail/zoom';

const FRAME = { width: 400, height: 800 };
const SQUARE = fittedSize(FRAME, 1);

test('the spot between the fingers stays there', () => {
  expect(scaledBy(UNZOOMED, 3, { x: 100, y: -50 }, FRAME, SQUARE)).toEqual({
    scale: 3,
    x: -200,
    y: 100,
  });
});

test('a picture moves only so far as it overhangs the screen', () => {
  const moved = movedBy({ scale: 1.5, x: 0, y: 0 }, { x: 999, y: 999 }, FRAME, SQUARE);
  expect(moved).toEqual({ scale: 1.5, x: 100, y: 0 });
});

test('zooming ends at the most, and at the whole picture in the middle', () => {
  const near = scaledBy(UNZOOMED, 99, { x: -150, y: -150 }, FRAME, SQUARE);
  expect(near.scale).toBe(MAX_SCALE);
  expect(scaledBy(near, 0, { x: 0, y: 0 }, FRAME, SQUARE)).toEqual(UNZOOMED);
});
