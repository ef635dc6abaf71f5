import { UNIT_NAME_LENGTH } from '@coffee-cart/core/contracts/inventory';
import {
  readUnit,
  STANDARD_UNITS,
  unitLabel,
  unitName,
  type Unit,
} from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../../../components/form/use-field';
import type { LabelProps } from '../../../components/inputs/Labelled';
import { PickerBox } from '../../../components/inputs/PickerBox';

/** Offered to spare typing; any other word will do as well. */
const CONTAINERS = ['bag', 'bottle', 'box', 'carton', 'case', 'pump', 'shot'];

interface UnitBoxProps extends LabelProps {
  value: Unit | null;
  onChange: (unit: Unit | null) => void;
  /** The item's own units, listed first. */
  own?: readonly Unit[];
}

export function UnitBox({
  own = [],
  onChange,
  ...box
}: UnitBoxProps): ReactElement {
  const units = new Set([
    ...own,
    'each',
    ...STANDARD_UNITS.keys(),
    ...CONTAINERS,
  ]);
  const options = [...units].map((value) => ({
    value,
    label: unitLabel(value),
    detail: unitName(value),
  }));
  return (
    <PickerBox
      {...box}
      required
      freeText
      options={options}
      onChange={(typed) => onChange(typed && readUnit(typed))}
    />
  );
}

export function UnitField<Form extends FieldValues>({
  validate,
  ...props
}: FieldProps<Form, Unit, UnitBoxProps>): ReactElement {
  const { box } = useField<
    Form,
    Unit,
    Omit<UnitBoxProps, 'value' | 'onChange'>
  >({
    ...props,
    required: 'Choose a unit',
    validate: (unit, form) =>
      unit.length > UNIT_NAME_LENGTH
        ? `At most ${UNIT_NAME_LENGTH} characters`
        : validate?.(unit, form),
  });
  return <UnitBox {...box} />;
}
