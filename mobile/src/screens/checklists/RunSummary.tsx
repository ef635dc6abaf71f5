import { progressOf } from '@coffee-cart/core/checklists';
import type { ChecklistRun } from '@coffee-cart/core/contracts/checklists';
import { formatTime, wallClockAt } from '@coffee-cart/core/dates';
import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../auth/account';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import { KINDS } from './kinds';

function statusOf(
  run: ChecklistRun,
  isPast: boolean,
): { label: string; tone: Tone } {
  if (run.completedAt) return { label: 'Complete', tone: 'success' };
  if (isPast) return { label: 'Unfinished', tone: 'warning' };
  return run.checked.includes(true)
    ? { label: 'In progress', tone: 'blue' }
    : { label: 'Not started', tone: 'muted' };
}

export function RunSummary({ run }: { run: ChecklistRun }): ReactElement {
  const { timeZone } = useBusiness();
  const { done, total } = progressOf(run);
  const { completedByName: memberName, completedAt: at } = run;
  const status = statusOf(run, run.date < useToday());
  const { icon, tone } = KINDS[run.kind];
  return (
    <>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={3}>
            {run.name}
          </Text>
          <Text variant="small" tone="muted">
            {memberName && at
              ? `${memberName}, ${formatTime(wallClockAt(at, timeZone).time)}`
              : `${done} of ${countOf(total, 'step')}`}
          </Text>
        </Stack>
        <Pill {...status} />
      </Row>
      <ProgressBar
        label={`${run.name} progress`}
        fraction={done / total}
        tone={status.tone}
      />
    </>
  );
}
