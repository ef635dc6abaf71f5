import type { Home } from '@coffee-cart/core/contracts/home';
import type { AdjustStock } from '@coffee-cart/core/contracts/inventory';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { TICK, useRuns } from '../../api/checklists';
import { equipmentListQuery, upcomingQuery } from '../../api/equipment';
import { eventsQuery } from '../../api/events';
import { useHome } from '../../api/home';
import { ADJUST, inventoryQuery } from '../../api/inventory';
import { useBusiness, useToday } from '../../auth/account';
import type { QueryState } from '../../components/QueryView';
import { useQueued } from '../../offline/outbox';
import { useQueuedFaults, useTasksAfterQueue } from '../equipment/queued';
import { catchUp, type News } from './catch-up';

/** Home is one request, so other lists are used only as the device holds them. */
const AS_SAVED = { enabled: false };

const HomeContext = createContext<QueryState<Home> | null>(null);

function useNews(home: UseQueryResult<Home>): News {
  const today = useToday();
  const isFromEarlierDay = (home.data?.date ?? today) < today;

  const runs = useRuns(today, AS_SAVED).data;
  const lacksTicks = useQueued(TICK, home).length > 0;

  const inventory = useQuery({ ...inventoryQuery, ...AS_SAVED });
  const taps = useQueued<AdjustStock>(ADJUST, inventory);
  const lacksTaps = useQueued(ADJUST, home).length > 0;

  const upcoming = useQuery({ ...upcomingQuery, ...AS_SAVED });
  const [careRead, tasks] =
    isFromEarlierDay && upcoming.data
      ? [upcoming, upcoming.data.tasks]
      : [home, home.data?.equipment.careDue ?? []];

  return {
    today,
    timeZone: useBusiness().timeZone,
    runs: lacksTicks || isFromEarlierDay ? runs : undefined,
    stock:
      lacksTaps && inventory.data ? { items: inventory.data, taps } : undefined,
    tasks: useTasksAfterQueue(careRead, tasks),
    faults: useQueuedFaults(home),
    machines: useQuery({ ...equipmentListQuery, ...AS_SAVED }).data ?? [],
    events: useQuery({ ...eventsQuery('upcoming'), ...AS_SAVED }).data ?? [],
  };
}

/** Keeps Home's figures true to the queue and the day, for all that show them. */
export function HomeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const home = useHome();
  const { data, error, fetchStatus, refetch } = home;
  // Deferred, so that a tap is painted before anything is counted again.
  const known = useDeferredValue({
    query: { data, error, fetchStatus, refetch },
    news: useNews(home),
  });
  const current = useMemo(() => {
    const { query, news } = known;
    return { ...query, data: query.data && catchUp(query.data, news) };
  }, [known]);
  return <HomeContext value={current}>{children}</HomeContext>;
}

export function useCurrentHome(): QueryState<Home> {
  const home = use(HomeContext);
  if (!home) throw new Error('This part needs a HomeProvider.');
  return home;
}
