import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import {
  STATUS_LABELS,
  WARRANTY_LABELS,
  type FleetFilter,
} from '@coffee-cart/core/equipment';
import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Labelled } from '../../../components/inputs/Labelled';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import type { Option } from '../../../components/option';
import { Sheet } from '../../../components/Sheet';
import { line, optionsOf, wordsInUse } from '../looks';

const STATUSES = { down: 'Down', ...STATUS_LABELS };
const ANY = 'any';

export function describeFilter({
  status,
  warrantyState,
  location,
  careDue,
  coverEnding,
}: FleetFilter): string {
  return line(
    status && STATUSES[status],
    warrantyState && WARRANTY_LABELS[warrantyState],
    location,
    careDue && 'Care due',
    coverEnding && 'Cover ending',
  );
}

interface ChoiceProps<T extends string> {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

function AnyOr<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <Labelled label={label}>
      <Chips<T | typeof ANY>
        label={label}
        options={[{ value: ANY, label: 'Any' }, ...options]}
        value={value ?? ANY}
        onChange={(chosen) => onChange(chosen === ANY ? undefined : chosen)}
      />
    </Labelled>
  );
}

interface Props {
  machines: readonly Equipment[];
  shownCount: number;
  filter: FleetFilter;
  onChange: (filter: FleetFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  machines,
  shownCount,
  filter,
  onChange,
  onClose,
}: Props): ReactElement {
  const set = (change: FleetFilter): void => onChange({ ...filter, ...change });
  const locations = wordsInUse(machines, 'location');
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Button
          label={`Show ${countOf(shownCount, 'machine')}`}
          onPress={onClose}
        />
      }
    >
      <AnyOr
        label="Status"
        options={optionsOf(STATUSES)}
        value={filter.status}
        onChange={(status) => set({ status })}
      />
      <AnyOr
        label="Warranty"
        options={optionsOf(WARRANTY_LABELS)}
        value={filter.warrantyState}
        onChange={(warrantyState) => set({ warrantyState })}
      />
      {locations.length > 0 && (
        <AnyOr
          label="Location"
          options={locations}
          value={filter.location}
          onChange={(location) => set({ location })}
        />
      )}
      <SwitchRow
        label="Only with care due"
        value={Boolean(filter.careDue)}
        onChange={(careDue) => set({ careDue })}
      />
    </Sheet>
  );
}
