import type {
  LinkPos,
  Orders,
  PosConnection,
} from '@coffee-cart/core/contracts/pos';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { http } from './http';

export const usePosConnection = (): UseQueryResult<PosConnection> =>
  useQuery({
    queryKey: ['pos', 'link'],
    queryFn: () => api.get<PosConnection>('/pos/link'),
  });

/** Not through `api`, where a slow Clover would hold up the queued writes. */
export const fetchOrders = async (): Promise<Orders> =>
  (await http.get<Orders>('/pos/orders')).data;

export const linkPos = (account: LinkPos): Promise<PosConnection> =>
  api.post('/pos/link', account);

export const unlinkPos = (): Promise<void> => api.delete('/pos/link');
