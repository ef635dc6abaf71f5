import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type { ReceiptLine } from '@coffee-cart/core/contracts/receipts';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { isSuspectCost, purchaseOf } from '@coffee-cart/core/receipts';
import { formatCostPer, unitCostOf } from '@coffee-cart/core/stock';
import { formatAmount } from '@coffee-cart/core/units';
import { usePrices } from '../../api/inventory';
import { useBusiness } from '../../auth/account';

/** A line in the form, before the server has given it an id. */
export type Line = Omit<ReceiptLine, 'id'>;

/** The receipt that a line is on, as the form has it. */
export interface OnReceipt {
  id: string | undefined;
  date: CalendarDate;
}

export interface Effect {
  /** `+7,570.82 ml, $0.00113/ml`, or what is wrong. */
  text: string;
  tone: 'success' | 'warning' | 'danger';
  /** Set when the cost would move more than threefold. */
  jump?: string;
}

/** `isOutdated` says that the item has a later price, which stays its cost. */
export function effectOf(
  line: Pick<Line, 'qty' | 'unitPrice' | 'pack'>,
  item: Ingredient,
  currency: string,
  isOutdated = false,
): Effect {
  const purchase = purchaseOf(line, item);
  if (purchase.problem !== undefined)
    return { text: purchase.problem, tone: 'danger' };
  const added = `+${formatAmount(purchase.quantity, item.unit)}`;
  if (!purchase.unitCost)
    return { text: `${added}, cost unchanged`, tone: 'success' };

  const cost = formatCostPer(purchase.unitCost, item.unit, currency);
  const text = isOutdated
    ? `${added} at ${cost}. Not the latest price, so the cost stays`
    : `${added}, ${cost}`;
  const current = unitCostOf(item);
  if (!current || !isSuspectCost(purchase, item))
    return { text, tone: 'success' };
  return {
    text,
    tone: 'warning',
    jump: `${item.name} is ${cost} here, against ${formatCostPer(current, item.unit, currency)} now.`,
  };
}

export function useLineEffect(
  line: Line,
  item: Ingredient,
  receipt: OnReceipt,
): Effect {
  const isOutdated = usePrices(item.id).data?.some(
    ({ date, receiptId }) => date > receipt.date && receiptId !== receipt.id,
  );
  return effectOf(line, item, useBusiness().currency, isOutdated);
}
