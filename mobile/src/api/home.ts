import type { Home } from '@coffee-cart/core/contracts/home';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

/** Often enough to see a colleague's ticks, and the turn of the day. */
const REFRESH_MS = 60_000;

export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: ['home'],
    queryFn: () => api.get<Home>('/home'),
    refetchInterval: REFRESH_MS,
  });
}
