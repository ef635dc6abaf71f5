import { use, useEffect } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { RevealField } from './reveal-field';
import { useShownField } from './shown-fields';

export interface Binding<Form extends FieldValues, Value> {
  control: Control<Form>;
  name: FieldPath<Form>;
  /** True, or the message for when it is empty. */
  required?: boolean | string;
  /** Returns what is wrong with a value that is not empty. */
  validate?: (value: Value, form: Form) => string | undefined;
  /** Runs after the person changes the value. */
  onChanged?: (value: Value | null) => void;
}

/** A box's props, with a form's binding in place of its value. */
export type FieldProps<Form extends FieldValues, Value, BoxProps> = Binding<
  Form,
  Value
> &
  Omit<BoxProps, 'value' | 'onChange' | 'error' | 'ref' | 'required'>;

interface BoundBox<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

const isEmpty = (value: unknown): boolean =>
  value == null || (typeof value === 'string' && value.trim() === '');

/**
 * Binds a box to a form. `box` is the rest of the props, ready to spread;
 * `ref` lets the form focus the box when it has an error.
 */
export function useField<Form extends FieldValues, Value, Rest>(
  {
    control,
    name,
    required,
    validate,
    onChanged,
    ...rest
  }: Binding<Form, Value> & Rest,
  unreadable?: () => string | undefined,
): {
  box: Omit<Rest, keyof Binding<Form, Value>> & BoundBox<Value>;
  focusRef: (input: unknown) => void;
} {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, form) => {
        if (!isEmpty(value)) return validate?.(value, form);
        return (
          unreadable?.() ??
          (required === true ? 'Required' : required || undefined)
        );
      },
    },
  });
  useShownField(control, name);
  const reveal = use(RevealField);
  const { error } = fieldState;
  useEffect(() => {
    if (error) reveal?.();
  }, [error, reveal]);

  const onChange = (value: Value | null): void => {
    field.onChange(value);
    onChanged?.(value);
  };
  return {
    box: {
      ...(rest as Omit<Rest, keyof Binding<Form, Value>>),
      value: field.value ?? null,
      onChange,
      error: error?.message,
    },
    focusRef: field.ref,
  };
}
