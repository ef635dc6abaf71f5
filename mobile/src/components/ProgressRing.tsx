import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones } from '../theme';
import { announced, toPercent, type ProgressProps } from './ProgressBar';

interface Props extends ProgressProps {
  size?: number;
  /** Drawn in the middle. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  tone = 'primary',
  size = 74,
  children,
}: Props): ReactElement {
  const percent = toPercent(fraction);
  const strokeWidth = Math.round(size / 9);
  const r = (size - strokeWidth) / 2;
  const ring = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * r;
  return (
    <View
      {...announced(label, percent)}
      style={[styles.frame, { width: size, height: size }]}
    >
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          {percent > 0 && (
            <Circle
              {...ring}
              stroke={tones[tone].bright}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
