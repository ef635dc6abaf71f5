import type {
  CreateMenuItem,
  MenuItem,
} from '@coffee-cart/core/contracts/menu';
import { methodSteps } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import { drinkWrites } from '../../../api/menu';
import {
  columnKey,
  describeRows,
  linesIn,
  toRows,
  type Column,
  type RowsValues,
} from '../editor/rows';
import type { RecipeKind } from '../editor/use-recipe-form';

export interface SizeValues extends Column {
  price: Decimal | null;
}

export interface DrinkValues extends RowsValues {
  name: string;
  category: string | null;
  sizes: SizeValues[];
  optionIds: string[];
  method: string;
  targetMarginPercent: Decimal | null;
}

export const drinkKind: RecipeKind<MenuItem, DrinkValues, CreateMenuItem> = {
  noun: 'drink',
  listOf: (book) => book.drinks,
  page: 'Drink',
  writes: drinkWrites,

  toValues: (drink) => ({
    name: drink?.name ?? '',
    category: drink?.category || null,
    sizes: (drink?.sizes ?? [{ name: '', price: null }]).map(
      ({ name, price }, index) => ({ key: columnKey(index), name, price }),
    ),
    rows: toRows(drink?.sizes ?? []),
    optionIds: drink?.optionIds ?? [],
    method: drink?.method ?? '',
    targetMarginPercent: drink?.targetMarginPercent ?? null,
  }),

  toInput: ({ rows, sizes, category, ...fields }) => ({
    ...fields,
    category: category ?? '',
    sizes: sizes.map(({ key, name, price }) => ({
      name,
      price: price ?? '0',
      lines: linesIn(rows, key),
    })),
  }),

  describe: (drink, { money, optionName }) => [
    [drink.name, drink.category].filter(Boolean).join(' · '),
    ...drink.sizes.flatMap(({ key, name, price }) =>
      [`Price ${money(price)}`, ...describeRows(drink.rows, key)].map((fact) =>
        name ? `${name}: ${fact}` : fact,
      ),
    ),
    ...drink.optionIds.map((id) => `Offers ${optionName(id)}`),
    ...(drink.targetMarginPercent
      ? [`Target ${drink.targetMarginPercent}%`]
      : []),
    ...methodSteps(drink.method),
  ],
};
