import type { Line, RecipeLine } from '@coffee-cart/core/contracts/menu';
import { sourceOf } from '@coffee-cart/core/costing';
import { isNotNull, sql } from 'drizzle-orm';
import { among, insertRows } from '../database/bulk';
import { rowsOf, type Db } from '../database/database';
import { recipeLines } from './recipes.schema';

/** The column that ties a line to its drink, batch or add-on. */
type Parent = 'menuItemId' | 'parentBatchId' | 'optionId';

/** Each recipe's lines by size. A batch or an add-on has one size. */
export type LinesByRecipe<L> = Map<string, L[][]>;

type Row = [
  parent: string,
  size: string,
  position: string,
  itemId: string,
  batchId: string,
  quantity: string,
  unit: string,
];

/** The lines come unnamed; `nameSources` fills the names in. */
export async function readLines(
  tx: Db,
  parent: Parent,
  ids?: readonly string[],
): Promise<LinesByRecipe<RecipeLine>> {
  const column = recipeLines[parent];
  // A large menu has ten thousand lines, and one delimited text is several
  // times quicker to build than rows or JSON. A unit holds no tab or newline.
  const [packed] = await rowsOf<{ text: string | null }>(
    tx,
    sql`select string_agg(
          concat(${column}, E'\t', size, E'\t', position, E'\t', inventory_item_id, E'\t', batch_id, E'\t', quantity, E'\t', unit),
          E'\n') as text
        from ${recipeLines}
        where ${ids ? among(column, ids) : isNotNull(column)}`,
  );
  const recipes: LinesByRecipe<RecipeLine> = new Map();
  for (const row of packed?.text?.split('\n') ?? []) {
    const [id, size, position, inventoryItemId, batchId, quantity, unit] =
      row.split('\t') as Row;
    const sizes = recipes.get(id) ?? [];
    recipes.set(id, sizes);
    (sizes[Number(size)] ??= [])[Number(position)] = inventoryItemId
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
