import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { conversion, formatAmount } from '@coffee-cart/core/units';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { MeasureQuestion } from './fields/MeasureQuestion';
import { priceValues } from './fields/values';
import { itemValues, type ItemValues } from './item-values';

type Field = keyof ItemValues;

const PRICE = Object.keys(priceValues({ unit: '' })) as Field[];
const IN_STOCK_UNITS: Field[][] = [
  ['quantity'],
  ['reorderLevel'],
  ['adjustStep'],
  PRICE,
];

/** Converts the form along with its unit, apart from what has been typed over. */
export function UnitChange({
  item,
}: {
  item: InventoryItem;
}): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<ItemValues>();
  const [unit, densityGPerMl, unitSizes] = useWatch({
    control,
    name: ['unit', 'densityGPerMl', 'unitSizes'],
  });
  const shown = useRef(itemValues(item));

  useEffect(() => {
    const converted = itemValues(item, { unit, densityGPerMl, unitSizes });
    for (const fields of IN_STOCK_UNITS) {
      if (fields.every((field) => getValues(field) === shown.current[field])) {
        for (const field of fields) {
          if (converted[field] !== getValues(field))
            setValue(field, converted[field]);
        }
      }
    }
    shown.current = converted;
  }, [item, unit, densityGPerMl, unitSizes, getValues, setValue]);

  if (unit === item.unit) return null;
  const { factor } = conversion(item.unit, unit, { densityGPerMl, unitSizes });
  if (!factor) return <MeasureQuestion from={item.unit} to={unit} />;
  return (
    <Notice
      icon={ArrowLeftRight}
      title={`${formatAmount(item.quantity, item.unit)} becomes ${formatAmount(factor.mul(item.quantity), unit)}`}
      message="The reorder level, step and unit cost convert too. Recipes cost the same."
    />
  );
}
