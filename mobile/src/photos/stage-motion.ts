import { Animated, Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { ImageSize } from '../device/image-types';
import {
  clamp,
  DOUBLE_TAP_SCALE,
  keepInFrame,
  pagesSwiped,
  UNZOOMED,
  zoomAround,
  type Point,
  type Zoom,
} from './zoom';

export interface StageState {
  frame: ImageSize;
  /** The shown photo's own size, once it has loaded. */
  photo: ImageSize;
  index: number;
  count: number;
  onIndex: (index: number) => void;
}

const GLIDE = { duration: 200, useNativeDriver: Platform.OS !== 'web' };

/** Turns gestures into movement without a render for each frame. */
export class StageMotion {
  /** In pages, so that it holds when the window changes size. */
  readonly page: Animated.Value;
  readonly scale = new Animated.Value(1);
  readonly x = new Animated.Value(0);
  readonly y = new Animated.Value(0);
  readonly gesture: ComposedGesture;
  private zoom = UNZOOMED;

  constructor(private state: StageState) {
    this.page = new Animated.Value(state.index);
    const pan = Gesture.Pan()
      .withTestId('photo-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY, translationX, numberOfPointers }) => {
        if (this.isZoomed) {
          const { scale, x, y } = this.zoom;
          this.zoomTo({ scale, x: x + changeX, y: y + changeY });
        } else if (numberOfPointers === 1) {
          this.page.setValue(
            this.state.index - translationX / this.state.frame.width,
          );
        }
      })
      .onEnd(({ translationX, velocityX }) =>
        this.release(translationX, velocityX),
      );
    const pinch = Gesture.Pinch()
      .withTestId('photo-pinch')
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) => {
        const focus = this.fromMiddle(focalX, focalY);
        this.zoomTo(
          zoomAround(this.zoom, focus, this.zoom.scale * scaleChange),
        );
      });
    const doubleTap = Gesture.Tap()
      .withTestId('photo-double-tap')
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }, tapped) => {
        if (!tapped) return;
        const scale = this.isZoomed ? 1 : DOUBLE_TAP_SCALE;
        this.zoomTo(
          zoomAround(this.zoom, this.fromMiddle(x, y), scale),
          'glide',
        );
      });
    this.gesture = Gesture.Simultaneous(pan, pinch, doubleTap);
  }

  update(state: StageState): void {
    const turned = state.index !== this.state.index;
    this.state = state;
    if (!turned) return;
    this.zoomTo(UNZOOMED);
    this.glideTo(state.index);
  }

  private get isZoomed(): boolean {
    return this.zoom.scale > 1;
  }

  private fromMiddle(x: number, y: number): Point {
    const { width, height } = this.state.frame;
    return { x: x - width / 2, y: y - height / 2 };
  }

  private release(distance: number, speed: number): void {
    const { index, count, frame, onIndex } = this.state;
    const pages = this.isZoomed ? 0 : pagesSwiped(distance, speed, frame.width);
    const next = clamp(index + pages, 0, count - 1);
    if (next === index) this.glideTo(index);
    else onIndex(next);
  }

  private glideTo(index: number): void {
    Animated.timing(this.page, { ...GLIDE, toValue: index }).start();
  }

  private zoomTo(zoom: Zoom, glide?: 'glide'): void {
    this.zoom = keepInFrame(zoom, this.state.frame, this.state.photo);
    for (const part of ['scale', 'x', 'y'] as const) {
      const toValue = this.zoom[part];
      if (glide) Animated.timing(this[part], { ...GLIDE, toValue }).start();
      else this[part].setValue(toValue);
    }
  }
}
