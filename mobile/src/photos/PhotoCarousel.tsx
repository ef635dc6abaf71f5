import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePhotos } from '../api/photos';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, space } from '../theme';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { useViewer } from './use-viewer';
import { clamp } from './zoom';

const SHAPE = 3 / 2;
const MOST_HEIGHT = 320;

interface Props {
  owner: PhotoOwner;
  name: string;
  /** Shown until the rest are known, so that the page does not jump. */
  coverKey?: string | null;
}

/** Large photos to swipe through; a tap opens the viewer. Nothing without any. */
export function PhotoCarousel({
  owner,
  name,
  coverKey,
}: Props): ReactElement | null {
  const keys =
    usePhotos(owner).data?.map(({ storageKey }) => storageKey) ??
    (coverKey ? [coverKey] : []);
  const { open, viewing } = useViewer(keys);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  if (keys.length === 0) return null;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth((known) => layout.width || known)
      }
    >
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={keys}
          keyExtractor={(key) => key}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) =>
            setPage(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={`${name}, photo ${index + 1} of ${keys.length}`}
              onPress={() => open(index)}
            >
              <PhotoImage
                photo={item}
                // A wide frame would crop away most of the photo.
                fit={width / SHAPE > MOST_HEIGHT ? 'contain' : 'cover'}
                style={{ width, height: Math.min(width / SHAPE, MOST_HEIGHT) }}
              />
            </Touchable>
          )}
        />
      )}
      {keys.length > 1 && (
        <Text
          aria-hidden
          variant="tag"
          numeric
          color={colors.onPrimary}
          style={styles.counter}
        >
          {`${clamp(page + 1, 1, keys.length)} / ${keys.length}`}
        </Text>
      )}
      {viewing && <PhotoViewer {...viewing} name={name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SHAPE,
    maxHeight: MOST_HEIGHT,
    borderRadius: radius.lg,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
