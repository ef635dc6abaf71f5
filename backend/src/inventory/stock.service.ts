import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  AdjustStock,
  CountStock,
  InventoryItem,
  StockMovement,
} from '@coffee-cart/core/contracts/inventory';
import type { Decimal } from '@coffee-cart/core/numbers';
import type { Unit } from '@coffee-cart/core/units';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import { madeAt, type Scope } from '../common/scope';
import { readRows } from '../database/json';
import { newestFirst } from '../database/paging';
import { stockMovements } from './inventory.schema';
import { inStockUnit } from './item-changes';
import { readItem } from './item-queries';
import { Ledger } from './ledger';

const MOVEMENTS_A_PAGE = 50;

const { businessId, inventoryItemId, memberId, receiptId, ...movementColumns } =
  getTableColumns(stockMovements);

@Injectable()
export class StockService {
  adjust(scope: Scope, id: string, input: AdjustStock): Promise<InventoryItem> {
    const at = madeAt(scope, input);
    const movedAt = input.queuedMs ? at : undefined;
    return this.move(scope, id, [input.delta, input.unit], (ledger, delta) =>
      ledger.adjust(id, { delta, reason: 'adjustment', at, movedAt }),
    );
  }

  count(scope: Scope, id: string, input: CountStock): Promise<InventoryItem> {
    return this.move(scope, id, [input.quantity, input.unit], (ledger, found) =>
      ledger.count(id, found, 'count'),
    );
  }

  async movements(
    scope: Scope,
    id: string,
    { cursor }: PageQuery,
  ): Promise<Page<StockMovement>> {
    const page = newestFirst(stockMovements.position, stockMovements.id, {
      cursor,
      size: MOVEMENTS_A_PAGE,
    });
    const rows = await readRows(
      scope.tx,
      movementColumns,
      sql`${stockMovements} ${page.clauses(eq(inventoryItemId, id))}`,
    );
    if (rows.length === 0) await readItem(scope, id);
    const { items, next } = page.of(rows, (row) => String(row.position));
    return { items: items.map(({ position, ...movement }) => movement), next };
  }

  /** Two statements: one takes the lock, and one saves and reads the item. */
  private async move(
    scope: Scope,
    id: string,
    [amount, unit]: [Decimal, Unit | undefined],
    record: (ledger: Ledger, inStockUnit: Decimal) => void,
  ): Promise<InventoryItem> {
    const ledger = await Ledger.lock(scope, [id]);
    const level = ledger.levelOf(id);
    record(
      ledger,
      unit && unit !== level.unit
        ? inStockUnit(await readItem(scope, id), amount, unit)
        : amount,
    );
    const item = await readItem(scope, id, ledger.writes());
    return { ...item, quantity: level.quantity, updatedAt: level.updatedAt };
  }
}
