import type {
  InventoryItem,
  Pack,
} from '@coffee-cart/core/contracts/inventory';
import { currencyDigits, exact, toDecimal } from '@coffee-cart/core/numbers';
import { stockValue } from '@coffee-cart/core/stock';
import { unitLabel } from '@coffee-cart/core/units';
import { inventoryLayout } from '../columns/inventory';
import type { InventoryState } from '../planning/inventory';
import {
  figure,
  money,
  percent,
  rounded,
  sizes,
  spell,
  writeTable,
  type Value,
} from './csv';

function packSize({ quantity, count = 1 }: Pack): Value {
  const piece = toDecimal(exact(quantity).div(count));
  return count > 1 && exact(piece).mul(count).equals(quantity)
    ? `${count} x ${spell(piece)}`
    : figure(quantity);
}

export function writeInventory({
  items,
  vendors,
  currency,
}: InventoryState): string {
  const { columns } = inventoryLayout;
  return writeTable<InventoryItem>(
    [
      [columns.name.label, (item) => item.name],
      [columns.category.label, (item) => item.category],
      [columns.unit.label, (item) => unitLabel(item.unit)],
      [columns.quantity.label, (item) => figure(item.quantity)],
      [columns.reorderLevel.label, (item) => figure(item.reorderLevel)],
      [columns.packSize.label, ({ pack }) => pack && packSize(pack)],
      [columns.packUnit.label, ({ pack }) => pack && unitLabel(pack.unit)],
      [columns.packPrice.label, ({ pack }) => money(pack?.price, currency)],
      [columns.vendor.label, (item) => vendors.nameOf(item.vendorId)],
      ['Unit cost (calculated)', (item) => figure(item.unitCost)],
      [
        'Stock value (calculated)',
        (item) => rounded(stockValue(item), currencyDigits(currency)),
      ],
      [columns.adjustStep.label, (item) => figure(item.adjustStep)],
      [columns.densityGPerMl.label, (item) => figure(item.densityGPerMl)],
      [columns.yieldPercent.label, (item) => percent(item.yieldPercent)],
      [columns.isPackaging.label, (item) => (item.isPackaging ? 'yes' : 'no')],
      [columns.unitSizes.label, (item) => sizes(item.unitSizes)],
      [columns.id.label, (item) => item.id],
    ],
    items,
  );
}
