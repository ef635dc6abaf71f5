import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  colors,
  tones,
  typography,
  type TextVariant,
  type Tone,
} from '../theme';
import { sharedStyle } from './shared-style';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** For text on a dark ground; otherwise use `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Digits of equal width, for figures that change or line up. */
  numeric?: boolean;
}

const variants = StyleSheet.create(typography);

export const Text = memo(function Text({
  variant = 'body',
  tone,
  color,
  align,
  numeric,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        styles.text,
        sharedStyle({
          color: color ?? (tone ? tones[tone].text : colors.text),
        }),
        align && styles[align],
        numeric && styles.numeric,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});
