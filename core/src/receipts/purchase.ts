import type { Ingredient, Pack } from '../contracts/inventory';
import type { LineFigures, LinePack } from '../contracts/receipts';
import { exact, type Exact } from '../numbers';
import { unitCostOf } from '../stock';
import { conversion, describeMissing, unitLabel } from '../units';

/** A cost that moves more than this many times is usually a wrong pack. */
const SUSPECT_FACTOR = 3;

type BoughtLine = Pick<LineFigures, 'qty' | 'unitPrice'> & {
  pack?: LinePack | null;
};

/** What a linked line does to its item. */
export interface LinePurchase {
  /** In the item's stock unit. */
  quantity: Exact;
  /** The new price. Null for a free sample, which leaves the cost alone. */
  pack: Pack | null;
  unitCost: Exact | null;
  problem?: never;
}

export interface LineProblem {
  field: 'qty' | 'unitPrice' | 'pack';
  problem: string;
}

/** What one of a line most likely holds: the pack that the item was last bought in. */
export function usualPack(item: Ingredient): LinePack {
  const { quantity = '1', unit = item.unit } = item.pack ?? {};
  return { quantity, unit };
}

export function purchaseOf(
  line: BoughtLine,
  item: Ingredient,
): LinePurchase | LineProblem {
  const holds = line.pack ?? { quantity: '1', unit: item.unit };
  if (exact(line.qty).lte(0)) {
    return {
      field: 'qty',
      problem: `To add to ${item.name}, the quantity must be more than 0.`,
    };
  }
  if (exact(line.unitPrice).lt(0)) {
    return {
      field: 'unitPrice',
      problem: `A discount cannot be linked to ${item.name}. Lower the price on the item's own line.`,
    };
  }
  if (exact(holds.quantity).lte(0)) {
    return { field: 'pack', problem: 'What one holds must be more than 0.' };
  }
  const measure = conversion(holds.unit, item.unit, item);
  if (!measure.factor) {
    const units = `${unitLabel(holds.unit)} to ${unitLabel(item.unit)}`;
    return {
      field: 'pack',
      problem: `${item.name} needs ${describeMissing(measure)} to convert ${units}.`,
    };
  }
  const each = measure.factor.mul(holds.quantity);
  const free = exact(line.unitPrice).equals(0);
  return {
    quantity: each.mul(line.qty),
    pack: free
      ? null
      : { quantity: holds.quantity, unit: holds.unit, price: line.unitPrice },
    unitCost: free ? null : exact(line.unitPrice).div(each),
  };
}

/** True when the purchase would move the item's cost more than threefold, up or down. */
export function isSuspectCost(
  { unitCost }: LinePurchase,
  item: Ingredient,
): boolean {
  const current = unitCostOf(item);
  if (!unitCost || !current || current.equals(0)) return false;
  return (
    unitCost.gt(current.mul(SUSPECT_FACTOR)) ||
    current.gt(unitCost.mul(SUSPECT_FACTOR))
  );
}
