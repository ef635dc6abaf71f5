import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCurrencyProps } from '../inputs/MoneyBox';
import { NumberField, type NumberFieldProps } from './NumberField';

export function MoneyField<Form extends FieldValues>(
  props: NumberFieldProps<Form>,
): ReactElement {
  return <NumberField {...useCurrencyProps()} {...props} />;
}
