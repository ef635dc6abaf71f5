import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useEquipment, useEquipmentList } from '../../api/equipment';
import { useIsOwner } from '../../auth/account';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { editAction } from '../../components/header-actions';
import { layout } from '../../components/layout';
import { hasData, QueryStatus } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useRefreshControl } from '../../components/use-refresh-control';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { space } from '../../theme';
import { HistoryTab } from './detail/HistoryTab';
import { MoneyTab } from './detail/MoneyTab';
import { OverviewTab } from './detail/OverviewTab';
import type { Editing } from './editing';
import { describeMachine, optionsOf } from './looks';
import { EditingSheet } from './sheets/EditingSheet';

type Tab = 'overview' | 'history' | 'costs';

const STAFF_TABS = optionsOf({ overview: 'Overview', history: 'History' });
const OWNER_TABS = [...STAFF_TABS, ...optionsOf({ costs: 'Costs' })];

function ReportButton({ equipmentId }: { equipmentId: string }): ReactElement {
  const { open } = useNav();
  return (
    <Button
      label="Report a fault"
      icon={TriangleAlert}
      variant="dangerTinted"
      onPress={() => open('ReportFault', { equipmentId })}
    />
  );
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
  const refreshControl = useRefreshControl();
  const parts = { machine, edit };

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
          ...editAction(() => open('EquipmentForm', { id })),
          showLabel: false,
        },
      ]}
      footer={
        machine.status !== 'retired' && (
          <Columns>
            <ReportButton equipmentId={id} />
            <Button
              label="Add log"
              icon={Plus}
              onPress={() => edit({ sheet: 'log' })}
            />
          </Columns>
        )
      }
    >
      <View style={[layout.column, styles.tabs]}>
        <Segmented<Tab>
          label="Show"
          options={isOwner ? OWNER_TABS : STAFF_TABS}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'history' ? (
        <HistoryTab {...parts} />
      ) : (
        <ScrollView
          key={tab}
          tabIndex={0}
          refreshControl={refreshControl}
          contentContainerStyle={[layout.column, layout.scrollEnd]}
        >
          {tab === 'costs' ? (
            <MoneyTab machine={machine} />
          ) : (
            <OverviewTab
              {...parts}
              dataUpdatedAt={dataUpdatedAt}
              onSeeHistory={() => setTab('history')}
            />
          )}
        </ScrollView>
      )}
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
  route: {
    params: { id },
  },
}: RouteProps<'EquipmentDetail'>): ReactElement {
  const query = useEquipment(id);
  const listed = useEquipmentList().data?.find((machine) => machine.id === id);
  if (hasData(query)) {
    return (
      <MachineScreen
        key={id}
        machine={query.data}
        dataUpdatedAt={query.dataUpdatedAt}
      />
    );
  }
  // With no signal, a label scanned for the first time still leads to a report.
  const canReport = query.isPaused && listed && listed.status !== 'retired';
  return (
    <Screen
      title={listed?.name ?? 'Equipment'}
      subtitle={listed && describeMachine(listed)}
      footer={canReport && <ReportButton equipmentId={id} />}
    >
      <QueryStatus query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: space.sm, paddingBottom: space.xs },
});
