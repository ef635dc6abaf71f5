import { dateAt, formatDate } from '@coffee-cart/core/dates';
import {
  describeDuration,
  isDown,
  STATUS_LABELS,
} from '@coffee-cart/core/equipment';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { restoreEquipment } from '../../../api/equipment';
import { useWrite } from '../../../api/use-write';
import { useBusiness, useIsOwner } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { toast } from '../../../components/overlays/toast';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { sizes } from '../../../theme';
import type { MachineProps } from '../editing';
import { line, STATUS_ICONS, STATUS_TONES } from '../looks';
import { useStatusAfterQueue } from '../queued';
import { FaultDetails } from './FaultDetails';

interface Props extends MachineProps {
  /** When the machine was read. */
  dataUpdatedAt: number;
}

function NextSteps({ machine, edit }: MachineProps): ReactElement | null {
  const restore = useWrite(() => restoreEquipment(machine.id), {
    awaitRefresh: true,
    onSuccess: () => toast(`${machine.name} is back`),
  });
  if (machine.status === 'retired') {
    return (
      <Button
        label="Bring back"
        icon={ArchiveRestore}
        variant="tinted"
        needsConnection
        busy={restore.isPending}
        onPress={restore.mutate}
      />
    );
  }
  if (!isDown(machine.status)) return null;
  return (
    <Columns>
      {machine.status === 'needs_repair' && (
        <Button
          label="Mark in repair"
          variant="tinted"
          needsConnection
          onPress={() => edit({ sheet: 'status', status: 'in_repair' })}
        />
      )}
      <Button
        label="Log repair"
        needsConnection
        onPress={() => edit({ sheet: 'repair' })}
      />
    </Columns>
  );
}

export function StatusCard({
  machine,
  dataUpdatedAt,
  edit,
}: Props): ReactElement {
  const isOwner = useIsOwner();
  const { timeZone } = useBusiness();
  const { status, reports } = useStatusAfterQueue({ dataUpdatedAt }, machine);
  const [shownAt] = useState(Date.now);
  const now = Math.max(shownAt, dataUpdatedAt);
  const [latest] = machine.statusChanges;
  const since =
    machine.downtime.since ??
    (status === machine.status ? latest?.at : undefined);
  const openFaults = machine.faults.filter(({ resolvedAt }) => !resolvedAt);
  return (
    <Card stripe={STATUS_TONES[status]}>
      <Row gap="md">
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
        <Stack grow gap="none">
          <Text
            variant="subtitle"
            role="heading"
            aria-level={2}
            tone={STATUS_TONES[status]}
          >
            {STATUS_LABELS[status]}
          </Text>
          {since && (
            <Text variant="small" tone="muted">
              {isDown(status)
                ? `Down for ${describeDuration(now - Date.parse(since))}`
                : `Since ${formatDate(dateAt(since, timeZone))}`}
            </Text>
          )}
        </Stack>
        {isOwner && status !== 'retired' && (
          <Button
            label="Change"
            aria-label="Change status"
            variant="text"
            compact
            needsConnection
            onPress={() =>
              edit({
                sheet: 'status',
                status: machine.status === 'active' ? 'needs_repair' : 'active',
              })
            }
          />
        )}
      </Row>
      {machine.status !== 'active' && latest?.reason && !latest.faultId ? (
        <Text>{latest.reason}</Text>
      ) : null}
      {reports.map(({ id, body }) => (
        <Notice
          key={id}
          tone="warning"
          icon={CloudUpload}
          title="Sending your report"
          message={body.note}
        />
      ))}
      {openFaults.map((fault) => (
        <Stack key={fault.id} gap="none">
          <Divider />
          <Row spread style={styles.byline}>
            <Text variant="small" tone="muted">
              {line(`Fault on ${formatDate(fault.date)}`, fault.authorName)}
            </Text>
            {isOwner && (
              <IconButton
                label="Edit fault"
                icon={Pencil}
                variant="quiet"
                needsConnection
                onPress={() => edit({ sheet: 'fault', fault })}
              />
            )}
          </Row>
          <FaultDetails machine={machine} fault={fault} edit={edit} />
        </Stack>
      ))}
      {isOwner && <NextSteps machine={machine} edit={edit} />}
    </Card>
  );
}

const styles = StyleSheet.create({ byline: { minHeight: sizes.target } });
