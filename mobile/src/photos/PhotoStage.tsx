import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import type { ImageSize } from '../device/image-types';
import { idOf, PhotoImage, type Shown } from './PhotoImage';
import { StageMotion } from './stage-motion';

export interface StageProps {
  photos: readonly Shown[];
  index: number;
  onIndex: (index: number) => void;
  /** What the photos are of. */
  name: string;
}

/** Swipe for the next photo; pinch or tap twice to zoom, then drag. */
export default function PhotoStage({
  photos,
  index,
  onIndex,
  name,
  frame,
}: StageProps & { frame: ImageSize }): ReactElement {
  const [sizes, setSizes] = useState<Record<string, ImageSize>>({});
  const current = photos[index];
  const photo = (current && sizes[idOf(current)]) || frame;
  const state = { frame, photo, index, count: photos.length, onIndex };
  const [motion] = useState(() => new StageMotion(state));
  useEffect(() => motion.update(state));

  const zoomed = {
    transform: [
      { translateX: motion.x },
      { translateY: motion.y },
      { scale: motion.scale },
    ],
  };
  const turned = {
    transform: [{ translateX: Animated.multiply(motion.page, -frame.width) }],
  };
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={motion.gesture}>
        <View
          collapsable={false}
          testID="photo-stage"
          style={StyleSheet.absoluteFill}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.pages, turned]}
          >
            {photos.map(
              (shown, at) =>
                Math.abs(at - index) <= 1 && (
                  <Animated.View
                    key={idOf(shown)}
                    aria-hidden={at !== index}
                    style={[
                      styles.page,
                      frame,
                      { left: at * frame.width },
                      at === index && zoomed,
                    ]}
                  >
                    <PhotoImage
                      photo={shown}
                      label={`${name}, photo ${at + 1} of ${photos.length}`}
                      fit="contain"
                      zoomable
                      onSize={(size) =>
                        setSizes((known) => ({ ...known, [idOf(shown)]: size }))
                      }
                      style={frame}
                    />
                  </Animated.View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser starts its own drag of the image.
  pages: { pointerEvents: 'none' },
  page: { position: 'absolute' },
});
