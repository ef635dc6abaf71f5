import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { layout } from './layout';
import { hasData, QueryStatus, type QueryState } from './QueryView';
import { Stack } from './Stack';
import { useRefreshControl } from './use-refresh-control';

interface Props<T> extends Pick<
  FlatListProps<T>,
  | 'numColumns'
  | 'columnWrapperStyle'
  | 'onEndReached'
  | 'extraData'
  | 'contentContainerStyle'
> {
  /** Gives the loading, offline and error states. */
  query?: QueryState;
  /** The rows to show, after any search or filter. */
  items: readonly T[] | undefined;
  renderItem: (item: T, index: number) => ReactElement | null;
  /** By default, the item's `id`. */
  keyOf?: (item: T, index: number) => string;
  /** Redraws rows in place as a search changes them. Rows must hold no state. */
  reuseRows?: boolean;
  /** Left out where the header is a whole page by itself. */
  empty?: EmptyStateProps;
  /** Scrolls with the rows: a search box, filters, a summary. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** About a screenful. */
export const FIRST_ROWS = 10;

const placeOf = (_: unknown, index: number): string => String(index);
const idOf = (item: unknown): string => (item as { id: string }).id;

/** A virtualised list. Put it in a `Screen` with `scroll={false}`. */
export function List<T>({
  query,
  items,
  renderItem,
  reuseRows = false,
  keyOf = reuseRows ? placeOf : idOf,
  empty,
  header,
  footer,
  contentContainerStyle,
  ...rest
}: Props<T>): ReactElement {
  const waiting = query && !hasData(query);
  return (
    <FlatList
      {...rest}
      data={waiting ? [] : items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Stack gap="sm">{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={
        waiting ? (
          <QueryStatus query={query} />
        ) : (
          empty && <EmptyState {...empty} />
        )
      }
      refreshControl={useRefreshControl()}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.column,
        layout.scrollEnd,
        contentContainerStyle,
      ]}
    />
  );
}
