import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import {
  describeDuration,
  type TimelineEntry,
} from '@coffee-cart/core/equipment';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useEquipment } from '../../api/equipment';
import { useIsOwner } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figures, type Figure } from '../../components/Figures';
import { useIsWide } from '../../components/layout';
import { List } from '../../components/List';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryStatus } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { PhotoCarousel } from '../../photos';
import { CareSection } from './detail/CareSection';
import { FactsSection } from './detail/FactsSection';
import { MoneyTab } from './detail/MoneyTab';
import { StatusCard } from './detail/StatusCard';
import { TimelineRow } from './detail/TimelineRow';
import { useTimeline } from './detail/use-timeline';
import { WarrantySection } from './detail/WarrantySection';
import type { Editing } from './editing';
import { describeMachine, optionsOf } from './looks';
import { useQueuedFaults } from './queued';
import { EditingSheet } from './sheets/EditingSheet';

type Tab = 'overview' | 'history' | 'costs';

const STAFF_TABS = optionsOf({ overview: 'Overview', history: 'History' });
const OWNER_TABS = [...STAFF_TABS, ...optionsOf({ costs: 'Costs' })];

const LATEST_SHOWN = 3;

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

function MachineScreen({
  machine,
  dataUpdatedAt,
}: {
  machine: EquipmentDetail;
  dataUpdatedAt: number;
}): ReactElement {
  const { id, name } = machine;
  const { open } = useNav();
  const isOwner = useIsOwner();
  const [tab, setTab] = useState<Tab>('overview');
  const [editing, edit] = useState<Editing | null>(null);
  const reports = useQueuedFaults({ dataUpdatedAt }, id);
  const { entries, unsentIds, logs } = useTimeline(machine);
  const parts = { machine, edit };
  const Lead = useIsWide() && machine.photoKey ? Columns : Stack;

  const renderEntry = (entry: TimelineEntry): ReactElement => (
    <TimelineRow
      key={entry.key}
      {...parts}
      entry={entry}
      isUnsent={unsentIds.has(entry.key)}
    />
  );
  const latest = entries
    .filter((entry) => entry.type === 'log')
    .slice(0, LATEST_SHOWN);
  const loadOlder = (): void => {
    if (logs.hasNextPage && !logs.isFetching) void logs.fetchNextPage();
  };

  const header = (
    <Stack>
      <Lead>
        <PhotoCarousel
          owner={{ ownerType: 'equipment', ownerId: id }}
          name={name}
          coverKey={machine.photoKey}
        />
        <StatusCard {...parts} reports={reports} />
      </Lead>
      <Segmented<Tab>
        label="Show"
        options={isOwner ? OWNER_TABS : STAFF_TABS}
        value={tab}
        onChange={setTab}
      />
      {tab === 'overview' && (
        <>
          <WarrantySection {...parts} />
          <CareSection {...parts} dataUpdatedAt={dataUpdatedAt} />
          {latest.length > 0 && (
            <Section
              title="Latest maintenance"
              action={{ label: 'See all', onPress: () => setTab('history') }}
            >
              <Card>{latest.map(renderEntry)}</Card>
            </Section>
          )}
          <FactsSection machine={machine} />
        </>
      )}
      {tab === 'history' && (
        <Card>
          <Figures figures={downtimeFigures(machine)} />
        </Card>
      )}
      {tab === 'costs' && <MoneyTab machine={machine} />}
    </Stack>
  );

  return (
    <Screen
      title={name}
      subtitle={describeMachine(machine)}
      scroll={false}
      actions={[
        isOwner && {
          label: 'Print label',
          icon: QrCode,
          onPress: () => open('EquipmentLabels', { equipmentId: id }),
        },
        isOwner && {
          label: 'Edit',
          icon: Pencil,
          needsConnection: true,
          onPress: () => open('EquipmentForm', { id }),
        },
      ]}
      footer={
        machine.status !== 'retired' && (
          <Columns>
            <Button
              label="Report a fault"
              icon={TriangleAlert}
              variant="dangerTinted"
              onPress={() => open('ReportFault', { equipmentId: id })}
            />
            <Button
              label="Add log"
              icon={Plus}
              onPress={() => edit({ sheet: 'log' })}
            />
          </Columns>
        )
      }
    >
      <List
        header={header}
        items={tab === 'history' ? entries : []}
        keyOf={(entry) => entry.key}
        renderItem={renderEntry}
        empty={
          tab === 'history' && logs.data
            ? {
                icon: CalendarClock,
                title: 'No history yet',
                message: 'Cleaning, repairs and faults show here.',
              }
            : undefined
        }
        onEndReached={tab === 'history' ? loadOlder : undefined}
        footer={
          tab === 'history' &&
          (logs.data ? (
            logs.hasNextPage && (
              <Button
                label="Show older"
                variant="text"
                needsConnection
                busy={logs.isFetchingNextPage}
                onPress={loadOlder}
              />
            )
          ) : (
            <QueryStatus query={logs} />
          ))
        }
      />
      {editing && (
        <EditingSheet
          machine={machine}
          editing={editing}
          onClose={() => edit(null)}
        />
      )}
    </Screen>
  );
}

export default function EquipmentDetailScreen({
  route,
}: RouteProps<'EquipmentDetail'>): ReactElement {
  const query = useEquipment(route.params.id);
  return (
    <QueryScreen title="Equipment" query={query}>
      {(machine) => (
        <MachineScreen
          key={machine.id}
          machine={machine}
          dataUpdatedAt={query.dataUpdatedAt}
        />
      )}
    </QueryScreen>
  );
}
