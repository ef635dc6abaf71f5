import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../theme';

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1.5px ${colors.primary}`,
  },
  invalid: { borderColor: tones.danger.text },
  disabled: { borderColor: colors.border, backgroundColor: colors.inset },
  /** Holds an icon button flush with the box's edge. */
  button: { marginVertical: -1, marginRight: -space.md, marginLeft: -space.sm },
});
