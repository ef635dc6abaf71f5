import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import {
  byId,
  servingName,
  withRecords,
  type BatchRecipe,
} from '@coffee-cart/core/costing';
import { formatMoney } from '@coffee-cart/core/numbers';
import { formatAmount } from '@coffee-cart/core/units';
import type { MenuFields } from '../columns/menu';
import type { Table } from '../reading/table';
import {
  draftBatch,
  planBatches,
  refuseUseOfFailed,
  type BatchValues,
  type StoredBatch,
} from './batches';
import { nameKey } from './compare';
import {
  checkSizes,
  compareDrink,
  drinkValues,
  type DrinkValues,
  type StoredDrink,
} from './drinks';
import { inTurns } from './in-turns';
import { matchRecords, type Pairing } from './match';
import { LineReader } from './recipe-lines';
import { gatherRecipes, type MenuRow, type RecipeRows } from './recipe-rows';
import {
  inOneLine,
  noCounts,
  Outcomes,
  reportsOf,
  stated,
  type Plan,
  type Writes,
} from './report';

export interface MenuState {
  ingredients: readonly Ingredient[];
  batches: readonly StoredBatch[];
  drinks: readonly StoredDrink[];
  currency: string;
}

export interface MenuWrites {
  batches: Writes<BatchValues>;
  drinks: Writes<DrinkValues>;
}

function findStored<Stored extends StoredBatch | StoredDrink>(
  recipes: readonly RecipeRows[],
  records: readonly Stored[],
  changesNothing: (recipe: RecipeRows, record: Stored) => boolean = () => false,
): Map<RecipeRows, Stored> {
  const byName = (archived: boolean): Pairing<RecipeRows, Stored> => ({
    ofEntry: ({ name }) => nameKey(name),
    ofRecord: (record) =>
      record.archived === archived ? nameKey(record.name) : '',
  });
  const matches = matchRecords(recipes, records, {
    identify: (recipe) => recipe,
    pairings: [byName(false), byName(true)],
    changesNothing,
    onAmbiguous: ({ rows }) =>
      rows[0].fail(
        'name',
        'Several recipes have this name. Rename one, or edit an export, which tells them apart.',
      ),
  });
  for (const [{ rows }, { archived }] of matches) {
    if (archived)
      rows[0].warn('name', 'This recipe is archived, and stays so.');
  }
  return matches;
}

/** A row's values are those of a `POST` with this one line. */
function showRow(row: MenuRow, reader: LineReader, currency: string): void {
  const {
    name = '',
    size,
    category,
    price,
    ingredient,
    batchYield,
    method,
    targetMarginPercent,
  } = row.fields;
  const { quantity: amount, unit = amount?.unit } = row.fields;
  const line = reader.lineOf(row);
  row.show(
    servingName(name, size ?? ''),
    inOneLine([
      line ? reader.describe(line) : ingredient,
      price && `sells for ${formatMoney(price, currency)}`,
      batchYield?.unit &&
        `batch of ${formatAmount(batchYield.quantity, batchYield.unit)}`,
    ]),
    stated({
      name,
      size,
      category,
      price,
      method,
      targetMarginPercent,
      yieldQuantity: batchYield?.quantity,
      yieldUnit: batchYield?.unit,
      lines: ingredient
        ? [{ name: ingredient, quantity: amount?.quantity, unit, ...line }]
        : [],
    }),
  );
}

export async function planMenu(
  table: Table<MenuFields>,
  state: MenuState,
): Promise<Plan<MenuWrites>> {
  const { ingredients, currency } = state;
  const rows = reportsOf(table);
  const onlyBatches = new Set(state.batches.map(({ name }) => nameKey(name)));
  for (const { name } of state.drinks) onlyBatches.delete(nameKey(name));
  const recipes = gatherRecipes(rows, (name) => onlyBatches.has(name));
  const counts = noCounts();

  const batchRecipes = recipes.filter(({ isBatch }) => isBatch);
  const storedBatches = findStored(batchRecipes, state.batches);
  const drafts = batchRecipes.map((recipe) =>
    draftBatch(recipe, storedBatches.get(recipe)),
  );
  const reader = new LineReader({
    ingredients,
    batches: withRecords<BatchRecipe>(state.batches, drafts),
  });
  const batches = new Outcomes<BatchValues>(counts);
  planBatches(drafts, state.batches, reader, batches);

  const wanted = new Map(
    recipes
      .filter(({ isBatch }) => !isBatch)
      .map((recipe) => [recipe, drinkValues(recipe, reader)]),
  );
  const storedDrinks = findStored(
    [...wanted.keys()],
    state.drinks,
    (recipe, drink) => {
      const values = wanted.get(recipe);
      return (
        !!values &&
        compareDrink(values, drink, reader, currency).changes.length === 0
      );
    },
  );
  const draftsById = byId(drafts);
  const drinks = new Outcomes<DrinkValues>(counts);
  for await (const [recipe, values] of inTurns(wanted)) {
    const drink = storedDrinks.get(recipe);
    const found = drink && {
      id: drink.id,
      ...compareDrink(values, drink, reader, currency),
    };
    checkSizes(
      recipe.rows,
      Math.max(
        values.sizes.length,
        (found?.update.sizes ?? drink?.sizes ?? []).length,
      ),
    );
    refuseUseOfFailed(recipe, draftsById, reader);
    drinks.decide(recipe.rows, values, found);
  }

  for await (const row of inTurns(rows)) showRow(row, reader, currency);
  return {
    rows: rows.map(({ shown }) => shown),
    counts,
    writes: { batches: batches.writes, drinks: drinks.writes },
  };
}
