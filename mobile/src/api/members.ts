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

export const useAvailability = (
  memberId: string,
): UseQueryResult<Availability> =>
  useQuery({
    queryKey: ['availability', memberId],
    queryFn: () => api.get<Availability>(`/members/${memberId}/availability`),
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

export const saveAvailability = (
  memberId: string,
  slots: Slot[],
): Promise<Availability> =>
  api.put(`/members/${memberId}/availability`, { slots });
