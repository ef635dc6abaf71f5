import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../theme';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={chosen ? 'primary' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.md,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  chosen: { ...shadows.card, backgroundColor: colors.card },
});
