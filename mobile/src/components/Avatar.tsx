import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 42 }: Props): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('');
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant={size > 48 ? 'subtitle' : 'section'}
        tone="primary"
        allowFontScaling={false}
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
});
