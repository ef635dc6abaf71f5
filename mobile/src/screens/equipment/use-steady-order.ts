import type { CareTask } from '@coffee-cart/core/contracts/maintenance';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { useState } from 'react';

/**
 * Tasks in the order of the due dates that they were first shown with. A row
 * that moved once logged would put another task under a second tap.
 */
export function useSteadyOrder<Task extends CareTask>(
  tasks: readonly Task[],
): (Task & { shownDue: CalendarDate })[] {
  const [seen, setSeen] = useState<ReadonlyMap<string, CalendarDate>>(
    new Map(),
  );
  const steady = tasks.map((task) => {
    const before = seen.get(task.scheduleId) ?? task.nextDue;
    return { ...task, shownDue: before < task.nextDue ? before : task.nextDue };
  });
  if (
    steady.some(({ scheduleId, shownDue }) => seen.get(scheduleId) !== shownDue)
  ) {
    setSeen(
      new Map(steady.map(({ scheduleId, shownDue }) => [scheduleId, shownDue])),
    );
  }
  const place = (task: (typeof steady)[number]): string =>
    `${task.shownDue} ${task.equipmentName} ${task.title}`;
  return steady.sort((a, b) => (place(a) < place(b) ? -1 : 1));
}
