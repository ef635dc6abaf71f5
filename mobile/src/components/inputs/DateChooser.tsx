import {
  formatDate,
  isCalendarDate,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../auth/account';
import { Button } from '../Button';
import { MonthCalendar } from '../MonthCalendar';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TextBox } from './TextBox';

interface Props {
  value: CalendarDate | null;
  min?: CalendarDate;
  max?: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** A calendar, and a box for a date too far away to page to. */
export default function DateChooser({
  value,
  min,
  max,
  onPick,
}: Props): ReactElement {
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function problemWith(date: string): string | undefined {
    if (!isCalendarDate(date))
      return 'There is no such date. Type the year, month and day.';
    if (min && date < min) return `Choose ${formatDate(min)} or later.`;
    if (max && date > max) return `Choose ${formatDate(max)} or earlier.`;
    return undefined;
  }

  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, 8);
    const date = [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)]
      .filter(Boolean)
      .join('-');
    const problem = digits.length === 8 ? problemWith(date) : undefined;
    setTyped(date);
    setError(problem);
    if (digits.length === 8 && !problem) onPick(date);
  }

  return (
    <Stack>
      <Row align="flex-start">
        <Stack grow>
          <TextBox
            label="Type a date"
            hideLabel
            placeholder="Type YYYY-MM-DD"
            inputMode="numeric"
            value={typed}
            onChange={type}
            error={error}
          />
        </Stack>
        <Button
          label="Today"
          variant="tinted"
          disabled={problemWith(today) !== undefined}
          onPress={() => onPick(today)}
        />
      </Row>
      <MonthCalendar
        selected={value}
        min={min}
        max={max}
        onSelect={onPick}
        yearSteps
      />
    </Stack>
  );
}
