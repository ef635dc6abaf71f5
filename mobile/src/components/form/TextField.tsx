import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';
import { useField, type FieldProps } from './use-field';

type Props<Form extends FieldValues> = FieldProps<
  Form,
  string,
  TextBoxProps
> & {
  /** Empty is null rather than `''`. */
  nullable?: boolean;
};

export function TextField<Form extends FieldValues>({
  nullable,
  ...props
}: Props<Form>): ReactElement {
  const { box, focusRef } = useField<
    Form,
    string,
    Omit<TextBoxProps, 'value' | 'onChange'>
  >(props);
  return (
    <TextBox
      {...box}
      ref={focusRef}
      onChange={(text) => box.onChange(nullable && text === '' ? null : text)}
    />
  );
}
