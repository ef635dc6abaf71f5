import type {
  ImportProblem,
  ImportRow,
} from '@coffee-cart/core/contracts/imports';
import { memo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import { ACTIONS } from './kinds';

const problemLines = (problems: ImportProblem[], tone: Tone): ReactElement[] =>
  problems.map(({ column, message }, position) => (
    <Text key={position} variant="small" tone={tone}>
      {column ? `${column}: ${message}` : message}
    </Text>
  ));

export const PreviewRow = memo(function PreviewRow({
  row,
}: {
  row: ImportRow;
}): ReactElement {
  const { title, detail, action, changes, errors, warnings } = row;
  const isHeldBack = action === 'error' && errors.length === 0;
  const { label, tone } = isHeldBack
    ? ({ label: 'Held back', tone: 'muted' } as const)
    : ACTIONS[action];
  const said = changes.length === 0 && detail;
  return (
    <Card stripe={tone}>
      <Stack gap="xs">
        <Row gap="md" align="flex-start">
          <Stack grow gap="none">
            <Text variant="strong">{title || 'No name'}</Text>
            <Text variant="small" tone="muted">
              {said ? `Row ${row.row} · ${said}` : `Row ${row.row}`}
            </Text>
          </Stack>
          <Pill label={label} tone={tone} />
        </Row>
        {changes.map(({ label: what, from, to }) => (
          <Text key={`${what} ${to}`} variant="small">
            {what}: {from === null ? to : `${from} → ${to}`}
          </Text>
        ))}
        {problemLines(errors, 'danger')}
        {problemLines(warnings, 'warning')}
        {isHeldBack && (
          <Text variant="small" tone="muted">
            Another row of this recipe has an error.
          </Text>
        )}
      </Stack>
    </Card>
  );
});
