import { DAY_MS } from '@coffee-cart/core/dates';
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../api/query-client';
import type { KeyValueStore } from '../device/key-value-store';

/** Raise it when a reply changes shape, to drop what older versions saved. */
const FORMAT = 1;
const KEPT_MS = 30 * DAY_MS;

interface SavedQuery {
  edition: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/**
 * Brings back saved reads, and saves each new one under its own key: one
 * entry for the whole cache would outgrow Android's limit on a row.
 */
export async function openSavedQueries(
  store: KeyValueStore,
  role: string,
  signal: AbortSignal,
): Promise<void> {
  // What was read in another role is dropped, as it may hold money.
  const edition = `${FORMAT}:${role}`;
  signal.addEventListener('abort', () =>
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== 'me',
    }),
  );
  const entries = await store.entries();
  if (signal.aborted) return;

  for (const [key, text] of entries) {
    const { queryKey, data, updatedAt, ...saved } = JSON.parse(
      text,
    ) as SavedQuery;
    if (saved.edition === edition && Date.now() - updatedAt < KEPT_MS)
      queryClient.setQueryData(queryKey, data, { updatedAt });
    else await store.removeItem(key);
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryHash, queryKey, meta, state } = event.query;
    if (meta?.persist === false) return;
    const saved: SavedQuery = {
      edition,
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    store.setItem(queryHash, JSON.stringify(saved)).catch(console.warn);
  });
  signal.addEventListener('abort', unsubscribe);
}
