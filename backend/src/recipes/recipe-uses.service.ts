import type { NamedSource, Source } from '@coffee-cart/core/contracts/menu';
import {
  lostUnits,
  recipesMeasuring,
  usesOf,
  type Measurable,
} from '@coffee-cart/core/costing';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { InventoryService } from '../inventory/inventory.service';
import { RecipeBookService, type StoredRecipes } from './recipe-book.service';
import { BreaksRecipesError, InUseError } from './recipes.errors';

/** An archived recipe is out of sight, so a refusal says where to look. */
function labelled<T extends { name: string; archived: boolean }>(recipe: T): T {
  return recipe.archived
    ? { ...recipe, name: `${recipe.name} (archived)` }
    : recipe;
}

/** Protects recipes from changes to the items and batches that they use. */
@Injectable()
export class RecipeUsesService implements OnModuleInit {
  constructor(
    private readonly book: RecipeBookService,
    private readonly inventory: InventoryService,
  ) {}

  onModuleInit(): void {
    this.inventory.registerGuard({
      beforeDelete: (scope, { id, name }) =>
        this.refuseDeleting(scope, { inventoryItemId: id, name }),
      beforeMeasureChange: (scope, before, after) =>
        this.refuseBreaking(
          scope,
          { inventoryItemId: before.id },
          before,
          after,
        ),
    });
  }

  async refuseDeleting(scope: Scope, source: NamedSource): Promise<void> {
    const names = usesOf(source, await this.recipes(scope))
      .filter(({ through }) => through === null)
      .map(({ name }) => name);
    if (names.length > 0) {
      throw new InUseError(
        source.batchId ? 'batch' : 'item',
        source.name,
        names,
      );
    }
  }

  async refuseBreaking(
    scope: Scope,
    source: Source,
    before: Measurable,
    after: Measurable,
  ): Promise<void> {
    const lost = lostUnits(before, after);
    if (lost.length === 0) return;
    const names = recipesMeasuring(source, lost, await this.recipes(scope));
    if (names.length > 0) throw new BreaksRecipesError(before.name, names);
  }

  private async recipes(scope: Scope): Promise<StoredRecipes> {
    await this.book.takeTurn(scope);
    const { drinks, batches, options } = await this.book.recipes(scope);
    return {
      drinks: drinks.map(labelled),
      batches: batches.map(labelled),
      options,
    };
  }
}
