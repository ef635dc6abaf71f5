import type { MenuItem, RecipeLine } from '@coffee-cart/core/contracts/menu';
import type { Decimal } from '@coffee-cart/core/numbers';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { grouped } from '../common/grouped';
import { among, insertRows } from '../database/bulk';
import { type Db } from '../database/database';
import { orNull, readRows } from '../database/json';
import {
  menuItems,
  menuSizes,
  menuTargets,
  offeredOptions,
} from './recipes.schema';
import { readLines, replaceLines } from './stored-lines';

/** A drink as it is kept: no figures, and nothing repeated. */
export interface StoredDrink extends Pick<
  MenuItem,
  'id' | 'name' | 'category' | 'method' | 'archived' | 'version' | 'optionIds'
> {
  sizes: { name: string; price: Decimal; lines: RecipeLine[] }[];
  targetMarginPercent: Decimal | null;
}

const { businessId, ...columns } = getTableColumns(menuItems);
const drinkFields = {
  ...columns,
  targetMarginPercent: orNull(menuTargets.targetMarginPercent),
};

export const drinksWithIds = (ids: readonly string[]): SQL =>
  sql`where ${among(menuItems.id, ids)}`;

/** Four queries however many drinks there are. `clauses` follow a `from`. */
export async function readDrinks(
  tx: Db,
  clauses = sql`order by lower(${menuItems.name}), ${menuItems.id}`,
): Promise<StoredDrink[]> {
  const drinks = await readRows(
    tx,
    drinkFields,
    sql`${menuItems} left join ${menuTargets} on ${menuTargets.menuItemId} = ${menuItems.id} ${clauses}`,
  );
  const chosen = sql`menu_item_id in (select ${menuItems.id} from ${menuItems} ${clauses})`;
  const lines = await readLines(tx, 'menuItemId', chosen);
  const { menuItemId: id, position, name, price } = menuSizes;
  const sizes = grouped(
    await readRows(
      tx,
      { id, position, name, price },
      sql`${menuSizes} where ${chosen} order by position`,
    ),
    ({ id, position, name, price }) => [
      id,
      { name, price, lines: lines.get(id)?.[position] ?? [] },
    ],
  );
  const { menuItemId, optionId } = offeredOptions;
  const options = grouped(
    await readRows(
      tx,
      { menuItemId, optionId },
      sql`${offeredOptions} where ${chosen} order by ${optionId}`,
    ),
    (row) => [row.menuItemId, row.optionId],
  );
  return drinks.map((drink) =>
    Object.assign(drink, {
      sizes: sizes.get(drink.id) ?? [],
      optionIds: options.get(drink.id) ?? [],
    }),
  );
}

/** Creates or overwrites whole drinks, in a fixed number of statements. */
export async function writeDrinks(
  tx: Db,
  drinks: readonly StoredDrink[],
): Promise<void> {
  const rows = drinks.map(
    ({ sizes, optionIds, targetMarginPercent, ...row }) => row,
  );
  await insertRows(tx, menuItems, rows, { replace: true });

  const ids = drinks.map(({ id }) => id);
  for (const table of [menuSizes, menuTargets, offeredOptions]) {
    await tx.delete(table).where(among(table.menuItemId, ids));
  }
  await insertRows(
    tx,
    menuSizes,
    drinks.flatMap(({ id, sizes }) =>
      sizes.map(({ name, price }, position) => ({
        menuItemId: id,
        position,
        name,
        price,
      })),
    ),
  );
  await insertRows(
    tx,
    menuTargets,
    drinks.flatMap(({ id, targetMarginPercent }) =>
      targetMarginPercent === null
        ? []
        : { menuItemId: id, targetMarginPercent },
    ),
  );
  await insertRows(
    tx,
    offeredOptions,
    drinks.flatMap(({ id, optionIds }) =>
      [...new Set(optionIds)].map((optionId) => ({ menuItemId: id, optionId })),
    ),
  );
  await replaceLines(
    tx,
    'menuItemId',
    new Map(
      drinks.map(({ id, sizes }) => [id, sizes.map(({ lines }) => lines)]),
    ),
  );
}
