import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/**
 * Query options that start a record from a list that holds it, so that it
 * opens at once and offline. It is still read afresh.
 */
export function fromLists<T extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): { initialData: () => T | undefined; initialDataUpdatedAt: number } {
  return {
    initialData: () =>
      queryClient
        .getQueriesData<T[]>({ queryKey })
        .flatMap(([, records = []]) => records)
        .find((record) => record.id === id),
    initialDataUpdatedAt: 0,
  };
}
