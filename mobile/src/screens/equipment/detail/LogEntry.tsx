import {
  UNDO_MINUTES,
  type LogKind,
  type MaintenanceLog,
} from '@coffee-cart/core/contracts/maintenance';
import { formatDate } from '@coffee-cart/core/dates';
import { LOG_LABELS } from '@coffee-cart/core/equipment';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hammer from 'lucide-react-native/icons/hammer';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWrite } from '../../../api/use-write';
import { useIsOwner, useMember, useMoney } from '../../../auth/account';
import { Button } from '../../../components/Button';
import type { Icon } from '../../../components/icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { PhotoRow } from '../../../photos';
import { space } from '../../../theme';
import type { MachineProps } from '../editing';
import { line } from '../looks';
import { undoLog } from '../queued';
import { EditButton, Entry } from './Entry';

const LOG_ICONS: Record<LogKind, Icon> = {
  cleaning: SprayCan,
  service: Wrench,
  repair: Hammer,
  inspection: ClipboardCheck,
};

interface Props extends Pick<MachineProps, 'edit'> {
  log: MaintenanceLog;
  isUnsent: boolean;
}

export function LogEntry({ log, edit, isUnsent }: Props): ReactElement {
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
          style={styles.undo}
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

const styles = StyleSheet.create({ undo: { marginVertical: -space.xs } });
