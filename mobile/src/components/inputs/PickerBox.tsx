import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ChoiceButton } from './ChoiceButton';
import type { LabelProps } from './Labelled';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';

export interface PickerBoxProps<T extends string>
  extends
    LabelProps,
    Pick<
      PickerSheetProps<T>,
      'options' | 'onCreate' | 'createLabel' | 'footer'
    > {
  value: T | null | undefined;
  onChange: (value: T | null) => void;
  /** The values are words, such as categories, and a typed one may be added. */
  freeText?: boolean;
  /** Without it, the choice can be cleared. */
  required?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

/** A searchable choice, for a list that grows with the business. */
export function PickerBox<T extends string>({
  options,
  value,
  onChange,
  onCreate,
  createLabel,
  footer,
  freeText,
  required,
  placeholder = 'Choose',
  ...box
}: PickerBoxProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const text =
    options.find((option) => option.value === value)?.label ??
    (freeText && value ? value : undefined);
  return (
    <>
      <ChoiceButton
        {...box}
        icon={ChevronDown}
        text={text}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
        onClear={required ? undefined : () => onChange(null)}
      />
      {open && (
        <PickerSheet
          title={box.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
          onCreate={freeText ? (typed) => onChange(typed as T) : onCreate}
          createLabel={createLabel}
          footer={footer}
        />
      )}
    </>
  );
}
