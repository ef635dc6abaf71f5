import type { MenuItem, RecipeLine } from '@coffee-cart/core/contracts/menu';
import type { Decimal } from '@coffee-cart/core/numbers';
import { sql } from 'drizzle-orm';
import { among, insertRows } from '../database/bulk';
import { rowsOf, type Db } from '../database/database';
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

/** In alphabetical order; every drink without `ids`. */
export async function readDrinks(
  tx: Db,
  ids?: readonly string[],
): Promise<StoredDrink[]> {
  const [found] = await rowsOf<{ drinks: StoredDrink[] | null }>(
    tx,
    sql`select json_agg(drink order by lower(name), id) as drinks from (
          select id, name, category, method, archived, version,
            (select json_agg(size) from (
              select name, price::text from ${menuSizes}
              where menu_item_id = menu_items.id order by position) size) as sizes,
            array(select option_id from ${offeredOptions}
              where menu_item_id = menu_items.id order by option_id) as "optionIds",
            (select target_margin_percent::text from ${menuTargets}
              where menu_item_id = menu_items.id) as "targetMarginPercent"
          from ${menuItems} where ${among(menuItems.id, ids)}) drink`,
  );
  const lines = await readLines(tx, 'menuItemId', ids);
  const drinks = found?.drinks ?? [];
  for (const { id, sizes } of drinks) {
    sizes.forEach((size, position) => {
      size.lines = lines.get(id)?.[position] ?? [];
    });
  }
  return drinks;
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
