import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { Labelled, type LabelProps } from './Labelled';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'none', autoCorrect: false },
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: LIMITS.emailLength,
  },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps
  extends
    LabelProps,
    Omit<InputFrameProps, 'value' | 'onChange' | 'onChangeText' | 'invalid'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Chooses the keypad and the capitals. */
  kind?: keyof typeof KINDS;
}

export function TextBox({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  kind = 'text',
  ...input
}: TextBoxProps): ReactElement {
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <InputFrame
        aria-label={label}
        maxLength={input.multiline ? LIMITS.textLength : LIMITS.nameLength}
        {...KINDS[kind]}
        {...input}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
      />
    </Labelled>
  );
}
