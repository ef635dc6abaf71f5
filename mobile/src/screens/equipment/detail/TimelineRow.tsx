import type { Fault } from '@coffee-cart/core/contracts/equipment';
import { formatDate, formatInstant } from '@coffee-cart/core/dates';
import {
  COVER_LABELS,
  STATUS_LABELS,
  type TimelineEntry,
} from '@coffee-cart/core/equipment';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useBusiness, useIsOwner } from '../../../auth/account';
import { Text } from '../../../components/Text';
import type { MachineProps } from '../editing';
import { line, STATUS_ICONS, STATUS_TONES } from '../looks';
import { EditButton, Entry } from './Entry';
import { FaultDetails } from './FaultDetails';
import { LogEntry } from './LogEntry';

interface Props extends MachineProps {
  entry: TimelineEntry;
  isUnsent: boolean;
}

function outcomeOf({ resolvedAt, repairLogId }: Fault): string {
  if (!resolvedAt) return 'still open';
  return repairLogId ? 'repaired' : 'closed';
}

export function TimelineRow({
  entry,
  isUnsent,
  machine,
  edit,
}: Props): ReactElement {
  const isOwner = useIsOwner();
  const { timeZone } = useBusiness();
  const day = formatDate(entry.date);
  switch (entry.type) {
    case 'log':
      return <LogEntry log={entry.log} isUnsent={isUnsent} edit={edit} />;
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
