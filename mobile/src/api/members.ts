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
import { api } from './client';
import { fromLists } from './from-lists';

const TEAM = ['members', 'list'];

export const useTeam = (): UseQueryResult<Member[]> =>
  useQuery({ queryKey: TEAM, queryFn: () => api.list<Member>('/members') });

export const useTeamMember = (id: string): UseQueryResult<Member> =>
  useQuery({
    queryKey: ['members', id],
    queryFn: () => api.get<Member>(`/members/${id}`),
    ...fromLists<Member>(TEAM, id),
  });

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
