import type {
  Downtime,
  EquipmentStatus,
  StatusChange,
} from '../contracts/equipment';
import type { Instant } from '../dates';

type History = readonly Pick<StatusChange, 'status' | 'at'>[];

export function isDown(status: EquipmentStatus): boolean {
  return status === 'needs_repair' || status === 'in_repair';
}

/**
 * An outage runs from going down until the machine works. Retiring it stops
 * the clock, and bringing it back still broken carries the same outage on.
 */
export function downtimeOf(newestFirst: History, now: Instant): Downtime {
  const downtime: Downtime = { totalMs: 0, outages: 0, since: null };
  let outageStart: Instant | null = null;
  const changes = [...newestFirst].reverse();
  changes.forEach(({ status, at }, index) => {
    if (status === 'active') outageStart = null;
    if (isDown(status)) {
      if (outageStart === null) downtime.outages += 1;
      outageStart ??= at;
      const until = changes[index + 1]?.at ?? now;
      downtime.totalMs += Math.max(Date.parse(until) - Date.parse(at), 0);
    }
    downtime.since = isDown(status) ? outageStart : null;
  });
  return downtime;
}

/** Where undoing a retirement leads: a broken machine comes back broken. */
export function statusBeforeRetiring(newestFirst: History): EquipmentStatus {
  const before = newestFirst.find(({ status }) => status !== 'retired');
  return before?.status ?? 'active';
}
