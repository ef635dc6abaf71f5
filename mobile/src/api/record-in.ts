import type { QueryState } from '../components/QueryView';
import { ApiError } from './errors';

const GONE = new ApiError(404, { code: 'not_found', message: 'Not found.' });

/** A query for one part of another's data, which is "not found" without it. */
export function partOf<Whole, Part>(
  query: QueryState<Whole>,
  pick: (whole: Whole) => Part | undefined,
): QueryState<Part> {
  const { error, fetchStatus, refetch } = query;
  const data = query.data && pick(query.data);
  const isGone = !data && !error && fetchStatus === 'idle';
  return { data, error: isGone ? GONE : error, fetchStatus, refetch };
}

/** One record of a list, so that it opens offline and never disagrees with it. */
export function recordIn<
  T extends Record<Key, string>,
  Key extends string = 'id',
>(
  list: QueryState<T[]>,
  id: string | undefined,
  key = 'id' as Key,
): QueryState<T> {
  return partOf(list, (records) =>
    records.find((record) => record[key] === id),
  );
}
