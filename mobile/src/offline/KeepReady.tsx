import { useEffect } from 'react';
import { checklistsQuery, runsQuery } from '../api/checklists';
import { monthOfLogsQuery } from '../api/daily-logs';
import { equipmentListQuery, upcomingQuery } from '../api/equipment';
import { eventsQuery } from '../api/events';
import { inventoryQuery } from '../api/inventory';
import { batchesQuery, drinksQuery, optionsQuery } from '../api/menu';
import { queryClient } from '../api/query-client';
import { useMember, useToday } from '../auth/account';
import { preloadScreens } from '../navigation/registry';
import { useOnline } from './connection';

/** Long enough for the first screen to have the connection to itself. */
const START_AFTER_MS = 3000;
const REPEAT_MS = 30 * 60_000;

/** Reads what a shift needs ahead of time, in case it starts with no signal. */
export default function KeepReady(): null {
  const today = useToday();
  const { role } = useMember();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const readAhead = (): void => {
      void queryClient.prefetchQuery(inventoryQuery);
      void queryClient.prefetchQuery(checklistsQuery);
      void queryClient.prefetchQuery(runsQuery(today));
      void queryClient.prefetchQuery(equipmentListQuery);
      void queryClient.prefetchQuery(upcomingQuery);
      void queryClient.prefetchQuery(drinksQuery);
      void queryClient.prefetchQuery(batchesQuery);
      void queryClient.prefetchQuery(optionsQuery);
      void queryClient.prefetchQuery(eventsQuery('upcoming'));
      void queryClient.prefetchQuery(monthOfLogsQuery(today));
      preloadScreens(role).catch(console.warn);
    };
    const first = setTimeout(readAhead, START_AFTER_MS);
    const later = setInterval(readAhead, REPEAT_MS);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [today, role, online]);
  return null;
}
