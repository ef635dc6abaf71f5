import {
  addDays,
  daysBetween,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import { END_AFTER_START, endsAfterStart } from '@coffee-cart/core/scheduling';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useBusiness } from '../../auth/account';
import { Columns } from '../../components/Columns';
import { DateBox } from '../../components/inputs/DateBox';
import { TimeBox } from '../../components/inputs/TimeBox';
import { spanOf, type EventValues, type Times } from './event-values';

export function TimesField({
  control,
}: {
  control: Control<EventValues>;
}): ReactElement {
  const { timeZone } = useBusiness();
  const problemWith = (times: Times): string | undefined =>
    endsAfterStart(spanOf(times, timeZone)) ? undefined : END_AFTER_START;
  const { field } = useController({
    control,
    name: 'times',
    rules: { validate: problemWith },
  });
  const times = field.value;
  const change = (changes: Partial<Times>): void =>
    field.onChange({ ...times, ...changes });
  // The end moves with the start, so the event keeps its length.
  const moveTo = (startDate: CalendarDate): void =>
    change({
      startDate,
      endDate: addDays(times.endDate, daysBetween(times.startDate, startDate)),
    });

  return (
    <>
      <Columns>
        <DateBox
          label="Start date"
          required
          value={times.startDate}
          onChange={(date) => date && moveTo(date)}
        />
        <TimeBox
          label="Start time"
          value={times.startTime}
          onChange={(startTime) => change({ startTime })}
        />
      </Columns>
      <Columns>
        <DateBox
          label="End date"
          required
          min={times.startDate}
          value={times.endDate}
          onChange={(endDate) => endDate && change({ endDate })}
        />
        <TimeBox
          label="End time"
          value={times.endTime}
          error={problemWith(times)}
          onChange={(endTime) => change({ endTime })}
        />
      </Columns>
    </>
  );
}
