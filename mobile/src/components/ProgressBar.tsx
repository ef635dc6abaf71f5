import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';

export interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** For a screen reader. */
  label: string;
  tone?: Tone;
}

export const toPercent = (fraction: number): number =>
  Math.round(100 * Math.min(Math.max(fraction || 0, 0), 1));

export const announced = (label: string, percent: number): ViewProps => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': percent,
});

export function ProgressBar({
  fraction,
  label,
  tone = 'primary',
}: ProgressProps): ReactElement {
  const percent = toPercent(fraction);
  return (
    <View {...announced(label, percent)} style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tones[tone].bright },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
