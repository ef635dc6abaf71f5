import type { ClockTime } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TimeBox, type TimeBoxProps } from '../inputs/TimeBox';
import { useField, type FieldProps } from './use-field';

export function TimeField<Form extends FieldValues>(
  props: FieldProps<Form, ClockTime, TimeBoxProps>,
): ReactElement {
  return <TimeBox {...useField<Form, ClockTime, typeof props>(props).box} />;
}
