import type { CalendarDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { useUpcoming } from '../../api/equipment';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useNav } from '../../navigation/use-nav';
import { CareRow } from './CareRow';
import { useTasksAfterQueue } from './queued';
import { useSteadyOrder } from './use-steady-order';

const MOST_SHOWN = 12;

/** Today's section: the care that is due, and what has been logged since it showed. */
export function DueCare(): ReactElement {
  const today = useToday();
  return <CareOn key={today} today={today} />;
}

function CareOn({ today }: { today: CalendarDate }): ReactElement | null {
  const { open } = useNav();
  const upcoming = useUpcoming();
  const tasks = useTasksAfterQueue(upcoming, upcoming.data?.tasks ?? []);
  const due = useSteadyOrder(tasks).filter(
    ({ nextDue, shownDue, lastDone }) =>
      nextDue <= today || (shownDue <= today && lastDone === today),
  );
  if (due.length === 0) return null;
  // Logging one of the first few makes room for the next.
  const left = due.filter(({ nextDue }) => nextDue <= today);
  const firstHidden = left[MOST_SHOWN];
  const shown = firstHidden ? due.slice(0, due.indexOf(firstHidden)) : due;

  const seeAll = {
    label: `See all ${left.length}`,
    onPress: () => open('Equipment', { show: 'care' }),
  };
  return (
    <Section title="Care due" action={firstHidden && seeAll}>
      <Card rows>
        {shown.map((task) => (
          <CareRow
            key={task.scheduleId}
            task={task}
            detail={task.equipmentName}
          >
            <Button
              label="Open machine"
              variant="tinted"
              compact
              onPress={() => open('EquipmentDetail', { id: task.equipmentId })}
            />
          </CareRow>
        ))}
      </Card>
    </Section>
  );
}
