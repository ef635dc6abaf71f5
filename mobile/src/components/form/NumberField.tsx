import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { exact, formatQuantity, type Decimal } from '@coffee-cart/core/numbers';
import { useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberBox, type NumberBoxProps } from '../inputs/NumberBox';
import { useField, type FieldProps } from './use-field';

interface Range {
  /** 0 unless given. */
  min?: Decimal;
  max?: Decimal;
  /** Refuses 0 too. */
  positive?: boolean;
}

export type NumberFieldProps<Form extends FieldValues> = FieldProps<
  Form,
  Decimal,
  NumberBoxProps
> &
  Range;

/** Holds a `Decimal`, or null when empty. */
export function NumberField<Form extends FieldValues>({
  min = '0',
  max = LIMITS.number,
  positive,
  validate,
  ...props
}: NumberFieldProps<Form>): ReactElement {
  const unreadable = useRef<string>(undefined);
  function check(value: Decimal, form: Form): string | undefined {
    const number = exact(value);
    if (props.whole && number.d !== 1n) return 'Enter a whole number';
    if (positive && number.lte(0)) return 'Must be more than 0';
    if (number.lt(min)) return `Must be ${formatQuantity(min)} or more`;
    if (number.gt(max)) return `Must be ${formatQuantity(max)} or less`;
    return validate?.(value, form);
  }
  const { box, focusRef } = useField<
    Form,
    Decimal,
    Omit<NumberBoxProps, 'value' | 'onChange'>
  >({ ...props, validate: check }, () => unreadable.current);
  return (
    <NumberBox
      {...box}
      ref={focusRef}
      onChange={(value, problem) => {
        unreadable.current = problem;
        box.onChange(value);
      }}
    />
  );
}
