import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { useIsOwner } from '../../auth/account';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { addAction } from '../../components/header-actions';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { SHORTCUTS } from './list/FleetSummary';
import { MachineList } from './list/MachineList';

export default function EquipmentScreen({
  route,
}: RouteProps<'Equipment'>): ReactElement {
  const query = useEquipmentList();
  const isOwner = useIsOwner();
  const { open } = useNav();
  const show = route.params?.show;
  const hasAny = Boolean(query.data?.length);
  const add = addAction(() => open('EquipmentForm'));
  const printLabels = {
    label: 'Print labels',
    icon: QrCode,
    onPress: () => open('EquipmentLabels'),
  };
  const report = {
    label: 'Report a fault',
    icon: TriangleAlert,
    showLabel: true,
    onPress: () => open('ReportFault'),
  };

  const first = isOwner && {
    message:
      'Add a machine to keep its warranty, care and repairs in one place.',
    action: { ...add, label: 'Add a machine' },
    children: (
      <Button
        label="Import a spreadsheet"
        variant="text"
        needsConnection
        onPress={() => open('Import', { kind: 'equipment' })}
      />
    ),
  };

  return (
    <Screen
      title="Equipment"
      scroll={false}
      actions={isOwner ? [hasAny && printLabels, add] : [hasAny && report]}
    >
      {query.data?.length ? (
        <MachineList
          fleet={query.data}
          dataUpdatedAt={query.dataUpdatedAt}
          firstFilter={show && SHORTCUTS[show]?.filter}
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Wrench}
              title="No equipment yet"
              message="Machines show here once an owner adds them."
              {...first}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
