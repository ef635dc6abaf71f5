import type {
  Line,
  NamedSource,
  RecipeLine,
} from '@coffee-cart/core/contracts/menu';
import { recipeRows, sourceOf } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import { formatAmount, type Unit } from '@coffee-cart/core/units';

/** An ingredient in the editor, with a quantity for each size by its key. */
export interface RowValues extends NamedSource {
  unit: Unit;
  quantities: Record<string, Decimal | null>;
}

/** One column of quantities: a drink's size, or the whole of a batch or add-on. */
export interface Column {
  key: string;
  name: string;
}

export interface RowsValues {
  rows: RowValues[];
}

export const columnKey = (index: number): string => `size${index}`;

export const ONLY_COLUMN: readonly Column[] = [{ key: columnKey(0), name: '' }];

export function toRows(
  sizes: readonly { lines: readonly RecipeLine[] }[],
): RowValues[] {
  return recipeRows(sizes).map(({ quantities, ...row }) => ({
    ...row,
    quantities: Object.fromEntries(
      quantities.map((quantity, index) => [columnKey(index), quantity]),
    ),
  }));
}

/** A half-typed 0 on the way to 0.5, or a stray minus, is not a line yet. */
export function lineIn(row: RowValues, key: string): Line | null {
  const quantity = row.quantities[key];
  return quantity && Number(quantity) > 0
    ? { ...sourceOf(row), quantity, unit: row.unit }
    : null;
}

export function linesIn(
  rows: readonly RowValues[],
  key = columnKey(0),
): Line[] {
  return rows.flatMap((row) => lineIn(row, key) ?? []);
}

/** `18 g Beans`, for each row that the column has. */
export function describeRows(
  rows: readonly RowValues[],
  key = columnKey(0),
): string[] {
  return rows.flatMap((row) => {
    const line = lineIn(row, key);
    return line ? `${formatAmount(line.quantity, line.unit)} ${row.name}` : [];
  });
}
