import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerBox, type PickerBoxProps } from '../inputs/PickerBox';
import { useField, type FieldProps } from './use-field';

export function PickerField<Form extends FieldValues, T extends string>(
  props: FieldProps<Form, T, PickerBoxProps<T>>,
): ReactElement {
  const { box } = useField<Form, T, typeof props>(props);
  return <PickerBox {...box} required={Boolean(props.required)} />;
}
