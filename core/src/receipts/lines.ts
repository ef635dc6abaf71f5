import type { LineFigures } from '../contracts/receipts';
import {
  exact,
  formatMoney,
  sum,
  toDecimal,
  type Decimal,
  type Exact,
} from '../numbers';

const TOLERANCE = '0.01';

/** Fills in what a line leaves out: one of it, and either price from the other. */
export function completeLine(line: Partial<LineFigures>): LineFigures {
  const qty = line.qty ?? '1';
  const lineTotal = line.lineTotal ?? exact(line.unitPrice ?? '0').mul(qty);
  const unitPrice =
    line.unitPrice ?? (exact(qty).equals(0) ? '0' : exact(lineTotal).div(qty));
  return {
    description: line.description ?? '',
    qty,
    unitPrice: toDecimal(unitPrice),
    lineTotal: toDecimal(lineTotal),
  };
}

export interface ReceiptSums {
  lineTotals: readonly Decimal[];
  subtotal: Decimal | null;
  tax: Decimal | null;
  total: Decimal | null;
}

/** Why the lines do not add up to the subtotal, or without one to the total. Null when they do. */
export function sumWarning(
  { lineTotals, subtotal, tax, total }: ReceiptSums,
  currency: string,
): string | null {
  const expected = subtotal ?? total;
  if (expected === null) return null;
  const lines = sum(lineTotals);
  const gap = exact(expected).sub(lines);
  if (gap.abs().lte(TOLERANCE)) return null;

  const money = (amount: Decimal | Exact): string =>
    formatMoney(amount, currency);
  const side = gap.gt(0) ? 'less' : 'more';
  const name = subtotal === null ? 'total' : 'subtotal';
  const warning = `The lines add up to ${money(lines)}, which is ${money(gap.abs())} ${side} than the ${name} of ${money(expected)}.`;
  const isTax =
    subtotal === null && tax !== null && gap.sub(tax).abs().lte(TOLERANCE);
  return isTax ? `${warning} The difference equals the tax.` : warning;
}
