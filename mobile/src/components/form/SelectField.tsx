import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectBox, type SelectBoxProps } from '../inputs/SelectBox';
import { useField, type FieldProps } from './use-field';

export function SelectField<Form extends FieldValues, T extends string>(
  props: FieldProps<Form, T, SelectBoxProps<T>>,
): ReactElement {
  return <SelectBox {...useField<Form, T, typeof props>(props).box} />;
}
