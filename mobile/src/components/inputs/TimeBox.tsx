import { formatTime, type ClockTime } from '@coffee-cart/core/dates';
import { useMemo, type ReactElement } from 'react';
import { SelectBox, type SelectBoxProps } from './SelectBox';

export interface TimeBoxProps extends Omit<
  SelectBoxProps<ClockTime>,
  'options'
> {
  /** Offers `24:00`, for the end of a span that runs to midnight. */
  endOfDay?: boolean;
}

const STEP_MINUTES = 15;
const END_OF_DAY = '24:00';
const twoDigits = (number: number): string => String(number).padStart(2, '0');
const TIMES = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, step) => {
  const minutes = step * STEP_MINUTES;
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
});

/** Quarter hours, and the stored time if it falls between them. */
export function TimeBox({ endOfDay, ...select }: TimeBoxProps): ReactElement {
  const { value } = select;
  const options = useMemo(
    () =>
      [
        ...new Set([
          ...TIMES,
          ...(value ? [value] : []),
          ...(endOfDay ? [END_OF_DAY] : []),
        ]),
      ]
        .sort()
        .map((time) => ({
          value: time,
          label: time === END_OF_DAY ? 'Midnight' : formatTime(time),
        })),
    [value, endOfDay],
  );
  return <SelectBox {...select} options={options} />;
}
