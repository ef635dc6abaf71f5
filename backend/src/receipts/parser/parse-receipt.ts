import { LIMITS } from '@coffee-cart/core/contracts/limits';
import {
  RECEIPT_LIMITS,
  type Extraction,
  type LineFigures,
} from '@coffee-cart/core/contracts/receipts';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import type { TextBox } from '../ocr/text-box';
import type { Cents } from './amounts';
import { chosenAmounts, sumsAbove } from './choices';
import { findDate, type DateHints } from './dates';
import { readEntries, type Entry } from './entries';
import { describeGoods, extendPrices, type Good } from './goods';
import { isHeading, isSummary } from './labels';
import { groupRows } from './rows';
import { expectedSums, readTotals, type Totals } from './totals';

interface Interpretation {
  goods: Good[];
  totals: Totals;
  score: number;
}

/** Curled paper lifts or drops the prices against their names, by up to half a row. */
const LIFTS = [0, -0.5, 0.5];
const LIFT_DOUBT = 0.7;
const UNIT_PRICES_DOUBT = 1;
/** The goods end at one of the first few rows that look like totals. */
const MOST_ENDINGS = 8;

/** A total whose figure is unreadable still ends the list; a column heading does not. */
function couldEndGoods({ label, amount, text }: Entry): boolean {
  return amount
    ? isSummary(label)
    : (label === 'subtotal' || label === 'total') && !isHeading(text);
}

/** Tries each place where the goods could end, and each way to make them add up. */
function* interpret(
  entries: Entry[],
  doubt: number,
): Generator<Interpretation> {
  let passed = 0;
  for (const [end, sums] of sumsAbove(entries)) {
    const entry = entries[end];
    if (entry && !couldEndGoods(entry)) continue;
    const summary = entries.slice(end);
    const expected = expectedSums(summary);
    const [plainSum = 0] = sums.keys();
    for (const sum of new Set([plainSum, ...expected.keys()])) {
      const selection = sums.get(sum);
      if (!selection) continue;
      const chosen = chosenAmounts(selection);
      const totals = readTotals(summary, sum);
      // A price with nothing beside it hints that the rows were grouped wrongly.
      const stranded = [...chosen.keys()].some(
        (index) => entries[index]?.amount?.start === 0,
      );
      const proof = expected.get(sum) ?? 0;
      const missesSubtotal = (totals.subtotal ?? sum) !== sum;
      yield {
        goods: describeGoods(entries.slice(0, end), chosen),
        totals,
        score:
          proof -
          doubt -
          selection.doubt +
          totals.support / 2 -
          passed * 0.4 +
          (chosen.size > 0 ? 2 : 0) -
          (stranded ? 1 : 0) -
          (missesSubtotal ? 0.5 : 0) +
          (proof > 0 ? Math.log2(1 + chosen.size) : 0),
      };
    }
    if (plainSum !== 0 && ++passed === MOST_ENDINGS) return;
  }
}

const money = (cents: Cents): Decimal =>
  toDecimal(exact(String(cents)).div(100));
const moneyOrNull = (cents?: Cents): Decimal | null =>
  cents === undefined ? null : money(cents);

function toLine({ description, qty, unitPrice, total }: Good): LineFigures {
  return {
    description: description.slice(0, LIMITS.nameLength),
    qty: String(qty),
    unitPrice: toDecimal(
      unitPrice === undefined
        ? exact(money(total)).div(String(qty))
        : String(unitPrice),
    ),
    lineTotal: money(total),
  };
}

/**
 * Reads a receipt from the text on its page. Words and layout only suggest
 * what each row is; the receipt's own arithmetic chooses between readings.
 */
export function parseReceipt(boxes: TextBox[], hints: DateHints): Extraction {
  const [best] = LIFTS.flatMap((lift) => {
    const entries = readEntries(groupRows(boxes, lift));
    const doubt = lift === 0 ? 0 : LIFT_DOUBT;
    return [
      ...interpret(entries, doubt),
      ...interpret(extendPrices(entries) ?? [], doubt + UNIT_PRICES_DOUBT),
    ];
  }).sort((a, b) => b.score - a.score);
  return {
    date: findDate(
      groupRows(boxes).map((row) => row.text),
      hints,
    ),
    subtotal: moneyOrNull(best?.totals.subtotal),
    tax: moneyOrNull(best?.totals.tax),
    total: moneyOrNull(best?.totals.total),
    lines: best?.goods.slice(0, RECEIPT_LIMITS.lines).map(toLine) ?? [],
  };
}
