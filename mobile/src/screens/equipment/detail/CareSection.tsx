import {
  STARTER_KINDS,
  type StarterKind,
} from '@coffee-cart/core/contracts/maintenance';
import {
  describeInterval,
  STARTERS,
  suggestStarter,
} from '@coffee-cart/core/equipment';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { addStarterSchedules } from '../../../api/equipment';
import { useWrite } from '../../../api/use-write';
import { useIsOwner } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { CareRow } from '../CareRow';
import type { MachineProps } from '../editing';
import { useTasksAfterQueue } from '../queued';
import { useSteadyOrder } from '../use-steady-order';

const STARTER_CHOICES = STARTER_KINDS.map((value) => ({
  value,
  label: STARTERS[value].label,
}));

function StarterOffer({
  machine,
}: Pick<MachineProps, 'machine'>): ReactElement {
  const suggested = suggestStarter(`${machine.category ?? ''} ${machine.name}`);
  const add = useWrite(
    (starter: StarterKind) => addStarterSchedules(machine.id, starter),
    { awaitRefresh: true },
  );
  return (
    <Card>
      <Text tone="muted">
        Start with the usual care for its kind. You can change each task
        afterwards.
      </Text>
      <Row wrap>
        {STARTER_CHOICES.map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            aria-label={`Add ${label.toLowerCase()} care`}
            icon={value === suggested ? Plus : undefined}
            variant={value === suggested ? 'primary' : 'tinted'}
            compact
            needsConnection
            disabled={add.isPending}
            onPress={() => add.mutate(value)}
          />
        ))}
      </Row>
    </Card>
  );
}

export function CareSection({
  machine,
  edit,
  dataUpdatedAt,
}: MachineProps & { dataUpdatedAt: number }): ReactElement | null {
  const isOwner = useIsOwner();
  const current = useTasksAfterQueue(
    { dataUpdatedAt },
    machine.schedules.flatMap((schedule) =>
      schedule.nextDue
        ? {
            ...schedule,
            schedule,
            nextDue: schedule.nextDue,
            scheduleId: schedule.id,
            equipmentName: machine.name,
          }
        : [],
    ),
  );
  const tasks = useSteadyOrder(current);
  if (machine.status === 'retired' || (tasks.length === 0 && !isOwner))
    return null;
  const add = {
    label: 'Add schedule',
    icon: Plus,
    needsConnection: true,
    onPress: () => edit({ sheet: 'schedule' }),
  };
  return (
    <Section title="Care" action={isOwner ? add : undefined}>
      {tasks.length === 0 ? (
        <StarterOffer machine={machine} />
      ) : (
        <Card rows>
          {tasks.map(({ schedule, ...task }) => (
            <CareRow key={task.id} task={task} detail={describeInterval(task)}>
              <Button
                label="Log with details"
                variant="tinted"
                compact
                onPress={() => edit({ sheet: 'log', schedule })}
              />
              {isOwner && (
                <Button
                  label="Edit schedule"
                  variant="text"
                  compact
                  needsConnection
                  onPress={() => edit({ sheet: 'schedule', schedule })}
                />
              )}
            </CareRow>
          ))}
        </Card>
      )}
    </Section>
  );
}
