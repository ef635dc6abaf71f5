import type { Entry } from './entries';
import { isSummary, type Label } from './labels';

/** An unnamed tax is no larger a share of the subtotal than this. */
const MOST_UNNAMED_TAX = 0.16;

const centsOf = (entry?: Entry): number => entry?.amount?.cents ?? 0;

const relabel = (
  entries: Entry[],
  which: Entry | undefined,
  label: Label,
): Entry[] =>
  entries.map((entry) => (entry === which ? { ...entry, label } : entry));

/** A large total is often printed under its label, not beside it. */
function withLabelsFromAbove(entries: Entry[]): Entry[] {
  return entries.map((entry, index) => {
    const above = entries[index - 1];
    const alone =
      entry.amount &&
      !/[a-z]{4}|\d/i.test(entry.text.slice(0, entry.amount.start));
    const labelled =
      above &&
      !above.amount &&
      isSummary(above.label) &&
      above.text.length < 24;
    return alone && labelled && entry.label === 'item'
      ? { ...entry, label: above.label }
      : entry;
  });
}

/** Where no known word marks a total, it is the row that repeats the sum of those above. */
function withUnnamedTotal(entries: Entry[]): Entry[] {
  const isTotal = ({ label, amount }: Entry): boolean =>
    amount !== undefined && (label === 'total' || label === 'subtotal');
  if (entries.some(isTotal)) return entries;
  const priced = entries.filter(({ inColumn }) => inColumn);
  let sum = 0;
  const at = priced.findIndex((entry, above) => {
    if (above > 1 && centsOf(entry) === sum) return true;
    sum += centsOf(entry);
    return false;
  });
  const taxed = sum + centsOf(priced[at + 1]);
  const isBeforeTax = priced
    .slice(at + 2)
    .some((entry) => centsOf(entry) === taxed);
  return relabel(entries, priced[at], isBeforeTax ? 'subtotal' : 'total');
}

/** Where no known word marks the tax, it is a small amount between the subtotal and the total. */
function withUnnamedTax(entries: Entry[]): Entry[] {
  const priced = entries.filter((entry) => centsOf(entry) > 0);
  if (priced.some(({ label }) => label === 'tax')) return entries;
  const tax = priced.find(
    (entry, index) =>
      entry.label === 'item' &&
      // A longer word was read well enough to be something else.
      !/[a-z]{4}|bag|fee/i.test(entry.text) &&
      priced[index - 1]?.label === 'subtotal' &&
      priced[index + 1]?.label === 'total' &&
      centsOf(entry) < centsOf(priced[index - 1]) * MOST_UNNAMED_TAX,
  );
  return relabel(entries, tax, 'tax');
}

/** Labels the rows whose place says what their own words do not. */
export function inferLabels(entries: Entry[]): Entry[] {
  return withUnnamedTax(withUnnamedTotal(withLabelsFromAbove(entries)));
}
