import type {
  EquipmentUse,
  LineFigures,
} from '@coffee-cart/core/contracts/receipts';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { completeLine } from '@coffee-cart/core/receipts';
import type { Line } from './line-effect';

/** A line as its fields hold it. Only the chosen kind of link is kept. */
export interface LineValues {
  description: string;
  qty: Decimal | null;
  unitPrice: Decimal | null;
  lineTotal: Decimal | null;
  /** The prices above have no sign, because an iPhone's keypad has no minus. */
  isDiscount: boolean;
  link: 'none' | 'item' | 'machine';
  inventoryItemId: string | null;
  packQuantity: Decimal | null;
  packUnit: string | null;
  equipmentId: string | null;
  equipmentUse: EquipmentUse | null;
}

const negated = (amount: Decimal): Decimal => toDecimal(exact(amount).neg());

const unsigned = (amount: Decimal | null): Decimal | null =>
  amount && toDecimal(exact(amount).abs());

export function toValues(line: Line | undefined): LineValues {
  const {
    description = '',
    qty = '1',
    unitPrice = null,
    lineTotal = null,
  } = line ?? {};
  const {
    inventoryItemId = null,
    pack,
    equipmentId = null,
    equipmentUse = null,
  } = line ?? {};
  const itemOrNone = inventoryItemId ? 'item' : 'none';
  return {
    description,
    qty,
    unitPrice: unsigned(unitPrice),
    lineTotal: unsigned(lineTotal),
    isDiscount: exact(lineTotal ?? '0').lt(0),
    link: equipmentId ? 'machine' : itemOrNone,
    inventoryItemId,
    packQuantity: pack?.quantity ?? null,
    packUnit: pack?.unit ?? null,
    equipmentId,
    equipmentUse,
  };
}

export function figuresOf(values: LineValues): LineFigures {
  return completeLine({
    description: values.description.trim(),
    qty: values.qty ?? undefined,
    unitPrice: values.unitPrice ?? undefined,
    lineTotal: values.lineTotal ?? undefined,
  });
}

export function toLine(values: LineValues): Line {
  const { isDiscount, packQuantity: quantity, packUnit: unit } = values;
  const link = isDiscount ? 'none' : values.link;
  const figures = figuresOf(values);
  return {
    ...figures,
    ...(isDiscount && {
      unitPrice: negated(figures.unitPrice),
      lineTotal: negated(figures.lineTotal),
    }),
    inventoryItemId: link === 'item' ? values.inventoryItemId : null,
    pack: link === 'item' && quantity && unit ? { quantity, unit } : null,
    equipmentId: link === 'machine' ? values.equipmentId : null,
    equipmentUse: link === 'machine' ? values.equipmentUse : null,
  };
}
