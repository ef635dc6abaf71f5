import type {
  Equipment,
  EquipmentStatus,
  ReportFault,
} from '@coffee-cart/core/contracts/equipment';
import type {
  CareTask,
  CreateLog,
  MaintenanceLog,
} from '@coffee-cart/core/contracts/maintenance';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { nextDue } from '@coffee-cart/core/equipment';
import { useMemo } from 'react';
import { logPath, machinePath } from '../../api/equipment';
import { toast } from '../../components/overlays/toast';
import { newId } from '../../device/new-id';
import { enqueue, useQueued } from '../../offline/outbox';
import type { QueueEntry } from '../../offline/queue-entry';
import type { PickedImage } from '../../photos';

// Fault reports and care logs wait in the queue, so they work with no signal.

const FAULT = 'equipment.fault';
const LOG = 'equipment.log';
const UNDO = 'equipment.undo';

type Machine = Pick<Equipment, 'id' | 'name'>;
type Read = { dataUpdatedAt: number };
type QueuedLog = CreateLog & {
  id: string;
  date: CalendarDate;
  description: string;
};
type Logged = Pick<MaintenanceLog, 'id' | 'equipmentId' | 'description'>;

export function reportFault(
  machine: Machine,
  body: ReportFault,
  images: PickedImage[],
): Promise<void> {
  return enqueue({
    kind: FAULT,
    subjectId: machine.id,
    label: `Fault report for ${machine.name}${body.note ? ` (“${body.note}”)` : ''}`,
    method: 'POST',
    path: `${machinePath(machine.id)}/faults`,
    body,
    photos: { ownerType: 'fault', images },
  });
}

export function undoLog(log: Logged): Promise<void> {
  return enqueue({
    kind: UNDO,
    subjectId: log.id,
    label: `Undo “${log.description}”`,
    method: 'DELETE',
    path: logPath(log),
    body: undefined,
  });
}

/** Logs it and offers an undo. */
export async function logCare(
  machine: Machine,
  entry: Omit<QueuedLog, 'id'>,
  images: PickedImage[] = [],
): Promise<void> {
  const body = { ...entry, id: newId() };
  await enqueue({
    kind: LOG,
    subjectId: machine.id,
    label: `${machine.name}: ${entry.description}`,
    method: 'POST',
    path: `${machinePath(machine.id)}/logs`,
    body,
    photos: { ownerType: 'maintenance', images },
  });
  const onPress = (): void =>
    void undoLog({ ...body, equipmentId: machine.id });
  toast(`Logged for ${machine.name}`, {
    tone: 'success',
    action: { label: 'Undo', onPress },
  });
}

/** The reports that `query` does not show yet. */
export function useQueuedFaults(
  query: Read,
  machineId?: string,
): QueueEntry<ReportFault>[] {
  return useQueued<ReportFault>(FAULT, query, machineId);
}

/** One machine's reports in the queue, and the status that they make. */
export function useStatusAfterQueue(
  query: Read,
  { id, status }: Pick<Equipment, 'id' | 'status'>,
): { status: EquipmentStatus; reports: QueueEntry<ReportFault>[] } {
  const reports = useQueuedFaults(query, id);
  const goesDown = reports.length > 0 && status === 'active';
  return { status: goesDown ? 'needs_repair' : status, reports };
}

/** The entries that `query` lacks, and the ids of those it should have lost. */
export function useQueuedLogs(
  query: Read,
  machineId?: string,
): { added: QueueEntry<QueuedLog>[]; undone: Set<string | undefined> } {
  const logged = useQueued<QueuedLog>(LOG, query, machineId);
  const undos = useQueued(UNDO, query);
  return useMemo(() => {
    const undone = new Set(undos.map(({ subjectId }) => subjectId));
    return { added: logged.filter(({ body }) => !undone.has(body.id)), undone };
  }, [logged, undos]);
}

/** Tasks as they stand once the care in the queue is counted. */
export function useTasksAfterQueue<Task extends CareTask>(
  query: Read,
  tasks: readonly Task[],
): Task[] {
  const { added } = useQueuedLogs(query);
  return tasks.map((task) => {
    const date = added
      .filter(({ body }) => body.scheduleId === task.scheduleId)
      .map(({ body }) => body.date)
      .sort()
      .pop();
    if (!date || date < (task.lastDone ?? '')) return task;
    const after = nextDue(task, { date, earlyFor: null });
    return {
      ...task,
      lastDone: date,
      nextDue: after > task.nextDue ? after : task.nextDue,
    };
  });
}
