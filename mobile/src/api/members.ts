import type {
  Availability,
  Slot,
} from '@coffee-cart/core/contracts/availability';
import type {
  InviteMember,
  LinkedMember,
  Member,
  UpdateMember,
} from '@coffee-cart/core/contracts/members';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../components/QueryView';
import { api } from './client';
import { recordIn } from './record-in';

export const useTeam = (): UseQueryResult<Member[]> =>
  useQuery({
    queryKey: ['members'],
    queryFn: () => api.list<Member>('/members'),
  });

export const useTeamMember = (id: string): QueryState<Member> =>
  recordIn(useTeam(), id);

const availabilityPath = (memberId: string): string =>
  `/members/${memberId}/availability`;

export const useAvailability = (
  memberId: string,
): UseQueryResult<Availability> =>
  useQuery({
    queryKey: ['availability', memberId],
    queryFn: () => api.get<Availability>(availabilityPath(memberId)),
  });

export const inviteMember = (input: InviteMember): Promise<LinkedMember> =>
  api.post('/members', input);

export const updateMember = (
  id: string,
  changes: UpdateMember,
): Promise<LinkedMember> => api.patch(`/members/${id}`, changes);

export const deactivateMember = (id: string): Promise<Member> =>
  api.post(`/members/${id}/deactivate`);

export const reactivateMember = (id: string): Promise<LinkedMember> =>
  api.post(`/members/${id}/reactivate`);

export const resetSignIn = (id: string): Promise<LinkedMember> =>
  api.post(`/members/${id}/reset-sign-in`);

/** The week is read afresh, so what someone else set on other days is kept. */
export async function saveHours(
  memberId: string,
  weekdays: number[],
  spans: Omit<Slot, 'weekday'>[],
): Promise<Availability> {
  const path = availabilityPath(memberId);
  const week = await api.get<Availability>(path);
  const slots = [
    ...week.slots.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) =>
      spans.map((span) => ({ ...span, weekday })),
    ),
  ];
  return api.put(path, { slots });
}
