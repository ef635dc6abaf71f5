import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, typography } from '../../theme';
import { Button } from '../Button';
import type { Option } from '../option';
import { Sheet } from '../Sheet';
import { boxStyles } from './box-styles';
import { ChoiceButton } from './ChoiceButton';
import { Labelled, type LabelProps } from './Labelled';

export interface SelectBoxProps<T extends string> extends LabelProps {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** The platform's own picker, for a short, fixed list. */
export function SelectBox<T extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled,
  ...labelling
}: SelectBoxProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const picker = (
    <Picker
      aria-label={labelling.label}
      accessibilityLabel={labelling.label}
      enabled={!disabled}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => {
        const option = options.find((candidate) => candidate.value === picked);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      style={Platform.select({ web: styles.web, android: styles.android })}
      itemStyle={styles.wheel}
    >
      {!chosen && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, which belongs in a sheet.
  if (Platform.OS === 'ios') {
    const close = (): void => setOpen(false);
    return (
      <>
        <ChoiceButton
          {...labelling}
          icon={ChevronDown}
          text={chosen?.label}
          placeholder={placeholder}
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
        {open && (
          <Sheet
            title={labelling.label}
            onClose={close}
            footer={<Button label="Done" onPress={close} />}
          >
            {picker}
          </Sheet>
        )}
      </>
    );
  }
  return (
    <Labelled {...labelling}>
      <View
        style={[
          boxStyles.box,
          styles.flush,
          labelling.error ? boxStyles.invalid : null,
          disabled && boxStyles.disabled,
        ]}
      >
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <ChevronDown size={20} color={colors.muted} />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0 },
  web: {
    ...typography.input,
    flex: 1,
    width: '100%',
    minWidth: 0,
    height: sizes.target - 2,
    paddingLeft: space.md,
    paddingRight: space.xxl,
    borderWidth: 0,
    borderRadius: radius.md,
    color: colors.text,
    backgroundColor: 'transparent',
  },
  android: { flex: 1, color: colors.text },
  wheel: { color: colors.text },
  arrow: { position: 'absolute', right: space.sm, pointerEvents: 'none' },
});
