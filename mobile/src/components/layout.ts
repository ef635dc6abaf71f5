import type { CSSProperties } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes, space } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** CSS that React Native's styles lack, for the web build alone. */
export const onWeb = (css: CSSProperties): object =>
  Platform.OS === 'web' ? css : {};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The padded, centred column that a screen's content sits in. */
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.md,
  },
  uncapped: { maxWidth: '100%' },
  narrow: { maxWidth: sizes.formColumn },
  /** Room to scroll the last row clear of the raised camera button. */
  scrollEnd: { paddingBottom: space.xxl + space.sm },
});

export interface ColumnWidth {
  /** The narrower column of a form. */
  narrow?: boolean;
  /** Lifts the cap on the column, for a wall of tiles. */
  fullWidth?: boolean;
}

export const columnFor = ({
  narrow,
  fullWidth,
}: ColumnWidth): StyleProp<ViewStyle> => [
  layout.column,
  narrow && layout.narrow,
  fullWidth && layout.uncapped,
];
