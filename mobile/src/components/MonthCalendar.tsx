import { lazy, type ReactElement } from 'react';
import { Boundary } from './Boundary';
import type { MonthCalendarProps } from './MonthGrid';

const MonthGrid = lazy(() => import('./MonthGrid'));

/** Loads the calendar library on first use. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <Boundary>
      <MonthGrid {...props} />
    </Boundary>
  );
}
