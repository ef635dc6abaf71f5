import { Image, type Box } from 'paddleocr';
import sharp from 'sharp';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type { Models } from './models';
import type { Reading, TextBox } from './text-box';

type Corners = NonNullable<Box['points']>;

/** How many of the longest lines are tried both ways up. */
const SAMPLE_LINES = 9;
/** A lead of this many clear characters settles which way is up. */
const CLEAR_LEAD = 16;
/** Characters to a line height, past which doubled digits get lost. */
const CROWDED = 3;
const SURE = 0.93;
/** No line reads this well upside down. */
const CERTAIN = 0.97;
const STRETCH = 1.4;
/** Text that covers less of the photo than this is worth a closer look. */
const SMALL_SHARE = 0.4;

function measure([a, b, c, d]: Corners): Omit<TextBox, keyof Reading> {
  return {
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: Math.hypot(b.x - a.x, b.y - a.y),
    height: Math.hypot(d.x - a.x, d.y - a.y),
    slope: (b.y - a.y + c.y - d.y) / Math.max(b.x - a.x + c.x - d.x, 1),
  };
}

async function decodePhoto(photo: Uint8Array): Promise<Image> {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

async function findLines(models: Models, page: Image): Promise<Corners[]> {
  return (await models.detect(page)).flatMap(({ points }) =>
    points ? [points] : [],
  );
}

const extent = (values: number[]): number =>
  Math.max(...values) - Math.min(...values);

function isSideways(lines: Corners[]): boolean {
  const leans = lines.map(
    (corners) =>
      extent(corners.map(({ y }) => y)) - extent(corners.map(({ x }) => x)),
  );
  return leans.reduce((a, b) => a + b, 0) > 0;
}

/** The part of the page that holds text, with a margin. */
function textArea(page: Image, lines: Corners[]): Box {
  const span = (values: number[], size: number): [number, number] => {
    const start = Math.max(0, Math.floor(Math.min(...values) - size * 0.04));
    return [
      start,
      Math.min(size, Math.ceil(Math.max(...values) + size * 0.04)) - start,
    ];
  };
  const [x, width] = span(
    lines.flat().map((corner) => corner.x),
    page.width,
  );
  const [y, height] = span(
    lines.flat().map((corner) => corner.y),
    page.height,
  );
  return { x, y, width, height };
}

/** A line's picture. The library lays a tall box on its side; a lone `1` must stand. */
function cutOut(page: Image, corners: Corners): Image {
  const { width, height } = measure(corners);
  const line = page.cropRotated(corners);
  return height > width && line.width > line.height
    ? line.rotateClockwise()
    : line;
}

/** Upside down, the longest lines read better when they are turned over. */
async function isUpsideDown(
  models: Models,
  page: Image,
  lines: Corners[],
): Promise<boolean> {
  const samples = lines
    .toSorted((a, b) => measure(b).width - measure(a).width)
    .slice(0, SAMPLE_LINES)
    .map((corners) => page.cropRotated(corners));
  let lead = 0;
  for (const [index, sample] of samples.entries()) {
    const upright = await models.recognise(sample);
    lead -= legibility(upright);
    if (upright.confidence < CERTAIN)
      lead += legibility(await models.recognise(sample.rotate180()));
    if (Math.abs(lead) > CLEAR_LEAD && index > 0) break;
  }
  return lead > 0;
}

/** Rules of stars and crosses read the same either way up, so they do not count. */
function legibility({ text, confidence }: Reading): number {
  return text.replace(/[^a-wyz\d]/gi, '').length * confidence ** 4;
}

/** Narrow or faint figures run together, so they get a second look, stretched. */
async function readLine(models: Models, line: Image): Promise<Reading> {
  const first = await models.recognise(line);
  const crowded = (first.text.length * line.height) / line.width > CROWDED;
  const hasPrice = /\d\d\D{0,4}$/.test(first.text);
  if (!hasPrice || (!crowded && first.confidence > SURE)) return first;
  const second = await models.recognise(line, STRETCH);
  const [best, other] =
    legibility(second) > legibility(first) ? [second, first] : [first, second];
  return { ...best, alternatives: [...best.alternatives, other.text] };
}

/** Reads every run of text in a photo, whichever way up it was taken. */
export async function readPage(
  models: Models,
  photo: Uint8Array,
): Promise<TextBox[]> {
  let page = await decodePhoto(photo);
  let lines = await findLines(models, page);
  if (lines.length === 0) return [];

  const area = textArea(page, lines);
  const small =
    area.width * area.height < SMALL_SHARE * page.width * page.height;
  const sideways = isSideways(lines);
  if (small || sideways) {
    page = sideways ? page.crop(area).rotateClockwise() : page.crop(area);
    lines = await findLines(models, page);
  }
  if (await isUpsideDown(models, page, lines)) {
    page = page.rotate180();
    lines = await findLines(models, page);
  }

  const boxes: TextBox[] = [];
  for (const corners of lines) {
    const reading = await readLine(models, cutOut(page, corners));
    if (reading.text) boxes.push({ ...reading, ...measure(corners) });
  }
  return boxes;
}
