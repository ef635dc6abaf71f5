import { costChanges } from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../../common/scope';
import { InventoryService } from '../../inventory/inventory.service';
import { RecipeBookService } from '../../recipes/recipe-book.service';
import {
  planInventory,
  repriced,
  type InventoryState,
} from '../planning/inventory';
import type { Table } from '../reading/table';
import type { Importer, PreparedImport } from './importer';
import { NamedVendors } from './named-vendors';

@Injectable()
export class InventoryImporter implements Importer<InventoryState> {
  constructor(
    private readonly inventory: InventoryService,
    private readonly recipes: RecipeBookService,
    private readonly vendors: NamedVendors,
  ) {}

  async load(scope: Scope): Promise<InventoryState> {
    return {
      items: await this.inventory.all(scope),
      vendors: await this.vendors.load(scope),
      currency: scope.business.currency,
    };
  }

  async prepare(table: Table, state: InventoryState): Promise<PreparedImport> {
    const { rows, counts, writes } = await planInventory(table, state);
    return {
      rows,
      counts,
      ...this.vendors.stepsFor(state.vendors, writes, (scope, some) =>
        this.inventory.saveMany(scope, some),
      ),
      costChanges: async (caller) =>
        writes.update.length > 0
          ? costChanges(
              await caller.read((scope) => this.recipes.load(scope)),
              repriced(state.items, writes.update),
            )
          : [],
    };
  }
}
