import type { Equipment } from '../contracts/equipment';
import type { InventoryItem } from '../contracts/inventory';
import type {
  InsuranceReport,
  InsuredGroup,
  InsuredItem,
  InsuredMachine,
} from '../contracts/reports';
import type { CalendarDate } from '../dates';
import { sum, toDecimal, toDecimalOrNull, type Decimal } from '../numbers';
import { stockValue, unitCostOf } from '../stock';

export interface Holdings {
  asOf: CalendarDate;
  machines: readonly Equipment[];
  items: readonly InventoryItem[];
  vendorNames: ReadonlyMap<string, string>;
}

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

function group<Line extends { name: string; value: Decimal | null }>(
  lines: Line[],
): InsuredGroup<Line> {
  const values = lines.flatMap(({ value }) => value ?? []);
  return {
    lines: lines.sort((a, b) => byName(a.name, b.name)),
    subtotal: toDecimal(sum(values)),
    unvaluedCount: lines.length - values.length,
  };
}

function machineLine(
  machine: Equipment,
  vendorNames: Holdings['vendorNames'],
): InsuredMachine {
  const { id, name, make, model, serial, location, purchaseDate, photoKey } =
    machine;
  return {
    id,
    name,
    make,
    model,
    serial,
    location,
    purchaseDate,
    photoKey,
    purchasePrice: machine.purchasePrice ?? null,
    vendorName: vendorNames.get(machine.vendorId ?? '') ?? null,
    value: machine.value ?? null,
    valueBasis: machine.valueBasis ?? null,
  };
}

function itemLine(item: InventoryItem): InsuredItem {
  const { id, name, category, quantity, unit, photoKey } = item;
  return {
    id,
    name,
    category,
    quantity,
    unit,
    photoKey,
    unitCost: toDecimalOrNull(unitCostOf(item)),
    value: toDecimalOrNull(stockValue(item)),
  };
}

export function insuranceReport({
  asOf,
  machines,
  items,
  vendorNames,
}: Holdings): InsuranceReport {
  const equipment = group(
    machines
      .filter(({ status }) => status !== 'retired')
      .map((machine) => machineLine(machine, vendorNames)),
  );
  const inventory = group(items.map(itemLine));
  const total = toDecimal(sum([equipment.subtotal, inventory.subtotal]));
  return { asOf, equipment, inventory, total };
}

export function photoKeysOf({
  equipment,
  inventory,
}: InsuranceReport): string[] {
  return [...equipment.lines, ...inventory.lines].flatMap(
    ({ photoKey }) => photoKey ?? [],
  );
}
