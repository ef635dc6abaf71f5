import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../offline/connection';
import { radius, sizes } from '../theme';
import type { ButtonProps } from './Button';
import { BUTTON_LOOKS } from './button-looks';
import type { Icon } from './icon';
import { Touchable } from './Touchable';
import { sharedStyle } from './shared-style';

interface Props extends Omit<ButtonProps, 'busy' | 'compact'> {
  icon: Icon;
}

/** `label` is not shown; it is what a screen reader says. */
export function IconButton({
  label,
  icon: Glyph,
  onPress,
  variant = 'text',
  needsConnection = false,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const online = useOnline();
  const { ground, ink } = BUTTON_LOOKS[variant];
  const glyph = useMemo(() => <Glyph size={22} color={ink} />, [Glyph, ink]);
  return (
    <Touchable
      {...rest}
      aria-label={label}
      disabled={disabled || (needsConnection && !online)}
      onPress={() => onPress()}
      style={[styles.button, sharedStyle({ backgroundColor: ground }), style]}
    >
      {glyph}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
