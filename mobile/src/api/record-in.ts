import type { UseQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../components/QueryView';
import { ApiError } from './errors';

export type RecordQuery<T> = QueryState<T> & { dataUpdatedAt: number };

const GONE = new ApiError(404, { code: 'not_found', message: 'Not found.' });

/** One record of a list, so that it opens offline and never disagrees with it. */
export function recordIn<T extends { id: string }>(
  list: UseQueryResult<T[]>,
  id: string | undefined,
): RecordQuery<T> {
  const { error, fetchStatus, refetch, dataUpdatedAt } = list;
  const data = list.data?.find((record) => record.id === id);
  const isGone = !data && !error && fetchStatus === 'idle';
  return {
    data,
    error: isGone ? GONE : error,
    fetchStatus,
    refetch,
    dataUpdatedAt,
  };
}
