import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The web build presses only buttons on Space; a checkbox or tab should too. */
const pressOnSpace = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) (event.currentTarget as HTMLElement).click();
    },
  } as object,
});

/** The base of everything tappable: a role, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && role !== 'link' && pressOnSpace)}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
