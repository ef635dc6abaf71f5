import {
  findAmounts,
  findFadedAmount,
  hasSymbol,
  mendFigures,
  moneyStyleOf,
  withoutFirstDigit,
  type Amount,
  type Cents,
  type MoneyStyle,
} from './amounts';
import { inferLabels } from './inferred-labels';
import { isSummary, labelOf, type Label } from './labels';
import { hasName } from './names';
import { findProduct } from './quantities';
import type { Row } from './rows';

/** A printed row, with what it seems to say. */
export interface Entry {
  text: string;
  label: Label;
  /** The amount at the end of the row. */
  amount?: Amount;
  /** What else that amount could be: a doubtful digit, or another column. */
  rivals: Cents[];
  /** The amount is clearly printed where the other amounts are. */
  inColumn: boolean;
}

/** As a share of the text's width: how far left of the column an amount may end. */
const COLUMN_TOLERANCE = 0.16;

/** `@ 4.29` and `0.59/lb` are rates, not what a row costs. */
function isRate(text: string, { start, end }: Amount): boolean {
  return (
    /(@|\d ?[x×*]|\d ?\/|\d ?(for|at)) ?$/i.test(text.slice(0, start)) ||
    /^ {0,2}([a-z]{3} ?)?(\/|per\b|ea(ch)?\b) ?[a-z]*|^ ?(lbs?|kg)\b/i.test(
      text.slice(end),
    )
  );
}

function amountsIn(text: string, style: MoneyStyle): Amount[] {
  return findAmounts(text, style).filter((amount) => !isRate(text, amount));
}

/** Where the row ends, as if the page were straight. */
function rightEdge({ boxes }: Row, slope: number): number {
  const box = boxes.findLast(({ text }) => /\d/.test(text));
  return box ? box.x + box.width / 2 + slope * box.y : 0;
}

const quantile = (values: number[], share: number): number =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

/** Tells whether a row reaches the column where most amounts end. */
function columnTest(rows: Row[], style: MoneyStyle): (row: Row) => boolean {
  const boxes = rows.flatMap((row) => row.boxes);
  const slope = quantile(
    boxes.filter((box) => box.width > 3 * box.height).map((box) => box.slope),
    0.5,
  );
  const priced = rows.filter((row) => amountsIn(row.text, style).length > 0);
  const column = quantile(
    priced.map((row) => rightEdge(row, slope)),
    0.6,
  );
  const margin = quantile(
    boxes.map((box) => box.x - box.width / 2 + slope * box.y),
    0.1,
  );
  return (row) =>
    rightEdge(row, slope) > column - (column - margin) * COLUMN_TOLERANCE;
}

function readEntry(row: Row, style: MoneyStyle, reachesColumn: boolean): Entry {
  const text = mendFigures(row.text);
  const amounts = amountsIn(text, style);
  const printed = amounts.at(-1);
  const amount =
    printed ??
    (reachesColumn && style === 'decimal' ? findFadedAmount(text) : undefined);
  const doubted = row.boxes.flatMap((box) =>
    box.alternatives.map((other) =>
      amountsIn(mendFigures(row.text.replace(box.text, () => other)), style).at(
        -1,
      ),
    ),
  );
  const rivals = new Set(
    [...amounts, ...doubted].flatMap((rival) => (rival ? [rival.cents] : [])),
  );
  if (amount) rivals.delete(amount.cents);
  const words = text.slice(0, amount?.start);
  const label = labelOf(words);
  // With a quantity and a price, it is among the goods whatever else it says.
  const isListed =
    (label === 'fee' || label === 'tax') &&
    amount &&
    findProduct(words.replace(/[\d.,]+ ?%/g, ''), amount.cents);
  return {
    text,
    label: isListed ? 'item' : label,
    amount,
    rivals: [...rivals],
    inColumn:
      reachesColumn && printed !== undefined && text.length - printed.end < 9,
  };
}

/** Among prices with a currency symbol, one without may have it as a digit. */
function withSymbolDoubts(entries: Entry[]): Entry[] {
  const isMarked = ({ text, amount }: Entry): boolean =>
    amount !== undefined && hasSymbol(text, amount);
  const priced = entries.filter(({ inColumn }) => inColumn);
  if (priced.filter(isMarked).length < priced.length / 3) return entries;
  return entries.map((entry) =>
    entry.amount && !isMarked(entry)
      ? {
          ...entry,
          rivals: [...entry.rivals, ...withoutFirstDigit(entry.amount.cents)],
        }
      : entry,
  );
}

/** An invoice may print its totals side by side, each under its label. */
function unstack(row: Row, above: Row | undefined, style: MoneyStyle): Row[] {
  const labels = above?.boxes ?? [];
  const isStacked =
    labels.length > 1 &&
    labels.length === row.boxes.length &&
    labels.every(
      ({ text }) =>
        isSummary(labelOf(text)) && amountsIn(text, style).length === 0,
    ) &&
    row.boxes.every(({ text }) => !hasName(text));
  return isStacked
    ? row.boxes.map((box, index) => ({
        boxes: [box],
        text: `${labels[index]?.text}  ${box.text}`,
      }))
    : [row];
}

export function readEntries(rows: Row[]): Entry[] {
  const style = moneyStyleOf(rows.map((row) => row.text));
  const reachesColumn = columnTest(rows, style);
  const entries = rows.flatMap((row, index) =>
    unstack(row, rows[index - 1], style).map((part) =>
      readEntry(part, style, reachesColumn(row)),
    ),
  );
  return inferLabels(withSymbolDoubts(entries));
}
