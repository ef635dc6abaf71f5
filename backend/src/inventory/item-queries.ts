import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  Ingredient,
  InventoryItem,
  StockSummary,
} from '@coffee-cart/core/contracts/inventory';
import { sql, type SQL } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import { NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { among } from '../database/bulk';
import {
  jsonList,
  jsonOf,
  readJson,
  readJsonText,
  readRows,
  writtenOut,
  type JsonText,
} from '../database/json';
import { alphabetically } from '../database/paging';
import { joinedCover } from '../photos/photos.schema';
import {
  inventoryItems as items,
  itemCosts as costs,
  stockLevels as levels,
} from './inventory.schema';

const LOW_ITEMS_NAMED = 5;

const { id, name, unit } = items;
const { quantity } = levels;
const cover = joinedCover('inventory');

const INGREDIENT = {
  id,
  name,
  unit,
  densityGPerMl: items.densityGPerMl,
  unitSizes: items.unitSizes,
  yieldPercent: items.yieldPercent,
  isPackaging: items.isPackaging,
};

const ITEM = {
  ...INGREDIENT,
  category: items.category,
  quantity,
  reorderLevel: items.reorderLevel,
  adjustStep: items.adjustStep,
  photoKey: cover.key,
  updatedAt: levels.updatedAt,
};

const COSTED_INGREDIENT = { ...INGREDIENT, pack: costs.pack };

const COSTED_ITEM = {
  ...ITEM,
  pack: costs.pack,
  unitCost: costs.unitCost,
  vendorId: costs.vendorId,
};

const WITH_LEVELS = sql`join ${levels} on ${levels.inventoryItemId} = ${id}`;
const WITH_COSTS = sql`join ${costs} on ${costs.inventoryItemId} = ${id}`;
const ITEMS = writtenOut(sql`${items} ${WITH_LEVELS} ${cover.join}`);
const COSTED_ITEMS = writtenOut(sql`${ITEMS} ${WITH_COSTS}`);

export const withIds = (ids: readonly string[]): SQL =>
  sql`where ${among(id, ids)}`;

/** The fields that the caller may see, and the tables that hold them. */
function itemsFor({ isOwner }: Scope, clauses: SQL): [typeof ITEM, SQL] {
  return isOwner
    ? [COSTED_ITEM, sql`${COSTED_ITEMS} ${clauses}`]
    : [ITEM, sql`${ITEMS} ${clauses}`];
}

export function readItems(
  scope: Scope,
  clauses: SQL,
  writes?: SQL,
): Promise<InventoryItem[]> {
  return readJson(scope.tx, jsonList(...itemsFor(scope, clauses)), writes);
}

/** Every device reads this list all day, so it is passed on as text. */
export async function readItemPage(
  scope: Scope,
  query: PageQuery,
): Promise<JsonText<Page<InventoryItem>>> {
  const page = alphabetically(name, id, query);
  const { count, json } = await readJsonText(
    scope.tx,
    ...itemsFor(scope, page.clauses()),
  );
  return count < page.limit
    ? `{"items":${json},"next":null}`
    : JSON.stringify(
        page.of<InventoryItem>(JSON.parse(json), (item) => item.name),
      );
}

export async function readItem(
  scope: Scope,
  itemId: string,
  writes?: SQL,
): Promise<InventoryItem> {
  const [item] = await readItems(scope, withIds([itemId]), writes);
  if (!item) throw new NotFoundError('item');
  return item;
}

export function readIngredients(
  { tx, isOwner }: Scope,
  filter?: SQL,
): Promise<Ingredient[]> {
  return isOwner
    ? readRows(tx, COSTED_INGREDIENT, sql`${items} ${WITH_COSTS} ${filter}`)
    : readRows(tx, INGREDIENT, sql`${items} ${filter}`);
}

export function readSummary({ tx }: Scope): Promise<StockSummary> {
  const low = sql`${items} ${WITH_LEVELS} where quantity <= reorder_level`;
  const lowestFirst = sql`coalesce(quantity / nullif(reorder_level, 0), 0), lower(name)`;
  return readJson(
    tx,
    jsonOf({
      itemCount: sql<number>`(select count(*) from ${items})`,
      lowCount: sql<number>`(select count(*) from ${low})`,
      low: jsonList(
        { id, name, quantity, unit },
        sql`${low} order by ${lowestFirst} limit ${LOW_ITEMS_NAMED}`,
      ),
    }),
  );
}
