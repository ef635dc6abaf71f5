import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import { describeDuration } from '@coffee-cart/core/equipment';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Figures, type Figure } from '../../../components/Figures';
import { List } from '../../../components/List';
import { QueryStatus } from '../../../components/QueryView';
import type { MachineProps } from '../editing';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './use-timeline';

function downtimeFigures({ downtime, faults }: EquipmentDetail): Figure[] {
  return [
    {
      label: 'Downtime',
      value: downtime.outages > 0 ? describeDuration(downtime.totalMs) : 'None',
    },
    { label: 'Times down', value: String(downtime.outages) },
    { label: 'Faults', value: String(faults.length) },
  ];
}

export function HistoryTab({ machine, edit }: MachineProps): ReactElement {
  const { entries, unsentIds, logs } = useTimeline(machine);
  const loadOlder = (): void => {
    if (logs.hasNextPage && !logs.isFetching) void logs.fetchNextPage();
  };
  const more = logs.hasNextPage && (
    <Button
      label="Show older"
      variant="text"
      needsConnection
      busy={logs.isFetchingNextPage}
      onPress={loadOlder}
    />
  );
  return (
    <List
      header={
        <Card>
          <Figures figures={downtimeFigures(machine)} />
        </Card>
      }
      items={entries}
      keyOf={(entry) => entry.key}
      renderItem={(entry) => (
        <TimelineRow
          machine={machine}
          edit={edit}
          entry={entry}
          isUnsent={unsentIds.has(entry.key)}
        />
      )}
      empty={
        logs.data && {
          icon: CalendarClock,
          title: 'No history yet',
          message: 'Cleaning, repairs and faults show here.',
        }
      }
      onEndReached={loadOlder}
      footer={logs.data ? more : <QueryStatus query={logs} />}
    />
  );
}
