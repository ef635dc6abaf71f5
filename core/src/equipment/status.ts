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

/** An outage runs from going down until the machine works or is retired. */
export function downtimeOf(newestFirst: History, now: Instant): Downtime {
  const downtime: Downtime = { totalMs: 0, outages: 0, since: null };
  const countUntil = (end: Instant): void => {
    const start = downtime.since ?? end;
    downtime.totalMs += Math.max(Date.parse(end) - Date.parse(start), 0);
  };
  for (const { status, at } of [...newestFirst].reverse()) {
    if (!isDown(status)) {
      countUntil(at);
      downtime.since = null;
    } else if (downtime.since === null) {
      downtime.since = at;
      downtime.outages += 1;
    }
  }
  countUntil(now);
  return downtime;
}

/** Where undoing a retirement leads: a broken machine comes back broken. */
export function statusBeforeRetiring(newestFirst: History): EquipmentStatus {
  const before = newestFirst.find(({ status }) => status !== 'retired');
  return before?.status ?? 'active';
}
