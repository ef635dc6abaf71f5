import type { CalendarDate } from '../dates';
import type { Decimal } from '../numbers';
import type { Equipment, Valuation } from './equipment';
import type { InventoryItem } from './inventory';

export interface InsuredMachine
  extends
    Valuation,
    Pick<
      Equipment,
      | 'id'
      | 'name'
      | 'make'
      | 'model'
      | 'serial'
      | 'location'
      | 'purchaseDate'
      | 'photoKey'
    > {
  purchasePrice: Decimal | null;
  vendorName: string | null;
}

export interface InsuredItem extends Pick<
  InventoryItem,
  'id' | 'name' | 'category' | 'quantity' | 'unit' | 'photoKey'
> {
  unitCost: Decimal | null;
  value: Decimal | null;
}

export interface InsuredGroup<Line> {
  lines: Line[];
  /** Lines with no value are listed and counted, and add nothing to it. */
  subtotal: Decimal;
  unvaluedCount: number;
}

/** `GET /reports/insurance`. Retired equipment is left out. */
export interface InsuranceReport {
  asOf: CalendarDate;
  equipment: InsuredGroup<InsuredMachine>;
  inventory: InsuredGroup<InsuredItem>;
  total: Decimal;
}
