import type { Pricing } from '@coffee-cart/core/contracts/account';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../../common/scope';
import { BatchesService } from '../../recipes/batches.service';
import { MenuItemsService } from '../../recipes/menu-items.service';
import { MenuOptionsService } from '../../recipes/menu-options.service';
import { RecipeBookService } from '../../recipes/recipe-book.service';
import { planMenu, type MenuState } from '../planning/menu';
import type { Table } from '../reading/table';
import { stepsOf, type Importer, type PreparedImport } from './importer';

/** A drink brings its sizes and lines along. */
const DRINKS_A_STEP = 250;
const OPTIONS_A_STEP = 10;

@Injectable()
export class MenuImporter implements Importer<MenuState> {
  constructor(
    private readonly recipes: RecipeBookService,
    private readonly batches: BatchesService,
    private readonly options: MenuOptionsService,
    private readonly drinks: MenuItemsService,
  ) {}

  async load(scope: Scope): Promise<MenuState & { pricing: Pricing }> {
    return {
      ...(await this.recipes.load(scope)),
      currency: scope.business.currency,
    };
  }

  async prepare(table: Table, state: MenuState): Promise<PreparedImport> {
    const { rows, counts, writes } = await planMenu(table, state);
    // Batches go together: saved apart, two changes could pass through a loop.
    const batchCount =
      writes.batches.create.length + writes.batches.update.length;
    const batchStep = {
      records: batchCount,
      save: (scope: Scope) => this.batches.saveMany(scope, writes.batches),
    };
    const steps = [
      ...(batchCount > 0 ? [batchStep] : []),
      ...stepsOf(
        writes.options,
        async (scope, { create, update }) => {
          for (const values of create) await this.options.create(scope, values);
          for (const { id, ...changes } of update)
            await this.options.update(scope, id, changes);
        },
        OPTIONS_A_STEP,
      ),
      ...stepsOf(
        writes.drinks,
        (scope, some) => this.drinks.saveMany(scope, some),
        DRINKS_A_STEP,
      ),
    ];
    return { rows, counts, newVendors: [], steps };
  }
}
