import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, space } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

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
