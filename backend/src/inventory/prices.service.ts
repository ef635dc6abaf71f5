import type {
  AddItemPrice,
  InventoryItem,
  ItemPrice,
  Pack,
} from '@coffee-cart/core/contracts/inventory';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { toDecimalOrNull } from '@coffee-cart/core/numbers';
import { unitCostOf } from '@coffee-cart/core/stock';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { among, insertRows } from '../database/bulk';
import { readRows } from '../database/json';
import { one } from '../database/records';
import { PriceFromReceiptError } from './inventory.errors';
import { itemCosts, itemPrices } from './inventory.schema';
import { readItem } from './item-queries';
import { Ledger } from './ledger';

export type NewPrice = Omit<ItemPrice, 'id'>;

type PriceRow = Pick<typeof itemPrices.$inferSelect, keyof Pack>;

const { businessId, recordedAt, ...priceColumns } = getTableColumns(itemPrices);

const OLDEST_FIRST = [itemPrices.date, itemPrices.recordedAt, itemPrices.id];

function packOf({ quantity, unit, price, count }: PriceRow): Pack {
  return { quantity, unit, price, ...(count !== null && { count }) };
}

/** A price from the future would stay current whatever was paid until then. */
export function dayPaid(
  { today }: Scope,
  field: string,
  date: CalendarDate = today,
): CalendarDate {
  if (date <= today) return date;
  throw new InvalidError({ [field]: 'Cannot be in the future.' });
}

@Injectable()
export class PricesService {
  /** Oldest first, so an item's last one is its current price. */
  pricesOf(scope: Scope, itemIds: readonly string[]): Promise<ItemPrice[]> {
    return this.find(scope, among(itemPrices.inventoryItemId, itemIds));
  }

  fromReceipt(scope: Scope, receiptId: string): Promise<ItemPrice[]> {
    return this.find(scope, eq(itemPrices.receiptId, receiptId));
  }

  async history(scope: Scope, itemId: string): Promise<ItemPrice[]> {
    await readItem(scope, itemId);
    return (await this.pricesOf(scope, [itemId])).reverse();
  }

  async add(
    scope: Scope,
    itemId: string,
    { pack, date, vendorId }: AddItemPrice,
  ): Promise<InventoryItem> {
    await Ledger.lock(scope, [itemId]);
    const item = await readItem(scope, itemId);
    const price: NewPrice = {
      inventoryItemId: itemId,
      date: dayPaid(scope, 'date', date),
      pack,
      vendorId: vendorId === undefined ? (item.vendorId ?? null) : vendorId,
      receiptId: null,
    };
    await this.revise(scope, [item], { add: [price] });
    return readItem(scope, itemId);
  }

  async remove(scope: Scope, itemId: string, priceId: string): Promise<void> {
    await Ledger.lock(scope, [itemId]);
    const thisPrice = and(
      eq(itemPrices.id, priceId),
      eq(itemPrices.inventoryItemId, itemId),
    );
    const price = await one(this.find(scope, thisPrice), 'price');
    if (price.receiptId) throw new PriceFromReceiptError();
    const item = await readItem(scope, itemId);
    await this.revise(scope, [item], { removeIds: [priceId] });
  }

  /** Changes the history of locked items, and works their costs out again. */
  async revise(
    { tx, now }: Scope,
    items: readonly InventoryItem[],
    { add = [], removeIds = [] }: { add?: NewPrice[]; removeIds?: string[] },
  ): Promise<void> {
    if (removeIds.length > 0) {
      await tx.delete(itemPrices).where(among(itemPrices.id, removeIds));
    }
    const rows = add.map(({ pack, ...price }) => ({
      ...price,
      ...pack,
      count: pack.count ?? null,
      recordedAt: now,
    }));
    await insertRows(tx, itemPrices, rows);

    const ids = items.map(({ id }) => id);
    const latest = await tx
      .selectDistinctOn([itemPrices.inventoryItemId])
      .from(itemPrices)
      .where(among(itemPrices.inventoryItemId, ids))
      .orderBy(itemPrices.inventoryItemId, ...OLDEST_FIRST.map(desc));
    const packs = new Map(
      latest.map((row) => [row.inventoryItemId, packOf(row)]),
    );
    const costs = items.map((item) => {
      const pack = packs.get(item.id) ?? null;
      return {
        inventoryItemId: item.id,
        vendorId: item.vendorId ?? null,
        pack,
        unitCost: toDecimalOrNull(unitCostOf({ ...item, pack })),
      };
    });
    await insertRows(tx, itemCosts, costs, { replace: true });
  }

  private async find({ tx }: Scope, filter?: SQL): Promise<ItemPrice[]> {
    const rows = await readRows(
      tx,
      priceColumns,
      sql`${itemPrices} where ${filter} order by ${sql.join(OLDEST_FIRST, sql`, `)}`,
    );
    return rows.map((row) => ({
      id: row.id,
      inventoryItemId: row.inventoryItemId,
      date: row.date,
      pack: packOf(row),
      vendorId: row.vendorId,
      receiptId: row.receiptId,
    }));
  }
}
