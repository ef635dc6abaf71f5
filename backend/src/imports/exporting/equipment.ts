import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
import { byId } from '@coffee-cart/core/costing';
import {
  LOG_LABELS,
  STATUS_LABELS,
  VALUE_BASIS_LABELS,
} from '@coffee-cart/core/equipment';
import { currencyDigits } from '@coffee-cart/core/numbers';
import { equipmentLayout } from '../columns/equipment';
import { warrantyOf, type EquipmentState } from '../planning/equipment';
import { figure, money, rounded, writeTable } from './csv';

export function writeEquipment({
  machines,
  vendors,
  currency,
}: EquipmentState): string {
  const { columns } = equipmentLayout;
  return writeTable<Equipment>(
    [
      [columns.name.label, (m) => m.name],
      [columns.category.label, (m) => m.category],
      [columns.make.label, (m) => m.make],
      [columns.model.label, (m) => m.model],
      [columns.serial.label, (m) => m.serial],
      [columns.location.label, (m) => m.location],
      [columns.status.label, (m) => STATUS_LABELS[m.status]],
      [columns.purchaseDate.label, (m) => m.purchaseDate],
      [columns.purchasePrice.label, (m) => money(m.purchasePrice, currency)],
      [columns.warrantyEnd.label, warrantyOf],
      [columns.currentValue.label, (m) => money(m.currentValue, currency)],
      [columns.usefulLifeMonths.label, (m) => figure(m.usefulLifeMonths)],
      [columns.salvageValue.label, (m) => money(m.salvageValue, currency)],
      ['Value (calculated)', (m) => rounded(m.value, currencyDigits(currency))],
      [
        'Value based on',
        (m) => m.valueBasis && VALUE_BASIS_LABELS[m.valueBasis],
      ],
      [columns.vendor.label, (m) => vendors.nameOf(m.vendorId)],
      [columns.notes.label, (m) => m.notes],
      [columns.id.label, (m) => m.id],
    ],
    machines,
  );
}

/** No importer knows these headers, so a repair is never read as a purchase. */
export function writeMaintenance(
  logs: readonly MaintenanceLog[],
  { machines, vendors, currency }: EquipmentState,
): string {
  const machinesById = byId(machines);
  return writeTable<MaintenanceLog>(
    [
      ['Done on', (log) => log.date],
      ['Done to', (log) => machinesById.get(log.equipmentId)?.name],
      ['Serial number', (log) => machinesById.get(log.equipmentId)?.serial],
      ['Kind of work', (log) => LOG_LABELS[log.kind]],
      ['Work done', (log) => log.description],
      ['Cost of work', (log) => money(log.cost, currency)],
      ['Done by vendor', (log) => vendors.nameOf(log.vendorId)],
      ['Logged by', (log) => log.authorName],
    ],
    logs,
  );
}
