import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { Line } from '@coffee-cart/core/contracts/menu';
import {
  byId,
  Coster,
  costSize,
  describeProblem,
  netPrice,
  pricingFor,
  sourceId,
  STANDING_LABELS,
  type SizeRecipe,
} from '@coffee-cart/core/costing';
import { currencyDigits } from '@coffee-cart/core/numbers';
import { unitLabel } from '@coffee-cart/core/units';
import { menuLayout } from '../columns/menu';
import type { StoredBatch } from '../planning/batches';
import { nameKey } from '../planning/compare';
import type { StoredDrink } from '../planning/drinks';
import { groupBy } from '../planning/match';
import type { MenuState } from '../planning/menu';
import {
  amount,
  figure,
  money,
  percent,
  rounded,
  sizes,
  writeTable,
  type CsvColumn,
  type Value,
} from './csv';

const { columns } = menuLayout;

interface RecipeRow {
  recipe: StoredDrink | StoredBatch;
  drink?: StoredDrink;
  size?: SizeRecipe;
  batch?: StoredBatch;
  line?: Line;
  isFirst: boolean;
}

/** A recipe without ingredients still takes a row. */
const eachLine = (lines: readonly Line[]): readonly (Line | undefined)[] =>
  lines.length > 0 ? lines : [undefined];

/** What belongs to the whole recipe is written on its first row. */
const once =
  (cell: (row: RecipeRow) => Value) =>
  (row: RecipeRow): Value =>
    row.isFirst ? cell(row) : null;

function recipeRows({ drinks, batches }: MenuState): RecipeRow[] {
  const onMenu = drinks.filter(({ archived }) => !archived);
  const used = new Set(
    [...onMenu.flatMap((drink) => drink.sizes), ...batches].flatMap(
      ({ lines }) => lines.map(sourceId),
    ),
  );
  const rowsByRecipe = [
    ...onMenu.map((drink) =>
      drink.sizes.flatMap((size) =>
        eachLine(size.lines).map((line) => ({
          recipe: drink,
          drink,
          size,
          line,
        })),
      ),
    ),
    ...batches
      .filter(({ id, archived }) => !archived || used.has(id))
      .map((batch) =>
        eachLine(batch.lines).map((line) => ({ recipe: batch, batch, line })),
      ),
  ];
  return rowsByRecipe.flatMap((rows) =>
    rows.map((row, position) => ({ ...row, isFirst: position === 0 })),
  );
}

export function writeRecipes(state: MenuState): string {
  const usables = [...state.ingredients, ...state.batches];
  const usablesById = byId(usables);
  const namesakes = groupBy(usables, ({ name }) => nameKey(name));
  const usedBy = ({ line }: RecipeRow) =>
    line && usablesById.get(sourceId(line));
  const idOfNamesake = (row: RecipeRow): string | undefined => {
    const used = usedBy(row);
    return used && namesakes.get(nameKey(used.name))?.[1] && used.id;
  };
  const rows = recipeRows(state);
  const ingredientIds: CsvColumn<RecipeRow>[] = rows.some(idOfNamesake)
    ? [[columns.ingredientId.label, idOfNamesake]]
    : [];

  return writeTable<RecipeRow>(
    [
      [columns.name.label, ({ recipe }) => recipe.name],
      [columns.size.label, ({ size }) => size?.name],
      [columns.category.label, ({ drink }) => drink?.category],
      [columns.price.label, ({ size }) => money(size?.price, state.currency)],
      [columns.ingredient.label, (row) => usedBy(row)?.name],
      [columns.quantity.label, ({ line }) => figure(line?.quantity)],
      [columns.unit.label, ({ line }) => line && unitLabel(line.unit)],
      [
        columns.batchYield.label,
        ({ batch }) => batch && amount(batch.yieldQuantity, batch.yieldUnit),
      ],
      [columns.method.label, once(({ recipe }) => recipe.method)],
      [
        columns.targetMarginPercent.label,
        once(({ drink }) => percent(drink?.targetMarginPercent)),
      ],
      [
        columns.densityGPerMl.label,
        once(({ batch }) => figure(batch?.densityGPerMl)),
      ],
      [columns.unitSizes.label, once(({ batch }) => sizes(batch?.unitSizes))],
      [columns.id.label, ({ recipe }) => recipe.id],
      ...ingredientIds,
    ],
    rows,
  );
}

/** A row for each size. Imported back, it sets prices and leaves recipes be. */
export function writeCostedMenu(state: MenuState, pricing: Pricing): string {
  const { currency } = state;
  const places = currencyDigits(currency) + 2;
  const coster = new Coster(state);
  const rows = state.drinks
    .filter(({ archived }) => !archived)
    .flatMap((drink) =>
      drink.sizes.map((size) => ({
        drink,
        size,
        ...costSize(drink, size, coster, pricing),
      })),
    );
  return writeTable(
    [
      [columns.name.label, ({ drink }) => drink.name],
      [columns.size.label, ({ size }) => size.name],
      [columns.category.label, ({ drink }) => drink.category],
      [columns.price.label, ({ size }) => money(size.price, currency)],
      ['Cost to make', ({ cost }) => rounded(cost, places)],
      [
        'Profit',
        ({ size, cost }) =>
          rounded(cost && netPrice(size.price, pricing).sub(cost), places),
      ],
      ['Margin %', ({ marginPercent }) => rounded(marginPercent, 1)],
      [
        'Margin aimed for %',
        ({ drink }) => figure(pricingFor(drink, pricing).targetMarginPercent),
      ],
      [
        'Suggested price',
        ({ suggestedPrice }) => money(suggestedPrice, currency),
      ],
      ['Standing', ({ standing }) => STANDING_LABELS[standing]],
      [
        'What is missing',
        ({ problems }) => problems.map(describeProblem).join('; '),
      ],
      [columns.id.label, ({ drink }) => drink.id],
    ],
    rows,
  );
}
