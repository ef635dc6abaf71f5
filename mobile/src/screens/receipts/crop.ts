import type { CropArea, ImageSize } from '../../device/image-types';

export interface Corner {
  x: 'left' | 'right';
  y: 'top' | 'bottom';
}

/** As a share of the photo, so that the handles never cross. */
const SMALLEST = 0.15;

export const wholeOf = ({ width, height }: ImageSize): CropArea => ({
  originX: 0,
  originY: 0,
  width,
  height,
});

const within = (value: number, least: number, most: number): number =>
  Math.round(Math.min(Math.max(value, least), most));

function moveEnd(
  start: number,
  length: number,
  isStart: boolean,
  by: number,
  limit: number,
): [number, number] {
  const end = start + length;
  const least = limit * SMALLEST;
  if (!isStart) return [start, within(end + by, start + least, limit) - start];
  const moved = within(start + by, 0, end - least);
  return [moved, end - moved];
}

/** The area after one of its corners is dragged, in the photo's pixels. */
export function dragCorner(
  area: CropArea,
  corner: Corner,
  dx: number,
  dy: number,
  photo: ImageSize,
): CropArea {
  const [originX, width] = moveEnd(
    area.originX,
    area.width,
    corner.x === 'left',
    dx,
    photo.width,
  );
  const [originY, height] = moveEnd(
    area.originY,
    area.height,
    corner.y === 'top',
    dy,
    photo.height,
  );
  return { originX, originY, width, height };
}
