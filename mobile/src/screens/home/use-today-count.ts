import { useCurrentHome } from './HomeProvider';

/** Unfinished checklists, care that is due and low items. */
export function useTodayCount(): number {
  const home = useCurrentHome().data;
  if (!home) return 0;
  const { checklists, equipment, stock } = home;
  const unfinished = checklists.lists.filter(({ done, total }) => done < total);
  return unfinished.length + equipment.careDue.length + stock.lowCount;
}
