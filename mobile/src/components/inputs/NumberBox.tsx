import {
  readNumber,
  toFixed,
  toTyped,
  type Decimal,
} from '@coffee-cart/core/numbers';
import { useState, type ReactElement } from 'react';
import { deviceLocale } from '../../device/locale';
import { TextBox, type TextBoxProps } from './TextBox';
import { useTypedValue, type Reading } from './use-typed-value';

export interface NumberBoxProps extends Omit<
  TextBoxProps,
  'value' | 'onChange' | 'kind'
> {
  value: Decimal | null | undefined;
  /** Null when empty, or with a `problem` when it is not a number. */
  onChange: (value: Decimal | null, problem?: string) => void;
  /** A keypad without a decimal mark. */
  whole?: boolean;
  /** Pads a stored value with zeros: 4.5 shows as 4.50. */
  places?: number;
}

const { decimalMark } = deviceLocale;

function read(text: string): Reading<Decimal> {
  const reading = readNumber(text, decimalMark);
  if (reading.kind === 'number') return { value: reading.value };
  if (reading.kind === 'empty') return { value: null };
  return {
    value: null,
    problem: `Enter a number, such as ${toTyped('4.5', decimalMark)}`,
  };
}

export function NumberBox({
  value = null,
  onChange,
  whole,
  places = 0,
  error,
  onBlur,
  ...box
}: NumberBoxProps): ReactElement {
  const spell = (number: Decimal): string => {
    const fraction = number.split('.')[1] ?? '';
    return toTyped(
      fraction.length < places ? toFixed(number, places) : number,
      decimalMark,
    );
  };
  const { text, problem, onChangeText } = useTypedValue(
    value,
    spell,
    read,
    onChange,
  );
  const [left, setLeft] = useState(false);
  return (
    <TextBox
      inputMode={whole ? 'numeric' : 'decimal'}
      autoCorrect={false}
      selectTextOnFocus
      {...box}
      value={text}
      error={error ?? (left ? problem : undefined)}
      onChange={(typed) => {
        setLeft(false);
        onChangeText(typed);
      }}
      onBlur={(event) => {
        setLeft(true);
        onBlur?.(event);
      }}
    />
  );
}
