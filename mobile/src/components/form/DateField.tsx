import type { CalendarDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateBox, type DateBoxProps } from '../inputs/DateBox';
import { useField, type FieldProps } from './use-field';

export function DateField<Form extends FieldValues>(
  props: FieldProps<Form, CalendarDate, DateBoxProps>,
): ReactElement {
  const { box } = useField<Form, CalendarDate, typeof props>(props);
  return <DateBox {...box} required={Boolean(props.required)} />;
}
