import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips } from '../Chips';
import { Labelled, type LabelProps } from '../inputs/Labelled';
import type { Option } from '../option';
import { Segmented } from '../Segmented';
import { useField, type FieldProps } from './use-field';

interface Choices<T extends string> extends LabelProps {
  options: readonly Option<T>[];
  /** A segmented control in place of chips, for two or three short options. */
  segmented?: boolean;
}

/** One of a few options, all in view. */
export function ChoiceField<Form extends FieldValues, T extends string>(
  props: FieldProps<Form, T, Choices<T>>,
): ReactElement {
  const { options, segmented, value, onChange, ...labelling } = useField<
    Form,
    T,
    typeof props
  >(props).box;
  const Control = segmented ? Segmented : Chips;
  return (
    <Labelled {...labelling}>
      <Control
        label={labelling.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}
