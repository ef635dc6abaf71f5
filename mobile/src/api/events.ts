import type {
  StaffAvailability,
  StaffAvailabilityQuery,
} from '@coffee-cart/core/contracts/availability';
import type {
  CartEvent,
  CreateEvent,
  EventPeriod,
  UpdateEvent,
} from '@coffee-cart/core/contracts/events';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

const LISTS = ['events', 'list'];

export const eventsQuery = (
  period: EventPeriod,
): { queryKey: string[]; queryFn: () => Promise<CartEvent[]> } => ({
  queryKey: [...LISTS, period],
  queryFn: () => api.list('/events', { period }),
});

export const useEvents = (period: EventPeriod): UseQueryResult<CartEvent[]> =>
  useQuery(eventsQuery(period));

export const fetchEvent = (id: string): Promise<CartEvent> =>
  api.get(`/events/${id}`);

/** Starts from whichever list holds it, so that it opens offline. */
export const useEvent = (id: string): UseQueryResult<CartEvent> =>
  useQuery({
    queryKey: ['events', id],
    queryFn: () => fetchEvent(id),
    initialData: () =>
      queryClient
        .getQueriesData<CartEvent[]>({ queryKey: LISTS })
        .flatMap(([, events = []]) => events)
        .find((event) => event.id === id),
    initialDataUpdatedAt: 0,
    // A copy of its own would go stale, and then hide the list's newer one.
    gcTime: 0,
    meta: { persist: false },
  });

/** Keeps the names on screen, as placeholder data, while new times are checked. */
export const useStaffAvailability = (
  query: StaffAvailabilityQuery | null,
): UseQueryResult<StaffAvailability[]> =>
  useQuery({
    queryKey: ['staff-availability', query],
    queryFn: query
      ? () => api.list<StaffAvailability>('/staff-availability', { ...query })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

export const createEvent = (input: CreateEvent): Promise<CartEvent> =>
  api.post('/events', input);

export const updateEvent = (
  id: string,
  changes: UpdateEvent,
): Promise<CartEvent> => api.patch(`/events/${id}`, changes);

export const deleteEvent = (id: string): Promise<void> =>
  api.delete(`/events/${id}`);
