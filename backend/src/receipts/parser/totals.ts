import type { Cents } from './amounts';
import type { Entry } from './entries';
import type { Label } from './labels';

export interface Totals {
  subtotal?: Cents;
  tax?: Cents;
  total?: Cents;
  /** How much of the receipt agrees with `total`. */
  support: number;
}

/** Enough for any till; it bounds the search on a page of figures. */
const MOST_ADJUSTMENTS = 6;
/** No tax is a larger share of the total than this. */
const MOST_TAX = 0.3;

function amountsOf(summary: Entry[], ...labels: Label[]): Cents[] {
  return summary.flatMap(({ label, amount }) =>
    amount?.cents && labels.includes(label) ? [Math.abs(amount.cents)] : [],
  );
}

interface Adjustment {
  cents: Cents;
  tax: Cents;
  rows: number;
}

/** Just above the total, a row that would pass for goods elsewhere adjusts it. */
function asAdjustment(entry: Entry): Entry {
  const { label, amount, text } = entry;
  if (label !== 'item' || !amount) return entry;
  if (amount.cents < 0) return { ...entry, label: 'discount' };
  if (/fee|charge|deposit/i.test(text)) return { ...entry, label: 'fee' };
  return text.includes('%') ? { ...entry, label: 'tax' } : entry;
}

/** Everything that tax, fees, discounts and rounding could add: any of them may be inside the prices already. */
function adjustmentsOf(summary: Entry[]): Adjustment[] {
  const signs: Partial<Record<Label, number[]>> = {
    tax: [1],
    fee: [1],
    discount: [-1],
    rounding: [1, -1],
  };
  let all: Adjustment[] = [{ cents: 0, tax: 0, rows: 0 }];
  const totalAt = summary.findIndex(({ label }) => label === 'total');
  const rows = summary
    .map((entry, index) => (index < totalAt ? asAdjustment(entry) : entry))
    .filter(({ label, amount }) => signs[label] && amount?.cents);
  for (const { label, amount } of rows.slice(0, MOST_ADJUSTMENTS)) {
    const size = Math.abs(amount?.cents ?? 0);
    const added = (signs[label] ?? []).flatMap((sign) =>
      all.map(({ cents, tax, rows }) => ({
        cents: cents + sign * size,
        tax: tax + (label === 'tax' ? size : 0),
        rows: rows + 1,
      })),
    );
    all = [...all, ...added];
  }
  return all;
}

/** What was handed over less the change, and each payment. */
function paymentsOf(summary: Entry[]): { settled: Cents[]; tendered: Cents[] } {
  const tendered = amountsOf(summary, 'tender');
  const [change] = amountsOf(summary, 'change');
  return change
    ? { settled: tendered.map((cents) => cents - change), tendered: [] }
    : { settled: [], tendered };
}

/** The sums that the goods should come to, each with how much a match proves. */
export function expectedSums(summary: Entry[]): Map<Cents, number> {
  const sums = new Map<Cents, number>();
  const expect = (cents: Cents, proof: number): void => {
    if (cents > 0 && proof > (sums.get(cents) ?? 0)) sums.set(cents, proof);
  };
  const { settled, tendered } = paymentsOf(summary);
  for (const adjustment of adjustmentsOf(summary)) {
    const stretch = Math.max(adjustment.rows - 1, 0) * 0.4;
    for (const total of amountsOf(summary, 'total'))
      expect(total - adjustment.cents, 5 - stretch);
    for (const paid of [...settled, ...tendered])
      expect(paid - adjustment.cents, 3.5 - stretch);
  }
  for (const subtotal of amountsOf(summary, 'subtotal')) expect(subtotal, 5.5);
  for (const { label, rivals } of summary) {
    if (label === 'subtotal' || label === 'total')
      rivals.forEach((cents) => expect(cents, 2));
  }
  return sums;
}

