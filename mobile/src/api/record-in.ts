import type { QueryState } from '../components/QueryView';
import { ApiError } from './errors';

const GONE = new ApiError(404, { code: 'not_found', message: 'Not found.' });

/** One record of a list, so that it opens offline and never disagrees with it. */
export function recordIn<
  T extends Record<Key, string>,
  Key extends string = 'id',
>(
  list: QueryState<T[]>,
  id: string | undefined,
  key = 'id' as Key,
): QueryState<T> {
  const { error, fetchStatus, refetch } = list;
  const data = list.data?.find((record) => record[key] === id);
  const isGone = !data && !error && fetchStatus === 'idle';
  return { data, error: isGone ? GONE : error, fetchStatus, refetch };
}
