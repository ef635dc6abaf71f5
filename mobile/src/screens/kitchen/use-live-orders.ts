import type { Orders } from '@coffee-cart/core/contracts/pos';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { hasCode } from '../../api/errors';
import { fetchOrders } from '../../api/pos';
import type { QueryState } from '../../components/QueryView';

const POLL_MS = 10_000;
const FAILURES_BEFORE_BANNER = 3;

export interface LiveOrders {
  /** Its data is the last good answer, kept through failures. */
  query: QueryState<Orders>;
  reconnecting: boolean;
  /** Why no orders will come until an owner connects Clover again. */
  revoked: string | null;
  /** Moves on with each poll. */
  now: number;
}

export function useLiveOrders(watching: boolean): LiveOrders {
  const [failures, setFailures] = useState<{ count: number; last?: unknown }>({
    count: 0,
  });
  const [now, setNow] = useState(Date.now);

  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: ['pos', 'orders'],
    queryFn: async () => {
      try {
        const orders = await fetchOrders();
        setFailures({ count: 0 });
        return orders;
      } catch (last) {
        setFailures(({ count }) => ({ count: count + 1, last }));
        throw last;
      } finally {
        setNow(Date.now());
      }
    },
    enabled: watching,
    // Each poll is one try, and being offline counts as a failure.
    retry: false,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  // `refetchInterval` counts from each reply, which would stretch the ten seconds.
  useEffect(() => {
    if (!watching) return;
    const polling = setInterval(
      () => refetch({ cancelRefetch: false }),
      POLL_MS,
    );
    return () => clearInterval(polling);
  }, [watching, refetch]);

  const revoked = hasCode(failures.last, 'pos_revoked')
    ? failures.last.message
    : null;
  return {
    query: { data, error, fetchStatus, refetch },
    reconnecting: !revoked && failures.count >= FAILURES_BEFORE_BANNER,
    revoked,
    now,
  };
}
