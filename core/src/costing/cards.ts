import type { Line } from '../contracts/menu';
import {
  exact,
  formatQuantity,
  toDecimal,
  type Decimal,
  type Exact,
} from '../numbers';
import { conversion, unitLabel, type Unit } from '../units';
import { sourceId, type BatchRecipe } from './book';

/** One ingredient across a drink's sizes; null where a size has none of it. */
export type RecipeRow<L extends Line> = Omit<L, 'quantity'> & {
  quantities: (Decimal | null)[];
};

/** Lays the sizes' lines side by side, as the editor and the cards show them. */
export function recipeRows<L extends Line>(
  sizes: readonly { lines: readonly L[] }[],
): RecipeRow<L>[] {
  const rows: RecipeRow<L>[] = [];
  sizes.forEach(({ lines }, column) => {
    for (const { quantity, ...line } of lines) {
      let row = rows.find(
        (other) =>
          sourceId(other) === sourceId(line) &&
          other.unit === line.unit &&
          other.quantities[column] === null,
      );
      if (!row) {
        row = { ...line, quantities: sizes.map(() => null) };
        rows.push(row);
      }
      row.quantities[column] = quantity;
    }
  });
  return rows;
}

/** The batch's lines for another amount; null if the units do not convert. */
export function scaleBatch<L extends Line>(
  batch: Omit<BatchRecipe, 'lines'> & { lines: readonly L[] },
  quantity: Decimal | Exact,
  unit: Unit,
): L[] | null {
  const { factor } = conversion(unit, batch.yieldUnit, batch);
  if (!factor) return null;
  const times = factor.mul(exact(quantity)).div(batch.yieldQuantity);
  return batch.lines.map((line) => ({
    ...line,
    quantity: toDecimal(times.mul(line.quantity)),
  }));
}

/** `18 g`, `2 pump`, and a plain `1` for what is counted. */
export function formatPortion(quantity: Decimal, unit: Unit): string {
  const amount = formatQuantity(quantity);
  return unit === 'each' ? amount : `${amount} ${unitLabel(unit)}`;
}
