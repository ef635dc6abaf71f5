import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, space, tones, type Tone } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sharedStyle } from './shared-style';

interface Props {
  children: ReactNode;
  title?: string;
  /** A status stripe down the left edge. Say the status in words too. */
  stripe?: Tone;
  /** Makes the whole card a button, so it must hold no other button. */
  onPress?: () => void;
  /** No gaps and little padding above and below, for a run of `ListRow`s. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

export function Card({
  children,
  title,
  stripe,
  onPress,
  rows,
  style,
  ...rest
}: Props): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...rest}
      {...(onPress && { onPress })}
      style={[styles.card, rows && styles.rows, style]}
    >
      {stripe && (
        <View
          style={[
            styles.stripe,
            sharedStyle({ backgroundColor: tones[stripe].bright }),
          ]}
        />
      )}
      {title !== undefined && (
        <Text
          variant="section"
          role="heading"
          aria-level={2}
          style={rows && styles.rowsTitle}
        >
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  rows: { gap: 0, paddingVertical: space.xs },
  rowsTitle: { paddingTop: space.md, paddingBottom: space.xs },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