/** Chooses the amount due: the one that most of the receipt agrees on. */
export function readTotals(summary: Entry[], goods: Cents): Totals {
  const [printedSubtotal] = amountsOf(summary, 'subtotal');
  const printedTotals = amountsOf(summary, 'total');
  const { settled, tendered } = paymentsOf(summary);
  const adjustments = adjustmentsOf(summary).sort((a, b) => b.rows - a.rows);
  const bases = [goods, printedSubtotal, printedTotals[0]].filter(
    (cents): cents is Cents => Boolean(cents),
  );
  const derivation = (total: Cents): Adjustment | undefined =>
    adjustments.find(({ cents, rows }) =>
      rows > 0
        ? bases.includes(total - cents)
        : [goods, printedSubtotal].includes(total),
    );
  const beforeTax = printedSubtotal ?? goods;
  const firstTax =
    amountsOf(summary, 'tax').find((tax) => tax < beforeTax * MOST_TAX) ?? 0;
  const doubted = summary.flatMap(({ label, rivals }) =>
    label === 'total' ? rivals : [],
  );
  const everyAmount = summary.flatMap(({ amount }) =>
    amount ? [Math.abs(amount.cents)] : [],
  );

  const supportFor = (total: Cents): number => {
    const derived = derivation(total);
    const times = (amounts: Cents[]): number =>
      amounts.filter((cents) => cents === total).length;
    // A sum that is printed nowhere agrees with itself, which proves little.
    if (times([...everyAmount, ...settled, ...doubted]) === 0)
      return printedSubtotal === goods ? 2.5 : 1;
    return (
      (times(printedTotals) > 0 ? 3 : 0) +
      (times(doubted) > 0 ? 1.5 : 0) +
      (times(settled) > 0 ? 3 : 0) +
      (times(tendered) > 0 ? 1.6 : 0) +
      (derived ? 1.5 + Math.min(derived.rows, 3) * 0.6 : 0) +
      Math.min(times(everyAmount), 3) * 0.3 -
      (total < beforeTax / 2 ? 2 : 0)
    );
  };
  const candidates = [
    ...printedTotals,
    ...settled,
    ...tendered,
    ...doubted,
    ...everyAmount,
    beforeTax + firstTax,
  ];
  const [best] = candidates
    .filter((total) => total > 0)
    .map((total) => ({ total, support: supportFor(total) }))
    .sort((a, b) => b.support - a.support);
  if (!best) return { support: 0 };

  const gap = best.total - goods;
  const isTax = (cents: Cents): boolean =>
    cents > 0 && cents < best.total * MOST_TAX;
  const unreadTax =
    summary.some(({ label }) => label === 'tax') && isTax(gap)
      ? gap
      : undefined;
  const addedTax = derivation(best.total)?.tax;
  const confirmed = printedSubtotal === goods;
  return {
    ...best,
    subtotal: subtotalOf(summary, goods, best.total),
    tax:
      addedTax ||
      taxByRate(summary) ||
      (confirmed ? unreadTax : undefined) ||
      amountsOf(summary, 'tax').find(isTax) ||
      unreadTax,
  };
}

/** A table of rates gives each one's tax beside the net or gross that it is a share of. */
function taxByRate(summary: Entry[]): Cents {
  const taxes = new Map<number, Cents>();
  for (const { text, amount, rivals } of summary) {
    const rate = Number(
      /(\d\d?(?:[.,]\d+)?) ?%/.exec(text)?.[1]?.replace(',', '.'),
    );
    const figures = [amount?.cents ?? 0, ...rivals];
    const tax = figures.find((part) =>
      figures.some(
        (base) =>
          part > 1 &&
          [100, 100 + rate].some(
            (whole) => Math.abs((base * rate) / whole - part) <= 1,
          ),
      ),
    );
    if (rate > 0 && rivals.length > 0 && !taxes.get(rate))
      taxes.set(rate, tax ?? 0);
  }
  // With one rate unreadable, the rest would pass for the whole tax.
  const parts = [...taxes.values()];
  return parts.includes(0) ? 0 : parts.reduce((a, b) => a + b, 0);
}

/** A subtotal is what the lines come to. One that leaves out tax which the prices include is not. */
function subtotalOf(
  summary: Entry[],
  goods: Cents,
  total: Cents,
): Cents | undefined {
  const rows = summary.filter(({ label }) => label !== 'tender');
  const printed = rows.some(
    ({ label, amount, rivals }) =>
      (label === 'subtotal' || goods !== total) &&
      [amount?.cents, ...rivals].includes(goods),
  );
  if (printed) return goods;
  return goods === total ? undefined : amountsOf(summary, 'subtotal')[0];
}
