import type { ReactElement } from 'react';
import { Boundary } from './Boundary';
import { deferred } from './deferred';
import type { MonthCalendarProps } from './MonthGrid';

const MonthGrid = deferred(() => import('./MonthGrid'));

/** Loads the calendar library on first use. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <Boundary>
      <MonthGrid {...props} />
    </Boundary>
  );
}
