import type { Fault } from '@coffee-cart/core/contracts/equipment';
import {
  UNDO_MINUTES,
  type LogKind,
  type MaintenanceLog,
} from '@coffee-cart/core/contracts/maintenance';
import { formatDate, formatInstant } from '@coffee-cart/core/dates';
import {
  COVER_LABELS,
  LOG_LABELS,
  STATUS_LABELS,
  type TimelineEntry,
} from '@coffee-cart/core/equipment';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hammer from 'lucide-react-native/icons/hammer';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SprayCan from 'lucide-react-native/icons/spray-can';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '../../../api/use-write';
import {
  useBusiness,
  useIsOwner,
  useMember,
  useMoney,
} from '../../../auth/account';
import { Button, type ButtonProps } from '../../../components/Button';
import type { Icon } from '../../../components/icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { PhotoRow } from '../../../photos';
import { colors, space, type Tone } from '../../../theme';
import type { MachineProps } from '../editing';
import { line, STATUS_ICONS, STATUS_TONES } from '../looks';
import { undoLog } from '../queued';
import { FaultDetails } from './FaultDetails';

const LOG_ICONS: Record<LogKind, Icon> = {
  cleaning: SprayCan,
  service: Wrench,
  repair: Hammer,
  inspection: ClipboardCheck,
};

interface EntryProps {
  icon: Icon;
  tone: Tone;
  title: string;
  caption: string;
  action?: ReactNode;
  children?: ReactNode;
}

function Entry({
  icon,
  tone,
  title,
  caption,
  action,
  children,
}: EntryProps): ReactElement {
  return (
    <Row gap="md" align="stretch">
      <Stack align="center" gap="xs">
        <IconTile icon={icon} tone={tone} size={36} round />
        <View style={styles.thread} />
      </Stack>
      <Stack grow gap="xs" style={styles.words}>
        <Row align="flex-start">
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {caption}
            </Text>
          </Stack>
          {action}
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

function EditButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <IconButton
      label={label}
      icon={Pencil}
      variant="quiet"
      needsConnection
      onPress={onPress}
      style={styles.action}
    />
  );
}

interface Props extends MachineProps {
  entry: TimelineEntry;
  isUnsent: boolean;
}

function LogEntry({
  log,
  edit,
  isUnsent,
}: Omit<Props, 'entry'> & { log: MaintenanceLog }): ReactElement {
  const member = useMember();
  const isOwner = useIsOwner();
  const { money } = useMoney();
  const [shownAt] = useState(Date.now);
  const canUndo =
    log.memberId === member.id &&
    shownAt - Date.parse(log.createdAt) < UNDO_MINUTES * 60_000;
  const undo = useWrite(() => undoLog(log));
  const action =
    isOwner && !isUnsent ? (
      <EditButton
        label={`Edit entry: ${log.description}`}
        onPress={() => edit({ sheet: 'log', log })}
      />
    ) : (
      (canUndo || isUnsent) && (
        <Button
          label="Undo"
          aria-label={`Undo: ${log.description}`}
          variant="text"
          compact
          onPress={undo.mutate}
          style={styles.action}
        />
      )
    );
  const paid = line(log.cost && money(log.cost), log.vendorName);
  return (
    <Entry
      icon={LOG_ICONS[log.kind]}
      tone="primary"
      title={log.description}
      caption={line(formatDate(log.date), LOG_LABELS[log.kind], log.authorName)}
      action={action}
    >
      {paid ? <Text variant="label">{paid}</Text> : null}
      {isUnsent && (
        <Pill label="Waiting to send" tone="warning" icon={CloudUpload} />
      )}
      <PhotoRow photoKeys={log.photoKeys} name={log.description} />
    </Entry>
  );
}

function outcomeOf({ resolvedAt, repairLogId }: Fault): string {
  if (!resolvedAt) return 'still open';
  return repairLogId ? 'repaired' : 'closed';
}

export function TimelineRow({ entry, ...props }: Props): ReactElement {
  const { machine, edit } = props;
  const isOwner = useIsOwner();
  const { timeZone } = useBusiness();
  const day = formatDate(entry.date);
  switch (entry.type) {
    case 'log':
      return <LogEntry {...props} log={entry.log} />;
    case 'fault': {
      const { fault } = entry;
      return (
        <Entry
          icon={TriangleAlert}
          tone="danger"
          title={`Fault, ${outcomeOf(fault)}`}
          caption={line(day, fault.authorName)}
          action={
            isOwner && (
              <EditButton
                label="Edit fault"
                onPress={() => edit({ sheet: 'fault', fault })}
              />
            )
          }
        >
          <FaultDetails machine={machine} fault={fault} edit={edit} />
        </Entry>
      );
    }
    case 'status': {
      const { status, at, authorName, reason } = entry.change;
      return (
        <Entry
          icon={STATUS_ICONS[status]}
          tone={STATUS_TONES[status]}
          title={`Marked as ${STATUS_LABELS[status].toLowerCase()}`}
          caption={line(formatInstant(at, timeZone), authorName)}
        >
          {reason ? <Text variant="small">{reason}</Text> : null}
        </Entry>
      );
    }
    case 'cover_start':
    case 'cover_end': {
      const starts = entry.type === 'cover_start';
      return (
        <Entry
          icon={starts ? ShieldCheck : ShieldOff}
          tone={starts ? 'success' : 'muted'}
          title={`${COVER_LABELS[entry.cover.kind]}, ${starts ? 'first' : 'last'} day`}
          caption={line(day, entry.cover.provider)}
        />
      );
    }
    case 'purchase':
      return (
        <Entry
          icon={ShoppingBag}
          tone="teal"
          title="Bought"
          caption={line(day, machine.vendorName)}
        />
      );
  }
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    width: 2,
    marginBottom: -space.sm,
    backgroundColor: colors.border,
  },
  words: { paddingBottom: space.sm },
  action: { marginVertical: -space.xs },
});
