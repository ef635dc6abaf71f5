import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import {
  attentionFirst,
  matchesFilter,
  type FleetFilter,
} from '@coffee-cart/core/equipment';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState, type ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { useIsOwner, useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import type { EmptyStateProps } from '../../components/EmptyState';
import { addAction } from '../../components/header-actions';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFoundRows } from '../../components/use-found-rows';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { describeFilter, FilterSheet } from './list/FilterSheet';
import { FleetSummary, SHORTCUTS } from './list/FleetSummary';
import { MachineRow } from './list/MachineRow';
import { useMachineSearch } from './use-machine-search';

export default function EquipmentScreen({
  route,
}: RouteProps<'Equipment'>): ReactElement {
  const query = useEquipmentList();
  const today = useToday();
  const isOwner = useIsOwner();
  const { open } = useNav();
  const show = route.params?.show;
  const [filter, setFilter] = useState<FleetFilter>(
    (show && SHORTCUTS[show]?.filter) ?? {},
  );
  const [text, setText] = useState('');
  const [isFiltering, setFiltering] = useState(false);

  const machines = useMemo(
    () => attentionFirst(query.data ?? [], today),
    [query.data, today],
  );
  const search = useMachineSearch(machines);
  const find = (typed: string): Equipment[] =>
    search(typed).filter((machine) => matchesFilter(machine, filter, today));
  const shown = useFoundRows(text, find);
  const filters = describeFilter(filter);
  const hasAny = machines.length > 0;

  const add = addAction(() => open('EquipmentForm'));
  const showAll = (): void => {
    setText('');
    setFilter({});
  };
  const empty: EmptyStateProps = hasAny
    ? {
        icon: SearchX,
        tone: 'muted',
        title: 'No machine matches',
        action: { label: 'Show all', variant: 'tinted', onPress: showAll },
      }
    : {
        icon: Wrench,
        title: 'No equipment yet',
        message: isOwner
          ? 'Add a machine to keep its warranty, care and repairs in one place.'
          : 'Machines show here once an owner adds them.',
        action: isOwner ? { ...add, label: 'Add a machine' } : undefined,
        children: isOwner && (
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
      actions={[
        isOwner &&
          hasAny && {
            label: 'Print labels',
            icon: QrCode,
            onPress: () => open('EquipmentLabels'),
          },
        isOwner && add,
        !isOwner &&
          hasAny && {
            label: 'Report a fault',
            icon: TriangleAlert,
            showLabel: true,
            onPress: () => open('ReportFault'),
          },
      ]}
    >
      <List
        query={query}
        items={shown}
        empty={empty}
        reuseRows
        renderItem={(machine) => (
          <MachineRow machine={machine} dataUpdatedAt={query.dataUpdatedAt} />
        )}
        header={
          hasAny && (
            <Stack>
              <FleetSummary
                machines={machines}
                filter={filter}
                onFilter={setFilter}
              />
              <Row>
                <Stack grow>
                  <SearchBox
                    label="Search equipment"
                    value={text}
                    onChange={setText}
                  />
                </Stack>
                <IconButton
                  label="Filters"
                  icon={SlidersHorizontal}
                  variant={filters ? 'primary' : 'tinted'}
                  onPress={() => setFiltering(true)}
                />
              </Row>
              {filters ? (
                <Row spread>
                  <Text variant="label" tone="muted">
                    {filters}
                  </Text>
                  <Button
                    label="Clear filters"
                    variant="text"
                    compact
                    onPress={() => setFilter({})}
                  />
                </Row>
              ) : null}
            </Stack>
          )
        }
      />
      {isFiltering && (
        <FilterSheet
          machines={machines}
          shownCount={shown.length}
          filter={filter}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
