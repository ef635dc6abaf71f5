import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../offline/connection';
import { radius, sizes, space } from '../theme';
import { BUTTON_LOOKS, type ButtonVariant } from './button-looks';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { sharedStyle } from './shared-style';

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress'
> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  busy?: boolean;
  /** Disabled while offline. */
  needsConnection?: boolean;
  /** Narrower, with smaller text, for the end of a row. */
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Glyph,
  busy = false,
  needsConnection = false,
  compact = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const online = useOnline();
  const { ground, ink } = BUTTON_LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy || (needsConnection && !online)}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        sharedStyle({ backgroundColor: ground }),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Glyph && <Glyph size={compact ? 18 : 20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { paddingHorizontal: space.md, gap: 6 },
});
