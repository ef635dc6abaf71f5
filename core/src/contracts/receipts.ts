import type { CalendarDate, Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Unit } from '../units';
import type { CostChange } from './menu';

export const EXTRACT_STATUSES = ['pending', 'done', 'failed'] as const;
export type ExtractStatus = (typeof EXTRACT_STATUSES)[number];

/** A line linked to a machine bought it, or bought a part for it. */
export const EQUIPMENT_USES = ['purchase', 'part'] as const;
export type EquipmentUse = (typeof EQUIPMENT_USES)[number];

export const RECEIPT_LIMITS = { lines: 300, extractMs: 30_000 } as const;

/** What one of a line's `qty` holds: a gallon, or 384 fl oz. */
export interface LinePack {
  quantity: Decimal;
  unit: Unit;
}

export interface LineFigures {
  description: string;
  qty: Decimal;
  unitPrice: Decimal;
  /** Negative for a discount. */
  lineTotal: Decimal;
}

export interface ReceiptLine extends LineFigures {
  id: string;
  inventoryItemId: string | null;
  pack: LinePack | null;
  equipmentId: string | null;
  equipmentUse: EquipmentUse | null;
}

/** What was read from a photo. A figure that was not found is null. */
export interface Extraction {
  date: CalendarDate | null;
  subtotal: Decimal | null;
  tax: Decimal | null;
  total: Decimal | null;
  lines: LineFigures[];
}

export interface ReceiptSummary {
  id: string;
  date: CalendarDate;
  vendorId: string | null;
  vendorName: string | null;
  total: Decimal | null;
  imageKey: string | null;
  extractStatus: ExtractStatus;
  /** Null for a draft, which has changed no stock, price or machine. */
  savedAt: Instant | null;
  lineCount: number;
}

export interface Receipt extends ReceiptSummary {
  subtotal: Decimal | null;
  tax: Decimal | null;
  applyToStock: boolean;
  lines: ReceiptLine[];
}

export interface SavedReceipt extends Receipt {
  /** The drinks whose cost and margin this save moved. */
  costChanges: CostChange[];
}

export interface CreateReceipt {
  date?: CalendarDate;
  vendorId?: string | null;
}

/** `qty` defaults to 1, and either price follows from the other. */
export interface SaveReceiptLine extends Partial<LineFigures> {
  inventoryItemId?: string | null;
  /** One stock unit by default. */
  pack?: LinePack | null;
  equipmentId?: string | null;
  /** A purchase by default. */
  equipmentUse?: EquipmentUse | null;
}

/** What is left out keeps its value. */
export interface SaveReceipt extends CreateReceipt {
  subtotal?: Decimal | null;
  tax?: Decimal | null;
  total?: Decimal;
  applyToStock?: boolean;
  lines?: SaveReceiptLine[];
}
