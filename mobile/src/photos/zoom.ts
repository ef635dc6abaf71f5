import type { ImageSize } from '../device/image-types';

/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2.5;
const MOST_SCALE = 6;

/** How far ahead a flick counts, in seconds at its last speed. */
const FLICK_SECONDS = 0.2;

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Changes the scale while the spot under `focus` stays under it. */
export function zoomAround(zoom: Zoom, focus: Point, wanted: number): Zoom {
  const scale = clamp(wanted, 1, MOST_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * growth,
    y: focus.y - (focus.y - zoom.y) * growth,
  };
}

/** Stops the photo's edges from being dragged inside the frame's. */
export function keepInFrame(
  { scale, x, y }: Zoom,
  frame: ImageSize,
  photo: ImageSize,
): Zoom {
  const fit = Math.min(frame.width / photo.width, frame.height / photo.height);
  const slack = (side: keyof ImageSize): number =>
    Math.max(0, (photo[side] * fit * scale - frame[side]) / 2);
  return {
    scale,
    x: clamp(x, -slack('width'), slack('width')),
    y: clamp(y, -slack('height'), slack('height')),
  };
}

/** Pages to move after a sideways drag: 1 is the next, -1 the one before. */
export function pagesSwiped(
  distance: number,
  speed: number,
  width: number,
): number {
  const reach = distance + speed * FLICK_SECONDS;
  return Math.abs(reach) > Math.min(width / 4, 150) ? -Math.sign(reach) : 0;
}
