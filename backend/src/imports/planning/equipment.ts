import type {
  CreateEquipment,
  Equipment,
  MainCover,
} from '@coffee-cart/core/contracts/equipment';
import { formatDate } from '@coffee-cart/core/dates';
import {
  lastDayOf,
  salvageProblem,
  serialKey,
  STATUS_LABELS,
  termProblem,
} from '@coffee-cart/core/equipment';
import { formatMoney, type Decimal } from '@coffee-cart/core/numbers';
import { countOf } from '@coffee-cart/core/text';
import { LIFETIME, type EquipmentFields } from '../columns/equipment';
import type { Table } from '../reading/table';
import { asIs, asName, asNumber, asText, difference, nameKey } from './compare';
import { inTurns } from './in-turns';
import { groupBy, matchRecords } from './match';
import {
  inOneLine,
  Outcomes,
  reportsOf,
  type Difference,
  type Plan,
  type RowReport,
  type Writes,
} from './report';
import type { VendorBook, WithVendor } from './vendors';

export type MachineValues = WithVendor<CreateEquipment>;
type MachineRow = RowReport<EquipmentFields>;

export interface EquipmentState {
  machines: readonly Equipment[];
  vendors: VendorBook;
  currency: string;
}

/** The main cover's last day, `lifetime`, or null without a cover. */
export function warrantyOf(machine: Equipment): string | null {
  const isLifetime =
    machine.warrantyState === 'active' && !machine.coveredUntil;
  return machine.warrantyEnd ?? (isLifetime ? LIFETIME : null);
}

function mainCover(warranty: string | number | null | undefined): MainCover {
  if (warranty == null) return {};
  if (warranty === LIFETIME) return { warrantyLifetime: true };
  return typeof warranty === 'number'
    ? { warrantyMonths: warranty }
    : { warrantyEnd: warranty };
}

const termOf = ({ warrantyEnd, warrantyMonths }: MainCover) => ({
  startDate: null,
  endDate: warrantyEnd ?? null,
  lengthMonths: warrantyMonths ?? null,
});

function machineValues({ fields }: MachineRow): MachineValues {
  const { id, name = '', warrantyEnd, warrantyLength, ...rest } = fields;
  return { name, ...rest, ...mainCover(warrantyEnd ?? warrantyLength) };
}

function checkRules(
  row: MachineRow,
  values: MachineValues,
  stored?: Equipment,
): void {
  if (!values.name) row.lacks('name', "the machine's name");
  const {
    purchasePrice = null,
    salvageValue = null,
    purchaseDate = null,
  } = { ...stored, ...values };
  const salvage = salvageProblem({ purchasePrice, salvageValue });
  if (salvage) row.fail('salvageValue', `${salvage}.`);

  const statesCover = row.fields.warrantyEnd ?? row.fields.warrantyLength;
  const term = termProblem(
    termOf(statesCover || !stored ? values : stored),
    purchaseDate,
  );
  if (term && !row.hasErrorIn('purchaseDate')) {
    row.fail(
      row.fields.warrantyLength ? 'warrantyLength' : 'warrantyEnd',
      `${term}.`,
    );
  }
}

function compare(
  values: MachineValues,
  machine: Equipment,
  { vendors, currency }: EquipmentState,
): Difference<MachineValues> {
  const money = (value: Decimal): string => formatMoney(value, currency);
  const current = { ...machine, vendor: vendors.nameOf(machine.vendorId) };
  const found = difference(values, current, {
    name: asName('Name'),
    category: asText('Category'),
    make: asText('Make'),
    model: asText('Model'),
    serial: asText('Serial number'),
    location: asText('Location'),
    status: asIs('Status', (status) => STATUS_LABELS[status]),
    purchaseDate: asIs('Bought', (date) => formatDate(date)),
    purchasePrice: asNumber('Purchase price', money),
    currentValue: asNumber('Current value', money),
    usefulLifeMonths: asIs('Useful life', (months) => countOf(months, 'month')),
    salvageValue: asNumber('Salvage value', money),
    vendor: asName('Vendor'),
    notes: asText('Notes'),
  });

  // A cover is the same if it ends on the same day, however it is worded.
  const until = values.warrantyLifetime
    ? LIFETIME
    : lastDayOf(termOf(values), values.purchaseDate ?? machine.purchaseDate);
  const [change] = difference(
    { until },
    { until: warrantyOf(machine) },
    {
      until: asIs('Warranty end', (end) =>
        end === LIFETIME ? end : formatDate(end),
      ),
    },
  ).changes;
  if (change) found.changes.push(change);
  // A new purchase date would move a cover that is stored as a length.
  if (change || found.update.purchaseDate) {
    Object.assign(found.update, mainCover(values.warrantyMonths ?? until));
  }
  return found;
}

function describe(values: MachineValues, currency: string): string {
  const { serial, purchaseDate, purchasePrice, warrantyEnd, warrantyMonths } =
    values;
  return inOneLine([
    serial,
    purchaseDate && `bought ${formatDate(purchaseDate)}`,
    purchasePrice && formatMoney(purchasePrice, currency),
    warrantyEnd && `warranty to ${formatDate(warrantyEnd)}`,
    !!warrantyMonths && `warranty of ${countOf(warrantyMonths, 'month')}`,
    values.warrantyLifetime && 'lifetime warranty',
  ]);
}

const serialOf = (row: MachineRow): string => serialKey(row.fields.serial);
const nameOf = (row: MachineRow): string => nameKey(row.fields.name);

export async function planEquipment(
  table: Table<EquipmentFields>,
  state: EquipmentState,
): Promise<Plan<Writes<MachineValues>>> {
  const rows = reportsOf(table);
  for (const [first, ...repeats] of groupBy(rows, serialOf).values()) {
    for (const row of repeats) {
      row.warn('serial', `Row ${first?.shown.row} has the same serial number.`);
    }
  }
  const matches = matchRecords(
    rows.filter(({ fields }) => fields.name),
    state.machines,
    {
      identify: (row) => row.fields,
      pairings: [
        { ofEntry: serialOf, ofRecord: ({ serial }) => serialKey(serial) },
        // Where either side has no serial number, the name decides.
        {
          ofEntry: (row) => (serialOf(row) ? '' : nameOf(row)),
          ofRecord: ({ name }) => nameKey(name),
        },
        {
          ofEntry: nameOf,
          ofRecord: ({ name, serial }) =>
            serialKey(serial) ? '' : nameKey(name),
        },
      ],
      changesNothing: (row, machine) =>
        compare(machineValues(row), machine, state).changes.length === 0,
      onAmbiguous: (row) =>
        row.fail(
          null,
          'This row could mean more than one machine. Edit an export instead, which tells them apart.',
        ),
    },
  );

  const outcomes = new Outcomes<MachineValues>();
  for await (const row of inTurns(rows)) {
    const machine = matches.get(row);
    const values = machineValues(row);
    const found = machine && {
      id: machine.id,
      ...compare(values, machine, state),
    };
    if (found?.changes.length !== 0) checkRules(row, values, machine);
    row.show(
      values.name,
      describe(values, state.currency),
      state.vendors.resolve(values),
    );
    outcomes.decide([row], values, found);
  }
  return { ...outcomes, rows: rows.map(({ shown }) => shown) };
}
