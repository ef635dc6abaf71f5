import type {
  Equipment,
  EquipmentStatus,
} from '@coffee-cart/core/contracts/equipment';
import { describeDay } from '@coffee-cart/core/dates';
import {
  COVER_LABELS,
  dueState,
  STATUS_LABELS,
  WARRANTY_LABELS,
  type DueState,
} from '@coffee-cart/core/equipment';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney, useToday } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNav } from '../../../navigation/use-nav';
import { Thumbnail } from '../../../photos';
import { space } from '../../../theme';
import { describeMachine, DUE_TONES, STATUS_TONES } from '../looks';
import { useStatusAfterQueue } from '../queued';

interface Props {
  machine: Equipment;
  /** When the list was read. */
  dataUpdatedAt: number;
}

/** Split in two, so that a refresh redraws only the rows that it changed. */
export function MachineRow({ machine, dataUpdatedAt }: Props): ReactElement {
  const { status } = useStatusAfterQueue({ dataUpdatedAt }, machine);
  return <MachineCard machine={machine} status={status} />;
}

const MachineCard = memo(function MachineCard({
  machine,
  status,
}: {
  machine: Equipment;
  status: EquipmentStatus;
}): ReactElement {
  const { open } = useNav();
  const today = useToday();
  const { money } = useMoney();
  const { id, nextCare, warrantyState, endingCover, value } = machine;
  const care = nextCare && dueState(nextCare.nextDue, today);
  return (
    <Card
      stripe={STATUS_TONES[status]}
      onPress={() => open('EquipmentDetail', { id })}
      style={styles.card}
    >
      <Row gap="md">
        <Thumbnail
          photoKey={machine.photoKey}
          icon={Wrench}
          tone={status === 'retired' ? 'muted' : 'primary'}
        />
        <Stack grow gap="none">
          <Text variant="strong">{machine.name}</Text>
          <Text variant="small" tone="muted">
            {describeMachine(machine) || machine.serial}
          </Text>
        </Stack>
        {value && status !== 'retired' ? (
          <Text variant="label" tone="muted" numeric style={styles.value}>
            {money(value)}
          </Text>
        ) : null}
      </Row>
      <Flags
        status={status}
        care={care}
        warrantyState={warrantyState}
        ending={
          endingCover &&
          `${COVER_LABELS[endingCover.kind]} ends ${describeDay(endingCover.lastDay, today)}`
        }
      />
    </Card>
  );
});

interface FlagProps extends Pick<Equipment, 'status' | 'warrantyState'> {
  care: DueState | null;
  ending: string | null;
}

/** Most machines have the same few, so a search seldom redraws them. */
const Flags = memo(function Flags({
  status,
  care,
  warrantyState,
  ending,
}: FlagProps) {
  const isExpired = warrantyState === 'expired';
  return (
    <Row wrap gap="xs">
      <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      {care && care !== 'upcoming' && (
        <Pill
          label={care === 'due' ? 'Care due' : 'Care overdue'}
          tone={DUE_TONES[care]}
          icon={CalendarClock}
        />
      )}
      {ending && <Pill icon={ShieldAlert} tone="warning" label={ending} />}
      {!ending && status !== 'retired' && warrantyState !== 'none' && (
        <Pill
          icon={isExpired ? ShieldOff : ShieldCheck}
          tone={isExpired ? 'muted' : 'primary'}
          label={WARRANTY_LABELS[warrantyState]}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  value: { flexShrink: 0 },
});
