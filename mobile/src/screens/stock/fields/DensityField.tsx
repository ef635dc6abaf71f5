import { MOST_DENSITY } from '@coffee-cart/core/contracts/inventory';
import { findRedundantSize, suggestDensities } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chips } from '../../../components/Chips';
import { NumberField } from '../../../components/form/NumberField';
import { Stack } from '../../../components/Stack';
import type { MeasureValues } from './values';

export function DensityField(): ReactElement {
  const { control, setValue } = useFormContext<MeasureValues>();
  const [name, density] = useWatch({
    control,
    name: ['name', 'densityGPerMl'],
  });
  return (
    <Stack gap="xs">
      <NumberField
        control={control}
        name="densityGPerMl"
        label="Density"
        suffix="g/ml"
        hint="Converts between weight and volume."
        positive
        max={MOST_DENSITY}
        validate={(_, measures) =>
          findRedundantSize(measures)
            ? 'The unit sizes already link weight and volume'
            : undefined
        }
      />
      <Chips
        scroll
        label="Common densities"
        options={suggestDensities(name).map((common) => ({
          value: common.gPerMl,
          label: common.name,
        }))}
        value={density}
        onChange={(value) =>
          setValue('densityGPerMl', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Stack>
  );
}
