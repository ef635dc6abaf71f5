import type { Box } from 'paddleocr';
import type { Reading, TextBox } from './text-box';

/** Clockwise from the top left. */
export type Corners = NonNullable<Box['points']>;

type Point = Corners[number];
type Size = Pick<Box, 'width' | 'height'>;

/** As a share of the page: what is kept around its text. */
const MARGIN = 0.04;

export function measure([a, b, c, d]: Corners): Omit<TextBox, keyof Reading> {
  return {
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: Math.hypot(b.x - a.x, b.y - a.y),
    height: Math.hypot(d.x - a.x, d.y - a.y),
    slope: (b.y - a.y + c.y - d.y) / Math.max(b.x - a.x + c.x - d.x, 1),
  };
}

/** How far the lines are turned clockwise, from -90 to 90 degrees. */
export function tiltOf(lines: Corners[]): number {
  // Squared as complex numbers, opposite directions agree and long edges count most.
  let [real, imaginary] = [0, 0];
  for (const [a, b, , d] of lines) {
    for (const end of [b, d]) {
      const [x, y] = [end.x - a.x, end.y - a.y];
      real += x * x - y * y;
      imaginary += 2 * x * y;
    }
  }
  return (Math.atan2(imaginary, real) * 90) / Math.PI;
}

/** Where a point lands when its page is turned clockwise onto a new one. */
export function turnPoint(
  point: Point,
  degrees: number,
  from: Size,
  to: Size,
): Point {
  const radians = (degrees * Math.PI) / 180;
  const [x, y] = [point.x - from.width / 2, point.y - from.height / 2];
  return {
    x: to.width / 2 + x * Math.cos(radians) - y * Math.sin(radians),
    y: to.height / 2 + x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** The part of the page that holds the points, with a margin. */
export function areaAround(points: Point[], page: Size): Box {
  const span = (values: number[], size: number): [number, number] => {
    const start = Math.max(0, Math.floor(Math.min(...values) - size * MARGIN));
    const end = Math.min(size, Math.ceil(Math.max(...values) + size * MARGIN));
    return [start, end - start];
  };
  const [x, width] = span(
    points.map((point) => point.x),
    page.width,
  );
  const [y, height] = span(
    points.map((point) => point.y),
    page.height,
  );
  return { x, y, width, height };
}
