import type {
  BusinessDocument,
  CreateDocument,
  UpdateDocument,
} from '@coffee-cart/core/contracts/documents';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

const DOCUMENTS = ['documents'];

export function useDocuments({ enabled = true } = {}): UseQueryResult<
  BusinessDocument[]
> {
  return useQuery({
    queryKey: DOCUMENTS,
    queryFn: () => api.list<BusinessDocument>('/documents'),
    enabled,
  });
}

/** Starts from the list, so that a permit can be shown with no signal. */
export function useDocument(id: string): UseQueryResult<BusinessDocument> {
  return useQuery({
    queryKey: [...DOCUMENTS, id],
    queryFn: () => api.get<BusinessDocument>(`/documents/${id}`),
    initialData: () =>
      queryClient
        .getQueryData<BusinessDocument[]>(DOCUMENTS)
        ?.find((each) => each.id === id),
    initialDataUpdatedAt: 0,
    // A copy of its own would outlive a save, and reopen the form on old values.
    gcTime: 0,
    meta: { persist: false },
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
