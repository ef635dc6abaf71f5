import type { CareTask } from '@coffee-cart/core/contracts/maintenance';
import { formatDate } from '@coffee-cart/core/dates';
import { describeDue, dueState } from '@coffee-cart/core/equipment';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWrite } from '../../api/use-write';
import { useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';
import { DUE_TONES, line } from './looks';
import { logCare } from './queued';

interface Props {
  task: CareTask;
  /** What follows the due date: the machine, or how often. */
  detail: string;
  /** More buttons under the instructions. */
  children?: ReactNode;
}

/** One tap logs the care; a tap on the words shows how it is done. */
export function CareRow({ task, detail, children }: Props): ReactElement {
  const today = useToday();
  const [expanded, setExpanded] = useState(false);
  const { title, instructions, scheduleId, equipmentName, lastDone } = task;
  const state = dueState(task.nextDue, today);
  const verb = state === 'upcoming' ? 'Log early' : 'Done';
  const done = useWrite(() =>
    logCare(
      { id: task.equipmentId, name: equipmentName },
      { scheduleId, date: today, description: title },
    ),
  );
  return (
    <Stack gap="none">
      <ListRow
        title={title}
        subtitle={detail}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        actions={
          lastDone === today ? (
            <Pill label="Done today" tone="success" icon={Check} />
          ) : (
            <Button
              label={verb}
              aria-label={`${verb}: ${title}, ${equipmentName}`}
              icon={state === 'upcoming' ? undefined : Check}
              variant={state === 'upcoming' ? 'text' : 'tinted'}
              compact
              onPress={done.mutate}
            />
          )
        }
      >
        <Text variant="label" tone={DUE_TONES[state]}>
          {describeDue(task.nextDue, today)}
        </Text>
      </ListRow>
      {expanded && (
        <Stack gap="sm" style={styles.more}>
          {instructions ? <Text variant="small">{instructions}</Text> : null}
          <Text variant="caption" tone="muted">
            {line(
              `Due ${formatDate(task.nextDue)}`,
              lastDone && `last done ${formatDate(lastDone)}`,
            )}
          </Text>
          <Row wrap>{children}</Row>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  more: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
});
