import { runsOn, withTick } from '@coffee-cart/core/checklists';
import type {
  ChecklistRun,
  ChecklistTemplate,
  SaveChecklistTemplate,
  TickStep,
} from '@coffee-cart/core/contracts/checklists';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMember, useToday } from '../auth/account';
import type { QueryState } from '../components/QueryView';
import { useOnline } from '../offline/connection';
import { enqueue, useQueued } from '../offline/outbox';
import { isUnsent } from '../offline/queue-entry';
import { api } from './client';

export const TICK = 'checklist.tick';

/** So that two people working one list see each other's ticks. */
const LIVE_REFRESH_MS = 10_000;

interface LiveRun extends ChecklistRun {
  /** The steps whose tick is still on this device. */
  unsent: string[];
}

export const checklistsQuery = {
  queryKey: ['checklists'],
  queryFn: (): Promise<ChecklistTemplate[]> => api.list('/checklists'),
};

export const useChecklists = (): UseQueryResult<ChecklistTemplate[]> =>
  useQuery(checklistsQuery);

export const runsQuery = (
  date: CalendarDate,
): { queryKey: string[]; queryFn: () => Promise<ChecklistRun[]> } => ({
  queryKey: ['checklist-runs', date],
  queryFn: () => api.list('/checklist-runs', { date }),
});

/** A day's runs, with this device's ticks applied. */
export function useRuns(
  date: CalendarDate,
  { enabled = true, live = false } = {},
): QueryState<LiveRun[]> {
  const member = useMember();
  const today = useToday();
  const online = useOnline();
  const templates = useQuery({ ...checklistsQuery, enabled }).data;
  const saved = useQuery({
    ...runsQuery(date),
    enabled,
    refetchInterval: live && LIVE_REFRESH_MS,
  });
  const queued = useQueued<TickStep>(TICK, saved);

  // A day that begins with no signal starts from the saved templates.
  const startsBlank = date === today && !online;
  const runs =
    saved.data ??
    (startsBlank ? templates && runsOn(date, templates, []) : undefined);

  const data = runs?.map((run) => {
    const ticks = queued.filter(
      ({ subjectId, body }) =>
        subjectId === run.templateId && body.date === date,
    );
    const ticked = ticks.reduce((before, { body, queuedAt }) => {
      const at = new Date(queuedAt).toISOString();
      const tick = { memberId: member.id, memberName: member.name, at };
      return withTick(before, body.step, body.checked ? tick : null);
    }, run);
    return {
      ...ticked,
      unsent: ticks.filter(isUnsent).map(({ body }) => body.step),
    };
  });
  const { error, fetchStatus, refetch } = saved;
  return { data, error, fetchStatus, refetch };
}

export type RunName = Pick<ChecklistRun, 'templateId' | 'name' | 'date'>;

export const tickStep = (
  { templateId, name, date }: RunName,
  step: string,
  checked: boolean,
): Promise<void> =>
  enqueue<TickStep>({
    kind: TICK,
    subjectId: templateId,
    label: `${name}: ${checked ? 'ticked' : 'cleared'} “${step}”`,
    method: 'POST',
    path: `/checklists/${templateId}/ticks`,
    body: { date, step, checked },
  });

export const createChecklist = (
  template: SaveChecklistTemplate,
): Promise<ChecklistTemplate> => api.post('/checklists', template);

export const updateChecklist = (
  id: string,
  changes: Partial<SaveChecklistTemplate>,
): Promise<ChecklistTemplate> => api.patch(`/checklists/${id}`, changes);

export const deleteChecklist = (id: string): Promise<void> =>
  api.delete(`/checklists/${id}`);
