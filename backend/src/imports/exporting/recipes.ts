import type {
  Line,
  MenuOption,
  Source,
} from '@coffee-cart/core/contracts/menu';
import {
  byId,
  optionSources,
  sourceId,
  type SizeRecipe,
} from '@coffee-cart/core/costing';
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
  sizes,
  writeTable,
  type CsvColumn,
  type Value,
} from './csv';

const { columns } = menuLayout;

interface RecipeRow {
  recipe: { id: string; name: string };
  drink?: StoredDrink;
  size?: SizeRecipe;
  batch?: StoredBatch;
  option?: MenuOption;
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

function recipeRows({ drinks, batches, options }: MenuState): RecipeRow[] {
  const onMenu = drinks.filter(({ archived }) => !archived);
  const used = new Set(
    [...onMenu.flatMap((drink) => drink.sizes), ...batches]
      .flatMap<Source>(({ lines }) => lines)
      .concat(options.flatMap(optionSources))
      .map(sourceId),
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
    ...options.map((option) =>
      eachLine(option.lines).map((line) => ({ recipe: option, option, line })),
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
  const optionsById = byId(state.options);
  const rows = recipeRows(state);

  /** A name, and an id too where a name is not enough. */
  function naming(
    field: 'ingredient' | 'replaces',
    sourceIn: (row: RecipeRow) => Source | undefined,
  ): [name: CsvColumn<RecipeRow>, id: CsvColumn<RecipeRow>[]] {
    const used = (row: RecipeRow) => {
      const source = sourceIn(row);
      return source && usablesById.get(sourceId(source));
    };
    const idOfNamesake = (row: RecipeRow): string | undefined =>
      namesakes.get(nameKey(used(row)?.name))?.[1] && used(row)?.id;
    return [
      [columns[field].label, (row) => used(row)?.name],
      rows.some(idOfNamesake)
        ? [[columns[`${field}Id`].label, idOfNamesake]]
        : [],
    ];
  }
  const [ingredient, ingredientIds] = naming(
    'ingredient',
    ({ line, option }) => line ?? option?.swap?.to,
  );
  const [replaces, replacedIds] = naming(
    'replaces',
    ({ option }) => option?.swap?.from,
  );
  const offers = ({ drink }: RecipeRow): Value => {
    const names = drink?.optionIds
      .flatMap((id) => optionsById.get(id)?.name ?? [])
      .sort();
    return names?.join(names.some((name) => name.includes(';')) ? '\n' : '; ');
  };

  return writeTable<RecipeRow>(
    [
      [columns.name.label, ({ recipe }) => recipe.name],
      [columns.size.label, ({ size }) => size?.name],
      [columns.category.label, ({ drink }) => drink?.category],
      [columns.price.label, ({ size }) => money(size?.price, state.currency)],
      ingredient,
      [columns.quantity.label, ({ line }) => figure(line?.quantity)],
      [columns.unit.label, ({ line }) => line && unitLabel(line.unit)],
      [
        columns.batchYield.label,
        ({ batch }) => batch && amount(batch.yieldQuantity, batch.yieldUnit),
      ],
      [
        columns.method.label,
        once(({ drink, batch }) => (drink ?? batch)?.method),
      ],
      [
        columns.targetMarginPercent.label,
        once(({ drink }) => percent(drink?.targetMarginPercent)),
      ],
      [
        columns.densityGPerMl.label,
        once(({ batch }) => figure(batch?.densityGPerMl)),
      ],
      [columns.unitSizes.label, once(({ batch }) => sizes(batch?.unitSizes))],
      [columns.options.label, once(offers)],
      [
        columns.upcharge.label,
        ({ option }) => money(option?.upcharge, state.currency),
      ],
      replaces,
      [columns.id.label, ({ recipe }) => recipe.id],
      ...ingredientIds,
      ...replacedIds,
    ],
    rows,
  );
}
