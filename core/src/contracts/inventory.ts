import type { CalendarDate, Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Unit, UnitSize } from '../units';

/** A price as it is paid: 5 lb for 62.50. */
export interface Pack {
  quantity: Decimal;
  unit: Unit;
  price: Decimal;
}

/** What costing needs to know about an item. */
export interface Ingredient {
  id: string;
  name: string;
  /** The unit that stock is counted in. */
  unit: Unit;
  densityGPerMl: Decimal | null;
  unitSizes: UnitSize[];
  /** The share that is left after waste, from 1 to 100. */
  yieldPercent: Decimal;
  isPackaging: boolean;
  /** The current price. Null when unknown; absent for employees. */
  pack?: Pack | null;
}

export interface InventoryItem extends Ingredient {
  category: string;
  quantity: Decimal;
  reorderLevel: Decimal;
  adjustStep: Decimal;
  photoKey: string | null;
  updatedAt: Instant;
  /** Per stock unit, before waste. Null when unknown; absent for employees. */
  unitCost?: Decimal | null;
  vendorId?: string | null;
}

/** One entry of an item's price history; the latest by date is current. */
export interface ItemPrice {
  id: string;
  inventoryItemId: string;
  date: CalendarDate;
  pack: Pack;
  vendorId: string | null;
}
