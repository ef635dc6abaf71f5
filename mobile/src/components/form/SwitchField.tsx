import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../inputs/SwitchRow';
import { useField, type FieldProps } from './use-field';

export function SwitchField<Form extends FieldValues>(
  props: FieldProps<Form, boolean, SwitchRowProps>,
): ReactElement {
  const { box } = useField<Form, boolean, typeof props>(props);
  return <SwitchRow {...box} value={box.value ?? false} />;
}
