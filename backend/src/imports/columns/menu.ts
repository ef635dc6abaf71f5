import { MENU_LIMITS } from '@coffee-cart/core/contracts/menu';
import { amounts, units } from '../reading/amounts';
import type { Columns, FieldsOf, Layout } from '../reading/column';
import { percentages } from '../reading/numbers';
import { names, paragraphs, words } from '../reading/texts';
import {
  CATEGORY_HEADERS,
  densities,
  id,
  money,
  sizes,
  UNIT_HEADERS,
} from './shared';

const columns = {
  name: {
    label: 'Menu item',
    alsoCalled: 'drink, recipe, name, dish, beverage, product, item, title',
    read: names,
  },
  size: {
    label: 'Size',
    alsoCalled: 'size name, cup size, variation, variation name, variant',
    read: words,
  },
  category: {
    label: 'Category',
    alsoCalled: `${CATEGORY_HEADERS}, type`,
    read: words,
  },
  price: {
    label: 'Price',
    alsoCalled:
      'menu price, selling price, sell price, sale price, sales price, retail price',
    read: money,
  },
  ingredient: {
    label: 'Ingredient',
    alsoCalled:
      'ingredient name, ing name, ingredients, inventory item, stock item, component, item',
    read: names,
  },
  quantity: {
    label: 'Quantity',
    alsoCalled:
      'qty, amount, ingredient quantity, ingredient qty, quantity used, portion',
    measured: true,
    read: amounts({ positive: true }),
  },
  unit: {
    label: 'Unit',
    alsoCalled: `ingredient unit, ing meas, ${UNIT_HEADERS}`,
    read: units,
  },
  batchYield: {
    label: 'Batch yield',
    alsoCalled: 'batch size, batch makes',
    measured: true,
    read: amounts({ positive: true }),
  },
  method: {
    label: 'Method',
    alsoCalled: 'instructions, directions, preparation, steps',
    read: paragraphs,
  },
  targetMarginPercent: {
    label: 'Target margin %',
    alsoCalled: 'target margin percent',
    read: percentages({ most: MENU_LIMITS.targetPercent }),
  },
  densityGPerMl: { label: 'Batch density (g/ml)', read: densities },
  unitSizes: { ...sizes, label: 'Batch unit sizes' },
  upcharge: {
    label: 'Upcharge',
    alsoCalled: 'extra charge, surcharge',
    read: money,
  },
  replaces: { label: 'Replaces', alsoCalled: 'instead of', read: words },
  options: { label: 'Swaps and add-ons', read: paragraphs },
  id,
  ingredientId: { ...id, label: 'Ingredient app ID' },
  replacesId: { ...id, label: 'Replaced app ID' },
} satisfies Columns;

export type MenuFields = FieldsOf<typeof columns>;

export const menuLayout: Layout<typeof columns> = {
  columns,
  prefixes: 'menu item, item, drink, product, recipe',
  sheetName: /menu|recipe|drink/i,
};
