import type {
  BusinessDocument,
  CreateDocument,
  UpdateDocument,
} from '@coffee-cart/core/contracts/documents';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

export function useDocuments({ enabled = true } = {}): UseQueryResult<
  BusinessDocument[]
> {
  return useQuery({
    queryKey: ['documents'],
    queryFn: () => api.list<BusinessDocument>('/documents'),
    enabled,
  });
}

export const createDocument = (
  document: CreateDocument,
): Promise<BusinessDocument> => api.post('/documents', document);

export const updateDocument = (
  id: string,
  changes: UpdateDocument,
): Promise<BusinessDocument> => api.patch(`/documents/${id}`, changes);

export const deleteDocument = (id: string): Promise<void> =>
  api.delete(`/documents/${id}`);
