import type { Line, MenuOption } from '../contracts/menu';
import {
  exact,
  formatQuantity,
  toDecimal,
  type Decimal,
  type Exact,
} from '../numbers';
import { fold, listNames } from '../text';
import { conversion, formatAmount, type Unit } from '../units';
import { sourceId, type BatchRecipe } from './book';

/** One ingredient across a drink's sizes; null where a size has none of it. */
export type RecipeRow<L extends Line> = Omit<L, 'quantity'> & {
  quantities: (Decimal | null)[];
};

/**
 * Lays the sizes' lines side by side, as the editor and the cards show them.
 * What only a later size has keeps its place, so the cups stay together.
 */
export function recipeRows<L extends Line>(
  sizes: readonly { lines: readonly L[] }[],
): RecipeRow<L>[] {
  const rows: RecipeRow<L>[] = [];
  sizes.forEach(({ lines }, column) => {
    const unplaced: RecipeRow<L>[] = [];
    for (const { quantity, ...line } of lines) {
      const at = rows.findIndex(
        (other) =>
          sourceId(other) === sourceId(line) &&
          other.unit === line.unit &&
          other.quantities[column] === null,
      );
      const row = rows[at] ?? { ...line, quantities: sizes.map(() => null) };
      row.quantities[column] = quantity;
      if (at < 0) unplaced.push(row);
      else rows.splice(at, 0, ...unplaced.splice(0));
    }
    rows.push(...unplaced);
  });
  return rows;
}

/** A quantity as a barista reads it: `18 g`, and for a lid just `1`. */
export function cardAmount(quantity: Decimal, unit: Unit): string {
  return unit === 'each'
    ? formatQuantity(quantity)
    : formatAmount(quantity, unit);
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

/** What goes under its name: `Instead of Whole milk`, `Add 18 g Beans`. */
export function describeOption({
  name,
  swap,
  lines,
}: Pick<MenuOption, 'name' | 'swap' | 'lines'>): string {
  if (swap) {
    const instead =
      fold(name) === fold(swap.to.name) ? 'Instead' : `${swap.to.name} instead`;
    return `${instead} of ${swap.from.name}`;
  }
  const additions = lines.map(
    (line) => `${cardAmount(line.quantity, line.unit)} ${line.name}`,
  );
  return lines.length > 0
    ? `Add ${listNames(additions, lines.length)}`
    : 'Adds nothing yet';
}
