import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, space, typography } from '../../theme';
import { onWeb } from '../layout';
import { Text } from '../Text';
import { boxStyles } from './box-styles';

export interface InputFrameProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Inside the box, such as a currency sign or a unit. */
  prefix?: string;
  suffix?: string;
  before?: ReactNode;
  button?: ReactNode;
  invalid?: boolean;
  disabled?: boolean;
}

/** The outlined box that every typed input shares. */
export function InputFrame({
  prefix,
  suffix,
  before,
  button,
  invalid,
  disabled,
  onFocus,
  onBlur,
  style,
  ...input
}: InputFrameProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        invalid && boxStyles.invalid,
        focused && boxStyles.focused,
        disabled && boxStyles.disabled,
      ]}
    >
      {before}
      {prefix ? (
        <Text tone="muted" style={styles.affix}>
          {prefix}
        </Text>
      ) : null}
      <View style={styles.holder}>
        <TextInput
          placeholderTextColor={colors.muted}
          readOnly={disabled}
          // It grows instead, which lets iOS keep it clear of the keyboard.
          scrollEnabled={false}
          aria-invalid={invalid}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline ? styles.multiline : styles.line,
            style,
          ]}
        />
      </View>
      {suffix ? (
        <Text tone="muted" numberOfLines={1} style={styles.affix}>
          {suffix}
        </Text>
      ) : null}
      {button ? <View style={boxStyles.button}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring. A line height would misplace iOS's caret.
  input: {
    ...typography.input,
    lineHeight: undefined,
    ...onWeb({ display: 'block' }),
    width: '100%',
    minHeight: sizes.target - 2,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // As a sealed block, a key lays out the field alone and not the whole page.
  holder: { flex: 1, ...onWeb({ display: 'block' }) },
  line: onWeb({ contain: 'strict', height: sizes.target - 2 }),
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  affix: { flexShrink: 0, maxWidth: '50%' },
});
