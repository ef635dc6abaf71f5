import type { Order, OrderLine } from '@coffee-cart/core/contracts/pos';
import { DAY_MS } from '@coffee-cart/core/dates';
import { getDraft, setDraft, useDraft } from '../../offline/drafts';

/** By order id: when it was marked done, and how many of each line it held. */
type Marks = Record<string, { at: number; made: Record<string, number> }>;

const KEY = 'kitchen.done';

const drinkOf = ({ name, modifiers = [], note = '' }: OrderLine): string =>
  JSON.stringify([name, modifiers, note]);

export function setDone({ id, lines }: Order, done: boolean): void {
  const now = Date.now();
  const kept = Object.entries(getDraft<Marks>(KEY) ?? {}).filter(
    ([other, { at }]) => other !== id && now - at < DAY_MS,
  );
  const made = Object.fromEntries(
    lines.map((line) => [drinkOf(line), line.qty]),
  );
  if (done) kept.push([id, { at: now, made }]);
  setDraft(KEY, Object.fromEntries(kept));
}

/** An order that has gained or swapped a drink since it was marked is open again. */
export function useSortedOrders(orders: Order[] = []): {
  open: Order[];
  done: Order[];
} {
  const marks = useDraft<Marks>(KEY) ?? {};
  const isDone = ({ id, lines }: Order): boolean =>
    id in marks &&
    lines.every((line) => line.qty <= (marks[id]?.made[drinkOf(line)] ?? 0));
  const doneAt = ({ id }: Order): number => marks[id]?.at ?? 0;
  return {
    open: orders.filter((order) => !isDone(order)),
    done: orders.filter(isDone).sort((a, b) => doneAt(b) - doneAt(a)),
  };
}
