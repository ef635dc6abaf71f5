import type { StatusChange } from '@coffee-cart/core/contracts/equipment';
import type { Instant } from '@coffee-cart/core/dates';
import { isDown } from '@coffee-cart/core/equipment';

type Change = Pick<StatusChange, 'id' | 'status' | 'at'>;

/**
 * The new times that move one change towards `wanted` and keep the history's
 * order. Steps within an outage, such as going in for repair, are pushed along;
 * any other change stops it. The one that goes furthest comes first.
 */
export function retimed(
  oldestFirst: readonly Change[],
  id: string,
  wanted: Instant,
): Pick<Change, 'id' | 'at'>[] {
  const index = oldestFirst.findIndex((change) => change.id === id);
  const change = oldestFirst[index];
  if (!change || change.at === wanted) return [];
  const step = wanted < change.at ? -1 : 1;
  const moving = [change];
  let furthest = Date.parse(wanted);

  for (let next = index + step; ; next += step) {
    const [before, other] = [oldestFirst[next - 1], oldestFirst[next]];
    if (!other || (Date.parse(other.at) - furthest) * step > 0) break;
    if (!before || !isDown(before.status) || !isDown(other.status)) {
      furthest = Date.parse(other.at) - step;
      break;
    }
    moving.unshift(other);
    furthest += step;
  }
  return moving.map(({ id }, place) => ({
    id,
    at: new Date(furthest - place * step).toISOString(),
  }));
}
