import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Chip } from './Chip';
import type { Option } from './option';

interface Props<T extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** One line that scrolls sideways, for filters. Otherwise chips wrap. */
  scroll?: boolean;
  /** Ahead of the options, such as a toggle `Chip`. */
  leading?: ReactNode;
}

export function Chips<T extends string>({
  label,
  options,
  value,
  onChange,
  scroll = false,
  leading,
}: Props<T>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !scroll && styles.wrap]}
    >
      {leading}
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
