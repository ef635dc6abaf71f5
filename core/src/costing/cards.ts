import type { Line, MenuOption } from '../contracts/menu';
import { exact, toDecimal, type Decimal, type Exact } from '../numbers';
import { listNames } from '../text';
import { conversion, formatAmount, type Unit } from '../units';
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

/** A method's steps: one to a line, without the numbers that people type. */
export function methodSteps(method: string): string[] {
  return method
    .split('\n')
    .map((step) => step.trim().replace(/^(\d+[.)]|[-•*])\s+/, ''))
    .filter(Boolean);
}

/** `Oat milk instead of Whole milk`, `Add 18 g Espresso beans`. */
export function describeOption({
  swap,
  lines,
}: Pick<MenuOption, 'swap' | 'lines'>): string {
  if (swap) return `${swap.to.name} instead of ${swap.from.name}`;
  const additions = lines.map(
    (line) => `${formatAmount(line.quantity, line.unit)} ${line.name}`,
  );
  return lines.length > 0
    ? `Add ${listNames(additions, lines.length)}`
    : 'Adds nothing yet';
}
