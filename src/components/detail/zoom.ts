// The gestures call the worklets here on the UI thread.

/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** A picture's scale, and how far it is moved from the middle. */
export interface Zoom extends Point {
  scale: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The size of a picture that is shown whole in its frame. `ratio` is its width over its height. */
export function fittedSize(frame: Frame, ratio: number): Frame {
  const width = Math.min(frame.width, frame.height * ratio);
  return { width, height: width / ratio };
}

/** Moves the picture, but only as far as it overhangs its frame. */
export function movedBy({ scale, x, y }: Zoom, by: Point, frame: Frame, picture: Frame): Zoom {
  'worklet';
  const reachX = Math.max(0, picture.width * scale - frame.width) / 2;
  const reachY = Math.max(0, picture.height * scale - frame.height) / 2;
  return { scale, x: clamp(x + by.x, -reachX, reachX), y: clamp(y + by.y, -reachY, reachY) };
}

/** Scales the picture, keeping the spot under `focus` in place. */
export function scaledBy(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Frame,
  picture: Frame
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return movedBy({ ...zoom, scale }, by, frame, picture);
}
