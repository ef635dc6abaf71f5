import type { Order } from '@coffee-cart/core/contracts/pos';
import { DAY_MS } from '@coffee-cart/core/dates';
import { getDraft, setDraft, useDraft } from '../../offline/drafts';

/** By order id: when it was marked done, and how many items it held then. */
type Marks = Record<string, { at: number; items: number }>;

const KEY = 'kitchen.done';

const itemsIn = ({ lines }: Order): number =>
  lines.reduce((sum, { qty }) => sum + qty, 0);

export function setDone(order: Order, done: boolean): void {
  const now = Date.now();
  const kept = Object.entries(getDraft<Marks>(KEY) ?? {}).filter(
    ([id, { at }]) => id !== order.id && now - at < DAY_MS,
  );
  if (done) kept.push([order.id, { at: now, items: itemsIn(order) }]);
  setDraft(KEY, Object.fromEntries(kept));
}

/** An order that has gained items since it was marked is to be made again. */
export function useSortedOrders(orders: Order[] = []): {
  open: Order[];
  done: Order[];
} {
  const marks = useDraft<Marks>(KEY) ?? {};
  const isDone = (order: Order): boolean =>
    itemsIn(order) <= (marks[order.id]?.items ?? 0);
  const doneAt = ({ id }: Order): number => marks[id]?.at ?? 0;
  return {
    open: orders.filter((order) => !isDone(order)),
    done: orders.filter(isDone).sort((a, b) => doneAt(b) - doneAt(a)),
  };
}
