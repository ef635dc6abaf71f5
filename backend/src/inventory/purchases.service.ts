import type { ItemPrice, Pack } from '@coffee-cart/core/contracts/inventory';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { sum, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { isSamePack } from '@coffee-cart/core/stock';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { stockMovements } from './inventory.schema';
import { inStockUnit } from './item-changes';
import { readItems, withIds } from './item-queries';
import { Ledger } from './ledger';
import { PricesService, type NewPrice } from './prices.service';

export interface Purchase {
  inventoryItemId: string;
  date: CalendarDate;
  vendorId: string | null;
  /** In stock units; null adds no stock. */
  quantity: Decimal | null;
  /** Null leaves the cost alone. */
  pack: Pack | null;
}

const isSamePrice = (a: NewPrice, b: NewPrice): boolean =>
  a.inventoryItemId === b.inventoryItemId &&
  a.date === b.date &&
  a.vendorId === b.vendorId &&
  isSamePack(a.pack, b.pack);

/** What stays the same keeps its place among the prices of its day. */
function priceChanges(
  before: ItemPrice[],
  after: NewPrice[],
): { add: NewPrice[]; removeIds: string[] } {
  return {
    add: after.filter((a) => !before.some((b) => isSamePrice(a, b))),
    removeIds: before
      .filter((b) => !after.some((a) => isSamePrice(a, b)))
      .map(({ id }) => id),
  };
}

@Injectable()
export class PurchasesService {
  constructor(private readonly prices: PricesService) {}

  /**
   * Makes a receipt's effect on stock and prices equal to `purchases`, by
   * applying the difference from what it did before. None reverses it all.
   * The caller holds the receipt's lock.
   */
  async applyPurchases(
    scope: Scope,
    receiptId: string,
    purchases: readonly Purchase[],
  ): Promise<void> {
    const moved = await scope.tx
      .select()
      .from(stockMovements)
      .where(eq(stockMovements.receiptId, receiptId))
      .orderBy(stockMovements.position);
    const priced = await this.prices.fromReceipt(scope, receiptId);
    const ids = [...purchases, ...moved, ...priced].map(
      ({ inventoryItemId }) => inventoryItemId,
    );
    if (ids.length === 0) return;

    const ledger = await Ledger.lock(scope, ids);
    const items = await readItems(scope, withIds(ids));
    for (const item of items) {
      const isOfItem = (row: { inventoryItemId: string }): boolean =>
        row.inventoryItemId === item.id;
      const earlier = moved.filter(isOfItem);
      const added = earlier.map((m) => inStockUnit(item, m.asked, m.unit));
      const bought = purchases.filter(isOfItem).map((p) => p.quantity ?? '0');
      const difference = sum(bought).sub(sum(added));
      // Rounding can leave a trace when the unit has changed in between.
      if (difference.abs().lt('0.00000001')) continue;
      ledger.adjust(item.id, {
        delta: toDecimal(difference),
        reason: 'receipt',
        movedAt: earlier[0]?.at,
        receiptId,
      });
    }
    await ledger.save();

    const paid = purchases.flatMap(({ quantity, pack, date, ...purchase }) => {
      const day = date < scope.today ? date : scope.today;
      return pack ? [{ ...purchase, pack, date: day, receiptId }] : [];
    });
    await this.prices.revise(scope, items, priceChanges(priced, paid));
  }
}
