import type { Cents } from './amounts';
import type { Entry } from './entries';
import { isHeading, isSummary } from './labels';
import { describe, hasName, runsOn } from './names';
import { findCount, findEach, findProduct, type Quantity } from './quantities';

export interface Good {
  description: string;
  qty: number;
  unitPrice?: number;
  total: Cents;
}

const beforeAmount = ({ text, amount }: Entry): string =>
  text.slice(0, amount?.start);

/** `2 @ 4.29` on a row of its own, which explains the amount of `entry`. */
export function explains(
  detail: Entry | undefined,
  entry: Entry | undefined,
): Quantity | undefined {
  if (!detail || !entry?.amount || hasName(detail.text) || detail.inColumn)
    return undefined;
  return findProduct(detail.text, entry.amount.cents);
}

const isName = (entry: Entry | undefined): entry is Entry =>
  entry !== undefined &&
  !entry.inColumn &&
  entry.label !== 'remark' &&
  hasName(entry.text) &&
  !isHeading(entry.text);

/** Some tills print a name above its figures, and some below. The last row tells which. */
function namesComeBelow(body: Entry[], bare: number[]): boolean {
  const [first = 0] = bare;
  const nameBelow = (index: number): boolean =>
    isName(body[index + 1]) && !isSummary(body[index + 1]?.label ?? 'item');
  return bare.every(nameBelow) && !isName(body[first - 1]);
}

/** A fuel pump prints the litres above the row, and their price below it. */
function splitAround(
  above: Entry | undefined,
  below: Entry | undefined,
  total: Cents,
): Quantity | undefined {
  return above && below && /^\W*[\d.,]+ *\//.test(below.text)
    ? findProduct(`${above.text}  ${below.text}`, total)
    : undefined;
}

/** Gives each chosen amount its description and quantity, from its row and those around it. */
export function describeGoods(
  body: Entry[],
  chosen: Map<number, Cents>,
): Good[] {
  const bare = [...chosen.keys()].filter(
    (index) => body[index] && !hasName(beforeAmount(body[index])),
  );
  const step = namesComeBelow(body, bare) ? 1 : -1;
  const free = (index: number): Entry | undefined =>
    chosen.has(index) ? undefined : body[index];
  const used = new Set<Entry>();

  return [...chosen].map(([index, total]) => {
    const own = body[index] ? beforeAmount(body[index]) : '';
    const nameRow = bare.includes(index)
      ? [free(index + step), free(index + step) && free(index + 2 * step)].find(
          isName,
        )
      : undefined;
    const name = nameRow?.text ?? own;
    const [above, below] = [free(index - 1), free(index + 1)];
    const details = [above, below].filter(
      (row): row is Entry =>
        row !== undefined && !used.has(row) && !hasName(row.text),
    );
    const priced = (text = ''): Quantity | undefined =>
      findProduct(text, total) ?? findEach(text, total);
    const detail = details.find((row) => priced(row.text));
    if (detail) used.add(detail);
    const beside =
      priced(detail?.text) ??
      (nameRow
        ? (priced(own) ?? findCount(own, total))
        : splitAround(above, below, total));
    const inName = beside
      ? undefined
      : (priced(name) ?? findCount(name, total));
    const { qty = 1, unitPrice } = (total > 0 && (beside ?? inName)) || {};

    // A long name wraps onto the row above its figures, or the one below.
    const parts = [describe(name, inName)];
    if (!nameRow && isName(above) && runsOn(above.text))
      parts.unshift(describe(above.text));
    else if (nameRow && nameRow === above && runsOn(name))
      parts.push(describe(own, beside));
    else if (isName(below) && runsOn(parts.join()))
      parts.push(describe(below.text));
    const description = parts.join(' ').trim() || (total < 0 ? 'Discount' : '');
    return { description, qty, unitPrice, total };
  });
}

/**
 * The rows as they would be if the column held the price of one, as an online
 * order's often does. Undefined when that would change nothing.
 */
export function extendPrices(entries: Entry[]): Entry[] | undefined {
  const extended = entries.map((entry) => {
    const { amount, label } = entry;
    const text = beforeAmount(entry);
    if (!amount || label !== 'item' || findProduct(text, amount.cents))
      return entry;
    const qty = findCount(text)?.qty ?? 1;
    return qty > 1
      ? { ...entry, amount: { ...amount, cents: amount.cents * qty } }
      : entry;
  });
  return extended.some((entry, index) => entry !== entries[index])
    ? extended
    : undefined;
}
