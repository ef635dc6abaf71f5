import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ApiError, messageOf } from '../api/errors';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export type QueryState<T = unknown> = Pick<
  UseQueryResult<T>,
  'data' | 'error' | 'fetchStatus'
> & { refetch: () => unknown };

const isGone = (error: Error | null): boolean =>
  error instanceof ApiError && error.status === 404;

/** Saved data is shown even when refreshing it failed, unless it is gone. */
export function hasData<T>(
  query: QueryState<T>,
): query is QueryState<T> & { data: T } {
  return query.data !== undefined && !isGone(query.error);
}

/** Why a query has nothing to show: loading, offline, gone or failed. */
export function QueryStatus({ query }: { query: QueryState }): ReactElement {
  if (isGone(query.error)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="Not found"
        message="It may have been deleted."
      />
    );
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="muted"
        title="Not on this device yet"
        message="It will load when you are back online."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Could not load this"
        message={messageOf(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return <Loading />;
}

interface Props<T> {
  query: QueryState<T>;
  children: (data: T) => ReactNode;
}

export function QueryView<T>({ query, children }: Props<T>): ReactNode {
  return hasData(query) ? children(query.data) : <QueryStatus query={query} />;
}
