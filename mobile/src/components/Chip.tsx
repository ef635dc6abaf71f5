import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts, such as a suggestion. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: Icon;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon: Glyph,
  disabled,
}: Props): ReactElement {
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Glyph && <Glyph size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
