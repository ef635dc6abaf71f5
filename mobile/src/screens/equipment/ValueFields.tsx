import { MOST_MONTHS } from '@coffee-cart/core/contracts/equipment';
import {
  salvageProblem,
  VALUE_BASIS_LABELS,
  valueOn,
} from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useMoney, useToday } from '../../auth/account';
import { Columns } from '../../components/Columns';
import { MoneyField } from '../../components/form/MoneyField';
import { NumberField } from '../../components/form/NumberField';
import { Notice } from '../../components/Notice';
import type { MachineValues } from './machine-values';

/** What a machine's value is worked out from, with the result as it is typed. */
export function ValueFields({
  control,
}: {
  control: Control<MachineValues>;
}): ReactElement {
  const today = useToday();
  const { money } = useMoney();
  const [purchaseDate, purchasePrice, currentValue, life, salvageValue] =
    useWatch({
      control,
      name: [
        'purchaseDate',
        'purchasePrice',
        'currentValue',
        'usefulLifeMonths',
        'salvageValue',
      ],
    });
  const usefulLifeMonths = /^[1-9]\d*$/.test(life ?? '') ? Number(life) : null;
  const { value, valueBasis } = valueOn(
    {
      purchaseDate,
      purchasePrice,
      currentValue,
      usefulLifeMonths,
      salvageValue,
    },
    today,
  );
  const cannotDepreciate = life !== null && !(purchaseDate && purchasePrice);
  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name="usefulLifeMonths"
          label="Useful life"
          suffix="months"
          whole
          positive
          max={String(MOST_MONTHS)}
          hint={
            cannotDepreciate ? 'Needs a purchase date and price.' : undefined
          }
        />
        <MoneyField
          control={control}
          name="salvageValue"
          label="Salvage value"
          validate={(_, values) => salvageProblem(values) ?? undefined}
        />
      </Columns>
      <MoneyField
        control={control}
        name="currentValue"
        label="Current value"
        hint="Your own estimate. It replaces depreciation."
      />
      {valueBasis && (
        <Notice
          message={`Value today: ${money(value)} (${VALUE_BASIS_LABELS[valueBasis].toLowerCase()})`}
        />
      )}
    </>
  );
}
