import type {
  CreateVendor,
  UpdateVendor,
  Vendor,
} from '@coffee-cart/core/contracts/vendors';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

/** Archived ones too, since old records still name them. */
export const useVendors = (): UseQueryResult<Vendor[]> =>
  useQuery({
    queryKey: ['vendors'],
    queryFn: () => api.list<Vendor>('/vendors', { includeArchived: true }),
  });

export const createVendor = (vendor: CreateVendor): Promise<Vendor> =>
  api.post('/vendors', vendor);

export const updateVendor = (
  id: string,
  changes: UpdateVendor,
): Promise<Vendor> => api.patch(`/vendors/${id}`, changes);

export const deleteVendor = (id: string): Promise<void> =>
  api.delete(`/vendors/${id}`);
