import type { CareTask } from '@coffee-cart/core/contracts/maintenance';
import type { ReactElement } from 'react';
import { useUpcoming } from '../../api/equipment';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useNav } from '../../navigation/use-nav';
import { CareRow } from './CareRow';
import { useTasksAfterQueue } from './queued';

const MOST_SHOWN = 12;

/** The care that is due or overdue, less what is logged and still in the queue. */
export function useDueCare(): CareTask[] {
  const upcoming = useUpcoming();
  const today = useToday();
  const tasks = useTasksAfterQueue(upcoming, upcoming.data?.tasks ?? []);
  return tasks.filter((task) => task.nextDue <= today);
}

/** Today's section. It draws nothing while no care is due. */
export function DueCare(): ReactElement | null {
  const { open } = useNav();
  const due = useDueCare();
  if (due.length === 0) return null;
  const seeAll = {
    label: `See all ${due.length}`,
    onPress: () => open('Equipment', { show: 'care' }),
  };
  return (
    <Section
      title="Care due"
      action={due.length > MOST_SHOWN ? seeAll : undefined}
    >
      <Card rows>
        {due.slice(0, MOST_SHOWN).map((task) => (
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
