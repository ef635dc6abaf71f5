import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../theme';
import type { Icon } from './icon';
import { sharedStyle } from './shared-style';

interface Props {
  icon: Icon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export const IconTile = memo(function IconTile({
  icon: Glyph,
  tone = 'primary',
  size = 42,
  round = false,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        sharedStyle({
          width: size,
          height: size,
          borderRadius: size * (round ? 0.5 : 0.3),
          backgroundColor: tones[tone].tint,
        }),
      ]}
    >
      <Glyph size={Math.round(size * 0.52)} color={tones[tone].text} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
