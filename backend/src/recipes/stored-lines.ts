import type { Line, RecipeLine } from '@coffee-cart/core/contracts/menu';
import { sourceOf } from '@coffee-cart/core/costing';
import { isNotNull, sql, type SQL } from 'drizzle-orm';
import { among, insertRows } from '../database/bulk';
import { type Db } from '../database/database';
import { readRows } from '../database/json';
import { recipeLines } from './recipes.schema';

/** The column that ties a line to its drink, batch or add-on. */
type Parent = 'menuItemId' | 'parentBatchId' | 'optionId';

/** Each recipe's lines by size. A batch or an add-on has one size. */
export type LinesByRecipe<L> = Map<string, L[][]>;

/** The lines come unnamed; `nameSources` fills the names in. */
export async function readLines(
  tx: Db,
  parent: Parent,
  filter: SQL = isNotNull(recipeLines[parent]),
): Promise<LinesByRecipe<RecipeLine>> {
  const { size, position, inventoryItemId, batchId, quantity, unit } =
    recipeLines;
  const id = sql<string>`${recipeLines[parent]}`;
  const rows = await readRows(
    tx,
    { id, size, position, inventoryItemId, batchId, quantity, unit },
    sql`${recipeLines} where ${filter}`,
  );
  const recipes: LinesByRecipe<RecipeLine> = new Map();
  for (const {
    id,
    size,
    position,
    inventoryItemId,
    batchId,
    quantity,
    unit,
  } of rows) {
    const sizes = recipes.get(id) ?? [];
    recipes.set(id, sizes);
    (sizes[size] ??= [])[position] = inventoryItemId
      ? { inventoryItemId, name: '', quantity, unit }
      : { batchId, name: '', quantity, unit };
  }
  return recipes;
}

export async function replaceLines(
  tx: Db,
  parent: Parent,
  recipes: LinesByRecipe<Line>,
): Promise<void> {
  if (recipes.size === 0) return;
  await tx
    .delete(recipeLines)
    .where(among(recipeLines[parent], [...recipes.keys()]));
  const rows = [...recipes].flatMap(([id, sizes]) =>
    sizes.flatMap((lines, size) =>
      lines.map((line, position) => ({
        [parent]: id,
        size,
        position,
        ...sourceOf(line),
        quantity: line.quantity,
        unit: line.unit,
      })),
    ),
  );
  await insertRows(tx, recipeLines, rows);
}
