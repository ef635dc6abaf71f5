import type { AdjustStock, InventoryItem } from '../contracts/inventory';
import { exact, toDecimal, type Decimal } from '../numbers';
import { conversion } from '../units';

export type StockState = 'ok' | 'low' | 'out';

type Level = Pick<InventoryItem, 'quantity' | 'reorderLevel'>;

export function isLow({ quantity, reorderLevel }: Level): boolean {
  // Rounding to floats keeps the order, so only a tie needs exact arithmetic.
  const above = Number(quantity) - Number(reorderLevel);
  return above === 0 ? exact(quantity).lte(reorderLevel) : above < 0;
}

/** What is `out` is low too. */
export function stockState(level: Level): StockState {
  if (exact(level.quantity).equals(0)) return 'out';
  return isLow(level) ? 'low' : 'ok';
}

/** Stock stops at zero, so the order of adjustments matters. */
export function afterAdjusting(quantity: Decimal, delta: Decimal): Decimal {
  const total = exact(quantity).add(delta);
  return total.lt(0) ? '0' : toDecimal(total);
}

/** What the server will make of adjustments that have yet to reach it. */
export function withAdjustments(
  item: InventoryItem,
  adjustments: readonly AdjustStock[],
): InventoryItem {
  if (adjustments.length === 0) return item;
  const quantity = adjustments.reduce((total, { delta, unit = item.unit }) => {
    const { factor } = conversion(unit, item.unit, item);
    return factor ? afterAdjusting(total, toDecimal(factor.mul(delta))) : total;
  }, item.quantity);
  return { ...item, quantity };
}
