import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';
import { Text } from './Text';
import { sharedStyle } from './shared-style';

interface Props {
  count: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A count in a disc; nothing at zero. */
export function Badge({
  count,
  tone = 'danger',
  style,
}: Props): ReactElement | null {
  if (count === 0) return null;
  // White does not read on amber, so that disc takes dark text.
  const [ground, ink] =
    tone === 'warning'
      ? [tones.warning.bright, colors.text]
      : [tones[tone].text, colors.onPrimary];
  return (
    <View
      style={[styles.badge, sharedStyle({ backgroundColor: ground }), style]}
    >
      <Text variant="tag" color={ink} numeric maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
