import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../Text';

export interface Bar {
  label: string;
  value: number;
  /** The value as people read it, such as `$120.00`. */
  text: string;
}

interface Props {
  label: string;
  bars: readonly Bar[];
}

const HEIGHT = 120;
const MOST_WHOLE_LABELS = 7;

/** The tallest bar is drawn in the primary colour and named above. */
export function BarChart({ label, bars }: Props): ReactElement {
  const most = Math.max(0, ...bars.map((bar) => bar.value));
  const tallest = bars.find((bar) => bar.value === most && most > 0);
  const labelEvery = Math.ceil(bars.length / MOST_WHOLE_LABELS);
  const spoken = bars.map((bar) => `${bar.label} ${bar.text}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spoken}`}
      style={styles.chart}
    >
      {tallest && (
        <Text variant="caption" tone="muted">
          Highest: {tallest.label}, {tallest.text}
        </Text>
      )}
      <View style={styles.bars}>
        {bars.map((bar, index) => (
          <View key={index} style={styles.column}>
            <View
              style={[
                styles.bar,
                {
                  height:
                    3 +
                    (most > 0 ? (HEIGHT * Math.max(bar.value, 0)) / most : 0),
                },
                bar === tallest && styles.tallest,
              ]}
            />
            <Text
              variant="caption"
              tone="muted"
              align="center"
              style={styles.label}
            >
              {(bars.length - 1 - index) % labelEvery === 0
                ? bar.label
                : '\u00A0'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    width: '100%',
    maxWidth: 44,
    borderRadius: radius.sm / 2,
    backgroundColor: colors.onPrimaryMuted,
  },
  tallest: { backgroundColor: colors.primary },
  label: { width: 48 },
});
