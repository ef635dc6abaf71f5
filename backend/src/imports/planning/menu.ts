import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type { MenuOption } from '@coffee-cart/core/contracts/menu';
import { byId, withRecords, type BatchRecipe } from '@coffee-cart/core/costing';
import type { MenuFields } from '../columns/menu';
import type { Table } from '../reading/table';
import {
  draftBatch,
  planBatches,
  refuseUseOfFailed,
  type BatchDraft,
  type BatchValues,
  type StoredBatch,
} from './batches';
import { nameKey } from './compare';
import {
  checkLimits,
  compareDrink,
  drinkValues,
  type DrinkValues,
  type MenuContext,
  type StoredDrink,
} from './drinks';
import { inTurns } from './in-turns';
import { groupBy, matchRecords, type Pairing } from './match';
import {
  compareOption,
  MOST_OPTIONS,
  OptionBook,
  optionValues,
  type OptionValues,
} from './options';
import { LineReader } from './recipe-lines';
import { gatherRecipes, type RecipeKind, type RecipeRows } from './recipe-rows';
import {
  noCounts,
  Outcomes,
  reportsOf,
  type Plan,
  type Writes,
} from './report';
import { showRow } from './show-menu-row';

export interface MenuState {
  ingredients: readonly Ingredient[];
  batches: readonly StoredBatch[];
  options: readonly MenuOption[];
  drinks: readonly StoredDrink[];
  currency: string;
}

export interface MenuWrites {
  batches: Writes<BatchValues>;
  options: Writes<OptionValues>;
  drinks: Writes<DrinkValues>;
}

/** What recipes can be made of, the file's own batches included. */
interface Pantry {
  reader: LineReader;
  drafts: ReadonlyMap<string, BatchDraft>;
}

function findStored<
  Stored extends { id: string; name: string; archived?: boolean },
>(
  recipes: readonly RecipeRows[],
  records: readonly Stored[],
  changesNothing: (recipe: RecipeRows, record: Stored) => boolean = () => false,
): Map<RecipeRows, Stored> {
  const byName = (archived: boolean): Pairing<RecipeRows, Stored> => ({
    ofEntry: ({ name }) => nameKey(name),
    ofRecord: (record) =>
      Boolean(record.archived) === archived ? nameKey(record.name) : '',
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

/** A name that several kinds share means the drink, or else the batch. */
function kindsOf({
  options,
  batches,
  drinks,
}: MenuState): Map<string, RecipeKind> {
  const named = (kind: RecipeKind, records: readonly { name: string }[]) =>
    records.map(({ name }) => [nameKey(name), kind] as const);
  return new Map([
    ...named('option', options),
    ...named('batch', batches),
    ...named('drink', drinks),
  ]);
}

/** Gives the options as they would then be. */
function planOptions(
  recipes: readonly RecipeRows[],
  { options, currency }: MenuState,
  { reader, drafts }: Pantry,
  outcomes: Outcomes<OptionValues>,
): OptionBook {
  const stored = findStored(recipes, options);
  const known = byId<{ id: string; name: string }>(options);
  for (const [position, recipe] of recipes.entries()) {
    const { rows } = recipe;
    if (position >= MOST_OPTIONS)
      rows[0].fail(
        null,
        `A file holds at most ${MOST_OPTIONS} swaps and add-ons.`,
      );
    const option = stored.get(recipe);
    const values = optionValues(recipe, option, reader);
    refuseUseOfFailed(recipe, drafts, reader);
    outcomes.decide(
      rows,
      values,
      option && {
        id: option.id,
        ...compareOption(values, option, reader, currency),
      },
    );
    if (rows[0].shown.action !== 'error') known.set(values.id, values);
  }
  return new OptionBook(known);
}

async function planDrinks(
  recipes: readonly RecipeRows[],
  drinks: readonly StoredDrink[],
  context: MenuContext & Pantry,
  outcomes: Outcomes<DrinkValues>,
): Promise<void> {
  const { reader, options, drafts } = context;
  const wanted = new Map(
    recipes.map((recipe) => [recipe, drinkValues(recipe, reader)]),
  );
  const stored = findStored(recipes, drinks, (recipe, drink) => {
    const values = wanted.get(recipe);
    return (
      !!values && compareDrink(values, drink, context).changes.length === 0
    );
  });
  for await (const [recipe, values] of inTurns(wanted)) {
    const drink = stored.get(recipe);
    values.optionIds = options.idsIn(recipe.rows, drink?.optionIds);
    const found = drink && {
      id: drink.id,
      ...compareDrink(values, drink, context),
    };
    const sizes = found?.update.sizes ?? drink?.sizes ?? [];
    checkLimits(
      recipe.rows,
      values,
      Math.max(values.sizes.length, sizes.length),
    );
    refuseUseOfFailed(recipe, drafts, reader);
    outcomes.decide(recipe.rows, values, found);
  }
}

export async function planMenu(
  table: Table<MenuFields>,
  state: MenuState,
): Promise<Plan<MenuWrites>> {
  const { ingredients, currency } = state;
  const rows = reportsOf(table);
  const recipes = groupBy(
    gatherRecipes(rows, kindsOf(state)),
    ({ kind }) => kind,
  );
  const ofKind = (kind: RecipeKind): RecipeRows[] => recipes.get(kind) ?? [];
  const counts = noCounts();
  const batches = new Outcomes<BatchValues>(counts);
  const options = new Outcomes<OptionValues>(counts);
  const drinks = new Outcomes<DrinkValues>(counts);

  const storedBatches = findStored(ofKind('batch'), state.batches);
  const drafts = ofKind('batch').map((recipe) =>
    draftBatch(recipe, storedBatches.get(recipe)),
  );
  const reader = new LineReader({
    ingredients,
    batches: withRecords<BatchRecipe>(state.batches, drafts),
  });
  const pantry = { reader, drafts: byId(drafts) };
  planBatches(drafts, state.batches, reader, batches);
  const offered = planOptions(ofKind('option'), state, pantry, options);
  await planDrinks(
    ofKind('drink'),
    state.drinks,
    { ...pantry, options: offered, currency },
    drinks,
  );

  for await (const row of inTurns(rows)) showRow(row, reader, currency);
  return {
    rows: rows.map(({ shown }) => shown),
    counts,
    writes: {
      batches: batches.writes,
      options: options.writes,
      drinks: drinks.writes,
    },
  };
}
