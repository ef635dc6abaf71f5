import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
import { timelineOf, type TimelineEntry } from '@coffee-cart/core/equipment';
import { useMemo } from 'react';
import { useLogPages } from '../../../api/equipment';
import { useBusiness, useMember, useToday } from '../../../auth/account';
import { isUnsent } from '../../../offline/queue-entry';
import { useQueuedLogs } from '../queued';

interface Timeline {
  entries: TimelineEntry[];
  /** The entries that the server has yet to confirm. */
  unsentIds: Set<string>;
  logs: ReturnType<typeof useLogPages>;
}

/** The machine's history, with what is still in the queue laid over it. */
export function useTimeline(machine: EquipmentDetail): Timeline {
  const today = useToday();
  const member = useMember();
  const { timeZone } = useBusiness();
  const logs = useLogPages(machine.id);
  const { added, undone } = useQueuedLogs(logs, machine.id);
  const { data, hasNextPage: hasMore } = logs;

  const entries = useMemo(() => {
    const queued = added.map(({ body, queuedAt }): MaintenanceLog => ({
      ...body,
      equipmentId: machine.id,
      kind:
        body.kind ??
        machine.schedules.find(({ id }) => id === body.scheduleId)?.kind ??
        'service',
      scheduleId: body.scheduleId ?? null,
      memberId: member.id,
      authorName: member.name,
      createdAt: new Date(queuedAt).toISOString(),
      photoKeys: [],
    }));
    const saved = (data?.pages ?? [])
      .flatMap(({ items }) => items)
      .filter(({ id }) => !undone.has(id));
    const unseen = queued.filter(
      ({ id }) => !saved.some((log) => log.id === id),
    );
    return timelineOf(
      machine,
      { logs: [...unseen, ...saved], hasMore },
      today,
      timeZone,
    );
  }, [machine, added, undone, data, hasMore, member, today, timeZone]);

  return {
    entries,
    logs,
    unsentIds: new Set(added.filter(isUnsent).map(({ body }) => body.id)),
  };
}
