import type {
  DailyLog,
  SaveDailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import { addDays, addMonths, type CalendarDate } from '@coffee-cart/core/dates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

/** The logs of the month that holds this day, newest first. */
export function monthOfLogsQuery(day: CalendarDate): {
  queryKey: string[];
  queryFn: () => Promise<DailyLog[]>;
} {
  const from = `${day.slice(0, 7)}-01`;
  return {
    queryKey: ['daily-logs', from],
    queryFn: () =>
      api.list<DailyLog>('/daily-logs', {
        from,
        to: addDays(addMonths(from, 1), -1),
      }),
  };
}

export const useMonthOfLogs = (day: CalendarDate): UseQueryResult<DailyLog[]> =>
  useQuery(monthOfLogsQuery(day));

export const saveDailyLog = (log: SaveDailyLog): Promise<DailyLog> =>
  api.post('/daily-logs', log);

export const deleteDailyLog = (id: string): Promise<void> =>
  api.delete(`/daily-logs/${id}`);
