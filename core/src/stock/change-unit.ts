import type { InventoryItem } from '../contracts/inventory';
import { toDecimal, type Exact } from '../numbers';

export type StockAmounts = Pick<
  InventoryItem,
  'quantity' | 'reorderLevel' | 'adjustStep'
>;

/** The same amounts in another unit, of which one old unit is `factor`. */
export function convertAmounts(
  amounts: StockAmounts,
  factor: Exact,
): StockAmounts {
  return {
    quantity: toDecimal(factor.mul(amounts.quantity)),
    reorderLevel: toDecimal(factor.mul(amounts.reorderLevel)),
    adjustStep: toDecimal(factor.mul(amounts.adjustStep)),
  };
}
