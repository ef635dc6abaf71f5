import type { MovementReason } from '@coffee-cart/core/contracts/inventory';
import type { Instant } from '@coffee-cart/core/dates';
import {
  exact,
  toDecimal,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import { afterAdjusting } from '@coffee-cart/core/stock';
import type { Unit } from '@coffee-cart/core/units';
import { sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { among, insertion } from '../database/bulk';
import { stockLevels, stockMovements } from './inventory.schema';

type Level = typeof stockLevels.$inferInsert;
type Movement = typeof stockMovements.$inferInsert;

interface Adjustment {
  delta: Decimal;
  reason: MovementReason;
  at?: Instant;
  /** When the stock really moved, if earlier: a count since then includes it. */
  movedAt?: Instant;
  receiptId?: string;
}

/** Locked stock levels, and the movements that one request makes to them. */
export class Ledger {
  private readonly movements: Movement[] = [];

  private constructor(
    private readonly scope: Scope,
    private readonly levels: Map<string, Level>,
  ) {}

  static async lock(scope: Scope, itemIds: readonly string[]): Promise<Ledger> {
    const levels = await scope.tx
      .select()
      .from(stockLevels)
      .where(among(stockLevels.inventoryItemId, itemIds))
      // One order for everyone, so that two bulk writes cannot deadlock.
      .orderBy(stockLevels.inventoryItemId)
      .for('update');
    return new Ledger(
      scope,
      new Map(levels.map((level) => [level.inventoryItemId, level])),
    );
  }

  levelOf(itemId: string): Level {
    const level = this.levels.get(itemId);
    if (!level) throw new NotFoundError('item');
    return level;
  }

  open(inventoryItemId: string, unit: Unit, quantity: Decimal): void {
    this.levels.set(inventoryItemId, {
      inventoryItemId,
      quantity: '0',
      unit,
      countedAt: null,
      movementCount: 0,
      updatedAt: this.scope.now,
    });
    if (exact(quantity).gt(0)) {
      this.adjust(inventoryItemId, { delta: quantity, reason: 'opening' });
    }
  }

  adjust(itemId: string, adjustment: Adjustment): void {
    const { delta, reason, at, movedAt, receiptId } = adjustment;
    const level = this.levelOf(itemId);
    const superseded = Boolean(
      movedAt && level.countedAt && movedAt < level.countedAt,
    );
    const before = level.quantity;
    if (!superseded) level.quantity = afterAdjusting(before, delta);
    level.updatedAt = this.scope.now;
    this.movements.push({
      inventoryItemId: itemId,
      position: ++level.movementCount,
      reason,
      at: at ?? this.scope.now,
      memberId: this.scope.member.id,
      memberName: this.scope.member.name,
      unit: level.unit,
      asked: delta,
      applied: toDecimal(exact(level.quantity).sub(before)),
      quantityAfter: level.quantity,
      superseded,
      receiptId: receiptId ?? null,
    });
  }

  count(itemId: string, quantity: Decimal, reason: MovementReason): void {
    const level = this.levelOf(itemId);
    const delta = toDecimal(exact(quantity).sub(level.quantity));
    this.adjust(itemId, { delta, reason });
    level.countedAt = this.scope.now;
  }

  /** One of the old unit is `factor` of the new. */
  changeUnit(itemId: string, unit: Unit, factor: Exact): void {
    const level = this.levelOf(itemId);
    level.unit = unit;
    level.quantity = toDecimal(factor.mul(level.quantity));
    this.adjust(itemId, { delta: '0', reason: 'unit_change' });
  }

  /** A `with` clause that saves it all, to go before any statement. */
  writes(): SQL {
    const levels = [...this.levels.values()];
    const moved =
      this.movements.length > 0
        ? sql`, moved as (${insertion(stockMovements, this.movements)})`
        : undefined;
    return sql`with levels as (${insertion(stockLevels, levels, { replace: true })}) ${moved}`;
  }

  async save(): Promise<void> {
    if (this.levels.size === 0) return;
    await this.scope.tx.execute(sql`${this.writes()} select`);
  }
}
