import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateInventoryItem,
  Ingredient,
  InventoryItem,
  MovementReason,
  StockSummary,
  UpdateInventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import { exact } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import { NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { insertRows } from '../database/bulk';
import type { JsonText } from '../database/json';
import { one } from '../database/records';
import { inventoryItems } from './inventory.schema';
import { changedItem, newItem, type ItemChange } from './item-changes';
import {
  readIngredients,
  readItem,
  readItemPage,
  readItems,
  readSummary,
  withIds,
} from './item-queries';
import { Ledger } from './ledger';
import { dayPaid, PricesService, type NewPrice } from './prices.service';

/** Lets a feature that builds on items refuse a change that would break it. */
export interface ItemGuard {
  beforeDelete(scope: Scope, item: Ingredient): Promise<void>;
  beforeMeasureChange(
    scope: Scope,
    before: Ingredient,
    after: Ingredient,
  ): Promise<void>;
}

export interface ItemBatch {
  create?: readonly CreateInventoryItem[];
  /** Each item at most once. */
  update?: readonly (UpdateInventoryItem & { id: string })[];
}

const measuresOf = ({ unit, densityGPerMl, unitSizes }: Ingredient): string =>
  JSON.stringify([unit, densityGPerMl, unitSizes]);

@Injectable()
export class InventoryService {
  private readonly guards: ItemGuard[] = [];

  constructor(private readonly prices: PricesService) {}

  registerGuard(guard: ItemGuard): void {
    this.guards.push(guard);
  }

  list(scope: Scope, query: PageQuery): Promise<JsonText<Page<InventoryItem>>> {
    return readItemPage(scope, query);
  }

  all(scope: Scope): Promise<InventoryItem[]> {
    return readItems(scope, sql`order by lower(name), id`);
  }

  byIds(scope: Scope, ids: readonly string[]): Promise<InventoryItem[]> {
    return readItems(scope, withIds(ids));
  }

  /** Only what costing needs, in no order: of every item unless `ids` is given. */
  ingredients(scope: Scope, ids?: readonly string[]): Promise<Ingredient[]> {
    return readIngredients(scope, ids && withIds(ids));
  }

  get(scope: Scope, id: string): Promise<InventoryItem> {
    return readItem(scope, id);
  }

  summary(scope: Scope): Promise<StockSummary> {
    return readSummary(scope);
  }

  async create(
    scope: Scope,
    input: CreateInventoryItem,
  ): Promise<InventoryItem> {
    const id = await one(this.saveMany(scope, { create: [input] }), 'item');
    return readItem(scope, id);
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateInventoryItem,
  ): Promise<InventoryItem> {
    await this.saveMany(scope, { update: [{ ...changes, id }] }, 'count');
    return readItem(scope, id);
  }

  async remove(scope: Scope, id: string): Promise<void> {
    await Ledger.lock(scope, [id]);
    const item = await readItem(scope, id);
    for (const guard of this.guards) await guard.beforeDelete(scope, item);
    await scope.tx.delete(inventoryItems).where(eq(inventoryItems.id, id));
  }

  /** Takes a fixed number of statements, and gives the new items' ids in order. */
  async saveMany(
    scope: Scope,
    { create = [], update = [] }: ItemBatch,
    countedBy: MovementReason = 'import',
  ): Promise<string[]> {
    const ids = update.map(({ id }) => id);
    const ledger = await Ledger.lock(scope, ids);
    const found = ids.length > 0 ? await this.byIds(scope, ids) : [];
    const saved = new Map(found.map((item) => [item.id, item]));

    const items: InventoryItem[] = [];
    const add: NewPrice[] = [];
    const stage = (change: ItemChange, input: UpdateInventoryItem): void => {
      const { item, newPack } = change;
      items.push(item);
      if (!newPack) return;
      add.push({
        inventoryItemId: item.id,
        date: dayPaid(scope, 'priceDate', input.priceDate),
        pack: newPack,
        vendorId: item.vendorId ?? null,
        receiptId: null,
      });
    };

    for (const input of create) {
      const change = newItem(input);
      ledger.open(change.item.id, change.item.unit, change.item.quantity);
      stage(change, input);
    }
    for (const { id, ...changes } of update) {
      const before = saved.get(id);
      if (!before) throw new NotFoundError('item');
      const change = changedItem(before, changes);
      const { item, factor } = change;
      await this.checkMeasures(scope, before, item);
      if (factor) ledger.changeUnit(id, item.unit, factor);
      const level = ledger.levelOf(id);
      if (!exact(item.quantity).equals(level.quantity)) {
        ledger.count(id, item.quantity, countedBy);
      }
      level.updatedAt = scope.now;
      stage(change, changes);
    }

    await insertRows(scope.tx, inventoryItems, items, { replace: true });
    await ledger.save();
    await this.prices.revise(scope, items, { add });
    return items.slice(0, create.length).map(({ id }) => id);
  }

  private async checkMeasures(
    scope: Scope,
    before: Ingredient,
    after: Ingredient,
  ): Promise<void> {
    if (measuresOf(before) === measuresOf(after)) return;
    for (const guard of this.guards) {
      await guard.beforeMeasureChange(scope, before, after);
    }
  }
}
