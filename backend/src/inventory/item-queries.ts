import type {
  Ingredient,
  InventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import { sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { rowsOf } from '../database/database';
import { coverKeyOf } from '../photos/photos.schema';
import { isAnyOf } from './bulk';
import { inventoryItems } from './inventory.schema';

const INGREDIENT = sql.raw(`
  inventory_items.id, name, inventory_items.unit, density::text "densityGPerMl",
  unit_sizes "unitSizes", yield_percent::text "yieldPercent",
  is_packaging "isPackaging"`);

const STOCK = sql.raw(`
  category, quantity::text, reorder_level::text "reorderLevel",
  adjust_step::text "adjustStep",
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') "updatedAt"`);

const COST = sql.raw(
  `, pack, unit_cost::text "unitCost", vendor_id "vendorId"`,
);

const WITH_COSTS = sql.raw(
  'join item_costs on item_costs.inventory_item_id = inventory_items.id',
);

/** The database builds the JSON: mapping a long list here takes twice as long. */
async function asJson<Row>(
  { tx }: Scope,
  select: SQL,
  writes?: SQL,
): Promise<Row[]> {
  const [found] = await rowsOf<{ list: Row[] | null }>(
    tx,
    sql`${writes} select json_agg(found) list from (${select}) found`,
  );
  return found?.list ?? [];
}

export const withIds = (ids: readonly string[]): SQL =>
  sql`where ${isAnyOf(inventoryItems.id, ids)}`;

/** `writes` is a `with` clause to run in the same statement, unseen by it. */
export function readItems(
  scope: Scope,
  filter: SQL,
  writes?: SQL,
): Promise<InventoryItem[]> {
  const [cost, withCosts] = scope.isOwner ? [COST, WITH_COSTS] : [];
  return asJson(
    scope,
    sql`select ${INGREDIENT}, ${STOCK},
          ${coverKeyOf(inventoryItems.id)} "photoKey" ${cost}
        from inventory_items
        join stock_levels on stock_levels.inventory_item_id = inventory_items.id
        ${withCosts} ${filter}`,
    writes,
  );
}

export async function readItem(
  scope: Scope,
  id: string,
  writes?: SQL,
): Promise<InventoryItem> {
  const [item] = await readItems(scope, withIds([id]), writes);
  if (!item) throw new NotFoundError('item');
  return item;
}

export function readIngredients(
  scope: Scope,
  filter?: SQL,
): Promise<Ingredient[]> {
  const [pack, withCosts] = scope.isOwner ? [sql`, pack`, WITH_COSTS] : [];
  return asJson(
    scope,
    sql`select ${INGREDIENT} ${pack} from inventory_items ${withCosts} ${filter}`,
  );
}
