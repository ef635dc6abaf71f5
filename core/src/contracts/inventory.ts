import type { CalendarDate, Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Unit, UnitSize } from '../units';
import type { Queued } from './common';

export const MOST_UNIT_SIZES = 20;
export const UNIT_NAME_LENGTH = 30;
/** In g/ml. Nothing is denser. */
export const MOST_DENSITY = '25';

/** A price as it is paid: 5 lb for 62.50. */
export interface Pack {
  /** All that the price buys: 384 for a case of 12 × 32 fl oz. */
  quantity: Decimal;
  unit: Unit;
  price: Decimal;
  /** How many pieces `quantity` comes in. It only words the pack. */
  count?: number;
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
  /** The receipt that it came from, and is changed or removed with. */
  receiptId: string | null;
}

export interface CreateInventoryItem {
  name: string;
  category?: string;
  /** `each` unless given. */
  unit?: Unit;
  quantity?: Decimal;
  reorderLevel?: Decimal;
  adjustStep?: Decimal;
  densityGPerMl?: Decimal | null;
  unitSizes?: UnitSize[];
  yieldPercent?: Decimal;
  isPackaging?: boolean;
  vendorId?: string | null;
  /** Short for a pack of one stock unit. `pack` wins when both are sent. */
  unitCost?: Decimal | null;
  pack?: Pack | null;
  /** The day that the price was paid; today unless given. */
  priceDate?: CalendarDate;
}

/**
 * A `quantity` is a count, and a changed price joins the history. With a new
 * `unit`, the amounts that are sent are in it and the rest are converted.
 */
export type UpdateInventoryItem = Partial<CreateInventoryItem>;

export interface AdjustStock extends Queued {
  delta: Decimal;
  /** The unit that the person saw, in case it has changed since. */
  unit?: Unit;
}

export interface CountStock {
  quantity: Decimal;
  unit?: Unit;
}

export interface AddItemPrice {
  pack: Pack;
  date?: CalendarDate;
  /** The item's own vendor unless given. */
  vendorId?: string | null;
}

export const MOVEMENT_REASONS = [
  'opening',
  'adjustment',
  'count',
  'receipt',
  'import',
  'unit_change',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export interface StockMovement {
  id: string;
  reason: MovementReason;
  at: Instant;
  memberName: string;
  /** The item's unit at the time. */
  unit: Unit;
  asked: Decimal;
  /** Less than `asked` where stock ran out, and 0 when superseded. */
  applied: Decimal;
  quantityAfter: Decimal;
  /** It was made before a count that arrived first. */
  superseded: boolean;
}

export type LowItem = Pick<InventoryItem, 'id' | 'name' | 'quantity' | 'unit'>;

export interface StockSummary {
  itemCount: number;
  lowCount: number;
  /** The few that are nearest to running out. */
  low: LowItem[];
}
