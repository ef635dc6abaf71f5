import { formatDate, type CalendarDate } from '@coffee-cart/core/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Boundary } from '../Boundary';
import { deferred } from '../deferred';
import { Sheet } from '../Sheet';
import { ChoiceButton } from './ChoiceButton';
import type { LabelProps } from './Labelled';

const DateChooser = deferred(() => import('./DateChooser'));

export interface DateBoxProps extends LabelProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate | null) => void;
  min?: CalendarDate | null;
  max?: CalendarDate | null;
  /** Without it, the date can be cleared. */
  required?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

export function DateBox({
  value,
  onChange,
  min,
  max,
  required,
  placeholder = 'Choose',
  ...box
}: DateBoxProps): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (date: CalendarDate): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <ChoiceButton
        {...box}
        icon={CalendarDays}
        text={value ? formatDate(value) : undefined}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
        onClear={required ? undefined : () => onChange(null)}
      />
      {open && (
        <Sheet title={box.label} onClose={() => setOpen(false)}>
          <Boundary>
            <DateChooser
              value={value ?? null}
              min={min ?? undefined}
              max={max ?? undefined}
              onPick={pick}
            />
          </Boundary>
        </Sheet>
      )}
    </>
  );
}
