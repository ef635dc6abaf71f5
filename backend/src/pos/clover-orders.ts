import type { Order, OrderLine } from '@coffee-cart/core/contracts/pos';

/** Clover wraps every list, and leaves out an empty one. */
export interface CloverList<T> {
  elements?: T[];
}

export interface CloverLine {
  id: string;
  name?: string;
  price?: number;
  note?: string | null;
  /** In thousandths. Without it, each element is one unit. */
  unitQty?: number | null;
  refunded?: boolean;
  exchanged?: boolean;
  isOrderFee?: boolean;
  modifications?: CloverList<{ id: string; name?: string }>;
}

export interface CloverOrder {
  id: string;
  state?: string | null;
  paymentState?: string | null;
  title?: string | null;
  note?: string | null;
  testMode?: boolean;
  createdTime: number;
  deletedTimestamp?: number | null;
  lineItems?: CloverList<CloverLine>;
}

const ONE_UNIT = 1000;

// The state follows payment, not preparation: a paid order is `locked`.
const isLive = ({ state, deletedTimestamp }: CloverOrder): boolean =>
  /^(open|locked)$/i.test(state ?? '') && !deletedTimestamp;

const isToMake = (line: CloverLine): boolean =>
  !line.refunded && !line.exchanged && !line.isOrderFee;

/** Joins the lines whose name, modifiers and note all match. */
function toLines(lines: CloverLine[]): OrderLine[] {
  const joined = new Map<string, OrderLine>();
  for (const { name, note, unitQty, modifications } of lines.filter(isToMake)) {
    const modifiers = (modifications?.elements ?? []).flatMap(
      (modification) => modification.name ?? [],
    );
    const key = JSON.stringify([name, note || '', modifiers.toSorted()]);
    const line = joined.get(key) ?? {
      name: name || 'Custom item',
      qty: 0,
      modifiers: modifiers.length > 0 ? modifiers : undefined,
      note: note || undefined,
    };
    const thousandths = unitQty && unitQty > 0 ? unitQty : ONE_UNIT;
    line.qty = Math.round(line.qty * ONE_UNIT + thousandths) / ONE_UNIT;
    joined.set(key, line);
  }
  return [...joined.values()];
}

/** The orders that have something to make, oldest first. */
export function toOrders(orders: CloverOrder[]): Order[] {
  // An order that arrives between two pages pushes another onto both.
  const distinct = new Map(orders.map((order) => [order.id, order]));
  return [...distinct.values()]
    .filter(isLive)
    .sort((a, b) => a.createdTime - b.createdTime)
    .map((order): Order => ({
      id: order.id,
      createdAt: new Date(order.createdTime).toISOString(),
      lines: toLines(order.lineItems?.elements ?? []),
      title: order.title || undefined,
      note: order.note || undefined,
      test: order.testMode || undefined,
    }))
    .filter(({ lines }) => lines.length > 0);
}
