import { formatCostPer, formatPack, unitCostOf } from '@coffee-cart/core/stock';
import {
  conversion,
  describeMissing,
  ownUnits,
  unitLabel,
  type Unit,
} from '@coffee-cart/core/units';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useBusiness } from '../../../auth/account';
import { Columns } from '../../../components/Columns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { MoneyField } from '../../../components/form/MoneyField';
import { NumberField } from '../../../components/form/NumberField';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { MeasureQuestion } from './MeasureQuestion';
import { UnitBox } from './UnitField';
import { packFrom, type PricedValues } from './values';

const WAYS = [
  { value: 'unit', label: 'Per unit' },
  { value: 'pack', label: 'As you buy it' },
] as const;

/** The enclosing form's values, as they are typed. */
const usePricedValues = (): PricedValues =>
  useWatch<PricedValues>() as PricedValues;

function unconvertible(_: string, values: PricedValues): string | undefined {
  const gap = conversion(values.packUnit ?? values.unit, values.unit, values);
  return gap.missing && `This price needs ${describeMissing(gap)}`;
}

interface Props {
  required?: boolean;
  /** The unit that the item is leaving, which the form already asks about. */
  formerUnit?: Unit;
}

function PackFields({ required, formerUnit }: Props): ReactElement {
  const { control, setValue } = useFormContext<PricedValues>();
  const { currency } = useBusiness();
  const values = usePricedValues();
  const packUnit = values.packUnit ?? values.unit;
  const pack = packFrom(values);
  const cost = unitCostOf({ ...values, pack });
  const isBegun =
    required || values.packSize !== null || values.packPrice !== null;
  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name="packCount"
          label="How many"
          suffix="×"
          whole
          min="1"
          max="1000000"
        />
        <NumberField
          control={control}
          name="packSize"
          label="Size"
          required={isBegun}
          positive
        />
        <UnitBox
          label="Pack unit"
          own={ownUnits(values)}
          value={packUnit}
          onChange={(unit) => setValue('packUnit', unit, { shouldDirty: true })}
        />
      </Columns>
      <MoneyField
        control={control}
        name="packPrice"
        label="Price paid"
        required={isBegun}
        validate={unconvertible}
      />
      {packUnit !== formerUnit && (
        <MeasureQuestion from={packUnit} to={values.unit} />
      )}
      {pack && cost && (
        <Notice
          icon={Calculator}
          title={formatCostPer(cost, values.unit, currency)}
          message={formatPack(pack, currency)}
        />
      )}
    </>
  );
}

/** A price for one stock unit, or as it is bought: 12 × 32 fl oz for 42.00. */
export function PriceFields({ required, formerUnit }: Props): ReactElement {
  const { control } = useFormContext<PricedValues>();
  const [pricedBy, unit] = useWatch({ control, name: ['pricedBy', 'unit'] });
  return (
    <Stack>
      <ChoiceField
        control={control}
        name="pricedBy"
        label="Price"
        options={WAYS}
        segmented
      />
      {pricedBy === 'pack' ? (
        <PackFields required={required} formerUnit={formerUnit} />
      ) : (
        <MoneyField
          control={control}
          name="unitCost"
          label="Unit cost"
          suffix={unit === 'each' ? 'each' : `per ${unitLabel(unit)}`}
          required={required}
        />
      )}
    </Stack>
  );
}
