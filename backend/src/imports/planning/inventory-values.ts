import type {
  CreateInventoryItem,
  InventoryItem,
  Pack,
} from '@coffee-cart/core/contracts/inventory';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import {
  exact,
  toDecimal,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import { packOfOne } from '@coffee-cart/core/stock';
import {
  conversion,
  describeMissing,
  STANDARD_UNITS,
  unitLabel,
  type Measures,
  type Unit,
} from '@coffee-cart/core/units';
import type { InventoryFields } from '../columns/inventory';
import { asOwnUnit, mergeMeasures } from './measures';
import { stated, type RowReport } from './report';
import type { WithVendor } from './vendors';

export type ItemValues = WithVendor<CreateInventoryItem>;
export type ItemRow = RowReport<InventoryFields>;

type Field = keyof InventoryFields;
type Measured = Measures & { unit: Unit };

/** A new item is counted in the first unit that its row names. */
function unitOfRow({ fields }: ItemRow): Unit | undefined {
  return (
    fields.unit ??
    fields.quantity?.unit ??
    fields.packUnit ??
    fields.packSize?.unit ??
    fields.packCount?.unit
  );
}

function toStockUnit(
  row: ItemRow,
  field: Field,
  from: Unit,
  item: Measured,
): Exact | undefined {
  const converted = conversion(from, item.unit, item);
  if (converted.missing) {
    row.fail(
      field,
      `This item is counted in ${unitLabel(item.unit)}. Converting from ${unitLabel(from)} needs ${describeMissing(converted)}.`,
    );
  }
  return converted.factor;
}

function multiplied(
  row: ItemRow,
  field: Field,
  quantity: Decimal,
  factor: Exact | number,
): Decimal {
  const value = toDecimal(exact(quantity).mul(factor));
  if (
    Number(value) > Number(LIMITS.number) ||
    (value === '0' && quantity !== '0')
  ) {
    row.fail(field, 'This amount is out of range.');
  }
  return value;
}

function stockAmount(
  row: ItemRow,
  field: 'quantity' | 'reorderLevel' | 'adjustStep',
  item: Measured,
): Decimal | undefined {
  const amount = row.fields[field];
  if (!amount) return undefined;
  const unit = asOwnUnit(amount.unit ?? row.fields.unit ?? item.unit, item);
  if (unit === item.unit) return amount.quantity;
  const factor = toStockUnit(row, field, unit, item);
  return factor && multiplied(row, field, amount.quantity, factor);
}

/** A price without a size is for the usual pack or one bag, never one gram. */
function unsizedPack(
  row: ItemRow,
  price: Decimal,
  item: Measured,
  usual?: Pack | null,
): Pack | undefined {
  const { packUnit, unit } = row.fields;
  if (packUnit) return packOfOne(asOwnUnit(packUnit, item), price);
  if (usual) return { ...usual, price };
  if (!STANDARD_UNITS.has(item.unit) || (!unit && item.unit === 'each'))
    return packOfOne(item.unit, price);
  row.lacks('packSize', 'how much the price buys');
  return undefined;
}

function packOf(
  row: ItemRow,
  price: Decimal,
  item: Measured,
  usual?: Pack | null,
): Pack | undefined {
  const { packSize, packCount, packUnit, unit } = row.fields;
  const size = packSize ?? packCount;
  if (row.hasErrorIn('packSize') || row.hasErrorIn('packCount'))
    return undefined;
  if (!size) return unsizedPack(row, price, item, usual);

  const count =
    (packSize?.count ?? 1) * Number((packSize && packCount?.quantity) ?? 1);
  if (!Number.isInteger(count)) {
    row.fail('packCount', 'Must be a whole number.');
    return undefined;
  }
  return {
    quantity:
      count === 1
        ? size.quantity
        : multiplied(row, 'packSize', size.quantity, count),
    unit: asOwnUnit(size.unit ?? packUnit ?? unit ?? item.unit, item),
    price,
    ...(count > 1 && { count }),
  };
}

function priceOf(
  row: ItemRow,
  item: Measured,
  usual?: Pack | null,
): Pick<ItemValues, 'pack' | 'unitCost'> {
  const { packPrice, unitCost, unit = item.unit, packSize } = row.fields;
  if (packPrice !== undefined) {
    const pack = packOf(row, packPrice, item, usual);
    if (pack && pack.unit !== usual?.unit)
      toStockUnit(row, 'packSize', pack.unit, item);
    return { pack };
  }
  if (unitCost === undefined) return {};
  if (packSize) {
    row.warn(
      'unitCost',
      `Read as the cost of one ${unitLabel(unit)}, not of the pack.`,
    );
  }
  const per = asOwnUnit(unit, item);
  if (per === item.unit) return { unitCost };
  return toStockUnit(row, 'unitCost', per, item)
    ? { pack: packOfOne(per, unitCost) }
    : {};
}

/** The row as an item. A stored item keeps its unit, and amounts convert. */
export function itemValues(row: ItemRow, stored?: InventoryItem): ItemValues {
  const { fields } = row;
  const item = {
    ...mergeMeasures(row, stored),
    unit: stored?.unit ?? unitOfRow(row) ?? 'each',
  };
  return stated({
    name: fields.name ?? '',
    category: fields.category,
    unit: item.unit,
    quantity: stockAmount(row, 'quantity', item),
    reorderLevel: stockAmount(row, 'reorderLevel', item),
    adjustStep: stockAmount(row, 'adjustStep', item),
    ...priceOf(row, item, stored?.pack),
    vendor: fields.vendor,
    densityGPerMl: fields.densityGPerMl,
    yieldPercent: fields.yieldPercent,
    isPackaging: fields.isPackaging,
    unitSizes: fields.unitSizes && item.unitSizes,
  });
}
