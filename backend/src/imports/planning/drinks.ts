import type { ImportChange } from '@coffee-cart/core/contracts/imports';
import {
  MENU_LIMITS,
  type CreateMenuItem,
  type Line,
} from '@coffee-cart/core/contracts/menu';
import {
  servingName,
  sourceOf,
  type DrinkRecipe,
} from '@coffee-cart/core/costing';
import { formatMoney, type Decimal } from '@coffee-cart/core/numbers';
import {
  asName,
  asNumber,
  asPercent,
  asText,
  difference,
  nameKey,
} from './compare';
import { groupBy } from './match';
import type { OptionBook } from './options';
import type { LineReader } from './recipe-lines';
import { agreedValue, type MenuRow, type RecipeRows } from './recipe-rows';
import { stated, type Difference } from './report';

export type StoredDrink = DrinkRecipe & { category: string; method: string };

/** What a drink's rows are read against. */
export interface MenuContext {
  reader: LineReader;
  options: OptionBook;
  currency: string;
}

interface Size {
  name: string;
  price?: Decimal;
  lines?: Line[];
}

export type DrinkValues = Omit<CreateMenuItem, 'sizes'> & { sizes: Size[] };

export function drinkValues(
  { name, rows }: RecipeRows,
  reader: LineReader,
): DrinkValues {
  const bySize = groupBy(rows, ({ fields }) => `size ${nameKey(fields.size)}`);
  return stated({
    name,
    category: agreedValue(rows, 'category'),
    method: agreedValue(rows, 'method'),
    targetMarginPercent: agreedValue(rows, 'targetMarginPercent'),
    sizes: [...bySize.values()].map((sizeRows) =>
      stated({
        name: sizeRows[0]?.fields.size ?? '',
        price: agreedValue(sizeRows, 'price'),
        lines: reader.read(sizeRows),
      }),
    ),
  });
}

/** Sizes that the file leaves out stay as they are. */
function mergeSizes(
  wanted: readonly Size[],
  drink: StoredDrink,
  reader: LineReader,
  currency: string,
): { sizes: Size[]; changes: ImportChange[] } {
  const sizes: Size[] = drink.sizes.map(({ name, price, lines }) => ({
    name,
    price,
    lines: lines.map((line) => ({
      ...sourceOf(line),
      quantity: line.quantity,
      unit: line.unit,
    })),
  }));
  const changes: ImportChange[] = [];
  for (const { name, ...values } of wanted.slice(0, MENU_LIMITS.sizes + 1)) {
    // A drink in one size needs no name for it, in the file or in the app.
    let size =
      sizes.find((known) => nameKey(known.name) === nameKey(name)) ??
      sizes.find((known) => sizes.length === 1 && !(known.name && name));
    if (!size) sizes.push((size = { name: '' }));
    if (name && !size.name) {
      size.name = name;
      changes.push({ label: 'New size', from: null, to: name });
    }
    const found = difference(values, size, {
      price: asNumber(servingName('Price', size.name), (price) =>
        formatMoney(price, currency),
      ),
      lines: { ...reader.comparison, label: servingName('Recipe', size.name) },
    });
    Object.assign(size, found.update);
    changes.push(...found.changes);
  }
  return { sizes, changes };
}

export function compareDrink(
  values: DrinkValues,
  drink: StoredDrink,
  { reader, options, currency }: MenuContext,
): Difference<DrinkValues> {
  const { sizes: wanted, ...details } = values;
  const { update, changes } = difference(details, drink, {
    name: asName('Name'),
    category: asText('Category'),
    method: asText('Method'),
    targetMarginPercent: asPercent('Target margin'),
    optionIds: {
      label: 'Swaps and add-ons',
      same: (a, b) => a.length === b.length && a.every((id) => b.includes(id)),
      show: (ids) => options.show(ids),
    },
  });
  const merged = mergeSizes(wanted, drink, reader, currency);
  return {
    update:
      merged.changes.length > 0 ? { ...update, sizes: merged.sizes } : update,
    changes: [...changes, ...merged.changes],
  };
}

/** `sizeCount` is how many sizes the drink would have. */
export function checkLimits(
  rows: readonly MenuRow[],
  { optionIds = [] }: DrinkValues,
  sizeCount: number,
): void {
  if (optionIds.length > MENU_LIMITS.options) {
    rows[0]?.fail('options', `A drink offers at most ${MENU_LIMITS.options}.`);
  }
  if (sizeCount > MENU_LIMITS.sizes) {
    rows[0]?.fail('size', `A drink has at most ${MENU_LIMITS.sizes} sizes.`);
  }
  for (const row of sizeCount > 1 ? rows : []) {
    if (!row.fields.size)
      row.lacks('size', "which of the drink's sizes this is");
  }
}
