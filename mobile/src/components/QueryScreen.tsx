import type { ReactNode } from 'react';
import { hasData, QueryStatus, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface Props<T> {
  /** The header until there is data. */
  title: string;
  query: QueryState<T>;
  /** Draws the whole screen, frame included. */
  children: (data: T) => ReactNode;
}

/** For a screen, such as an edit form, that cannot start without its record. */
export function QueryScreen<T>({
  title,
  query,
  children,
}: Props<T>): ReactNode {
  if (hasData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
