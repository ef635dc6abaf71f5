import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type {
  Batch,
  MenuOption,
  NamedSource,
  Source,
} from '@coffee-cart/core/contracts/menu';
import { Coster, itemIdsIn, optionSources } from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import { ForbiddenError } from '../common/errors';
import type { Scope } from '../common/scope';
import { lock } from '../database/database';
import { InventoryService } from '../inventory/inventory.service';
import { readBatches } from './stored-batches';
import { readDrinks, type StoredDrink } from './stored-drinks';
import { readOptions } from './stored-options';

export interface StoredPantry {
  ingredients: Ingredient[];
  batches: Batch[];
  coster: Coster;
}

export interface StoredRecipes {
  drinks: StoredDrink[];
  batches: Batch[];
  options: MenuOption[];
}

export type StoredBook = StoredPantry & StoredRecipes & { pricing: Pricing };

/** Up to here, asking for records by id is quicker than reading them all. */
const FEW = 100;

const ifFew = (ids: Set<string>): string[] | undefined =>
  ids.size > FEW ? undefined : [...ids];

export const linesOfDrinks = (drinks: readonly StoredDrink[]): NamedSource[] =>
  drinks.flatMap(({ sizes }) => sizes.flatMap(({ lines }) => lines));

/** Fills in the names that are left empty when lines are read. */
export function nameSources(
  sources: readonly NamedSource[],
  coster: Coster,
): void {
  for (const source of sources) source.name = coster.find(source)?.name ?? '';
}

/** Loads what the costing engine needs, in a fixed number of queries. */
@Injectable()
export class RecipeBookService {
  constructor(private readonly inventory: InventoryService) {}

  /** Recipe writes take turns, so that no two together make a loop or lose an edit. */
  takeTurn({ tx, business }: Scope): Promise<void> {
    return lock(tx, `recipes ${business.id}`);
  }

  /** At least the batches and ingredients that the sources come down to. */
  async pantry(
    scope: Scope,
    sources: readonly Source[],
    known?: Batch[],
  ): Promise<StoredPantry> {
    const batchIds = new Set(sources.flatMap(({ batchId }) => batchId ?? []));
    const batches = known ?? (await readBatches(scope.tx, ifFew(batchIds)));
    const ingredients = await this.inventory.ingredients(
      scope,
      ifFew(itemIdsIn(sources, batches)),
    );
    return {
      ingredients,
      batches,
      coster: new Coster({ ingredients, batches }),
    };
  }

  async recipes({ tx }: Scope): Promise<StoredRecipes> {
    return {
      drinks: await readDrinks(tx),
      batches: await readBatches(tx),
      options: await readOptions(tx),
    };
  }

  /** The whole book, archived recipes too. For owners. */
  async load(scope: Scope): Promise<StoredBook> {
    const { pricing } = scope;
    if (!pricing) throw new ForbiddenError();
    const { drinks, batches, options } = await this.recipes(scope);
    const ingredients = await this.inventory.ingredients(scope);
    const coster = new Coster({ ingredients, batches });
    nameSources(linesOfDrinks(drinks), coster);
    nameSources(
      batches.flatMap(({ lines }) => lines),
      coster,
    );
    nameSources(options.flatMap(optionSources), coster);
    return { drinks, batches, options, ingredients, coster, pricing };
  }
}
