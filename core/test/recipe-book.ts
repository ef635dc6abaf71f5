import { expect } from '@jest/globals';
import Fraction from 'fraction.js';
import type { Pricing } from '../src/contracts/account';
import type { Ingredient } from '../src/contracts/inventory';
import type { Line } from '../src/contracts/menu';
import type { BatchRecipe, DrinkRecipe, RecipeBook } from '../src/costing';

export const PRICING: Pricing = {
  targetMarginPercent: '70',
  pricesIncludeTax: false,
  taxPercent: '0',
  priceStep: '0.05',
};

/** `item('Beans', '5 lb for 62.50')`; its name is its id. */
export function item(
  name: string,
  bought: string | null,
  more: Partial<Ingredient> = {},
): Ingredient {
  const [quantity = '', unit = 'g', , price = ''] = bought?.split(' ') ?? [];
  return {
    id: name,
    name,
    unit,
    densityGPerMl: null,
    unitSizes: [],
    yieldPercent: '100',
    isPackaging: false,
    pack: bought ? { quantity, unit, price } : null,
    ...more,
  };
}

/** `18 g Beans`, or `4 fl_oz @Brew` for a batch. */
export function line(text: string): Line {
  const [quantity = '', unit = '', name = ''] = text.split(' ');
  return name.startsWith('@')
    ? { batchId: name.slice(1), quantity, unit }
    : { inventoryItemId: name, quantity, unit };
}

export function batch(
  name: string,
  makes: string,
  ...lines: string[]
): BatchRecipe {
  const { quantity, unit } = line(makes);
  return {
    id: name,
    name,
    yieldQuantity: quantity,
    yieldUnit: unit,
    lines: lines.map(line),
  };
}

export function drink(
  name: string,
  price: string,
  ...lines: string[]
): DrinkRecipe {
  return {
    id: name,
    name,
    archived: false,
    optionIds: [],
    sizes: [{ name: '', price, lines: lines.map(line) }],
  };
}

export function book(parts: Partial<RecipeBook>): RecipeBook {
  return {
    ingredients: [],
    batches: [],
    drinks: [],
    options: [],
    pricing: PRICING,
    ...parts,
  };
}

/** Makes `toEqual` take 2/4 for 1/2. */
export function compareFractionsByValue(): void {
  expect.addEqualityTesters([
    (a, b) =>
      a instanceof Fraction && b instanceof Fraction ? a.equals(b) : undefined,
  ]);
}
