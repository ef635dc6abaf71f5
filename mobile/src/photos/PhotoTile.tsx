import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, space } from '../theme';
import { PhotoImage, type Shown } from './PhotoImage';

export const TILE_SIZE = 74;

interface Props {
  photo: Shown;
  label: string;
  onPress: () => void;
  /** A word along the bottom edge. */
  caption?: string;
  /** Drawn over a veil, for a photo that is not saved yet. */
  children?: ReactNode;
}

export function PhotoTile({
  photo,
  label,
  onPress,
  caption,
  children,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={caption ? `${label}, ${caption}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <PhotoImage
        photo={photo}
        size="thumbnail"
        style={StyleSheet.absoluteFill}
      />
      {children ? (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>{children}</View>
      ) : null}
      {caption && (
        <Text
          variant="tag"
          align="center"
          color={colors.onPrimary}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.lg,
    backgroundColor: colors.backdrop,
  },
  caption: { paddingVertical: 2, backgroundColor: colors.navy },
});
