import { amounts, packSizes, units } from '../reading/amounts';
import type { Columns, FieldsOf, Layout } from '../reading/column';
import { percentages } from '../reading/numbers';
import { flags, names, words } from '../reading/texts';
import {
  CATEGORY_HEADERS,
  densities,
  id,
  money,
  sizes,
  UNIT_HEADERS,
  vendor,
} from './shared';

const columns = {
  name: {
    label: 'Name',
    alsoCalled: 'item, ingredient, product, title, article, description',
    read: names,
  },
  category: {
    label: 'Category',
    alsoCalled: `${CATEGORY_HEADERS}, type`,
    read: words,
  },
  unit: {
    label: 'Unit',
    alsoCalled: `stock unit, count unit, inventory unit, base unit, ${UNIT_HEADERS}`,
    read: units,
  },
  quantity: {
    label: 'In stock',
    alsoCalled:
      'on hand, quantity on hand, qty on hand, stock on hand, quantity in stock, qty in stock, current stock, current quantity, stock level, stock quantity, stock, count, quantity, qty, amount',
    measured: true,
    read: amounts(),
  },
  reorderLevel: {
    label: 'Reorder level',
    alsoCalled:
      'reorder point, reorder at, reorder, par, par level, min, minimum, min quantity, min qty, min stock, minimum stock, low stock, low stock alert',
    measured: true,
    read: amounts(),
  },
  packSize: {
    label: 'Pack size',
    alsoCalled:
      'package size, case size, purchase size, unit size, size, weight, net weight, volume, pack quantity, pack qty, package quantity, purchase quantity, purchase qty, pack',
    measured: true,
    read: packSizes,
  },
  packCount: {
    label: 'Pieces in a pack',
    alsoCalled:
      'pack count, case count, case pack, units per case, units per pack, qty per case, case quantity, case qty, pack quantity, pack qty, pack',
    read: amounts({ positive: true, most: '10000' }),
  },
  packUnit: {
    label: 'Pack unit',
    alsoCalled: 'package unit, purchase unit, size unit, pack uom',
    read: units,
  },
  packPrice: {
    label: 'Pack price',
    alsoCalled:
      'pack cost, package price, package cost, case price, case cost, price per pack, cost per pack, price per case, purchase price, purchase cost, cost price, cost, price',
    read: money,
  },
  unitCost: {
    label: 'Unit cost',
    alsoCalled:
      'cost per unit, cost unit, unit price, price per unit, price unit',
    read: money,
  },
  vendor,
  adjustStep: {
    label: 'Adjust step',
    alsoCalled: 'step',
    measured: true,
    read: amounts({ positive: true }),
  },
  densityGPerMl: {
    label: 'Density (g/ml)',
    alsoCalled: 'density, density g per ml',
    read: densities,
  },
  yieldPercent: {
    label: 'Yield %',
    alsoCalled: 'yield percent, usable',
    read: percentages({ least: '1', most: '100' }),
  },
  isPackaging: {
    label: 'Is packaging',
    read: flags,
  },
  unitSizes: sizes,
  id,
} satisfies Columns;

export type InventoryFields = FieldsOf<typeof columns>;

const BARE_QUANTITY = /^(\w+ )?(quantity|qty|amount)$/;

export const inventoryLayout: Layout<typeof columns> = {
  columns,
  prefixes: 'ing, ingredient, item, product',
  sheetName: /ingredient|inventory|stock|price|suppl/i,

  /** With no pack size, a plain "Price" is for one unit or for the quantity. */
  refine(mapping, headers, ask) {
    const price = mapping.get('packPrice');
    const quantity = mapping.get('quantity');
    const hasPack = ['packSize', 'packCount', 'packUnit', 'unitCost'].some(
      (field) => mapping.has(field),
    );
    if (price === undefined || hasPack) return;

    const mayBeSize =
      quantity !== undefined &&
      BARE_QUANTITY.test(headers[quantity] ?? '') &&
      !headers[quantity]?.match(/^(stock|current)/);
    const meaning =
      mayBeSize &&
      ask({
        id: 'quantity',
        text: 'Is the quantity what you have in stock, or what the price buys?',
        options: [
          { value: 'stock', label: 'What is in stock' },
          { value: 'pack', label: 'What the price buys' },
        ],
      });
    if (mayBeSize && meaning === 'pack') {
      mapping.delete('quantity');
      mapping.set('packSize', quantity);
    } else if (mapping.has('unit') && !headers[price]?.match(/pack|case/)) {
      mapping.delete('packPrice');
      mapping.set('unitCost', price);
    }
  },
};
