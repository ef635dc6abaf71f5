import type {
  InventoryItem,
  UpdateInventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import { toDecimal, toFixed, type Decimal } from '@coffee-cart/core/numbers';
import { convertAmounts } from '@coffee-cart/core/stock';
import { conversion } from '@coffee-cart/core/units';
import {
  packFrom,
  pricedValues,
  type MeasureValues,
  type PricedValues,
} from './fields/values';

export interface ItemValues extends PricedValues {
  category: string | null;
  quantity: Decimal | null;
  reorderLevel: Decimal | null;
  adjustStep: Decimal | null;
  yieldPercent: Decimal | null;
  isPackaging: boolean;
  vendorId: string | null;
}

export const NEW_ITEM: ItemValues = {
  ...pricedValues({
    name: '',
    unit: 'each',
    densityGPerMl: null,
    unitSizes: [],
  }),
  category: null,
  quantity: null,
  reorderLevel: null,
  adjustStep: '1',
  yieldPercent: '100',
  isPackaging: false,
  vendorId: null,
};

// Only for reading: a field that is left as shown is not sent.
const shortened = (amount: Decimal): Decimal => toDecimal(toFixed(amount, 6));

/** The form's values for an item, in another unit if `measures` has one. */
export function itemValues(
  item: InventoryItem,
  measures: Omit<MeasureValues, 'name'> = item,
): ItemValues {
  const { factor } = conversion(item.unit, measures.unit, measures);
  const amounts = factor ? convertAmounts(item, factor) : item;
  return {
    ...pricedValues({ ...item, unit: measures.unit }),
    unit: item.unit,
    category: item.category || null,
    quantity: shortened(amounts.quantity),
    reorderLevel: shortened(amounts.reorderLevel),
    adjustStep: shortened(amounts.adjustStep),
    yieldPercent: item.yieldPercent,
    isPackaging: item.isPackaging,
    vendorId: item.vendorId ?? null,
  };
}

export function toItem(
  values: ItemValues,
): Required<Omit<UpdateInventoryItem, 'unitCost' | 'priceDate'>> {
  const { name, unit, densityGPerMl, unitSizes, isPackaging, vendorId } =
    values;
  return {
    name,
    unit,
    densityGPerMl,
    unitSizes,
    isPackaging,
    vendorId,
    category: values.category ?? '',
    quantity: values.quantity ?? '0',
    reorderLevel: values.reorderLevel ?? '0',
    adjustStep: values.adjustStep ?? '1',
    yieldPercent: values.yieldPercent ?? '100',
    pack: packFrom(values),
  };
}

/** Only what the person changed, so that stock taken meanwhile stays taken. */
export function changesTo(
  item: InventoryItem,
  values: ItemValues,
): UpdateInventoryItem {
  const untouched: Record<string, unknown> = toItem(itemValues(item, values));
  return Object.fromEntries(
    Object.entries(toItem(values)).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(untouched[field]),
    ),
  );
}
