import type { Ingredient, Pack } from '@coffee-cart/core/contracts/inventory';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { packOfOne } from '@coffee-cart/core/stock';
import type { Unit } from '@coffee-cart/core/units';

// The fields in this folder find these values through a `FormProvider`.

export type MeasureValues = Pick<
  Ingredient,
  'name' | 'unit' | 'densityGPerMl' | 'unitSizes'
>;

export interface PriceValues {
  pricedBy: 'unit' | 'pack';
  unitCost: Decimal | null;
  packCount: Decimal | null;
  packSize: Decimal | null;
  /** Null follows the stock unit. */
  packUnit: Unit | null;
  packPrice: Decimal | null;
}

export type PricedValues = MeasureValues & PriceValues;

export function priceValues({
  unit,
  pack,
}: Pick<Ingredient, 'unit' | 'pack'>): PriceValues {
  const blank = {
    unitCost: null,
    packCount: '1',
    packSize: null,
    packUnit: null,
    packPrice: null,
  };
  if (!pack) return { ...blank, pricedBy: 'unit' };
  const { quantity, price, count = 1 } = pack;
  if (pack.unit === unit && count === 1 && exact(quantity).equals(1)) {
    return { ...blank, pricedBy: 'unit', unitCost: price };
  }
  return {
    pricedBy: 'pack',
    unitCost: null,
    packCount: String(count),
    packSize: toDecimal(exact(quantity).div(count)),
    packUnit: pack.unit,
    packPrice: price,
  };
}

export function pricedValues(
  item: MeasureValues & Pick<Ingredient, 'pack'>,
): PricedValues {
  const { name, unit, densityGPerMl, unitSizes } = item;
  return { name, unit, densityGPerMl, unitSizes, ...priceValues(item) };
}

/** Null until enough has been typed. */
export function packFrom(values: PricedValues): Pack | null {
  const { unit, unitCost, packSize, packUnit, packPrice: price } = values;
  if (values.pricedBy === 'unit') {
    return unitCost === null ? null : packOfOne(unit, unitCost);
  }
  const count = Number(values.packCount ?? 1);
  const size = exact(packSize ?? '0');
  if (price === null || size.lte(0) || !Number.isInteger(count) || count < 1)
    return null;
  const quantity = toDecimal(size.mul(String(values.packCount ?? 1)));
  return {
    quantity,
    unit: packUnit ?? unit,
    price,
    ...(count > 1 && { count }),
  };
}
