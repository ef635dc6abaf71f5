import { randomUUID } from 'node:crypto';
import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateMenuItem,
  MenuItem,
  UpdateMenuItem,
} from '@coffee-cart/core/contracts/menu';
import {
  byId,
  costSize,
  sizeNameProblems,
  type Coster,
} from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import { not, type SQL } from 'drizzle-orm';
import { InvalidError, NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { alphabetically } from '../database/paging';
import { deleteRecord, one } from '../database/records';
import type { RecipesQuery } from './dto/recipe.dto';
import {
  linesOfDrinks,
  nameSources,
  RecipeBookService,
} from './recipe-book.service';
import { refuseIfStale, resolveLines, revised } from './recipe-input';
import { menuItems } from './recipes.schema';
import {
  drinksWithIds,
  readDrinks,
  writeDrinks,
  type StoredDrink,
} from './stored-drinks';

export interface DrinkChanges {
  create: readonly CreateMenuItem[];
  update: readonly (UpdateMenuItem & { id: string })[];
}

const EMPTY_SIZE = { name: '', price: '0', lines: [] };

const blankDrink = (): StoredDrink => ({
  id: randomUUID(),
  name: '',
  category: '',
  method: '',
  archived: false,
  version: 0,
  sizes: [EMPTY_SIZE],
  optionIds: [],
  targetMarginPercent: null,
});

function sizesAfter(
  drink: StoredDrink,
  { sizes, price, lines }: UpdateMenuItem,
  coster: Coster,
): StoredDrink['sizes'] {
  if (!sizes) {
    const [first = EMPTY_SIZE, ...others] = drink.sizes;
    return [
      {
        name: first.name,
        price: price ?? first.price,
        lines: lines ? resolveLines(lines, coster, 'lines') : first.lines,
      },
      ...others,
    ];
  }
  if (price || lines) {
    throw new InvalidError({
      sizes: 'Send sizes, or a price and lines, not both.',
    });
  }
  if (sizes.length === 0)
    throw new InvalidError({ sizes: 'Give at least one.' });
  const problems = sizeNameProblems(sizes);
  if (Object.keys(problems).length > 0) throw new InvalidError(problems);
  return sizes.map((size, index) => ({
    name: size.name ?? '',
    price: size.price ?? '0',
    lines: resolveLines(size.lines ?? [], coster, `sizes.${index}.lines`),
  }));
}

/** Without `pricing`, which employees lack, no figure or target is given. */
function toMenuItem(
  drink: StoredDrink,
  coster: Coster,
  pricing: Pricing | null,
): MenuItem {
  const { id, name, category, method, archived, version, sizes, optionIds } =
    drink;
  const { price, lines } = sizes[0] ?? EMPTY_SIZE;
  const item = {
    id,
    name,
    category,
    method,
    archived,
    version,
    sizes,
    optionIds,
    price,
    lines,
  };
  if (!pricing) return item;
  const [first] = sizes.map((size) =>
    Object.assign(size, costSize(drink, size, coster, pricing)),
  );
  return Object.assign(item, {
    cost: first?.cost,
    marginPercent: first?.marginPercent,
    targetMarginPercent: drink.targetMarginPercent,
  });
}

@Injectable()
export class MenuItemsService {
  constructor(private readonly book: RecipeBookService) {}

  async list(scope: Scope, query: RecipesQuery): Promise<Page<MenuItem>> {
    const paging = alphabetically(menuItems.name, menuItems.id, query);
    const shown = query.includeArchived ? undefined : not(menuItems.archived);
    const drinks = await this.read(scope, paging.clauses(shown));
    return paging.of(drinks, ({ name }) => name);
  }

  /** Archived drinks too. */
  all(scope: Scope): Promise<MenuItem[]> {
    return this.read(scope);
  }

  get(scope: Scope, id: string): Promise<MenuItem> {
    return one(this.read(scope, drinksWithIds([id])), 'drink');
  }

  async create(scope: Scope, input: CreateMenuItem): Promise<MenuItem> {
    const ids = await this.saveMany(scope, { create: [input], update: [] });
    return one(this.read(scope, drinksWithIds(ids)), 'drink');
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateMenuItem,
  ): Promise<MenuItem> {
    await this.book.takeTurn(scope);
    refuseIfStale(await this.get(scope, id), changes);
    await this.saveMany(scope, { create: [], update: [{ ...changes, id }] });
    return this.get(scope, id);
  }

  /** Gives the ids: those created, then those updated. */
  async saveMany(
    scope: Scope,
    { create, update }: DrinkChanges,
  ): Promise<string[]> {
    await this.book.takeTurn(scope);
    const stored = byId(
      await readDrinks(scope.tx, drinksWithIds(update.map(({ id }) => id))),
    );
    const { coster } = await this.book.pantry(
      scope,
      [...create, ...update].flatMap((input) =>
        (input.sizes ?? [input]).flatMap(({ lines = [] }) => lines),
      ),
    );
    function apply(
      drink: StoredDrink | undefined,
      changes: UpdateMenuItem,
    ): StoredDrink {
      if (!drink) throw new NotFoundError('drink');
      const { price, lines, ...fields } = changes;
      return revised(drink, {
        ...fields,
        sizes: sizesAfter(drink, changes, coster),
      });
    }
    const drinks = [
      ...create.map((input) => apply(blankDrink(), input)),
      ...update.map(({ id, ...changes }) =>
        apply(stored.get(id.toLowerCase()), changes),
      ),
    ];
    await writeDrinks(scope.tx, drinks);
    return drinks.map(({ id }) => id);
  }

  async remove(scope: Scope, id: string): Promise<void> {
    await this.book.takeTurn(scope);
    await deleteRecord(scope.tx, menuItems, id, 'drink');
  }

  private async read(scope: Scope, clauses?: SQL): Promise<MenuItem[]> {
    const drinks = await readDrinks(scope.tx, clauses);
    const lines = linesOfDrinks(drinks);
    const { coster } = await this.book.pantry(scope, lines);
    nameSources(lines, coster);
    return drinks.map((drink) => toMenuItem(drink, coster, scope.pricing));
  }
}
