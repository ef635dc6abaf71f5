import type { TextBox } from '../ocr/text-box';

/** The boxes of one printed line, from left to right. */
export interface Row {
  boxes: TextBox[];
  /** Their texts, with two spaces where one box ends and the next begins. */
  text: string;
}

/** A box must be this many times wider than tall to show a reliable slope. */
const LONG_BOX = 3;
/** In line heights: how far a box may sit off a row and still belong to it. */
const ROW_TOLERANCE = 0.62;

const left = (box: TextBox): number => box.x - box.width / 2;
const right = (box: TextBox): number => box.x + box.width / 2;

/** Paper curls, so the slope at a point is that of the long boxes near it. */
function slopeAt(guides: TextBox[], x: number, y: number): number {
  let total = 0;
  let weights = 0;
  for (const guide of guides) {
    const distance = Math.hypot((guide.x - x) / 4, guide.y - y) / guide.height;
    const weight = (guide.width / guide.height) ** 2 / (2 + distance) ** 3;
    total += guide.slope * weight;
    weights += weight;
  }
  return weights > 0 ? total / weights : 0;
}

/**
 * Groups the boxes into printed lines, from the top of the page down. `lift`
 * supposes that the right edge sits that many line heights higher than it seems.
 */
export function groupRows(boxes: TextBox[], lift = 0): Row[] {
  const span = Math.max(...boxes.map(right)) - Math.min(...boxes.map(left));
  const guides = boxes.filter((box) => box.width > LONG_BOX * box.height);
  const heightAt = (box: TextBox, x: number): number =>
    box.y +
    (slopeAt(guides, (box.x + x) / 2, box.y) -
      (lift * box.height) / (span * 0.7)) *
      (x - box.x);
  const overlap = (a: TextBox, b: TextBox): boolean =>
    Math.min(right(a), right(b)) - Math.max(left(a), left(b)) >
    Math.min(a.height, b.height, a.width * 0.6, b.width * 0.6);
  const offset = (a: TextBox, b: TextBox): number =>
    Math.abs(heightAt(a, b.x) - b.y) / ((a.height + b.height) / 2);

  const links = boxes
    .flatMap((a) =>
      boxes
        .filter(
          (b) => a.x < b.x && Math.abs(a.y - b.y) < b.x - a.x && !overlap(a, b),
        )
        .map((b) => ({ a, b, offset: offset(a, b) })),
    )
    .filter((link) => link.offset < ROW_TOLERANCE)
    .sort((one, other) => one.offset - other.offset);

  // The surest links come first, and no row may hold one box above another.
  const rowOf = new Map(boxes.map((box) => [box, [box]]));
  for (const { a, b } of links) {
    const [first = [], second = []] = [rowOf.get(a), rowOf.get(b)];
    if (first === second) continue;
    if (first.some((one) => second.some((other) => overlap(one, other))))
      continue;
    first.push(...second);
    for (const box of second) rowOf.set(box, first);
  }

  const middle = boxes.reduce((total, box) => total + box.x, 0) / boxes.length;
  return [...new Set(rowOf.values())]
    .map((row) => ({
      row: row.sort((a, b) => a.x - b.x),
      y:
        row.reduce((total, box) => total + heightAt(box, middle), 0) /
        row.length,
    }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => ({
      boxes: row,
      text: row.map((box) => box.text).join('  '),
    }));
}
