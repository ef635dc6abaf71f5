import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { sharedStyle } from './shared-style';

interface Props {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: Icon;
  dot?: boolean;
}

export function Pill({
  label,
  tone = 'muted',
  icon: Glyph,
  dot = true,
}: Props): ReactElement {
  const { text, tint, bright } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, sharedStyle({ backgroundColor: tint })]}>
        {Glyph ? (
          <Glyph size={14} color={text} />
        ) : (
          dot && (
            <View
              style={[styles.dot, sharedStyle({ backgroundColor: bright })]}
            />
          )
        )}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
