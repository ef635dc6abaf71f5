import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type { ReceiptLine } from '@coffee-cart/core/contracts/receipts';
import { isSuspectCost, purchaseOf } from '@coffee-cart/core/receipts';
import { formatCostPer, unitCostOf } from '@coffee-cart/core/stock';
import { formatAmount } from '@coffee-cart/core/units';

/** A line in the form, before the server has given it an id. */
export type Line = Omit<ReceiptLine, 'id'>;

export interface Effect {
  /** `+7,570.82 ml, $0.00113/ml`, or what is wrong. */
  text: string;
  tone: 'success' | 'warning' | 'danger';
  /** Set when the cost would move more than threefold. */
  jump?: string;
}

export function effectOf(
  line: Pick<Line, 'qty' | 'unitPrice' | 'pack'>,
  item: Ingredient,
  currency: string,
): Effect {
  const purchase = purchaseOf(line, item);
  if (purchase.problem !== undefined)
    return { text: purchase.problem, tone: 'danger' };
  const added = `+${formatAmount(purchase.quantity, item.unit)}`;
  if (!purchase.unitCost)
    return { text: `${added}, cost unchanged`, tone: 'success' };

  const cost = formatCostPer(purchase.unitCost, item.unit, currency);
  const text = `${added}, ${cost}`;
  const current = unitCostOf(item);
  if (!current || !isSuspectCost(purchase, item))
    return { text, tone: 'success' };
  return {
    text,
    tone: 'warning',
    jump: `${item.name} would go from ${formatCostPer(current, item.unit, currency)} to ${cost}.`,
  };
}
