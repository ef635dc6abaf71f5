import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import {
  attentionFirst,
  matchesFilter,
  type FleetFilter,
} from '@coffee-cart/core/equipment';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { useToday } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { SearchBox } from '../../../components/SearchBox';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFoundRows } from '../../../components/use-found-rows';
import { useMachineSearch } from '../use-machine-search';
import { describeFilter, FilterSheet } from './FilterSheet';
import { FleetSummary } from './FleetSummary';
import { MachineRow } from './MachineRow';

interface Props {
  fleet: readonly Equipment[];
  dataUpdatedAt: number;
  firstFilter?: FleetFilter;
}

/** The machines under their summary, search and filters. */
export function MachineList({
  fleet,
  dataUpdatedAt,
  firstFilter = {},
}: Props): ReactElement {
  const today = useToday();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(firstFilter);
  const [isFiltering, setFiltering] = useState(false);

  const machines = useMemo(() => attentionFirst(fleet, today), [fleet, today]);
  const search = useMachineSearch(machines);
  const shown = useFoundRows(text, (typed) =>
    search(typed).filter((machine) => matchesFilter(machine, filter, today)),
  );
  const filters = describeFilter(filter);

  function showAll(): void {
    setText('');
    setFilter({});
  }

  const header = (
    <Stack>
      <FleetSummary machines={machines} filter={filter} onFilter={setFilter} />
      <Row>
        <Stack grow>
          <SearchBox label="Search equipment" value={text} onChange={setText} />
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
  );

  return (
    <>
      <List
        header={header}
        items={shown}
        reuseRows
        renderItem={(machine) => (
          <MachineRow machine={machine} dataUpdatedAt={dataUpdatedAt} />
        )}
        empty={{
          icon: SearchX,
          tone: 'muted',
          title: 'No machine matches',
          action: { label: 'Show all', variant: 'tinted', onPress: showAll },
        }}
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
    </>
  );
}
