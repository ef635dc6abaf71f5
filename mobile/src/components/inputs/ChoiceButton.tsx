import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import type { Icon } from '../icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { boxStyles } from './box-styles';
import { Labelled, type LabelProps } from './Labelled';

interface Props extends LabelProps {
  icon: Icon;
  text: string | undefined;
  placeholder: string;
  onPress: () => void;
  onClear?: () => void;
  disabled?: boolean;
}

/** A box that shows a choice, and opens the place to make it. */
export function ChoiceButton({
  icon: Glyph,
  text,
  placeholder,
  onPress,
  onClear,
  disabled,
  ...labelling
}: Props): ReactElement {
  const { label, error } = labelling;
  const clearable = onClear && text !== undefined && !disabled;
  return (
    <Labelled {...labelling}>
      <View
        style={[
          boxStyles.box,
          styles.flush,
          error ? boxStyles.invalid : null,
          disabled && boxStyles.disabled,
        ]}
      >
        <Touchable
          aria-label={`${label}: ${text ?? placeholder}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <Text
            variant="input"
            tone={text === undefined ? 'muted' : undefined}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {!clearable && <Glyph size={20} color={colors.muted} />}
        </Touchable>
        {clearable && (
          <IconButton
            icon={X}
            variant="quiet"
            label={`Clear ${label}`}
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, gap: 0 },
  opener: {
    flex: 1,
    minHeight: sizes.target - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
  clear: { marginVertical: -1, marginLeft: -space.md },
});
