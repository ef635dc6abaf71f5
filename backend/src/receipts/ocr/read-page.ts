import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import {
  areaAround,
  measure,
  tiltOf,
  turnPoint,
  type Corners,
} from './geometry';
import type { Models } from './models';
import type { Reading, TextBox } from './text-box';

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
/** In degrees. Past it, the detector breaks lines into words and misses prices. */
const MOST_TILT = 8;

interface Page {
  picture: Image;
  lines: Corners[];
  /** What has been read already, while finding which way is up. */
  readings: Map<Corners, Reading>;
}

async function toImage(picture: Sharp): Promise<Image> {
  const { data, info } = await picture
    .raw()
    .toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

function turned(
  { data, width, height }: Image,
  degrees: number,
): Promise<Image> {
  const picture = sharp(data, { raw: { width, height, channels: 3 } });
  return toImage(picture.rotate(degrees, { background: 'grey' }));
}

function decodePhoto(photo: Uint8Array): Promise<Image> {
  return toImage(
    sharp(photo)
      .autoOrient()
      .resize(LIMITS.photoEdge, LIMITS.photoEdge, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );
}

async function findLines(models: Models, picture: Image): Promise<Page> {
  const boxes = await models.detect(picture);
  const lines = boxes.flatMap(({ points }) => (points ? [points] : []));
  return { picture, lines, readings: new Map() };
}

/** Levels text that is tilted or sideways, and closes in on text that is far away. */
async function straighten(models: Models, page: Page): Promise<Page> {
  const { picture, lines } = page;
  const tilt = tiltOf(lines);
  const turn = Math.abs(tilt) > MOST_TILT ? -Math.round(tilt) : 0;
  const level = turn ? await turned(picture, turn) : picture;
  const area = areaAround(
    lines.flat().map((corner) => turnPoint(corner, turn, picture, level)),
    level,
  );
  const isSmall =
    area.width * area.height < SMALL_SHARE * level.width * level.height;
  return turn || isSmall ? findLines(models, level.crop(area)) : page;
}

/** A line's picture. The library lays a tall box on its side; a lone `1` must stand. */
function cutOut({ picture }: Page, corners: Corners): Image {
  const { width, height } = measure(corners);
  const line = picture.cropRotated(corners);
  return height > width && line.width > line.height
    ? line.rotateClockwise()
    : line;
}

/** Upside down, the longest lines read better when they are turned over. */
async function isUpsideDown(models: Models, page: Page): Promise<boolean> {
  const longest = page.lines
    .toSorted((a, b) => measure(b).width - measure(a).width)
    .slice(0, SAMPLE_LINES);
  let lead = 0;
  for (const [index, corners] of longest.entries()) {
    const sample = cutOut(page, corners);
    const upright = await models.recognise(sample);
    page.readings.set(corners, upright);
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
async function readLine(
  models: Models,
  page: Page,
  corners: Corners,
): Promise<Reading> {
  const line = cutOut(page, corners);
  const first = page.readings.get(corners) ?? (await models.recognise(line));
  const crowded = (first.text.length * line.height) / line.width > CROWDED;
  const hasPrice = /\d\d\D{0,4}$/.test(first.text);
  if (!hasPrice || (!crowded && first.confidence > SURE)) return first;
  const second = await models.recognise(line, STRETCH);
  const [best, other] =
    legibility(second) > legibility(first) ? [second, first] : [first, second];
  return { ...best, alternatives: [...best.alternatives, other.text] };
}

/** Reads every run of text in a photo, at whatever angle it was taken. */
export async function readPage(
  models: Models,
  photo: Uint8Array,
): Promise<TextBox[]> {
  let page = await findLines(models, await decodePhoto(photo));
  if (page.lines.length === 0) return [];
  page = await straighten(models, page);
  if (await isUpsideDown(models, page))
    page = await findLines(models, page.picture.rotate180());

  const boxes: TextBox[] = [];
  for (const corners of page.lines) {
    const reading = await readLine(models, page, corners);
    if (reading.text) boxes.push({ ...reading, ...measure(corners) });
  }
  return boxes;
}
