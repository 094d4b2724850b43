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
export const MOST_ZOOM = 5;

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** A picture that is shown whole in its frame. `ratio` is its width over its height. */
export function fittedSize(frame: Frame, ratio: number): Frame {
  const width = Math.min(frame.width, frame.height * ratio);
  return { width, height: width / ratio };
}

/** Moved so far as the picture overhangs its frame, and no further. */
export function movedBy({ scale, x, y }: Zoom, by: Point, frame: Frame, picture: Frame): Zoom {
  const reachX = Math.max(0, picture.width * scale - frame.width) / 2;
  const reachY = Math.max(0, picture.height * scale - frame.height) / 2;
  return { scale, x: within(x + by.x, -reachX, reachX), y: within(y + by.y, -reachY, reachY) };
}

/** Scaled by a factor, with the spot under `focus` staying there. */
export function scaledBy(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Frame,
  picture: Frame
): Zoom {
  const scale = within(zoom.scale * factor, 1, MOST_ZOOM);
  const growth = scale / zoom.scale - 1;
  const by = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return movedBy({ ...zoom, scale }, by, frame, picture);
}
